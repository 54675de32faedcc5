import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useLayout } from "~/hooks/use-layout";
import { Chip } from "~/primitives/chip";
import { Glass } from "~/primitives/glass";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { RADII, SIZES } from "~/theme/tokens";
import { DockNotice } from "./dock-card";

/** The dock does not scroll, so larger text would cover the screen. */
const MAX_FONT_SCALE = 1.3;

export interface BannerProps {
	/** An icon or a small cover. */
	leading: ReactNode;
	title: string;
	message?: string;
	action?: { label: string; onPress(): void };
	onDismiss?(): void;
	/** Fills its parent, for a notice that is part of a page. */
	isInline?: boolean;
}

/** A notice that floats above the player, unless it is inline. */
export function Banner({
	leading,
	title,
	message,
	action,
	onDismiss,
	isInline,
}: BannerProps) {
	const { t } = useTranslation();
	const { isCompact } = useLayout();
	const isTextLarge = useWindowDimensions().fontScale >= MAX_FONT_SCALE;
	const hasLeading = !isTextLarge && !(isCompact && onDismiss);
	useAnnouncement(title);
	const Card = isInline ? Glass : DockNotice;
	return (
		<Card
			role="status"
			style={[styles.card(Boolean(onDismiss)), isInline && styles.inline]}
		>
			{hasLeading && <View style={styles.leading}>{leading}</View>}
			<View style={styles.text}>
				<Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
					{title}
				</Text>
				{message ? (
					<Text
						variant="caption"
						maxFontSizeMultiplier={MAX_FONT_SCALE}
						color="secondary"
					>
						{message}
					</Text>
				) : null}
			</View>
			{action && <Chip isSelected isCompact={isCompact} {...action} />}
			{onDismiss && (
				<IconButton
					icon="close"
					iconSize={22}
					color="secondary"
					label={t("common.dismiss")}
					onPress={onDismiss}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: (isDismissible: boolean) => ({
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: 12,
		paddingRight: isDismissible ? 0 : 12,
	}),
	inline: {
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: theme.colors.divider,
	},
	leading: { marginRight: 12 },
	text: { flex: 1, paddingRight: 8, paddingVertical: 8 },
}));
