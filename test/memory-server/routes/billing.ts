import {
	findProduct,
	receiptSchema,
	type Subscription,
} from "@cratewell/models/billing";
import type { ReceiptVerifier } from "@cratewell/server/billing/receipt-verifier";
import type { FastifyInstance } from "fastify";
import { parseInput, throwError } from "../http";
import type { MemoryState } from "../memory-state";

export function registerBillingRoutes(
	api: FastifyInstance,
	state: MemoryState,
	receiptVerifiers: readonly ReceiptVerifier[],
): void {
	api.post("/billing/receipts", async (request) => {
		const { account } = state.getSession(request);
		const { store, receipt } = parseInput(receiptSchema, request.body);
		const verifier = receiptVerifiers.find(
			(candidate) => candidate.store === store,
		);
		const purchase =
			(await verifier?.verifyReceipt(receipt)) ??
			throwError("invalid_receipt");
		const {
			id: productId,
			tier,
			period,
		} = findProduct(purchase.productId) ?? throwError("invalid_receipt");
		const purchaseKey = `${store}/${purchase.purchaseId}`;
		const otherAccounts = state.listOtherAccounts(account);
		if (otherAccounts.some((other) => other.subscriptions.has(purchaseKey)))
			throwError("invalid_receipt");
		account.subscriptions.set(purchaseKey, {
			productId,
			tier,
			period,
			expiresAt: purchase.expiresAt.toISOString(),
		});
		account.incrementRevision();
		return account.getUser();
	});

	api.get("/billing/subscriptions", (request): Subscription[] => {
		const { account } = state.getSession(request);
		return [...account.subscriptions.values()].map((subscription) => ({
			...subscription,
			userId: account.id,
			active: Date.parse(subscription.expiresAt) > Date.now(),
		}));
	});
}
