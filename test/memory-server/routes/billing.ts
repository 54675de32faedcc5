import type { ReceiptVerifier } from "@cratewell/server/billing/receipt-verifier";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { parseInput, throwError } from "../http";
import type { MemoryState } from "../memory-state";

const receiptSchema = z.object({ store: z.string(), receipt: z.string() });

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
		const purchaseKey = `${store}/${purchase.purchaseId}`;
		if (
			state
				.listOtherAccounts(account)
				.some((other) => other.subscriptions.has(purchaseKey))
		)
			throwError("invalid_receipt");
		account.subscriptions.set(purchaseKey, {
			tier: purchase.productId.includes("plus") ? "plus" : "pro",
			expiresAt: purchase.expiresAt,
		});
		account.incrementRevision();
		return account.getUser();
	});
}
