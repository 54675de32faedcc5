import { BYTES_PER_MB } from "@cratewell/models/limits";
import {
	fromFile,
	type IRandomAccessTokenizer,
	ReadAheadTokenizer,
} from "strtok3";

export type FileReader = IRandomAccessTokenizer;

/** Bounds the memory that a length field in a file can claim. */
export const MAX_READ_BYTES = 64 * BYTES_PER_MB;
const READ_AHEAD_BYTES = 256 * 1024;

export async function withFileReader<Result>(
	path: string,
	readFile: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
	const file = await fromFile(path, { maxBufferSize: MAX_READ_BYTES });
	try {
		return await readFile(
			new ReadAheadTokenizer(file, {
				maxBufferSize: MAX_READ_BYTES,
				windowSize: READ_AHEAD_BYTES,
			}),
		);
	} finally {
		await file.close();
	}
}

/** Returns fewer than `length` bytes at the end of the file. */
export async function readBytes(
	reader: FileReader,
	position: number,
	length: number,
): Promise<Buffer> {
	const remainingLength = Math.max(reader.fileInfo.size - position, 0);
	const bytes = Buffer.alloc(Math.min(length, remainingLength));
	await reader.peekBuffer(bytes, { position });
	return bytes;
}
