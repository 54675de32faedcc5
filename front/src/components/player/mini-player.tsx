import type { Track } from "@cratewell/models/track";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useColors } from "~/theme/appearance";
import { ExpandButton } from "./expand-button";
import { PlayButton } from "./play-button";
import { NOW_PLAYING_PATH } from "./player-routes";
import { NextButton } from "./transport-controls";

const PROGRESS_HEIGHT = 3;
const SWIPE_START_DISTANCE = 16;
const SKIP_DISTANCE = 48;

/** Moves without a render or a layout, so that lists scroll smoothly while music plays. */
function ProgressLine({ durationMs }: { durationMs: number }) {
	const { player, store } = useAccount();
	const backgroundColor = useColors().text;
	const fraction = useSharedValue(0);
	useEffect(() => {
		const updateFraction = () =>
			fraction.set(
				store.get(player.positionMsAtom) / Math.max(1, durationMs),
			);
		updateFraction();
		return store.sub(player.positionMsAtom, updateFraction);
	}, [player, store, fraction, durationMs]);
	const scaleStyle = useAnimatedStyle(() => ({
		transform: [{ scaleX: fraction.value }],
	}));
	return (
		<View style={styles.progressTrack}>
			<Animated.View
				style={[
					{
						height: PROGRESS_HEIGHT,
						backgroundColor,
						transformOrigin: "left",
					},
					scaleStyle,
				]}
			/>
		</View>
	);
}

/** The docked player of narrow screens. A tap expands it, and a sideways swipe skips. */
export function MiniPlayer({ track }: { track: Track }) {
	const { player } = useAccount();
	// A browser also clicks when a mouse swipe ends.
	const hasSwipedRef = useRef(false);
	const swipe = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
		.onBegin(() => {
			hasSwipedRef.current = false;
		})
		.onEnd(({ translationX }) => {
			hasSwipedRef.current = true;
			if (translationX < -SKIP_DISTANCE) player.skipToNext();
			if (translationX > SKIP_DISTANCE) player.skipToPrevious();
		});

	function expandPlayer() {
		if (!hasSwipedRef.current) router.navigate(NOW_PLAYING_PATH);
		hasSwipedRef.current = false;
	}

	return (
		<GestureDetector gesture={swipe}>
			<View collapsable={false} style={styles.row}>
				<ExpandButton
					track={track}
					coverSize={44}
					onPress={expandPlayer}
				/>
				<PlayButton />
				<NextButton />
				<ProgressLine durationMs={track.durationMs} />
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: 4,
		paddingBottom: PROGRESS_HEIGHT - 1,
	},
	progressTrack: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		backgroundColor: theme.colors.divider,
	},
}));
