import { describe, expect, it } from "vitest";
import { ROW_FIELD_NAMES, SHARED_FIELD_NAMES } from "./track-group";

describe("the layout that installed apps expect", () => {
	it("keeps each row field at its index", () => {
		expect(ROW_FIELD_NAMES.join(" ")).toBe(
			"id title trackNo durationMs bitrate replayGain sizeBytes fileKey fileName contentHash isFavorite playCount lastPlayedAt addedAt",
		);
	});

	it("keeps each shared field", () => {
		const expectedNames =
			"userId artist albumArtist album albumKey discNo year genre composer format playableFormat codec sampleRate bitDepth channelCount folder artworkKey hasLyrics hasChapters detailVersion status resumePositionMs";
		expect(SHARED_FIELD_NAMES).toEqual(
			expect.arrayContaining(expectedNames.split(" ")),
		);
	});
});
