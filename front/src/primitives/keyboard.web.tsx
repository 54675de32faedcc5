import { Fragment } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// Browsers resize the page and scroll the focused field into view themselves.
export { KeyboardAvoidingView } from "react-native";
export const KeyboardProvider = Fragment;

export function KeyboardAwareScrollView({
	bottomOffset: _bottomOffset,
	...props
}: ScrollViewProps & { bottomOffset?: number }) {
	return <ScrollView {...props} />;
}
