import { expect } from "@playwright/test";
import { createEntry, createPlaylist, createStamp } from "../support/library";
import { test } from "./support/fixtures";
import { addSongs } from "./support/generated-audio";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getHeading,
	openPlaylist,
} from "./support/library";
import {
	addAlacAlbum,
	downloadAlbum,
	expectDownloads,
	getOfflineBanner,
	listStoredFiles,
	openTab,
} from "./support/offline";

test("Acceptance: a deleted track leaves its playlist, the downloads and the library, and usage drops", async ({
	signedInPage: page,
	account,
}) => {
	const playlist = await createPlaylist(
		account,
		await addSongs(account, 2, 5),
	);
	const { usedBytes } = await account.api.account.getUser();
	await openPlaylist(page);
	await getButton(page, "Download all").click();
	await expect(getButton(page, "Remove download")).toBeVisible();

	await page.goto("/");
	await chooseFromMenu(page, "Song 1", "Delete from library");
	await getButton(page, "Delete").click();

	await expectTitles(page, ["Song 2"]);
	await openPlaylist(page);
	await expectTitles(page, [playlist.name, "Song 2"]);
	await openTab(page, "Downloads");
	await expectDownloads(page, ["Song 2"]);
	await expect.poll(() => listStoredFiles(page)).toHaveLength(1);
	await expect
		.poll(async () => (await account.api.account.getUser()).usedBytes)
		.toBe(usedBytes / 2);
	await openTab(page, "Upload");
	await expect(page.getByText("160 kB of 1 GB used")).toBeVisible();
});

test("offline with no downloads, the library does not claim to be empty", async ({
	signedInPage: page,
	account,
	context,
}) => {
	await addSongs(account, 1, 1);
	await expectTitles(page, ["Song 1"]);
	await context.setOffline(true);
	await expect(getHeading(page, "Nothing downloaded here")).toBeVisible();
	await context.setOffline(false);
	await expectTitles(page, ["Song 1"]);
	await expect(getOfflineBanner(page)).toBeHidden();
});

test("a downloaded playlist gets the track that another device adds", async ({
	signedInPage: page,
	account,
}) => {
	const [firstId = "", secondId = ""] = await addSongs(account, 2, 1);
	const playlist = await createPlaylist(account, [firstId]);
	await openPlaylist(page);
	await getButton(page, "Download all").click();
	await openTab(page, "Downloads");
	await expectDownloads(page, ["Song 1"]);

	await account.api.library.editPlaylistEntries(playlist.id, {
		editedAt: createStamp(1),
		put: [createEntry(secondId, "a0")],
		remove: [],
	});
	await expectDownloads(page, ["Song 1", "Song 2"]);
});

test("Downloads shows the space used, and Remove and Remove all free it @responsive", async ({
	signedInPage: page,
	account,
}) => {
	await createPlaylist(account, await addSongs(account, 3, 5));
	await openPlaylist(page);
	await getButton(page, "Download all").click();
	await openTab(page, "Downloads");
	await expect(page.getByText("480 kB")).toBeVisible();

	await getButton(page, "Remove download of Song 2").click();
	await expectDownloads(page, ["Song 1", "Song 3"]);
	await expect(page.getByText("320 kB")).toBeVisible();

	await getButton(page, "Remove all").click();
	await getButton(page, "Remove").click();
	await expect(getHeading(page, "No downloads yet")).toBeVisible();
	await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test("a file that the browser evicted is noticed and downloaded again", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1, 1);
	await chooseFromMenu(page, "Song 1", "Download");
	await openTab(page, "Downloads");
	await expectDownloads(page, ["Song 1"]);
	await page.evaluate(async () => {
		const root = await navigator.storage.getDirectory();
		for await (const name of root.keys())
			await root.removeEntry(name, { recursive: true });
	});

	await page.reload();
	await expect(page.getByText("1 download went missing")).toBeVisible();
	await expectDownloads(page, ["Song 1"]);
	expect(await listStoredFiles(page)).toHaveLength(1);
});

test("sign-out warns of a download that may be the only copy", async ({
	signedInPage: page,
	account,
	server,
}) => {
	const [trackId] = await addAlacAlbum(account);
	await downloadAlbum(page);
	// A restored backup has neither the track nor the checkpoint of the page's cursor.
	await server.runQuery("DELETE FROM tracks WHERE id = $1", [trackId]);
	await server.runQuery("DELETE FROM sync_checkpoints WHERE user_id = $1", [
		account.user.id,
	]);
	await page.goto("/downloads");
	await expect(getHeading(page, "Only on this device")).toBeVisible();

	await openTab(page, "Account");
	await getButton(page, "Sign out").click();

	await expect(page.getByRole("dialog")).toContainText(
		"1 song is no longer in your library",
	);
	await expect(getButton(page, "Sign out anyway")).toBeVisible();
});
