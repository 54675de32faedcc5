import type { Track } from "./track";

type AlbumTags = Pick<Track, "artist" | "albumArtist" | "album">;

/** Joins the values of a multi-value artist tag. */
export const ARTIST_SEPARATOR = "; ";

/** Maps the spellings of one name that taggers produce to a single grouping key. */
export function normalizeName(name: string): string {
	return name
		.toLowerCase()
		.normalize("NFC")
		.replace(/[\u2010-\u2015\u2212]/g, "-")
		.replace(/[\u2018-\u201b\u2032\u02bc`´]/g, "'")
		.replace(/[\u201c-\u201f\u2033]/g, '"')
		.replace(/\s+/g, " ")
		.trim();
}

export function getAlbumArtist(tags: AlbumTags): string {
	return tags.albumArtist?.trim() || tags.artist;
}

export function getAlbumKey(tags: AlbumTags): string {
	// normalizeName replaces tabs, so the separator cannot occur in either half.
	return `${normalizeName(getAlbumArtist(tags))}\t${normalizeName(tags.album)}`;
}
