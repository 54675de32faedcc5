import { once } from "node:events";
import { Readable } from "node:stream";
import { waitUntilProcessed } from "@cratewell/dev-server/upload-file";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { signUp } from "@cratewell/test/support/accounts";
import { listKeys, STORAGE_BACKENDS } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	createUpload,
	downloadOriginal,
	openPut,
	sendPart,
	waitUntilOffset,
} from "@cratewell/test/support/uploads";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { Storage } from "../storage/storage";
import { getAudioKey, getTrackPrefix } from "../storage/storage-keys";

const SIZE_BYTES = 200_000;

describe.each(STORAGE_BACKENDS)("upload content on $name", ({ variables }) => {
	const server = useTestServer({ variables });

	async function startUpload(existingAccount) {
		const account = existingAccount ?? (await signUp(server));
		const content = createNoiseFile(SIZE_BYTES);
		return { account, content, ...(await createUpload(account, content)) };
	}

	async function sendFirstBytes(upload, byteCount) {
		const put = openPut(upload.uploadUrl, SIZE_BYTES);
		const stageObject = vi.spyOn(server.app.get(Storage), "stageObject");
		put.write(upload.content.subarray(0, byteCount));
		await waitUntil(
			"the server reads the body",
			() => stageObject.mock.calls.length > 0,
		);
		stageObject.mockRestore();
		return put;
	}

	async function stallUpload({ account, content, id, uploadUrl }, offset) {
		const put = openPut(uploadUrl, SIZE_BYTES);
		put.write(content.subarray(0, offset));
		await waitUntilOffset(account, id, offset);
		return put;
	}

	function pollKeys({ account, id }) {
		return expect.poll(
			() =>
				listKeys(
					server.app.get(Storage),
					getTrackPrefix(account.user.id, id),
				),
			{ timeout: 30_000 },
		);
	}

	async function expectIntactTrack(upload) {
		const { account, content, id } = upload;
		expect(await waitUntilProcessed(account.api, id)).toMatchObject({
			status: "ready",
		});
		expect((await downloadOriginal(account, id)).equals(content)).toBe(
			true,
		);
		await pollKeys(upload).toEqual([
			getAudioKey(account.user.id, id, "original"),
		]);
	}

	it("assembles the file from any sequence of overlapping parts", async () => {
		const account = await signUp(server);
		const offsetArbitrary = fc.nat(SIZE_BYTES - 1);
		const partArbitrary = fc.record({
			overlap: offsetArbitrary,
			length: fc.integer({ min: 1, max: SIZE_BYTES / 2 }),
		});
		await fc.assert(
			fc.asyncProperty(
				fc.array(partArbitrary, { maxLength: 5 }),
				async (parts) => {
					const upload = await startUpload(account);
					let offset = 0;
					for (const { overlap, length } of [
						...parts,
						{ overlap: 1, length: SIZE_BYTES },
					]) {
						const startOffset = Math.min(
							offset - (overlap % (offset + 1)),
							SIZE_BYTES - 1,
						);
						const endOffset = Math.min(
							startOffset + length,
							SIZE_BYTES,
						);
						offset = Math.max(offset, endOffset);
						const { body } = await sendPart(
							upload.uploadUrl,
							upload.content,
							startOffset,
							endOffset,
						);
						expect(body.offset).toBe(offset);
					}
					await expectIntactTrack(upload);
				},
			),
			{ seed: 1, numRuns: 10 },
		);
	});

	it("refuses a part that starts past the offset", async () => {
		const { uploadUrl, content } = await startUpload();
		expect(await sendPart(uploadUrl, content, 1)).toMatchObject({
			status: 409,
			body: { code: "wrong_offset" },
		});
	});

	it.each([
		"bytes 5-4/200000",
		"bytes 0-200000/200000",
		"bytes 0-9/10",
		"bytes */200000",
		"0-9",
	])("refuses Content-Range: %s", async (contentRange) => {
		const { uploadUrl } = await startUpload();
		const response = await fetch(uploadUrl, {
			method: "PUT",
			headers: { "content-range": contentRange },
			body: Buffer.alloc(10),
		});
		expect(response.status).toBe(400);
	});

	it("discards resent bytes that it already has", async () => {
		const upload = await startUpload();
		await sendPart(upload.uploadUrl, upload.content, 0, 1_000);
		await sendPart(
			upload.uploadUrl,
			Buffer.from(upload.content).fill(0, 0, 1_000),
		);
		await expectIntactTrack(upload);
	});

	it("makes one track of the same file sent by several clients at once", async () => {
		const account = await signUp(server);
		const content = createNoiseFile(SIZE_BYTES);
		const targets = await Promise.all(
			[1, 2, 3].map(() => createUpload(account, content)),
		);
		const responses = await Promise.all(
			targets.map(({ uploadUrl }) => sendPart(uploadUrl, content)),
		);
		expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
		await expectIntactTrack({ account, content, id: targets[0].id });
		expect(
			(await account.http.get("/api/tracks")).body.tracks,
		).toHaveLength(1);
	});

	it("resumes after the bytes of a cut connection", async () => {
		const upload = await startUpload();
		const put = await sendFirstBytes(upload, 1_000);
		put.destroy();
		await waitUntilOffset(upload.account, upload.id, 1_000);
		await sendPart(upload.uploadUrl, upload.content, 1_000);
		await expectIntactTrack(upload);
	});

	it("ignores what a stalled PUT sends after its retry has finished", async () => {
		const upload = await startUpload();
		const stalledPut = await stallUpload(upload, 1_000);
		await sendPart(upload.uploadUrl, upload.content, 1_000);
		await once(
			stalledPut.end(Buffer.alloc(SIZE_BYTES - 1_000)),
			"response",
		);
		stalledPut.destroy();
		await expectIntactTrack(upload);
	});

	it("serves requests while more uploads stall than the pool has connections", async () => {
		const account = await signUp(server);
		const puts = await Promise.all(
			Array.from({ length: 25 }, async () =>
				stallUpload(await startUpload(account), 100),
			),
		);
		await account.http.get("/api/me").expect(200);
		for (const put of puts) put.destroy();
	});

	it("changes nothing on a PUT to a finished upload", async () => {
		const upload = await startUpload();
		await sendPart(upload.uploadUrl, upload.content);
		expect(
			await sendPart(upload.uploadUrl, Buffer.alloc(SIZE_BYTES)),
		).toMatchObject({ status: 200, body: { offset: SIZE_BYTES } });
		await expectIntactTrack(upload);
	});

	it("keeps the track when its finished upload is cancelled", async () => {
		const upload = await startUpload();
		await sendPart(upload.uploadUrl, upload.content);
		await upload.account.api.uploads.deleteUpload(upload.id);
		await expectIntactTrack(upload);
	});

	it("deletes the parts of a cancelled upload", async () => {
		const upload = await startUpload();
		await sendPart(upload.uploadUrl, upload.content, 0, 1_000);
		await upload.account.api.uploads.deleteUpload(upload.id);
		await pollKeys(upload).toEqual([]);
	});

	it("keeps nothing of an upload that is cancelled during its PUT", async () => {
		const upload = await startUpload();
		const put = await sendFirstBytes(upload, 1_000);
		await upload.account.api.uploads.deleteUpload(upload.id);
		const [response] = await once(
			put.end(upload.content.subarray(1_000)),
			"response",
		);
		put.destroy();
		expect(response.statusCode).toBe(404);
		await pollKeys(upload).toEqual([]);
	});

	it("fails an upload whose parts have another hash, and keeps none of them", async () => {
		const upload = await startUpload();
		await sendPart(upload.uploadUrl, Buffer.alloc(SIZE_BYTES), 0, 1_000);
		expect(
			(await sendPart(upload.uploadUrl, upload.content, 1_000)).status,
		).toBe(400);
		expect(
			await upload.account.api.uploads.getUpload(upload.id),
		).toMatchObject({
			status: "failed",
			error: { code: "content_mismatch" },
		});
		await pollKeys(upload).toEqual([]);
	});

	it.each([-1, 1])(
		"refuses a chunked body that is %i byte off the declared size",
		async (extraBytes) => {
			const { uploadUrl, content } = await startUpload();
			const body = Readable.from([
				Buffer.concat([content], SIZE_BYTES + extraBytes),
			]);
			const response = await fetch(uploadUrl, {
				method: "PUT",
				body,
				duplex: "half",
			});
			expect(await response.json()).toMatchObject({
				code: "content_mismatch",
			});
		},
	);
});
