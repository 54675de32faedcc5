import type { FileChooser, Page, Route } from "@playwright/test";
import { createStamp } from "../support/library";
import { seedTracks } from "../support/seed-tracks";
import { test as signedOutTest } from "./support/fixtures";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getField,
	getHeading,
	getLink,
	seedTaggedTracks,
} from "./support/library";
import { expect, test } from "./support/library-fixtures";
import { signInOnPage } from "./support/sign-in";

async function replaceArtwork(
	page: Page,
	file: Parameters<FileChooser["setFiles"]>[0],
) {
	await chooseFromMenu(page, "Vacancy", "Edit");
	const chooser = page.waitForEvent("filechooser");
	await getButton(page, "Replace artwork").click();
	await (await chooser).setFiles(file);
	await page
		.getByRole("checkbox", { name: "Use for the whole album" })
		.click();
	await getButton(page, "Save").click();
}

test("an edit sends only the changed fields", async ({ page }) => {
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Title").fill("No Vacancy");
	const request = page.waitForRequest((sent) => sent.method() === "PATCH");
	await getButton(page, "Save").click();
	expect((await request).postDataJSON()).toEqual({
		title: "No Vacancy",
		editedAt: expect.any(String),
	});
	await expectTitles(page, ["Deep End", "Manhã", "No Vacancy", "Parasol"]);
});

test("an invalid year shows its error beside the field", async ({ page }) => {
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Year").fill("84s");
	await page.keyboard.press("Enter");
	await expect(page.getByRole("alert")).toHaveText(
		"Enter a whole number from 1 to 9999",
	);
});

test("leaving an edit asks before it discards typed text", async ({ page }) => {
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Lyrics").fill("Neon on the water");
	// page.goBack() would wait for the navigation that the app cancels.
	await page.evaluate("history.back()");
	await getButton(page, "Keep editing").click();
	await expect(page).toHaveURL(/edit$/);
	await expect(getField(page, "Lyrics")).toHaveValue("Neon on the water");
	await getButton(page, "Back").click();
	await getButton(page, "Discard").click();
	await expect(page).toHaveURL("/");
});

signedOutTest(
	"typed text returns after a Back that the page cannot cancel",
	async ({ page, server, account }) => {
		await seedTaggedTracks(server, account);
		// In an app that was launched signed in, the router itself would ask before this Back.
		await signInOnPage(page, server, account.user.email);
		await page.evaluate("window.navigation = undefined");
		await chooseFromMenu(page, "Vacancy", "Edit");
		await getField(page, "Lyrics").fill("Neon on the water");
		await page.goBack();
		await chooseFromMenu(page, "Vacancy", "Edit");
		await expect(getField(page, "Lyrics")).toHaveValue("Neon on the water");
	},
);

test("discarded text does not return", async ({ page }) => {
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Title").fill("No Vacancy");
	await getButton(page, "Back").click();
	await getButton(page, "Discard").click();
	await chooseFromMenu(page, "Vacancy", "Edit");
	await expect(getField(page, "Title")).toHaveValue("Vacancy");
});

test("typed text survives an edit of the same song on another device", async ({
	page,
	account,
	trackIds: [trackId],
}) => {
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Title").fill("No Vacancy");
	await account.api.library.editTrack(trackId, {
		year: 1999,
		editedAt: createStamp(1),
	});
	await expect(getField(page, "Year")).toHaveValue("1999");
	await getButton(page, "Save").click();
	await expect
		.poll(() => account.api.library.getTrack(trackId))
		.toMatchObject({ title: "No Vacancy", year: 1999 });
});

test("lyrics stay locked until they have loaded", async ({
	page,
	account,
	trackIds: [trackId],
}) => {
	await account.api.library.editTrack(trackId, {
		title: "Motel",
		lyrics: "Neon on the water",
		editedAt: createStamp(1),
	});
	const heldRoutes: Route[] = [];
	await page.route(`**/api/tracks/${trackId}`, (route) =>
		heldRoutes.push(route),
	);
	await chooseFromMenu(page, "Motel", "Edit");
	await expect.poll(() => heldRoutes.length).toBe(1);
	await expect(getField(page, "Lyrics")).not.toBeEditable();
	await heldRoutes[0]?.continue();
	await expect(getField(page, "Lyrics")).toHaveValue("Neon on the water");
	await expect(getField(page, "Lyrics")).toBeEditable();
});

