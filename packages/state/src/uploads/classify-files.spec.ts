import { describe, expect, it } from "vitest";
import { findFileRefusal, getFileKind } from "./classify-files";

function createFile(fileName, fields = {}) {
	return {
		fileName,
		folder: "Music",
		sizeBytes: 1,
		modifiedAtMs: 0,
		...fields,
	};
}

describe("getFileKind", () => {
	it.each([
		["UPPER.MP3", "audio"],
		["...Baby One More Time.mp3", "audio"],
		[".38 Special - Hold On Loosely.flac", "audio"],
		["._01 Song.mp3", "other"],
		["Folder.JPG", "cover"],
		["back.jpg", "other"],
		["Song.LRC", "lyrics"],
		["Mix.m3u8", "playlist"],
		["Set.cue", "cueSheet"],
	])("takes %s for %s", (fileName, expected) => {
		expect(getFileKind(createFile(fileName))).toBe(expected);
	});

	it("ignores audio in a system's trash", () => {
		const file = createFile("a.mp3", { folder: "Disk/.Trashes/501" });
		expect(getFileKind(file)).toBe("other");
	});
});

describe("findFileRefusal", () => {
	it("skips a log that came along", () => {
		expect(findFileRefusal(createFile("rip.log"), true).state).toBe(
			"skipped",
		);
	});

	it("refuses a document that was picked on purpose", () => {
		expect(findFileRefusal(createFile("notes.txt"), false).reason).toBe(
			"unsupportedFormat",
		);
	});

	it("never skips music of an unsupported format silently", () => {
		expect(findFileRefusal(createFile("a.wma"), true).state).toBe("failed");
	});

	it.each([
		[0, "emptyFile"],
		[2_000_000_000, undefined],
		[2_000_000_001, "fileTooLarge"],
	])("answers audio of %d bytes with %s", (sizeBytes, expected) => {
		expect(
			findFileRefusal(createFile("a.wav", { sizeBytes }), true)?.reason,
		).toBe(expected);
	});
});
