import { compareText } from "@cratewell/models/compare";
import { type Atom, atom } from "jotai/vanilla";
import type { Albums } from "./albums";
import type { Artists } from "./artists";
import type { LibraryState } from "./library-state";
import type { Playlists } from "./playlists";
import { findMatches, type Searchable } from "./search-ranking";
import type { Collection } from "./views/collection";
import { SortedList } from "./views/sorted-list";

/** Every match of each kind, the best first. */
export interface SearchResults {
	trackIds: readonly string[];
	albumIds: readonly string[];
	artistIds: readonly string[];
	playlistIds: readonly string[];
}

type SearchIndex = Record<
	"tracks" | "albums" | "artists" | "playlists",
	readonly Searchable[]
>;

function createIndexAtom<Item extends Searchable>(
	state: LibraryState,
	getCollection: () => Collection<Item>,
): Atom<readonly Searchable[]> {
	let list: SortedList<Item> | undefined;
	return state.createAtom(() => {
		list ??= new SortedList(getCollection(), {
			compareItems: (left, right) =>
				compareText(left.searchText, right.searchText),
		});
		return list.getItems();
	});
}

/** Searches the local copy, ignoring case, accents and punctuation. */
export class Search {
	private readonly state: LibraryState;
	private readonly indexAtom: Atom<SearchIndex>;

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
		this.indexAtom = atom((get) => ({
			tracks: get(tracksAtom),
			albums: get(albumsAtom),
			artists: get(artistsAtom),
			playlists: get(sources.playlists.listAtom),
		}));
	}

	/** Call it when the search field gains focus, so that the first keystroke does not build the index. */
	prepareIndex(): void {
		this.state.context.store.get(this.indexAtom);
	}

	/** Returns results that follow the library. Each call creates an atom, so memoize it by `query`. */
	createResultsAtom(query: string): Atom<SearchResults> {
		return atom((get) => {
			const index = query.trim() ? get(this.indexAtom) : undefined;
			return {
				trackIds: findMatches(index?.tracks ?? [], query),
				albumIds: findMatches(index?.albums ?? [], query),
				artistIds: findMatches(index?.artists ?? [], query),
				playlistIds: findMatches(index?.playlists ?? [], query),
			};
		});
	}

	getResults(query: string): SearchResults {
		return this.state.context.store.get(this.createResultsAtom(query));
	}
}
