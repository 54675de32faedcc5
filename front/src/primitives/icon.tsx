import { memo } from "react";
import { useColors } from "~/theme/appearance";
import type { ColorName } from "~/theme/tokens";
import { ICONS, type IconName } from "./icons";

interface IconProps {
	name: IconName;
	size?: number | `${number}%`;
	color?: ColorName;
	isFilled?: boolean;
}

const ICON_STYLE = { flexShrink: 0 };

export const Icon = memo(function Icon({
	name,
	size = 24,
	color = "text",
	isFilled,
}: IconProps) {
	const Glyph = ICONS[name];
	return (
		<Glyph
			aria-hidden
			size={size}
			color={useColors()[color]}
			variant={isFilled ? "Bold" : "Linear"}
			style={ICON_STYLE}
		/>
	);
});
