import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";

/** Returns the content of each file in `archive` by its path. Rejects unsafe paths. */
export async function unzipArchive(
	archive: Buffer,
): Promise<Record<string, Buffer>> {
	const zipFile = await yauzl.fromBufferPromise(archive, {
		strictFileNames: true,
	});
	const files: Record<string, Buffer> = {};
	for await (const entry of zipFile.eachEntry())
		files[entry.fileName] = await buffer(
			await zipFile.openReadStreamPromise(entry),
		);
	return files;
}
