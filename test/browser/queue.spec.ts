import type { Page } from "@playwright/test";
import { seedTracks } from "../support/seed-tracks";
import { expect, test } from "./support/fixtures";
import { addSongs } from "./support/generated-audio";
import {
	dragBy,
	expectAudible,
	getAudibleOutput,
	getBox,
	getButton,
	getScrubber,
	playInNowPlaying,
	playTrack,
} from "./support/player";

const ROW_HEIGHT = 72;

test.use({ reducedMotion: "no-preference" });

/** The numbers in the titles of the queue's rendered rows, from the top. */
function listQueue(page: Page) {
	return getButton(page, /^Reorder /).evaluateAll((handles) =>
		handles.map((handle) => Number(handle.ariaLabel?.match(/\d+/))),
	);
}

function expectQueue(page: Page, expectedNumbers: number[]) {
	return expect.poll(() => listQueue(page)).toEqual(expectedNumbers);
}

async function playAndOpenQueue(page: Page) {
	await playInNowPlaying(page, "Song 1");
	await getButton(page, "Queue").click();
}

/** Adds the songs, and waits until the page lists them all. */
async function addListedSongs(
	page: Page,
	...parameters: Parameters<typeof addSongs>
) {
	const trackIds = await addSongs(...parameters);
	await expect(getButton(page, /^Song \d+, Tones/)).toHaveCount(
		trackIds.length,
	);
}

test("Acceptance: shuffle on and off keeps track 1 playing and restores the order", async ({
	signedInPage: page,
	account,
}) => {
	const albumOrder = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
	await addListedSongs(page, account, 10);
	await page.goto("/albums");
	await page.getByRole("link", { name: /^Test Tones/ }).click();
	await playAndOpenQueue(page);
	await expectQueue(page, albumOrder);
	const before = await getAudibleOutput(page);

	await page.getByRole("switch", { name: "Shuffle" }).check();
	await expect.poll(() => listQueue(page)).not.toEqual(albumOrder);
	expect((await listQueue(page))[0]).toBe(1);
	await page.getByRole("switch", { name: "Shuffle" }).uncheck();

	await expectQueue(page, albumOrder);
	const after = await getAudibleOutput(page);
	expect(after?.src).toBe(before?.src);
	expect(after?.currentTime).toBeGreaterThan(Number(before?.currentTime));
});

test("Acceptance: a dragged track moves, and Clear upcoming leaves the current one @responsive", async ({
	signedInPage: page,
	account,
}) => {
	await addListedSongs(page, account, 5);
	await playAndOpenQueue(page);

	await dragBy(getButton(page, "Reorder Song 5"), 0, -3 * ROW_HEIGHT);
	await expectQueue(page, [1, 5, 2, 3, 4]);

	await getButton(page, "Clear upcoming").click();
	await expectQueue(page, [1]);
	await expectAudible(page, "Song 1");
});

test("a swipe removes an entry without playing it, and a tap jumps @responsive", async ({
	signedInPage: page,
	account,
}) => {
	await addListedSongs(page, account, 3);
	await playAndOpenQueue(page);

	await dragBy(getButton(page, /^Song 2, /), -130, 0);
	await expectQueue(page, [1, 3]);
	await expectAudible(page, "Song 1");

	await getButton(page, /^Song 3, /).click();
	await expectAudible(page, "Song 3");
});

test("the keyboard reaches, moves and removes an entry, and Tab leaves the queue @desktop", async ({
	signedInPage: page,
	account,
}) => {
	await addListedSongs(page, account, 4);
	await playAndOpenQueue(page);

	await getButton(page, "Clear upcoming").focus();
	for (const key of ["Tab", "ArrowDown", "Tab", "Tab"])
		await page.keyboard.press(key);
	await expect(getButton(page, "Reorder Song 2")).toBeFocused();
	await page.keyboard.press("ArrowDown");
	await page.keyboard.press("ArrowDown");
	await expectQueue(page, [1, 3, 4, 2]);
	await page.keyboard.press("Delete");
	await expectQueue(page, [1, 3, 4]);
	await expect(getButton(page, "Reorder Song 4")).toBeFocused();

	await getButton(page, "Reorder Song 1").press("Tab");
	await expect(getScrubber(page)).toBeFocused();
});

test("tracks queued from a menu are still there after a reload", async ({
	signedInPage: page,
	account,
}) => {
	await addListedSongs(page, account, 3);
	await playTrack(page, "Song 1");
	for (const [title, command] of [
		["Song 3", "Play next"],
		["Song 1", "Add to queue"],
	]) {
		await getButton(page, `More options for ${title}`).click();
		await page.getByRole("menuitem", { name: command }).click();
	}
	await expect(page.getByRole("alert")).toHaveText("Added to queue");

	await page.goto("/queue");
	await expectQueue(page, [1, 3, 2, 3, 1]);
	await expect(getButton(page, "Play")).toBeVisible();
});

test("a drag works far down a long queue @desktop", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 2_000);
	await addListedSongs(page, account, 1);
	await playAndOpenQueue(page);
	await getButton(page, "Reorder Title 1").hover();
	await page.mouse.wheel(0, 1_500 * ROW_HEIGHT);

	await dragBy(getButton(page, "Reorder Title 1502"), 0, 2 * ROW_HEIGHT);
	await expect
		.poll(async () => (await listQueue(page)).join())
		.toContain("1501,1503,1504,1502,1505");
});

test("holding a row at the edge scrolls the queue @desktop", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 30);
	await addListedSongs(page, account, 1);
	await playAndOpenQueue(page);
	const { x } = await getBox(getButton(page, "Reorder Title 1"));

	await page.mouse.down();
	await page.mouse.move(x, 800, { steps: 15 });

	await expect(getButton(page, "Reorder Title 30")).toBeInViewport();
	await page.mouse.up();
	await expect
		.poll(async () => (await listQueue(page)).slice(-2))
		.toContain(1);
});
