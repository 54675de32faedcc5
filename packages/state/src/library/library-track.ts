import { compareText } from "@cratewell/models/compare";
import type { Track } from "@cratewell/models/track";
import { memoizeByKey } from "./memoize-by-key";
import { createSearchText, createSortKey, foldText } from "./text-keys";

/** A track with its sort and search keys, which are stored because they are slow to compute without a JIT. */
export interface LibraryTrack extends Track {
	titleSortKey: string;
	artistSortKey: string;
	albumSortKey: string;
	searchText: string;
}

type Titled = Pick<LibraryTrack, "titleSortKey" | "artistSortKey">;

export function compareByTitle(left: Titled, right: Titled): number {
	return (
		compareText(left.titleSortKey, right.titleSortKey) ||
		compareText(left.artistSortKey, right.artistSortKey)
	);
}

export function convertToLibraryTracks(
	tracks: readonly Track[],
): LibraryTrack[] {
	const foldName = memoizeByKey(foldText);
	const getNameSortKey = memoizeByKey(createSortKey);
	return tracks.map((track) => {
		const title = foldText(track.title);
		const artist = foldName(track.artist);
		const album = foldName(track.album);
		const albumArtist = track.albumArtist
			? foldName(track.albumArtist)
			: artist;
		const artists =
			albumArtist === artist ? artist : `${artist} ${albumArtist}`;
		// V8 gives each result of a spread with added keys its own shape, which slows every later read.
		return Object.assign({}, track, {
			titleSortKey: createSortKey(title),
			artistSortKey: getNameSortKey(artist),
			albumSortKey: getNameSortKey(album),
			searchText: createSearchText(title, artists, album),
		});
	});
}
