import Svg, { Circle, Rect } from "react-native-svg";
import { useColors } from "~/theme/appearance";
import type { ColorName } from "~/theme/tokens";

// Matches the circle of the round icons, which are drawn on a grid of 24.
const RING = { cx: 12, cy: 12, r: 9, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const STROKE_WIDTH_PX = 2;

interface ProgressRingProps {
	/** From 0 to 1. */
	fraction: number;
	size?: number;
	color?: ColorName;
	hasStopMark?: boolean;
}

/** Decorative: its parent carries the label. */
export function ProgressRing({
	fraction,
	size = 24,
	color = "text",
	hasStopMark,
}: ProgressRingProps) {
	const colors = useColors();
	const strokeWidth = (STROKE_WIDTH_PX * 24) / size;
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
			<Circle
				{...RING}
				stroke={colors.outline}
				strokeWidth={strokeWidth}
			/>
			<Circle
				{...RING}
				stroke={colors[color]}
				strokeWidth={strokeWidth}
				strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
				transform="rotate(-90 12 12)"
			/>
			{hasStopMark && (
				<Rect
					x={9}
					y={9}
					width={6}
					height={6}
					rx={1.5}
					fill={colors[color]}
				/>
			)}
		</Svg>
	);
}
