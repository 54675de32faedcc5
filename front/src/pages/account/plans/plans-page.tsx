import type { BillingPeriod } from "@cratewell/models/billing";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "~/components/banner";
import { useAccount, useIsOnline } from "~/hooks/use-client";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { AccountSubpage } from "../account-subpage";
import { useScreenQuery } from "../queries";
import { PlanList } from "./plan-list";
import { useRestorePurchases } from "./use-purchases";

const PERIODS = ["month", "year"] as const;

export function PlansPage() {
	const { t } = useTranslation();
	const { billing } = useAccount();
	const isOnline = useIsOnline();
	const [period, setPeriod] = useState<BillingPeriod>("month");
	const restoration = useRestorePurchases();
	const {
		data: products = [],
		isError,
		isLoading,
		refetch,
	} = useScreenQuery(["products"], async () => billing?.getProducts() ?? []);
	return (
		<AccountSubpage title={t("account.plans.title")}>
			<Text color="secondary">{t("account.plans.pitch")}</Text>
			{!billing && (
				<Banner
					isInline
					leading={<Icon name="info" />}
					title={t("account.plans.unavailable")}
					message={t("account.plans.unavailableMessage")}
				/>
			)}
			{billing && !isOnline && (
				<Banner
					isInline
					leading={<Icon name="offline" />}
					title={t("account.plans.offline")}
				/>
			)}
			{isError && isOnline && (
				<Banner
					isInline
					leading={<Icon name="warning" />}
					title={t("account.plans.pricesFailed")}
					action={{
						label: t("common.tryAgain"),
						onPress: () => refetch(),
					}}
				/>
			)}
			{billing && (
				<View
					role="radiogroup"
					aria-label={t("account.plans.period")}
					style={styles.periods}
				>
					{PERIODS.map((option) => (
						<Chip
							key={option}
							role="radio"
							aria-checked={option === period}
							isSelected={option === period}
							label={t(`account.plans.periods.${option}`)}
							onPress={() => setPeriod(option)}
						/>
					))}
				</View>
			)}
			<PlanList
				areProductsLoading={Boolean(billing) && isLoading}
				products={products.filter(
					(product) => product.period === period,
				)}
			/>
			{billing && (
				<>
					<Text variant="caption" color="secondary">
						{t("account.plans.terms")}
					</Text>
					<Button
						variant="text"
						icon="retry"
						label={t("account.plans.restore")}
						isBusy={restoration.isPending}
						onPress={() => restoration.mutate()}
						style={styles.restoreButton}
					/>
				</>
			)}
		</AccountSubpage>
	);
}

const styles = StyleSheet.create({
	periods: { flexDirection: "row", gap: 8, marginVertical: -6 },
	restoreButton: { alignSelf: "flex-start", marginLeft: -12, marginTop: -8 },
});
