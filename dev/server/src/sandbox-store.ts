import { randomUUID } from "node:crypto";
import { findProduct, type Receipt } from "@cratewell/models/billing";
import type {
	ReceiptVerifier,
	VerifiedPurchase,
} from "@cratewell/server/billing/receipt-verifier";
import { addMonths } from "date-fns/addMonths";
import type { FastifyInstance } from "fastify";

const PURCHASES_PATH = "/sandbox-store/customers/:customer/purchases";

/** Stands in for an app store. It charges nothing, and forgets its purchases when the process ends. */
export class SandboxStore implements ReceiptVerifier {
	readonly store = "sandbox";
	private readonly sales: { customer: string; purchase: VerifiedPurchase }[] =
		[];

	sellProduct(customer: string, productId: string): Receipt {
		const monthCount = findProduct(productId)?.period === "year" ? 12 : 1;
		const purchase = {
			purchaseId: randomUUID(),
			productId,
			expiresAt: addMonths(new Date(), monthCount),
		};
		this.sales.push({ customer, purchase });
		return this.createReceipt(purchase);
	}

	listReceipts(customer: string): Receipt[] {
		return this.sales
			.filter((sale) => sale.customer === customer)
			.map((sale) => this.createReceipt(sale.purchase));
	}

	async verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
		const sale = this.sales.find(
			({ purchase }) => purchase.purchaseId === receipt,
		);
		return sale?.purchase ?? null;
	}

	/** The routes that the app's sandbox BillingService calls. */
	registerRoutes(fastify: FastifyInstance): void {
		fastify.get<{ Params: { customer: string } }>(
			PURCHASES_PATH,
			({ params }) => this.listReceipts(params.customer),
		);
		fastify.post<{ Params: { customer: string; productId: string } }>(
			`${PURCHASES_PATH}/:productId`,
			({ params }) => this.sellProduct(params.customer, params.productId),
		);
	}

	private createReceipt({ purchaseId }: VerifiedPurchase): Receipt {
		return { store: this.store, receipt: purchaseId };
	}
}
