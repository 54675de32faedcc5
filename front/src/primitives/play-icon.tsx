import type { IconProps } from "iconsax-react-nativejs";
import Svg, { Path } from "react-native-svg";

/** Iconsax's filled Play is split by a diagonal gap, so this one is drawn here. */
export function PlayIcon({
	size,
	color,
	variant,
	ref: _ref,
	...props
}: IconProps) {
	return (
		<Svg {...props} width={size} height={size} viewBox="0 0 24 24">
			<Path
				d="M6 6.6c0-2 2.2-3.3 4-2.3l9.3 5.4c1.8 1 1.8 3.6 0 4.6L10 19.7c-1.8 1-4-.3-4-2.3z"
				stroke={color}
				strokeWidth={1.5}
				fill={variant === "Bold" ? color : "none"}
			/>
		</Svg>
	);
}
