import { parseCueSheet } from "@cratewell/models/cue-sheet";
import { LIMITS } from "@cratewell/models/limits";
import { parseLyrics } from "@cratewell/models/lyrics";
import type { Chapter, Track } from "@cratewell/models/track";
import { hasAudioExtension } from "@cratewell/models/upload";
import type { TrackChange } from "../../library/track-editor";
import { getFilePath, isFinished, type UploadJob } from "../upload-job";
import { removeExtension, resolveReference } from "./parsed-path";
import {
	type ImportContext,
	readText,
	SidecarError,
	type SidecarImport,
} from "./sidecar-import";
import type { Match } from "./track-matcher";

/** The path of the audio that "Song.lrc" or "Song.mp3.lrc" is named after, up to its extension. */
function getNamesakePath(sidecar: UploadJob): string {
	const path = getFilePath(sidecar);
	return hasAudioExtension(removeExtension(path))
		? removeExtension(path)
		: path;
}

type DetailFlag = keyof Pick<Track, "hasChapters" | "hasLyrics">;

/** Embedded values give way to a sidecar. Values that were added after the upload do not. */
function listUneditedIds(match: Match, flag: DetailFlag): string[] {
	return (Array.isArray(match) ? match : [])
		.filter((track) => !track[flag] || track.detailVersion === 0)
		.map(({ id }) => id);
}

function assertMatched(matches: Match[]): void {
	if (matches.some(Array.isArray)) return;
	throw new SidecarError(
		matches.includes("ambiguous") ? "ambiguousTrack" : "noMatchingTrack",
	);
}

async function applyImport(
	{ connectivity, library, signal }: ImportContext,
	flag: DetailFlag,
	changes: TrackChange[],
): Promise<Partial<UploadJob>> {
	const listTracks = () =>
		changes
			.flatMap(({ trackIds }) => trackIds)
			.flatMap((id) => library.getTrack(id) ?? []);
	await library.editor.applyChanges(
		changes.map((change) => ({ ...change, isImport: true })),
	);
	// Only the server knows whether an earlier edit removed this field, which beats the import.
	if (listTracks().some((track) => track.detailVersion > 0)) {
		await connectivity.waitUntilOnline(signal);
		await library.syncNow();
	}
	return listTracks().some((track) => track[flag])
		? { state: "done" }
		: { state: "skipped", reason: "editedByUser" };
}

export const importLyrics: SidecarImport = async (context, job) => {
	const match = context.matcher.matchPaths([getNamesakePath(job)], job);
	if (match === "notUploadedYet") return null;
	assertMatched([match]);
	const lyrics = await readText(context, job);
	if (lyrics.length > LIMITS.lyricsLength)
		throw new SidecarError("lyricsTooLong");
	if (!parseLyrics(lyrics).lyrics)
		return { state: "skipped", reason: "noLyrics" };
	return applyImport(context, "hasLyrics", [
		{ trackIds: listUneditedIds(match, "hasLyrics"), fields: { lyrics } },
	]);
};

function fitChapters(chapters: Chapter[]): Chapter[] {
	if (chapters.length > LIMITS.chaptersPerTrack)
		throw new SidecarError("tooManyChapters");
	return chapters
		.map(({ title, startMs }) => ({
			title: title.slice(0, LIMITS.nameLength),
			startMs,
		}))
		.sort((left, right) => left.startMs - right.startMs);
}

export const importCueSheet: SidecarImport = async (context, job) => {
	const isBlocking = (audio: UploadJob) =>
		!isFinished(audio) && audio.state !== "failed";
	if (context.listNearbyAudio(job).some(isBlocking)) return null;
	const cueFiles = parseCueSheet(await readText(context, job));
	// A rip with one file for each track has a cue sheet too.
	const chapteredFiles = cueFiles.filter(
		({ chapters }) => chapters.length > 1,
	);
	if (chapteredFiles.length === 0)
		return { state: "skipped", reason: "noChapters" };

	// A renamed file no longer has the name inside the sheet, but still shares the sheet's own.
	const ownPaths = cueFiles.length === 1 ? [getNamesakePath(job)] : [];
	const targets = chapteredFiles.map(({ fileName, chapters }) => ({
		chapters,
		match: context.matcher.matchPaths(
			[...resolveReference(fileName, job.folder), ...ownPaths],
			job,
		),
	}));
	const matches = targets.map(({ match }) => match);
	if (matches.includes("notUploadedYet")) return null;
	assertMatched(matches);
	return applyImport(
		context,
		"hasChapters",
		targets.map(({ chapters, match }) => ({
			trackIds: listUneditedIds(match, "hasChapters"),
			fields: { chapters: fitChapters(chapters) },
		})),
	);
};
