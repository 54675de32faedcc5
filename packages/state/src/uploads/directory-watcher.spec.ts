import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import { signUp } from "@cratewell/test/support/accounts";
import { createLibraryDevice } from "@cratewell/test/support/library-app";
import {
	createMemoryFiles,
	launchUploads,
	stallPut,
} from "@cratewell/test/support/upload-app";
import {
	createNoiseFile,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { describe, expect, it } from "vitest";
import { getFilePath } from "./upload-job";

const server = useMemoryServer();

/** Launches an app that watches a directory whose contents `readDisk` returns at each scan. */
function launchWatcher(device, readDisk, files = createMemoryFiles()) {
	const directory = {
		name: "Rips",
		hasPermission: async () => true,
		listFiles: async (includesPath) =>
			files
				.pickFiles(readDisk())
				.filter((file) => includesPath(getFilePath(file))),
	};
	files.platform.directoryRegistry = { loadDirectory: async () => directory };
	return launchUploads(device, files);
}

async function createDevice() {
	return createLibraryDevice(server.url, await signUp(server));
}

describe("the watched directory", () => {
	it("waits until a file has stopped growing", async () => {
		const content = createNoiseFile(100_000);
		const sizes = [50_000];
		const app = await launchWatcher(await createDevice(), () => ({
			"Rips/a.wav": content.subarray(0, sizes.shift()),
		}));
		await app.waitForStates({ "Rips/a.wav": "done" });
		expect(app.library.listTracks()).toMatchObject([
			{ sizeBytes: 100_000 },
		]);
	});

	it("does not bring back a track that was deleted for good, under any name", async () => {
		const content = createNoiseFile();
		let disk = {};
		const app = await launchWatcher(await createDevice(), () => disk);
		await app.addFiles({ "a.wav": content });
		await app.waitForStates({ "a.wav": "done" });
		await app.library.editor.deleteTracks([app.getJob("a.wav").uploadId]);
		await app.library.syncNow();
		await app.context.api.library.purgeAllDeletedTracks();
		disk = { "Rips/renamed.wav": content };
		app.device.memoryDevice.enterForeground();
		await app.waitForStates({ "Rips/renamed.wav": "skipped" });
	});

	it("does not bring back a track that another device uploaded and purged", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		const { id } = await uploadContent(account, content);
		await account.api.library.deleteTracks({ trackIds: [id] });
		await account.api.library.purgeAllDeletedTracks();
		const app = await launchWatcher(
			createLibraryDevice(server.url, account),
			() => ({ "Rips/noise.wav": content }),
		);
		await app.waitForStates({ "Rips/noise.wav": "skipped" });
	});

	it("resumes an interrupted upload without asking for the file", async () => {
		const disk = { "Rips/a.wav": createNoiseFile() };
		const files = createMemoryFiles();
		files.handlePut = stallPut;
		const app = await launchWatcher(
			await createDevice(),
			() => disk,
			files,
		);
		await app.waitForStates({ "Rips/a.wav": "uploading" });
		app.stop();
		const relaunched = await launchWatcher(app.device, () => disk);
		await relaunched.waitForStates({ "Rips/a.wav": "done" });
	});
});
