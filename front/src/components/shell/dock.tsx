import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { DockBanner } from "../dock-banner/dock-banner";
import { OfflineBanner } from "../downloads/offline-banner";
import { StorageFullAlert } from "../downloads/storage-full-alert";
import { DockedPlayer } from "../player/docked-player";
import { TabBar } from "./tab-bar";

interface DockProps extends BottomTabBarProps {
	onHeightChange(height: number): void;
}

/** What floats over the bottom of every tab: banners, the player and, on phones, the tab bar. */
export function Dock({ onHeightChange, ...tabBarProps }: DockProps) {
	const { isWide } = useLayout();
	const { left, right, bottom } = useSafeAreaInsets();
	const ref = useRef<View>(null);
	// The first `onLayout` comes after a frame was drawn, so centred content would jump.
	useLayoutEffect(
		() => onHeightChange(ref.current?.offsetHeight ?? 0),
		[onHeightChange],
	);
	return (
		<View
			ref={ref}
			pointerEvents="box-none"
			style={styles.dock}
			onLayout={({ nativeEvent: { layout } }) => {
				// Browsers report a covered screen as empty, which would shift its lists.
				if (layout.width > 0) onHeightChange(layout.height);
			}}
		>
			<View
				pointerEvents="box-none"
				style={
					isWide
						? styles.cards(8, 0, right, bottom)
						: styles.cards(6, left, right, 0)
				}
			>
				<DockBanner />
				<OfflineBanner />
				<DockedPlayer />
			</View>
			{!isWide && <TabBar {...tabBarProps} />}
			<StorageFullAlert />
		</View>
	);
}

const styles = StyleSheet.create({
	dock: { position: "absolute", left: 0, right: 0, bottom: 0 },
	cards: (
		gap: number,
		marginLeft: number,
		marginRight: number,
		marginBottom: number,
	) => ({
		gap,
		paddingHorizontal: gap,
		paddingBottom: gap,
		marginLeft,
		marginRight,
		marginBottom,
	}),
});
