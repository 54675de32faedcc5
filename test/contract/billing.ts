import type { SandboxStore } from "@cratewell/dev-server/sandbox-store";
import { describe, expect, it } from "vitest";
import { type ServerHandle, signUp } from "../support/accounts";
import { expectError } from "./helpers";

export function describeBilling(
	server: ServerHandle,
	store: SandboxStore,
): void {
	async function signUpWithPlus() {
		const { api, user } = await signUp(server);
		const { cursor } = await api.library.getChanges({});
		const receipt = store.sellProduct(user.id, "plus_month");
		await api.account.submitReceipt(receipt);
		return { api, receipt, cursorBeforePurchase: cursor };
	}

	describe("receipts", () => {
		it("raise the quota, and sync reports it", async () => {
			const { api, cursorBeforePurchase } = await signUpWithPlus();
			const page = await api.library.getChanges({
				since: cursorBeforePurchase,
			});
			expect(page.user).toMatchObject({ plan: "plus", quotaBytes: 25e9 });
			expect(page.cursor).not.toBe(cursorBeforePurchase);
		});

		it("extend nothing when replayed", async () => {
			const { api, receipt } = await signUpWithPlus();
			const subscriptions = await api.account.getSubscriptions();
			await api.account.submitReceipt(receipt);
			expect(subscriptions).toMatchObject([
				{ tier: "plus", period: "month", active: true },
			]);
			expect(await api.account.getSubscriptions()).toEqual(subscriptions);
		});

		it("bind to one account", async () => {
			const { receipt } = await signUpWithPlus();
			const { api } = await signUp(server);
			await expectError(
				api.account.submitReceipt(receipt),
				"invalid_receipt",
			);
		});

		it("must be confirmed by the store", async () => {
			const { api } = await signUp(server);
			await expectError(
				api.account.submitReceipt({
					store: store.store,
					receipt: "unknown",
				}),
				"invalid_receipt",
			);
		});
	});
}
