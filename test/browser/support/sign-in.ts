import { expect, type Page } from "@playwright/test";
import type { ServerHandle } from "../../support/accounts";

export function getMainNavigation(page: Page) {
	return page.getByRole("navigation", { name: "Main" });
}

export async function requestCodeOnPage(
	page: Page,
	server: ServerHandle,
	email: string,
	buttonName = "Sign in",
) {
	await page.goto(server.url);
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByRole("button", { name: buttonName }).click();
	await expect(
		page.getByRole("heading", { name: "Check your email" }),
	).toBeVisible();
}

export async function signInOnPage(
	page: Page,
	server: ServerHandle,
	email: string,
	buttonName?: string,
) {
	await requestCodeOnPage(page, server, email, buttonName);
	await page
		.getByRole("textbox", { name: "Code" })
		.fill(server.getSignInCode(email));
	await expect(getMainNavigation(page)).toBeVisible();
}
