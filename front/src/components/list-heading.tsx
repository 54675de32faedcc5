import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { ROW_PADDING } from "./row";

export const LIST_HEADING_HEIGHT = 56;

/** Names a group of rows or tiles. `children` are buttons at the trailing edge. */
export function ListHeading({
	title,
	children,
}: PropsWithChildren<{ title: string }>) {
	return (
		<View style={styles.container}>
			<Text
				role="heading"
				aria-level={2}
				variant="subheading"
				style={styles.title}
			>
				{title}
			</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		minHeight: LIST_HEADING_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		paddingTop: 8,
		paddingLeft: ROW_PADDING,
	},
	title: { flex: 1, fontWeight: "500" },
});
