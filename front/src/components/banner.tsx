import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "~/primitives/chip";
import { Glass } from "~/primitives/glass";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { RADII, SIZES } from "~/theme/tokens";

interface BannerProps {
	/** An icon or a small cover. */
	leading: ReactNode;
	title: string;
	message?: string;
	action?: { label: string; onPress(): void };
	onDismiss?(): void;
}

/** The card of every notice that floats above the player. */
export function Banner({
	leading,
	title,
	message,
	action,
	onDismiss,
}: BannerProps) {
	const { t } = useTranslation();
	return (
		<Glass role="status" style={styles.card(Boolean(onDismiss))}>
			{leading}
			<View style={styles.text}>
				<Text variant="label" numberOfLines={3}>
					{title}
				</Text>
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
	text: { flex: 1, paddingHorizontal: 12, paddingVertical: 8 },
}));
