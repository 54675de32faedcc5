import { View } from "react-native";
import Animated, {
	Easing,
	useAnimatedStyle,
	withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useColors } from "~/theme/appearance";
import { type ColorName, DURATIONS_MS, RADII } from "~/theme/tokens";

interface ProgressBarProps {
	label: string;
	/** From 0 to 1. */
	fraction: number;
	height?: number;
	color?: ColorName;
}

export function ProgressBar({
	label,
	fraction,
	height = 3,
	color = "text",
}: ProgressBarProps) {
	const percent = Math.min(Math.max(fraction, 0), 1) * 100;
	const backgroundColor = useColors()[color];
	const fillStyle = useAnimatedStyle(() => ({
		height,
		// Any progress at all shows as a dot.
		minWidth: percent > 0 ? height : 0,
		borderRadius: RADII.pill,
		backgroundColor,
		width: withTiming(`${percent}%`, {
			duration: DURATIONS_MS.progress,
			easing: Easing.linear,
		}),
	}));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(percent)}
			style={styles.track}
		>
			<Animated.View style={fillStyle} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		overflow: "hidden",
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.divider,
	},
}));
