import { SandboxStore } from "@cratewell/dev-server/sandbox-store";
import { createEmail } from "@cratewell/test/support/accounts";
import {
	createMemoryDevice,
	signInSession,
	startSession,
} from "@cratewell/test/support/memory-device";
import { useTestServer } from "@cratewell/test/support/test-server";
import { expect, it, vi } from "vitest";
import { BillingEngine } from "./billing-engine";

const sandboxStore = new SandboxStore();
const server = useTestServer({
	receiptVerifiers: [sandboxStore],
	variables: { LOG_LEVEL: "silent" },
});
const POLL_OPTIONS = { timeout: 30_000 };

async function launchApp(memoryDevice, customer) {
	const service = {
		purchase: vi.fn(async (productId) =>
			sandboxStore.sellProduct(customer, productId),
		),
		restore: async () => sandboxStore.listReceipts(customer),
		onEntitlementChange: vi.fn(() => () => undefined),
	};
	const app = await startSession(memoryDevice, (context) => ({
		...context,
		billing: new BillingEngine(context, service),
	}));
	return {
		...app,
		service,
		getPlan: () => app.store.get(app.getAccount().userAtom).plan,
	};
}

async function signUpCustomer(customer = createEmail()) {
	const memoryDevice = createMemoryDevice(server.url);
	const app = await launchApp(memoryDevice, customer);
	const { billing } = await signInSession(app, server, createEmail());
	return { ...app, billing, memoryDevice, customer };
}

it("applies a purchase", async () => {
	const { billing, getPlan } = await signUpCustomer();
	expect(await billing.purchaseProduct("plus_month")).toBe("activated");
	expect(getPlan()).toBe("plus");
});

it("reports a cancelled purchase", async () => {
	const { billing, service } = await signUpCustomer();
	service.purchase.mockResolvedValue(null);
	expect(await billing.purchaseProduct("plus_month")).toBe("cancelled");
});

it("delivers a receipt after an outage and a restart", async () => {
	const { billing, stop, memoryDevice, customer } = await signUpCustomer();
	const outage = vi
		.spyOn(sandboxStore, "verifyReceipt")
		.mockRejectedValue(new Error("The store is down"));
	expect(await billing.purchaseProduct("pro_year")).toBe("delayed");
	await expect
		.poll(() => outage.mock.calls.length, POLL_OPTIONS)
		.toBeGreaterThan(1);
	stop();
	outage.mockRestore();
	const { getPlan } = await launchApp(memoryDevice, customer);
	await expect.poll(getPlan, POLL_OPTIONS).toBe("pro");
});

it("applies an entitlement that changed outside the app", async () => {
	const { service, customer, getPlan } = await signUpCustomer();
	const [listener] = service.onEntitlementChange.mock.lastCall;
	listener(sandboxStore.sellProduct(customer, "plus_year"));
	await expect.poll(getPlan, POLL_OPTIONS).toBe("plus");
});

it("rejects, and does not keep, a restored receipt of another account", async () => {
	const buyer = await signUpCustomer();
	await buyer.billing.purchaseProduct("plus_month");
	const { billing, memoryDevice } = await signUpCustomer(buyer.customer);
	await expect(billing.restorePurchases()).rejects.toThrow(
		"another Cratewell account",
	);
	expect(memoryDevice.listStoredKeys().join()).not.toContain("receipt:");
});

it("restores the remaining receipts when one is refused", async () => {
	const buyer = await signUpCustomer();
	await buyer.billing.purchaseProduct("plus_month");
	sandboxStore.sellProduct(buyer.customer, "pro_month");
	const { billing, getPlan } = await signUpCustomer(buyer.customer);
	expect(await billing.restorePurchases()).toBe(true);
	expect(getPlan()).toBe("pro");
});
