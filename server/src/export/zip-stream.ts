import { once } from "node:events";
import { addAbortSignal, type Readable } from "node:stream";
import { ZipArchive } from "archiver";

export interface ZipEntry {
	path: string;
	content: Readable;
	modifiedAt?: Date;
}

/**
 * Pulls one entry at a time, as fast as the consumer reads. Any failure destroys the stream,
 * so that a partial archive never ends like a complete one.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
	// Audio barely compresses.
	const archive = new ZipArchive({ store: true });
	const controller = new AbortController();
	const { signal } = controller;
	const destroyArchive = (error: Error) => archive.destroy(error);
	archive.once("close", () => controller.abort());

	async function appendEntries(): Promise<void> {
		for await (const { path, content, modifiedAt } of entries) {
			// archiver neither forwards a source's errors nor closes it.
			addAbortSignal(signal, content).on("error", destroyArchive);
			archive.append(content, { name: path, date: modifiedAt });
			await once(archive, "entry", { signal });
		}
		await archive.finalize();
	}

	appendEntries().catch(destroyArchive);
	return archive;
}
