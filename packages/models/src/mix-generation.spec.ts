import { describe, expect, it } from "vitest";
import { describeMixSource, generateMixTrackIds } from "./mix-generation";

const tracks = Array.from({ length: 300 }, (_, index) => ({
	id: `track-${index}`,
	artist: index === 0 ? "Rare" : "Prolific",
	isFavorite: index < 60,
	playCount: index,
	lastPlayedAt: null,
	addedAt: new Date(index).toISOString(),
}));

describe("mix generation", () => {
	it("plays each artist once before any artist twice", () => {
		expect(
			generateMixTrackIds("artistShuffle", tracks).slice(0, 2),
		).toContain("track-0");
	});

	it.each([
		["favorites", 60],
		["mostPlayed", 50],
		["recentlyAdded", 50],
		["artistShuffle", 100],
	])("fills %s with %i distinct tracks", (kind, expectedCount) => {
		expect(new Set(generateMixTrackIds(kind, tracks)).size).toBe(
			expectedCount,
		);
	});

	it.each(["favorites", "artistShuffle"])(
		"keeps the source of %s when tracks are played",
		(kind) => {
			const playedTracks = tracks
				.toReversed()
				.map((track) => ({ ...track, playCount: 1 }));
			expect(describeMixSource(kind, playedTracks)).toBe(
				describeMixSource(kind, tracks),
			);
		},
	);
});
