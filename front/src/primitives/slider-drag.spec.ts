import { describe, expect, it } from "vitest";
import { beginDrag, roundToStep, updateDrag } from "./slider-drag";

const THREE_HOURS = { width: 300, maximum: 10_800, step: 1 };

describe("slider drag", () => {
	it("picks the thumb up without moving it", () => {
		expect(beginDrag(THREE_HOURS, 5_400, 160).value).toBe(5_400);
	});

	it("jumps to a touch away from the thumb", () => {
		expect(beginDrag(THREE_HOURS, 0, 100).value).toBe(3_600);
	});

	it("slows with the distance from the track, down to a quarter step a pixel", () => {
		const start = beginDrag(THREE_HOURS, 0, 0);
		const values = [0, -50, -100, -150, 400].map((distanceY) =>
			roundToStep(
				THREE_HOURS,
				updateDrag(THREE_HOURS, start, 4, distanceY).value,
			),
		);
		expect(values).toEqual([144, 27, 5, 1, 1]);
	});
});
