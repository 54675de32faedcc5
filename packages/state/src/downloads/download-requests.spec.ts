import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import {
	launchDownloads,
	launchSeededDownloads,
} from "@cratewell/test/support/download-app";
import { waitForAssertion } from "@cratewell/test/support/library-app";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FAVORITES_LIST_ID } from "./download-requests";

const server = useMemoryServer();

/** Downloads a playlist of the first two of three tracks. */
async function downloadPlaylist() {
	const app = await launchSeededDownloads(server, [{}, {}, {}]);
	const { playlists } = app.library;
	const listedIds = app.trackIds.slice(0, 2);
	const listId = await playlists.createPlaylist("Road trip", listedIds);
	await app.library.syncNow();
	await app.downloadTarget({ listId, trackIds: listedIds });
	const removeFirstEntry = () =>
		playlists.removeEntries(listId, [
			playlists.getPlaylist(listId).entries[0].id,
		]);
	return { ...app, playlists, listId, listedIds, removeFirstEntry };
}

describe("a downloaded playlist", () => {
	it("downloads a track that is added", async () => {
		const app = await downloadPlaylist();
		await app.playlists.addTracks(app.listId, [app.trackIds[2]]);
		await app.waitForDownloads(app.trackIds);
	});

	it("drops the download of a track that is taken out", async () => {
		const app = await downloadPlaylist();
		await app.removeFirstEntry();
		await app.waitForDownloads([app.trackIds[1]]);
	});

	it("keeps a track that was also downloaded by itself", async () => {
		const app = await downloadPlaylist();
		await app.downloads.requestDownload({ trackIds: [app.trackIds[0]] });
		await app.removeFirstEntry();
		await app.removeFirstEntry();
		await app.waitForDownloads([app.trackIds[0]]);
	});

	it("keeps the file of a track that is taken out and put back while offline", async () => {
		const app = await downloadPlaylist();
		await app.setAirplaneMode(true);
		await app.removeFirstEntry();
		await app.library.syncNow();
		await app.playlists.addTracks(app.listId, [app.trackIds[0]]);
		await app.setAirplaneMode(false);
		await app.library.syncNow();
		await app.waitForDownloads(app.listedIds);
		expect(app.storage.audioTransfers).toHaveLength(2);
	});

	it("does not bring back a download that the user removed", async () => {
		const app = await downloadPlaylist();
		await app.downloads.removeDownload({ trackIds: [app.trackIds[0]] });
		await app.playlists.addTracks(app.listId, [app.trackIds[2]]);
		await app.waitForDownloads(app.trackIds.slice(1));
		await app.waitForStatus(app.trackIds[0], "none");
	});

	it("leaves its downloads when the playlist is deleted", async () => {
		const app = await downloadPlaylist();
		await app.playlists.deletePlaylist(app.listId);
		await app.library.syncNow();
		expect(app.listDownloadedIds()).toEqual([...app.listedIds].sort());
	});

	it("leaves the tracks of another downloaded list when its download is removed", async () => {
		const app = await downloadPlaylist();
		const favoriteIds = [app.trackIds[0]];
		await app.library.editor.editTracks(favoriteIds, { isFavorite: true });
		await app.downloadTarget({
			listId: FAVORITES_LIST_ID,
			trackIds: favoriteIds,
		});
		await app.downloads.removeDownload({
			listId: app.listId,
			trackIds: app.listedIds,
		});
		expect(app.listDownloadedIds()).toEqual(favoriteIds);
	});

	it("leaves the tracks of a downloaded album when its download is removed", async () => {
		const app = await downloadPlaylist();
		const albumTrackIds = app.trackIds.slice(1);
		await app.downloadTarget({ trackIds: albumTrackIds });
		await app.downloads.removeDownload({
			listId: app.listId,
			trackIds: app.listedIds,
		});
		expect(app.listDownloadedIds()).toEqual(albumTrackIds.sort());
	});

	it("no longer shows as downloaded once its pending tracks are cancelled", async () => {
		const { downloads, listId, trackIds, ...app } =
			await downloadPlaylist();
		await app.setAirplaneMode(true);
		await app.playlists.addTracks(listId, [trackIds[2]]);
		await downloads.cancelPendingDownloads();
		const progressAtom = downloads.progress.createTargetAtom({
			listId,
			trackIds,
		});
		expect(app.store.get(progressAtom).status).toBe("none");
	});
});

describe("downloaded Favorites", () => {
	it("follow the edits of another device", async () => {
		const app = await launchSeededDownloads(server, [
			{ isFavorite: true },
			{},
		]);
		const [firstId, secondId] = app.trackIds;
		await app.downloadTarget({
			listId: FAVORITES_LIST_ID,
			trackIds: [firstId],
		});
		const editedAt = new Date().toISOString();
		await app.account.api.library.editTrack(firstId, {
			isFavorite: false,
			editedAt,
		});
		await app.account.api.library.editTrack(secondId, {
			isFavorite: true,
			editedAt,
		});
		await app.waitForDownloads([secondId]);
	});
});

describe("any sequence of commands in two tabs", () => {
	const TRACK_INDEXES = [0, 1, 2, 3];
	const commandArbitrary = fc.record({
		kind: fc.constantFrom(
			"request",
			"request",
			"remove",
			"removeAll",
			"restart",
		),
		tabIndex: fc.nat(1),
		trackIndexes: fc.subarray(TRACK_INDEXES),
		waitsForRequest: fc.boolean(),
	});

	async function checkCommands(commands) {
		const app = await launchSeededDownloads(
			server,
			TRACK_INDEXES.map(() => ({})),
		);
		const tabs = [app, await launchDownloads(app.device)];
		let expectedIds = [];
		for (const {
			kind,
			tabIndex,
			trackIndexes,
			waitsForRequest,
		} of commands) {
			const { downloads, stop } = tabs[tabIndex];
			const trackIds = trackIndexes.map((index) => app.trackIds[index]);
			if (kind === "request") {
				await downloads.requestDownload({ trackIds });
				expectedIds = [...new Set([...expectedIds, ...trackIds])];
			} else if (kind === "remove") {
				await downloads.removeDownload({ trackIds });
				expectedIds = expectedIds.filter(
					(id) => !trackIds.includes(id),
				);
			} else if (kind === "removeAll") {
				await downloads.removeAllDownloads();
				expectedIds = [];
			} else {
				stop();
				tabs[tabIndex] = await launchDownloads(app.device);
			}
			if (waitsForRequest) await app.account.api.auth.checkHealth();
		}
		for (const tab of tabs) await tab.waitForDownloads(expectedIds);
		await waitForAssertion(() =>
			expect(app.files.size).toBe(expectedIds.length),
		);
		for (const tab of tabs) tab.stop();
	}

	it("ends with one file for each requested track", () =>
		fc.assert(
			fc.asyncProperty(
				fc.array(commandArbitrary, { minLength: 3, maxLength: 10 }),
				checkCommands,
			),
			{
				seed: 6,
				numRuns: 25,
				endOnFailure: true,
			},
		));
});
