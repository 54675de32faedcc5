import { dequal } from "dequal/lite";
import { type Atom, atom } from "jotai/vanilla";
import type { AccountContext } from "../session/account-context";
import { LocalCopy } from "../sync/local-copy";
import type { OutboxEntry } from "../sync/outbox";
import { convertToLibraryTracks, type LibraryTrack } from "./library-track";
import { overlayTracks } from "./overlay";
import { Collection } from "./views/collection";

function listMissingEntries(
	entries: readonly OutboxEntry[],
	others: readonly OutboxEntry[],
): OutboxEntry[] {
	const otherIds = new Set(others.map(({ id }) => id));
	return entries.filter(({ id }) => !otherIds.has(id));
}

/** What the user sees: the pulled records with the outbox laid over them. Every view derives from it. */
export class LibraryState {
	readonly context: AccountContext;
	readonly localCopy: LocalCopy;
	readonly tracks = new Collection<LibraryTrack>();
	/** The outbox entries that are in effect. Keeps its identity until one is added or removed. */
	activeEntries: readonly OutboxEntry[] = [];
	/** Changes after each change of the library. */
	readonly versionAtom = atom(0);

	constructor(context: AccountContext) {
		this.context = context;
		this.localCopy = new LocalCopy(context, () => this.publishChanges());
	}

	/**
	 * Returns an atom that calls `readValue` after each change of the library. Its subscribers run
	 * only when the result's identity changes.
	 */
	createAtom<Value>(readValue: () => Value): Atom<Value> {
		return atom((get) => {
			get(this.versionAtom);
			return readValue();
		});
	}

	/** Like `createAtom`, for a small value that `readValue` builds anew on each call. */
	createDeepEqualAtom<Value>(readValue: () => Value): Atom<Value> {
		let current: Value;
		return this.createAtom(() => {
			const next = readValue();
			if (!dequal(current, next)) current = next;
			return current;
		});
	}

	private publishChanges(): void {
		if (!this.localCopy.isLoaded) return;
		const pulledIds = this.localCopy.replica.log.takeChangedTrackIds();
		this.updateTracks(pulledIds.concat(this.updateActiveEntries()));
		this.context.store.set(this.versionAtom, (version) => version + 1);
	}

	/** Returns the tracks of the entries that were added or removed. */
	private updateActiveEntries(): string[] {
		const entries = this.localCopy.outbox.entries.filter(
			({ status }) => status !== "refused",
		);
		const changedEntries = listMissingEntries(
			entries,
			this.activeEntries,
		).concat(listMissingEntries(this.activeEntries, entries));
		if (changedEntries.length > 0) this.activeEntries = entries;
		return changedEntries.flatMap(({ operation }) =>
			"trackIds" in operation ? operation.trackIds : [],
		);
	}

	private updateTracks(trackIds: string[]): void {
		if (trackIds.length === 0) return;
		const pulledTracks = this.localCopy.replica.log.tracks;
		const editedTracks = overlayTracks(
			pulledTracks,
			this.activeEntries,
			trackIds,
		);
		const keyedTracks = new Map(
			convertToLibraryTracks(
				[...editedTracks.values()].flatMap((track) => track ?? []),
			).map((track) => [track.id, track]),
		);
		this.tracks.updateItems(trackIds, (id) => {
			const current = this.tracks.getItem(id);
			const next = editedTracks.has(id)
				? keyedTracks.get(id)
				: pulledTracks.get(id);
			// The server's echo of an edit must not render its row again.
			return current && dequal(current, next) ? current : next;
		});
	}
}
