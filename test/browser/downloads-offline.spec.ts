import { once } from "node:events";
import { expect } from "@playwright/test";
import { createPlaylist } from "../support/library";
import { createNoiseFile } from "../support/uploads";
import { addSongs, addTrack } from "./support/generated-audio";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getLink,
	openPlaylist,
} from "./support/library";
import {
	addAlacAlbum,
	downloadAlbum,
	expectDownloads,
	expectLocalCover,
	getOfflineBanner,
	listStoredFiles,
	openTab,
	waitForServiceWorker,
} from "./support/offline";
import { test } from "./support/offline-fixtures";
import { expectAudible, playTrack } from "./support/player";

test("Acceptance: a downloaded album plays with its artwork in airplane mode, and other tracks say Not available offline", async ({
	signedInPage: page,
	account,
	context,
}) => {
	await Promise.all([addAlacAlbum(account), addSongs(account, 1, 5)]);
	await downloadAlbum(page);
	await context.setOffline(true);
	await expect(getOfflineBanner(page)).toBeVisible();

	await playTrack(page, "Ebb");
	await expectLocalCover(page);

	await getButton(page, "Back").click();
	await expect(getLink(page, /^Test Tones, /)).toBeHidden();
	await getLink(page, "Songs").click();
	await expectTitles(page, ["Ebb", "Flood"]);
	await page.getByRole("searchbox").fill("song");
	await getButton(page, "Song 1, Not available offline").click();
	await expect(page.getByRole("alert")).toHaveText("Not available offline");
});

test("offline, a playlist dims the track that is not downloaded and plays past it", async ({
	signedInPage: page,
	account,
	context,
}) => {
	const shortIds = await addSongs(account, 2, 1);
	const lastId = await addTrack(account, createNoiseFile(4_000_000), {
		title: "Finale",
	});
	await createPlaylist(account, [...shortIds, lastId]);
	await openPlaylist(page);
	await chooseFromMenu(page, "Song 1", "Download");
	await chooseFromMenu(page, "Finale", "Download");
	await expect(page.getByRole("img", { name: "Downloaded" })).toHaveCount(2);
	await context.setOffline(true);

	await expect(
		getButton(page, "Song 2, Not available offline"),
	).toBeVisible();
	await getButton(page, /^Song 1, /).click();
	await expectAudible(page, "Finale");
});

test("a download that is cut midway is not listed, and continues where it stopped", async ({
	signedInPage: page,
	account,
	context,
	network,
}) => {
	await addTrack(account, createNoiseFile(4_000_000), { title: "Live Set" });
	const cut = new AbortController();
	network.holdAudio = {
		byteCount: 2_000_000,
		untilCut: once(cut.signal, "abort"),
	};
	await chooseFromMenu(page, "Live Set", "Download");
	await openTab(page, "Downloads");
	await expect(
		page.getByRole("progressbar", { name: "Downloading" }),
	).toHaveAttribute("aria-valuenow", "50");

	await context.setOffline(true);
	cut.abort();
	network.holdAudio = null;
	await expect(page.getByText("Waiting for a connection")).toBeVisible();
	await expectDownloads(page, []);

	await context.setOffline(false);
	await expectDownloads(page, ["Live Set"]);
	expect(
		network.listRequests("GET /api/audio/").map(({ range }) => range),
	).toEqual([undefined, "bytes=2000000-"]);
});

test("a disk that fills up midway alerts once, keeps what finished and leaves no partial file", async ({
	signedInPage: page,
	account,
	context,
	server,
}) => {
	await addSongs(account, 1, 1);
	await addTrack(account, createNoiseFile(8_000_000), { title: "Live Set" });
	await chooseFromMenu(page, "Song 1", "Download");
	await expect(page.getByRole("img", { name: "Downloaded" })).toBeVisible();
	await waitForServiceWorker(page);
	const session = await context.newCDPSession(page);
	const origin = server.url;
	const { usage } = await session.send("Storage.getUsageAndQuota", {
		origin,
	});
	await session.send("Storage.overrideQuotaForOrigin", {
		origin,
		quotaSize: usage + 3_000_000,
	});
	// A browser's estimate ignores the disk's free space, so the write itself must fail.
	await page.evaluate(() => {
		navigator.storage.estimate = async () => ({ quota: 10e9, usage: 0 });
	});

	await chooseFromMenu(page, "Live Set", "Download");
	await page
		.getByRole("dialog", { name: "Storage full" })
		.getByRole("button", { name: "Manage downloads" })
		.click();
	await expectDownloads(page, ["Song 1"]);
	await expect.poll(() => listStoredFiles(page)).toHaveLength(1);

	await page.reload();
	await expect(
		page.getByRole("status").filter({ hasText: "Storage full" }),
	).toBeVisible();
	await expect(page.getByRole("dialog")).toBeHidden();
	await session.send("Storage.overrideQuotaForOrigin", { origin });
	await getButton(page, "Try again").click();
	await expectDownloads(page, ["Song 1", "Live Set"]);
});

test("with data saver on, an ALAC album downloads as AAC and plays offline", async ({
	signedInPage: page,
	account,
	context,
}) => {
	await addAlacAlbum(account);
	await openTab(page, "Account");
	await page.getByRole("radio", { name: "Always" }).click();
	await openTab(page, "Library");
	await downloadAlbum(page);
	expect(
		(await listStoredFiles(page)).filter((name) => name.endsWith(".m4a")),
	).toHaveLength(2);
	await context.setOffline(true);
	await playTrack(page, "Ebb");
});
