import type { Route } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { addSongs, addTrack, createToneFile } from "./support/generated-audio";
import {
	dragBy,
	expectAudible,
	expectSilence,
	expectSoundFrom,
	getAudibleOutput,
	getButton,
	getPositionSeconds,
	getScrubber,
	playInNowPlaying,
	playTrack,
	seekToSecond,
} from "./support/player";
import { getMainNavigation } from "./support/sign-in";
import { openSignedIn } from "./support/stored-session";

const TIMED_LYRICS = Array.from(
	{ length: 30 },
	(_, index) =>
		`[0${Math.floor(index / 6)}:${index % 6}0.00]Verse ${index + 1}`,
).join("\n");

test.use({ reducedMotion: "no-preference" });

test.describe(() => {
	test.use({ hasOwnContext: true });

	test("Acceptance: the sleep timer fades at 5:00, pauses and clears", async ({
		page,
		server,
		account,
	}) => {
		await page.clock.install();
		await openSignedIn(page, server, account);
		await addSongs(account, 1);
		await playInNowPlaying(page, "Song 1");
		const startMs = Date.now();
		const setElapsedSeconds = (seconds: number) =>
			page.clock.setFixedTime(startMs + seconds * 1_000);
		await setElapsedSeconds(0);
		await getButton(page, "Sleep timer").click();
		await getButton(page, "5 minutes").click();

		await setElapsedSeconds(299);
		await expect(getButton(page, "Sleep timer, 0:01")).toBeVisible();
		expect(await getAudibleOutput(page)).toMatchObject({ volume: 1 });
		await setElapsedSeconds(305);
		await expect
			.poll(() => getAudibleOutput(page))
			.toMatchObject({ volume: 0.25 });
		await setElapsedSeconds(310);
		await expectSilence(page);
		await expect(getButton(page, "Sleep timer")).toBeVisible();

		await getButton(page, "Play").click();
		await expect
			.poll(() => getAudibleOutput(page))
			.toMatchObject({ volume: 1 });
	});
});

test("Acceptance: a track paused at 2:31 continues on another device", async ({
	signedInPage: phone,
	browser,
	server,
	account,
}) => {
	await addSongs(account, 1, 240);
	await playInNowPlaying(phone, "Song 1");
	await getButton(phone, "Pause").click();
	await seekToSecond(phone, 151);
	await expect
		.poll(() => account.api.playback.getOtherDeviceState())
		.toMatchObject({ positionMs: 151_000, isPlaying: false });

	const tablet = await browser.newPage({
		viewport: { width: 820, height: 1180 },
	});
	await openSignedIn(tablet, server, account);
	await expect(tablet.getByText("Continue Song 1 from 2:31?")).toBeVisible();
	await expectSoundFrom(tablet, 151, () =>
		getButton(tablet, "Continue").click(),
	);
	await expectAudible(tablet, "Song 1");
	await expect(tablet).toHaveURL(/\/now-playing$/);
	await tablet.close();
});

test("Acceptance: Next on the lock screen plays the next track and updates its metadata", async ({
	page,
	server,
	account,
}) => {
	await page.addInitScript(() => {
		const { mediaSession } = navigator;
		const setActionHandler =
			mediaSession.setActionHandler.bind(mediaSession);
		mediaSession.setActionHandler = (action, handler) => {
			setActionHandler(action, handler);
			addEventListener(`media-${action}`, () => handler?.({ action }));
		};
	});
	await addSongs(account, 2);
	await openSignedIn(page, server, account);
	await expect(getButton(page, /^Song 2, /)).toBeVisible();
	await playTrack(page, "Song 1");

	await page.evaluate(() => dispatchEvent(new Event("media-nexttrack")));

	await expectAudible(page, "Song 2");
	expect(
		await page.evaluate(() => {
			const { metadata, playbackState } = navigator.mediaSession;
			return [metadata?.artist, metadata?.album, playbackState];
		}),
	).toEqual(["Tones", "Test Tones", "playing"]);
});

test("a press on Pause counts although the track starts during it", async ({
	signedInPage: page,
	account,
	context,
}) => {
	await addSongs(account, 1);
	const pauseButton = getButton(page, "Pause");
	const linkRoutes: Route[] = [];
	await context.route("**/stream?*", (route) => {
		linkRoutes.push(route);
	});
	await getButton(page, /^Song 1, /).click();
	await expect(pauseButton).toHaveAttribute("aria-busy", "true");
	await expect.poll(() => linkRoutes.length).toBe(1);

	await pauseButton.hover();
	await page.mouse.down();
	await linkRoutes[0].continue();
	await expect(pauseButton).toHaveAttribute("aria-busy", "false");
	await page.mouse.up();
	await expectSilence(page);
});

