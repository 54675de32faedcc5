import type { TrackFields } from "@cratewell/models/track";
import { expect, type Page } from "@playwright/test";
import type { TestAccount } from "../../support/accounts";
import { createStamp } from "../../support/library";
import { seedTracks } from "../../support/seed-tracks";
import type { ServerEnvironment } from "../../support/server-environment";

const OFF_SEASON = { artist: "Lido Signal", album: "Off Season", year: 1984 };

/** An album on two discs, and a compilation track by the same artist. */
const SAMPLE_TRACKS: Partial<TrackFields>[] = [
	{ ...OFF_SEASON, title: "Vacancy", discNo: 1, trackNo: 1 },
	{ ...OFF_SEASON, title: "Deep End", discNo: 1, trackNo: 2 },
	{ ...OFF_SEASON, title: "Parasol", discNo: 2, trackNo: 1 },
	{
		title: "Manhã",
		artist: "Lido Signal",
		albumArtist: "Various Artists",
		album: "Café Tangerina",
		year: 2001,
	},
];

/** Adds tracks that have tags but no audio. Returns their ids in order. */
export async function seedTaggedTracks(
	server: ServerEnvironment,
	{ api, user }: TestAccount,
	tracks = SAMPLE_TRACKS,
) {
	const trackIds = await seedTracks(server, user.id, tracks.length);
	await Promise.all(
		trackIds.map((id, index) =>
			api.library.editTrack(id, {
				...tracks[index],
				editedAt: createStamp(0),
			}),
		),
	);
	return trackIds as [string, string, string, ...string[]];
}

export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true });
}

export function getLink(page: Page, name: string | RegExp) {
	return page.getByRole("link", { name, exact: true });
}

export function getHeading(page: Page, name: string) {
	return page.getByRole("heading", { name, exact: true });
}

export function getField(page: Page, name: string) {
	return page.getByRole("textbox", { name, exact: true });
}

export function getMenuButton(page: Page, title: string) {
	return getButton(page, `More options for ${title}`);
}

export async function chooseFromMenu(page: Page, title: string, name: string) {
	await getMenuButton(page, title).click();
	await page.getByRole("menuitem", { name, exact: true }).click();
}

/** Expects exactly these rows and tiles, in order. A detail page's own title comes first. */
export async function expectTitles(page: Page, titles: string[]) {
	const menuButtons = getButton(page, /^More options for /);
	await expect
		.poll(() =>
			menuButtons.evaluateAll((buttons) =>
				buttons.map((button) => button.getAttribute("aria-label")),
			),
		)
		.toEqual(titles.map((title) => `More options for ${title}`));
}

/** Opens the playlist that `createPlaylist` made. */
export async function openPlaylist(page: Page) {
	await getLink(page, "Playlists").click();
	await getLink(page, /^Road trip, /).click();
}
