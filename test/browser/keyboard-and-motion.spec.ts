import type { Locator, Page } from "@playwright/test";
import { createEmail } from "../support/accounts";
import { getFixturePath } from "../support/fixtures";
import { seedTracks } from "../support/seed-tracks";
import { expect, test } from "./support/fixtures";
import {
	chooseFromMenu,
	getButton,
	getField,
	getHeading,
	getLink,
	getMenuButton,
	seedTaggedTracks,
} from "./support/library";

const MAX_TAB_COUNT = 40;

test.use({ reducedMotion: "no-preference" });

/** Presses Tab until `control` has the focus. */
async function tabTo(control: Locator) {
	for (let count = 0; count < MAX_TAB_COUNT; count++) {
		if (
			await control.evaluate(
				(element) => element === document.activeElement,
			)
		)
			return;
		await control.page().keyboard.press("Tab");
	}
	throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${control}`);
}

async function pressByKeyboard(control: Locator) {
	await tabTo(control);
	await control.page().keyboard.press("Enter");
}

test("a new user signs up, uploads and plays by keyboard alone @desktop", async ({
	page,
	server,
}) => {
	const email = createEmail();
	await page.goto("/");
	await tabTo(getField(page, "Email"));
	await page.keyboard.type(email);
	await pressByKeyboard(getButton(page, "Create account"));
	await expect(getField(page, "Code")).toBeFocused();
	await page.keyboard.type(server.getSignInCode(email));

	await pressByKeyboard(getButton(page, "Upload"));
	const chooser = page.waitForEvent("filechooser");
	await pressByKeyboard(getButton(page, "Choose files"));
	await (await chooser).setFiles(getFixturePath("untagged take.aiff"));
	await pressByKeyboard(getButton(page, "Accept and upload"));

	await pressByKeyboard(getLink(page, "Songs"));
	await pressByKeyboard(getButton(page, "untagged take, Unknown Artist"));
	await pressByKeyboard(getButton(page, /^Open Now Playing/));
	await expect(getHeading(page, "untagged take")).toBeVisible();
});

test.describe("in a long list", () => {
	test.beforeEach(async ({ signedInPage: page, server, account }) => {
		await seedTracks(server, account.user.id, 200);
		await seedTaggedTracks(server, account);
		for (const title of ["Deep End", "Manhã", "Parasol"])
			await expect(getMenuButton(page, title)).toBeVisible();
	});

	test("the arrow keys move between rows, and Tab leaves", async ({
		page,
	}) => {
		await tabTo(getButton(page, /^Deep End, /));
		for (let count = 0; count < 12; count++)
			await page.keyboard.press("ArrowDown");
		await expect(getButton(page, /^Title 10, /)).toBeFocused();
		await page.keyboard.press("Tab");
		await expect(getMenuButton(page, "Title 10")).toBeFocused();
		await page.keyboard.press("Tab");
		await expect(getLink(page, "Library")).toBeFocused();
	});

	test("Enter on the A-Z rail focuses the letter's first row", async ({
		page,
	}) => {
		await tabTo(page.getByRole("slider", { name: "Jump to letter" }));
		await page.keyboard.press("ArrowDown");
		await page.keyboard.press("Enter");
		await expect(getButton(page, /^Manhã, /)).toBeFocused();
	});
});

test.describe("the focus returns to the control that opened", () => {
	test.beforeEach(({ signedInPage: _page, server, account }) =>
		seedTaggedTracks(server, account),
	);

	test("an album @desktop", async ({ page }) => {
		await pressByKeyboard(getLink(page, "Albums"));
		await pressByKeyboard(getLink(page, /^Off Season, /));
		await pressByKeyboard(getButton(page, "Back"));
		await expect(getLink(page, /^Off Season, /)).toBeFocused();
	});

	test("Now Playing @desktop", async ({ page }) => {
		await chooseFromMenu(page, "Parasol", "Add to queue");
		await pressByKeyboard(getButton(page, /^Open Now Playing/));
		await pressByKeyboard(getButton(page, "Minimize player"));
		await expect(getButton(page, /^Open Now Playing/)).toBeFocused();
	});
});

/** Counts the distinct on-screen positions that the element at `selector` is painted in, from `action` until it rests. */
async function countPositions(
	page: Page,
	selector: string,
	action: () => Promise<void>,
) {
	const positions = await page.evaluateHandle((selector) => {
		const tops = new Set<number>();
		function recordFrame() {
			const top = document
				.querySelector(selector)
				?.getBoundingClientRect().top;
			if (top !== undefined && top < innerHeight)
				tops.add(Math.round(top));
			requestAnimationFrame(recordFrame);
		}
		recordFrame();
		return tops;
	}, selector);
	await action();
	const element = await page.waitForSelector(selector);
	await element.waitForElementState("stable");
	return positions.evaluate((tops) => tops.size);
}

test.describe("with reduced motion", () => {
	test.use({ reducedMotion: "reduce" });

	test("a sheet, a toast and the player appear without sliding", async ({
		signedInPage: page,
		server,
		account,
	}) => {
		await seedTaggedTracks(server, account);
		await chooseFromMenu(page, "Vacancy", "Add to queue");
		await expect(page.getByRole("alert")).toBeHidden();

		const positionCounts = {
			sheet: await countPositions(page, "[role=menu]", () =>
				getMenuButton(page, "Parasol").click(),
			),
			toast: await countPositions(page, "[role=alert]", () =>
				page.getByRole("menuitem", { name: "Play next" }).click(),
			),
			player: await countPositions(
				page,
				"[aria-label='Minimize player']",
				() => getButton(page, /^Open Now Playing/).click(),
			),
		};
		expect(positionCounts).toEqual({ sheet: 1, toast: 1, player: 1 });
	});
});
