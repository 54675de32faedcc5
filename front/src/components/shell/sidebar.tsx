import { usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";
import { StorageMeter } from "../storage-meter";
import { Wordmark } from "../wordmark";
import { containsPath, LIBRARY_SECTIONS, OTHER_TABS } from "./destinations";

/** In a shorter window, the storage meter would push the last links out of view. */
const MIN_HEIGHT_WITH_METER = 624;

type SidebarDestination = (typeof LIBRARY_SECTIONS | typeof OTHER_TABS)[number];

function SidebarLink({ destination }: { destination: SidebarDestination }) {
	const { t } = useTranslation();
	const { href, icon, labelKey } = destination;
	const isActive = containsPath(destination, usePathname());
	const color = isActive ? "text" : "secondary";
	return (
		<Touchable
			label={t(labelKey)}
			href={href}
			aria-current={isActive && "page"}
			style={[styles.link, isActive && styles.activeLink]}
		>
			<Icon name={icon} color={color} isFilled={isActive} />
			<Text
				variant="item"
				color={color}
				numberOfLines={1}
				style={styles.label(isActive)}
			>
				{t(labelKey)}
			</Text>
		</Touchable>
	);
}

export function Sidebar() {
	const { t } = useTranslation();
	const { top, bottom, left } = useSafeAreaInsets();
	const hasMeter = useWindowDimensions().height >= MIN_HEIGHT_WITH_METER;
	return (
		<View
			role="navigation"
			aria-label={t("common.navigation.main")}
			style={styles.sidebar(top, bottom, left)}
		>
			<View style={styles.logo}>
				<Wordmark />
			</View>
			<ScrollView>
				{LIBRARY_SECTIONS.map((destination) => (
					<SidebarLink
						key={destination.href}
						destination={destination}
					/>
				))}
				<View style={styles.divider} />
				{OTHER_TABS.map((destination) => (
					<SidebarLink
						key={destination.href}
						destination={destination}
					/>
				))}
			</ScrollView>
			{hasMeter && (
				<View style={styles.footer}>
					<StorageMeter />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	sidebar: (
		paddingTop: number,
		paddingBottom: number,
		paddingLeft: number,
	) => ({
		width: SIZES.sidebar + paddingLeft,
		paddingTop,
		paddingBottom,
		paddingLeft,
		borderRightWidth: 1,
		borderRightColor: theme.colors.divider,
	}),
	logo: { height: 100, justifyContent: "center", paddingHorizontal: 22 },
	link: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		marginHorizontal: 12,
		marginVertical: 2,
		paddingHorizontal: 16,
		borderRadius: RADII.card,
	},
	activeLink: { backgroundColor: theme.colors.fill },
	label: (isActive: boolean) => ({
		flexShrink: 1,
		fontWeight: isActive ? "600" : "400",
	}),
	divider: {
		height: 1,
		marginHorizontal: 24,
		marginVertical: 12,
		backgroundColor: theme.colors.divider,
	},
	footer: { padding: 24 },
}));
