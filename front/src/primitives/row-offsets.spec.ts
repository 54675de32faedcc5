import fc from "fast-check";
import { expect, test } from "vitest";
import { createRowOffsets } from "./row-offsets";

const heights = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

test("the first and last pixel of each row find that row", () => {
	fc.assert(
		fc.property(heights, (rows) => {
			const { getOffset, findIndex } = createRowOffsets(rows, Number);
			for (const [index, height] of rows.entries()) {
				expect(findIndex(getOffset(index))).toBe(index);
				expect(findIndex(getOffset(index) + height - 1)).toBe(index);
			}
		}),
		{ seed: 1 },
	);
});

test.each([
	["a number", 50],
	["a function", () => 50],
])(
	"an offset outside the list finds the nearest row, with itemHeight as %s",
	(_name, itemHeight) => {
		const { findIndex } = createRowOffsets(["a", "b", "c"], itemHeight);
		expect([-80, 75, 900].map(findIndex)).toEqual([0, 1, 2]);
	},
);
