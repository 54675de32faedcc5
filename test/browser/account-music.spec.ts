import { readFile } from "node:fs/promises";
import { getFixturePath, uploadTrack } from "../support/fixtures";
import { seedTracks } from "../support/seed-tracks";
import { unzipArchive } from "../support/zip";
import { getDialogButton, openAccountPage } from "./support/account";
import { expect, test } from "./support/fixtures";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getHeading,
	getLink,
} from "./support/library";

const FILE_NAME = "01. Répétition no. 2 (v1.5).mp3";
const FILE_PATH = getFixturePath(FILE_NAME);

async function captureDownload(page, startDownload) {
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		startDownload(),
	]);
	return {
		fileName: download.suggestedFilename(),
		content: await readFile(await download.path()),
	};
}

async function seedDeletedTracks(server, { api, user }) {
	await api.library.deleteTracks({
		trackIds: await seedTracks(server, user.id, 2),
	});
}

test("the library's export unzips to the uploaded files", async ({
	signedInPage: page,
	account,
}) => {
	const paths = [FILE_PATH, getFixturePath("alac-16.m4a")];
	for (const path of paths) await uploadTrack(account, path, "Rips");
	await openAccountPage(page, "Export library");
	const { content } = await captureDownload(page, () =>
		getButton(page, /^Export /).click(),
	);
	expect(await unzipArchive(content)).toMatchObject({
		[`Music/Rips/${FILE_NAME}`]: await readFile(paths[0]),
		"Music/Rips/alac-16.m4a": await readFile(paths[1]),
	});
});

test("a song's edit screen saves its original file", async ({
	signedInPage: page,
	account,
}) => {
	const { title } = await uploadTrack(account, FILE_PATH);
	await chooseFromMenu(page, title, "Edit");
	expect(
		await captureDownload(page, () =>
			getButton(page, "Save original file").click(),
		),
	).toEqual({
		fileName: FILE_NAME,
		content: await readFile(FILE_PATH),
	});
});

test("an album's menu saves its original files", async ({
	signedInPage: page,
	account,
}) => {
	const { album } = await uploadTrack(account, FILE_PATH);
	await getLink(page, "Albums").click();
	await getLink(page, new RegExp(`^${album}, `)).click();
	const { content } = await captureDownload(page, () =>
		chooseFromMenu(page, album, "Save original files"),
	);
	expect(await unzipArchive(content)).toEqual({
		[FILE_NAME]: await readFile(FILE_PATH),
	});
});

test("a restored song moves from Recently deleted to the library", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedDeletedTracks(server, account);
	await openAccountPage(page, "Recently deleted");
	await chooseFromMenu(page, "Title 1", "Restore");
	await expectTitles(page, ["Title 2"]);
	await getLink(page, "Library").click();
	await expectTitles(page, ["Title 1"]);
});

test("restoring past the quota says so and keeps the songs", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedDeletedTracks(server, account);
	await seedTracks(server, account.user.id, 1, 1_000_000_000);
	await openAccountPage(page, "Recently deleted");
	await getButton(page, "Restore all").click();
	await expect(page.getByRole("alert")).toContainText("isn't enough storage");
	await expectTitles(page, ["Title 1", "Title 2"]);
});

test("Delete all empties Recently deleted after a confirmation", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedDeletedTracks(server, account);
	await openAccountPage(page, "Recently deleted");
	await getButton(page, "Delete all").click();
	await getDialogButton(page, "Delete for good").click();
	await expect(getHeading(page, "Nothing here")).toBeVisible();
	expect(await account.api.library.getDeletedTracks()).toEqual([]);
});
