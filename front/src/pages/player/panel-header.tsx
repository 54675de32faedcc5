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
			<View style={styles.text}>
				<Text role="heading" aria-level={2} variant="item">
					{title}
				</Text>
				<Text color="secondary">{detail}</Text>
			</View>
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
	// A long detail moves under the title.
	text: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 8,
	},
});
