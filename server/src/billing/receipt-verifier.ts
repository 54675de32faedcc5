export const RECEIPT_VERIFIERS = Symbol("receiptVerifiers");

export interface VerifiedPurchase {
	/** The store's id for the subscription, the same across its renewals. */
	purchaseId: string;
	productId: string;
	expiresAt: Date;
}

/** Checks receipts with one store. */
export interface ReceiptVerifier {
	readonly store: string;
	/** Resolves to the purchase's current state, or to null if the store does not confirm the receipt. */
	verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
