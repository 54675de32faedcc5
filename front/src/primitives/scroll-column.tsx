import type { PropsWithChildren } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomInset, useLayout } from "~/hooks/use-layout";
import { KeyboardAwareScrollView } from "./keyboard";

/** Leaves room under a focused field for its error and the submit button. */
const KEYBOARD_CLEARANCE = 96;

/** The scrolling body of a screen without a list. It stays clear of the keyboard and the bottom bars. */
export function ScrollColumn({
	style,
	children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
	const { gutter } = useLayout();
	const paddingBottom = useBottomInset();
	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller(paddingBottom)}
			contentContainerStyle={{
				flexGrow: 1,
				paddingHorizontal: gutter,
				paddingBottom,
			}}
		>
			<View style={[styles.column, style]}>{children}</View>
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	// Keeps a control that takes the keyboard focus clear of the bottom bars.
	scroller: (scrollPaddingBottom: number) => ({
		_web: { scrollPaddingBottom },
	}),
	column: { flexGrow: 1, gap: 16 },
});
