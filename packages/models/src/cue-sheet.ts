import type { Chapter } from "./track";

interface CueFile {
	fileName: string;
	chapters: Chapter[];
}

const FRAMES_PER_SECOND = 75;
const FILE_COMMAND = /^[ \t]*FILE[ \t]+/im;
const TRACK_COMMAND = /^[ \t]*TRACK[ \t]+\d+/im;
const TITLE_COMMAND = /^[ \t]*TITLE[ \t](.*)/im;
const PERFORMER_COMMAND = /^[ \t]*PERFORMER[ \t](.*)/im;
/** Index 00 is the pregap. The track starts at index 01. */
const START_COMMAND = /^[ \t]*INDEX[ \t]+0?1[ \t]+(\d+):(\d+):(\d+)/im;
const FILE_NAME = /^("[^"]*"|.*(?=[ \t]\w))/;

function readArgument(section: string, command: RegExp): string {
	const argument = command.exec(section)?.[1] ?? "";
	return argument.trim().replace(/^"|"$/g, "");
}

function parseTrack(section: string, sheetPerformer: string): Chapter | null {
	const start = START_COMMAND.exec(section);
	if (!start) return null;
	const [minutes = 0, seconds = 0, frames = 0] = start.slice(1).map(Number);
	const performer = readArgument(section, PERFORMER_COMMAND);
	const titleParts = [
		performer === sheetPerformer ? "" : performer,
		readArgument(section, TITLE_COMMAND),
	];
	return {
		title: titleParts.filter(Boolean).join(" – "),
		startMs: Math.round(
			(minutes * 60 + seconds + frames / FRAMES_PER_SECOND) * 1000,
		),
	};
}

/** Lists the tracks of each file that a cue sheet names. A guest performer is part of the title. */
export function parseCueSheet(text: string): CueFile[] {
	const [header = "", ...fileSections] = text.trim().split(FILE_COMMAND);
	const sheetPerformer = readArgument(header, PERFORMER_COMMAND);
	return fileSections.map((section) => ({
		fileName: readArgument(section, FILE_NAME),
		chapters: section
			.split(TRACK_COMMAND)
			.slice(1)
			.flatMap((track) => parseTrack(track, sheetPerformer) ?? []),
	}));
}
