import { signUp } from "@cratewell/test/support/accounts";
import {
	createLibraryDevice,
	rejectAsUnreachable,
	waitForAssertion,
} from "@cratewell/test/support/library-app";
import { useTestServer } from "@cratewell/test/support/test-server";
import { launchUploads, stallPut } from "@cratewell/test/support/upload-app";
import {
	createNoiseFile,
	createUpload,
	downloadOriginal,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { describe, expect, it, vi } from "vitest";

const server = useTestServer();

async function launchApp(freeBytes = 1e9) {
	const account = await signUp(server);
	await server.runQuery("UPDATE users SET used_bytes = $2 WHERE id = $1", [
		account.user.id,
		1e9 - freeBytes,
	]);
	return {
		account,
		...(await launchUploads(createLibraryDevice(server.url, account))),
	};
}

/** Launches the app with an upload that the server has 40,000 bytes of. */
async function launchWithPartialUpload() {
	const app = await launchApp();
	const disk = { "Music/a.wav": createNoiseFile() };
	app.files.handlePut = async (put) => {
		if (put.offset > 0) return put.forward();
		await put.forward(40_000);
		put.onProgress(40_000);
		return stallPut(put);
	};
	await app.addFiles(disk);
	await waitForAssertion(() =>
		expect(app.getJob("Music/a.wav").sentBytes).toBe(40_000),
	);
	return { ...app, disk, uploadId: app.getJob("Music/a.wav").uploadId };
}

describe("a batch", () => {
	it("lets one bad file fail alone", async () => {
		const app = await launchApp();
		await app.addFiles({
			"a.mp3": "not audio",
			"b.wav": createNoiseFile(),
		});
		await app.waitForStates({ "a.mp3": "failed", "b.wav": "done" });
	});

	it("sends two copies of a file once", async () => {
		const app = await launchApp();
		const content = createNoiseFile();
		await app.addFiles({ "a.wav": content, "b.wav": content });
		await app.waitForStates({ "a.wav": "done", "b.wav": "duplicate" });
		expect(app.files.putOffsets).toEqual([0]);
	});

	it("does not call the copy of a failed file a duplicate", async () => {
		const app = await launchApp();
		await app.addFiles({ "a.mp3": "not audio", "b.mp3": "not audio" });
		await app.waitForStates({ "a.mp3": "failed", "b.mp3": "failed" });
	});

	it("uploads a file again whose deletion has not reached the server", async () => {
		const app = await launchApp();
		const content = createNoiseFile();
		const { id } = await uploadContent(app.account, content);
		await app.library.syncNow();
		const createUploadSpy = vi.spyOn(
			app.context.api.uploads,
			"createUpload",
		);
		app.device.handleRequest = (request) =>
			createUploadSpy.mock.settledResults[0]?.type === "rejected"
				? request.forward()
				: rejectAsUnreachable();
		await app.library.editor.deleteTracks([id]);
		await app.addFiles({ "a.wav": content });
		await app.waitForStates({ "a.wav": "done" });
	});

	it("releases a file once it is in the library", async () => {
		const app = await launchApp();
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "done" });
		expect(app.files.retained.size).toBe(0);
	});

	it("resumes from the server's offset after a pause", async () => {
		const app = await launchWithPartialUpload();
		await app.uploads.setPaused(true);
		await app.waitForStates({ "Music/a.wav": "pending" });
		await app.uploads.setPaused(false);
		await app.waitForStates({ "Music/a.wav": "done" });
		expect(app.files.putOffsets).toEqual([0, 40_000]);
	});

	it("frees its reservations when cancelled", async () => {
		const app = await launchWithPartialUpload();
		app.uploads.cancelBatch();
		await waitForAssertion(() =>
			expect(
				app.account.api.uploads.getUpload(app.uploadId),
			).rejects.toMatchObject({ code: "not_found" }),
		);
	});
});

