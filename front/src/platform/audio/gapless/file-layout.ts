import type { RangeReader } from "./range-reader";

const ID3_HEADER_BYTES = 10;

export interface SeekPoint {
	offset: number;
	/** The track time of the first frame at or after `offset`. Negative within the encoder delay. */
	timeSeconds: number;
}

/** Locates the audio in a file. The demuxer cannot: it only reads a file from its start. */
export interface FileLayout {
	/** The bytes that the demuxer needs before the first frame. */
	header: Uint8Array;
	/** The silence that the encoder added to fill the last frames. */
	paddingSeconds: number;
	/** Returns a point at or shortly before `timeSeconds`. */
	findSeekPoint(reader: RangeReader, timeSeconds: number): Promise<SeekPoint>;
}

/** Maps each byte to one character, so string indexes are byte indexes. */
export function decodeLatin1(bytes: Uint8Array): string {
	return new TextDecoder("latin1").decode(bytes);
}

export function createView(bytes: Uint8Array): DataView {
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns the offset after the ID3v2 tags at `offset`, without downloading their covers. */
export async function skipId3Tags(
	reader: RangeReader,
	offset = 0,
): Promise<number> {
	const bytes = await reader.readBlock(offset, ID3_HEADER_BYTES);
	if (decodeLatin1(bytes.subarray(0, 3)) !== "ID3") return offset;
	const tagBytes = bytes
		.subarray(6, ID3_HEADER_BYTES)
		.reduce((size, byte) => size * 128 + byte, 0);
	return skipId3Tags(reader, offset + ID3_HEADER_BYTES + tagBytes);
}
