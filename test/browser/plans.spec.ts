import { join } from "node:path";
import { seedTracks } from "../support/seed-tracks";
import { createNoiseFile } from "../support/uploads";
import { getVisibleText, openAccountPage, test } from "./support/account";
import { expect } from "./support/fixtures";
import { getButton, getHeading, getLink } from "./support/library";
import {
	chooseFiles,
	getUploadRow,
	openUploadPage,
	writeMusicDirectory,
} from "./support/uploads";

test.use({ entry: "sandbox", serverVariables: { WEB_DIR: "dev/front/dist" } });
// One worker runs them all, because the sandbox server compiles its sources on each start.
test.describe.configure({ mode: "default" });

/** Pays at the sandbox store, without telling the API. */
async function buyAtStore(request, { user }, productId) {
	const response = await request.post(
		`/sandbox-store/customers/${user.email}/purchases/${productId}`,
	);
	return response.json();
}

test("Acceptance: buying Plus shows 25 GB and the blocked upload succeeds @responsive", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 1, 990_000_000);
	const directory = await writeMusicDirectory({
		"Live set.wav": createNoiseFile(20_000_000),
	});
	await openUploadPage(page);
	await chooseFiles(page, join(directory, "Live set.wav"));
	await expect(getUploadRow(page, "Live set.wav")).toContainText(
		"Not enough storage",
	);

	await getLink(page, "Upgrade").click();
	await getButton(page, "Get Plus").click();
	await expect(
		page.getByRole("listitem").filter({ hasText: "Your plan" }),
	).toContainText("of 25 GB used");

	await openUploadPage(page);
	// The sandbox server's first job also compiles and starts its parser.
	await expect(getUploadRow(page, "Live set.wav")).toContainText("Added", {
		timeout: 60_000,
	});
});

test("the toast after a purchase lets presses through to the tab bar", async ({
	signedInPage: page,
}) => {
	await openAccountPage(page, /^Upgrade/);
	await getButton(page, "Get Plus").click();
	await expect(page.getByRole("alert").getByText(/\w/)).toHaveCSS(
		"pointer-events",
		"none",
	);
});

test("a yearly purchase reaches another open device", async ({
	signedInPage: page,
	secondDevice,
	account,
}) => {
	await openAccountPage(secondDevice);
	await openAccountPage(page, /^Upgrade/);
	await page.getByRole("radio", { name: "Yearly" }).click();
	await getButton(page, "Get Pro").click();
	await expect(getVisibleText(secondDevice, "Pro plan")).toBeVisible();
	expect(await account.api.account.getSubscriptions()).toMatchObject([
		{ period: "year" },
	]);
});

test("a second device restores a purchase that the first never reported", async ({
	signedInPage: page,
	secondDevice,
	context,
}) => {
	await context.route("**/api/billing/receipts", (route) => route.abort());
	await openAccountPage(page, /^Upgrade/);
	await getButton(page, "Get Plus").click();
	await expect(page.getByRole("alert")).toContainText("Purchase complete");

	await openAccountPage(secondDevice);
	await expect(getVisibleText(secondDevice, "Free plan")).toBeVisible();
	await getButton(secondDevice, "Restore purchases").click();
	await expect(getVisibleText(secondDevice, "Plus plan")).toBeVisible();
});

test("a lapse shows the overage banner, which leads to Plans above Account", async ({
	signedInPage: page,
	server,
	account,
	request,
}) => {
	// Nothing notifies the device: the lapse arrives when its long poll times out.
	await page.route(/[?&]wait=/, (route) =>
		route.continue({
			url: route
				.request()
				.url()
				.replace(/wait=\d+/, "wait=1"),
		}),
	);
	await seedTracks(server, account.user.id, 1, 1_250_000_000);
	await account.api.account.submitReceipt(
		await buyAtStore(request, account, "plus_month"),
	);
	await openUploadPage(page);
	await expect(getVisibleText(page, "1.25 GB of 25 GB used")).toBeVisible();

	await server.runQuery(
		"UPDATE subscriptions SET expires_at = now() WHERE user_id = $1",
		[account.user.id],
	);
	await expect(getVisibleText(page, "250 MB over your plan")).toBeVisible();

	await getLink(page, "Upgrade").click();
	await expect(getHeading(page, "Plans")).toBeVisible();
	await getButton(page, "Back").click();
	await expect(getHeading(page, "Account")).toBeVisible();
});
