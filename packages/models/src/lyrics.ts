import { Lrc } from "lrc-kit";
import { LIMITS } from "./limits";
import type { TrackDetail } from "./track";

export type Lyrics = Pick<TrackDetail, "lyrics" | "lyricTimings">;

interface TimedLine {
	startMs: number;
	text: string;
}

const MAX_START_MS = 2 ** 31 - 1;
const DECIMAL_COMMA_TIMESTAMP = /\[(\d+:\d+),(\d+)\]/g;
/** Matches the timestamps of a line, and those that enhanced LRC puts before each word. */
const TIMESTAMP = /[<[] ?\d+:\d+(?:[.,:]\d+)? ?[>\]]/g;
const HEADER_KEY = /^[a-z]+$/i;

function removeTimestamps(text: string): string {
	return text.replace(TIMESTAMP, "").replace(/ {2,}/g, " ").trim();
}

/** Returns null for plain text, where most lines have no timestamp. */
function parseLrcLines(lines: string[]): TimedLine[] | null {
	const timedLines: TimedLine[] = [];
	let offsetMs = 0;
	let untimedCount = 0;
	for (const line of lines.filter((text) => text.trim())) {
		const { lyrics, info } = Lrc.parse(
			line.replace(DECIMAL_COMMA_TIMESTAMP, "[$1.$2]"),
			{ enhanced: false },
		);
		const [headerKey = "", headerValue = ""] =
			Object.entries(info)[0] ?? [];
		if (lyrics.length > 0) {
			const text = removeTimestamps(line);
			for (const { timestamp } of lyrics)
				timedLines.push({ startMs: timestamp * 1000, text });
		} else if (HEADER_KEY.test(headerKey)) {
			if (headerKey.toLowerCase() === "offset")
				offsetMs = Number.parseInt(headerValue, 10) || 0;
		} else {
			// A translation or a heading starts together with the line above it.
			const startMs = timedLines[timedLines.length - 1]?.startMs ?? 0;
			timedLines.push({ startMs, text: line.trim() });
			untimedCount++;
		}
	}
	if (timedLines.length === 0 || untimedCount * 2 > timedLines.length)
		return null;
	return timedLines
		.map(({ startMs, text }) => ({
			startMs: Math.min(
				Math.max(Math.round(startMs - offsetMs) || 0, 0),
				MAX_START_MS,
			),
			text,
		}))
		.sort((left, right) => left.startMs - right.startMs);
}

/** Drops blank lines at both ends, and the repeats of a line that expand past the length limit. */
function trimTimedLines(lines: TimedLine[]): TimedLine[] {
	let endIndex = 0;
	let totalLength = -1;
	for (const [index, { text }] of lines.entries()) {
		totalLength += text.length + 1;
		if (totalLength > LIMITS.lyricsLength) break;
		if (text) endIndex = index + 1;
	}
	const startIndex = lines.findIndex((line) => line.text);
	return lines.slice(startIndex, endIndex);
}

/** Splits plain text or LRC into the text and, for LRC, the start of each line. */
export function parseLyrics(text: string | null): Lyrics {
	const lines = (text ?? "").trim().split(/\r\n?|\n/);
	const lrcLines = parseLrcLines(lines);
	if (!lrcLines)
		return { lyrics: lines.join("\n") || null, lyricTimings: null };
	const timedLines = trimTimedLines(lrcLines);
	if (timedLines.length === 0) return { lyrics: null, lyricTimings: null };
	return {
		lyrics: timedLines.map((line) => line.text).join("\n"),
		lyricTimings: timedLines.map((line) => line.startMs),
	};
}

// lrc-kit's own formatter writes 1.05 s as 01.50.
function formatTimestamp(startMs: number): string {
	const minutes = String(Math.floor(startMs / 60_000)).padStart(2, "0");
	const seconds = ((startMs % 60_000) / 1000).toFixed(3).padStart(6, "0");
	return `[${minutes}:${seconds.replace(/0$/, "")}]`;
}

/** The inverse of parseLyrics: LRC where there are timings, and otherwise plain text. */
export function formatLyrics({ lyrics, lyricTimings }: Lyrics): string {
	if (!lyrics || !lyricTimings) return lyrics ?? "";
	return lyrics
		.split("\n")
		.map((text, index) => formatTimestamp(lyricTimings[index] ?? 0) + text)
		.join("\n");
}
