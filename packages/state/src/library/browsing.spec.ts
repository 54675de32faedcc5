import { randomUUID } from "node:crypto";
import { launchOfflineLibrary } from "@cratewell/test/support/offline-library";
import { describe, expect, it, vi } from "vitest";
import { getAlbumId } from "./albums";
import { filterIdList } from "./views/sorted-list";

function launchWithTitles(titles) {
	return launchOfflineLibrary(titles.map((title) => ({ title })));
}

function getSongList({ store, library }, sort, isReversed = false) {
	return store.get(library.songs.getListAtom(sort, isReversed));
}

function listAlbums({ store, library }, sort = "title") {
	return store
		.get(library.albums.getListAtom(sort))
		.ids.map((id) => library.albums.getAlbum(id));
}

function listArtists({ store, library }) {
	return store
		.get(library.artists.getListAtom("name"))
		.ids.map((id) => library.artists.getArtist(id));
}

describe("songs", () => {
	it("sorts titles without regard to case, accents, punctuation or a leading The", async () => {
		const expected = [
			"apple",
			"The Bridge",
			"Échos",
			"(Intro)",
			"Øresund",
			"Part 2",
			"Part 10",
			"99",
			"東京",
		];
		const app = await launchWithTitles([...expected].reverse());
		expect(app.getTitles(getSongList(app, "title").ids)).toEqual(expected);
	});

	it("gives the first index of each letter", async () => {
		const app = await launchWithTitles([
			"Aa",
			"Ab",
			"Écho",
			"1999",
			"東京",
		]);
		expect(getSongList(app, "title").sections).toEqual([
			{ letter: "A", index: 0 },
			{ letter: "E", index: 2 },
			{ letter: "#", index: 3 },
		]);
	});

	it("recomputes the sections of a filtered list", async () => {
		const app = await launchWithTitles(["Aa", "Ab", "B", "C"]);
		const ids = [app.trackIds[1], app.trackIds[3]];
		expect(
			filterIdList(getSongList(app, "title"), (id) => ids.includes(id)),
		).toEqual({
			ids,
			sections: [
				{ letter: "A", index: 0 },
				{ letter: "C", index: 1 },
			],
		});
	});

	it("keeps album order within a reversed sort by album", async () => {
		const app = await launchOfflineLibrary([
			{ title: "A1", album: "A", trackNo: 1 },
			{ title: "B2", album: "B", trackNo: 2 },
			{ title: "B1", album: "B", trackNo: 1 },
		]);
		expect(app.getTitles(getSongList(app, "album", true).ids)).toEqual([
			"B1",
			"B2",
			"A1",
		]);
	});

	it.each([false, true])(
		"lists a missing year last (reversed: %s)",
		async (isReversed) => {
			const app = await launchOfflineLibrary([
				{ year: null },
				{ year: 1990 },
				{ year: 2000 },
			]);
			expect(getSongList(app, "year", isReversed).ids[2]).toBe(
				app.trackIds[0],
			);
		},
	);

	it("leaves unplayed tracks out of Most Played", async () => {
		const { store, library, trackIds } = await launchOfflineLibrary([
			{},
			{ playCount: 1 },
			{},
		]);
		const listAtom = library.songs.getSmartListAtom("mostPlayed");
		store.sub(listAtom, () => {});
		await library.editor.recordPlay(trackIds[2]);
		await library.editor.recordPlay(trackIds[2]);
		expect(store.get(listAtom)).toEqual([trackIds[2], trackIds[1]]);
	});

	it("refills Recently Added to 50 after a deletion", async () => {
		const { store, library, trackIds } = await launchOfflineLibrary(
			Array.from({ length: 60 }, (_, index) => ({
				addedAt: new Date(1e12 - index).toISOString(),
			})),
		);
		const listAtom = library.songs.getSmartListAtom("recentlyAdded");
		store.sub(listAtom, () => {});
		await library.editor.deleteTracks([trackIds[0]]);
		expect(store.get(listAtom)).toEqual(trackIds.slice(1, 51));
	});

	it("notifies only the track's own atom of a favorite", async () => {
		const { store, library, trackIds } = await launchWithTitles(["A", "B"]);
		const [onOwnChange, onOtherChange] = [vi.fn(), vi.fn()];
		store.sub(library.getTrackAtom(trackIds[0]), onOwnChange);
		for (const otherAtom of [
			library.getTrackAtom(trackIds[1]),
			library.songs.getListAtom("title"),
			library.songs.getSmartListAtom("recentlyAdded"),
			library.albums.getListAtom("title"),
			library.albums.getAlbumAtom(
				getAlbumId(library.getTrack(trackIds[0])),
			),
			library.artists.getListAtom("name"),
			library.playlists.listAtom,
			library.search.createResultsAtom("a"),
			library.repair.suggestionsAtom,
		])
			store.sub(otherAtom, onOtherChange);
		await library.editor.editTracks([trackIds[0]], { isFavorite: true });
		expect(onOwnChange).toHaveBeenCalledOnce();
		expect(onOtherChange).not.toHaveBeenCalled();
	});
});

