import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";

/** Space between a panel's edge and its text. */
export const PANEL_GUTTER = 24;

export function PanelHeader({
	title,
	detail,
	children,
}: PropsWithChildren<{ title: string; detail: string }>) {
	return (
		<View style={styles.header}>
			<Text role="heading" aria-level={2} variant="item">
				{title}
			</Text>
			<Text color="secondary" numberOfLines={1} style={styles.detail}>
				{detail}
			</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: PANEL_GUTTER,
	},
	detail: { flex: 1 },
});
