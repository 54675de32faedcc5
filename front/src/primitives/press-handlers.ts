import { router } from "expo-router";
import type { GestureResponderEvent } from "react-native";
import { playHapticTick } from "~/platform/haptics";

export interface PressProps {
	/** Makes it a link. `onPress`, if given, replaces the default navigation. */
	href?: string;
	onPress?: ((event: GestureResponderEvent) => void) | null;
	/** Long press, or right click. */
	onContextMenu?(event: GestureResponderEvent): void;
}

function opensNewTab({ nativeEvent }: GestureResponderEvent): boolean {
	return ["metaKey", "ctrlKey", "shiftKey"].some((modifier) =>
		Reflect.get(nativeEvent, modifier),
	);
}

export function createPressHandlers({
	href,
	onPress,
	onContextMenu,
}: PressProps) {
	function followLink(event: GestureResponderEvent) {
		if (!href || opensNewTab(event)) return;
		event.preventDefault();
		if (onPress) onPress(event);
		else router.navigate(href);
	}

	function openContextMenu(event: GestureResponderEvent) {
		event.preventDefault();
		playHapticTick();
		onContextMenu?.(event);
	}

	return {
		handlePress: href ? followLink : onPress,
		handleContextMenu: onContextMenu && openContextMenu,
	};
}
