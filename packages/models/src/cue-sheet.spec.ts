import { describe, expect, it } from "vitest";
import { parseCueSheet } from "./cue-sheet";

const SHEET = `PERFORMER "Selector Fig"
TITLE "Sunday Mix"
FILE "sunday mix.flac" WAVE
  TRACK 01 AUDIO
    TITLE "Warm Up"
    PERFORMER "Selector Fig"
    INDEX 01 00:00:00
  TRACK 02 AUDIO
    TITLE "Peak"
    PERFORMER "Aster Row"
    INDEX 00 100:58:00
    INDEX 01 101:00:15`;

describe("parseCueSheet", () => {
	it.each([
		["LF", SHEET],
		[
			"a byte-order mark and CRLF",
			`\uFEFF${SHEET.replaceAll("\n", "\r\n")}`,
		],
		["no quotes", SHEET.replaceAll('"', "")],
		[
			"lower-case commands",
			SHEET.replace(/[A-Z]{4,}/g, (word) => word.toLowerCase()),
		],
	])("reads a sheet with %s", (_name, text) => {
		expect(parseCueSheet(text)).toEqual([
			{
				fileName: "sunday mix.flac",
				chapters: [
					{ title: "Warm Up", startMs: 0 },
					{ title: "Aster Row – Peak", startMs: 6_060_200 },
				],
			},
		]);
	});

	it("lists each file of a sheet", () => {
		const files = parseCueSheet(`${SHEET}\nFILE "encore.flac" WAVE`);
		expect(files.map((file) => file.fileName)).toEqual([
			"sunday mix.flac",
			"encore.flac",
		]);
	});
});
