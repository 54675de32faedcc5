import type { Browser, BrowserContextOptions } from "@playwright/test";
import { STATIC_FILE_PATH } from "./stored-session";

/**
 * Creates a context that a worker's tests use in turn. Each test's page is a popup of one
 * long-lived page, so all run in one renderer process, which compiles the app's bundle once.
 */
export async function createSharedContext(
	browser: Browser,
	origin: string,
	{ viewport, hasTouch }: BrowserContextOptions,
) {
	const context = await browser.newContext({
		baseURL: origin,
		viewport,
		hasTouch,
		serviceWorkers: "block",
		// Playwright would fill it in from the options of the worker's first test.
		proxy: undefined,
	});
	const openerPage = await context.newPage();
	await openerPage.goto(STATIC_FILE_PATH);
	const session = await context.newCDPSession(openerPage);

	return {
		context,
		async openPage() {
			const [page] = await Promise.all([
				openerPage.waitForEvent("popup"),
				openerPage.evaluate(() => void window.open()),
			]);
			return page;
		},
		/** Closes a test's pages and erases its state. Only the HTTP cache and compiled code remain. */
		async resetState() {
			await context.unrouteAll({ behavior: "ignoreErrors" });
			for (const page of context.pages())
				if (page !== openerPage) await page.close();
			await context.setOffline(false);
			await session.send("Storage.clearDataForOrigin", {
				origin,
				storageTypes: "all",
			});
		},
		async close() {
			// A failure's report describes the context's first page, which must be the test's.
			await openerPage.close();
			await context.close();
		},
	};
}

export type SharedContext = Awaited<ReturnType<typeof createSharedContext>>;
