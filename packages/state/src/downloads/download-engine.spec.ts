import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import {
	launchDownloads,
	launchSeededDownloads,
	stallUntilAborted,
} from "@cratewell/test/support/download-app";
import { createStamp } from "@cratewell/test/support/library";
import { waitForAssertion } from "@cratewell/test/support/library-app";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";

const server = useMemoryServer();

/** Gives `trackIds` one new cover, and returns its key. */
async function setCover(app, trackIds, background) {
	const image = await sharp({
		create: { width: 8, height: 8, channels: 3, background },
	})
		.png()
		.toBuffer();
	await app.library.editor.replaceArtwork(trackIds, image, "image/png");
	await app.library.syncNow();
	return app.library.getTrack(trackIds[0]).artworkKey;
}

function getCoverUri({ store, artwork }, artworkKey) {
	return store.get(artwork.uriResolverAtom)(artworkKey, "large");
}

/** Restarts the app with `methods` in place of its download directory's. */
function relaunchWithDirectory(app, methods) {
	const directory = app.storage.openDirectory(app.context.userId);
	app.storage.openDirectory = () => ({ ...directory, ...methods });
	app.stop();
	return launchDownloads(app.device);
}

describe("a finished download", () => {
	it("opens after a restart without a network", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		await app.downloadTarget({ trackIds: app.trackIds });
		await app.setAirplaneMode(true);
		app.stop();
		const { downloads } = await launchDownloads(app.device);
		expect(await downloads.openFile(app.trackIds[0])).toMatchObject({
			uri: expect.stringMatching(/^file:.*\.wav$/),
			format: "wav",
		});
	});

	it("has its lyrics offline", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		const [trackId] = app.trackIds;
		await app.account.api.library.editTrack(trackId, {
			lyrics: "Low tide",
			editedAt: createStamp(1),
		});
		await app.library.syncNow();
		await app.downloadTarget({ trackIds: [trackId] });
		await app.setAirplaneMode(true);
		app.stop();
		const { library, store } = await launchDownloads(app.device);
		await library.details.loadDetail(trackId);
		expect(store.get(library.details.getDetailAtom(trackId)).lyrics).toBe(
			"Low tide",
		);
	});

	it("is downloaded again after the system evicts its file", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		await app.downloadTarget({ trackIds: app.trackIds });
		await app.setAirplaneMode(true);
		app.files.clear();
		expect(await app.downloads.openFile(app.trackIds[0])).toBeNull();
		expect(app.listDownloadedIds()).toEqual([]);
		expect(app.store.get(app.downloads.evictedCountAtom)).toBe(1);
		await app.setAirplaneMode(false);
		await app.waitForDownloads(app.trackIds);
	});

	it("costs no pass over the other requests", async () => {
		const app = await launchSeededDownloads(server, Array(20).fill({}));
		const finishedIds = app.trackIds.slice(0, 10);
		const lastId = app.trackIds.at(-1);
		const getTrack = vi.spyOn(app.library, "getTrack");
		app.storage.receiveAudio = (body, request) =>
			finishedIds.some((id) => request.fileName.startsWith(id))
				? body
				: stallUntilAborted(body, request);
		await app.downloads.requestDownload({ trackIds: app.trackIds });
		await app.waitForDownloads(finishedIds);
		const lookups = getTrack.mock.calls.filter(([id]) => id === lastId);
		expect(lookups.length).toBeLessThan(finishedIds.length);
	});

	it("is deleted when another device deletes its track", async () => {
		const app = await launchSeededDownloads(server, [{}, {}]);
		const [deletedId, keptId] = app.trackIds;
		await app.downloadTarget({ trackIds: app.trackIds });
		await app.account.api.library.deleteTracks({ trackIds: [deletedId] });
		await app.waitForDownloads([keptId]);
		await waitForAssertion(() => expect(app.files.size).toBe(1));
	});
});

