import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, type Page, test } from "@playwright/test";
import type { TestAccount } from "../../support/accounts";
import { uploadTrack } from "../../support/fixtures";
import { getButton } from "./player";

/** Not a whole number of MP3 or FLAC frames, so every part ends inside a frame. */
const PART_SAMPLE_COUNT = 176_411;
export const PART_DURATION_MS = PART_SAMPLE_COUNT / 44.1;

/** Encodes an FFmpeg filter graph to a file whose name, without its extension, becomes the title. */
export async function encodeAudio(
	fileName: string,
	filterGraph: string,
	options: string[] = [],
) {
	const path = test.info().outputPath(fileName);
	await promisify(execFile)("ffmpeg", [
		"-f",
		"lavfi",
		"-i",
		filterGraph,
		...options,
		path,
	]);
	return path;
}

/** Adds up the frames, so the result holds without a length in the file's header. */
export async function measureDurationSeconds(path: string) {
	const { stdout } = await promisify(execFile)("ffprobe", [
		...["-show_entries", "packet=duration_time", "-of", "csv=p=0"],
		path,
	]);
	return stdout.split("\n").reduce((total, line) => total + Number(line), 0);
}

/** Uploads files named "Part N", and waits until the page lists them. */
export async function addParts(
	page: Page,
	account: TestAccount,
	paths: (string | Promise<string>)[],
) {
	await Promise.all(
		paths.map(async (path) => uploadTrack(account, await path)),
	);
	await expect(getButton(page, /^Part \d, /)).toHaveCount(paths.length);
}

/** Cuts one continuous tone into the files "Part 1" to "Part N". */
export function cutTone(extension: string, partCount: number) {
	return Array.from({ length: partCount }, (_, index) =>
		encodeAudio(
			`Part ${index + 1}.${extension}`,
			`sine=440,volume=4,atrim=start_sample=${index * PART_SAMPLE_COUNT}:end_sample=${(index + 1) * PART_SAMPLE_COUNT},asetpts=N/SR/TB`,
		),
	);
}
