import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LIBRARY_SECTIONS } from "~/components/shell/destinations";
import { useLayout } from "~/hooks/use-layout";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { SIZES } from "~/theme/tokens";

export function SectionTabs({ activeHref }: { activeHref: string }) {
	const { t } = useTranslation();
	const { isCompact } = useLayout();
	return (
		<View
			role="navigation"
			aria-label={t("common.navigation.library")}
			style={styles.container}
		>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.tabs}
			>
				{LIBRARY_SECTIONS.map(({ href, labelKey }) => {
					const isActive = href === activeHref;
					return (
						<Touchable
							key={href}
							href={href}
							label={t(labelKey)}
							aria-current={isActive && "page"}
							feedback="dim"
							style={styles.tab(isActive)}
						>
							<Text
								variant={isCompact ? "label" : "item"}
								color={isActive ? "text" : "secondary"}
							>
								{t(labelKey)}
							</Text>
						</Touchable>
					);
				})}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: {
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.divider,
	},
	tabs: {
		flexGrow: 1,
		maxWidth: 480,
		justifyContent: "space-between",
		paddingHorizontal: 11,
	},
	tab: (isActive: boolean) => ({
		minHeight: SIZES.touchTarget,
		justifyContent: "center",
		paddingHorizontal: 5,
		borderBottomWidth: 2,
		borderBottomColor: isActive ? theme.colors.text : "transparent",
	}),
}));
