import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useColors } from "~/theme/appearance";
import { BRAND_COLORS } from "~/theme/brand-colors";

const INK = "#17130f";
const CREAM = "#f6e7c8";

const GROOVE_RADII = [40, 48, 56, 64];
const ARCH_RADII = [22, 40, 58];

/** Record sleeves fanned out of a crate. */
export function CrateIllustration({ width }: { width: number }) {
	const colors = useColors();
	return (
		<Svg
			aria-hidden
			width={width}
			height={(width * 300) / 360}
			viewBox="0 0 360 300"
		>
			<G transform="rotate(-17 150 250)">
				<Rect
					x={62}
					y={62}
					width={150}
					height={150}
					rx={6}
					fill={BRAND_COLORS.teal}
				/>
				{[84, 102, 120, 138, 156].map((y) => (
					<Path
						key={y}
						d={`M74 ${y}q10.5-11 21 0t21 0 21 0 21 0 21 0 21 0`}
						stroke={CREAM}
						strokeWidth={4}
						strokeLinecap="round"
						fill="none"
					/>
				))}
			</G>
			<G transform="rotate(16 210 250)">
				<Rect
					x={148}
					y={62}
					width={150}
					height={150}
					rx={6}
					fill={BRAND_COLORS.blue}
				/>
				<Circle cx={256} cy={104} r={26} fill={BRAND_COLORS.pink} />
				<Path
					d="M200 212l58-74 40 50v18a6 6 0 0 1-6 6z"
					fill={BRAND_COLORS.yellow}
				/>
			</G>
			<Circle cx={184} cy={78} r={73} fill={INK} />
			{GROOVE_RADII.map((radius) => (
				<Circle
					key={radius}
					cx={184}
					cy={78}
					r={radius}
					stroke={CREAM}
					strokeOpacity={0.16}
					fill="none"
				/>
			))}
			<Circle cx={184} cy={78} r={26} fill={BRAND_COLORS.yellow} />
			<Circle cx={184} cy={78} r={3.5} fill={INK} />
			<G transform="rotate(-3 180 250)">
				<Rect
					x={104}
					y={92}
					width={160}
					height={160}
					rx={6}
					fill={BRAND_COLORS.orange}
				/>
				{ARCH_RADII.map((radius) => (
					<Path
						key={radius}
						d={`M${184 - radius} 210v-38a${radius} ${radius} 0 0 1 ${2 * radius} 0v38`}
						stroke={CREAM}
						strokeWidth={9}
						fill="none"
					/>
				))}
			</G>
			<Path
				d="M48 190h264a10 10 0 0 1 10 11l-8 79a20 20 0 0 1-20 18H66a20 20 0 0 1-20-18l-8-79a10 10 0 0 1 10-11z"
				fill={colors.button}
			/>
			<Rect
				x={142}
				y={212}
				width={76}
				height={20}
				rx={10}
				fill={colors.background}
			/>
			<Path
				d="M72 254h216M74 274h212"
				stroke={colors.background}
				strokeOpacity={0.2}
				strokeWidth={3}
				strokeLinecap="round"
			/>
		</Svg>
	);
}
