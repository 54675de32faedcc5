import type { FileHandle } from "node:fs/promises";
import type { ServerResponse } from "node:http";
import type { ByteRange } from "../upload/byte-range";

const BUFFER_BYTES = 256 * 1024;
const MAX_FREE_BUFFER_COUNT = 64;

const freeBuffers: Buffer[] = [];

/** Resolves once the socket no longer refers to `chunk`: the kernel has copied it, or the socket is closed. */
function writeChunk(response: ServerResponse, chunk: Buffer): Promise<void> {
	const { socket } = response.req;
	return new Promise((resolve) => {
		if (socket.destroyed) return resolve();
		socket.once("close", resolve);
		response.write(chunk, () => {
			socket.off("close", resolve);
			resolve();
		});
	});
}

/**
 * Copies a range of `file` to `response` through one reused buffer, and stops if the client
 * disconnects. A read stream allocates every chunk, which keeps the garbage collector busy.
 */
export async function writeFileRange(
	response: ServerResponse,
	file: FileHandle,
	{ startOffset, endOffset }: ByteRange,
): Promise<void> {
	const buffer = freeBuffers.pop() ?? Buffer.alloc(BUFFER_BYTES);
	let offset = startOffset;
	while (offset < endOffset && !response.req.socket.destroyed) {
		const length = Math.min(buffer.length, endOffset - offset);
		const { bytesRead } = await file.read(buffer, 0, length, offset);
		if (bytesRead === 0)
			throw new Error(
				`The file ends at ${offset}, before endOffset ${endOffset}`,
			);
		await writeChunk(response, buffer.subarray(0, bytesRead));
		offset += bytesRead;
	}
	if (freeBuffers.length < MAX_FREE_BUFFER_COUNT) freeBuffers.push(buffer);
}
