import type { Page } from "@playwright/test";
import { createStamp } from "../support/library";
import { expect, test } from "./support/fixtures";
import {
	chooseFromMenu,
	getMenuButton,
	seedTaggedTracks,
} from "./support/library";

/** Covers the two probes after which a tab takes over a lock. */
const TAKEOVER_WAIT = { timeout: 60_000 };

test.use({ hasOwnContext: true });

/** Stops the page's scripts and keeps its locks. Playwright's pages count as visible, which Chromium never freezes. */
async function freezePage(page: Page) {
	const session = await page.context().newCDPSession(page);
	await session.send("Debugger.enable");
	await session.send("Debugger.pause");
}

test("a tab keeps syncing while a frozen tab holds the locks", async ({
	signedInPage: page,
	account,
	context,
	server,
}) => {
	const [firstId, secondId] = await seedTaggedTracks(server, account);
	await page.route(`**/api/tracks/${firstId}`, () => undefined);
	await Promise.all([
		page.waitForRequest(`**/api/tracks/${firstId}`),
		chooseFromMenu(page, "Vacancy", "Add to Favorites"),
	]);
	await freezePage(page);

	const secondTab = await context.newPage();
	await secondTab.goto("/");
	await chooseFromMenu(secondTab, "Deep End", "Add to Favorites");
	await expect
		.poll(() => account.api.library.getTrack(secondId), TAKEOVER_WAIT)
		.toMatchObject({ isFavorite: true });
	await account.api.library.editTrack(secondId, {
		title: "Shallow End",
		editedAt: createStamp(1),
	});
	await expect(getMenuButton(secondTab, "Shallow End")).toBeVisible(
		TAKEOVER_WAIT,
	);
});
