import { Stack } from "expo-router";
import { useLayout } from "~/hooks/use-layout";

/** The stack inside one tab. */
export function TabStack() {
	// Wide screens are transparent, so a slide would show one through the other.
	const animation = useLayout().isWide ? "none" : "default";
	return <Stack screenOptions={{ headerShown: false, animation }} />;
}
