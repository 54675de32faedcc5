import { formatLyrics } from "@cratewell/models/lyrics";
import { TimestampFormat } from "music-metadata";
import { z } from "zod";

const LINE_BREAK = /[\r\n]+/g;
const STARTS_LINE = /^[\r\n]/;

const lyricsFrameSchema = z.object({
	text: z.string().default(""),
	timeStampFormat: z.number().optional(),
	syncText: z
		.array(z.object({ text: z.string(), timestamp: z.number() }))
		.default([]),
});
type TimedText = z.infer<typeof lyricsFrameSchema>["syncText"];

/** Karaoke taggers time each syllable, and start each line with a line break. */
function joinSyllables(entries: TimedText): TimedText {
	if (!entries.some(({ text }) => STARTS_LINE.test(text))) return entries;
	const lines: TimedText = [];
	for (const entry of entries) {
		const line = lines.at(-1);
		if (line && !STARTS_LINE.test(entry.text)) line.text += entry.text;
		else lines.push({ ...entry });
	}
	return lines;
}

/** Returns the text of a USLT frame, a SYLT frame as LRC, and "" for any other value. */
export function readLyricsFrame(value: unknown): string {
	const { data: frame } = lyricsFrameSchema.safeParse(value);
	if (!frame?.syncText.length) return frame?.text ?? "";
	const lines = joinSyllables(frame.syncText);
	const hasMilliseconds =
		frame.timeStampFormat === TimestampFormat.milliseconds;
	return formatLyrics({
		lyrics: lines
			.map(({ text }) => text.replace(LINE_BREAK, " ").trim())
			.join("\n"),
		lyricTimings: hasMilliseconds
			? lines.map((line) => line.timestamp)
			: null,
	});
}
