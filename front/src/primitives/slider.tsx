import { memo, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { Slider as AwesomeSlider } from "react-native-awesome-slider";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useColors } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { createKeyProps } from "./key-handlers";
import { clampValue } from "./slider-drag";
import { Text } from "./text";
import { type SliderCallbacks, useSliderGesture } from "./use-slider-gesture";

const TRACK_HEIGHT = 5;
const THUMB_SIZE = 13;
const HELD_THUMB_SCALE = 1.5;
const BUBBLE_WIDTH = 96;
const STEPS_PER_PAGE = 30;

interface SliderProps extends SliderCallbacks {
	label: string;
	/** From 0 to `maximum`. */
	value: number;
	maximum: number;
	/** One key press, and the precision of a drag. */
	step: number;
	/** Read by screen readers. */
	valueText: string;
	/** Shows a bubble with this text over the thumb during a drag. */
	formatBubble?(value: number): string;
	/** Values to mark on the track. Keep the array stable. */
	marks?: readonly number[];
	/** Height of the touch target. */
	height?: number;
}

const Marks = memo(function Marks({
	marks,
	maximum,
}: Required<Pick<SliderProps, "marks" | "maximum">>) {
	return (
		<View style={styles.marks}>
			{[...new Set(marks)]
				.filter((mark) => mark > 0 && mark < maximum)
				.map((mark) => (
					<View
						key={mark}
						testID="slider-mark"
						style={styles.mark((mark / maximum) * 100)}
					/>
				))}
		</View>
	);
});

interface BubbleProps {
	text: string;
	fraction: SharedValue<number>;
	trackWidth: number;
}

function Bubble({ text, fraction, trackWidth }: BubbleProps) {
	const followStyle = useAnimatedStyle(() => {
		const thumbX =
			THUMB_SIZE / 2 + fraction.value * (trackWidth - THUMB_SIZE);
		return { transform: [{ translateX: thumbX - BUBBLE_WIDTH / 2 }] };
	});
	return (
		<View style={styles.bubbleAnchor}>
			<Animated.View style={followStyle}>
				<View style={styles.bubble}>
					<Text
						variant="item"
						color="onButton"
						isTabular
						maxFontSizeMultiplier={1.2}
					>
						{text}
					</Text>
				</View>
			</Animated.View>
		</View>
	);
}

const renderNothing = () => null;

/**
 * react-native-awesome-slider draws the track and thumb. Input is handled here, because the library
 * has no role, no keyboard steps, and no vertical position to slow a drag by.
 */
export function Slider({
	label,
	value,
	maximum,
	step,
	valueText,
	formatBubble,
	marks,
	height = SIZES.touchTarget,
	...callbacks
}: SliderProps) {
	const colors = useColors();
	const [width, setWidth] = useState(0);
	const { gesture, previewValue } = useSliderGesture(
		{ width, height, maximum, step },
		value,
		callbacks,
	);
	const isHeld = previewValue !== undefined;
	const shownFraction = maximum > 0 ? (previewValue ?? value) / maximum : 0;
	const fraction = useSharedValue(shownFraction);
	const minimumFraction = useSharedValue(0);
	const maximumFraction = useSharedValue(1);
	const thumbScale = useSharedValue(1);
	useEffect(() => {
		fraction.set(shownFraction);
		thumbScale.set(isHeld ? HELD_THUMB_SCALE : 1);
	}, [fraction, shownFraction, thumbScale, isHeld]);
	const theme = useMemo(
		() => ({
			minimumTrackTintColor: colors.text,
			maximumTrackTintColor: colors.outline,
		}),
		[colors],
	);
	const moveBySteps = (stepCount: number) =>
		callbacks.onChange(clampValue(value + stepCount * step, maximum));

	return (
		<GestureDetector gesture={gesture}>
			<View
				accessible
				collapsable={false}
				tabIndex={0}
				role="slider"
				aria-label={label}
				aria-valuemin={0}
				aria-valuemax={maximum}
				aria-valuenow={value}
				aria-valuetext={valueText}
				accessibilityActions={[
					{ name: "increment" },
					{ name: "decrement" },
				]}
				onAccessibilityAction={({ nativeEvent }) =>
					moveBySteps(nativeEvent.actionName === "increment" ? 1 : -1)
				}
				{...createKeyProps({
					ArrowRight: () => moveBySteps(1),
					ArrowUp: () => moveBySteps(1),
					ArrowLeft: () => moveBySteps(-1),
					ArrowDown: () => moveBySteps(-1),
					PageUp: () => moveBySteps(STEPS_PER_PAGE),
					PageDown: () => moveBySteps(-STEPS_PER_PAGE),
					Home: () => callbacks.onChange(0),
					End: () => callbacks.onChange(maximum),
				})}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				style={styles.target(height)}
			>
				<View style={styles.track}>
					{marks && <Marks marks={marks} maximum={maximum} />}
					<AwesomeSlider
						progress={fraction}
						minimumValue={minimumFraction}
						maximumValue={maximumFraction}
						thumbScaleValue={thumbScale}
						sliderHeight={TRACK_HEIGHT}
						thumbWidth={THUMB_SIZE}
						theme={theme}
						containerStyle={ROUNDED_STYLE}
						renderBubble={renderNothing}
						isRTL={false}
					/>
					{isHeld && formatBubble && (
						<Bubble
							text={formatBubble(previewValue)}
							fraction={fraction}
							trackWidth={width}
						/>
					)}
				</View>
			</View>
		</GestureDetector>
	);
}

const ROUNDED_STYLE = { borderRadius: RADII.pill };

const styles = StyleSheet.create((theme) => ({
	target: (height: number) => ({
		height,
		justifyContent: "center",
		borderRadius: RADII.base,
		_web: { cursor: "pointer", outlineOffset: 2 },
	}),
	track: { height: TRACK_HEIGHT, pointerEvents: "none" },
	marks: {
		position: "absolute",
		top: -3,
		bottom: -3,
		left: THUMB_SIZE / 2 - 1,
		right: THUMB_SIZE / 2 + 1,
	},
	mark: (percent: number) => ({
		position: "absolute",
		left: `${percent}%`,
		width: 2,
		height: "100%",
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.secondary,
	}),
	bubbleAnchor: { position: "absolute", bottom: 28, width: BUBBLE_WIDTH },
	bubble: {
		alignSelf: "center",
		paddingHorizontal: 10,
		paddingVertical: 4,
		borderRadius: RADII.base,
		backgroundColor: theme.colors.button,
		boxShadow: "0 4px 12px rgba(0, 0, 0, 0.25)",
	},
}));
