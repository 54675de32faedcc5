import { type Atom, atom } from "jotai/vanilla";
import type { LibraryEngine } from "../library/library-engine";
import type { Store } from "../store";
import type { DownloadIndex } from "./download-index";
import type { DownloadRequests } from "./download-requests";

/** Like a MapView, it reads a set that changes in place. Copy it to keep its ids across an `await`. */
export type PendingIds = Pick<
	ReadonlySet<string>,
	"size" | "has" | typeof Symbol.iterator
>;

/** Returns an atom of the library's requested tracks that have no download, in download order. */
export function createPendingIdsAtom(
	store: Store,
	library: LibraryEngine,
	{ downloads }: DownloadIndex,
	requests: DownloadRequests,
): Atom<PendingIds> {
	const deletionCountAtom = atom(0);
	const idsAtom = atom((get) => {
		get(deletionCountAtom);
		// A requested track can leave the library and return.
		get(library.songs.countAtom);
		return new Set(
			[...get(requests.trackIdsAtom)].filter(
				(id) => !downloads.entries.has(id) && library.getTrack(id),
			),
		);
	});
	// A finished download leaves the set in place, so that it does not cost a pass over every request.
	downloads.onChange((changes) => {
		const ids = store.get(idsAtom);
		for (const [id] of changes) ids.delete(id);
		if (changes.some(([, download]) => !download))
			store.set(deletionCountAtom, (count) => count + 1);
	});
	return atom((get) => {
		get(downloads.entriesAtom);
		const ids = get(idsAtom);
		return {
			size: ids.size,
			has: (id) => ids.has(id),
			[Symbol.iterator]: () => ids.values(),
		};
	});
}
