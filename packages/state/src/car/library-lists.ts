import type { Getter } from "jotai/vanilla";
import type { Artist } from "../library/artists";
import { createSortKey, foldText } from "../library/text-keys";
import {
	type BrowseItem,
	type CarLabels,
	formatPlayableId,
} from "./browse-item";
import { type CarAccount, createAvailabilityCheck } from "./car-account";

interface Row {
	item: BrowseItem;
	sortKey: string;
}

/** A list before the car's item limit is applied. */
export interface LibraryList {
	id: string;
	rows: Row[];
	/** Stays first, however the rows are nested. */
	leadingItem?: BrowseItem;
}

function createPlayable(id: string, title: string, subtitle = ""): BrowseItem {
	return { id, kind: "playable", title, subtitle };
}

/** Reads the five sections and each artist's albums, without what cannot play now. */
export function readLibraryLists(
	get: Getter,
	account: CarAccount,
	labels: CarLabels,
	maxRecentCount: number,
): LibraryList[] {
	const { library } = account;
	const isAvailable = createAvailabilityCheck(get, account);
	const artistLists: LibraryList[] = [];

	function formatSongCount(trackIds: readonly string[]): string {
		return labels.formatSongCount(trackIds.filter(isAvailable).length);
	}

	function listTrackRows(kind: "favorites" | "recentlyPlayed"): Row[] {
		return get(library.songs.getSmartListAtom(kind))
			.filter(isAvailable)
			.flatMap((trackId) => get(library.getTrackAtom(trackId)) ?? [])
			.map(({ id, title, artist }) => ({
				item: createPlayable(formatPlayableId(kind, id), title, artist),
				sortKey: createSortKey(foldText(title)),
			}));
	}

	function listPlaylistRows(): Row[] {
		return get(library.playlists.listAtom)
			.filter(({ trackIds }) => trackIds.some(isAvailable))
			.map(({ id, name, nameSortKey, trackIds }) => ({
				item: createPlayable(
					formatPlayableId("playlist", id),
					name,
					formatSongCount(trackIds),
				),
				sortKey: nameSortKey,
			}));
	}

	function listAlbumRows(albumIds: readonly string[]): Row[] {
		return albumIds
			.flatMap((id) => get(library.albums.getAlbumAtom(id)) ?? [])
			.filter(({ trackIds }) => trackIds.some(isAvailable))
			.map(({ id, title, artist, titleSortKey }) => ({
				item: createPlayable(
					formatPlayableId("album", id),
					title,
					artist,
				),
				sortKey: titleSortKey,
			}));
	}

	/** An artist with several albums opens a list of them. Any other artist plays at once. */
	function createArtistRow(artist: Artist): Row {
		const sortKey = artist.nameSortKey;
		const item = createPlayable(
			formatPlayableId("artist", artist.id),
			artist.name,
			formatSongCount(artist.trackIds),
		);
		const rows = listAlbumRows(artist.albumIds);
		if (rows.length < 2) return { item, sortKey };
		const id = `artist-albums/${artist.id}`;
		const leadingItem = { ...item, title: labels.allSongs };
		artistLists.push({ id, rows, leadingItem });
		return { item: { ...item, id, kind: "list" }, sortKey };
	}

	const albumIds = get(library.albums.getListAtom("title")).ids;
	const artistRows = get(library.artists.getListAtom("name"))
		.ids.flatMap((id) => get(library.artists.getArtistAtom(id)) ?? [])
		.filter(({ trackIds }) => trackIds.some(isAvailable))
		.map(createArtistRow);
	return [
		{
			id: "recentlyPlayed",
			rows: listTrackRows("recentlyPlayed").slice(0, maxRecentCount),
		},
		{ id: "playlists", rows: listPlaylistRows() },
		{ id: "albums", rows: listAlbumRows(albumIds) },
		{ id: "artists", rows: artistRows },
		{
			id: "favorites",
			rows: listTrackRows("favorites"),
			leadingItem: createPlayable(
				formatPlayableId("favorites"),
				labels.shuffle,
			),
		},
		...artistLists,
	];
}
