import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
	applyTrackValues,
	convertToTrackValues,
	listWinningFields,
	pickTrackValues,
} from "./track-edit";

const track = {
	artist: "Guest",
	albumArtist: "Band",
	album: "Live",
	hasLyrics: true,
	hasChapters: true,
};

function applyFields(fields) {
	return applyTrackValues(track, convertToTrackValues(fields));
}

describe("applyTrackValues", () => {
	it("regroups a track that loses its album artist", () => {
		expect(applyFields({ albumArtist: null }).albumKey).toBe("guest\tlive");
	});

	it("treats blank lyrics and an empty chapter list as none", () => {
		expect(applyFields({ lyrics: "", chapters: [] })).toMatchObject({
			hasLyrics: false,
			hasChapters: false,
		});
	});

	it("copies neither undefined fields, the stamp nor the lyrics to a listed track", () => {
		const edited = applyFields({
			album: undefined,
			lyrics: "Words",
			editedAt: "2024-01-01T00:00:00Z",
		});
		expect(edited).toStrictEqual({ ...track, albumKey: "band\tlive" });
	});
});

describe("listWinningFields", () => {
	function mergeEdits(edits) {
		const stored = { values: {}, stamps: {} };
		for (const edit of edits) {
			const fieldNames = listWinningFields(edit, stored);
			Object.assign(
				stored.values,
				pickTrackValues(edit.values, fieldNames),
			);
			for (const name of fieldNames) stored.stamps[name] = edit.stamp;
		}
		return stored;
	}

	it("gives the same result in any order of arrival, with repeats", () => {
		const fields = fc.record(
			{
				title: fc.constantFrom("A", "B"),
				year: fc.constantFrom(null, 999, 1977),
				isFavorite: fc.boolean(),
				lyrics: fc.constantFrom(
					null,
					"One",
					"[00:01.00]One",
					"[00:02.00]One",
				),
			},
			{ requiredKeys: [] },
		);
		const edit = fc.record({
			stamp: fc.nat(2),
			values: fields.map(convertToTrackValues),
		});
		const deliveries = fc.array(edit).chain((edits) =>
			fc.tuple(
				fc.constant(edits),
				fc.shuffledSubarray([...edits, ...edits], {
					minLength: 2 * edits.length,
				}),
			),
		);
		fc.assert(
			fc.property(deliveries, ([edits, shuffledEdits]) => {
				expect(mergeEdits(shuffledEdits)).toEqual(mergeEdits(edits));
			}),
			{ seed: 4 },
		);
	});
});
