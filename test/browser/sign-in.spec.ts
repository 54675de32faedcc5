import { createEmail } from "../support/accounts";
import { expect, test } from "./support/fixtures";
import {
	getMainNavigation,
	requestCodeOnPage,
	signInOnPage,
} from "./support/sign-in";

test("a new account opens on the empty library @responsive", async ({
	page,
	server,
}) => {
	await signInOnPage(page, server, createEmail(), "Create account");
	await expect(
		page.getByRole("heading", { name: "Your library is empty" }),
	).toBeVisible();
});

test("a malformed address shows its error beside the field", async ({
	page,
}) => {
	await page.goto("/");
	await page.getByRole("textbox", { name: "Email" }).fill("no-at-sign");
	await page.keyboard.press("Enter");
	await expect(page.getByRole("alert")).toContainText(
		"Enter an email address",
	);
});

test("a wrong code shows its error beside the field", async ({
	page,
	server,
}) => {
	await requestCodeOnPage(page, server, createEmail());
	await page.getByRole("textbox", { name: "Code" }).fill("1234");
	await page.getByRole("button", { name: "Continue" }).click();
	await expect(page.getByRole("alert")).toContainText("wrong or has expired");
});

test("the session survives a reload", async ({ page, server, account }) => {
	await signInOnPage(page, server, account.user.email);
	await page.reload();
	await expect(getMainNavigation(page)).toBeVisible();
});

test("a session that the server ended leads to Welcome", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await server.runQuery("DELETE FROM sessions WHERE user_id = $1", [
		account.user.id,
	]);
	await page.reload();
	await expect(
		page.getByRole("button", { name: "Create account" }),
	).toBeVisible();
});
