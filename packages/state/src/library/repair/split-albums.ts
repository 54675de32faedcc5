import { normalizeName } from "@cratewell/models/album-key";
import { compareText } from "@cratewell/models/compare";
import type { Track } from "@cratewell/models/track";
import type { Album } from "../album";
import { createShortId } from "../text-keys";
import {
	chooseAlbumArtist,
	createTrackRepairs,
	type Group,
	groupItems,
	type RepairSuggestion,
} from "./suggestion";
import { getMainArtist, parseFolder, splitDiscSuffix } from "./tag-patterns";

/** Two tracks that are numbered 1 and 2 are too weak a sign of one album. */
const MIN_COMPLETE_TRACK_COUNT = 3;

/** An album, described as a possible part of a larger one. */
export interface AlbumPart {
	album: Album;
	tracks: readonly Track[];
	/** Without a disc suffix. */
	title: string;
	titleKey: string;
	/** From the title's suffix. */
	discNo?: number;
	mainArtist: string;
	mainArtistKey: string;
	/** Empty if the files were uploaded without their folder. */
	albumPath: string;
}

export function describeAlbumPart(
	album: Album,
	tracks: readonly Track[],
): AlbumPart {
	const { name, discNo } = splitDiscSuffix(album.title);
	const title = name || album.title;
	const mainArtist = getMainArtist(album.artist);
	return {
		album,
		tracks,
		title,
		titleKey: normalizeName(title),
		discNo,
		mainArtist,
		mainArtistKey: normalizeName(mainArtist),
		albumPath: parseFolder(tracks[0]?.folder ?? null).albumPath,
	};
}

function listTrackSlots(parts: readonly AlbumPart[]) {
	return parts.flatMap((part) =>
		part.tracks.map(({ discNo, trackNo }) => ({
			part,
			discNo: part.discNo ?? discNo ?? 1,
			trackNo,
		})),
	);
}

/** Two parts that both have a track 1 are two albums that share a title, such as "Greatest Hits". */
function hasNumberConflict(parts: readonly AlbumPart[]): boolean {
	const numberedSlots = listTrackSlots(parts).filter(
		({ trackNo }) => trackNo,
	);
	return groupItems(
		numberedSlots,
		({ discNo, trackNo }) => `${discNo}/${trackNo}`,
	).some((slots) => slots.some(({ part }) => part !== slots[0].part));
}

function isNumberedWithoutGaps(parts: readonly AlbumPart[]): boolean {
	return groupItems(listTrackSlots(parts), ({ discNo }) =>
		String(discNo),
	).every(
		(slots) =>
			slots.length >= MIN_COMPLETE_TRACK_COUNT &&
			slots.every(({ trackNo }) => trackNo && trackNo <= slots.length),
	);
}

function countTracks(parts: readonly AlbumPart[]): number {
	return parts.reduce((sum, { tracks }) => sum + tracks.length, 0);
}

function getKind(parts: Group<AlbumPart>): RepairSuggestion["kind"] {
	if (parts.some((part) => part.mainArtistKey !== parts[0].mainArtistKey))
		return "mixedArtists";
	return parts.some((part) => part.discNo !== parts[0].discNo)
		? "discTitles"
		: "featuredArtists";
}

function buildSuggestion(parts: Group<AlbumPart>): RepairSuggestion {
	parts.sort((left, right) => compareText(left.album.key, right.album.key));
	const { title } = parts[0];
	const artist = parts.every(
		({ album }) => album.artist === parts[0].album.artist,
	)
		? parts[0].album.artist
		: chooseAlbumArtist(
				parts.flatMap((part) => part.tracks.map(() => part.mainArtist)),
			);
	return {
		id: createShortId(parts.map(({ album }) => album.id).join()),
		kind: getKind(parts),
		before: parts.map(({ album }) => ({
			albumId: album.id,
			title: album.title,
			artist: album.artist,
			trackIds: album.trackIds,
		})),
		after: {
			title,
			artist,
			trackIds: parts.flatMap(({ album }) => album.trackIds),
		},
		repairs: parts.flatMap(({ album, tracks, discNo }) => {
			const albumArtist = album.artist === artist ? undefined : artist;
			return tracks.flatMap((track) =>
				createTrackRepairs(track, {
					album: title,
					albumArtist,
					discNo,
				}),
			);
		}),
	};
}

/** Finds albums of one title that are likely one album. `parts` are all albums of the library that have a title. */
export function findSplitAlbums(
	parts: readonly AlbumPart[],
): RepairSuggestion[] {
	const trackCountsByPath = new Map(
		groupItems(parts, (part) => part.albumPath).map((group) => [
			group[0].albumPath,
			countTracks(group),
		]),
	);

	/** Different artists need more than a shared title: a folder of their own, or one complete numbering. */
	function isCompilation(group: Group<AlbumPart>): boolean {
		if (hasNumberConflict(group)) return false;
		const { albumPath } = group[0];
		const fillsFolder =
			albumPath !== "" &&
			countTracks(group) * 2 > (trackCountsByPath.get(albumPath) ?? 0);
		return fillsFolder || isNumberedWithoutGaps(group);
	}

	return groupItems(parts, (part) => part.titleKey)
		.filter((sameTitle) => sameTitle.length > 1)
		.flatMap((sameTitle) =>
			groupItems(
				groupItems(sameTitle, (part) => part.mainArtistKey),
				([part]) => part.albumPath,
			),
		)
		.flatMap((artistGroups) => {
			const samePath = artistGroups.flat() as Group<AlbumPart>;
			return isCompilation(samePath) ? [samePath] : artistGroups;
		})
		.filter((group) => group.length > 1 && !hasNumberConflict(group))
		.map(buildSuggestion);
}
