import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { trackDetailSchema, trackFieldsSchema } from "@cratewell/models/track";
import { getFixturePath } from "@cratewell/test/support/fixtures";
import fc from "fast-check";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { readAudioFile } from "./read-audio-file";
import { readCover } from "./read-cover";

const directory = await mkdtemp(join(tmpdir(), "cratewell-"));
afterAll(() => rm(directory, { recursive: true }));
afterEach(() => vi.unstubAllEnvs());

function readFixture(fileName: string) {
	return readAudioFile(getFixturePath(fileName), fileName, 50_000);
}

async function readContent(content: Buffer) {
	const path = join(directory, "audio");
	await writeFile(path, content);
	return readAudioFile(path, "audio.mp3", 50_000);
}

describe("readAudioFile", () => {
	it.each([
		["id3-unsynchronised.mp3", { title: "Out of Sync", artist: "Møller" }],
		["id3-extended-header.mp3", { title: "Extended Play" }],
		["id3v24-plain-lengths.mp3", { title: "After the Cover" }],
		[
			"id3-broken-frame.mp3",
			{ title: "Still Here", artist: "The Remainder" },
		],
		[
			"id3-wrong-encoding.mp3",
			{ title: "Don’t – Stop", artist: "Søren Højby" },
		],
		[
			"user-defined-frames.mp3",
			{
				genre: "Rock",
				composer: "Ames/Bell",
				lyrics: "either / or\nneither",
				replayGain: { trackGainDb: -6.5 },
			},
		],
		[
			"replaygain.mp3",
			{ replayGain: { trackGainDb: -7.45, trackPeak: 0.988 } },
		],
		[
			"sylt-syllables.mp3",
			{ lyrics: "Singing\nalong", lyricTimings: [100, 1000] },
		],
		["apev2-cover.mp3", { artist: "Ada One; Bo Two" }],
		["track-300.m4a", { trackNo: 300, discNo: 256 }],
		["aiff-name-utf8.aiff", { title: "Forêt" }],
	])("reads the tags of %s", async (fileName, fields) => {
		expect(await readFixture(fileName)).toMatchObject({ fields });
	});

	it.each([
		[
			"master-24-96.wav",
			{ codec: "PCM", sampleRate: 96_000, bitDepth: 24 },
		],
		["really-flac.mp3", { format: "flac", playableFormat: "flac" }],
		["adpcm.wav", { format: "wav", playableFormat: "flac" }],
		["replaygain.mp3", { durationMs: 2000 }],
		["joined.mp3", { durationMs: 4064 }],
		["stream-capture.mp3", { durationMs: 1907 }],
		["unfinished-recording.wav", { durationMs: 2000 }],
	])("describes the audio of %s", async (fileName, fields) => {
		expect(await readFixture(fileName)).toMatchObject({ fields });
	});

	it.each([
		["chapters.mp3", "The Hit", 1000],
		["audiobook.m4b", "Encore", 1200],
		["vorbis-chapters.flac", "Encore", 1200],
		["cue-sheet-tag.flac", "Encore", 1200],
		["cue-sheet-block.flac", "Chapter 2", 1200],
	])("reads the chapters of %s", async (fileName, title, startMs) => {
		const { fields } = await readFixture(fileName);
		expect(fields.chapters[1]).toEqual({ title, startMs });
	});

	it.each([
		"apev2-cover.mp3",
		"id3-unsynchronised.mp3",
		"id3v24-plain-lengths.mp3",
	])("reads the whole JPEG cover of %s", async (fileName) => {
		const cover = await readCover(getFixturePath(fileName));
		expect(cover.toString("hex")).toMatch(/^ffd8.*ffd9$/);
	});

	it.each([
		["protected.m4a", /^Unsupported format.*copy-protected/],
		["video.mp4", /^Unsupported format.*video/],
		["ac3.m4a", /^Unsupported format.*AC3/],
		["really-ogg.mp3", /^Unsupported format.*OGG/],
		["header-only.flac", /damaged or missing/],
	])("names the reason for refusing %s", async (fileName, message) => {
		await expect(readFixture(fileName)).rejects.toThrow(message);
	});

	it("requires a playable copy of an MP3 whose first frame browsers cannot find", async () => {
		const audio = await readFile(getFixturePath("stream-capture.mp3"));
		const { fields } = await readContent(
			Buffer.concat([Buffer.alloc(100_000, 1), audio]),
		);
		expect(fields.playableFormat).toBe("flac");
	});

	it.each([
		"vbr-no-xing.mp3",
		"radio capture.aac",
		"png-cover.m4a",
		"fragmented-dash.m4a",
		"flac-lyrics.flac",
		"studio-24-96.wav",
		"float-32.wav",
	])("reads %s without ffmpeg", async (fileName) => {
		vi.stubEnv("PATH", directory);
		const { fields } = await readFixture(fileName);
		expect(fields.playableFormat).toBe(fields.format);
	});

	it("names ffmpeg if a file needs it and it is missing", async () => {
		vi.stubEnv("PATH", directory);
		await expect(readFixture("alac-16.m4a")).rejects.toThrow(/ffmpeg/);
	});

	it("gives valid fields or a refusal for truncated and mutated files", async () => {
		const offsetArbitrary = fc.oneof(fc.nat(64), fc.nat(1_500), fc.nat());
		const property = fc.asyncProperty(
			fc.constantFrom(...(await readdir(getFixturePath("")))),
			fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { maxLength: 8 }),
			fc.option(offsetArbitrary, { nil: undefined, freq: 2 }),
			async (fileName, mutations, endOffset) => {
				const content = await readFile(getFixturePath(fileName));
				for (const [offset, byte] of mutations)
					content[offset % content.length] = byte;
				const result = await readContent(
					content.subarray(0, endOffset),
				).catch((error) => error);
				if (result instanceof Error) {
					expect(result.code, result.stack).toMatch(
						/^(unsupported_format|unreadable_audio)$/,
					);
				} else {
					expect(
						trackDetailSchema.partial().safeParse(result.fields)
							.error,
					).toBeUndefined();
					expect(
						trackFieldsSchema.partial().safeParse(result.fields)
							.error,
					).toBeUndefined();
				}
			},
		);
		await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
	});
});
