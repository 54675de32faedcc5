import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PLANS_LINK } from "~/actions/upgrade";
import { Cover } from "~/components/cover";
import { StorageMeter } from "~/components/storage-meter";
import { useUser } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { BREAKPOINTS, RADII, SIZES } from "~/theme/tokens";

export function AccountSummary() {
	const { t } = useTranslation();
	const { email, plan } = useUser();
	const isButtonInline = useLayout().contentWidth >= BREAKPOINTS.md;
	const plansButton = (
		<Button
			icon="plan"
			variant={plan === "pro" ? "outlined" : "filled"}
			label={t(`account.upgradeFrom.${plan}`)}
			href={PLANS_LINK.href}
		/>
	);
	return (
		<View style={styles.card}>
			<View style={styles.identity}>
				<Cover
					artworkKey={null}
					name={email}
					size={SIZES.rowArtwork}
					shape="circle"
				/>
				<View style={styles.names}>
					<Text variant="item">{email}</Text>
					<Text color="secondary">
						{t("account.planName", {
							plan: t(`account.plans.names.${plan}`),
						})}
					</Text>
				</View>
				{isButtonInline && plansButton}
			</View>
			<StorageMeter />
			{!isButtonInline && plansButton}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		gap: 16,
		padding: 16,
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
	identity: { flexDirection: "row", alignItems: "center", gap: 16 },
	names: { flex: 1 },
}));
