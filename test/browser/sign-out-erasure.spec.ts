import { expect, type Page } from "@playwright/test";
import { getButton, getField } from "./support/library";
import {
	addAlacAlbum,
	downloadAlbum,
	listStoredFiles,
	openTab,
	waitForServiceWorker,
} from "./support/offline";
import { test } from "./support/offline-fixtures";
import { playTrack } from "./support/player";
import { signInOnPage } from "./support/sign-in";

function isInHttpCache(page: Page, url: string) {
	return page.evaluate(
		(url) =>
			fetch(url, { cache: "only-if-cached", mode: "same-origin" }).then(
				({ ok }) => ok,
				() => false,
			),
		url,
	);
}

/** Every key and value of the app's IndexedDB store. */
function dumpDatabase(page: Page) {
	return page.evaluate(async () => {
		const getResult = <Result>(request: IDBRequest<Result>) =>
			new Promise<Result>((resolve) =>
				request.addEventListener("success", () =>
					resolve(request.result),
				),
			);
		const store = (await getResult(indexedDB.open("cratewell")))
			.transaction("entries")
			.objectStore("entries");
		return JSON.stringify(
			await Promise.all([
				getResult(store.getAllKeys()),
				getResult(store.getAll()),
			]),
		);
	});
}

async function getCachedCoverUrl(page: Page) {
	const url =
		(await page
			.locator('img[src*="/media/artwork/"]')
			.first()
			.getAttribute("src")) ?? "";
	await expect.poll(() => isInHttpCache(page, url)).toBe(true);
	return url;
}

async function signOut(page: Page) {
	await openTab(page, "Account");
	await getButton(page, "Sign out").click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Sign out" })
		.click();
	await expect(getField(page, "Email")).toBeVisible();
}

test("after sign-out, nothing of the account remains in the browser", async ({
	page,
	server,
	account,
}) => {
	// Whatever the sign-in screens store must be erased too.
	await signInOnPage(page, server, account.user.email);
	await waitForServiceWorker(page);
	const [trackId] = await addAlacAlbum(account);
	const coverUrl = await getCachedCoverUrl(page);
	await downloadAlbum(page);
	await playTrack(page, "Ebb");

	await signOut(page);

	const accountData = new RegExp(
		[account.user.id, account.user.email, trackId, "Harbour"].join("|"),
	);
	await expect.poll(() => dumpDatabase(page)).not.toMatch(accountData);
	expect(
		await page.evaluate(() =>
			JSON.stringify([localStorage, sessionStorage]),
		),
	).not.toMatch(accountData);
	expect(await listStoredFiles(page)).toEqual([]);
	await expect.poll(() => isInHttpCache(page, coverUrl)).toBe(false);
});

test("after a sign-out offline, cached covers are erased once the server is reached", async ({
	signedInPage: page,
	account,
	context,
}) => {
	await addAlacAlbum(account);
	const coverUrl = await getCachedCoverUrl(page);
	await context.setOffline(true);
	await signOut(page);
	await context.setOffline(false);
	await expect.poll(() => isInHttpCache(page, coverUrl)).toBe(false);
});
