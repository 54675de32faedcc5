import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, type Page, test } from "@playwright/test";
import type { TestAccount } from "../../support/accounts";
import { uploadTrack } from "../../support/fixtures";
import { getButton, getLink } from "./library";
import { getMainNavigation } from "./sign-in";

/** Uploads "Tide Tables", an ALAC album with a cover and lyrics, and returns the ids of the long "Ebb" and the short "Flood". */
export async function addAlacAlbum(account: TestAccount) {
	async function addAlbumTrack(
		title: string,
		track: number,
		durationSeconds: number,
	) {
		const path = test.info().outputPath(`${title}.m4a`);
		const tags = {
			title,
			track,
			artist: "Harbour",
			album: "Tide Tables",
			lyrics: `The words of ${title}`,
		};
		await promisify(execFile)("ffmpeg", [
			...[
				"-f",
				"lavfi",
				"-i",
				`sine=f=${220 * track}:r=8000:d=${durationSeconds}`,
			],
			...["-f", "lavfi", "-i", "color=teal:s=64x64:r=1:d=1"],
			...[
				"-c:a",
				"alac",
				"-c:v",
				"png",
				"-disposition:v",
				"attached_pic",
			],
			...Object.entries(tags).flatMap(([name, value]) => [
				"-metadata",
				`${name}=${value}`,
			]),
			path,
		]);
		return (await uploadTrack(account, path)).id;
	}
	return Promise.all([
		addAlbumTrack("Ebb", 1, 120),
		addAlbumTrack("Flood", 2, 2),
	]);
}

export function openTab(page: Page, name: string) {
	return getMainNavigation(page).getByRole("link", { name }).click();
}

/** Starts on the library, and ends on the album's page. */
export async function downloadAlbum(page: Page) {
	await getLink(page, "Albums").click();
	await getLink(page, "Tide Tables, Harbour").click();
	await getButton(page, "Download all").click();
	await expect(getButton(page, "Remove download")).toBeVisible();
}

export function getOfflineBanner(page: Page) {
	return page.getByRole("status").filter({ hasText: /^Offline/ });
}

/** Expects the Downloads screen to list exactly these titles as downloaded. */
export async function expectDownloads(page: Page, titles: string[]) {
	await expect(
		page.getByRole("heading", { name: "Downloads", exact: true }),
	).toBeVisible();
	for (const title of titles)
		await expect(
			getButton(page, `Remove download of ${title}`),
		).toBeVisible();
	await expect(getButton(page, /^Remove download of /)).toHaveCount(
		titles.length,
	);
}

/** Expects a visible cover that was decoded from a local file. */
export function expectLocalCover(page: Page) {
	const image = page
		.locator('img[src^="blob:"]')
		.filter({ visible: true })
		.first();
	return expect(image).toHaveJSProperty("naturalWidth", 64);
}

/** Lists the files of the origin private file system. */
export function listStoredFiles(page: Page) {
	return page.evaluate(async () => {
		const fileNames: string[] = [];
		const root = await navigator.storage.getDirectory();
		for await (const directoryName of root.keys())
			for await (const fileName of (
				await root.getDirectoryHandle(directoryName)
			).keys())
				fileNames.push(fileName);
		return fileNames;
	});
}

export async function waitForServiceWorker(page: Page) {
	await expect
		.poll(() =>
			page.evaluate(() => navigator.serviceWorker.controller?.state),
		)
		.toBe("activated");
}
