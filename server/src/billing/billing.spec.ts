import { SandboxStore } from "@cratewell/dev-server/sandbox-store";
import { PLAN_QUOTA_BYTES } from "@cratewell/models/plan";
import { signIn, signUp } from "@cratewell/test/support/accounts";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	createUpload,
	downloadOriginal,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { describe, expect, it } from "vitest";

const store = new SandboxStore();
const server = useTestServer({ receiptVerifiers: [store] });
const INVALID_RECEIPT = { code: "invalid_receipt" };

async function buyProduct({ api, user }, productId) {
	const receipt = store.sellProduct(user.email, productId);
	return { receipt, user: await api.account.submitReceipt(receipt) };
}

function expireSubscriptions({ user }) {
	return server.runQuery(
		"UPDATE subscriptions SET expires_at = now() - interval '1 minute' WHERE user_id = $1",
		[user.id],
	);
}

describe("receipts", () => {
	it("sets the plan and quota", async () => {
		const { user } = await buyProduct(await signUp(server), "plus_month");
		expect(user).toMatchObject({
			plan: "plus",
			quotaBytes: 25_000_000_000,
		});
	});

	it("gives the highest active tier", async () => {
		const account = await signUp(server);
		await buyProduct(account, "pro_month");
		expect((await buyProduct(account, "plus_year")).user.plan).toBe("pro");
	});

	it("extends nothing when a receipt is replayed", async () => {
		const account = await signUp(server);
		const { receipt } = await buyProduct(account, "plus_year");
		const subscriptions = await account.api.account.getSubscriptions();
		await account.api.account.submitReceipt(receipt);
		expect(subscriptions).toMatchObject([{ period: "year", active: true }]);
		expect(await account.api.account.getSubscriptions()).toEqual(
			subscriptions,
		);
	});

	it("refuses a receipt for a second account", async () => {
		const { receipt } = await buyProduct(await signUp(server), "pro_year");
		const { api } = await signUp(server);
		await expect(api.account.submitReceipt(receipt)).rejects.toMatchObject(
			INVALID_RECEIPT,
		);
		expect((await api.account.getUser()).plan).toBe("free");
	});

	it("binds a receipt to one of several accounts that send it at once", async () => {
		const receipt = store.sellProduct("shared", "plus_month");
		const accounts = await Promise.all([
			signUp(server),
			signUp(server),
			signUp(server),
		]);
		const results = await Promise.allSettled(
			accounts.map(({ api }) => api.account.submitReceipt(receipt)),
		);
		expect(
			results.filter(({ status }) => status === "fulfilled"),
		).toHaveLength(1);
	});

	it.each([
		["an unknown store", { store: "operator", receipt: "grant" }],
		["an unknown receipt", { store: "sandbox", receipt: "made-up" }],
		["an unknown product", store.sellProduct("customer", "max_year")],
	])("refuses %s", async (_description, receipt) => {
		const { api } = await signUp(server);
		await expect(api.account.submitReceipt(receipt)).rejects.toMatchObject(
			INVALID_RECEIPT,
		);
	});

	it("wakes another device's long poll with the new plan", async () => {
		const account = await signUp(server);
		const { api } = await signIn(server, account.user.email);
		const { cursor } = await api.library.getChanges({});
		const longPoll = api.library.getChanges({ since: cursor, wait: 25 });
		await buyProduct(account, "plus_month");
		const page = await longPoll;
		expect(page.user.plan).toBe("plus");
		expect(page.cursor).not.toBe(cursor);
	});
});

describe("a lapsed subscription", () => {
	async function createLapsedAccount() {
		const account = await signUp(server);
		await buyProduct(account, "plus_month");
		const content = createNoiseFile();
		const { id } = await uploadContent(account, content);
		await seedTracks(server, account.user.id, 1, PLAN_QUOTA_BYTES.free);
		await expireSubscriptions(account);
		return { account, trackId: id, content };
	}

	it("reaches a long poll without a new revision", async () => {
		const account = await signUp(server);
		await buyProduct(account, "plus_month");
		const { cursor } = await account.api.library.getChanges({});
		await expireSubscriptions(account);
		expect(
			await account.api.library.getChanges({ since: cursor, wait: 1 }),
		).toMatchObject({ cursor, user: { plan: "free" } });
	});

	it("keeps tracks playable over quota", async () => {
		const { account, trackId, content } = await createLapsedAccount();
		expect(content.equals(await downloadOriginal(account, trackId))).toBe(
			true,
		);
	});

	it("blocks uploads over quota", async () => {
		const { account } = await createLapsedAccount();
		await expect(
			createUpload(account, createNoiseFile()),
		).rejects.toMatchObject({ code: "quota_exceeded" });
	});
});
