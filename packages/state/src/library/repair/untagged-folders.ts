import { getAlbumArtist } from "@cratewell/models/album-key";
import { LIMITS } from "@cratewell/models/limits";
import { type Track, UNKNOWN_ARTIST } from "@cratewell/models/track";
import { getAlbumId } from "../albums";
import { memoizeByKey } from "../memoize-by-key";
import { createShortId } from "../text-keys";
import {
	chooseAlbumArtist,
	createTrackRepairs,
	type Group,
	groupItems,
	type RepairSuggestion,
} from "./suggestion";
import { getMainArtist, parseFolder } from "./tag-patterns";

/** Paths that end in a name that says nothing about an album. */
const GENERIC_PATH =
	/(?:^|\/)(?:|music|my music|audio|mp3s?|downloads?|desktop|documents|new folder|unknown album)\s*$/i;
/** "Artist - Album", unless it starts with a year or a date. */
const ARTIST_AND_TITLE =
	/^(?![\d.\s-]+\s[\u2013-]\s)(.+?)\s[\u2013-]\s+(\S.*)$/;
const LEADING_TRACK_NUMBER = /^(?:track\s?)?(\d{1,3})(?:[\s_)]|[.-](?!\d))/i;

function buildSuggestion(
	albumPath: string,
	tracks: Group<Track>,
): RepairSuggestion {
	const folderName = albumPath
		.slice(albumPath.lastIndexOf("/") + 1)
		.slice(0, LIMITS.nameLength)
		.trim();
	const [, folderArtist = UNKNOWN_ARTIST, title = folderName] =
		ARTIST_AND_TITLE.exec(folderName) ?? [];
	const getArtist = (track: Track) =>
		track.artist === UNKNOWN_ARTIST ? folderArtist.trim() : track.artist;
	const albumArtist = chooseAlbumArtist(
		tracks.map(
			(track) => track.albumArtist ?? getMainArtist(getArtist(track)),
		),
	);
	return {
		id: createShortId(albumPath),
		kind: "untaggedFolder",
		before: groupItems(tracks, (track) => track.albumKey).map((group) => ({
			albumId: getAlbumId(group[0]),
			title: group[0].album,
			artist: getAlbumArtist(group[0]),
			trackIds: group.map(({ id }) => id),
		})),
		after: {
			title,
			artist: albumArtist,
			trackIds: tracks.map(({ id }) => id),
		},
		repairs: tracks.flatMap((track) => {
			const artist = getArtist(track);
			return createTrackRepairs(track, {
				album: title,
				artist,
				albumArtist:
					(track.albumArtist ?? artist) === albumArtist
						? undefined
						: albumArtist,
				discNo: track.discNo ?? parseFolder(track.folder).discNo,
				trackNo:
					track.trackNo ??
					(Number(LEADING_TRACK_NUMBER.exec(track.fileName)?.[1]) ||
						undefined),
			});
		}),
	};
}

/** Suggests an album, named after the folder, for each folder that has several of `untaggedTracks`. */
export function findUntaggedFolders(
	untaggedTracks: readonly Track[],
): RepairSuggestion[] {
	const getAlbumPath = memoizeByKey(
		(folder: string | null) => parseFolder(folder).albumPath,
	);
	return groupItems(untaggedTracks, (track) =>
		getAlbumPath(track.folder),
	).flatMap((tracks) => {
		const albumPath = getAlbumPath(tracks[0].folder);
		return tracks.length > 1 && !GENERIC_PATH.test(albumPath)
			? buildSuggestion(albumPath, tracks)
			: [];
	});
}
