import { RESERVED_BYTES } from "@cratewell/state/downloads/transfer-file";
import { waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Platform } from "react-native";
import { saveTextFile } from "~/platform/save-text-file";
import { blobUtilModule } from "../fakes/blob-util";
import { fileSystem, fileSystemModule } from "../fakes/file-system";
import { transfers } from "../fakes/file-transfers";
import { mmkv } from "../fakes/mmkv";
import { nativePlayer } from "../fakes/track-player";
import { phone } from "../support/phone";

const downloadTask = fileSystemModule.FileSystemDownloadTask.prototype;
const { start: startTask } = downloadTask;

function listDownloadedIds({ account, store }) {
	return [...store.get(account.downloads.downloadedIdsAtom).keys()];
}

/** Omits Android Auto's tree, which exists even while signed out. */
function listFileNames() {
	return fileSystem
		.listFiles()
		.map((file) => file.name)
		.filter((name) => name !== "car-browse-tree.json");
}

async function downloadTrack(app, trackId) {
	await app.account.downloads.requestDownload({ trackIds: [trackId] });
	await waitFor(() => expect(listDownloadedIds(app)).toContain(trackId));
}

function waitForPause({ account, store }, reason) {
	return waitFor(() =>
		expect(store.get(account.downloads.progress.pauseReasonAtom)).toBe(
			reason,
		),
	);
}

/** Replaces the next native transfer. `runTransfer` starts the real one. */
function interceptNextTransfer(intercept) {
	jest.spyOn(downloadTask, "start").mockImplementationOnce(function (
		...parameters
	) {
		return intercept(() => startTask.apply(this, parameters));
	});
}

test("plays a download from its file after a restart in airplane mode", async () => {
	const app = await phone.launchSignedIn([{}]);
	await downloadTrack(app, app.trackIds[0]);
	await phone.setAirplaneMode(true);

	const { downloads, player } = (await phone.launchApp()).account;
	await Promise.all([
		downloads.waitUntilLoaded(),
		player.waitUntilRestored(),
	]);
	player.playTracks(app.trackIds);

	await waitFor(() =>
		expect(nativePlayer.getPlayingTrack()?.url).toMatch(
			/^file:\/\/.*\.wav$/,
		),
	);
});

test("does not list a download that was cut midway, and finishes it after a restart", async () => {
	const app = await phone.launchSignedIn([{}]);
	transfers.cutNextTransfer(100);
	interceptNextTransfer((runTransfer) =>
		runTransfer().finally(() => phone.setAirplaneMode(true)),
	);
	await app.account.downloads.requestDownload({ trackIds: app.trackIds });
	await waitForPause(app, "offline");

	const nextLaunch = await phone.launchApp();
	await waitForPause(nextLaunch, "offline");
	expect(
		await nextLaunch.account.downloads.openFile(app.trackIds[0]),
	).toBeNull();

	await phone.setAirplaneMode(false);
	await waitFor(() =>
		expect(listDownloadedIds(nextLaunch)).toEqual(app.trackIds),
	);
	expect(transfers.log.at(-1).headers).toEqual(
		Platform.OS === "android" ? { Range: "bytes=100-" } : {},
	);
});

test("starts no transfer that the disk has no room for", async () => {
	const app = await phone.launchSignedIn([{}]);
	fileSystem.setAvailableBytes(RESERVED_BYTES);
	await app.account.downloads.requestDownload({ trackIds: app.trackIds });
	await waitForPause(app, "storageFull");
	expect(transfers.log).toEqual([]);
});

test("keeps what finished and no partial file when the disk fills up midway", async () => {
	const app = await phone.launchSignedIn([{}, {}]);
	const [finishedId, stoppedId] = app.trackIds;
	const { downloads } = app.account;
	await downloadTrack(app, finishedId);
	interceptNextTransfer((runTransfer) => {
		fileSystem.setAvailableBytes(100);
		return runTransfer();
	});

	await downloads.requestDownload({ trackIds: [stoppedId] });

	await waitForPause(app, "storageFull");
	expect(app.store.get(downloads.storageAlert.isDueAtom)).toBe(true);
	expect(listDownloadedIds(app)).toEqual([finishedId]);
	expect(listFileNames()).toHaveLength(1);
});

test("downloads a track again after a cancelled transfer that never settles", async () => {
	const app = await phone.launchSignedIn([{}]);
	const target = { trackIds: app.trackIds };
	const stallTransfer = jest.fn(() => new Promise(() => {}));
	interceptNextTransfer(stallTransfer);
	await app.account.downloads.requestDownload(target);
	await waitFor(() => expect(stallTransfer).toHaveBeenCalled());

	await app.account.downloads.cancelDownload(target);
	await downloadTrack(app, app.trackIds[0]);
});

test("keeps downloads out of the iCloud backup", async () => {
	const { excludeFromBackupKey } = blobUtilModule.ios;
	const app = await phone.launchSignedIn([{}]);
	excludeFromBackupKey.mockClear();
	await downloadTrack(app, app.trackIds[0]);
	expect(excludeFromBackupKey.mock.calls).toEqual(
		Platform.OS === "ios"
			? [[expect.stringContaining(app.account.userId)]]
			: [],
	);
});

test("erases files, records and cached covers on sign-out", async () => {
	const clearDiskCache = jest
		.spyOn(Image, "clearDiskCache")
		.mockResolvedValueOnce(true);
	const clearMemoryCache = jest
		.spyOn(Image, "clearMemoryCache")
		.mockResolvedValueOnce(true);
	const app = await phone.launchSignedIn([{}]);
	const { userId } = app.account;
	await downloadTrack(app, app.trackIds[0]);

	await app.client.session.signOut();

	expect(listFileNames()).toEqual([]);
	expect(mmkv.listKeys().join()).not.toContain(userId);
	expect(clearDiskCache).toHaveBeenCalled();
	expect(clearMemoryCache).toHaveBeenCalled();
});

test("erases an exported playlist on sign-out", async () => {
	const { client } = await phone.launchSignedIn([{}]);
	await saveTextFile({
		name: "Road trip",
		extension: "m3u8",
		mimeType: "audio/x-mpegurl",
		text: "#EXTM3U",
	});
	expect(listFileNames()).toEqual(["Road trip.m3u8"]);

	await client.session.signOut();

	expect(listFileNames()).toEqual([]);
});
