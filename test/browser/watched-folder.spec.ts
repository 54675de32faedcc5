import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getFixturePath } from "../support/fixtures";
import { expect, test } from "./support/fixtures";
import { openSignedIn } from "./support/stored-session";
import { getUploadRow, openUploadPage } from "./support/uploads";

async function copyIntoDirectory(
	page: Page,
	fixtureName: string,
	fileName: string,
) {
	const bytes = [...(await readFile(getFixturePath(fixtureName)))];
	await page.evaluate(
		async ({ bytes, fileName }) => {
			const directory = await showDirectoryPicker();
			const file = await directory.getFileHandle(fileName, {
				create: true,
			});
			const stream = await file.createWritable();
			await stream.write(new Uint8Array(bytes));
			await stream.close();
		},
		{ bytes, fileName },
	);
}

test("a watched folder uploads its files, and new ones after a restart @desktop", async ({
	page,
	server,
	account,
}) => {
	// Playwright cannot operate the system's dialog, so it answers with a directory of the page's own file system.
	await page.addInitScript(() => {
		window.showDirectoryPicker = async () =>
			(await navigator.storage.getDirectory()).getDirectoryHandle(
				"Rips",
				{ create: true },
			);
	});
	await openSignedIn(page, server, account);
	await openUploadPage(page);
	await copyIntoDirectory(page, "live-1.mp3", "first.mp3");
	await page.getByRole("button", { name: "Watch a folder" }).click();
	await expect(getUploadRow(page, "first.mp3")).toContainText("Added");

	await copyIntoDirectory(page, "live-2.mp3", "second.mp3");
	await page.reload();
	await expect(getUploadRow(page, "second.mp3")).toContainText("Added");
	await expect(page.getByRole("checkbox")).toHaveText(["2 added"]);
});
