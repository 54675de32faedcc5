import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { createEmail } from "../support/accounts";
import { getFixturePath, uploadTrack } from "../support/fixtures";
import { createNoiseFile } from "../support/uploads";
import { expect, test } from "./support/fixtures";
import { signInOnPage } from "./support/sign-in";
import { openSignedIn } from "./support/stored-session";
import {
	chooseFiles,
	dropFiles,
	getDropOverlay,
	getUploadRow,
	openUploadPage,
	startFileDrag,
	writeMusicDirectory,
} from "./support/uploads";

const TAGGED_FILE = "back-then-front.mp3";
const CONTENT_URL = "**/api/uploads/*/content*";

/** Covers the page with an element that each drag event replaces, as a render replaces a skeleton or a row. */
function addUnstableDropTarget(page: Page) {
	return page.evaluate(function addTarget() {
		const target = document.createElement("div");
		target.style.cssText = "position: fixed; inset: 0";
		for (const type of ["dragenter", "dragover"])
			target.addEventListener(type, () => {
				target.remove();
				addTarget();
			});
		document.body.append(target);
	});
}

test("Acceptance: a first upload raises the meter, plays, and shows with its cover under Albums and Artists @responsive", async ({
	page,
	server,
}) => {
	await signInOnPage(page, server, createEmail(), "Create account");
	await page.getByRole("button", { name: "Upload" }).click();
	const meter = page.getByRole("main").getByText(/of 1 GB used/);
	await expect(meter).toHaveText("0 B of 1 GB used");
	await chooseFiles(page, getFixturePath(TAGGED_FILE));
	await page.getByRole("button", { name: "Accept and upload" }).click();
	await expect(getUploadRow(page, TAGGED_FILE)).toContainText("Added");
	await expect(meter).toHaveText(/^[\d.]+ kB of 1 GB used$/);

	await page.goBack();
	const positionAdvance = page.waitForFunction(() =>
		[...document.querySelectorAll("audio")].some(
			({ currentTime }) => currentTime > 0.3,
		),
	);
	await page
		.getByRole("button", { name: "Turn It Over, Sleeve Notes" })
		.click();
	await positionAdvance;
	for (const [section, name] of [
		["Albums", /^Gatefold/],
		["Artists", /^Sleeve Notes/],
	] as const) {
		await page.getByLabel(section, { exact: true }).click();
		const cover = page.getByRole("link", { name }).locator("img").last();
		await expect(cover).not.toHaveJSProperty("naturalWidth", 0);
	}
});

test("Acceptance: a file past the quota gets an Upgrade prompt, and nothing is stored", async ({
	page,
	server,
	account,
}) => {
	await server.runQuery(
		"UPDATE users SET used_bytes = 990000000 WHERE id = $1",
		[account.user.id],
	);
	const directory = await writeMusicDirectory({
		"set.wav": createNoiseFile(20_000_000),
	});
	await openSignedIn(page, server, account);
	await openUploadPage(page);
	await chooseFiles(page, join(directory, "set.wav"));

	await expect(getUploadRow(page, "set.wav")).toContainText(
		"Not enough storage",
	);
	await expect(page.getByRole("link", { name: "Upgrade" })).toHaveAttribute(
		"href",
		"/account/plans",
	);
	expect(
		await server.runQuery("SELECT id FROM uploads WHERE user_id = $1", [
			account.user.id,
		]),
	).toEqual([]);
});

test("Acceptance: the same file again says Already in library, and usage is unchanged", async ({
	signedInPage: page,
	account,
}) => {
	await uploadTrack(account, getFixturePath(TAGGED_FILE));
	const { usedBytes } = await account.api.account.getUser();
	await openUploadPage(page);
	await chooseFiles(page, getFixturePath(TAGGED_FILE));

	await expect(getUploadRow(page, TAGGED_FILE)).toContainText(
		"Already in library",
	);
	expect(await account.api.account.getUser()).toMatchObject({ usedBytes });
});

test("a folder dropped on the library ends with a summary and a reason for each failure @desktop", async ({
	signedInPage: page,
}) => {
	const song = createNoiseFile();
	const directory = await writeMusicDirectory({
		"R.E.M./Why?.wav": song,
		"Live: 1999/copy.wav": song,
		"video.mp4": await readFile(getFixturePath("video.mp4")),
		"song.ogg": "OggS",
		"rip.log": "Exact Audio Copy",
		"._song.mp3": "resource fork",
	});
	await dropFiles(page, [directory]);

	await expect(
		page.getByRole("heading", { name: "1 song added" }),
	).toBeVisible();
	await expect(page.getByRole("checkbox")).toHaveText([
		"1 added",
		"1 already in library",
		"2 skipped",
		"2 failed",
	]);
	await expect(getUploadRow(page, "video.mp4")).toContainText(
		/Unsupported format.*video/,
	);
	await expect(getUploadRow(page, "song.ogg")).toContainText(
		"Unsupported format",
	);
	await expect(getUploadRow(page, "rip.log")).toBeHidden();
});