test("a swipe down minimizes to a mini player that shows on every tab", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1);
	await playInNowPlaying(page, "Song 1");
	await dragBy(page.getByRole("heading", { name: "Now Playing" }), 0, 200);

	for (const name of ["Upload", "Downloads", "Account", "Library"]) {
		await getMainNavigation(page).getByRole("link", { name }).click();
		await expect(
			page.getByRole("region", { name: "Player" }),
		).toContainText("Song 1");
	}
	await expectAudible(page, "Song 1");
});

test("Back closes the open panel, then the player", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1);
	await playInNowPlaying(page, "Song 1");
	await getButton(page, "Lyrics").click();
	await expect(page).toHaveURL("/lyrics");
	await getButton(page, "Queue").click();
	await expect(page).toHaveURL("/queue");

	await page.goBack();
	await expect(page).toHaveURL("/now-playing");
	await page.goBack();
	await expect(getMainNavigation(page)).toBeVisible();
});

test("a link to the player with an empty queue leads to the library", async ({
	signedInPage: page,
}) => {
	await page.goto("/queue");
	await expect(
		page.getByRole("heading", { name: "Nothing is playing" }),
	).toBeVisible();
	await getButton(page, "Browse your music").click();
	await expect(getMainNavigation(page)).toBeVisible();
});

test("timed lyrics follow the music, and a tap on a line seeks", async ({
	signedInPage: page,
	account,
}) => {
	await addTrack(
		account,
		createToneFile(300, () => 440),
		{ title: "Ballad", lyrics: TIMED_LYRICS },
	);
	await playInNowPlaying(page, "Ballad");
	await getButton(page, "Lyrics").click();
	await getButton(page, "Pause").click();

	await seekToSecond(page, 240);
	await expect(getButton(page, "Verse 25")).toHaveAttribute(
		"aria-current",
		"true",
	);
	await expect(getButton(page, "Verse 25")).toBeInViewport();
	await expect(
		page.getByRole("region", { name: "Lyrics" }),
	).not.toContainText("[");

	await expectSoundFrom(page, 220, () => getButton(page, "Verse 23").click());
});

test("Add lyrics leads to the editor, and the saved lyrics show", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1);
	await playInNowPlaying(page, "Song 1");
	await getButton(page, "Lyrics").click();
	await expect(
		page.getByRole("heading", { name: "No lyrics" }),
	).toBeVisible();

	await getButton(page, "Add lyrics").click();
	await page.getByRole("textbox", { name: "Lyrics" }).fill("Typed by hand");
	await getButton(page, "Save").click();

	await expect(page.getByRole("region", { name: "Lyrics" })).toHaveText(
		"Typed by hand",
	);
});

test("keyboard shortcuts control playback, and a sheet lists them @desktop", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 2);
	await expect(getButton(page, /^Song 2, /)).toBeVisible();
	await playTrack(page, "Song 1");

	await page.keyboard.press("Shift+ArrowRight");
	await expectAudible(page, "Song 2");
	await page.keyboard.press("Space");
	await expectSilence(page);
	const pausedAtSeconds = await getPositionSeconds(page);
	await page.keyboard.press("ArrowRight");
	await expect(getScrubber(page)).toHaveAttribute(
		"aria-valuenow",
		String(pausedAtSeconds + 5),
	);

	await page.keyboard.press("?");
	await expect(page.getByRole("dialog")).toContainText("Play or pause");
});

test("typing in the search field triggers no shortcut @desktop", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1);
	await playTrack(page, "Song 1");
	await page.getByRole("searchbox").pressSequentially("m q");
	await expect(page.getByRole("searchbox")).toHaveValue("m q");
	expect(await getAudibleOutput(page)).toMatchObject({ volume: 1 });
});

test("the player bar's slider sets the volume @desktop", async ({
	signedInPage: page,
	account,
}) => {
	await addSongs(account, 1);
	await playTrack(page, "Song 1");
	await page.getByRole("slider", { name: "Volume" }).click();
	await expect
		.poll(() => getAudibleOutput(page))
		.toMatchObject({ volume: 0.25 });
});
