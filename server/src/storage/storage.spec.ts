import { randomBytes, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer, text } from "node:stream/consumers";
import {
	CreateMultipartUploadCommand,
	ListMultipartUploadsCommand,
	UploadPartCommand,
} from "@aws-sdk/client-s3";
import {
	listKeys,
	S3_VARIABLES,
	STORAGE_BACKENDS,
} from "@cratewell/test/support/storage";
import { addDays } from "date-fns/addDays";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { DiskStorage } from "./disk-storage";
import { openStorage } from "./open-storage";
import { createS3Client } from "./s3-client";
import { ObjectNotFoundError } from "./storage";

if (!S3_VARIABLES)
	process.stderr.write(
		"The S3 tests did not run, because TEST_S3_ENDPOINT is not set.\n",
	);

const settingsByBackend = {
	disk: { STORAGE_DIR: join(tmpdir(), `cratewell-${randomUUID()}`) },
	// Its own bucket, because abortWrites acts on a whole bucket.
	S3: {
		...S3_VARIABLES,
		S3_REGION: "us-east-1",
		S3_BUCKET: "cratewell-storage-test",
	},
};
const content = Buffer.from("0123456789");
let prefix = "";
let key = "";

beforeEach(() => {
	prefix = `${randomUUID()}/`;
	key = `${prefix}a/object`;
});

afterAll(() =>
	rm(settingsByBackend.disk.STORAGE_DIR, { recursive: true, force: true }),
);

describe.each(STORAGE_BACKENDS)("storage on $name", async ({ name }) => {
	const storage = await openStorage(settingsByBackend[name]);

	it("stores a stream that spans several S3 parts", async () => {
		const chunks = Array.from({ length: 11 }, () => randomBytes(1_000_000));
		await storage.writeObject(key, Readable.from(chunks));
		const stored = await buffer(await storage.readObject(key));
		expect(stored.equals(Buffer.concat(chunks))).toBe(true);
	});

	it("reads from an offset", async () => {
		await storage.writeObject(key, content);
		expect(await text(await storage.readObject(key, 7))).toBe("789");
	});

	it("rejects a read of a missing key", async () => {
		await expect(storage.readObject(key)).rejects.toThrow(
			ObjectNotFoundError,
		);
	});

	it("keeps the old object when a write fails", async () => {
		async function* failMidway() {
			yield randomBytes(6_000_000);
			throw new Error("Source failed");
		}
		await storage.writeObject(key, content);
		await expect(storage.writeObject(key, failMidway())).rejects.toThrow(
			"Source failed",
		);
		expect(await buffer(await storage.readObject(key))).toEqual(content);
		expect(await listKeys(storage, prefix)).toEqual([key]);
	});

	it("moves a staged object to its key", async () => {
		await storage.stageObject(`${key}.part`, content);
		await storage.commitObject(`${key}.part`, key);
		expect(await listKeys(storage, prefix)).toEqual([key]);
	});

	it("provides an object as a local file", async () => {
		await storage.writeObject(key, content);
		expect(await storage.withLocalFile(key, readFile)).toEqual(content);
	});

	it("deletes a prefix and not its siblings", async () => {
		await storage.writeObject(key, content);
		await storage.writeObject(`${prefix}ab/object`, content);
		await storage.deletePrefix(`${prefix}a/`);
		expect(await listKeys(storage, prefix)).toEqual([`${prefix}ab/object`]);
	});

	it("ignores the deletion of what is missing", async () => {
		await expect(storage.deletePrefix(prefix)).resolves.toBeUndefined();
		await expect(storage.deleteObjects([key])).resolves.toBeUndefined();
	});
});

describe.runIf(S3_VARIABLES)("S3 storage", () => {
	const settings = settingsByBackend.S3;

	it("removes the local copy of an object after use", async () => {
		const storage = await openStorage(settings);
		await storage.writeObject(key, content);
		expect(
			existsSync(await storage.withLocalFile(key, async (path) => path)),
		).toBe(false);
	});

	it("issues URLs that expire", async () => {
		const storage = await openStorage(settings);
		await storage.writeObject(key, content);
		const url = await storage.createDirectUrl(key, {
			contentType: "audio/mpeg",
			lifetimeSeconds: 1,
		});
		await expect
			.poll(async () => (await fetch(url)).status, { timeout: 30_000 })
			.toBe(403);
	});

	it("signs URLs for S3_PUBLIC_ENDPOINT", async () => {
		const storage = await openStorage({
			...settings,
			S3_PUBLIC_ENDPOINT: "https://files.example.com",
		});
		const url = await storage.createDirectUrl(key, {
			contentType: "audio/mpeg",
			lifetimeSeconds: 1,
		});
		expect(new URL(url).origin).toBe("https://files.example.com");
	});

	it.each([
		{ age: "older", cutoffDays: 1, isKept: false },
		{ age: "newer", cutoffDays: -1, isKept: true },
	])(
		"keeps a multipart upload $age than the cutoff: $isKept",
		async ({ cutoffDays, isKept }) => {
			const storage = await openStorage(settings);
			const client = createS3Client(settings);
			const bucket = { Bucket: settings.S3_BUCKET };
			const { UploadId } = await client.send(
				new CreateMultipartUploadCommand({ ...bucket, Key: key }),
			);
			await client.send(
				new UploadPartCommand({
					...bucket,
					Key: key,
					UploadId,
					PartNumber: 1,
					Body: content,
				}),
			);
			await storage.abortWrites(addDays(Date.now(), cutoffDays));
			const { Uploads = [] } = await client.send(
				new ListMultipartUploadsCommand(bucket),
			);
			expect(Uploads.some((upload) => upload.Key === key)).toBe(isKept);
		},
	);
});

describe("disk storage whose directory is gone", () => {
	const storage = new DiskStorage(
		join(tmpdir(), `cratewell-${randomUUID()}`),
	);

	it("rejects a write", async () => {
		await expect(storage.writeObject("key", content)).rejects.toMatchObject(
			{ code: "ENOENT" },
		);
	});

	it("rejects a read as an outage, not as a deleted file", async () => {
		await expect(
			storage.withLocalFile("key", () =>
				Promise.reject(new ObjectNotFoundError("key")),
			),
		).rejects.toMatchObject({ code: "ENOENT" });
	});
});
