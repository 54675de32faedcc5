import { compareText } from "@cratewell/models/compare";
import { type Atom, atom } from "jotai/vanilla";
import type { Albums } from "./albums";
import type { Artists } from "./artists";
import type { LibraryState } from "./library-state";
import type { Playlists } from "./playlists";
import { type Searchable, SearchIndex } from "./search-index";
import { foldText } from "./text-keys";
import type { Collection } from "./views/collection";
import { SortedList } from "./views/sorted-list";

/** Every match of each kind, the best first. */
export interface SearchResults {
	trackIds: readonly string[];
	albumIds: readonly string[];
	artistIds: readonly string[];
	playlistIds: readonly string[];
}

export const NO_RESULTS: SearchResults = {
	trackIds: [],
	albumIds: [],
	artistIds: [],
	playlistIds: [],
};

type SearchIndexes = Record<
	"tracks" | "albums" | "artists" | "playlists",
	SearchIndex
>;

function createIndexAtom<Item extends Searchable>(
	state: LibraryState,
	getCollection: () => Collection<Item>,
): Atom<SearchIndex> {
	let list: SortedList<Item> | undefined;
	const itemsAtom = state.createAtom(() => {
		list ??= new SortedList(getCollection(), {
			compareItems: (left, right) =>
				compareText(left.searchText, right.searchText),
		});
		return list.getItems();
	});
	return atom((get) => new SearchIndex(get(itemsAtom)));
}

/** Searches the local copy, ignoring case, accents and punctuation. */
export class Search {
	private readonly state: LibraryState;
	private readonly indexesAtom: Atom<SearchIndexes>;

	constructor(
		state: LibraryState,
		sources: { albums: Albums; artists: Artists; playlists: Playlists },
	) {
		this.state = state;
		const tracksAtom = createIndexAtom(state, () => state.tracks);
		const albumsAtom = createIndexAtom(state, () =>
			sources.albums.getCollection(),
		);
		const artistsAtom = createIndexAtom(state, () =>
			sources.artists.getCollection(),
		);
		this.indexesAtom = atom((get) => ({
			tracks: get(tracksAtom),
			albums: get(albumsAtom),
			artists: get(artistsAtom),
			playlists: new SearchIndex(get(sources.playlists.listAtom)),
		}));
	}

	/** Call it when the search field gains focus, so that the first keystroke does not build the index. */
	prepareIndex(): void {
		this.state.context.store.get(this.indexesAtom);
	}

	/**
	 * Returns results that follow the library. Each call creates an atom, so memoize it. A small
	 * `maxTrackCount` makes the short queries, which match the most tracks, several times faster.
	 */
	createResultsAtom(
		query: string,
		maxTrackCount?: number,
	): Atom<SearchResults> {
		return atom((get) => {
			if (!foldText(query)) return NO_RESULTS;
			const { tracks, albums, artists, playlists } = get(
				this.indexesAtom,
			);
			return {
				trackIds: maxTrackCount
					? tracks.findFirstMatches(query, maxTrackCount)
					: tracks.findMatches(query),
				albumIds: albums.findMatches(query),
				artistIds: artists.findMatches(query),
				playlistIds: playlists.findMatches(query),
			};
		});
	}

	getResults(query: string, maxTrackCount?: number): SearchResults {
		return this.state.context.store.get(
			this.createResultsAtom(query, maxTrackCount),
		);
	}
}
