import {
	PLAN_QUOTA_BYTES,
	type Plan,
	planSchema,
} from "@cratewell/models/plan";
import type { StoreProduct } from "@cratewell/state/billing/billing-service";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount, useIsOnline, useUser } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import type { ButtonProps } from "~/primitives/button";
import { BREAKPOINTS } from "~/theme/tokens";
import { useScreenQuery } from "../queries";
import { PlanCard } from "./plan-card";
import { usePurchase } from "./use-purchases";

interface PlanListProps {
	/** Those of one billing period. A plan without one is shown but not offered. */
	products: StoreProduct[];
	areProductsLoading: boolean;
}

export function PlanList({ products, areProductsLoading }: PlanListProps) {
	const { t } = useTranslation();
	const { api } = useAccount();
	const user = useUser();
	const isOnline = useIsOnline();
	const isSideBySide = useLayout().contentWidth >= BREAKPOINTS.md;
	const purchase = usePurchase();
	const subscriptions = useScreenQuery(
		["subscriptions", user.plan],
		api.account.getSubscriptions,
	);
	const subscription = subscriptions.data?.find(
		({ active, tier }) => active && tier === user.plan,
	);
	const suggestedPlan = planSchema.options.find(
		(plan) =>
			PLAN_QUOTA_BYTES[plan] > Math.max(user.quotaBytes, user.usedBytes),
	);

	const formatBuyLabel = (plan: Plan) =>
		t("account.plans.buy", { plan: t(`account.plans.names.${plan}`) });

	/** Takes the button's space, so that the cards stay still when the prices arrive. */
	function buildLoadingAction(plan: Plan): ButtonProps | undefined {
		return areProductsLoading && PLAN_QUOTA_BYTES[plan] > user.quotaBytes
			? {
					label: formatBuyLabel(plan),
					variant: "outlined",
					disabled: true,
				}
			: undefined;
	}

	function buildAction({
		id,
		tier,
		period,
	}: StoreProduct): ButtonProps | undefined {
		const isUpgrade = PLAN_QUOTA_BYTES[tier] > user.quotaBytes;
		const isPeriodChange =
			tier === subscription?.tier && period !== subscription.period;
		if (!isUpgrade && !isPeriodChange) return undefined;
		const isBusy = purchase.isPending && purchase.variables === id;
		return {
			// An operator's grant has no period to switch from.
			label:
				isUpgrade || !subscription?.period
					? formatBuyLabel(tier)
					: t(`account.plans.switchTo.${period}`),
			variant: tier === suggestedPlan ? "filled" : "outlined",
			isBusy,
			disabled: !isOnline || (purchase.isPending && !isBusy),
			onPress: () => purchase.mutate(id),
		};
	}

	return (
		<View role="list" style={[styles.list, isSideBySide && styles.row]}>
			{planSchema.options.map((plan) => {
				const product = products.find(({ tier }) => tier === plan);
				const isCurrent = plan === user.plan;
				return (
					<View
						key={plan}
						role="listitem"
						style={isSideBySide && styles.column}
					>
						<PlanCard
							plan={plan}
							isCurrent={isCurrent}
							expiresAt={
								isCurrent ? subscription?.expiresAt : undefined
							}
							product={product}
							action={
								product
									? buildAction(product)
									: buildLoadingAction(plan)
							}
						/>
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 12 },
	row: { flexDirection: "row" },
	column: { flex: 1 },
});
