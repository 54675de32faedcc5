import { randomBytes } from "node:crypto";
import { readFile, stat, writeFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { TestAccount } from "../support/accounts";
import {
	addParts,
	encodeAudio,
	measureDurationSeconds,
} from "./support/encoded-audio";
import { expect, test } from "./support/fixtures";
import { measureFirstPitch } from "./support/pitch";
import {
	expectAudible,
	expectSilence,
	expectSoundFrom,
	getAudibleOutput,
	getButton,
	getPositionSeconds,
	getScrubber,
	playInNowPlaying,
	seekToSecond,
} from "./support/player";

/** The pitch is 300 Hz at second 60, and 100 Hz more for each second of distance from it. */
const CLOCK_GRAPH = "aevalsrc=0.5*sin(2*PI*(300+100*abs(round(t)-60))*t):d=70";
/** As 24-bit FLAC, 63 seconds of it take 36 MB: three times the source buffer's quota. */
const NOISE_GRAPH =
	"anoisesrc=d=63:r=96000:seed=1[a];anoisesrc=d=63:r=96000:seed=2[b];[a][b]amerge";

async function editFile(path: string, edit: (content: Buffer) => Buffer) {
	await writeFile(path, edit(await readFile(path)));
	return path;
}

function appendApeCover(content: Buffer) {
	const cover = randomBytes(500_000);
	const itemHeader = Buffer.from("........Cover Art (Front)\0");
	itemHeader.writeUInt32LE(cover.length, 0);
	itemHeader.writeUInt32LE(2, 4);
	const footer = Buffer.alloc(32);
	footer.write("APETAGEX");
	footer.writeUInt32LE(2_000, 8);
	footer.writeUInt32LE(itemHeader.length + cover.length + footer.length, 12);
	footer.writeUInt32LE(1, 16);
	return Buffer.concat([content, itemHeader, cover, footer]);
}

/**
 * Joins 90 minutes of noise, a tone and 90 minutes of silence, which takes far fewer bytes.
 * The tone's pitch is 300 Hz at `middleSecond`, and 100 Hz more for each second of distance from it.
 */
async function createThreeHourMp3() {
	const options = "-ar 8000 -q:a 6 -write_xing 0 -id3v2_version 0".split(" ");
	const repeatCount = 90;
	const noisePath = await encodeAudio("noise.mp3", "anoisesrc=d=60", options);
	const silencePath = await encodeAudio(
		"silence.mp3",
		"anullsrc=d=60:cl=mono",
		options,
	);
	const toneStartSeconds =
		repeatCount * (await measureDurationSeconds(noisePath));
	const middleSecond = Math.round(toneStartSeconds) + 10;
	const tonePath = await encodeAudio(
		"tone.mp3",
		`aevalsrc=0.5*sin(2*PI*(300+100*abs(round(t+${toneStartSeconds})-${middleSecond}))*t):d=20`,
		options,
	);
	const path = test.info().outputPath("Part 1.mp3");
	await writeFile(path, [
		...Array(repeatCount).fill(await readFile(noisePath)),
		await readFile(tonePath),
		...Array(repeatCount).fill(await readFile(silencePath)),
	]);
	return { path, middleSecond };
}

function waitUntilBuffered(page: Page) {
	return page.waitForFunction(
		() =>
			document.querySelector("audio")?.readyState ===
			HTMLMediaElement.HAVE_ENOUGH_DATA,
	);
}

async function playHighResolutionTrack(page: Page, account: TestAccount) {
	await addParts(page, account, [
		encodeAudio("Part 1.flac", NOISE_GRAPH, ["-compression_level", "0"]),
		encodeAudio("Part 2.flac", "sine=d=30:r=96000", ["-ac", "2"]),
	]);
	await playInNowPlaying(page, "Part 1");
}

for (const { description, fileName, options, edit } of [
	{
		description: "a FLAC with no length in its header",
		fileName: "Part 1.flac",
		options: ["-seekable", "0"],
	},
	{
		description: "a VBR MP3",
		fileName: "Part 1.mp3",
		options: ["-q:a", "0"],
	},
	{
		description: "an MP3 with large ID3 and APE tags and no Xing header",
		fileName: "Part 1.mp3",
		options: ["-write_xing", "0", "-metadata_header_padding", "500000"],
		edit: appendApeCover,
	},
]) {
	test(`${description} seeks to the exact second`, async ({
		signedInPage: page,
		account,
	}) => {
		const path = await encodeAudio(fileName, CLOCK_GRAPH, options);
		const { size: audioEndOffset } = await stat(path);
		await addParts(page, account, [edit ? editFile(path, edit) : path]);
		// The first read of audio never finishes, so the target must be found in the file.
		await page.route("**/api/audio/**", async (route) => {
			const [start = 0, end = 0] = (
				route.request().headers().range?.match(/\d+/g) ?? []
			).map(Number);
			if (end - start < 40_000 || start > 0.6 * audioEndOffset)
				await route.continue();
		});
		await getButton(page, /^Part 1, /).click();
		await getButton(page, /^Open Now Playing/).click();
		await getButton(page, "Minimize player").hover();
		await getButton(page, "Pause").click();
		await seekToSecond(page, 60);
		await waitUntilBuffered(page);

		const pitch = await measureFirstPitch(page, () =>
			getButton(page, "Play").click(),
		);
		expect(Math.abs(pitch - 300)).toBeLessThan(50);
		expect((await getAudibleOutput(page))?.src).toMatch(/^blob:/);
	});
}

test("a three-hour VBR MP3 with no Xing header seeks to the exact second", async ({
	signedInPage: page,
	account,
}) => {
	const { path, middleSecond } = await createThreeHourMp3();
	await addParts(page, account, [path]);
	await playInNowPlaying(page, "Part 1");
	await getButton(page, "Pause").click();
	await getScrubber(page).click();
	await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(3_600);
	const distanceSeconds = middleSecond - (await getPositionSeconds(page));
	for (let count = 0; count < Math.abs(distanceSeconds); count++)
		await getScrubber(page).press(
			distanceSeconds > 0 ? "ArrowRight" : "ArrowLeft",
		);
	await waitUntilBuffered(page);

	const pitch = await measureFirstPitch(page, () =>
		getButton(page, "Play").click(),
	);
	expect(Math.abs(pitch - 300)).toBeLessThan(50);
});

test("a far seek in a 24/96 FLAC skips the bytes between, and the next track still joins", async ({
	signedInPage: page,
	account,
}) => {
	const offsets: number[] = [];
	page.on("request", (request) =>
		offsets.push(Number(request.headers().range?.match(/\d+/))),
	);
	await playHighResolutionTrack(page, account);
	await getButton(page, "Pause").click();
	await getScrubber(page).press("End");
	for (let count = 0; count < 3; count++)
		await page.keyboard.press("ArrowLeft");
	await getButton(page, "Play").click();

	await expectAudible(page, "Part 2");
	expect((await getAudibleOutput(page))?.currentTime).toBeGreaterThan(63);
	expect(offsets.filter((offset) => offset > 20e6 && offset < 30e6)).toEqual(
		[],
	);
});

test("an expired link is renewed at the same position", async ({
	signedInPage: page,
	account,
}) => {
	const firstRequest = page.waitForRequest("**/api/audio/**", { timeout: 0 });
	await playHighResolutionTrack(page, account);
	const expiredUrl = (await firstRequest).url();
	// Links that are signed within the same second are identical.
	await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(0);
	await page.route(
		({ href }) => href === expiredUrl,
		(route) => route.fulfill({ status: 403 }),
	);

	await expectSoundFrom(page, 31, () => getScrubber(page).click());
	expect((await getAudibleOutput(page))?.src).toMatch(/^blob:/);
});

test("a seek with no network holds its position, and plays when the network returns", async ({
	signedInPage: page,
	context,
	account,
}) => {
	await playHighResolutionTrack(page, account);
	await context.setOffline(true);
	await seekToSecond(page, 30);
	await expectSilence(page);

	await expectSoundFrom(page, 30, () => context.setOffline(false));
});

test("a failed request is repeated while the buffered audio plays on", async ({
	signedInPage: page,
	account,
}) => {
	await playHighResolutionTrack(page, account);
	await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(1);
	const outputBefore = await getAudibleOutput(page);
	const failure = page.waitForEvent("requestfailed", (request) =>
		request.url().includes("/api/audio/"),
	);
	await page.route("**/api/audio/**", (route) => route.abort(), { times: 1 });
	const { range } = (await failure).headers();

	await page.waitForResponse(
		(response) => response.request().headers().range === range,
	);
	expect((await getAudibleOutput(page))?.src).toBe(outputBefore?.src);
});

test("a file that the demuxer cannot finish plays on from its URL", async ({
	signedInPage: page,
	account,
}) => {
	const path = await encodeAudio("Part 1.mp3", "sine=d=60");
	await addParts(page, account, [
		editFile(path, (content) => content.fill(0, 40_000, 140_000)),
	]);
	await playInNowPlaying(page, "Part 1");

	await expect
		.poll(() => getAudibleOutput(page))
		.toMatchObject({
			title: "Part 1",
			src: expect.stringContaining("/api/audio/"),
		});
});
