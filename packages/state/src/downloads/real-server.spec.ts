import { readFile } from "node:fs/promises";
import { signUp } from "@cratewell/test/support/accounts";
import {
	createDownloadDevice,
	launchDownloads,
} from "@cratewell/test/support/download-app";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { S3_VARIABLES } from "@cratewell/test/support/storage";
import { useTestServer } from "@cratewell/test/support/test-server";
import { uploadContent } from "@cratewell/test/support/uploads";
import { describe, expect, it, vi } from "vitest";
import { DATA_SAVER } from "../player/data-saver";

const server = useTestServer({ variables: S3_VARIABLES });

async function launchWithAlacTrack() {
	const account = await signUp(server);
	const { id } = await uploadTrack(account, getFixturePath("alac-16.m4a"));
	const app = await launchDownloads(createDownloadDevice(server, account));
	async function downloadTrack(dataSaver = "off") {
		app.store.set(app.context.preferences.getAtom(DATA_SAVER), dataSaver);
		await app.downloadTarget({ trackIds: [id] });
		return app.downloads.openFile(id);
	}
	return { ...app, trackId: id, downloadTrack };
}

describe("the downloaded copy of an ALAC track", () => {
	it.each([
		{ dataSaver: "off", isCellular: true, format: "flac" },
		{ dataSaver: "cellular", isCellular: false, format: "flac" },
		{ dataSaver: "cellular", isCellular: true, format: "m4a" },
	])(
		"is $format with data saver $dataSaver and isCellular $isCellular",
		async ({ dataSaver, isCellular, format }) => {
			const app = await launchWithAlacTrack();
			app.device.memoryDevice.setNetworkStatus({
				isConnected: true,
				isCellular,
			});
			expect((await app.downloadTrack(dataSaver)).format).toBe(format);
		},
	);

	it("is never the large one that the server offers during a conversion", async () => {
		const app = await launchWithAlacTrack();
		const { playback } = app.context.api;
		const playableLink = await playback.getStreamLink(
			app.trackId,
			"playable",
		);
		vi.spyOn(playback, "getStreamLink").mockResolvedValueOnce(playableLink);
		expect((await app.downloadTrack("always")).format).toBe("m4a");
		expect([...app.files.keys()].join()).not.toContain(".flac");
	});
});

describe("the seek table of a downloaded MP3", () => {
	async function launchWithDownloadedMp3() {
		const account = await signUp(server);
		const part = await readFile(getFixturePath("stream-capture.mp3"));
		const { id } = await uploadContent(
			account,
			Buffer.concat(Array(10).fill(part)),
		);
		const app = await launchDownloads(
			createDownloadDevice(server, account),
		);
		await app.downloadTarget({ trackIds: [id] });
		return { ...app, trackId: id };
	}

	it("is the stream link's, also after a restart", async () => {
		const { account, trackId, ...app } = await launchWithDownloadedMp3();
		const link = await account.api.playback.getStreamLink(
			trackId,
			"playable",
		);
		app.stop();
		const { downloads } = await launchDownloads(app.device);
		expect(link.seekTable.length).toBeGreaterThan(0);
		expect((await downloads.openFile(trackId)).seekTable).toEqual(
			link.seekTable,
		);
	});

	it("is deleted with the download", async () => {
		const { context, downloads } = await launchWithDownloadedMp3();
		await downloads.removeAllDownloads();
		expect(
			await context.storage.readEntries("downloads:seek-table:"),
		).toEqual(new Map());
	});
});

it("keeps a playlist's download whose track a resync does not list", async () => {
	const { library, trackId, ...app } = await launchWithAlacTrack();
	const listId = await library.playlists.createPlaylist("Rips", [trackId]);
	await library.syncNow();
	await app.downloadTarget({ listId, trackIds: [trackId] });
	await server.runQuery("DELETE FROM tracks WHERE id = $1", [trackId]);
	await server.runQuery("DELETE FROM sync_checkpoints WHERE user_id = $1", [
		app.context.userId,
	]);
	await library.syncNow();
	app.stop();

	const nextLaunch = await launchDownloads(app.device);
	expect(
		nextLaunch.store.get(nextLaunch.downloads.lists.onlyCopiesAtom),
	).toMatchObject([{ trackId }]);
	expect(await nextLaunch.downloads.openFile(trackId)).not.toBeNull();
});

it("fails at once, with the server's reason, on a suspended account", async () => {
	const { downloads, store, trackId, ...app } = await launchWithAlacTrack();
	await server.runQuery(
		"UPDATE users SET suspended_at = now() WHERE id = $1",
		[app.context.userId],
	);
	const getStreamLink = vi.spyOn(app.context.api.playback, "getStreamLink");
	await downloads.requestDownload({ trackIds: [trackId] });
	await app.waitForStatus(trackId, "failed");
	expect(store.get(downloads.progress.failuresAtom).get(trackId).code).toBe(
		"account_suspended",
	);
	expect(getStreamLink).toHaveBeenCalledOnce();
});
