import { launchOfflineLibrary } from "@cratewell/test/support/offline-library";
import { describe, expect, it } from "vitest";

describe("search", () => {
	it.each([
		["BJORK", "Björk"],
		["björk", "Bjork"],
		["bjork", "Bjo\u0308rk"],
		["royksopp", "Røyksopp"],
		["strasse", "Straße"],
		["lodz", "Łódź"],
		["事変", "東京事変の歌"],
		["사랑", "첫사랑"],
		["ΟΔΟΣ", "οδός"],
		["abc", "ＡＢＣ"],
		["dont", "Don’t Stop"],
		["don't", "Dont Stop"],
		["acdc", "AC/DC"],
		["ac dc", "AC/DC"],
		["jay-z", "Jay Z"],
		["rem", "R.E.M."],
		["!!!", "!!!"],
		["live ...", "Live"],
	])("finds %j in the title %j", async (query, title) => {
		const { library, trackIds } = await launchOfflineLibrary([
			{ title },
			{ title: "Other" },
		]);
		expect(library.search.getResults(query).trackIds).toEqual([
			trackIds[0],
		]);
	});

	it("matches words across fields", async () => {
		const { library, trackIds } = await launchOfflineLibrary([
			{ title: "Harbour", artist: "Ada" },
			{ title: "Harbour", artist: "Bo" },
		]);
		expect(library.search.getResults("ada harb").trackIds).toEqual([
			trackIds[0],
		]);
	});

	it("ranks the title before other fields, and word starts before substrings", async () => {
		const { library, trackIds } = await launchOfflineLibrary([
			{ title: "Rain" },
			{ title: "Rainbow" },
			{ title: "Purple Rain" },
			{ title: "Intro", album: "Rain" },
			{ title: "A Train" },
		]);
		expect(library.search.getResults("rain").trackIds).toEqual(trackIds);
	});

	it("groups the results by kind", async () => {
		const { library } = await launchOfflineLibrary([
			{ artist: "Night Owls" },
			{ album: "Nights" },
			{},
		]);
		await library.playlists.createPlaylist("Midnight");
		const counts = Object.entries(library.search.getResults("night")).map(
			([kind, ids]) => [kind, ids.length],
		);
		expect(Object.fromEntries(counts)).toEqual({
			trackIds: 2,
			albumIds: 2,
			artistIds: 1,
			playlistIds: 1,
		});
	});

	it("matches a single letter only at the start of a word", async () => {
		const { library, trackIds } = await launchOfflineLibrary([
			{ title: "Blue Sky" },
			{ title: "Mist" },
		]);
		expect(library.search.getResults("s").trackIds).toEqual([trackIds[0]]);
	});

	it("finds nothing for a blank query", async () => {
		const { library } = await launchOfflineLibrary([{}]);
		expect(library.search.getResults("  ").trackIds).toEqual([]);
	});
});

describe("search history", () => {
	it("moves a repeated query to the front while offline", async () => {
		const { store, library } = await launchOfflineLibrary([]);
		for (const query of ["jazz", "folk", " ", "Jazz"])
			await library.searchHistory.recordSearch(query);
		expect(store.get(library.searchHistory.queriesAtom)).toEqual([
			"Jazz",
			"folk",
		]);
	});

	it("clears while offline", async () => {
		const { store, library } = await launchOfflineLibrary([]);
		await library.searchHistory.recordSearch("jazz");
		await library.searchHistory.clearHistory();
		expect(store.get(library.searchHistory.queriesAtom)).toEqual([]);
	});
});
