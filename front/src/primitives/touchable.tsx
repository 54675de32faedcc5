import { router } from "expo-router";
import type { ReactNode, Ref } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	type PressableProps,
	type StyleProp,
	type View,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playHapticTick } from "~/platform/haptics";

export interface TouchableProps
	extends Omit<PressableProps, "style" | "children"> {
	/** Read by screen readers. */
	label: string;
	/** Makes it a link. `onPress`, if given, replaces the default navigation. */
	href?: string;
	/** Long press, or right click. */
	onContextMenu?(event: GestureResponderEvent): void;
	/** `highlight` fills the background on hover. Use `dim` on parts that have their own background. */
	feedback?: "highlight" | "dim";
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
	ref?: Ref<View>;
}

function opensNewTab({ nativeEvent }: GestureResponderEvent): boolean {
	return ["metaKey", "ctrlKey", "shiftKey"].some((modifier) =>
		Reflect.get(nativeEvent, modifier),
	);
}

export function Touchable({
	label,
	href,
	feedback = "highlight",
	onPress,
	onContextMenu,
	style,
	...props
}: TouchableProps) {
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

	// react-native-web presses only buttons with Space, but toggles need it too.
	function toggleOnSpace(event: GestureResponderEvent) {
		if (Reflect.get(event.nativeEvent, "key") !== " ") return;
		event.preventDefault();
		onPress?.(event);
	}

	// react-native-web forwards these to the DOM. React Native ignores them.
	const webProps = {
		href,
		onKeyDown:
			props["aria-checked"] === undefined ? undefined : toggleOnSpace,
		onContextMenu: onContextMenu && openContextMenu,
	};

	return (
		<Pressable
			role={href ? "link" : "button"}
			aria-label={label}
			onPress={href ? followLink : onPress}
			onLongPress={onContextMenu && openContextMenu}
			{...webProps}
			{...props}
			style={({ pressed }) => [
				styles[feedback],
				onContextMenu && styles.unselectable,
				style,
				pressed && styles.pressed,
				props.disabled && styles.disabled,
			]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	highlight: { _web: { _hover: { backgroundColor: theme.colors.fill } } },
	dim: { _web: { outlineOffset: 2, _hover: { filter: "opacity(0.88)" } } },
	// A long press or Shift-click would select the text.
	unselectable: { userSelect: "none" },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
}));
