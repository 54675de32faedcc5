import {
	Text as NativeText,
	type TextProps as NativeTextProps,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FONT_FAMILY } from "~/platform/fonts";
import { type ColorName, TYPE_SCALE } from "~/theme/tokens";

type TextVariant = keyof typeof TYPE_SCALE;
type TextAlignment = "left" | "center" | "right";

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	/** Left by default, so that right-to-left titles line up with their neighbours. */
	align?: TextAlignment;
	/** Gives all digits one width, for times and counters. */
	isTabular?: boolean;
}

export function Text({
	variant = "body",
	color = "text",
	align = "left",
	isTabular,
	style,
	...props
}: TextProps) {
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			{...props}
			style={[
				styles.text(variant, color, align),
				isTabular && styles.tabular,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	text: (
		variant: TextVariant,
		color: ColorName,
		textAlign: TextAlignment,
	) => ({
		...TYPE_SCALE[variant],
		fontFamily: FONT_FAMILY,
		color: theme.colors[color],
		textAlign,
	}),
	tabular: { fontVariant: ["tabular-nums"] },
}));
