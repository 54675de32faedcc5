import { LIMITS } from "@cratewell/models/limits";
import { comparePlaylistEntries } from "@cratewell/models/playlist-order";
import { launchLibrary } from "@cratewell/test/support/library-app";
import { launchOfflineLibrary } from "@cratewell/test/support/offline-library";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { planInsertion } from "./playlist-positions";

describe("offline track edits", () => {
	it("shows an edit before it is stored", async () => {
		const { library, trackIds } = await launchOfflineLibrary([{}]);
		const write = library.editor.editTracks(trackIds, { title: " New " });
		expect(library.getTrack(trackIds[0]).title).toBe("New");
		await write;
	});

	it("stores a play without any timer", async () => {
		const { library, trackIds, device, stop } = await launchOfflineLibrary([
			{},
		]);
		vi.useFakeTimers();
		await library.editor
			.recordPlay(trackIds[0])
			.finally(() => vi.useRealTimers());
		stop();
		const restartedApp = await launchLibrary(device);
		expect(restartedApp.library.getTrack(trackIds[0]).playCount).toBe(1);
	});

	it("reverts a deletion that cannot be stored, and reports no removal", async () => {
		const { library, trackIds, context } = await launchOfflineLibrary([{}]);
		const onRemoval = vi.fn();
		library.onTracksRemoved(onRemoval);
		vi.spyOn(context.storage, "writeEntries").mockRejectedValueOnce(
			new Error("Disk full"),
		);
		await expect(library.editor.deleteTracks(trackIds)).rejects.toThrow(
			"Disk full",
		);
		expect(library.getTrack(trackIds[0])).toBeDefined();
		expect(onRemoval).not.toHaveBeenCalled();
	});

	it("refuses an invalid value", async () => {
		const { library, trackIds } = await launchOfflineLibrary([{}]);
		await expect(
			library.editor.editTracks(trackIds, { title: " " }),
		).rejects.toThrow("can't be empty");
		expect(await library.flushOutbox()).toBe(0);
	});

	it("reports a local deletion", async () => {
		const { library, trackIds } = await launchOfflineLibrary([{}]);
		const onRemoval = vi.fn();
		library.onTracksRemoved(onRemoval);
		await library.editor.deleteTracks(trackIds);
		expect(onRemoval).toHaveBeenCalledWith(trackIds);
	});

	it("counts unsent edits and plays, but not searches", async () => {
		const { library, trackIds } = await launchOfflineLibrary([{}]);
		await library.editor.editTracks(trackIds, { isFavorite: true });
		await library.editor.recordPlay(trackIds[0]);
		await library.searchHistory.recordSearch("jazz");
		expect(await library.flushOutbox()).toBe(2);
	});

	it("shows a replaced cover after a restart", async () => {
		const { library, trackIds, device, stop } = await launchOfflineLibrary([
			{},
		]);
		await library.editor.replaceArtwork(
			trackIds,
			Uint8Array.of(1, 2, 3),
			"image/png",
		);
		stop();
		const { covers } = (await launchLibrary(device)).library;
		expect(covers.getPendingImageUri(covers.getCoverKey(trackIds[0]))).toBe(
			"data:image/png;base64,AQID",
		);
	});

	it("refuses an image past the size limit", async () => {
		const { library, trackIds } = await launchOfflineLibrary([{}]);
		const bytes = new Uint8Array(LIMITS.artworkBytes + 1);
		await expect(
			library.editor.replaceArtwork(trackIds, bytes, "image/png"),
		).rejects.toMatchObject({ code: "file_too_large" });
	});
});

describe("offline playlist edits", () => {
	async function launchWithPlaylist() {
		const app = await launchOfflineLibrary(
			[..."ABC"].map((title) => ({ title })),
		);
		const { playlists } = app.library;
		const playlistId = await playlists.createPlaylist("Mix", app.trackIds);
		const getOrder = () =>
			app.getTitles(playlists.getPlaylist(playlistId).trackIds).join("");
		return {
			...app,
			playlists,
			playlistId,
			getOrder,
			entries: playlists.getPlaylist(playlistId).entries,
		};
	}

	it.each([
		[0, 2, "BCA"],
		[2, 0, "CAB"],
		[0, 1, "BAC"],
	])("moves entry %i to index %i", async (index, targetIndex, expected) => {
		const { playlists, playlistId, entries, getOrder } =
			await launchWithPlaylist();
		await playlists.moveEntry(playlistId, entries[index].id, targetIndex);
		expect(getOrder()).toBe(expected);
	});

	it("removes one of a track's two entries", async () => {
		const { playlists, playlistId, entries, trackIds, getOrder } =
			await launchWithPlaylist();
		await playlists.addTracks(playlistId, [trackIds[0]]);
		await playlists.removeEntries(playlistId, [entries[0].id]);
		expect(getOrder()).toBe("BCA");
	});

	it("drops a deleted track", async () => {
		const { library, trackIds, getOrder } = await launchWithPlaylist();
		await library.editor.deleteTracks([trackIds[1]]);
		expect(getOrder()).toBe("AC");
	});

	it("refuses entries past the limit", async () => {
		const { playlists, playlistId, trackIds } = await launchWithPlaylist();
		const addedIds = Array(LIMITS.entriesPerList).fill(trackIds[0]);
		await expect(
			playlists.addTracks(playlistId, addedIds),
		).rejects.toMatchObject({ code: "limit_exceeded" });
	});

	it("inserts at any index between equal, malformed or very long positions", () => {
		const longPosition = `a0${"V".repeat(300)}`;
		const positionArbitrary = fc.constantFrom(
			"a0",
			"a1",
			"a2",
			"Zz",
			"a10",
			"5",
			"~",
			"a0!",
			"a0~",
			"a~",
			"a0_",
			longPosition,
			`${longPosition}1`,
		);
		const property = fc.property(
			fc.array(positionArbitrary),
			fc.nat(),
			(positions, offset) => {
				const entries = positions
					.map((position, index) => ({
						id: `id${index}`,
						trackId: "track",
						position,
					}))
					.sort(comparePlaylistEntries);
				const index = offset % (entries.length + 1);
				const putEntries = planInsertion(
					entries,
					[{ id: "new", trackId: "track" }],
					index,
				);
				const merged = new Map(
					[...entries, ...putEntries].map((entry) => [
						entry.id,
						entry,
					]),
				);
				expect(
					[...merged.values()]
						.sort(comparePlaylistEntries)
						.map(({ id }) => id),
				).toEqual(
					entries.map(({ id }) => id).toSpliced(index, 0, "new"),
				);
			},
		);
		fc.assert(property, { seed: 4, numRuns: 1_000 });
	});
});
