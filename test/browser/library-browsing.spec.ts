import { createStamp } from "../support/library";
import { seedTracks } from "../support/seed-tracks";
import { createNoiseFile, uploadContent } from "../support/uploads";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getHeading,
	getLink,
	getMenuButton,
} from "./support/library";
import { expect, test } from "./support/library-fixtures";

test.use({ reducedMotion: "no-preference" });

const ROW_HEIGHT = 72;

test("an album lists its discs in order, also after a reload", async ({
	page,
}) => {
	await getLink(page, "Albums").click();
	await getLink(page, "Off Season, Lido Signal").click();
	await expect(page).toHaveURL(/albums\/\w+$/);
	await page.reload();
	await expectTitles(page, ["Off Season", "Vacancy", "Deep End", "Parasol"]);
	await expect(getHeading(page, "Disc 2")).toBeVisible();
	await expect(page.getByText("1984 · 3 songs · 9 min")).toBeVisible();
});

test("an artist lists their albums, then those they appear on", async ({
	page,
}) => {
	await getLink(page, "Artists").click();
	await getLink(page, "Lido Signal, 4 songs").click();
	await expectTitles(page, ["Lido Signal", "Off Season", "Café Tangerina"]);
	await expect(getHeading(page, "Appears on")).toBeVisible();
});

test("a pressed song plays and is marked", async ({ page, account }) => {
	const { id } = await uploadContent(account, createNoiseFile(2_000_000));
	await account.api.library.editTrack(id, {
		title: "White Noise",
		editedAt: createStamp(0),
	});
	const row = getButton(page, /^White Noise, /);
	await row.click();
	await expect(row).toHaveAttribute("aria-current", "true");
	await expect
		.poll(() => page.evaluate("navigator.mediaSession.metadata?.title"))
		.toBe("White Noise");
});

test("the Songs table remembers its sort order @desktop", async ({ page }) => {
	await getButton(page, "Year").click();
	await expectTitles(page, ["Manhã", "Vacancy", "Deep End", "Parasol"]);
	await getButton(page, "Sort by Year").click();
	await page.getByRole("menuitem", { name: "Reverse order" }).click();
	const oldestFirst = ["Vacancy", "Deep End", "Parasol", "Manhã"];
	await expectTitles(page, oldestFirst);
	await page.reload();
	await expectTitles(page, oldestFirst);
});

test("a jump to a letter holds while other screens are visited", async ({
	page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 200);
	await page.reload();
	// The rail has D, M, P, T and V, at 22 px each.
	await page
		.getByRole("slider", { name: "Jump to letter" })
		.tap({ position: { x: 12, y: 100 } });
	await expect(getMenuButton(page, "Vacancy")).toBeInViewport();
	await chooseFromMenu(page, "Vacancy", "Go to album");
	await getButton(page, "Back").click();
	await getLink(page, "Albums").click();
	await getLink(page, "Songs").click();
	await expect(getMenuButton(page, "Vacancy")).toBeInViewport();
});

test("a long list has rows wherever it is scrolled to", async ({
	page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 200);
	await page.reload();
	await getMenuButton(page, "Title 1").hover();
	let trackNumber = 1;
	for (const rowCount of [8, 8, 150, -8, -100]) {
		await page.mouse.wheel(0, rowCount * ROW_HEIGHT);
		trackNumber += rowCount;
		await expect(
			getMenuButton(page, `Title ${trackNumber}`),
		).toBeInViewport();
	}
});

test("Back retraces sections, pages and sidebar links @desktop", async ({
	page,
}) => {
	const steps = [
		["Albums", "Albums"],
		["Off Season, Lido Signal", "Off Season"],
		["Lido Signal", "Lido Signal"],
		["Playlists", "Playlists"],
		["Albums", "Albums"],
		["Favorites", "Favorites"],
		["Upload", "Upload"],
		["Mixes", "Mixes"],
	] as const;
	const previousHeadings = ["Songs"];
	for (const [linkName, heading] of steps) {
		await getLink(page, linkName).click();
		await expect(page).toHaveTitle(`${heading} · Cratewell`);
		previousHeadings.unshift(heading);
	}
	for (const heading of previousHeadings.slice(1)) {
		await page.goBack();
		await expect(page.getByRole("heading", { level: 1 })).toHaveText(
			heading,
		);
	}
});

test("the link of a deleted album leads back to the library", async ({
	page,
}) => {
	await page.goto("/albums/missing");
	await getButton(page, "Go to Library").click();
	await expect(getMenuButton(page, "Vacancy")).toBeVisible();
});

test("a favorite enters the Favorites list and its mix", async ({ page }) => {
	await chooseFromMenu(page, "Parasol", "Add to Favorites");
	await getLink(page, "Favorites").click();
	await expectTitles(page, ["Favorites", "Parasol"]);
	await page.goBack();
	await getLink(page, "Mixes").click();
	await getLink(page, /^Favorites Mix/).click();
	await expectTitles(page, ["Favorites Mix", "Parasol"]);
});

test("a long press opens the menu without playing the song", async ({
	page,
}) => {
	const row = getButton(page, /^Deep End, /);
	const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
	const session = await page.context().newCDPSession(page);
	await session.send("Input.dispatchTouchEvent", {
		type: "touchStart",
		touchPoints: [{ x: x + 120, y: y + 30 }],
	});
	await expect(page.getByRole("menu", { name: "Deep End" })).toBeVisible();
	await session.send("Input.dispatchTouchEvent", {
		type: "touchEnd",
		touchPoints: [],
	});
	await page.getByRole("menuitem", { name: "Add to Favorites" }).tap();
	await expect(row).toHaveAttribute("aria-current", "false");
});

test("Back closes a menu that a right click opened @desktop", async ({
	page,
}) => {
	await getLink(page, "Albums").click();
	await getLink(page, /^Off Season/).click({ button: "right" });
	await expect(page.getByRole("menu", { name: "Off Season" })).toBeVisible();
	await page.goBack();
	await expect(page.getByRole("menu")).toBeHidden();
});

test("menus work by keyboard and return the focus @responsive", async ({
	page,
}) => {
	await getMenuButton(page, "Parasol").press("Enter");
	await expect(page.getByRole("menuitem").first()).toBeFocused();
	await page.keyboard.press("ArrowUp");
	await expect(page.getByRole("menuitem").last()).toBeFocused();
	await page.keyboard.press("Enter");
	await expect(getButton(page, "Cancel")).toBeFocused();
	await page.keyboard.press("Escape");
	await expect(getMenuButton(page, "Parasol")).toBeFocused();
});
