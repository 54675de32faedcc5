import { ApiError } from "@cratewell/api/api-error";
import type { Receipt } from "@cratewell/models/billing";
import { DurableQueue } from "../durable-queue";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { reportUnexpectedError } from "../sync/background-task";
import type { BillingService, StoreProduct } from "./billing-service";

/** `delayed`: the store has charged, and the plan starts once the server can be reached. */
type PurchaseOutcome = "activated" | "delayed" | "cancelled";

/** Carries a store's receipts to the server, which alone decides the plan. */
export class BillingEngine {
	private readonly service: BillingService;
	private readonly receipts: DurableQueue<Receipt>;

	constructor(context: AccountContext, service: BillingService) {
		const { api, store, userAtom, signal } = context;
		this.service = service;
		this.receipts = new DurableQueue(context, "receipt", async (receipt) =>
			store.set(userAtom, await api.account.submitReceipt(receipt)),
		);
		const unsubscribe = service.onEntitlementChange((receipt) =>
			this.receipts
				.submitItem(receipt)
				.catch((error) => reportUnexpectedError(context, error)),
		);
		unsubscribeOnAbort(signal, unsubscribe);
	}

	getProducts(): Promise<StoreProduct[]> {
		return this.service.getProducts();
	}

	async purchaseProduct(productId: string): Promise<PurchaseOutcome> {
		const receipt = await this.service.purchase(productId);
		if (!receipt) return "cancelled";
		try {
			await this.receipts.submitItem(receipt);
			return "activated";
		} catch (error) {
			if (error instanceof ApiError && error.isRetryable)
				return "delayed";
			throw error;
		}
	}

	/** Resolves to false if the store has no receipt. Rejects if the server accepted none of them. */
	async restorePurchases(): Promise<boolean> {
		const receipts = await this.service.restore();
		if (receipts.length === 0) return false;
		const errors: unknown[] = [];
		for (const receipt of receipts)
			await this.receipts
				.submitItem(receipt)
				.catch((error) => errors.push(error));
		if (errors.length === receipts.length) throw errors[0];
		return true;
	}
}
