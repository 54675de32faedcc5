import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import {
	launchDownloads,
	launchSeededDownloads,
	stallUntilAborted,
} from "@cratewell/test/support/download-app";
import { waitForAssertion } from "@cratewell/test/support/library-app";
import { describe, expect, it } from "vitest";
import { WIFI_ONLY_DOWNLOADS } from "./download-queue";
import { RESERVED_BYTES } from "./transfer-file";

const server = useMemoryServer();

function listOffsets({ storage }) {
	return storage.audioTransfers.map(({ offset }) => offset);
}

/** Downloads the first of two tracks, then runs out of space for the second. */
async function fillStorage() {
	const app = await launchSeededDownloads(server, [{}, {}]);
	const [finishedId, stoppedId] = app.trackIds;
	app.storage.capacityBytes =
		RESERVED_BYTES + 1.5 * app.library.getTrack(finishedId).sizeBytes;
	await app.downloadTarget({ trackIds: [finishedId] });
	await app.downloads.requestDownload({ trackIds: [stoppedId] });
	await app.waitForPause("storageFull");
	return { ...app, finishedId, stoppedId };
}

describe("a cut connection", () => {
	it("leaves the partial file unlisted, and continues it after a restart", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		app.storage.receiveAudio = async (body) => {
			await app.setAirplaneMode(true);
			return body.subarray(0, 100);
		};
		await app.downloads.requestDownload({ trackIds: app.trackIds });
		await waitForAssertion(() => expect(app.files.size).toBe(1));
		app.stop();
		const nextLaunch = await launchDownloads(app.device);
		expect(await nextLaunch.downloads.openFile(app.trackIds[0])).toBeNull();

		app.storage.receiveAudio = (body) => body;
		await app.setAirplaneMode(false);
		await nextLaunch.waitForDownloads(app.trackIds);
		expect(listOffsets(app)).toEqual([0, 100]);
	});

	it("never runs out of retries while bytes keep arriving", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		app.storage.receiveAudio = (body) => body.subarray(0, 45);
		await app.downloadTarget({ trackIds: app.trackIds });
		expect(listOffsets(app)).toEqual([0, 45, 90, 135, 180, 225]);
	});
});

describe("wrong bytes", () => {
	it("fail that track alone after three retries, until the user retries", async () => {
		const app = await launchSeededDownloads(server, [{}, {}]);
		const [corruptId, intactId] = app.trackIds;
		app.storage.receiveAudio = (body, { fileName }) =>
			fileName.startsWith(corruptId) ? Buffer.alloc(body.length) : body;
		await app.downloads.requestDownload({ trackIds: app.trackIds });
		await app.waitForStatus(corruptId, "failed");
		expect(app.listDownloadedIds()).toEqual([intactId]);
		expect(app.files.size).toBe(1);
		expect(app.storage.audioTransfers).toHaveLength(1 + 4);

		app.storage.receiveAudio = (body) => body;
		await app.downloads.retryDownloads();
		await app.waitForDownloads(app.trackIds);
	});
});

describe("a full disk", () => {
	it("raises the alert and keeps what finished", async () => {
		const app = await fillStorage();
		expect(app.store.get(app.downloads.storageAlert.isDueAtom)).toBe(true);
		expect(app.listDownloadedIds()).toEqual([app.finishedId]);
	});

	it("is recognized behind a generic error, and the partial file is deleted", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		app.storage.receiveAudio = (body) => {
			app.storage.capacityBytes = 100;
			return body.subarray(0, 100);
		};
		await app.downloads.requestDownload({ trackIds: app.trackIds });
		await app.waitForPause("storageFull");
		expect(app.listDownloadedIds()).toEqual([]);
		expect(app.files.size).toBe(0);
	});

	it("does not alert again after a restart", async () => {
		const app = await fillStorage();
		await app.downloads.storageAlert.setWasShown(true);
		app.stop();
		const { downloads, store, waitForPause } = await launchDownloads(
			app.device,
		);
		await waitForPause("storageFull");
		expect(store.get(downloads.storageAlert.isDueAtom)).toBe(false);
	});

	it("continues once a download is removed", async () => {
		const app = await fillStorage();
		await app.downloads.removeDownload({ trackIds: [app.finishedId] });
		await app.waitForDownloads([app.stoppedId]);
	});
});

describe("Wi-Fi only", () => {
	it("stops a transfer on cellular, and finishes it on Wi-Fi", async () => {
		const app = await launchSeededDownloads(server, [{}]);
		const { setNetworkStatus } = app.device.memoryDevice;
		app.store.set(
			app.context.preferences.getAtom(WIFI_ONLY_DOWNLOADS),
			true,
		);
		app.storage.receiveAudio = stallUntilAborted;
		await app.downloads.requestDownload({ trackIds: app.trackIds });
		await waitForAssertion(() =>
			expect(app.storage.audioTransfers).toHaveLength(1),
		);

		setNetworkStatus({ isConnected: true, isCellular: true });
		await app.library.syncNow();
		await app.waitForPause("cellular");
		expect(
			app.storage.audioTransfers.map(({ signal }) => signal.aborted),
		).toEqual([true]);

		app.storage.receiveAudio = (body) => body;
		setNetworkStatus({ isConnected: true, isCellular: false });
		await app.waitForDownloads(app.trackIds);
	});
});

describe("two tabs", () => {
	it("transfer each file once", async () => {
		const firstTab = await launchSeededDownloads(server, Array(8).fill({}));
		const secondTab = await launchDownloads(firstTab.device);
		await firstTab.downloadTarget({ trackIds: firstTab.trackIds });
		await secondTab.waitForDownloads(firstTab.trackIds);
		expect(firstTab.storage.audioTransfers).toHaveLength(8);
	});

	it("finish the download of a tab that closes", async () => {
		const firstTab = await launchSeededDownloads(server, [{}]);
		const { storage, trackIds } = firstTab;
		const transferStart = new Promise((resolve) => {
			storage.receiveAudio = (body, request) => {
				resolve(undefined);
				return stallUntilAborted(body, request);
			};
		});
		await firstTab.downloads.requestDownload({ trackIds });
		await transferStart;
		const secondTab = await launchDownloads(firstTab.device);
		storage.receiveAudio = (body) => body;
		firstTab.stop();
		await secondTab.waitForDownloads(trackIds);
	});
});
