import { readFile } from "node:fs/promises";
import { chromium, expect, type Page } from "@playwright/test";
import { getLaunchOptions } from "../support/chromium";
import { addSongs } from "./support/generated-audio";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getField,
	getHeading,
} from "./support/library";
import type { NetworkProxy } from "./support/network-proxy";
import {
	addAlacAlbum,
	downloadAlbum,
	expectDownloads,
	expectLocalCover,
	getOfflineBanner,
	waitForServiceWorker,
} from "./support/offline";
import { test } from "./support/offline-fixtures";
import {
	expectSilence,
	expectSoundFrom,
	getAudibleOutput,
	playInNowPlaying,
	playTrack,
	seekToSecond,
} from "./support/player";
import { signInOnPage } from "./support/sign-in";

/** Runs `steps` in a new browser process. Every call of one test uses the same profile on disk. */
async function runInBrowser(steps: (page: Page) => Promise<void>) {
	const context = await chromium.launchPersistentContext(
		test.info().outputPath("profile"),
		{ ...getLaunchOptions(), viewport: test.info().project.use.viewport },
	);
	try {
		await steps(await context.newPage());
	} finally {
		await context.close();
	}
}

/** Serves a build with another index.html, in which the lazily loaded hashing chunk no longer exists. */
async function deployNewVersion({ replacedFiles }: NetworkProxy) {
	const worker = await readFile("front/dist/sw.js", "utf8");
	const html = await readFile("front/dist/index.html", "utf8");
	const [chunkEntry = "", chunkPath] =
		worker.match(/\{url:"([^"]*hash-worker[^"]*)",revision:null\},?/) ?? [];
	expect(chunkPath).toBeDefined();
	replacedFiles.set(`/${chunkPath}`, {
		status: 404,
	});
	replacedFiles.set("/index.html", {
		status: 200,
		headers: { "content-type": "text/html" },
		body: html.replace("<body>", '<body data-version="new">'),
	});
	replacedFiles.set("/sw.js", {
		status: 200,
		headers: { "content-type": "text/javascript" },
		body: worker
			.replace(chunkEntry, "")
			.replace('"index.html",revision:"', "$&new"),
	});
}

test("with the server stopped and the browser restarted, an ALAC album plays, and its plays and edits arrive once", async ({
	account,
	server,
	network,
}) => {
	const [, floodId] = await addAlacAlbum(account);
	let albumUrl = "";
	await runInBrowser(async (page) => {
		await signInOnPage(page, server, account.user.email);
		await downloadAlbum(page);
		await waitForServiceWorker(page);
		albumUrl = page.url();
	});

	await server.runWhileStopped(() =>
		runInBrowser(async (page) => {
			await page.goto(albumUrl);
			await expectLocalCover(page);
			await chooseFromMenu(page, "Flood", "Add to Favorites");
			await getButton(page, /^Flood, /).click();
			await expect(getOfflineBanner(page)).toContainText(
				"2 changes will sync",
			);

			await playInNowPlaying(page, "Ebb");
			await expectLocalCover(page);
			await getButton(page, "Pause").click();
			await seekToSecond(page, 60);
			await expectSoundFrom(page, 60, () =>
				getButton(page, "Play").click(),
			);
			await getButton(page, "Lyrics").click();
			await expect(page.getByText("The words of Ebb")).toBeVisible();
		}),
	);

	network.clearRequests();
	await runInBrowser(async (page) => {
		await page.goto(albumUrl);
		await expect
			.poll(() => account.api.library.getTrack(floodId))
			.toMatchObject({ isFavorite: true, playCount: 1 });
	});
	expect(network.listRequests("PATCH /api/tracks/")).toHaveLength(1);
	expect(network.listRequests(`POST /api/play/${floodId}`)).toHaveLength(1);
});

