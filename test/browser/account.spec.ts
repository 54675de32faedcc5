import { seedTracks } from "../support/seed-tracks";
import {
	getDialogButton,
	getVisibleText,
	openAccountPage,
	test,
} from "./support/account";
import { expect } from "./support/fixtures";
import {
	chooseFromMenu,
	getButton,
	getField,
	getHeading,
	getMenuButton,
} from "./support/library";
import { signInOnPage } from "./support/sign-in";
import { openSignedIn } from "./support/stored-session";

async function expectWelcome(page) {
	await expect(getButton(page, "Create account")).toBeVisible();
}

async function submitAccountDeletion(page, { user }, typedEmail) {
	await openAccountPage(page, "Delete account");
	await expect(getVisibleText(page, "Store billing goes on")).toBeVisible();
	await getField(page, `To confirm, type ${user.email}`).fill(typedEmail);
	await getButton(page, "Delete my account").click();
}

test("the production build shows the plans and says that they can't be bought", async ({
	signedInPage: page,
}) => {
	await openAccountPage(page, /^Upgrade/);
	await expect(
		getVisibleText(page, "can't be bought in this build"),
	).toBeVisible();
	await expect(page.getByRole("listitem")).toContainText([
		"1 GB",
		"25 GB",
		"100 GB",
	]);
	await expect(getButton(page, /^Get /)).toHaveCount(0);
});

test("the chosen theme survives a reload", async ({ signedInPage: page }) => {
	await openAccountPage(page);
	await page.getByRole("radio", { name: "Dark" }).click();
	await expect(getHeading(page, "Account")).toHaveCSS(
		"color",
		"rgb(255, 255, 255)",
	);
	await page.reload();
	await expect(getHeading(page, "Account")).toHaveCSS(
		"color",
		"rgb(255, 255, 255)",
	);
});

test("a device that is signed out from another lands on Welcome", async ({
	signedInPage: page,
	browser,
	server,
	account,
}) => {
	// The sign-in screens name the device after its browser.
	const secondDevice = await browser.newPage();
	await signInOnPage(secondDevice, server, account.user.email);
	await openAccountPage(page, "Devices");
	await getButton(page, /^Sign out Chrome/).click();
	await getDialogButton(page, "Sign out").click();
	await expectWelcome(secondDevice);
	await expect(getButton(page, /^Sign out Chrome/)).toHaveCount(0);
	await secondDevice.close();
});

test("Sign out leads to Welcome and ends the session", async ({
	signedInPage: page,
	account,
}) => {
	await openAccountPage(page);
	await getButton(page, "Sign out").click();
	await getDialogButton(page, "Sign out").click();
	await expectWelcome(page);
	expect(await account.api.account.getDevices()).toMatchObject([
		{ name: "Test device" },
	]);
});

test("Sign out warns with the count of unsent edits", async ({
	page,
	server,
	account,
	context,
}) => {
	await seedTracks(server, account.user.id, 1);
	await openSignedIn(page, server, account);
	await expect(getMenuButton(page, "Title 1")).toBeVisible();
	await context.route("**/api/tracks/**", (route) => route.abort());
	await chooseFromMenu(page, "Title 1", "Delete from library");
	await getDialogButton(page, "Delete").click();
	await openAccountPage(page);
	await getButton(page, "Sign out").click();
	await expect(getHeading(page, "1 change hasn't been sent")).toBeVisible();
});

test("Delete account refuses another address", async ({
	signedInPage: page,
	account,
}) => {
	await submitAccountDeletion(page, account, "someone@example.com");
	await expect(page.getByRole("alert")).toContainText("isn't this account's");
	await account.http.get("/api/me").expect(200);
});

test("deleting the account leads both devices to Welcome", async ({
	signedInPage: page,
	secondDevice,
	account,
}) => {
	await submitAccountDeletion(
		page,
		account,
		` ${account.user.email.toUpperCase()}`,
	);
	for (const device of [page, secondDevice]) {
		await expectWelcome(device);
		await expect(
			device.getByText("Your account was deleted"),
		).toBeVisible();
	}
});
