import { useAtomValue } from "jotai";
import {
	createContext,
	memo,
	type PropsWithChildren,
	use,
	useId,
	useState,
} from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import Svg, { Defs, G, RadialGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { useColors, useThemeName } from "~/theme/appearance";
import { adaptArtworkColor, BACKDROP_OPACITY } from "~/theme/artwork-colors";
import { BRAND_COLORS } from "~/theme/brand-colors";
import { DURATIONS_MS } from "~/theme/tokens";

/** In paint order. The most dominant colour is painted last, behind the screen's header. */
const GRADIENTS = [
	{ colorIndex: 4, cx: "0%", cy: "100%" },
	{ colorIndex: 3, cx: "10%", cy: "90%" },
	{ colorIndex: 2, cx: "90%", cy: "90%" },
	{ colorIndex: 1, cx: "90%", cy: "10%" },
	{ colorIndex: 0, cx: "10%", cy: "10%" },
];

const FADE_IN = FadeIn.duration(DURATIONS_MS.backdrop);
const LAYER_STYLE = {
	position: "absolute",
	width: "100%",
	height: "100%",
} as const;

const GradientLayer = memo(function GradientLayer({
	palette,
}: {
	palette: string;
}) {
	const themeName = useThemeName();
	const id = useId();
	const colors = palette ? palette.split(",") : [];
	const gradients = GRADIENTS.flatMap(({ colorIndex, ...center }) => {
		const color = colors[colorIndex];
		return color
			? [
					{
						gradientId: `${id}${colorIndex}`,
						color: adaptArtworkColor(color, themeName),
						center,
					},
				]
			: [];
	});
	return (
		<Svg width="100%" height="100%">
			<Defs>
				{gradients.map(({ gradientId, color, center }) => (
					<RadialGradient
						key={gradientId}
						id={gradientId}
						r="85%"
						{...center}
					>
						<Stop offset={0} stopColor={color} />
						<Stop offset={1} stopColor={color} stopOpacity={0} />
					</RadialGradient>
				))}
			</Defs>
			<Rect width="100%" height="100%" fill={useColors().background} />
			<G opacity={BACKDROP_OPACITY[themeName]}>
				{gradients.map(({ gradientId }) => (
					<Rect
						key={gradientId}
						width="100%"
						height="100%"
						fill={`url(#${gradientId})`}
					/>
				))}
			</G>
		</Svg>
	);
});

const FallbackColorsContext = createContext<readonly string[] | undefined>(
	undefined,
);

/** Gives the current track's colours to every backdrop inside that has none of its own. */
export function PlayingColorsProvider({ children }: PropsWithChildren) {
	const track = useAtomValue(useAccount().player.currentTrackAtom);
	return (
		<FallbackColorsContext value={useCoverColors(track?.id)}>
			{children}
		</FallbackColorsContext>
	);
}

/** The opaque page background, tinted by an artwork's colours. It cross-fades when they change. */
export function Backdrop({ colors }: { colors?: readonly string[] }) {
	const fallbackColors =
		use(FallbackColorsContext) ?? Object.values(BRAND_COLORS);
	const palette = (colors ?? fallbackColors).join(",");
	const [palettes, setPalettes] = useState([palette]);
	if (palettes.at(-1) !== palette)
		setPalettes([...palettes.slice(-1), palette]);
	return (
		<View aria-hidden style={styles.container}>
			{palettes.map((layerPalette, index) => (
				<Animated.View
					key={layerPalette}
					entering={index > 0 ? FADE_IN : undefined}
					style={LAYER_STYLE}
				>
					<GradientLayer palette={layerPalette} />
				</Animated.View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	// Its own compositor layer, so that scrolling does not repaint the gradients.
	container: {
		...StyleSheet.absoluteFillObject,
		pointerEvents: "none",
		_web: { willChange: "transform" },
	},
});
