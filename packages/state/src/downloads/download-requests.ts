import { type Atom, atom, type Getter } from "jotai/vanilla";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { StoredValue } from "../sync/stored-value";

export const FAVORITES_LIST_ID = "favorites";

/** What one Download command covers. */
export interface DownloadTarget {
	trackIds: readonly string[];
	/** A playlist's id or `FAVORITES_LIST_ID`. The download then follows that list as it changes. */
	listId?: string;
}

interface Requests {
	trackIds: string[];
	listIds: string[];
	/** Tracks of the followed lists whose downloads the user removed. */
	excludedIds: string[];
}

const NO_REQUESTS: Requests = { trackIds: [], listIds: [], excludedIds: [] };

function addIds(ids: readonly string[], addedIds: readonly string[]): string[] {
	return [...new Set([...ids, ...addedIds])];
}

function omitIds(
	ids: readonly string[],
	omittedIds: readonly string[],
): string[] {
	const omitted = new Set(omittedIds);
	return ids.filter((id) => !omitted.has(id));
}

/** The tracks that the user wants on this device, whether or not they have arrived. */
export class DownloadRequests {
	/** The tracks of each followed list that still exists, by list id. */
	readonly listsAtom: Atom<ReadonlyMap<string, readonly string[]>>;
	/** In download order. */
	readonly trackIdsAtom: Atom<ReadonlySet<string>>;
	private readonly context: AccountContext;
	private readonly storedRequests: StoredValue<Requests>;

	constructor(context: AccountContext, library: LibraryEngine) {
		this.context = context;
		this.storedRequests = new StoredValue(
			context,
			"downloads:requests",
			NO_REQUESTS,
		);
		const requestsAtom = this.storedRequests.valueAtom;
		const readList = (get: Getter, listId: string) =>
			listId === FAVORITES_LIST_ID
				? get(library.songs.getSmartListAtom("favorites"))
				: get(library.playlists.getPlaylistAtom(listId))?.trackIds;
		this.listsAtom = atom((get) => {
			const lists = new Map<string, readonly string[]>();
			for (const listId of get(requestsAtom).listIds) {
				const trackIds = readList(get, listId);
				if (trackIds) lists.set(listId, trackIds);
			}
			return lists;
		});
		this.trackIdsAtom = atom((get) => {
			const { trackIds, excludedIds } = get(requestsAtom);
			const listedIds = [...get(this.listsAtom).values()].flat();
			return new Set([...trackIds, ...omitIds(listedIds, excludedIds)]);
		});
	}

	waitUntilLoaded(): Promise<void> {
		return this.storedRequests.waitUntilLoaded();
	}

	addTarget({ trackIds, listId }: DownloadTarget): Promise<void> {
		return this.storedRequests.updateValue((requests) => ({
			trackIds: listId
				? requests.trackIds
				: addIds(requests.trackIds, trackIds),
			listIds: listId
				? addIds(requests.listIds, [listId])
				: requests.listIds,
			excludedIds: omitIds(requests.excludedIds, trackIds),
		}));
	}

	/** The tracks of a list stay requested if they were requested another way too. Other tracks never do. */
	removeTarget({ trackIds, listId }: DownloadTarget): Promise<void> {
		return this.storedRequests.updateValue((requests) => ({
			trackIds: listId
				? requests.trackIds
				: omitIds(requests.trackIds, trackIds),
			listIds: requests.listIds.filter((id) => id !== listId),
			excludedIds: this.filterListedIds(
				listId
					? requests.excludedIds
					: addIds(requests.excludedIds, trackIds),
				listId,
			),
		}));
	}

	removeAllTargets(): Promise<void> {
		return this.storedRequests.updateValue(() => NO_REQUESTS);
	}

	/** Calls `listener` with the tracks that left a followed list. A list that disappears reports none. */
	onTracksUnlisted(listener: (trackIds: string[]) => void): void {
		const { store, signal } = this.context;
		let previousLists = store.get(this.listsAtom);
		const unsubscribe = store.sub(this.listsAtom, () => {
			const lists = store.get(this.listsAtom);
			const trackIds = [...lists].flatMap(([listId, listedIds]) =>
				omitIds(previousLists.get(listId) ?? [], listedIds),
			);
			previousLists = lists;
			if (trackIds.length > 0) listener(trackIds);
		});
		unsubscribeOnAbort(signal, unsubscribe);
	}

	private filterListedIds(
		trackIds: string[],
		ignoredListId?: string,
	): string[] {
		const listedIds = new Set(
			[...this.context.store.get(this.listsAtom)].flatMap(
				([listId, ids]) => (listId === ignoredListId ? [] : ids),
			),
		);
		return trackIds.filter((id) => listedIds.has(id));
	}
}
