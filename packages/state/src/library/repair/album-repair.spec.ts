import {
	launchLibrary,
	waitForAssertion,
} from "@cratewell/test/support/library-app";
import { launchOfflineLibrary } from "@cratewell/test/support/offline-library";
import { describe, expect, it } from "vitest";

const UNTAGGED = { artist: "Unknown Artist", album: "Unknown Album" };
const TWO_DISCS = [
	{ album: "Live (Disc 1)", trackNo: 1 },
	{ album: "Live (Disc 2)", trackNo: 1 },
];

function getSuggestions({ store, library }) {
	return store.get(library.repair.suggestionsAtom);
}

function listAlbums({ library }) {
	return library.albums.getCollection().listItems();
}

function createNumberedTracks(artists, fields = {}) {
	return artists.map((artist, index) => ({
		artist,
		trackNo: index + 1,
		...fields,
	}));
}

describe("album repair", () => {
	it.each([
		[
			"mixedArtists",
			createNumberedTracks(["Ada", "Bo"], { folder: "Rips/Sampler" }),
			"Album",
			"Various Artists",
		],
		[
			"mixedArtists",
			createNumberedTracks(["Ada", "Ada", "Ada & Bo"]),
			"Album",
			"Ada",
		],
		[
			"featuredArtists",
			createNumberedTracks([
				"Ada",
				"Ada feat. Bo",
				"Ada (ft. Cy)",
				"Ada; Di",
			]),
			"Album",
			"Ada",
		],
		["discTitles", TWO_DISCS, "Live", "Artist"],
		[
			"discTitles",
			["Live", "Live [CD2]", "Live - Disk Three"].map((album) => ({
				album,
				trackNo: 1,
			})),
			"Live",
			"Artist",
		],
		[
			"untaggedFolder",
			Array(2).fill({ ...UNTAGGED, folder: "Tapes/Ada - Demos" }),
			"Demos",
			"Ada",
		],
		[
			"untaggedFolder",
			Array(2).fill({ ...UNTAGGED, folder: "1999-05-01 - Oslo" }),
			"1999-05-01 - Oslo",
			"Unknown Artist",
		],
	])(
		"forms the previewed album from a %s suggestion (%#)",
		async (kind, tracks, title, artist) => {
			const app = await launchOfflineLibrary(tracks);
			const suggestions = getSuggestions(app);
			expect(suggestions).toMatchObject([
				{ kind, after: { title, artist } },
			]);
			await app.library.repair.applySuggestion(suggestions[0]);
			expect(listAlbums(app)).toMatchObject([{ title, artist }]);
			expect(getSuggestions(app)).toEqual([]);
		},
	);

	it.each([
		[
			"two artists' albums of one title in one folder",
			createNumberedTracks(["Ada", "Bo"], { folder: "Rips", trackNo: 1 }),
		],
		[
			"one title in two folders",
			[
				{ artist: "Ada", folder: "Ada" },
				{ artist: "Bo", folder: "Bo" },
			],
		],
		[
			"two loose files of one album title",
			createNumberedTracks(["Ada", "Bo"]),
		],
		["a single disc", [TWO_DISCS[0]]],
		[
			"volumes of a series",
			[{ album: "Hits Vol. 1" }, { album: "Hits Vol. 2" }],
		],
		["untagged files without a folder", [UNTAGGED, UNTAGGED]],
		[
			"untagged files in Downloads",
			Array(2).fill({ ...UNTAGGED, folder: "Downloads" }),
		],
	])("suggests nothing for %s", async (_description, tracks) => {
		expect(getSuggestions(await launchOfflineLibrary(tracks))).toEqual([]);
	});

	it("merges nothing on its own", async () => {
		const app = await launchOfflineLibrary(TWO_DISCS);
		expect(getSuggestions(app)[0].before).toMatchObject([
			{ title: "Live (Disc 1)" },
			{ title: "Live (Disc 2)" },
		]);
		expect(listAlbums(app)).toHaveLength(2);
	});

	it("numbers untagged files by their folder and file name", async () => {
		const app = await launchOfflineLibrary([
			{ ...UNTAGGED, folder: "Demos/CD1", fileName: "03 Intro.mp3" },
			{ ...UNTAGGED, folder: "Demos/CD2", fileName: "1999 take.mp3" },
		]);
		await app.library.repair.applySuggestion(getSuggestions(app)[0]);
		expect(app.library.listTracks()).toMatchObject([
			{ discNo: 1, trackNo: 3 },
			{ discNo: 2, trackNo: null },
		]);
	});

	it("restores every field on undo", async () => {
		const app = await launchOfflineLibrary(TWO_DISCS);
		const originalTracks = app.library.listTracks();
		const [suggestion] = getSuggestions(app);
		await app.library.repair.applySuggestion(suggestion);
		await app.library.repair.undoSuggestion(suggestion);
		expect(app.library.listTracks()).toEqual(originalTracks);
	});

	it("keeps an edit made between applying and undoing", async () => {
		const app = await launchOfflineLibrary(TWO_DISCS);
		const [suggestion] = getSuggestions(app);
		await app.library.repair.applySuggestion(suggestion);
		await app.library.editor.editTracks([app.trackIds[0]], {
			album: "Mine",
		});
		await app.library.repair.undoSuggestion(suggestion);
		expect(app.library.getTrack(app.trackIds[0]).album).toBe("Mine");
	});

	it("remembers a dismissal after a restart", async () => {
		const app = await launchOfflineLibrary(TWO_DISCS);
		await app.library.repair.dismissSuggestion(getSuggestions(app)[0].id);
		app.stop();
		const restartedApp = await launchLibrary(app.device);
		await waitForAssertion(() =>
			expect(getSuggestions(restartedApp)).toEqual([]),
		);
	});
});
