import { describe, expect, it } from "vitest";
import { createChangesSchema, readTagValues } from "./tag-values";

const TRACK = {
	title: "Parasol",
	artist: "Lido Signal",
	album: "Off Season",
	albumArtist: null,
	trackNo: 5,
	discNo: null,
	year: 2019,
};
const OTHER_TRACK = { ...TRACK, title: "Vacancy", trackNo: 3, year: 2020 };

function parseEdit(typedValues: object, tracks = [TRACK]) {
	const savedValues = readTagValues(tracks);
	return createChangesSchema(savedValues).safeParse({
		...savedValues,
		...typedValues,
	});
}

describe("readTagValues", () => {
	it("leaves a tag empty if it differs between the tracks", () => {
		expect(readTagValues([TRACK, OTHER_TRACK])).toMatchObject({
			title: "",
			year: "",
			album: "Off Season",
		});
	});
});

describe("createChangesSchema", () => {
	it("outputs only the changed fields", () => {
		expect(parseEdit({ year: " 1999 " }).data).toEqual({ year: 1999 });
	});

	it("leaves untouched mixed tags out", () => {
		expect(
			parseEdit({ album: "Live", year: " " }, [TRACK, OTHER_TRACK]).data,
		).toEqual({ album: "Live" });
	});

	it("clears an emptied number", () => {
		expect(parseEdit({ trackNo: "" }).data).toEqual({ trackNo: null });
	});

	it.each([{ title: " " }, { year: "199x" }, { trackNo: "1.5" }])(
		"rejects %o on its own field",
		(typedValues) => {
			expect(parseEdit(typedValues).error?.issues[0]?.path).toEqual(
				Object.keys(typedValues),
			);
		},
	);
});
