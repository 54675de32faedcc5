import { compareText } from "@cratewell/models/compare";
import fc from "fast-check";
import { expect, it } from "vitest";
import { SearchIndex } from "./search-index";
import { createSearchText, foldText } from "./text-keys";

const textArbitrary = fc.string({
	unit: fc.constantFrom(..."aaÁb -'!歌"),
	maxLength: 4,
});

it("finds the same first matches as the full scan", () => {
	fc.assert(
		fc.property(
			fc.array(fc.tuple(textArbitrary, textArbitrary), { minLength: 20 }),
			textArbitrary.filter((query) => query.trim() !== ""),
			fc.integer({ min: 1, max: 5 }),
			(fieldLists, query, count) => {
				const index = new SearchIndex(
					fieldLists
						.map((fields) =>
							createSearchText(...fields.map(foldText)),
						)
						.sort(compareText)
						.map((searchText, id) => ({
							id: String(id),
							searchText,
						})),
				);

				expect(index.findFirstMatches(query, count)).toEqual(
					index.findMatches(query).slice(0, count),
				);
			},
		),
		{ seed: 1, numRuns: 500 },
	);
});
