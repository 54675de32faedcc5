import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

function TabScene({ children }: PropsWithChildren) {
	return <View style={styles.scene(useIsFocused())}>{children}</View>;
}

/** The props that every tab navigator shares. */
export const TAB_NAVIGATOR_PROPS = {
	backBehavior: "fullHistory",
	screenOptions: { headerShown: false },
	screenLayout: ({ children }: PropsWithChildren) => (
		<TabScene>{children}</TabScene>
	),
} as const;

const styles = StyleSheet.create({
	// Browsers only stack inactive tabs behind the active one, where they would show through and take focus.
	scene: (isFocused: boolean) => ({
		flex: 1,
		_web: { contentVisibility: isFocused ? "visible" : "hidden" },
	}),
});
