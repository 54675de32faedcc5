import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { TrackFields } from "@cratewell/models/track";
import { test } from "@playwright/test";
import { memoize } from "es-toolkit";
import type { TestAccount } from "../../support/accounts";
import { uploadTrack } from "../../support/fixtures";
import { createWavHeader, uploadContent } from "../../support/uploads";

const SAMPLE_RATE = 8_000;
const BYTES_PER_FRAME = 4;

/** One second of a sine tone. With a whole `frequency`, the seconds join without a click. */
const createToneSecond = memoize((frequency: number) => {
	const samples = new Int16Array(SAMPLE_RATE * 2);
	for (let frame = 0; frame < SAMPLE_RATE; frame++) {
		const phase = (2 * Math.PI * frequency * frame) / SAMPLE_RATE;
		samples.fill(8_000 * Math.sin(phase), frame * 2, frame * 2 + 2);
	}
	return new Uint8Array(samples.buffer);
});

/** A WAV file of a sine tone whose frequency is `getFrequency(second)` during each second. */
export function createToneFile(
	durationSeconds: number,
	getFrequency: (second: number) => number,
) {
	const samples = Buffer.concat(
		Array.from({ length: durationSeconds }, (_, second) =>
			createToneSecond(getFrequency(second)),
		),
	);
	const header = createWavHeader(44 + samples.byteLength);
	header.writeUInt32LE(SAMPLE_RATE, 24);
	header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_FRAME, 28);
	return Buffer.concat([header, samples]);
}

/** Uploads `content` as a track by "Tones", and returns its id. */
export async function addTrack(
	account: TestAccount,
	content: Buffer<ArrayBuffer>,
	fields: Partial<TrackFields>,
) {
	const { id } = await uploadContent(account, content);
	await account.api.library.editTrack(id, {
		artist: "Tones",
		album: "Test Tones",
		...fields,
		editedAt: new Date().toISOString(),
	});
	return id;
}

/** Adds the tracks "Song 1" to "Song N". */
export function addSongs(
	account: TestAccount,
	songCount: number,
	durationSeconds = 100,
) {
	return Promise.all(
		Array.from({ length: songCount }, (_, index) =>
			addTrack(
				account,
				createToneFile(durationSeconds, () => 300 + 20 * index),
				{
					title: `Song ${index + 1}`,
					trackNo: index + 1,
				},
			),
		),
	);
}

/** Uploads a silent FLAC file with these Vorbis comments. Even hours of it are small. */
export async function addSilentFlac(
	account: TestAccount,
	durationSeconds: number,
	tags: { title: string } & Record<string, string>,
) {
	const path = test.info().outputPath(`${tags.title}.flac`);
	const tagArguments = Object.entries({ artist: "Tones", ...tags }).flatMap(
		([name, value]) => ["-metadata", `${name}=${value}`],
	);
	await promisify(execFile)("ffmpeg", [
		...["-f", "lavfi", "-i", `anullsrc=r=${SAMPLE_RATE}:cl=mono:n=46080`],
		...[
			"-t",
			String(durationSeconds),
			"-frame_size",
			"4608",
			...tagArguments,
			path,
		],
	]);
	return uploadTrack(account, path);
}
