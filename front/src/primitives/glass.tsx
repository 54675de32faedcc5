import { BlurView } from "expo-blur";
import { Platform, View, type ViewProps } from "react-native";
import Animated from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useThemeName } from "~/theme/appearance";
import { adaptArtworkColor } from "~/theme/artwork-colors";

export interface GlassProps extends ViewProps {
	/** An artwork colour to tint the surface with. */
	tintColor?: string;
}

const FILL = {
	position: "absolute",
	top: 0,
	right: 0,
	bottom: 0,
	left: 0,
	zIndex: -1,
} as const;

/** A translucent, blurred surface that floats over scrolling content. */
export function Glass({ tintColor, style, children, ...props }: GlassProps) {
	const themeName = useThemeName();
	return (
		<View {...props} style={[styles.container, style]}>
			<BlurView intensity={80} tint={themeName} style={FILL} />
			<View style={styles.base} />
			{tintColor ? (
				// Unistyles would rewrite the browser's stylesheet for each new colour.
				<Animated.View
					style={{
						...FILL,
						opacity: 0.3,
						backgroundColor: adaptArtworkColor(
							tintColor,
							themeName,
						),
					}}
				/>
			) : null}
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { overflow: "hidden" },
	// Android does not blur, so its surface is opaque.
	base: {
		...FILL,
		backgroundColor:
			Platform.OS === "android"
				? theme.colors.surface
				: theme.colors.glass,
	},
}));
