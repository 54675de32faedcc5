import {
	ARTIST_SEPARATOR,
	getAlbumArtist,
	normalizeName,
} from "@cratewell/models/album-key";
import { compareText } from "@cratewell/models/compare";
import { UNKNOWN_ALBUM } from "@cratewell/models/track";
import type { LibraryTrack } from "./library-track";
import { memoizeByKey } from "./memoize-by-key";
import {
	createSearchText,
	createShortId,
	createSortKey,
	foldText,
} from "./text-keys";
import type { Grouping } from "./views/group-collection";

const UNKNOWN_ALBUM_KEY_SUFFIX = `\t${normalizeName(UNKNOWN_ALBUM)}`;
const MISSING_TRACK_NUMBER = 1_000_000;
/** The fields of a track that its album is built from. */
const ALBUM_FIELDS = [
	"title",
	"artist",
	"albumArtist",
	"album",
	"trackNo",
	"discNo",
	"year",
	"artworkKey",
	"durationMs",
	"addedAt",
] as const;

export interface ArtistLink {
	id: string;
	name: string;
}

export interface Album {
	/** Short, URL-safe and equal on every device. It changes with `key`. */
	id: string;
	key: string;
	title: string;
	/** The album artist as it is displayed. */
	artist: string;
	/** The values of `artist`. */
	artists: readonly ArtistLink[];
	year: number | null;
	/** The cover of the first track that has one. Always null for an Unknown Album. */
	artworkKey: string | null;
	/** In album order. */
	trackIds: readonly string[];
	discs: readonly { discNo: number; trackIds: string[] }[];
	/** The tracks of each track artist, by artist id. */
	credits: ReadonlyMap<string, ArtistLink & { trackIds: string[] }>;
	durationMs: number;
	/** When its newest track was added. */
	addedAt: string;
	titleSortKey: string;
	artistSortKey: string;
	searchText: string;
}

export function isInUnknownAlbum({
	albumKey,
}: Pick<LibraryTrack, "albumKey">): boolean {
	return albumKey.endsWith(UNKNOWN_ALBUM_KEY_SUFFIX);
}

/** Splits a track's `artist` or `albumArtist` into the artists that it names. */
export function listArtistLinks(artistTag: string): ArtistLink[] {
	const names = artistTag.split(ARTIST_SEPARATOR).map((name) => name.trim());
	const namesById = new Map(
		names
			.filter(Boolean)
			.map((name) => [createShortId(normalizeName(name)), name]),
	);
	return [...namesById].map(([id, name]) => ({ id, name }));
}

export function compareInAlbumOrder(
	left: LibraryTrack,
	right: LibraryTrack,
): number {
	return (
		(left.discNo ?? 1) - (right.discNo ?? 1) ||
		(left.trackNo ?? MISSING_TRACK_NUMBER) -
			(right.trackNo ?? MISSING_TRACK_NUMBER) ||
		compareText(left.titleSortKey, right.titleSortKey) ||
		compareText(left.id, right.id)
	);
}

export function createAlbumGrouping(): Grouping<LibraryTrack, Album> {
	const getAlbumIds = memoizeByKey((albumKey: string) => [
		createShortId(albumKey),
	]);
	const getArtistLinks = memoizeByKey(listArtistLinks);
	const foldName = memoizeByKey(foldText);

	function buildAlbum(
		id: string,
		tracks: [LibraryTrack, ...LibraryTrack[]],
	): Album {
		const [firstTrack] = tracks;
		const artist = getAlbumArtist(firstTrack);
		const discs: Album["discs"][number][] = [];
		const credits = new Map<string, ArtistLink & { trackIds: string[] }>();
		let { year, artworkKey, addedAt } = firstTrack;
		let durationMs = 0;
		for (const track of tracks) {
			const discNo = track.discNo ?? 1;
			const disc = discs[discs.length - 1];
			if (disc?.discNo === discNo) disc.trackIds.push(track.id);
			else discs.push({ discNo, trackIds: [track.id] });
			for (const link of getArtistLinks(track.artist)) {
				const credit = credits.get(link.id);
				if (credit) credit.trackIds.push(track.id);
				else
					credits.set(link.id, {
						id: link.id,
						name: link.name,
						trackIds: [track.id],
					});
			}
			// A compilation is no older than its newest track.
			if ((track.year ?? 0) > (year ?? 0)) year = track.year;
			if (track.addedAt > addedAt) addedAt = track.addedAt;
			artworkKey ??= track.artworkKey;
			durationMs += track.durationMs;
		}
		return {
			id,
			key: firstTrack.albumKey,
			title: firstTrack.album,
			artist,
			artists: getArtistLinks(artist),
			year,
			artworkKey: isInUnknownAlbum(firstTrack) ? null : artworkKey,
			trackIds: tracks.map((track) => track.id),
			discs,
			credits,
			durationMs,
			addedAt,
			titleSortKey: firstTrack.albumSortKey,
			artistSortKey: createSortKey(foldName(artist)),
			searchText: createSearchText(
				foldText(firstTrack.album),
				foldName(artist),
			),
		};
	}

	return {
		getGroupIds: (track) => getAlbumIds(track.albumKey),
		isEquivalent: (previous, next) =>
			ALBUM_FIELDS.every((field) => previous[field] === next[field]),
		compareMembers: compareInAlbumOrder,
		buildGroup: buildAlbum,
	};
}
