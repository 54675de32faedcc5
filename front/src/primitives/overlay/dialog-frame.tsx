import { type PropsWithChildren, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADII, SIZES } from "~/theme/tokens";
import type { Point } from "./sheet-store";

const POPOVER_WIDTH = 340;
const WINDOW_MARGIN = 12;

function clampOffset(offset: number, size: number, windowSize: number): number {
	return Math.max(
		WINDOW_MARGIN,
		Math.min(offset, windowSize - size - WINDOW_MARGIN),
	);
}

/** Opens to the left near the window's edge, so that no item lands under the pointer. */
function getPopoverLeft(anchorX: number, windowWidth: number): number {
	const fitsOnRight = anchorX + POPOVER_WIDTH + WINDOW_MARGIN <= windowWidth;
	return fitsOnRight ? anchorX : anchorX - POPOVER_WIDTH;
}

export function DialogFrame({
	anchor,
	children,
}: PropsWithChildren<{ anchor?: Point }>) {
	const window = useWindowDimensions();
	const [height, setHeight] = useState(0);
	const placement = anchor
		? styles.popover(
				getPopoverLeft(anchor.x, window.width),
				clampOffset(anchor.y, height, window.height),
				height > 0,
			)
		: styles.centered;
	return (
		<View
			style={[styles.card, placement]}
			onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
		>
			<ScrollView keyboardShouldPersistTaps="handled">
				{children}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		maxHeight: "92%",
		paddingVertical: 8,
		borderRadius: RADII.sheet,
		borderWidth: 1,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.surface,
		boxShadow: "0 12px 40px rgba(0, 0, 0, 0.28)",
	},
	centered: {
		width: SIZES.form,
		margin: "auto",
		paddingTop: 16,
		paddingHorizontal: 8,
	},
	popover: (left: number, top: number, isMeasured: boolean) => ({
		position: "absolute",
		left,
		top,
		width: POPOVER_WIDTH,
		opacity: isMeasured ? 1 : 0,
	}),
}));
