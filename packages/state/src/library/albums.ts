import type { Track } from "@cratewell/models/track";
import type { Atom } from "jotai/vanilla";
import { type Album, createAlbumGrouping } from "./album";
import type { LibraryState } from "./library-state";
import { compareByTitle } from "./library-track";
import { createListAtomGetter, type ListAtomGetter } from "./list-atoms";
import { memoizeByKey } from "./memoize-by-key";
import { createShortId } from "./text-keys";
import type { Collection } from "./views/collection";
import { createGroupCollection } from "./views/group-collection";
import type { SortRule } from "./views/sort-rule";

export type AlbumSort = "title" | "artist" | "year" | "recentlyAdded";

const SORT_RULES: Record<AlbumSort, SortRule<Album>> = {
	title: {
		field: "titleSortKey",
		isAlphabetical: true,
		breakTie: compareByTitle,
	},
	artist: {
		field: "artistSortKey",
		isAlphabetical: true,
		breakTie: (left, right) =>
			(left.year ?? 0) - (right.year ?? 0) || compareByTitle(left, right),
	},
	year: { field: "year", isDescending: true, breakTie: compareByTitle },
	recentlyAdded: { field: "addedAt", isDescending: true },
};

/** Returns the id of the album that `track` is in. */
export function getAlbumId(track: Pick<Track, "albumKey">): string {
	return createShortId(track.albumKey);
}

/** The library's albums. Tracks are first grouped when an album is read. */
export class Albums {
	/** Album ids. `year` and `recentlyAdded` start with the newest. */
	readonly getListAtom: ListAtomGetter<AlbumSort>;
	readonly getAlbumAtom: (albumId: string) => Atom<Album | undefined>;
	private readonly state: LibraryState;
	private collection?: Collection<Album>;

	constructor(state: LibraryState) {
		this.state = state;
		this.getListAtom = createListAtomGetter(
			state,
			() => this.getCollection(),
			SORT_RULES,
		);
		this.getAlbumAtom = memoizeByKey((albumId) =>
			state.createAtom(() => this.getAlbum(albumId)),
		);
	}

	getAlbum(albumId: string): Album | undefined {
		return this.getCollection().getItem(albumId);
	}

	getCollection(): Collection<Album> {
		this.collection ??= createGroupCollection(
			this.state.tracks,
			createAlbumGrouping(),
		);
		return this.collection;
	}
}
