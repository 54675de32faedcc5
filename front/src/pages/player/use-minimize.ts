import { useIsFocused, useNavigation } from "expo-router";
import { useCallback, useEffect } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SHORTCUT_KEYS } from "~/components/player/shortcuts";
import { onShortcutKey } from "~/platform/shortcut-keys";

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const SWIPE_START_DISTANCE = 12;
const MINIMIZE_DISTANCE = 120;
const MINIMIZE_VELOCITY = 800;

/** Slides the player in, and out again on a swipe down, on Escape or on `minimizePlayer`. */
export function useMinimize() {
	// In the layout this is the outer stack's navigation, so going back also closes an open panel.
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const { height } = useWindowDimensions();
	// Phones slide a modal route in themselves.
	const offset = useSharedValue(Platform.OS === "web" ? height : 0);
	useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

	const minimizePlayer = useCallback(() => {
		const closeRoute = () => navigation.isFocused() && navigation.goBack();
		offset.set(
			withTiming(height, SLIDE, (isFinished) => {
				if (isFinished) scheduleOnRN(closeRoute);
			}),
		);
	}, [navigation, offset, height]);

	useEffect(() => {
		if (!isFocused) return;
		return onShortcutKey((keyName) => {
			if (keyName === SHORTCUT_KEYS.minimize) minimizePlayer();
			return keyName === SHORTCUT_KEYS.minimize;
		});
	}, [isFocused, minimizePlayer]);

	/** Each detector needs a gesture of its own. */
	const createSwipe = () =>
		Gesture.Pan()
			.activeOffsetY(SWIPE_START_DISTANCE)
			.onUpdate(({ translationY }) =>
				offset.set(Math.max(0, translationY)),
			)
			.onEnd(({ translationY, velocityY }) => {
				if (
					translationY > MINIMIZE_DISTANCE ||
					velocityY > MINIMIZE_VELOCITY
				)
					scheduleOnRN(minimizePlayer);
				else offset.set(withTiming(0, SLIDE));
			});

	const slideStyle = useAnimatedStyle(() => ({
		flex: 1,
		transform: [{ translateY: offset.value }],
	}));
	return { minimizePlayer, createSwipe, slideStyle };
}
