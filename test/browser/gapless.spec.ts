import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/accounts";
import {
	addParts,
	cutTone,
	encodeAudio,
	PART_DURATION_MS,
} from "./support/encoded-audio";
import { expect, test } from "./support/fixtures";
import { waitForServiceWorker } from "./support/offline";
import {
	expectAudible,
	expectSilence,
	getAudibleOutput,
	getButton,
	getPositionSeconds,
	playInNowPlaying,
	recordOutputs,
	seekToSecond,
} from "./support/player";
import {
	keepPageBusy,
	measureSound,
	startRecording,
} from "./support/recording";
import { getMainNavigation } from "./support/sign-in";
import { openSignedIn } from "./support/stored-session";

const MAX_GAP_MS = 2;
const LONG_PART_SECONDS = 33;

/** Plays the queue from "Part 1" to its end, and expects one unbroken tone with nothing cut or added. */
async function expectUnbrokenTone(page: Page, partCount: number) {
	const { readSamples } = await startRecording(page);
	const { listOutputs } = await recordOutputs(page);
	await getButton(page, /^Part 1, /).click();
	await expect.poll(listOutputs).not.toEqual([]);
	await expect(getButton(page, "Play")).toBeVisible({ timeout: 60_000 });

	await expect
		.poll(async () =>
			Math.abs(
				measureSound(await readSamples()).durationMs -
					partCount * PART_DURATION_MS,
			),
		)
		.toBeLessThan(MAX_GAP_MS);
	expect(measureSound(await readSamples()).longestSilenceMs).toBeLessThan(
		MAX_GAP_MS,
	);
}

function waitUntilNextTrackIsAppended(page: Page) {
	return page.waitForFunction(
		(seconds) =>
			[...document.querySelectorAll("audio")].some(
				({ buffered }) =>
					buffered.length > 0 && buffered.end(0) > seconds + 1,
			),
		LONG_PART_SECONDS,
	);
}

/** Plays three tracks, of which only the second makes a sound, until that one is appended to the first. */
async function playBeforeLoudTrack(page: Page, account: TestAccount) {
	await addParts(
		page,
		account,
		[0, 4, 0].map((volume, index) =>
			encodeAudio(
				`Part ${index + 1}.flac`,
				`sine=d=${LONG_PART_SECONDS - index},volume=${volume}`,
			),
		),
	);
	const recording = await startRecording(page);
	await playInNowPlaying(page, "Part 1");
	await waitUntilNextTrackIsAppended(page);
	return recording;
}

for (const extension of ["flac", "mp3"]) {
	test(`a tone cut into ${extension} tracks plays unbroken while the page is busy`, async ({
		signedInPage: page,
		account,
	}) => {
		await addParts(page, account, cutTone(extension, 3));
		await keepPageBusy(page);
		await expectUnbrokenTone(page, 3);
	});
}

test.describe("with the service worker", () => {
	test.use({ serviceWorkers: "allow" });

	test("downloaded tracks play unbroken with no network", async ({
		signedInPage: page,
		context,
		account,
	}) => {
		await addParts(page, account, cutTone("flac", 2));
		for (const title of ["Part 1", "Part 2"]) {
			await getButton(page, `More options for ${title}`).click();
			await page
				.getByRole("menuitem", { name: "Download", exact: true })
				.click();
		}
		await expect(page.getByRole("img", { name: "Downloaded" })).toHaveCount(
			2,
		);
		await waitForServiceWorker(page);
		await context.setOffline(true);

		await expectUnbrokenTone(page, 2);
	});
});

test("repeat one loops a track without a gap", async ({
	signedInPage: page,
	account,
}) => {
	await addParts(page, account, [
		encodeAudio("Part 1.mp3", `sine=d=${LONG_PART_SECONDS},volume=4`),
	]);
	const { readSamples } = await startRecording(page);
	await playInNowPlaying(page, "Part 1");
	await getButton(page, "Repeat off").click();
	await getButton(page, "Repeat all").click();
	await seekToSecond(page, 30);
	// The element's time runs on across the loop, so a slow poll cannot miss it.
	const getElementSeconds = async () =>
		(await getAudibleOutput(page))?.currentTime ?? 0;
	await expect
		.poll(getElementSeconds, { intervals: [50] })
		.toBeGreaterThan(31);
	const { length: startIndex } = await readSamples();

	await expect.poll(getElementSeconds).toBeGreaterThan(LONG_PART_SECONDS + 1);
	const samples = (await readSamples()).subarray(startIndex);
	expect(measureSound(samples).longestSilenceMs).toBeLessThan(MAX_GAP_MS);
	await expect.poll(() => getPositionSeconds(page)).toBeLessThan(30);
});

test("a track removed from the queue after it was appended never sounds", async ({
	signedInPage: page,
	account,
}) => {
	const { readSamples } = await playBeforeLoudTrack(page, account);
	await getButton(page, "Queue").click();
	await getButton(page, "Reorder Part 2").press("Delete");
	await seekToSecond(page, 30);

	await expectAudible(page, "Part 3");
	expect((await getAudibleOutput(page))?.currentTime).toBeGreaterThan(
		LONG_PART_SECONDS,
	);
	expect(measureSound(await readSamples()).durationMs).toBe(0);
});

test("End of track lets nothing of an appended track sound", async ({
	signedInPage: page,
	account,
}) => {
	const { readSamples } = await playBeforeLoudTrack(page, account);
	await getButton(page, "Sleep timer").click();
	await getButton(page, "End of track").click();
	await seekToSecond(page, 30);

	await expect(getButton(page, "Play")).toBeVisible();
	await expectSilence(page);
	expect(measureSound(await readSamples()).durationMs).toBe(0);
});

test("each track gets its own gain, whether or not it is joined", async ({
	page,
	server,
	account,
}) => {
	const gainsDb = [-6, -8, -20];
	await openSignedIn(page, server, account, "/account");
	await page
		.getByRole("radiogroup", { name: "Volume leveling" })
		.getByRole("radio", { name: "Track" })
		.click();
	await getMainNavigation(page)
		.getByRole("link", { name: "Library" })
		.click();
	await addParts(
		page,
		account,
		gainsDb.map((gainDb, index) =>
			encodeAudio(`Part ${index + 1}.flac`, "sine=d=4", [
				"-metadata",
				`REPLAYGAIN_TRACK_GAIN=${gainDb} dB`,
			]),
		),
	);
	const { listOutputs } = await recordOutputs(page);
	await getButton(page, /^Part 1, /).click();

	for (const [index, gainDb] of gainsDb.entries())
		await expect.poll(listOutputs).toContainEqual(
			expect.objectContaining({
				title: `Part ${index + 1}`,
				volume: expect.closeTo(10 ** (gainDb / 20)),
			}),
		);
});

test("a track with another sample rate starts in its own element", async ({
	signedInPage: page,
	account,
}) => {
	await addParts(page, account, [
		encodeAudio("Part 1.flac", "sine=d=4"),
		encodeAudio("Part 2.flac", "sine=d=30:r=96000"),
	]);
	const { listOutputs } = await recordOutputs(page);
	await getButton(page, /^Part 1, /).click();

	await expectAudible(page, "Part 2");
	const [firstOutput] = await listOutputs();
	expect(firstOutput?.title).toBe("Part 1");
	expect((await getAudibleOutput(page))?.src).not.toBe(firstOutput?.src);
});
