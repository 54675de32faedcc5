import { describe, expect, it } from "vitest";
import { getAlbumKey } from "./album-key";

const tags = {
	artist: "Café Nord",
	albumArtist: null,
	album: "It's Late - Live",
};

describe("getAlbumKey", () => {
	it.each([
		["letter case", { album: "IT'S LATE - LIVE" }],
		["whitespace", { album: " It's\u00a0Late  -\tLive " }],
		["typographic dashes and quotes", { album: "It’s Late – Live" }],
		["decomposed accents", { artist: "Cafe\u0301 Nord" }],
		[
			"the artist when there is an album artist",
			{ artist: "Guest", albumArtist: "Café Nord" },
		],
		["a blank album artist", { albumArtist: " " }],
	])("ignores %s", (_difference, changedTags) => {
		expect(getAlbumKey({ ...tags, ...changedTags })).toBe(
			getAlbumKey(tags),
		);
	});

	it("separates albums of one title by different artists", () => {
		expect(getAlbumKey({ ...tags, artist: "Other" })).not.toBe(
			getAlbumKey(tags),
		);
	});

	it("keeps the boundary between artist and album", () => {
		expect(getAlbumKey({ ...tags, artist: "a\tb", album: "c" })).not.toBe(
			getAlbumKey({ ...tags, artist: "a", album: "b\tc" }),
		);
	});
});
