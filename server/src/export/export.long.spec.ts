import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { appendFile, truncate } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { signUp } from "@cratewell/test/support/accounts";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import { expect, it } from "vitest";
import yauzl from "yauzl";
import { Storage } from "../storage/storage";
import { getAudioKey } from "../storage/storage-keys";

const FILE_SIZE_BYTES = 1_450_000_000;
const server = useTestServer();

async function hashStream(stream) {
	const hash = createHash("sha256");
	for await (const chunk of stream) hash.update(chunk);
	return hash.digest("hex");
}

/** Writes a sparse file that starts and ends with its key. Returns its hash. */
async function writeLargeFile(key) {
	const path = join(server.storageDirectory, key);
	await server.app.get(Storage).writeObject(key, Buffer.from(key));
	await truncate(path, FILE_SIZE_BYTES - key.length);
	await appendFile(path, key);
	return hashStream(createReadStream(path));
}

it("exports a library past the 4 GiB of a classic zip", async () => {
	const { api, user } = await signUp(server);
	const trackIds = await seedTracks(server, user.id, 3, FILE_SIZE_BYTES);
	const expectedHashes = await Promise.all(
		trackIds.map((trackId) =>
			writeLargeFile(getAudioKey(user.id, trackId, "original")),
		),
	);

	const archivePath = join(server.storageDirectory, "export.zip");
	const response = await fetch((await api.account.createExport({})).url);
	await pipeline(response.body, createWriteStream(archivePath));

	const zipFile = await yauzl.openPromise(archivePath);
	const entries = [];
	for await (const entry of zipFile.eachEntry()) {
		const hash = await hashStream(
			await zipFile.openReadStreamPromise(entry),
		);
		entries.push({ hash, offset: entry.relativeOffsetOfLocalHeader });
	}
	expect(entries.map(({ hash }) => hash)).toEqual(
		expect.arrayContaining(expectedHashes),
	);
	expect(entries.at(-1).offset).toBeGreaterThan(2 ** 32);
});
