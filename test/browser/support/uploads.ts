import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { expect, type Page, test } from "@playwright/test";
import { getMainNavigation } from "./sign-in";

export async function openUploadPage(page: Page) {
	await getMainNavigation(page).getByRole("link", { name: "Upload" }).click();
	await expect(
		page.getByRole("button", { name: "Choose files" }),
	).toBeVisible();
}

/** Presses a picker button on the Upload page, and answers the browser's dialog with `paths`. */
export async function chooseFiles(
	page: Page,
	paths: string | string[],
	buttonName = "Choose files",
) {
	const [chooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		page.getByRole("button", { name: buttonName }).click(),
	]);
	await chooser.setFiles(paths);
}

/** Drops files or directories from the disk, as the system's file manager does. */
export async function dropFiles(page: Page, files: string[]) {
	const session = await page.context().newCDPSession(page);
	const overlay = page.getByText("Drop to upload");
	const sendDragEvent = (type: "dragEnter" | "dragOver" | "drop") =>
		session.send("Input.dispatchDragEvent", {
			type,
			x: 200,
			y: 200,
			data: { items: [], files, dragOperationsMask: 1 },
		});
	await sendDragEvent("dragEnter");
	await expect(overlay).toBeVisible();
	await sendDragEvent("dragOver");
	await sendDragEvent("drop");
	// Keeps the session attached until the page has received the drop.
	await expect(overlay).toBeHidden();
	await session.detach();
}

export function getUploadRow(page: Page, fileName: string) {
	return page.getByRole("group", { name: fileName, exact: true });
}

/** Writes a directory named "Music" among the test's output, and returns its path. */
export async function writeMusicDirectory(
	contentsByPath: Record<string, Buffer | string>,
) {
	const directory = test.info().outputPath("Music");
	for (const [path, content] of Object.entries(contentsByPath)) {
		await mkdir(dirname(join(directory, path)), { recursive: true });
		await writeFile(join(directory, path), content);
	}
	return directory;
}
