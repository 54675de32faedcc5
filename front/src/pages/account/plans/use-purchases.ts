import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { useAccount } from "~/hooks/use-client";
import { showToast } from "~/primitives/overlay/toast";
import { formatBytes } from "~/translations/format";
import { useCommand } from "../queries";

export function usePurchase() {
	const { billing, store, userAtom } = useAccount();
	const queryClient = useQueryClient();
	return useCommand(async (productId: string) => {
		const outcome = await billing?.purchaseProduct(productId);
		if (outcome === "delayed") showToast(t("account.plans.delayed"));
		if (outcome !== "activated") return;
		const { plan, quotaBytes } = store.get(userAtom);
		showToast(
			t("account.plans.activated", {
				plan: t(`account.plans.names.${plan}`),
				quota: formatBytes(quotaBytes),
			}),
		);
		await queryClient.invalidateQueries();
	});
}

export function useRestorePurchases() {
	const { billing, store, userAtom } = useAccount();
	const queryClient = useQueryClient();
	return useCommand(async () => {
		if (!billing) return showToast(t("account.plans.restoreUnavailable"));
		const hasReceipts = await billing.restorePurchases();
		const { plan } = store.get(userAtom);
		showToast(
			hasReceipts && plan !== "free"
				? t("account.plans.restored", {
						plan: t(`account.plans.names.${plan}`),
					})
				: t("account.plans.nothingToRestore"),
		);
		await queryClient.invalidateQueries();
	});
}