test("new artwork can go to the whole album", async ({ page, account }) => {
	await replaceArtwork(page, "front/assets/favicon.png");
	await expect
		.poll(async () => {
			const { tracks } = await account.api.library.getChanges({});
			return tracks
				.filter((track) => track.artworkKey)
				.map((track) => track.album);
		})
		.toEqual(["Off Season", "Off Season", "Off Season"]);
});

test("an edit that the server refuses shows in a banner, in place of the overage", async ({
	page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 1, 1_250_000_000);
	await page.reload();
	await expect(getLink(page, "Upgrade")).toBeVisible();
	await replaceArtwork(page, {
		name: "cover.png",
		mimeType: "image/png",
		buffer: Buffer.from("not an image"),
	});
	const banner = page.getByText("The artwork for 3 songs wasn't saved");
	await expect(banner).toBeVisible();
	await expect(getLink(page, "Upgrade")).toBeHidden();
	await getButton(page, "Dismiss").click();
	await expect(banner).toBeHidden();
	await expect(getLink(page, "Upgrade")).toBeVisible();
});

test("deleting a song from its edit screen returns to the library", async ({
	page,
}) => {
	await chooseFromMenu(page, "Vacancy", "Edit");
	await getField(page, "Title").fill("Unsaved");
	await getButton(page, "Delete from library").click();
	await getButton(page, "Delete").click();
	await expectTitles(page, ["Deep End", "Manhã", "Parasol"]);
});

test("the album page follows a renamed album", async ({ page }) => {
	await chooseFromMenu(page, "Vacancy", "Go to album");
	await chooseFromMenu(page, "Off Season", "Edit album");
	await getField(page, "Album").fill("High Season");
	await getButton(page, "Save").click();
	await expectTitles(page, ["High Season", "Vacancy", "Deep End", "Parasol"]);
	await expect(page).toHaveURL(/albums\/\w+$/);
	await page.reload();
	await expect(getHeading(page, "High Season")).toBeVisible();
});

test("selected songs are edited together and keep their mixed tags", async ({
	page,
}) => {
	await chooseFromMenu(page, "Manhã", "Select");
	await page.getByRole("checkbox", { name: /^Parasol/ }).click();
	await chooseFromMenu(page, "2 selected", "Edit");
	await expect(getField(page, "Album")).toHaveAttribute(
		"placeholder",
		"Mixed",
	);
	await getField(page, "Artist").fill("Moss");
	await getButton(page, "Save").click();
	await chooseFromMenu(page, "Manhã", "Go to artist");
	await expectTitles(page, ["Moss", "Off Season", "Café Tangerina"]);
});

test("selected songs become favorites together", async ({ page }) => {
	await chooseFromMenu(page, "Manhã", "Select");
	await page.getByRole("checkbox", { name: /^Parasol/ }).click();
	await chooseFromMenu(page, "2 selected", "Add to Favorites");
	await getLink(page, "Favorites").click();
	await expect(getHeading(page, "Favorites")).toBeVisible();
	await expect(getButton(page, /^(Manhã|Parasol), /)).toHaveCount(2);
});

test("a range that Shift selects is deleted together @desktop", async ({
	page,
}) => {
	await getButton(page, /^Deep End, /).click({ modifiers: ["Shift"] });
	await page
		.getByRole("checkbox", { name: /^Parasol/ })
		.click({ modifiers: ["Shift"] });
	await chooseFromMenu(page, "3 selected", "Delete from library");
	await getButton(page, "Delete").click();
	await expectTitles(page, ["Vacancy"]);
});

test("a split album is repaired with one press, which can be undone", async ({
	page,
	server,
	account,
}) => {
	const [, secondId] = await seedTaggedTracks(server, account, [
		{ artist: "Moss", album: "Understory (Disc 1)" },
		{ artist: "Moss", album: "Understory (Disc 2)" },
	]);
	const fetchSecondTrack = () => account.api.library.getTrack(secondId);
	await getLink(page, "Albums").click();
	await getLink(page, "1 to repair").click();
	await expect(page.getByRole("group", { name: "Understory" })).toContainText(
		"Understory (Disc 2)",
	);
	await getButton(page, "Fix").click();
	await expect
		.poll(fetchSecondTrack)
		.toMatchObject({ album: "Understory", discNo: 2 });
	await getButton(page, "Undo").click();
	await expect
		.poll(fetchSecondTrack)
		.toMatchObject({ album: "Understory (Disc 2)", discNo: null });
	await getButton(page, "Keep as is").click();
	await expect(getHeading(page, "Your albums look right")).toBeVisible();
});
