import { isUtf8 } from "node:buffer";
import { textDecode } from "@borewit/text-codec";
import { LIMITS } from "@cratewell/models/limits";
import type { RawTag } from "./extract-tags";
import { readLyricsFrame } from "./lyrics-frame";
import { TAG_ALIASES, type TagField } from "./tag-aliases";

/** For each tag block, the most trusted first, its non-empty text values by normalized key. */
export type CleanTags = Map<string, string[]>[];

/** The namespaces of user-defined keys in ID3 and MP4. */
const KEY_NAMESPACE = /^(TXXX?|----:[^:]*):/;
/** ffmpeg appends the description and the language to the key. */
const LYRICS_KEY_SUFFIX = /(?<=^LYRICS)[-:].*/;
const BEYOND_LATIN1 = /[\u0100-\uffff]/;
const CONTROL_CHARACTER = /[^\P{Cc}\t\n\r]|[\ufeff\ufffe]/gu;

function normalizeKey(id: string): string {
	return id
		.toUpperCase()
		.replace(KEY_NAMESPACE, "")
		.replace(LYRICS_KEY_SUFFIX, "")
		.replace(/[\s_\0-]/g, "");
}

/** Fields that are Latin-1 by their standard hold UTF-8 or Windows-1252 in practice. */
function repairEncoding(text: string): string {
	if (BEYOND_LATIN1.test(text)) return text;
	const bytes = Buffer.from(text, "latin1");
	return textDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
}

function cleanText(text: string, maxLength: number): string {
	return text
		.replace(CONTROL_CHARACTER, "")
		.normalize("NFC")
		.trim()
		.slice(0, maxLength)
		.toWellFormed()
		.trimEnd();
}

/** Makes `text` a single line within the length limit of names. */
export function cleanName(text: string): string {
	return cleanText(text.replace(/[\t\n\r]+/g, " "), LIMITS.nameLength);
}

function readValues(value: unknown): string[] {
	const text =
		typeof value === "string" || typeof value === "number"
			? String(value)
			: readLyricsFrame(value);
	return text
		.split("\0")
		.map((part) => cleanText(repairEncoding(part), LIMITS.lyricsLength))
		.filter(Boolean);
}

export function cleanTags(tagBlocks: RawTag[][]): CleanTags {
	return tagBlocks.map((block) => {
		const valuesByKey = new Map<string, string[]>();
		for (const { id, value } of block) {
			const key = normalizeKey(id);
			valuesByKey.set(
				key,
				(valuesByKey.get(key) ?? []).concat(readValues(value)),
			);
		}
		return valuesByKey;
	});
}

/** Lists the values of `field` under each key that has any, the most trusted first. */
export function listValueGroups(tags: CleanTags, field: TagField): string[][] {
	return tags
		.flatMap((block) =>
			TAG_ALIASES[field].map((key) => block.get(key) ?? []),
		)
		.filter((values) => values.length > 0);
}
