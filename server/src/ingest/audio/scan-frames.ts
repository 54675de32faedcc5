import {
	MAX_SEEK_TABLE_SECONDS,
	SEEK_TABLE_INTERVAL_SECONDS,
	type SeekTable,
} from "@cratewell/models/stream";
import { UnsupportedFormatException } from "../ingest.exceptions";
import type { AudioStream } from "./audio-stream";
import { type FileReader, readBytes } from "./file-reader";
import {
	countSilentSamples,
	type FrameHeader,
	parseFrameHeader,
} from "./frame-header";

const BLOCK_BYTES = 1024 * 1024;
/** Holds the frames that confirm a header at the end of a block. */
const LOOKAHEAD_BYTES = 32 * 1024;
/** The scan ends after this many bytes without a frame. */
const MAX_GAP_BYTES = 16 * BLOCK_BYTES;
/** Any data has bytes that look like one header, but only audio has this many in a row. */
const CONFIRMING_FRAME_COUNT = 3;
/** Browsers search this far for the first frame. */
const MAX_PLAYABLE_LEADING_BYTES = 64 * 1024;

function isSameStream(
	frame: FrameHeader,
	other: FrameHeader | null,
): other is FrameHeader {
	return (
		frame.format === other?.format && frame.sampleRate === other.sampleRate
	);
}

function startsFrameSequence(
	block: Buffer,
	offset: number,
	firstFrame: FrameHeader,
): boolean {
	let nextOffset = offset + firstFrame.byteLength;
	for (let count = 1; count < CONFIRMING_FRAME_COUNT; count++) {
		const frame = parseFrameHeader(block, nextOffset);
		if (!isSameStream(firstFrame, frame)) return false;
		nextOffset += frame.byteLength;
	}
	return true;
}

function needsSeekPoint(seekTable: SeekTable, timeSeconds: number): boolean {
	const nextSeconds = (seekTable.length + 1) * SEEK_TABLE_INTERVAL_SECONDS;
	return nextSeconds <= Math.min(timeSeconds, MAX_SEEK_TABLE_SECONDS);
}

/**
 * Describes an MP3 or raw AAC file by counting its frames. music-metadata finds a stream in any
 * data, and its duration is wrong where the Xing header is missing, or stale after a cut or a join.
 */
export async function scanFrames(
	reader: FileReader,
	startOffset: number,
): Promise<AudioStream> {
	const seekTable: SeekTable = [];
	let lastFrame: FrameHeader | null = null;
	let durationSeconds = 0;
	let silentSeconds = 0;
	let audioBytes = 0;
	let gapBytes = 0;
	let leadingBytes = 0;
	let position = startOffset;
	while (position < reader.fileInfo.size && gapBytes < MAX_GAP_BYTES) {
		const block = await readBytes(
			reader,
			position,
			BLOCK_BYTES + LOOKAHEAD_BYTES,
		);
		let offset = 0;
		while (offset < Math.min(block.length, BLOCK_BYTES)) {
			const frame = parseFrameHeader(block, offset);
			const isContinuation =
				frame && gapBytes === 0 && isSameStream(frame, lastFrame);
			if (
				frame &&
				(isContinuation || startsFrameSequence(block, offset, frame))
			) {
				if (!lastFrame) {
					leadingBytes = gapBytes;
					silentSeconds =
						countSilentSamples(frame, block.subarray(offset)) /
						frame.sampleRate;
				}
				if (needsSeekPoint(seekTable, durationSeconds))
					seekTable.push(position + offset);
				lastFrame = frame;
				durationSeconds += frame.sampleCount / frame.sampleRate;
				audioBytes += frame.byteLength;
				offset += frame.byteLength;
				gapBytes = 0;
			} else {
				offset++;
				gapBytes++;
			}
		}
		position += offset;
	}
	if (!lastFrame)
		throw new UnsupportedFormatException(
			"this file holds no MP3, AAC, ALAC, FLAC, WAV or AIFF audio",
		);
	const { format, sampleRate, channelCount } = lastFrame;
	const playableFormat =
		leadingBytes < MAX_PLAYABLE_LEADING_BYTES ? format : "flac";
	const hasSeekTable = playableFormat === "mp3" && seekTable.length > 0;
	return {
		format,
		playableFormat,
		codec: format.toUpperCase(),
		durationMs: (durationSeconds - silentSeconds) * 1000,
		sampleRate,
		bitDepth: null,
		channelCount,
		bitrate: (audioBytes * 8) / durationSeconds,
		seekTable: hasSeekTable ? seekTable : undefined,
	};
}
