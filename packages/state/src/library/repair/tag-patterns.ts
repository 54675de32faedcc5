import { ARTIST_SEPARATOR } from "@cratewell/models/album-key";

const NUMBER_WORDS = ["one", "two", "three", "four", "five", "six"];
/** Matches "(Disc 2)", "[CD2]", "- Disk Two" and "Disc 1 of 2" at the end of a name. */
const DISC_SUFFIX = new RegExp(
	`(?:^|[\\s,:_(\\[\u2013-]{1,4})(?:dis[ck]|cd)[\\s._-]?(\\d{1,2}|${NUMBER_WORDS.join("|")})(?: ?(?:of|/) ?\\d+)?[)\\]]?$`,
	"i",
);
const FEATURED_CREDIT = /\s[([]?(?:(?:feat|ft)[.\s]|featuring\s).*$/i;

/** Splits "Live (Disc 2)" into "Live" and 2. The name is empty for "Disc 2". */
export function splitDiscSuffix(text: string): {
	name: string;
	discNo?: number;
} {
	const match = DISC_SUFFIX.exec(text);
	if (!match?.[1]) return { name: text };
	return {
		name: text.slice(0, match.index).trim(),
		discNo:
			Number(match[1]) ||
			NUMBER_WORDS.indexOf(match[1].toLowerCase()) + 1,
	};
}

/** Returns "A" for "A feat. B" and for the several values "A; B". */
export function getMainArtist(artistTag: string): string {
	return (
		(artistTag.split(ARTIST_SEPARATOR)[0] ?? "")
			.replace(FEATURED_CREDIT, "")
			.trim() || artistTag
	);
}

/** Splits a track's `folder` into the path of its album and, for a last segment such as "CD2", its disc. */
export function parseFolder(folder: string | null): {
	albumPath: string;
	discNo?: number;
} {
	const segments = (folder ?? "").split(/[\\/]/).filter(Boolean);
	const { name, discNo } = splitDiscSuffix(segments.pop() ?? "");
	return { albumPath: segments.concat(name || []).join("/"), discNo };
}
