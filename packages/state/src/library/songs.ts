import { compareText } from "@cratewell/models/compare";
import {
	SMART_LIST_RULES,
	type SmartListKind,
} from "@cratewell/models/smart-lists";
import type { Atom } from "jotai/vanilla";
import { compareInAlbumOrder } from "./album";
import type { LibraryState } from "./library-state";
import { compareByTitle, type LibraryTrack } from "./library-track";
import { createListAtomGetter, type ListAtomGetter } from "./list-atoms";
import { memoizeByKey } from "./memoize-by-key";
import type { SortRule } from "./views/sort-rule";
import { SortedList } from "./views/sorted-list";

export type SongSort =
	| "title"
	| "artist"
	| "album"
	| "recentlyAdded"
	| "year"
	| "duration"
	| "playCount";

function compareByAlbum(left: LibraryTrack, right: LibraryTrack): number {
	return left.albumKey === right.albumKey
		? compareInAlbumOrder(left, right)
		: compareText(left.albumSortKey, right.albumSortKey) ||
				compareText(left.albumKey, right.albumKey);
}

const SORT_RULES: Record<SongSort, SortRule<LibraryTrack>> = {
	title: {
		field: "titleSortKey",
		isAlphabetical: true,
		breakTie: compareByTitle,
	},
	artist: {
		field: "artistSortKey",
		isAlphabetical: true,
		breakTie: compareByAlbum,
	},
	album: {
		field: "albumSortKey",
		isAlphabetical: true,
		breakTie: compareByAlbum,
	},
	recentlyAdded: { field: "addedAt", isDescending: true },
	year: { field: "year", isDescending: true, breakTie: compareByAlbum },
	duration: { field: "durationMs" },
	playCount: {
		field: "playCount",
		isDescending: true,
		breakTie: compareByTitle,
	},
};

/** The library's tracks as lists of ids. A row reads its track from `LibraryEngine.getTrackAtom`. */
export class Songs {
	readonly countAtom: Atom<number>;
	/** `recentlyAdded`, `year` and `playCount` start with the highest value. */
	readonly getListAtom: ListAtomGetter<SongSort>;
	readonly getSmartListAtom: (kind: SmartListKind) => Atom<readonly string[]>;

	constructor(state: LibraryState) {
		this.countAtom = state.createAtom(() => state.tracks.size);
		this.getListAtom = createListAtomGetter(
			state,
			() => state.tracks,
			SORT_RULES,
		);
		this.getSmartListAtom = memoizeByKey((kind) =>
			createSmartListAtom(state, kind),
		);
	}
}

function createSmartListAtom(
	state: LibraryState,
	kind: SmartListKind,
): Atom<readonly string[]> {
	const { includesTrack, compareTracks, maxLength } = SMART_LIST_RULES[kind];
	let list: SortedList<LibraryTrack> | undefined;
	return state.createDeepEqualAtom(() => {
		list ??= new SortedList<LibraryTrack>(state.tracks, {
			includesItem: includesTrack,
			compareItems: compareTracks,
		});
		return maxLength === undefined
			? list.getIdList().ids
			: list
					.getItems()
					.slice(0, maxLength)
					.map(({ id }) => id);
	});
}
