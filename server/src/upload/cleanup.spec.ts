import { randomUUID } from "node:crypto";
import { utimes } from "node:fs/promises";
import { join } from "node:path";
import { waitUntilProcessed } from "@cratewell/dev-server/upload-file";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { listKeys } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	createUpload,
	downloadOriginal,
	sendPart,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { addDays } from "date-fns/addDays";
import { describe, expect, it } from "vitest";
import { OrphanSweepService } from "../storage/orphan-sweep.service";
import { Storage } from "../storage/storage";
import {
	getAccountPrefix,
	getAudioKey,
	getImageKey,
	getUploadPartKey,
} from "../storage/storage-keys";
import { UploadCleanupService } from "./upload-cleanup.service";

const server = useTestServer();
const content = createNoiseFile();

function listAccountKeys(userId) {
	return listKeys(server.app.get(Storage), getAccountPrefix(userId));
}

function writeObject(key) {
	return server.app.get(Storage).writeObject(key, content);
}

async function startPartialUpload() {
	const account = await signUp(server);
	const { id, uploadUrl } = await createUpload(account, content);
	await sendPart(uploadUrl, content, 0, 1_000);
	return { account, id };
}

async function cleanUpAfterIdleHours(uploadId, hours) {
	await server.runQuery(
		"UPDATE uploads SET last_active_at = now() - make_interval(hours => $2) WHERE id = $1",
		[uploadId, hours],
	);
	await server.app.get(UploadCleanupService).cleanUpUploads();
}

function sweepAfterDays(days) {
	return server.app
		.get(OrphanSweepService)
		.sweepStorage(addDays(Date.now(), days));
}

describe("upload cleanup", () => {
	it("keeps an upload that has been idle for 23 hours", async () => {
		const { account, id } = await startPartialUpload();
		await cleanUpAfterIdleHours(id, 23);
		await account.http.get(`/api/uploads/${id}`).expect(200);
	});

	it("deletes an upload and its parts after 24 idle hours", async () => {
		const { account, id } = await startPartialUpload();
		await cleanUpAfterIdleHours(id, 25);
		await account.http.get(`/api/uploads/${id}`).expect(404);
		await expect
			.poll(() => listAccountKeys(account.user.id), { timeout: 30_000 })
			.toEqual([]);
	});

	it("keeps the original of an upload that finished after a restored backup", async () => {
		const { account, id } = await startPartialUpload();
		const key = getAudioKey(account.user.id, id, "original");
		await writeObject(key);
		await cleanUpAfterIdleHours(id, 25);
		await expect
			.poll(
				() => server.runQuery("SELECT id FROM graphile_worker.jobs"),
				{ timeout: 30_000 },
			)
			.toEqual([]);
		expect(await listAccountKeys(account.user.id)).toContain(key);
	});

	it("deletes a finished upload's row after a week, and keeps its track", async () => {
		const account = await signUp(server);
		const { id } = await uploadContent(account, content);
		await cleanUpAfterIdleHours(id, 8 * 24);
		await account.http.get(`/api/uploads/${id}`).expect(404);
		expect((await downloadOriginal(account, id)).equals(content)).toBe(
			true,
		);
	});

	it("processes an upload whose job was lost", async () => {
		const account = await signUp(server);
		const { id } = await createUpload(account, content);
		await writeObject(getAudioKey(account.user.id, id, "original"));
		await server.runQuery(
			"UPDATE uploads SET status = 'processing' WHERE id = $1",
			[id],
		);
		await cleanUpAfterIdleHours(id, 4);
		expect(await waitUntilProcessed(account.api, id)).toMatchObject({
			status: "ready",
		});
	});
});

describe("orphan sweep", () => {
	it("keeps the files of tracks, covers, Recently deleted and unfinished uploads", async () => {
		const { account } = await startPartialUpload();
		await uploadTrack(account, getFixturePath("png-cover.m4a"));
		const deletedTrack = await uploadTrack(
			account,
			getFixturePath("back-then-front.mp3"),
		);
		await account.http.delete(`/api/tracks/${deletedTrack.id}`).expect(204);
		const expectedKeys = await listAccountKeys(account.user.id);
		await sweepAfterDays(31);
		expect(await listAccountKeys(account.user.id)).toEqual(expectedKeys);
	});

	it("deletes unrecorded parts and images after a day", async () => {
		const { account, id } = await startPartialUpload();
		const expectedKeys = await listAccountKeys(account.user.id);
		await writeObject(getUploadPartKey(account.user.id, id, randomUUID()));
		await writeObject(getImageKey(account.user.id, randomUUID(), "small"));
		await sweepAfterDays(2);
		expect(await listAccountKeys(account.user.id)).toEqual(expectedKeys);
	});

	it("keeps a part that is still being written", async () => {
		const { account, id } = await startPartialUpload();
		const key = getUploadPartKey(account.user.id, id, randomUUID());
		await writeObject(key);
		await sweepAfterDays(0);
		expect(await listAccountKeys(account.user.id)).toContain(key);
	});

	it("keeps an original that has no row, however old it is", async () => {
		const { user } = await signUp(server);
		await writeObject(getAudioKey(user.id, randomUUID(), "original"));
		await sweepAfterDays(1_000);
		expect(await listAccountKeys(user.id)).toHaveLength(1);
	});

	it("deletes the original of a track that was deleted for good", async () => {
		const account = await signUp(server);
		const { id } = await uploadContent(account, content);
		await account.http.delete(`/api/tracks/${id}`).expect(204);
		await server.runQuery("DELETE FROM tracks WHERE id = $1", [id]);
		await sweepAfterDays(2);
		expect(await listAccountKeys(account.user.id)).toEqual([]);
	});

	it("keeps the files of an account that this database does not know", async () => {
		const userId = randomUUID();
		await writeObject(getAudioKey(userId, randomUUID(), "original"));
		await sweepAfterDays(31);
		expect(await listAccountKeys(userId)).toHaveLength(1);
	});

	it("reaches accounts beyond the first page", async () => {
		await server.runQuery(
			"INSERT INTO users (email) SELECT n || '@example.com' FROM generate_series(1, 150) AS n",
		);
		const id = "ffffffff-ffff-ffff-ffff-ffffffffffff";
		await server.runQuery(
			"INSERT INTO users (id, email) VALUES ($1, 'last@example.com')",
			[id],
		);
		const key = getImageKey(id, randomUUID(), "small");
		await writeObject(key);
		await utimes(join(server.storageDirectory, key), 0, 0);
		await sweepAfterDays(0);
		await expect
			.poll(() => listAccountKeys(id), { timeout: 30_000 })
			.toEqual([]);
	});
});
