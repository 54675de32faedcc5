import { describe, expect, it } from "vitest";
import { TimeEstimator } from "./upload-summary";

/** Feeds `[timeMs, remainingBytes]` samples of a 1,000-byte batch, and returns the last estimate. */
function estimateFromSamples(samples) {
	const estimator = new TimeEstimator();
	return samples
		.map(([timeMs, remainingBytes]) =>
			estimator.estimateRemainingMs(
				{ totalBytes: 1_000, remainingBytes },
				timeMs,
			),
		)
		.at(-1);
}

describe("TimeEstimator", () => {
	it("gives no estimate in the first moments", () => {
		expect(
			estimateFromSamples([
				[0, 1_000],
				[500, 900],
			]),
		).toBeNull();
	});

	it("uses the recent rate, not the whole batch's", () => {
		expect(
			estimateFromSamples([
				[0, 1_000],
				[60_000, 200],
				[70_000, 190],
			]),
		).toBe(190_000);
	});
});
