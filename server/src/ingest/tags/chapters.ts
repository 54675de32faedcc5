import { parseCueSheet } from "@cratewell/models/cue-sheet";
import { LIMITS } from "@cratewell/models/limits";
import type { Chapter } from "@cratewell/models/track";
import { z } from "zod";
import { type CleanTags, cleanName, listValueGroups } from "./clean-tags";
import type { RawTag } from "./extract-tags";

const VORBIS_CHAPTER_KEY = /^CHAPTER\d+$/;

const chapterFrameSchema = z.object({
	info: z.object({ startTime: z.number() }),
	frames: z.map(z.string(), z.unknown()),
});

export function listId3Chapters(rawTags: RawTag[]): Chapter[] {
	return rawTags
		.filter(({ id }) => id === "CHAP")
		.flatMap(({ value }) => chapterFrameSchema.safeParse(value).data ?? [])
		.map(({ info, frames }) => ({
			title: String(frames.get("TIT2") ?? ""),
			startMs: info.startTime,
		}));
}

/** Reads `CHAPTER001=00:01:30.000` and `CHAPTER001NAME=Title`. */
export function listVorbisChapters(tags: CleanTags): Chapter[] {
	return tags.flatMap((block) =>
		[...block]
			.filter(([key]) => VORBIS_CHAPTER_KEY.test(key))
			.map(([key, [time = ""]]) => ({
				title: block.get(`${key}NAME`)?.[0] ?? "",
				startMs:
					1000 *
					time
						.split(":")
						.reduce(
							(seconds, part) =>
								seconds * 60 + Number.parseFloat(part),
							0,
						),
			})),
	);
}

/** A sheet that names several files describes the whole album, not this track. */
export function listCueSheetChapters(tags: CleanTags): Chapter[] {
	const [text = ""] = listValueGroups(tags, "cueSheet").flat();
	const [file, ...otherFiles] = parseCueSheet(text);
	return file && otherFiles.length === 0 ? file.chapters : [];
}

function cleanChapters(chapters: Chapter[], durationMs: number): Chapter[] {
	return chapters
		.map(({ title, startMs }) => ({ title, startMs: Math.round(startMs) }))
		.filter(({ startMs }) => startMs >= 0 && startMs < durationMs)
		.sort((left, right) => left.startMs - right.startMs)
		.filter(
			({ startMs }, index, sorted) =>
				startMs !== sorted[index - 1]?.startMs,
		)
		.slice(0, LIMITS.chaptersPerTrack)
		.map(({ title, startMs }, index) => ({
			title: cleanName(title) || `Chapter ${index + 1}`,
			startMs,
		}));
}

/** Returns the first of `candidates` that divides the track into two or more chapters. */
export function selectChapters(
	candidates: Chapter[][],
	durationMs: number,
): Chapter[] | null {
	return (
		candidates
			.map((chapters) => cleanChapters(chapters, durationMs))
			.find((chapters) => chapters.length > 1) ?? null
	);
}
