import { BYTES_PER_MB } from "@cratewell/models/limits";
import { PLAN_QUOTA_BYTES, type Plan } from "@cratewell/models/plan";
import type { StoreProduct } from "@cratewell/state/billing/billing-service";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { StorageMeter } from "~/components/storage-meter";
import { Button, type ButtonProps } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { RADII } from "~/theme/tokens";
import { formatBytes, formatDate } from "~/translations/format";

/** Four minutes at 256 kbit/s, and a CD as FLAC. */
const TYPICAL_SONG_BYTES = 8 * BYTES_PER_MB;
const TYPICAL_LOSSLESS_ALBUM_BYTES = 333 * BYTES_PER_MB;

interface PlanCardProps {
	plan: Plan;
	isCurrent: boolean;
	expiresAt?: string;
	product?: StoreProduct;
	action?: ButtonProps;
}

export function PlanCard({
	plan,
	isCurrent,
	expiresAt,
	product,
	action,
}: PlanCardProps) {
	const { t } = useTranslation();
	const quotaBytes = PLAN_QUOTA_BYTES[plan];
	return (
		<View style={styles.card(isCurrent)}>
			<View style={styles.description}>
				<View style={styles.line}>
					<Text role="heading" aria-level={2} variant="item">
						{t(`account.plans.names.${plan}`)}
					</Text>
					{isCurrent && (
						<View style={styles.badge}>
							<Text variant="caption" color="onButton">
								{t("account.plans.current")}
							</Text>
						</View>
					)}
				</View>
				<View style={styles.line}>
					<Text variant="title">{formatBytes(quotaBytes)}</Text>
					{product && (
						<View>
							<Text variant="label" align="right">
								{product.displayPrice}
							</Text>
							<Text
								variant="caption"
								color="secondary"
								align="right"
								style={styles.period}
							>
								{t(`account.plans.perPeriod.${product.period}`)}
							</Text>
						</View>
					)}
				</View>
				<Text color="secondary">
					{t("account.plans.capacity", {
						songCount: Math.floor(quotaBytes / TYPICAL_SONG_BYTES),
						albumCount: Math.floor(
							quotaBytes / TYPICAL_LOSSLESS_ALBUM_BYTES,
						),
					})}
				</Text>
			</View>
			{expiresAt ? (
				<Text variant="label">
					{t("account.plans.activeUntil", {
						date: formatDate(expiresAt),
					})}
				</Text>
			) : null}
			{isCurrent && <StorageMeter />}
			{action && <Button {...action} />}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: (isCurrent: boolean) => ({
		flexGrow: 1,
		justifyContent: "space-between",
		gap: 12,
		padding: 16,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: isCurrent ? theme.colors.outline : "transparent",
		backgroundColor: theme.colors.fill,
	}),
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
	},
	badge: {
		paddingHorizontal: 10,
		paddingVertical: 3,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.button,
	},
	// Makes the price as tall as the quota beside it.
	period: { marginTop: -3 },
	description: { gap: 4 },
}));