describe("covers", () => {
	it("are stored once for an album, and preferred to the server's", async () => {
		const app = await launchSeededDownloads(server, [{}, {}]);
		const artworkKey = await setCover(app, app.trackIds, "red");
		await app.downloadTarget({ trackIds: app.trackIds });
		expect(
			[...app.files.keys()].filter((name) =>
				name.endsWith(".large.webp"),
			),
		).toHaveLength(1);
		await waitForAssertion(() =>
			expect(getCoverUri(app, artworkKey)).toMatch(/^file:/),
		);
	});

	it("are opened only when a screen requests them", async () => {
		const app = await launchSeededDownloads(server, [{}, {}]);
		const artworkKey = await setCover(app, [app.trackIds[0]], "red");
		await setCover(app, [app.trackIds[1]], "blue");
		await app.downloadTarget({ trackIds: app.trackIds });
		app.stop();
		const nextLaunch = await launchDownloads(app.device);
		await waitForAssertion(() =>
			expect(getCoverUri(nextLaunch, artworkKey)).toMatch(/^file:/),
		);
		expect(app.storage.openedFileNames).toEqual([
			`${artworkKey}.large.webp`,
		]);
	});

	it("are not opened on a platform where a file has a URI", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		const artworkKey = await setCover(app, app.trackIds, "red");
		await app.downloadTarget({ trackIds: app.trackIds });
		const nextLaunch = await relaunchWithDirectory(app, {
			getFileUri: (fileName) => `file:///direct/${fileName}`,
		});
		expect(getCoverUri(nextLaunch, artworkKey)).toBe(
			`file:///direct/${artworkKey}.large.webp`,
		);
	});

	it("are opened again in the foreground after a failure", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		const artworkKey = await setCover(app, app.trackIds, "red");
		await app.downloadTarget({ trackIds: app.trackIds });
		const openFile = vi
			.fn()
			.mockResolvedValueOnce(null)
			.mockResolvedValue({ uri: "blob:cover", release() {} });
		const nextLaunch = await relaunchWithDirectory(app, { openFile });
		await waitForAssertion(() =>
			expect(getCoverUri(nextLaunch, artworkKey)).toMatch(/^http:/),
		);
		app.device.memoryDevice.enterForeground();
		await waitForAssertion(() =>
			expect(getCoverUri(nextLaunch, artworkKey)).toBe("blob:cover"),
		);
	});

	it("count towards the space used", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		await setCover(app, app.trackIds, "red");
		await app.downloadTarget({ trackIds: app.trackIds });
		expect(app.store.get(app.downloads.lists.usedBytesAtom)).toBe(
			Buffer.concat([...app.files.values()]).length,
		);
	});

	it("follow an artwork replacement", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		const oldKey = await setCover(app, app.trackIds, "red");
		await app.downloadTarget({ trackIds: app.trackIds });
		const newKey = await setCover(app, app.trackIds, "blue");
		await waitForAssertion(() =>
			expect(getCoverUri(app, newKey)).toMatch(/^file:/),
		);
		expect([...app.files.keys()].join()).not.toContain(oldKey);
	});

	it("do not block the audio when they fail, and arrive later", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		const artworkKey = await setCover(app, app.trackIds, "red");
		server.setFaultSelector(({ url }) =>
			url.includes("/media/artwork/") ? "dropRequest" : null,
		);
		await app.downloadTarget({ trackIds: app.trackIds });
		server.setFaultSelector(() => null);
		await waitForAssertion(() =>
			expect(getCoverUri(app, artworkKey)).toMatch(/^file:/),
		);
	});
});

describe("removing", () => {
	it("leaves no file after Remove all, covers included", async () => {
		const app = await launchSeededDownloads(server, [{}, {}]);
		await setCover(app, app.trackIds, "red");
		await app.downloadTarget({ trackIds: app.trackIds });
		await app.downloads.removeAllDownloads();
		await waitForAssertion(() => expect(app.files.size).toBe(0));
		expect(app.library.listTracks()).toHaveLength(2);
	});

	it("aborts the transfer on Cancel, and keeps what finished", async () => {
		const app = await launchSeededDownloads(server, [{}, {}]);
		const [finishedId, cancelledId] = app.trackIds;
		await app.downloadTarget({ trackIds: [finishedId] });
		app.storage.receiveAudio = stallUntilAborted;
		await app.downloads.requestDownload({ trackIds: app.trackIds });
		await waitForAssertion(() =>
			expect(app.storage.audioTransfers).toHaveLength(2),
		);
		await app.downloads.cancelDownload({ trackIds: app.trackIds });
		expect(app.storage.audioTransfers[1].signal.aborted).toBe(true);
		await app.waitForStatus(cancelledId, "none");
		expect(app.listDownloadedIds()).toEqual([finishedId]);
	});
});

describe("offline mode", () => {
	it("offers only the tracks that are downloaded", async () => {
		const { downloads, store, trackIds, ...app } =
			await launchSeededDownloads(server, [{}, {}]);
		await app.downloadTarget({ trackIds: [trackIds[0]] });
		await app.setAirplaneMode(true);
		await waitForAssertion(() =>
			expect(
				trackIds.map((id) =>
					store.get(downloads.offlineDownloadsAtom)?.has(id),
				),
			).toEqual([true, false]),
		);
	});

	it("starts when the server stays unreachable on a connected device", async () => {
		const { downloads, store } = await launchSeededDownloads(server, []);
		server.setSwitches({ networkFault: "dropRequest" });
		await waitForAssertion(() =>
			expect(store.get(downloads.isOfflineAtom)).toBe(true),
		);
	});

	it("ignores one failed request", async () => {
		const { context, downloads, store } = await launchSeededDownloads(
			server,
			[],
		);
		const onChange = vi.fn();
		store.sub(downloads.isOfflineAtom, onChange);
		context.connectivity.setReachability(false);
		context.connectivity.setReachability(true);
		expect(onChange).not.toHaveBeenCalled();
	});
});
