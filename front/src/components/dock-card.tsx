import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { Glass, type GlassProps } from "~/primitives/glass";
import { RADII, SIZES } from "~/theme/tokens";

/** A card that floats over the bottom of a screen. */
export function DockCard({ style, ...props }: GlassProps) {
	return <Glass {...props} style={[styles.card, style]} />;
}

/** The card of a notice. On wide screens it takes only the corner. */
export function DockNotice({ style, ...props }: GlassProps) {
	const { isWide } = useLayout();
	return <DockCard {...props} style={[isWide && styles.corner, style]} />;
}

const styles = StyleSheet.create((theme) => ({
	card: {
		borderWidth: 1,
		borderColor: theme.colors.glassBorder,
		borderRadius: RADII.card,
		// The second shadow hides the slice of a row that would show in the gap below.
		boxShadow: `0 2px 14px rgba(0, 0, 0, 0.18), 0 13px 6px ${theme.colors.background}`,
	},
	corner: { alignSelf: "flex-end", width: SIZES.form },
}));