test("a dropped folder of several hundred files loses none", async ({
	signedInPage: page,
}) => {
	const song = createNoiseFile(1_000);
	const directory = await writeMusicDirectory(
		Object.fromEntries(
			Array.from({ length: 300 }, (_, index) => [`${index}.wav`, song]),
		),
	);
	await dropFiles(page, [directory]);
	await expect(page.getByRole("checkbox")).toHaveText(
		["1 added", "299 already in library"],
		{ timeout: 90_000 },
	);
});

test("a file that is dropped on an element just unmounted is uploaded", async ({
	signedInPage: page,
}) => {
	await addUnstableDropTarget(page);
	await dropFiles(page, [getFixturePath(TAGGED_FILE)]);

	await expect(getUploadRow(page, TAGGED_FILE)).toContainText("Added");
});

test("a cancelled drag hides the overlay, although the element below it has unmounted", async ({
	signedInPage: page,
}) => {
	await addUnstableDropTarget(page);
	const drag = await startFileDrag(page, [getFixturePath(TAGGED_FILE)]);
	await drag.cancelDrag();

	await expect(getDropOverlay(page)).toBeHidden();
	await expect(page).not.toHaveURL("/upload");
});

test("a folder that the browser may not read leads to guidance", async ({
	signedInPage: page,
}) => {
	await page.evaluate(() => {
		DataTransferItem.prototype.webkitGetAsEntry = () => ({
			isDirectory: true,
			fullPath: "/Music",
			createReader: () => ({
				readEntries: (_resolve, reject) =>
					reject(new DOMException("Denied", "NotAllowedError")),
			}),
		});
	});
	await dropFiles(page, [getFixturePath(TAGGED_FILE)]);
	await expect(page.getByRole("dialog")).toContainText(
		"Allow your browser to read that folder",
	);
});

test("an unreadable subfolder fails alone", async ({ signedInPage: page }) => {
	const directory = await writeMusicDirectory({
		"Locked/1.wav": createNoiseFile(),
		"Open/2.wav": createNoiseFile(),
	});
	// Chromium exposes no DirectoryEntry class, so its prototype comes from the dropped entry.
	await page.evaluate(() =>
		addEventListener(
			"drop",
			({ dataTransfer }) => {
				const prototype = Object.getPrototypeOf(
					dataTransfer?.items[0]?.webkitGetAsEntry(),
				);
				const { createReader } = prototype;
				prototype.createReader = function () {
					if (this.name !== "Locked") return createReader.call(this);
					return {
						readEntries: (_resolve, reject) =>
							reject(
								new DOMException("Denied", "NotAllowedError"),
							),
					};
				};
			},
			true,
		),
	);
	await dropFiles(page, [directory]);

	await expect(page.getByRole("checkbox")).toHaveText([
		"1 added",
		"1 failed",
	]);
	await expect(getUploadRow(page, "Locked")).toBeVisible();
});

test("a failed file goes up on Retry", async ({ signedInPage: page }) => {
	const refusal = {
		code: "account_suspended",
		message: "This account is suspended.",
	};
	await page.route(
		CONTENT_URL,
		(route) => route.fulfill({ status: 403, json: refusal }),
		{
			times: 1,
		},
	);
	await openUploadPage(page);
	await chooseFiles(page, getFixturePath(TAGGED_FILE));
	const row = getUploadRow(page, TAGGED_FILE);
	await expect(row).toContainText(refusal.message);

	await row.getByRole("button", { name: "Retry" }).click();
	await expect(row).toContainText("Added");
});

test("after a reload, choosing the same folder resumes the queue", async ({
	signedInPage: page,
}) => {
	const directory = await writeMusicDirectory({
		"A/1.wav": createNoiseFile(),
		"B/2.wav": createNoiseFile(),
	});
	await page.route(CONTENT_URL, () => undefined);
	await openUploadPage(page);
	await chooseFiles(page, directory, "Choose folder");
	await expect(getUploadRow(page, "2.wav")).toContainText("Uploading");
	await page.reload();
	await page.unroute(CONTENT_URL);

	await expect(
		page.getByRole("heading", { name: "2 uploads were interrupted" }),
	).toBeVisible();
	await chooseFiles(page, directory, "Choose again");
	await expect(page.getByRole("checkbox")).toHaveText(["2 added"]);
});
