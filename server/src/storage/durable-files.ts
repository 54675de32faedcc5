import { createWriteStream } from "node:fs";
import { mkdir, open, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import type { ObjectContent } from "./storage";

const WRITE_BUFFER_BYTES = 4 * 1024 * 1024;
const SYNC_INTERVAL_BYTES = 64 * 1024 * 1024;

/** Flushes a file or a directory to the disk. */
export async function syncPath(path: string): Promise<void> {
	const handle = await open(path);
	await handle.sync().finally(() => handle.close());
}

/** A new directory survives a power failure only once its parent is synced. */
export async function createDirectory(path: string): Promise<void> {
	const topCreatedPath = await mkdir(path, { recursive: true });
	if (!topCreatedPath) return;
	for (
		let child = path;
		child.startsWith(topCreatedPath);
		child = dirname(child)
	)
		await syncPath(dirname(child));
}

/** Has the disk work while later chunks arrive, which keeps a large file's last sync short. */
async function* syncInBackground(
	path: string,
	chunks: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
	let unsyncedBytes = 0;
	let sync = Promise.resolve();
	for await (const chunk of chunks) {
		yield chunk;
		unsyncedBytes += chunk.length;
		if (unsyncedBytes < SYNC_INTERVAL_BYTES) continue;
		unsyncedBytes = 0;
		sync = sync.then(() => syncPath(path));
		// A failure is thrown below. Until then it must not count as unhandled.
		sync.catch(() => undefined);
	}
	await sync;
}

/** Resolves once the file's content is on the disk. Its directory entry needs `syncPath`. */
export function writeSyncedFile(
	path: string,
	content: ObjectContent,
): Promise<void> {
	if (Buffer.isBuffer(content))
		return writeFile(path, content, { flush: true });
	return pipeline(
		syncInBackground(path, content),
		createWriteStream(path, {
			flush: true,
			highWaterMark: WRITE_BUFFER_BYTES,
		}),
	);
}
