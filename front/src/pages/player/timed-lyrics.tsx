import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { DURATIONS_MS, RADII, SIZES } from "~/theme/tokens";
import { getNaturalAlignment } from "~/translations/text-direction";
import { PANEL_GUTTER } from "./panel-header";
import { useActiveIndex } from "./use-active-index";

/** The sung line rests this far down the panel. */
const ACTIVE_LINE_POSITION = 0.3;
/** The lyrics stop following the music for this long after the user scrolls. */
const FOLLOW_PAUSE_MS = 4_000;

interface LineProps {
	text: string;
	index: number;
	startMs: number;
	isActive: boolean;
	onMeasure(index: number, offset: number): void;
}

const Line = memo(function Line({
	text,
	index,
	startMs,
	isActive,
	onMeasure,
}: LineProps) {
	const { player } = useAccount();
	// A timed line without words is an instrumental break.
	const shownText = text || "♪";
	return (
		<Touchable
			label={shownText}
			aria-current={isActive}
			onLayout={(event) => onMeasure(index, event.nativeEvent.layout.y)}
			onPress={() => player.playFrom(startMs)}
			style={styles.line}
		>
			<Text
				variant="title"
				align={getNaturalAlignment(text)}
				style={styles.text(isActive)}
			>
				{shownText}
			</Text>
		</Touchable>
	);
});

interface TimedLyricsProps {
	lyrics: string;
	/** One for each line of `lyrics`. */
	startTimesMs: readonly number[];
}

export function TimedLyrics({ lyrics, startTimesMs }: TimedLyricsProps) {
	const lines = useMemo(
		() =>
			lyrics.split("\n").map((text, index) => ({
				text,
				index,
				startMs: startTimesMs[index] ?? 0,
			})),
		[lyrics, startTimesMs],
	);
	const activeIndex = useActiveIndex(startTimesMs);
	const isMotionReduced = useReducedMotion();
	const [viewportHeight, setViewportHeight] = useState(0);
	const [isMeasured, setIsMeasured] = useState(false);
	const scrollerRef = useRef<ScrollView>(null);
	const lineOffsetsRef = useRef<number[]>([]);
	const scrolledAtMsRef = useRef(0);

	const storeLineOffset = useCallback(
		(index: number, offset: number) => {
			lineOffsetsRef.current[index] = offset;
			if (index === lines.length - 1) setIsMeasured(true);
		},
		[lines],
	);
	useEffect(() => {
		if (
			!isMeasured ||
			Date.now() - scrolledAtMsRef.current < FOLLOW_PAUSE_MS
		)
			return;
		const lineOffset = lineOffsetsRef.current[activeIndex] ?? 0;
		scrollerRef.current?.scrollTo({
			y: Math.max(0, lineOffset - viewportHeight * ACTIVE_LINE_POSITION),
			animated: !isMotionReduced,
		});
	}, [activeIndex, viewportHeight, isMeasured, isMotionReduced]);

	function pauseFollowing() {
		scrolledAtMsRef.current = Date.now();
	}
	// Browsers have no drag event for scrolling. React Native ignores onWheel.
	const webProps = { onWheel: pauseFollowing, onTouchMove: pauseFollowing };

	return (
		<ScrollView
			ref={scrollerRef}
			{...webProps}
			onScrollBeginDrag={pauseFollowing}
			onLayout={(event) =>
				setViewportHeight(event.nativeEvent.layout.height)
			}
			showsVerticalScrollIndicator={false}
			contentContainerStyle={CONTENT_STYLE}
		>
			{lines.map((line) => (
				<Line
					key={line.index}
					{...line}
					// A translation shares its line's start time.
					isActive={line.startMs === startTimesMs[activeIndex]}
					onMeasure={storeLineOffset}
				/>
			))}
		</ScrollView>
	);
}

const CONTENT_STYLE = {
	paddingHorizontal: PANEL_GUTTER - ROW_PADDING,
	paddingVertical: PANEL_GUTTER,
};

const styles = StyleSheet.create({
	line: {
		minHeight: SIZES.touchTarget,
		padding: ROW_PADDING,
		borderRadius: RADII.card,
	},
	// Text this large keeps its required 3:1 contrast when dimmed.
	text: (isActive: boolean) => ({
		opacity: isActive ? 1 : 0.56,
		_web: { transition: `opacity ${DURATIONS_MS.fade}ms` },
	}),
});