describe("albums", () => {
	it("groups spellings of one album under a URL-safe id", async () => {
		const app = await launchOfflineLibrary([
			{ artist: "Guest", albumArtist: "the  band", album: "It’s Live" },
			{ artist: "The Band", album: "IT'S LIVE" },
		]);
		expect(listAlbums(app).map(({ id }) => id)).toEqual([
			expect.stringMatching(/^[0-9a-z]{14}$/),
		]);
	});

	it("orders tracks by disc, number and title", async () => {
		const app = await launchOfflineLibrary([
			{ title: "Encore", discNo: 2, trackNo: 1 },
			{ title: "Take 10" },
			{ title: "Take 9" },
			{ title: "Second", discNo: 1, trackNo: 2 },
			{ title: "Zenith", trackNo: 1 },
		]);
		const discs = listAlbums(app)[0].discs.map((disc) => [
			disc.discNo,
			app.getTitles(disc.trackIds),
		]);
		expect(discs).toEqual([
			[1, ["Zenith", "Second", "Take 9", "Take 10"]],
			[2, ["Encore"]],
		]);
	});

	it("sums the length and takes the latest year", async () => {
		const app = await launchOfflineLibrary([
			{ durationMs: 1_000, year: 1999 },
			{ durationMs: 500, year: 2004 },
		]);
		expect(listAlbums(app)[0]).toMatchObject({
			durationMs: 1_500,
			year: 2004,
		});
	});

	it.each([
		["title", "ABC"],
		["artist", "CBA"],
		["year", "BCA"],
		["recentlyAdded", "CAB"],
	])("sorts by %s", async (sort, expected) => {
		const app = await launchOfflineLibrary([
			{ album: "A", artist: "Z", addedAt: "2024-02" },
			{ album: "B", artist: "Y", year: 2001, addedAt: "2024-01" },
			{ album: "C", artist: "X", year: 2000, addedAt: "2024-03" },
		]);
		expect(listAlbums(app, sort).map(({ title }) => title)).toEqual([
			...expected,
		]);
	});

	it("lends the album's cover to a track that has none", async () => {
		const artworkKey = randomUUID();
		const { library, trackIds } = await launchOfflineLibrary([
			{},
			{ artworkKey },
		]);
		expect(library.covers.getCoverKey(trackIds[0])).toBe(artworkKey);
	});

	it("lends no cover in Unknown Album", async () => {
		const album = "Unknown Album";
		const { library, trackIds } = await launchOfflineLibrary([
			{ album },
			{ album, artworkKey: randomUUID() },
		]);
		expect(library.covers.getCoverKey(trackIds[0])).toBeNull();
	});
});

describe("artists", () => {
	it("splits several values but keeps each name whole", async () => {
		const app = await launchOfflineLibrary([
			{ artist: "AC/DC; Simon & Garfunkel" },
		]);
		expect(listArtists(app).map(({ name }) => name)).toEqual([
			"AC/DC",
			"Simon & Garfunkel",
		]);
	});

	it("lists the albums that an artist appears on apart from their own", async () => {
		const compilation = {
			album: "Sampler",
			albumArtist: "Various Artists",
		};
		const app = await launchOfflineLibrary([
			{ artist: "Ada", album: "Debut" },
			{ artist: "Ada", ...compilation },
			{ artist: "Bo", ...compilation },
		]);
		const [debut, sampler] = listAlbums(app);
		expect(listArtists(app)[0]).toMatchObject({
			albumIds: [debut.id],
			appearsOnAlbumIds: [sampler.id],
			trackIds: app.trackIds.slice(0, 2),
		});
	});
});
