import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { expect, type Page, test } from "@playwright/test";
import { getMainNavigation } from "./sign-in";

/** Values of the DevTools protocol's `dragOperationsMask`. */
const DRAG_OPERATIONS = { none: 0, copy: 1 };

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

export function getDropOverlay(page: Page) {
	return page.getByText("Drop to upload");
}

/** Drags files or directories from the disk over the page, as the system's file manager does. */
export async function startFileDrag(page: Page, files: string[]) {
	const session = await page.context().newCDPSession(page);
	const sendDragEvent = (
		type: "dragEnter" | "dragOver" | "drop",
		dragOperationsMask = DRAG_OPERATIONS.copy,
	) =>
		session.send("Input.dispatchDragEvent", {
			type,
			x: 200,
			y: 200,
			data: { items: [], files, dragOperationsMask },
		});
	await sendDragEvent("dragEnter");
	// The system repeats dragover, so a page that starts listening after dragenter still sees the drag.
	await expect(async () => {
		await sendDragEvent("dragOver");
		expect(await getDropOverlay(page).isVisible()).toBe(true);
	}).toPass();
	return {
		dropFiles: () => sendDragEvent("drop"),
		// Chromium turns a drop that allows no operation into the dragleave of a cancelled drag.
		cancelDrag: () => sendDragEvent("drop", DRAG_OPERATIONS.none),
	};
}

export async function dropFiles(page: Page, files: string[]) {
	const drag = await startFileDrag(page, files);
	await drag.dropFiles();
	await expect(getDropOverlay(page)).toBeHidden();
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
