// In browsers, Unistyles merges and hashes each element's styles on every render, which costs frames in long lists.
import {
	type PointerEvent,
	type SyntheticEvent,
	useEffect,
	useRef,
} from "react";
import type { GestureResponderEvent } from "react-native";
import { FONT_FAMILY } from "~/platform/fonts";
import { useColors } from "~/theme/appearance";
import { TYPE_SCALE } from "~/theme/tokens";
import { createPressHandlers } from "../press-handlers";
import classes from "./item-parts.module.css";
import type {
	ItemTextProps,
	ItemTouchableProps,
	ItemViewProps,
} from "./item-parts-props";

const LONG_PRESS_MS = 500;
/** A pointer that moves further sideways is swiping. */
const LONG_PRESS_TOLERANCE_PX = 10;

export function ItemView({ hasHoverFill, ...props }: ItemViewProps) {
	const hoverClass = hasHoverFill ? classes.highlight : "";
	return <div {...props} className={`${classes.view} ${hoverClass}`} />;
}

export function ItemText({
	variant = "body",
	color = "text",
	align = "left",
	isTabular,
	style,
	children,
}: ItemTextProps) {
	const { fontSize, fontWeight, lineHeight } = TYPE_SCALE[variant];
	return (
		<div
			dir="auto"
			className={classes.text}
			style={{
				fontFamily: FONT_FAMILY,
				fontSize,
				fontWeight,
				fontVariant: isTabular ? "tabular-nums" : undefined,
				lineHeight: `${lineHeight}px`,
				color: useColors()[color],
				textAlign: align,
				...style,
			}}
		>
			{children}
		</div>
	);
}

/** react-native-web also passes DOM events to press handlers under this type. */
function convertToPressEvent(event: SyntheticEvent): GestureResponderEvent {
	return event as unknown as GestureResponderEvent;
}

export function ItemTouchable(props: ItemTouchableProps) {
	const { label, href, role, feedback = "highlight", style } = props;
	const { handlePress, handleContextMenu } = createPressHandlers(props);
	const longPress = useRef({ timer: 0, startX: 0, hasFired: false }).current;
	// Dimming under the mouse would lay out each row that scrolls past it.
	const hoverClass = feedback === "highlight" ? classes.highlight : "";
	const Element = href ? "a" : "button";
	useEffect(() => () => clearTimeout(longPress.timer), [longPress]);

	function cancelLongPress() {
		clearTimeout(longPress.timer);
	}

	function openContextMenu(event: SyntheticEvent) {
		cancelLongPress();
		handleContextMenu?.(convertToPressEvent(event));
	}

	// Safari on iOS sends no contextmenu event for a long press.
	function startLongPress(event: PointerEvent) {
		cancelLongPress();
		longPress.hasFired = false;
		if (event.pointerType === "mouse") return;
		longPress.startX = event.clientX;
		longPress.timer = window.setTimeout(() => {
			longPress.hasFired = true;
			openContextMenu(event);
		}, LONG_PRESS_MS);
	}

	return (
		<Element
			href={href}
			role={role ?? (href ? "link" : "button")}
			aria-label={label}
			aria-checked={props["aria-checked"]}
			aria-current={props["aria-current"]}
			className={`${classes.touchable} ${hoverClass}`}
			style={style}
			onClick={(event) => {
				// `detail` is 0 for a click from the keyboard.
				if (longPress.hasFired && event.detail > 0)
					event.preventDefault();
				else handlePress?.(convertToPressEvent(event));
			}}
			onContextMenu={openContextMenu}
			onPointerDown={handleContextMenu && startLongPress}
			onPointerMove={({ clientX }) => {
				if (
					Math.abs(clientX - longPress.startX) >
					LONG_PRESS_TOLERANCE_PX
				)
					cancelLongPress();
			}}
			onPointerUp={cancelLongPress}
			// It also follows the pointercancel event of a scroll.
			onPointerLeave={cancelLongPress}
		>
			{props.children}
		</Element>
	);
}