describe("the quota", () => {
	it("is checked on the device before any request", async () => {
		const app = await launchApp(99_999);
		const createUploadSpy = vi.spyOn(
			app.context.api.uploads,
			"createUpload",
		);
		await app.addFiles({ "a.wav": createNoiseFile(100_000) });
		await app.waitForStates({ "a.wav": "overQuota" });
		expect(createUploadSpy).not.toHaveBeenCalled();
	});

	it("does not refuse a duplicate on a full account", async () => {
		const app = await launchApp(100_000);
		const content = createNoiseFile(100_000);
		await uploadContent(app.account, content);
		await app.library.syncNow();
		await app.addFiles({ "a.wav": content });
		await app.waitForStates({ "a.wav": "duplicate" });
	});

	it("lets a refused file go up by itself once there is room", async () => {
		const app = await launchApp(100_000);
		const { id } = await uploadContent(
			app.account,
			createNoiseFile(100_000),
		);
		await app.addFiles({ "a.wav": createNoiseFile(100_000) });
		await app.waitForStates({ "a.wav": "overQuota" });
		await app.account.api.library.deleteTracks({ trackIds: [id] });
		await app.waitForStates({ "a.wav": "done" });
	});

	it("is not retried when another device's reservation fills it", async () => {
		const app = await launchApp(100_000);
		await createUpload(app.account, createNoiseFile(100_000));
		const createUploadSpy = vi.spyOn(
			app.context.api.uploads,
			"createUpload",
		);
		await app.addFiles({ "a.wav": createNoiseFile(100_000) });
		await app.waitForStates({ "a.wav": "overQuota" });
		expect(createUploadSpy).toHaveBeenCalledOnce();
	});
});

describe("after a restart", () => {
	it("goes on from the server's offset where the file can be reopened", async () => {
		const app = await launchWithPartialUpload();
		app.stop();
		const relaunched = await launchUploads(app.device, app.files);
		await relaunched.waitForStates({ "Music/a.wav": "done" });
		expect(app.files.putOffsets).toEqual([0, 40_000]);
		const stored = await downloadOriginal(app.account, app.uploadId);
		expect(stored.equals(app.disk["Music/a.wav"])).toBe(true);
	});

	it("accepts the parent of the first directory, and does not queue its finished files again", async () => {
		const app = await launchWithPartialUpload();
		const finishedFile = { "Disk/Music/b.wav": createNoiseFile() };
		app.files.handlePut = (put) => put.forward();
		await app.addFiles(finishedFile);
		await app.waitForStates({ "Disk/Music/b.wav": "done" });
		app.stop();
		const relaunched = await launchUploads(app.device);
		await relaunched.waitForStates({ "Music/a.wav": "needsFile" });
		await relaunched.addFiles({
			...finishedFile,
			"Disk/Music/a.wav": app.disk["Music/a.wav"],
		});
		await relaunched.waitForStates({ "Disk/Music/a.wav": "done" });
		expect(relaunched.listJobs()).toHaveLength(2);
	});

	it("asks for a file that cannot be reopened, and continues the same job with it", async () => {
		const app = await launchWithPartialUpload();
		app.stop();
		const relaunched = await launchUploads(app.device);
		await relaunched.waitForStates({ "Music/a.wav": "needsFile" });
		await relaunched.addFiles(app.disk);
		await relaunched.waitForStates({ "Music/a.wav": "done" });
		expect(relaunched.listJobs()).toHaveLength(1);
		expect(relaunched.files.putOffsets).toEqual([40_000]);
	});
});

describe("a second tab", () => {
	it("does not upload a job of the first, even if given its file", async () => {
		const first = await launchWithPartialUpload();
		const second = await launchUploads(first.device);
		await second.addFiles({ ...first.disk, "b.wav": createNoiseFile() });
		await first.waitForStates({
			"Music/a.wav": "uploading",
			"b.wav": "done",
		});
		expect(second.files.putOffsets).toEqual([0]);
	});

	it("can cancel a job of the first", async () => {
		const first = await launchWithPartialUpload();
		const second = await launchUploads(first.device);
		await second.waitForStates({ "Music/a.wav": "uploading" });
		second.uploads.cancelBatch();
		await waitForAssertion(() => expect(first.listJobs()).toEqual([]));
	});

	it("asks for the file when the first closes", async () => {
		const first = await launchWithPartialUpload();
		const second = await launchUploads(first.device);
		await second.waitForStates({ "Music/a.wav": "uploading" });
		first.stop();
		await second.waitForStates({ "Music/a.wav": "needsFile" });
	});
});
