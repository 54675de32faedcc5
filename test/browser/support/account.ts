import type { Page } from "@playwright/test";
import { test as baseTest } from "./fixtures";
import { getLink } from "./library";
import { getMainNavigation } from "./sign-in";
import { openSignedIn } from "./stored-session";

export const test = baseTest.extend<{ secondDevice: Page }>({
	secondDevice: async ({ browser, server, account }, use) => {
		const page = await browser.newPage();
		await openSignedIn(page, server, account);
		await use(page);
		await page.close();
	},
});

/** Opens the Account tab, then the page behind `linkName` if given. */
export async function openAccountPage(page: Page, linkName?: string | RegExp) {
	await getMainNavigation(page)
		.getByRole("link", { name: "Account" })
		.click();
	if (linkName) await getLink(page, linkName).click();
}

export function getVisibleText(page: Page, text: string) {
	return page.getByRole("main").getByText(text).filter({ visible: true });
}

export function getDialogButton(page: Page, name: string) {
	return page.getByRole("dialog").getByRole("button", { name, exact: true });
}
