import { type Track, trackFieldsSchema } from "@cratewell/models/track";
import { z } from "zod";

const TEXT_TAGS = ["title", "artist", "album", "albumArtist"] as const;
const NUMBER_TAGS = ["trackNo", "discNo", "year"] as const;
export const ALL_TAGS = [...TEXT_TAGS, ...NUMBER_TAGS];

export type TagName = (typeof ALL_TAGS)[number];
/** The text of each field of the edit form. */
export type TagValues = Record<TagName | "lyrics", string>;
type Tags = Pick<Track, TagName>;

export function isNumberTag(name: string): boolean {
	return NUMBER_TAGS.some((tag) => tag === name);
}

export function isMixedTag(tracks: readonly Tags[], name: TagName): boolean {
	return tracks.some((track) => track[name] !== tracks[0]?.[name]);
}

/** A tag that differs between the tracks is empty. */
export function readTagValues(tracks: readonly Tags[], lyrics = ""): TagValues {
	const entries = ALL_TAGS.map((name) => [
		name,
		isMixedTag(tracks, name) ? "" : String(tracks[0]?.[name] ?? ""),
	]);
	return { ...Object.fromEntries(entries), lyrics };
}

function parseFieldText(name: string, text: string): string | number | null {
	if (!isNumberTag(name)) return text;
	return text.trim() ? Number(text) : null;
}

/** Returns a schema that validates and outputs only the fields whose text differs from `savedValues`. */
export function createChangesSchema(savedValues: TagValues) {
	function selectChanges(values: TagValues) {
		return Object.fromEntries(
			Object.entries(values)
				.filter(
					([name, text]) =>
						text.trim() !==
						savedValues[name as keyof TagValues].trim(),
				)
				.map(([name, text]) => [name, parseFieldText(name, text)]),
		);
	}
	return z.preprocess(selectChanges, trackFieldsSchema.partial());
}
