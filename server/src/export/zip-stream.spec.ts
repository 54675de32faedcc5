import { once } from "node:events";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import { expect, it } from "vitest";
import { createZipStream } from "./zip-stream";

function createArchiveOf(content) {
	return createZipStream(Readable.from([{ path: "song.mp3", content }]));
}

it("fails if a file fails midway", async () => {
	async function* readBrokenFile() {
		yield Buffer.alloc(1_000);
		throw new Error("Read failed");
	}
	await expect(
		buffer(createArchiveOf(Readable.from(readBrokenFile()))),
	).rejects.toThrow("Read failed");
});

it("closes the open file when the consumer stops", async () => {
	const content = new Readable({ read: () => undefined });
	content.push(Buffer.alloc(1_000));
	const archive = createArchiveOf(content);
	await once(archive, "data");
	archive.destroy();
	await expect.poll(() => content.destroyed).toBe(true);
});

it("opens files only as fast as the consumer reads", async () => {
	const fileSizeBytes = 100_000;
	const fileCount = 100;
	let openedCount = 0;
	async function* generateEntries() {
		for (; openedCount < fileCount; openedCount++)
			yield {
				path: `${openedCount}.mp3`,
				content: Readable.from(Buffer.alloc(fileSizeBytes)),
			};
	}
	const archive = createZipStream(generateEntries());
	// Without backpressure, this many turns of the event loop would open every file.
	for (let turn = 0; turn < fileCount * 10; turn++) await setImmediate();
	expect(openedCount).toBeLessThan(fileCount / 2);
	await buffer(archive);
	expect(openedCount).toBe(fileCount);
});
