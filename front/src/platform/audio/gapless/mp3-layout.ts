import {
	createView,
	decodeLatin1,
	type FileLayout,
	type SeekPoint,
	skipId3Tags,
} from "./file-layout";
import type { RangeReader } from "./range-reader";
import {
	parseXingHeader,
	XING_SEARCH_BYTES,
	type XingHeader,
} from "./xing-header";

/** A frame's data may begin in earlier frames, so reading starts this long before the target. */
const PREROLL_SECONDS = 0.3;
const APE_FOOTER_BYTES = 32;
const ID3V1_BYTES = 128;

interface Mp3Stream {
	audioOffset: number;
	durationSeconds: number;
	xing: XingHeader | null;
}

export async function readMp3Layout(
	reader: RangeReader,
	durationSeconds: number,
): Promise<FileLayout> {
	const audioOffset = await skipId3Tags(reader);
	const bytes = await reader.readBlock(audioOffset, XING_SEARCH_BYTES);
	const xing = parseXingHeader(bytes, durationSeconds);
	const stream = { audioOffset, durationSeconds, xing };
	return {
		header: new Uint8Array(),
		paddingSeconds: xing?.paddingSeconds ?? 0,
		findSeekPoint: (seekReader, timeSeconds) =>
			estimateSeekPoint(seekReader, stream, timeSeconds),
	};
}

/** Frames carry no time. Like the browser's own player, this maps time to bytes by proportion or by the Xing table. */
async function estimateSeekPoint(
	reader: RangeReader,
	{ audioOffset, durationSeconds, xing }: Mp3Stream,
	targetSeconds: number,
): Promise<SeekPoint> {
	let timeFraction = (targetSeconds - PREROLL_SECONDS) / durationSeconds;
	let byteFraction = timeFraction;
	if (xing?.seekTable) {
		const percent = Math.floor(timeFraction * 100);
		timeFraction = percent / 100;
		// Entries are rounded down, so the middle of the step halves the worst error.
		byteFraction = ((xing.seekTable[percent] ?? 0) + 0.5) / 256;
	}
	if (timeFraction <= 0)
		return { offset: audioOffset, timeSeconds: -(xing?.delaySeconds ?? 0) };
	const audioBytes =
		xing?.audioBytes ?? (await findAudioEnd(reader)) - audioOffset;
	return {
		offset: audioOffset + Math.floor(byteFraction * audioBytes),
		timeSeconds: timeFraction * durationSeconds,
	};
}

/** Returns the offset of a trailing APE tag, which may hold a cover, or else the file's size. */
async function findAudioEnd(reader: RangeReader): Promise<number> {
	const tailBytes = APE_FOOTER_BYTES + ID3V1_BYTES;
	const tailOffset = reader.sizeBytes - tailBytes;
	const tail = await reader.readBlock(tailOffset, tailBytes);
	const footerIndex = decodeLatin1(tail).lastIndexOf("APETAGEX");
	if (footerIndex < 0) return reader.sizeBytes;
	const tagBytes = createView(tail).getUint32(footerIndex + 12, true);
	return tailOffset + footerIndex + APE_FOOTER_BYTES - tagBytes;
}
