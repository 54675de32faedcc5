import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { Chip } from "~/primitives/chip";
import { Glass } from "~/primitives/glass";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { RADII, SIZES } from "~/theme/tokens";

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

/** The card of every notice that floats above the player. */
export function Banner({
	leading,
	title,
	message,
	action,
	onDismiss,
	isInline,
}: BannerProps) {
	const { t } = useTranslation();
	const { isWide, isCompact } = useLayout();
	const isCrowded = isCompact && action && onDismiss;
	return (
		<Glass
			role="status"
			style={[
				styles.card(Boolean(onDismiss)),
				isWide && !isInline && styles.corner,
			]}
		>
			{!isCrowded && <View style={styles.leading}>{leading}</View>}
			<View style={styles.text}>
				<Text variant="label">{title}</Text>
				{message ? (
					<Text variant="caption" color="secondary">
						{message}
					</Text>
				) : null}
			</View>
			{action && <Chip isSelected {...action} />}
			{onDismiss && (
				<IconButton
					icon="close"
					iconSize={22}
					color="secondary"
					label={t("common.dismiss")}
					onPress={onDismiss}
				/>
			)}
		</Glass>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: (isDismissible: boolean) => ({
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: 12,
		paddingRight: isDismissible ? 0 : 12,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: theme.colors.divider,
	}),
	corner: {
		alignSelf: "flex-end",
		width: SIZES.form,
		boxShadow: "0 2px 14px rgba(0, 0, 0, 0.18)",
	},
	leading: { marginRight: 12 },
	text: { flex: 1, paddingRight: 8, paddingVertical: 8 },
}));
