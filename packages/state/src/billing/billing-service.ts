import type { Product, Receipt } from "@cratewell/models/billing";
import type { User } from "@cratewell/models/user";
import type { Unsubscribe } from "../platform";

export interface StoreProduct extends Product {
	/** The price for one period as the store formats it, such as "$2.99". */
	displayPrice: string;
}

/** One app store's billing. docs/billing.md says what an implementation must do. */
export interface BillingService {
	getProducts(): Promise<StoreProduct[]>;
	/** Resolves to null if the user cancels, or the purchase waits for someone's approval. */
	purchase(productId: string): Promise<Receipt | null>;
	/** Resolves to the receipts of the store account's subscriptions, from any device. */
	restore(): Promise<Receipt[]>;
	/** Reports changes made outside `purchase`: renewals, approvals and refunds. */
	onEntitlementChange(listener: (receipt: Receipt) => void): Unsubscribe;
}

export type BillingServiceFactory = (
	user: Pick<User, "id" | "email">,
) => BillingService;
