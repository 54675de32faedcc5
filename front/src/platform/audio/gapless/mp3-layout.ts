import {
	SEEK_TABLE_INTERVAL_SECONDS,
	type SeekTable,
} from "@cratewell/models/stream";
import { type FileLayout, type SeekPoint, skipId3Tags } from "./file-layout";
import type { RangeReader } from "./range-reader";
import { parseXingHeader, XING_SEARCH_BYTES } from "./xing-header";

/** A frame's data may begin in earlier frames, so reading starts at least this long before the target. */
const PREROLL_SECONDS = 0.3;
/** Without a table entry this close to the target, the read fails and the browser's own player seeks. */
const MAX_SKIPPED_SECONDS = 30;

export async function readMp3Layout(
	reader: RangeReader,
	durationSeconds: number,
	seekTable: SeekTable = [],
): Promise<FileLayout> {
	const offset = await skipId3Tags(reader);
	const bytes = await reader.readBlock(offset, XING_SEARCH_BYTES);
	const xing = parseXingHeader(bytes, durationSeconds);
	const start = { offset, timeSeconds: -(xing?.delaySeconds ?? 0) };
	return {
		header: new Uint8Array(),
		paddingSeconds: xing?.paddingSeconds ?? 0,
		async findSeekPoint(_reader, timeSeconds) {
			const point =
				findTableEntry(seekTable, timeSeconds - PREROLL_SECONDS) ??
				start;
			if (timeSeconds - point.timeSeconds > MAX_SKIPPED_SECONDS)
				throw new Error(`The seek table ends before ${timeSeconds} s.`);
			return point;
		},
	};
}

/** Returns the last entry at or before `timeSeconds`. Frames carry no time, so only the table can locate one. */
function findTableEntry(
	seekTable: SeekTable,
	timeSeconds: number,
): SeekPoint | null {
	const intervalCount = Math.min(
		Math.floor(timeSeconds / SEEK_TABLE_INTERVAL_SECONDS),
		seekTable.length,
	);
	const offset = seekTable[intervalCount - 1];
	if (offset === undefined) return null;
	return { offset, timeSeconds: intervalCount * SEEK_TABLE_INTERVAL_SECONDS };
}
