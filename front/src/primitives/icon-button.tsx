import { type ColorName, RADII, SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Touchable, type TouchableProps } from "./touchable";

export const ICON_BUTTON_STYLE = {
	width: SIZES.touchTarget,
	height: SIZES.touchTarget,
	alignItems: "center",
	justifyContent: "center",
	borderRadius: RADII.pill,
} as const;

interface IconButtonProps extends Omit<TouchableProps, "children"> {
	icon: IconName;
	iconSize?: number;
	color?: ColorName;
	isFilled?: boolean;
}

export function IconButton({
	icon,
	iconSize,
	color,
	isFilled,
	style,
	...props
}: IconButtonProps) {
	return (
		<Touchable {...props} style={[ICON_BUTTON_STYLE, style]}>
			<Icon
				name={icon}
				size={iconSize}
				color={color}
				isFilled={isFilled}
			/>
		</Touchable>
	);
}
