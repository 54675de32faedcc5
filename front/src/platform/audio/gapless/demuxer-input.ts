import { CustomSource, FLAC, Input, MP3 } from "mediabunny";

/** The demuxer reads forward, and steps back by at most a few MP3 frames. */
const LOOKBEHIND_BYTES = 16 * 1_024;

export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
	const bytes = new Uint8Array(
		parts.reduce((total, { length }) => total + length, 0),
	);
	let offset = 0;
	for (const part of parts) {
		bytes.set(part, offset);
		offset += part.length;
	}
	return bytes;
}

/**
 * Presents `header` and `chunks`, which total `chunkBytes`, to the demuxer as a whole file. It needs
 * the size: on a plain stream, it waits for 64 kB past every MP3 frame, and can drop the last one.
 */
export function createInput(
	header: Uint8Array,
	chunks: AsyncIterator<Uint8Array>,
	chunkBytes: number,
): Input {
	let bytes = header;
	let bytesOffset = 0;

	async function readBytes(start: number, end: number): Promise<Uint8Array> {
		while (bytesOffset + bytes.length < end) {
			const chunk = await chunks.next();
			if (chunk.done)
				throw new Error(`The file ends before offset ${end}.`);
			const keptBytes = bytes.subarray(
				Math.max(0, start - LOOKBEHIND_BYTES - bytesOffset),
			);
			bytesOffset += bytes.length - keptBytes.length;
			bytes = concatenateBytes([keptBytes, chunk.value]);
		}
		if (start < bytesOffset)
			throw new Error(`Offset ${start} is no longer in memory.`);
		return bytes.subarray(start - bytesOffset, end - bytesOffset);
	}

	return new Input({
		formats: [FLAC, MP3],
		source: new CustomSource({
			getSize: () => header.length + chunkBytes,
			read: readBytes,
			maxCacheSize: 0,
		}),
	});
}
