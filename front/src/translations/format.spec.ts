import { expect, it } from "vitest";
import { formatBytes, formatClockTime } from "./format";

it.each([
	[0, "0 B"],
	[17_693, "17.7 kB"],
	[999_999, "1 MB"],
	[990_000_000, "990 MB"],
	[25_000_000_000, "25 GB"],
])("formats %i bytes as %s", (byteCount, expected) => {
	expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
	[151_900, "2:31"],
	[3_725_000, "1:02:05"],
])("formats %i ms as %s", (durationMs, expected) => {
	expect(formatClockTime(durationMs)).toBe(expected);
});
