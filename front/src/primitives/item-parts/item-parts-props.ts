import type { CSSProperties, ReactNode } from "react";
import type { TextStyle, ViewStyle } from "react-native";
import type { PressProps } from "../press-handlers";
import type { TextProps } from "../text";
import type { TouchableProps } from "../touchable";

/**
 * The properties that React Native and CSS share. Pass a plain object, never a stylesheet's style.
 * The parent of an absolutely positioned child needs `position: "relative"`.
 */
export type ItemStyle = Pick<
	ViewStyle & TextStyle & CSSProperties,
	(keyof ViewStyle & keyof CSSProperties) | "fontWeight"
>;

interface PartProps {
	style?: ItemStyle;
	children?: ReactNode;
}

export interface ItemViewProps extends PartProps {
	/** Fills the background under the mouse. */
	hasHoverFill?: boolean;
}

export type ItemTextProps = PartProps &
	Pick<
		TextProps,
		"variant" | "color" | "align" | "isTabular" | "maxFontSizeMultiplier"
	> & {
		isHeading?: boolean;
	};

export type ItemTouchableProps = PartProps &
	PressProps &
	Pick<
		TouchableProps,
		"label" | "feedback" | "aria-current" | "accessibilityHint"
	> & {
		role?: "button" | "checkbox";
		"aria-checked"?: boolean;
	};
