import {
	SMART_LIST_RULES,
	selectSmartListIds,
} from "@cratewell/models/smart-lists";
import { launchLibrary } from "@cratewell/test/support/library-app";
import { launchOfflineLibrary } from "@cratewell/test/support/offline-library";
import fc from "fast-check";
import { expect, it } from "vitest";

const SONG_SORTS = [
	"title",
	"artist",
	"album",
	"recentlyAdded",
	"year",
	"duration",
	"playCount",
];
const TRACK_COUNT = 150;

const fieldsArbitrary = fc.record(
	{
		title: fc.constantFrom("a", "B", "é 2", "E 10", "7"),
		artist: fc.constantFrom("Ada", "ada", "Bo", "Ada; Bo"),
		albumArtist: fc.constantFrom(null, "Bo", "Various Artists"),
		album: fc.constantFrom("One", "ONE", "Two", "Unknown Album"),
		trackNo: fc.constantFrom(null, 1, 2),
		year: fc.constantFrom(null, 1999, 2000),
		isFavorite: fc.boolean(),
	},
	{ requiredKeys: [] },
);
const stepArbitrary = fc.record({
	action: fc.constantFrom("edit", "edit", "delete", "play", "read"),
	startIndex: fc.nat(TRACK_COUNT - 1),
	trackCount: fc.constantFrom(1, 3, 120),
	fields: fieldsArbitrary,
});

function readViews({ store, library }) {
	const { songs, albums, artists, search } = library;
	return {
		songs: SONG_SORTS.flatMap((sort) =>
			[false, true].map((isReversed) =>
				store.get(songs.getListAtom(sort, isReversed)),
			),
		),
		smartLists: Object.keys(SMART_LIST_RULES).map((kind) =>
			store.get(songs.getSmartListAtom(kind)),
		),
		albums: store
			.get(albums.getListAtom("artist"))
			.ids.map((id) => albums.getAlbum(id)),
		artists: store
			.get(artists.getListAtom("name"))
			.ids.map((id) => artists.getArtist(id)),
		results: search.getResults("o"),
	};
}

it("keeps every view equal to one that is built from scratch", async () => {
	const property = fc.asyncProperty(
		fc.array(fieldsArbitrary, {
			minLength: TRACK_COUNT,
			maxLength: TRACK_COUNT,
		}),
		fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
		async (trackFields, steps) => {
			const app = await launchOfflineLibrary(trackFields);
			const { editor } = app.library;
			readViews(app);
			for (const { action, startIndex, trackCount, fields } of steps) {
				const trackIds = app.trackIds.slice(
					startIndex,
					startIndex + trackCount,
				);
				if (action === "edit")
					await editor.editTracks(trackIds, fields);
				if (action === "delete") await editor.deleteTracks(trackIds);
				if (action === "play") await editor.recordPlay(trackIds[0]);
				if (action === "read") readViews(app);
			}
			const views = readViews(app);
			app.stop();
			const restartedApp = await launchLibrary(app.device);
			expect(views).toEqual(readViews(restartedApp));
			expect(views.smartLists).toEqual(
				Object.keys(SMART_LIST_RULES).map((kind) =>
					selectSmartListIds(kind, app.library.listTracks()),
				),
			);
			restartedApp.stop();
		},
	);
	await fc.assert(property, { seed: 4, numRuns: 30 });
});
