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
import { CAN_HOVER } from "~/platform/hover";
import { createPressHandlers, type PressProps } from "./press-handlers";

export interface TouchableProps
	extends Omit<PressableProps, "style" | "children" | "onPress">,
		PressProps {
	/** Read by screen readers. */
	label: string;
	/** Phones read it as selected. */
	"aria-current"?: boolean | "page";
	/** `highlight` fills the background on hover. Use `dim` on parts that have their own background. */
	feedback?: "highlight" | "dim";
	style?: StyleProp<ViewStyle>;
	/** They receive no pointer events, so they must contain no controls. */
	children?: ReactNode;
	ref?: Ref<View>;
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
	const { handlePress, handleContextMenu } = createPressHandlers({
		href,
		onPress,
		onContextMenu,
	});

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
		onContextMenu: handleContextMenu,
	};

	return (
		<Pressable
			role={href ? "link" : "button"}
			aria-label={label}
			accessibilityState={{ selected: Boolean(props["aria-current"]) }}
			// A browser drops a click whose target, such as an icon or a spinner, unmounts during the press.
			pointerEvents="box-only"
			onPress={handlePress}
			onLongPress={handleContextMenu}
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
	highlight: {
		_web: {
			_hover: CAN_HOVER ? { backgroundColor: theme.colors.fill } : {},
		},
	},
	dim: {
		_web: {
			outlineOffset: 2,
			_hover: CAN_HOVER ? { filter: "opacity(0.88)" } : {},
		},
	},
	// A long press or Shift-click would select the text.
	unselectable: { userSelect: "none" },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
}));