test("the app has a manifest, and starts offline on any link without caching the API", async ({
	signedInPage: page,
	account,
	context,
}) => {
	await addAlacAlbum(account);
	const session = await context.newCDPSession(page);
	const { errors, data = "" } = await session.send("Page.getAppManifest");
	expect(errors).toEqual([]);
	expect(JSON.parse(data)).toMatchObject({
		name: "Cratewell",
		display: "standalone",
	});
	await expectTitles(page, ["Ebb", "Flood"]);

	await context.setOffline(true);
	for (const [path, heading] of [
		["/downloads", "Downloads"],
		["/lists/recently-added", "Recently Added"],
		["/search?q=ebb.", "Songs"],
	] as const) {
		await page.goto(path);
		await expect(getHeading(page, heading)).toBeVisible();
	}
	const cachedPaths = await page.evaluate(async () => {
		const requests = await Promise.all(
			(await caches.keys()).map(async (name) =>
				(await caches.open(name)).keys(),
			),
		);
		return requests.flat().map(({ url }) => new URL(url).pathname);
	});
	expect(cachedPaths).toEqual(
		expect.arrayContaining(
			JSON.parse(data).icons.map(({ src }: { src: string }) => src),
		),
	);
	expect(cachedPaths.filter((path) => path.startsWith("/api"))).toEqual([]);
});

test("Welcome loads no service worker", async ({ page, network }) => {
	await page.goto("/", { waitUntil: "networkidle" });
	await expect(getField(page, "Email")).toBeVisible();
	expect(network.listRequests("GET /sw.js")).toEqual([]);
});

test("an update leaves playback and lazily loaded code alone until the user reloads the last tab", async ({
	signedInPage: page,
	account,
	context,
	network,
}) => {
	await addSongs(account, 2);
	await playTrack(page, "Song 1");
	const { src } = (await getAudibleOutput(page)) ?? {};

	await deployNewVersion(network);
	await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
	await page.evaluate(
		async () => void (await (await navigator.serviceWorker.ready).update()),
	);
	await expect
		.poll(() =>
			page.evaluate(
				async () =>
					(await navigator.serviceWorker.ready).waiting?.state,
			),
		)
		.toBe("installed");
	await chooseFromMenu(page, "Song 2", "Download");
	await expect(page.getByRole("img", { name: "Downloaded" })).toBeVisible();
	expect(await getAudibleOutput(page)).toMatchObject({ src });
	await expect(getButton(page, "Reload")).toBeHidden();

	await getButton(page, "Pause").click();
	const secondTab = await context.newPage();
	await secondTab.goto("/");
	await getButton(secondTab, "Reload").click();
	await expect(secondTab.getByRole("alert")).toHaveText(/other tabs/);
	await page.close();
	// Requests that pass through the old service worker would keep it from stopping.
	await secondTab.evaluate(() => {
		setInterval(() => fetch("/api/health").catch(() => undefined), 15);
	});
	await expect(async () => {
		await getButton(secondTab, "Reload").click();
		await expect(secondTab.locator("body")).toHaveAttribute(
			"data-version",
			"new",
		);
	}).toPass();
});

test("the cached page takes on a security policy that changed without a new build", async ({
	signedInPage: page,
	network,
}) => {
	const header = "content-security-policy";
	const getCachedPolicy = () =>
		page.evaluate(
			async (name) => (await fetch("/index.html")).headers.get(name),
			header,
		);
	const policy = `${await getCachedPolicy()}; object-src 'none'`;
	network.replacedFiles.set("/index.html", {
		status: 200,
		headers: { [header]: policy },
	});
	expect(await getCachedPolicy()).not.toBe(policy);

	await page.reload();
	await expect.poll(getCachedPolicy).toBe(policy);
	await page.reload();
	await expect(getHeading(page, "Library")).toBeVisible();
});

test("two tabs download each file once, send an offline edit once, and do not play over each other", async ({
	signedInPage: page,
	account,
	context,
	network,
}) => {
	const [trackId = ""] = await addSongs(account, 2);
	network.clearRequests();
	const secondTab = await context.newPage();
	await secondTab.goto("/downloads");
	await expectDownloads(secondTab, []);
	for (const title of ["Song 1", "Song 2"])
		await chooseFromMenu(page, title, "Download");
	await expectDownloads(secondTab, ["Song 1", "Song 2"]);

	await context.setOffline(true);
	await chooseFromMenu(page, "Song 1", "Add to Favorites");
	await expect(getOfflineBanner(secondTab)).toContainText(
		"1 change will sync",
	);
	await context.setOffline(false);
	await expect
		.poll(() => account.api.library.getTrack(trackId))
		.toMatchObject({ isFavorite: true });

	await playTrack(page, "Song 1");
	await playTrack(secondTab, "Song 2");
	await expectSilence(page);
	expect(network.listRequests("PATCH /api/tracks/")).toHaveLength(1);
	// Playing online used the downloads too.
	expect(network.listRequests("GET /api/audio/")).toHaveLength(2);
});
