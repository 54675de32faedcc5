import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LIMITS } from "./limits";
import { formatLyrics, parseLyrics } from "./lyrics";

describe("parseLyrics", () => {
	it.each([null, "", " \r\n", "[00:01.00]"])(
		"reads %j as no lyrics",
		(text) => {
			expect(parseLyrics(text)).toEqual({
				lyrics: null,
				lyricTimings: null,
			});
		},
	);

	it.each([
		["line ends", "\uFEFFone\r\n\r\ntwo\rthree\n", "one\n\ntwo\nthree"],
		["headings", "[Chorus: Ada]\none", "[Chorus: Ada]\none"],
		["a stray timestamp", "one\n[1:20] two\nsix", "one\n[1:20] two\nsix"],
	])("keeps plain text with %s", (_name, text, lyrics) => {
		expect(parseLyrics(text)).toEqual({ lyrics, lyricTimings: null });
	});

	it.each([
		[
			"a byte-order mark and CRLF",
			"\uFEFF[00:01.00]one\r\n[00:02.50]two\r\n",
		],
		["headers", "[ti:Title]\n[length: 03:20]\n\n[00:01]one\n[00:02.5] two"],
		["an offset", "[offset:+500]\n[00:01.50]one\n[00:03.00]two"],
		["other decimal marks", "[00:01,000]one\n[00:02:50]two"],
		[
			"word timestamps",
			"[00:01.00]<00:01.00> one\n[00:02.50]t<00:02.70>wo",
		],
		["lines out of order", "[00:02.50]two\n[00:01.00]one\n[00:09.00]"],
	])("reads LRC with %s", (_name, text) => {
		expect(parseLyrics(text)).toEqual({
			lyrics: "one\ntwo",
			lyricTimings: [1000, 2500],
		});
	});

	it("repeats a line at each of its timestamps", () => {
		expect(parseLyrics("[00:01][00:03]la\n[00:02]di").lyrics).toBe(
			"la\ndi\nla",
		);
	});

	it("starts an untimed line with the line above it", () => {
		expect(parseLyrics("[00:01]un\none\n[00:02]deux").lyricTimings).toEqual(
			[1000, 1000, 2000],
		);
	});

	it("stops repeated lines at the length limit", () => {
		const { lyrics } = parseLyrics(
			"[00:01]".repeat(5_000) + "a".repeat(50_000),
		);
		expect(lyrics.length).toBeLessThanOrEqual(LIMITS.lyricsLength);
	});
});

describe("formatLyrics", () => {
	it("writes LRC that parses to the same lines and timings", () => {
		const lineArbitrary = fc.tuple(
			fc.nat(10_000_000),
			fc.stringMatching(/^[a-z]{1,9}$/),
		);
		fc.assert(
			fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
				lines.sort(([left], [right]) => left - right);
				const expected = {
					lyrics: lines.map(([, text]) => text).join("\n"),
					lyricTimings: lines.map(([startMs]) => startMs),
				};
				expect(parseLyrics(formatLyrics(expected))).toEqual(expected);
			}),
			{ seed: 1 },
		);
	});
});
