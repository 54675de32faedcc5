import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import type { CoverInitialsProps } from "./cover-art-props";

export { CachedImage as CoverImage } from "./cached-image";

export function CoverInitials({
	frame,
	initials,
	colors,
	fontSize,
}: CoverInitialsProps) {
	return (
		<LinearGradient
			aria-hidden
			colors={colors}
			start={[0, 0]}
			end={[1, 1]}
			style={{ ...frame, alignItems: "center", justifyContent: "center" }}
		>
			<Text
				variant="item"
				maxFontSizeMultiplier={1}
				style={styles.initials(fontSize)}
			>
				{initials}
			</Text>
		</LinearGradient>
	);
}

const styles = StyleSheet.create({
	initials: (fontSize: number) => ({
		color: "#ffffff",
		fontSize,
		lineHeight: fontSize * 1.4,
	}),
});
