import type { Chapter } from "@cratewell/models/track";
import type { Container } from "../audio/container";
import { type FileReader, readBytes } from "../audio/file-reader";

// The layout is in RFC 9639, section 8.7.
const CUESHEET_BLOCK_TYPE = 5;
const LAST_BLOCK_FLAG = 0x80;
const FIRST_TRACK_OFFSET = 396;
const TRACK_BYTES = 36;
const INDEX_POINT_BYTES = 12;
const MAX_BLOCK_COUNT = 256;

async function findCueBlock(
	reader: FileReader,
	startOffset: number,
): Promise<Buffer | null> {
	let position = startOffset + "fLaC".length;
	for (let index = 0; index < MAX_BLOCK_COUNT; index++) {
		const header = await readBytes(reader, position, 4);
		if (header.length < 4) break;
		const flagAndType = header.readUInt8(0);
		const length = header.readUIntBE(1, 3);
		if ((flagAndType & ~LAST_BLOCK_FLAG) === CUESHEET_BLOCK_TYPE)
			return readBytes(reader, position + header.length, length);
		if (flagAndType & LAST_BLOCK_FLAG) break;
		position += header.length + length;
	}
	return null;
}

/** Reads the untitled tracks of a FLAC file's binary cue sheet, which music-metadata skips. */
export async function readFlacCueBlock(
	reader: FileReader,
	container: Container,
	sampleRate: number | null,
): Promise<Chapter[]> {
	if (container.type !== "flac" || !sampleRate) return [];
	const block = await findCueBlock(reader, container.startOffset);
	const chapters: Chapter[] = [];
	let offset = FIRST_TRACK_OFFSET;
	while (block && offset + TRACK_BYTES <= block.length) {
		const trackSample = block.readBigUInt64BE(offset);
		const pointCount = block.readUInt8(offset + TRACK_BYTES - 1);
		offset += TRACK_BYTES;
		const endOffset = Math.min(
			offset + pointCount * INDEX_POINT_BYTES,
			block.length,
		);
		for (
			;
			offset + INDEX_POINT_BYTES <= endOffset;
			offset += INDEX_POINT_BYTES
		) {
			// Index point 0 is the pregap. The track starts at index point 1.
			if (block.readUInt8(offset + 8) !== 1) continue;
			const startSample = Number(
				trackSample + block.readBigUInt64BE(offset),
			);
			chapters.push({
				title: "",
				startMs: (startSample / sampleRate) * 1000,
			});
		}
	}
	return chapters;
}
