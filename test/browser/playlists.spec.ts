import { createPlaylist } from "../support/library";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getField,
	getHeading,
	getLink,
	openPlaylist,
} from "./support/library";
import { expect, test } from "./support/library-fixtures";
import { dragBy } from "./support/player";
import { openSignedIn } from "./support/stored-session";

test.use({ reducedMotion: "no-preference" });

test("a new playlist takes songs in the order they are checked", async ({
	page,
}) => {
	await getLink(page, "Playlists").click();
	await getButton(page, "New playlist").click();
	await getField(page, "Name").fill("Road trip");
	await page.keyboard.press("Enter");
	await getButton(page, "Add songs").click();
	await page.getByRole("checkbox", { name: /^Vacancy/ }).click();
	await page.getByRole("searchbox").fill("deep");
	await page.getByRole("checkbox", { name: /^Deep End/ }).click();
	await getButton(page, "Done").click();
	await expectTitles(page, ["Road trip", "Vacancy", "Deep End"]);
});

test("a half-typed name is still there after its sheet was dismissed", async ({
	page,
}) => {
	await getLink(page, "Playlists").click();
	await getButton(page, "New playlist").click();
	await getField(page, "Name").fill("Road tr");
	await page.keyboard.press("Escape");
	await getButton(page, "New playlist").click();
	await expect(getField(page, "Name")).toHaveValue("Road tr");
});

test("an album is added to the end of a playlist", async ({
	page,
	account,
	trackIds,
}) => {
	await createPlaylist(account, [trackIds[2]]);
	await chooseFromMenu(page, "Vacancy", "Go to album");
	await getButton(page, "Add to playlist").click();
	await getButton(page, /^Road trip/).click();
	await getButton(page, "Back").click();
	await openPlaylist(page);
	await expectTitles(page, [
		"Road trip",
		"Parasol",
		"Vacancy",
		"Deep End",
		"Parasol",
	]);
});

test("the editor reorders by drag and by menu", async ({
	page,
	account,
	trackIds,
}) => {
	await createPlaylist(account, trackIds);
	await openPlaylist(page);
	await getButton(page, "Edit playlist").click();
	await dragBy(page.getByLabel("Reorder Vacancy"), 0, 150);
	await expectTitles(page, ["Deep End", "Parasol", "Vacancy", "Manhã"]);
	await chooseFromMenu(page, "Parasol", "Move up");
	await getButton(page, "Done").click();
	await expectTitles(page, [
		"Road trip",
		"Parasol",
		"Deep End",
		"Vacancy",
		"Manhã",
	]);
});

test("Undo returns a removed song to its position", async ({
	page,
	account,
	trackIds,
}) => {
	await createPlaylist(account, trackIds.slice(0, 2));
	await openPlaylist(page);
	await chooseFromMenu(page, "Vacancy", "Remove from playlist");
	await expectTitles(page, ["Road trip", "Deep End"]);
	await getButton(page, "Undo").click();
	await expectTitles(page, ["Road trip", "Vacancy", "Deep End"]);
});

test("a playlist is renamed and deleted from its menu @desktop", async ({
	page,
	account,
}) => {
	await createPlaylist(account);
	await openPlaylist(page);
	await expect(getHeading(page, "This playlist is empty")).toBeVisible();
	await chooseFromMenu(page, "Road trip", "Rename");
	await getField(page, "Name").fill("Night drive");
	await getButton(page, "Rename").click();
	await chooseFromMenu(page, "Night drive", "Delete playlist");
	await getButton(page, "Delete playlist").click();
	await expect(getHeading(page, "No playlists yet")).toBeVisible();
});

test("two browsers that edit one song and one playlist offline keep both sets of changes", async ({
	page,
	browser,
	server,
	account,
	trackIds,
}) => {
	await createPlaylist(account, trackIds.slice(0, 3));
	const otherPage = await browser.newPage();
	await openSignedIn(otherPage, server, account);
	const pages = [page, otherPage];
	for (const devicePage of pages) {
		await openPlaylist(devicePage);
		await expectTitles(devicePage, [
			"Road trip",
			"Vacancy",
			"Deep End",
			"Parasol",
		]);
		await devicePage.context().setOffline(true);
	}

	await chooseFromMenu(page, "Deep End", "Remove from playlist");
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Title").fill("No Vacancy");
	await getButton(page, "Save").click();
	await expectTitles(page, ["Road trip", "No Vacancy", "Parasol"]);

	await chooseFromMenu(otherPage, "Parasol", "Add to playlist");
	await getButton(otherPage, /^Road trip/).click();
	await chooseFromMenu(otherPage, "Vacancy", "Edit");
	await getField(otherPage, "Artist").fill("Moss");
	await getButton(otherPage, "Save").click();
	await expectTitles(otherPage, [
		"Road trip",
		"Vacancy",
		"Deep End",
		"Parasol",
		"Parasol",
	]);

	for (const devicePage of pages)
		await devicePage.context().setOffline(false);
	for (const devicePage of pages) {
		await expectTitles(devicePage, [
			"Road trip",
			"No Vacancy",
			"Parasol",
			"Parasol",
		]);
		await expect(getButton(devicePage, "No Vacancy, Moss")).toBeVisible();
	}
	await otherPage.close();
});
