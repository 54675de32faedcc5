// In browsers, Unistyles merges and hashes each element's styles on every render, which costs frames in long lists.
import type { SyntheticEvent } from "react";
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
import {
	cancelLongPress,
	cancelLongPressOnSwipe,
	endsLongPress,
	startPress,
} from "./long-press";
import { getStyleClass } from "./style-classes";

/** Drawn in CSS, since the icon's SVG takes as long to create as the rest of a row. */
export const MENU_DOTS = <span className={classes.dots} />;

export function ItemView({ hasHoverFill, style, children }: ItemViewProps) {
	const hoverClass = hasHoverFill ? classes.highlight : "";
	return (
		<div
			className={`${classes.view} ${hoverClass} ${getStyleClass(style)}`}
		>
			{children}
		</div>
	);
}

export function ItemText(props: ItemTextProps) {
	const { variant = "body", color = "text", align = "left" } = props;
	const styleClass = getStyleClass({
		...TYPE_SCALE[variant],
		fontFamily: FONT_FAMILY,
		fontVariant: props.isTabular ? "tabular-nums" : undefined,
		color: useColors()[color],
		textAlign: align,
		...props.style,
	});
	const Element = props.isHeading ? "h2" : "div";
	return (
		<Element dir="auto" className={`${classes.text} ${styleClass}`}>
			{props.children}
		</Element>
	);
}

/** react-native-web also passes DOM events to press handlers under this type. */
function convertToPressEvent(event: SyntheticEvent): GestureResponderEvent {
	return event as unknown as GestureResponderEvent;
}

export function ItemTouchable(props: ItemTouchableProps) {
	const { label, href, role, feedback = "highlight", style } = props;
	const { handlePress, handleContextMenu } = createPressHandlers(props);
	// Dimming under the mouse would lay out each row that scrolls past it.
	const hoverClass = feedback === "highlight" ? classes.highlight : "";
	const Element = href ? "a" : "button";

	function openContextMenu(event: SyntheticEvent) {
		cancelLongPress();
		handleContextMenu?.(convertToPressEvent(event));
	}

	return (
		<Element
			href={href}
			role={role ?? (href ? "link" : "button")}
			aria-label={label}
			aria-description={props.accessibilityHint || undefined}
			aria-checked={props["aria-checked"]}
			aria-current={props["aria-current"]}
			className={`${classes.touchable} ${hoverClass} ${getStyleClass(style)}`}
			onClick={(event) => {
				if (endsLongPress(event)) event.preventDefault();
				else handlePress?.(convertToPressEvent(event));
			}}
			onContextMenu={openContextMenu}
			onPointerDown={(event) =>
				startPress(
					event,
					handleContextMenu && (() => openContextMenu(event)),
				)
			}
			onPointerMove={cancelLongPressOnSwipe}
			onPointerUp={cancelLongPress}
			// It also follows the pointercancel event of a scroll.
			onPointerLeave={cancelLongPress}
		>
			{props.children}
		</Element>
	);
}
