import { compareText } from "@cratewell/models/compare";
import type { Atom } from "jotai/vanilla";
import type { Album } from "./album";
import type { Albums } from "./albums";
import type { LibraryState } from "./library-state";
import { createListAtomGetter, type ListAtomGetter } from "./list-atoms";
import { memoizeByKey } from "./memoize-by-key";
import { createSearchText, createSortKey, foldText } from "./text-keys";
import type { Collection } from "./views/collection";
import { createGroupCollection, type Grouping } from "./views/group-collection";
import type { SortRule } from "./views/sort-rule";

export interface Artist {
	/** Short, URL-safe and equal on every device. */
	id: string;
	name: string;
	/** The albums that have this album artist, newest first. */
	albumIds: readonly string[];
	/** Other artists' albums that have a track by this one, newest first. */
	appearsOnAlbumIds: readonly string[];
	/** Every track of `albumIds`, then this artist's tracks of `appearsOnAlbumIds`. */
	trackIds: readonly string[];
	/** The first cover among those albums. */
	artworkKey: string | null;
	nameSortKey: string;
	searchText: string;
}

export type ArtistSort = "name";

const SORT_RULES: Record<ArtistSort, SortRule<Artist>> = {
	name: { field: "nameSortKey", isAlphabetical: true },
};

function buildArtist(id: string, albums: Album[]): Artist {
	const findLink = (album: Album) =>
		album.artists.find((link) => link.id === id);
	const ownAlbums = albums.filter(findLink);
	const otherAlbums = albums.filter((album) => !findLink(album));
	const name =
		(ownAlbums[0]
			? findLink(ownAlbums[0])
			: otherAlbums[0]?.credits.get(id)
		)?.name ?? "";
	const foldedName = foldText(name);
	return {
		id,
		name,
		albumIds: ownAlbums.map((album) => album.id),
		appearsOnAlbumIds: otherAlbums.map((album) => album.id),
		trackIds: ownAlbums
			.flatMap((album) => album.trackIds)
			.concat(
				otherAlbums.flatMap(
					(album) => album.credits.get(id)?.trackIds ?? [],
				),
			),
		artworkKey:
			ownAlbums.concat(otherAlbums).find((album) => album.artworkKey)
				?.artworkKey ?? null,
		nameSortKey: createSortKey(foldedName),
		searchText: createSearchText(foldedName),
	};
}

const ARTIST_GROUPING: Grouping<Album, Artist> = {
	getGroupIds: (album) => [
		...new Set([
			...album.artists.map(({ id }) => id),
			...album.credits.keys(),
		]),
	],
	isEquivalent: Object.is,
	compareMembers: (left, right) =>
		(right.year ?? 0) - (left.year ?? 0) ||
		compareText(left.titleSortKey, right.titleSortKey) ||
		compareText(left.id, right.id),
	buildGroup: buildArtist,
};

/** Every album artist and track artist. They are first grouped when an artist is read. */
export class Artists {
	/** Artist ids. */
	readonly getListAtom: ListAtomGetter<ArtistSort>;
	readonly getArtistAtom: (artistId: string) => Atom<Artist | undefined>;
	private readonly albums: Albums;
	private collection?: Collection<Artist>;

	constructor(state: LibraryState, albums: Albums) {
		this.albums = albums;
		this.getListAtom = createListAtomGetter(
			state,
			() => this.getCollection(),
			SORT_RULES,
		);
		this.getArtistAtom = memoizeByKey((artistId) =>
			state.createAtom(() => this.getArtist(artistId)),
		);
	}

	getArtist(artistId: string): Artist | undefined {
		return this.getCollection().getItem(artistId);
	}

	getCollection(): Collection<Artist> {
		this.collection ??= createGroupCollection(
			this.albums.getCollection(),
			ARTIST_GROUPING,
		);
		return this.collection;
	}
}
