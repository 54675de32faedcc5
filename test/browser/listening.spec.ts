import { seedTracks } from "../support/seed-tracks";
import { createNoiseFile } from "../support/uploads";
import { expect, test } from "./support/fixtures";
import {
	addSilentFlac,
	addSongs,
	addTrack,
	createToneFile,
} from "./support/generated-audio";
import {
	expectRecoveryFromOutage,
	jumpToSecond,
	playLargeTrack,
} from "./support/outage";
import { measureFirstPitch } from "./support/pitch";
import {
	expectAudible,
	expectSilence,
	expectSoundFrom,
	getAudibleOutput,
	getBox,
	getButton,
	getPositionSeconds,
	getScrubber,
	playInNowPlaying,
	playTrack,
} from "./support/player";
import { getMainNavigation } from "./support/sign-in";
import { openSignedIn } from "./support/stored-session";

const THREE_HOURS_SECONDS = 10_800;

test("after a seek, a file whose pitch encodes the time plays that second's pitch", async ({
	signedInPage: page,
	account,
}) => {
	await addTrack(
		account,
		createToneFile(70, (second) => 300 + 50 * second),
		{ title: "Clock" },
	);
	await playInNowPlaying(page, "Clock");
	await getButton(page, "Pause").click();
	await getScrubber(page).click();
	await getScrubber(page).press("ArrowRight");
	await expect(getScrubber(page)).toHaveAttribute(
		"aria-valuetext",
		"0:36 of 1:10",
	);

	const pitch = await measureFirstPitch(page, () =>
		getButton(page, "Play").click(),
	);
	expect(Math.round((pitch - 300) / 50)).toBe(36);
});

test("far from the scrubber, a drag moves a three-hour set by single seconds", async ({
	signedInPage: page,
	account,
}) => {
	await addSilentFlac(account, THREE_HOURS_SECONDS, { title: "Marathon" });
	await playInNowPlaying(page, "Marathon");
	await getButton(page, "Pause").click();
	const { x, y, width } = await getBox(getScrubber(page));
	const centerX = x + width / 2;

	await page.mouse.down();
	await page.mouse.move(centerX, y - 200, { steps: 5 });
	await page.mouse.move(centerX + 28, y - 200, { steps: 7 });
	await expect(getScrubber(page)).toHaveText("1:30:07");
	await page.mouse.up();

	await expect
		.poll(() => getPositionSeconds(page))
		.toBe(THREE_HOURS_SECONDS / 2 + 7);
});

test("a link that expires twice in one track resumes at the same position each time", async ({
	signedInPage: page,
	account,
}) => {
	const expiredUrls = new Set<string | undefined>();
	await page.route("**/api/audio/**", (route) =>
		expiredUrls.has(route.request().url())
			? route.fulfill({ status: 403 })
			: route.continue(),
	);
	await playLargeTrack(page, account);

	for (const second of [120, 240]) {
		// Links that are signed within the same second are identical.
		const startSeconds = await getPositionSeconds(page);
		await expect
			.poll(() => getPositionSeconds(page))
			.toBeGreaterThan(startSeconds);
		expiredUrls.add((await getAudibleOutput(page))?.src);
		await expectSoundFrom(page, second, () => jumpToSecond(page, second));
		await expectAudible(page, "Live Set");
		expect(expiredUrls).not.toContain((await getAudibleOutput(page))?.src);
	}
});

test.describe(() => {
	test.use({ hasOwnContext: true });

	test("a minute without network resumes at the same position", async ({
		page,
		server,
		account,
	}) => {
		await page.clock.install();
		await openSignedIn(page, server, account);
		await playLargeTrack(page, account);
		await expectRecoveryFromOutage(page, () =>
			page.clock.fastForward("01:00"),
		);
	});
});

test("a track that cannot play says why, and Skip plays on", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 1);
	await addTrack(
		account,
		createToneFile(100, () => 440),
		{ title: "Whole" },
	);
	await expect(getButton(page, /^Whole, /)).toBeVisible();

	await getButton(page, /^Title 1, /).click();
	await expect(page.getByRole("status")).toContainText(
		"Can't play “Title 1”",
	);

	await getButton(page, "Skip").click();
	await expectAudible(page, "Whole");
});

