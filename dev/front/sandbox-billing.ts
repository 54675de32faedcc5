import { PRODUCTS } from "@cratewell/models/billing";
import type { BillingService } from "@cratewell/state/billing/billing-service";

const PRICES = {
	plus: { month: "$1.99", year: "$19.99" },
	pro: { month: "$4.99", year: "$49.99" },
};

/** Buys from the dev server's sandbox store. `customer` names the store account, which devices share. */
export function createSandboxBilling(
	serverUrl: string,
	customer: string,
): BillingService {
	const purchasesUrl = `${serverUrl}/sandbox-store/customers/${encodeURIComponent(customer)}/purchases`;

	async function sendRequest(method: "GET" | "POST", path = "") {
		const response = await fetch(purchasesUrl + path, { method });
		if (!response.ok)
			throw new Error(`The sandbox store answered ${response.status}`);
		return response.json();
	}

	return {
		getProducts: async () =>
			PRODUCTS.map((product) => ({
				...product,
				displayPrice: PRICES[product.tier][product.period],
			})),
		purchase: (productId) => sendRequest("POST", `/${productId}`),
		restore: () => sendRequest("GET"),
		// Sandbox subscriptions never renew and are never refunded.
		onEntitlementChange: () => () => undefined,
	};
}
