import {
	buildUploadRequest,
	uploadFile,
	waitUntilProcessed,
} from "@cratewell/dev-server/upload-file";
import { trackDetailSchema } from "@cratewell/models/track";
import { describe, expect, it } from "vitest";
import {
	createEmail,
	type ServerHandle,
	signIn,
	signUp,
} from "../support/accounts";
import { getFixturePath, uploadTrack } from "../support/fixtures";
import {
	createNoiseFile,
	createUpload,
	downloadOriginal,
	sendPart,
} from "../support/uploads";
import {
	expectError,
	FILE_BYTES,
	getUsedBytes,
	signUpWithTrack,
} from "./helpers";

function createRequest(sizeBytes: number, fileName = "set.mp3") {
	return { ...buildUploadRequest(fileName, createNoiseFile(100)), sizeBytes };
}

async function signUpWithPurgedTrack(server: ServerHandle) {
	const account = await signUpWithTrack(server);
	await account.library.deleteTracks({ trackIds: [account.trackId] });
	await account.library.purgeAllDeletedTracks();
	return account;
}

export function describeUploads(server: ServerHandle): void {
	describe("uploads", () => {
		it("reads the tags of a file", async () => {
			const track = await uploadTrack(
				await signUp(server),
				getFixturePath("disc1-track2.mp3"),
			);
			expect(trackDetailSchema.strict().parse(track)).toMatchObject({
				format: "mp3",
				discNo: 1,
				trackNo: 2,
			});
		});

		it("falls back for missing tags", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			expect(await library.getTrack(trackId)).toMatchObject({
				title: "noise",
				artist: "Unknown Artist",
				album: "Unknown Album",
			});
		});

		it("adds the file to the usage", async () => {
			expect(await getUsedBytes(await signUpWithTrack(server))).toBe(
				FILE_BYTES,
			);
		});

		it("requires the ownership statement", async () => {
			const { api } = await signIn(server, createEmail());
			await expectError(
				api.uploads.createUpload(createRequest(1)),
				"ownership_required",
			);
		});

		it.each([
			["unsupported_format", createRequest(3e9, "notes.txt")],
			["file_too_large", createRequest(2e9 + 1)],
			["quota_exceeded", createRequest(1e9 + 1)],
		] as const)("refuses with %s", async (code, request) => {
			const { api } = await signUp(server);
			await expectError(api.uploads.createUpload(request), code);
		});

		it("refuses a duplicate", async () => {
			const account = await signUpWithTrack(server);
			await expectError(
				createUpload(account, account.content),
				"already_in_library",
			);
		});

		it("refuses an automatic upload of a file that was deleted and purged", async () => {
			const { api, content } = await signUpWithPurgedTrack(server);
			await expectError(
				api.uploads.createUpload({
					...buildUploadRequest("renamed.wav", content),
					isAutomatic: true,
				}),
				"deleted_earlier",
			);
		});

		it("accepts a purged file that the user picks again", async () => {
			const account = await signUpWithPurgedTrack(server);
			expect(await createUpload(account, account.content)).toMatchObject({
				offset: 0,
			});
		});

		it("reserves quota until the upload is cancelled", async () => {
			const { uploads } = (await signUp(server)).api;
			const { id } = await uploads.createUpload(createRequest(1e9));
			await expectError(
				uploads.createUpload(createRequest(1)),
				"quota_exceeded",
			);
			await uploads.deleteUpload(id);
			expect(await uploads.createUpload(createRequest(1))).toMatchObject({
				offset: 0,
			});
		});

		it("resumes an unfinished upload, and discards the bytes that it has", async () => {
			const account = await signUp(server);
			const content = createNoiseFile(FILE_BYTES);
			const first = await createUpload(account, content);
			await sendPart(first.uploadUrl, content, 0, 4_000);
			const second = await createUpload(account, content);
			expect(second).toMatchObject({ id: first.id, offset: 4_000 });
			await sendPart(second.uploadUrl, content, 3_000);
			await waitUntilProcessed(account.api, first.id);
			expect(
				content.equals(await downloadOriginal(account, first.id)),
			).toBe(true);
		});

		it("refuses a part past the offset", async () => {
			const content = createNoiseFile(FILE_BYTES);
			const { uploadUrl } = await createUpload(
				await signUp(server),
				content,
			);
			expect(await sendPart(uploadUrl, content, 1)).toMatchObject({
				status: 409,
				body: { code: "wrong_offset" },
			});
		});

		it("fails an upload whose bytes have another hash", async () => {
			const account = await signUp(server);
			const { id, uploadUrl } = await createUpload(
				account,
				createNoiseFile(FILE_BYTES),
			);
			await sendPart(uploadUrl, createNoiseFile(FILE_BYTES));
			expect(await waitUntilProcessed(account.api, id)).toMatchObject({
				status: "failed",
				error: { code: "content_mismatch" },
			});
		});

		it("fails a file that is not audio, at no cost", async () => {
			const account = await signUp(server);
			const upload = await uploadFile(
				account.api,
				getFixturePath("text.mp3"),
			);
			expect(upload.status).toBe("failed");
			expect(await getUsedBytes(account)).toBe(0);
		});
	});
}
