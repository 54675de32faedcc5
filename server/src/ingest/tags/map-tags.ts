import { ARTIST_SEPARATOR } from "@cratewell/models/album-key";
import { type Lyrics, parseLyrics } from "@cratewell/models/lyrics";
import {
	type ReplayGain,
	UNKNOWN_ALBUM,
	UNKNOWN_ARTIST,
	VARIOUS_ARTISTS,
} from "@cratewell/models/track";
import { type CleanTags, cleanName, listValueGroups } from "./clean-tags";
import type { TagField } from "./tag-aliases";

const FILE_EXTENSION = /\.[^.]*$/;
/** "3", "03/12" or "CD 2". A vinyl position such as "B2" has no number: it would interleave the sides. */
const POSITION = /^(?:(?:cd|dis[ck]|track)\s*)?0*(\d{1,4})(?!\d)/i;
/** The year of "1997-05-21", "19970521" or "May 21, 1997". */
const YEAR = /(?<!\d)([12]\d{3})/;
const DECIMAL = /^([+-]?\d{1,2}(?:[.,]\d+)?)(?!\d)/;
const TRUE_FLAG = /^(1|true|yes)$/i;

function mapName(tags: CleanTags, field: TagField): string | null {
	const [values = []] = listValueGroups(tags, field);
	return cleanName(values[0] ?? "") || null;
}

function mapNameList(tags: CleanTags, field: TagField): string | null {
	const [values = []] = listValueGroups(tags, field);
	return cleanName([...new Set(values)].join(ARTIST_SEPARATOR)) || null;
}

/** Returns the number that `pattern` captures in the first value that it matches. */
function mapNumber(
	tags: CleanTags,
	field: TagField,
	pattern: RegExp,
): number | null {
	for (const value of listValueGroups(tags, field).flat()) {
		const digits = pattern.exec(value)?.[1];
		if (digits) return Number(digits.replace(",", "."));
	}
	return null;
}

function mapReplayGain(tags: CleanTags): ReplayGain | null {
	const replayGain = {
		trackGainDb: mapNumber(tags, "trackGainDb", DECIMAL),
		trackPeak: mapNumber(tags, "trackPeak", DECIMAL) || null,
		albumGainDb: mapNumber(tags, "albumGainDb", DECIMAL),
		albumPeak: mapNumber(tags, "albumPeak", DECIMAL) || null,
	};
	const hasGain =
		replayGain.trackGainDb !== null || replayGain.albumGainDb !== null;
	return hasGain ? replayGain : null;
}

/** Timed lyrics win over plain ones. */
function mapLyrics(tags: CleanTags): Lyrics {
	const candidates = listValueGroups(tags, "lyrics").flat().map(parseLyrics);
	return (
		candidates.find(({ lyricTimings }) => lyricTimings) ??
		candidates.find(({ lyrics }) => lyrics) ??
		parseLyrics(null)
	);
}

/** Maps tags to the fields of a track, with the fallbacks for missing ones. */
export function mapTags(tags: CleanTags, fileName: string) {
	const albumArtist = mapNameList(tags, "albumArtist");
	const isCompilation = TRUE_FLAG.test(mapName(tags, "compilation") ?? "");
	return {
		title:
			mapName(tags, "title") ??
			(cleanName(fileName.replace(FILE_EXTENSION, "")) || fileName),
		artist: mapNameList(tags, "artist") ?? UNKNOWN_ARTIST,
		albumArtist: albumArtist ?? (isCompilation ? VARIOUS_ARTISTS : null),
		album: mapName(tags, "album") ?? UNKNOWN_ALBUM,
		// Taggers write 0 for a position that is not set.
		trackNo: mapNumber(tags, "trackNo", POSITION) || null,
		discNo: mapNumber(tags, "discNo", POSITION) || null,
		year: mapNumber(tags, "year", YEAR),
		genre: mapNameList(tags, "genre"),
		composer: mapNameList(tags, "composer"),
		replayGain: mapReplayGain(tags),
		...mapLyrics(tags),
	};
}
