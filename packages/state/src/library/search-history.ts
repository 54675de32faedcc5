import { normalizeName } from "@cratewell/models/album-key";
import { requiredNameSchema } from "@cratewell/models/fields";
import {
	SEARCH_HISTORY_LENGTH,
	type SearchEvent,
} from "@cratewell/models/search-history";
import { type Atom, atom } from "jotai/vanilla";
import { BackgroundTask, reportUnexpectedError } from "../sync/background-task";
import { isSearchOperation } from "../sync/operation";
import type { OutboxEntry } from "../sync/outbox";
import { StoredValue } from "../sync/stored-value";
import type { EditQueue } from "./edit-queue";
import type { LibraryState } from "./library-state";

function overlaySearches(
	pulledEvents: SearchEvent[],
	entries: readonly OutboxEntry[],
): string[] {
	let queries = pulledEvents.map(({ query }) => query);
	for (const { operation } of entries) {
		if (operation.kind === "clearSearches") queries = [];
		if (operation.kind !== "recordSearch") continue;
		const key = normalizeName(operation.query);
		queries = [
			operation.query,
			...queries.filter((query) => normalizeName(query) !== key),
		].slice(0, SEARCH_HISTORY_LENGTH);
	}
	return queries;
}

/** The account's recent searches. */
export class SearchHistory {
	/** Newest first, each query once. It follows other devices' searches while it is subscribed to. */
	readonly queriesAtom: Atom<readonly string[]>;
	private readonly state: LibraryState;
	private readonly queue: EditQueue;
	private readonly pulledEvents: StoredValue<SearchEvent[]>;

	constructor(state: LibraryState, queue: EditQueue) {
		this.state = state;
		this.queue = queue;
		this.pulledEvents = new StoredValue<SearchEvent[]>(
			state.context,
			"library:searches",
			[],
		);
		const entriesAtom = state.createDeepEqualAtom(() =>
			state.activeEntries.filter(({ operation }) =>
				isSearchOperation(operation),
			),
		);
		const cursorAtom = state.createAtom(
			() => state.localCopy.replica.head.cursor,
		);
		// Uploads move the cursor several times a second, and those refreshes must share requests.
		const refreshTask = new BackgroundTask(
			state.context,
			"search-history-refresh",
			() => this.refreshHistory(),
		);
		const observerAtom = atom(null);
		observerAtom.onMount = () => {
			refreshTask.requestRun();
			return state.context.store.sub(cursorAtom, () =>
				refreshTask.requestRun(),
			);
		};
		this.queriesAtom = atom((get) => {
			get(observerAtom);
			return overlaySearches(
				get(this.pulledEvents.valueAtom),
				get(entriesAtom),
			);
		});
	}

	/** Call it only when the user acts on a result. A blank or invalid query is ignored. */
	recordSearch(query: string): Promise<void> {
		const { data: validQuery } = requiredNameSchema.safeParse(query);
		return this.queue.submitOperations(() =>
			validQuery ? [{ kind: "recordSearch", query: validQuery }] : [],
		);
	}

	clearHistory(): Promise<void> {
		return this.queue.submitOperations(() => [{ kind: "clearSearches" }]);
	}

	/** Fetches other devices' searches. Never rejects. */
	refreshHistory(): Promise<void> {
		return this.pullHistory().catch((error: unknown) =>
			reportUnexpectedError(this.state.context, error),
		);
	}

	/** Like `refreshHistory`, but rejects on failure. */
	pullHistory(): Promise<void> {
		const { api, platform, userId } = this.state.context;
		// The lock keeps an earlier response from overwriting a later one.
		return platform.instances.runPreemptible(
			`search-history:${userId}`,
			async () => {
				const events = await api.library.getSearchHistory();
				await this.pulledEvents.updateValue(() => events);
			},
		);
	}
}
