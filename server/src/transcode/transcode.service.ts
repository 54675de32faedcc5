import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { LIMITS } from "@cratewell/models/limits";
import { SMALL_COPY_BITRATE } from "@cratewell/models/small-copy";
import type { Track } from "@cratewell/models/track";
import { Injectable } from "@nestjs/common";
import type { AudioCopyRow } from "../database/schema/audio-copies";
import { ApiException } from "../exceptions/api.exception";
import { hashContent } from "../storage/hash-content";
import { Storage } from "../storage/storage";
import { withTemporaryDirectory } from "../storage/temporary-directory";
import {
	type FfmpegInput,
	MIN_PLAYABLE_SAMPLE_RATE,
	runFfmpeg,
} from "./ffmpeg";

const BASE_TIMEOUT_MS = 120_000;
const MAX_TIMEOUT_MS = 3_600_000;
/** Stops a damaged header from making a copy that fills the disk. */
const MAX_COPY_BYTES = 2 * LIMITS.audioFileBytes;
/** The slowest conversion that is waited for, as a multiple of real time. */
const MIN_SPEED = 4;

const ENCODER_ARGUMENTS: Record<AudioCopyRow["copy"], string[][]> = {
	playable: [["-f", "flac"]],
	small: [
		[
			"-filter:a",
			"aformat=sample_rates=44100|48000:channel_layouts=mono|stereo",
		],
		["-codec:a", "aac"],
		["-aac_coder", "fast"],
		["-b:a", String(SMALL_COPY_BITRATE)],
		// With the index first, a player seeks without reading the end of the file.
		["-movflags", "+faststart"],
		["-f", "ipod"],
	],
};

export type ConvertedAudio = Pick<AudioCopyRow, "copy" | "fileKey"> & {
	sizeBytes: number;
	contentHash: string;
};

@Injectable()
export class TranscodeService {
	constructor(private readonly storage: Storage) {}

	/** Converts the first audio stream of `input`, and stores the result under `fileKey`. */
	convertAudio(
		input: FfmpegInput & Pick<Track, "durationMs" | "sampleRate">,
		{ copy, fileKey }: Pick<AudioCopyRow, "copy" | "fileKey">,
		signal: AbortSignal,
	): Promise<ConvertedAudio> {
		const needsResampling =
			input.sampleRate !== null &&
			input.sampleRate < MIN_PLAYABLE_SAMPLE_RATE;
		const outputArguments = [
			["-map", "0:a:0"],
			["-map_metadata", "-1"],
			["-map_chapters", "-1"],
			...ENCODER_ARGUMENTS[copy],
			needsResampling ? ["-ar", String(MIN_PLAYABLE_SAMPLE_RATE)] : [],
			["-fs", String(MAX_COPY_BYTES)],
			["-nostdin"],
		].flat();
		// Not a pipe: both muxers seek back to complete their header.
		return withTemporaryDirectory(async (directory) => {
			const outputPath = join(directory, "output");
			outputArguments.push(`file:${outputPath}`);
			await runFfmpeg("ffmpeg", input, outputArguments, {
				timeout: Math.min(
					BASE_TIMEOUT_MS + Math.round(input.durationMs / MIN_SPEED),
					MAX_TIMEOUT_MS,
				),
				signal,
			});
			const { size } = await stat(outputPath);
			if (size >= MAX_COPY_BYTES)
				throw new ApiException(
					"file_too_large",
					"This file would be over 4 GB once converted for playback.",
				);
			const contentHash = await hashContent(createReadStream(outputPath));
			await this.storage.writeObject(
				fileKey,
				createReadStream(outputPath),
			);
			return { copy, fileKey, sizeBytes: size, contentHash };
		});
	}
}
