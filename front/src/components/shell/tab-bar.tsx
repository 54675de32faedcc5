import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { Glass } from "~/primitives/glass";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";
import { LIBRARY_TAB, OTHER_TABS } from "./destinations";

export function TabBar({ state, navigation }: BottomTabBarProps) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { isShort } = useLayout();
	return (
		<Glass
			role="navigation"
			aria-label={t("common.navigation.main")}
			style={styles.bar(insets.bottom)}
		>
			{state.routes.map((route, index) => {
				const { href, icon, labelKey } =
					OTHER_TABS.find((tab) => tab.href === `/${route.name}`) ??
					LIBRARY_TAB;
				const isActive = index === state.index;
				const color = isActive ? "text" : "secondary";
				function selectTab() {
					// On the active tab, this event returns its stack to the first screen.
					navigation.emit({
						type: "tabPress",
						target: route.key,
						canPreventDefault: true,
					});
					if (!isActive) navigation.navigate(route.name);
				}
				return (
					<Touchable
						key={route.key}
						label={t(labelKey)}
						href={href}
						onPress={selectTab}
						aria-current={isActive && "page"}
						feedback="dim"
						style={[
							styles.tab(insets.bottom),
							isShort && styles.shortTab,
						]}
					>
						<Icon name={icon} color={color} isFilled={isActive} />
						<Text
							variant="caption"
							color={color}
							maxFontSizeMultiplier={1.2}
							numberOfLines={1}
						>
							{t(labelKey)}
						</Text>
					</Touchable>
				);
			})}
		</Glass>
	);
}

const styles = StyleSheet.create({
	bar: (paddingBottom: number) => ({
		flexDirection: "row",
		paddingBottom,
		borderTopLeftRadius: RADII.base,
		borderTopRightRadius: RADII.base,
	}),
	tab: (bottomInset: number) => ({
		flex: 1,
		height: Math.max(SIZES.tabBar - bottomInset, 56),
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
	}),
	shortTab: { height: SIZES.touchTarget, flexDirection: "row", gap: 8 },
});
