import { useAtomValue } from "jotai";
import { useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	withSpring,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { TrackCover } from "~/components/items/track-cover";
import { useAccount } from "~/hooks/use-client";
import { RADII } from "~/theme/tokens";

export const MAX_ARTWORK_SIZE = 576;
const PAUSED_SCALE = 0.9;
const SCALE_SPRING = { duration: 400, dampingRatio: 0.75 };

/** The cover, as large as its space allows. It draws back while paused. */
export function ArtworkStage({ trackId }: { trackId: string }) {
	const isPlaying = useAtomValue(useAccount().player.isPlayingAtom);
	const [size, setSize] = useState(0);
	const scaleStyle = useAnimatedStyle(() => ({
		position: "absolute",
		transform: [
			{ scale: withSpring(isPlaying ? 1 : PAUSED_SCALE, SCALE_SPRING) },
		],
	}));

	function measureStage({ nativeEvent: { layout } }: LayoutChangeEvent) {
		setSize(
			Math.floor(Math.min(layout.width, layout.height, MAX_ARTWORK_SIZE)),
		);
	}

	return (
		<View onLayout={measureStage} style={styles.stage}>
			{size > 0 && (
				<Animated.View style={scaleStyle}>
					<View style={styles.frame}>
						<TrackCover trackId={trackId} size={size} />
					</View>
				</Animated.View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	// Without pointer events, a mouse swipe cannot turn into the browser's image drag.
	stage: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
	},
	frame: {
		overflow: "hidden",
		borderRadius: RADII.card,
		boxShadow: "0 16px 40px rgba(0, 0, 0, 0.3)",
	},
});