test("playing in a second tab pauses the first", async ({
	signedInPage: page,
	context,
	account,
}) => {
	await addSongs(account, 1);
	await playTrack(page, "Song 1");
	const secondTab = await context.newPage();
	await secondTab.goto("/");
	await playTrack(secondTab, "Song 1");
	await expectSilence(page);
});

test("volume levelling applies the track's or the album's ReplayGain", async ({
	signedInPage: page,
	account,
}) => {
	await addSilentFlac(account, 300, {
		title: "Loud",
		REPLAYGAIN_TRACK_GAIN: "-6.02 dB",
		REPLAYGAIN_ALBUM_GAIN: "-12.04 dB",
	});
	await playTrack(page, "Loud");
	await getMainNavigation(page)
		.getByRole("link", { name: "Account" })
		.click();
	const modes = page.getByRole("radiogroup", { name: "Volume leveling" });

	for (const [name, volume] of [
		["Track", 0.5],
		["Album", 0.25],
		["Off", 1],
	] as const) {
		await modes.getByRole("radio", { name }).click();
		await expect
			.poll(() => getAudibleOutput(page))
			.toMatchObject({ volume: expect.closeTo(volume) });
	}
});

test("data saver streams a seekable AAC copy, and Now Playing names it", async ({
	signedInPage: page,
	account,
}) => {
	await addTrack(account, createNoiseFile(10_600_000), { title: "Master" });
	await playInNowPlaying(page, "Master");
	await expect(page.getByText("WAV · 16-bit · 44.1 kHz")).toBeVisible();

	await page.goto("/account");
	await page
		.getByRole("radiogroup", { name: "Data saver" })
		.getByRole("radio", { name: "Always" })
		.click();
	await getMainNavigation(page)
		.getByRole("link", { name: "Library" })
		.click();
	await playInNowPlaying(page, "Master");
	await expect(page.getByText("AAC · Data saver")).toBeVisible();

	await expectSoundFrom(page, 30, () => getScrubber(page).click());
	await expectAudible(page, "Master");
	expect((await getAudibleOutput(page))?.src).toContain(".m4a");
});

test("embedded chapters show as marks and as a list that seeks", async ({
	signedInPage: page,
	account,
}) => {
	await addSilentFlac(account, 1_800, {
		title: "Mix",
		CHAPTER001: "00:00:00.000",
		CHAPTER001NAME: "Warm-up",
		CHAPTER002: "00:10:00.000",
		CHAPTER002NAME: "Peak",
		CHAPTER003: "00:20:00.000",
		CHAPTER003NAME: "Encore",
	});
	await playInNowPlaying(page, "Mix");
	await expect(getScrubber(page).getByTestId("slider-mark")).toHaveCount(2);

	await getButton(page, "Chapters").click();
	await expectSoundFrom(page, 600, () =>
		getButton(page, "Peak, 10:00").click(),
	);
	await expect(getButton(page, "Peak, 10:00")).toHaveAttribute(
		"aria-current",
		"true",
	);
});

test("a long recording offers its saved position on another device", async ({
	signedInPage: page,
	browser,
	server,
	account,
}) => {
	const { id } = await addSilentFlac(account, 1_800, { title: "Lecture" });
	await playInNowPlaying(page, "Lecture");
	await getButton(page, "Pause").click();
	await getScrubber(page).click();
	await expect
		.poll(() => account.api.library.getTrack(id))
		.toMatchObject({ resumePositionMs: 900_000 });

	const otherDevice = await browser.newPage();
	await openSignedIn(otherDevice, server, account);
	await playTrack(otherDevice, "Lecture");
	await expect(otherDevice.getByText("Resume from 15:00?")).toBeVisible();
	await expectSoundFrom(otherDevice, 900, () =>
		getButton(otherDevice, "Resume").click(),
	);
	await otherDevice.close();
});
