import { type Atom, atom } from "jotai/vanilla";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";

/** An undefined value deletes the entry. */
type Change<Value> = readonly [id: string, value: Value | undefined];

/** Reads a map that changes in place. Each change makes a new view, since a copy would cost O(size). */
export type MapView<Value> = Pick<
	ReadonlyMap<string, Value>,
	"size" | "has" | "get" | "keys" | "values"
>;

function createView<Value>(map: ReadonlyMap<string, Value>): MapView<Value> {
	return {
		size: map.size,
		has: (id) => map.has(id),
		get: (id) => map.get(id),
		keys: () => map.keys(),
		values: () => map.values(),
	};
}

/** The account's stored entries under one key prefix, mirrored in an atom in every instance. */
export class StoredMap<Value> {
	readonly entriesAtom: Atom<MapView<Value>>;
	private readonly context: AccountContext;
	private readonly prefix: string;
	/** Names both the lock and the message topic. */
	private readonly channelName: string;
	private readonly valuesById = new Map<string, Value>();
	private readonly writableAtom = atom(createView(this.valuesById));
	private readonly listeners: ((changes: Change<Value>[]) => void)[] = [];

	constructor(context: AccountContext, prefix: string) {
		const { platform, signal, userId, reportError } = context;
		this.context = context;
		this.prefix = prefix;
		this.channelName = prefix + userId;
		this.entriesAtom = this.writableAtom;
		unsubscribeOnAbort(
			signal,
			platform.instances.onMessage<string[]>(this.channelName, (ids) =>
				this.reloadEntries(ids).catch(reportError),
			),
		);
	}

	get entries(): ReadonlyMap<string, Value> {
		return this.valuesById;
	}

	/** Calls `listener` after `entries` has changed, and before `entriesAtom` does. */
	onChange(listener: (changes: Change<Value>[]) => void): void {
		this.listeners.push(listener);
	}

	loadEntries(): Promise<void> {
		return this.applyChanges(async () => {
			const entries = await this.context.storage.readEntries<Value>(
				this.prefix,
			);
			return [...entries].map(([key, value]) => [
				key.slice(this.prefix.length),
				value,
			]);
		});
	}

	/** Reads storage, where another instance's write is visible before its message arrives. */
	async readStoredValue(id: string): Promise<Value | undefined> {
		await this.reloadEntries([id]);
		return this.entries.get(id);
	}

	saveEntry(id: string, value: Value): Promise<void> {
		return this.writeChanges([[id, value]]);
	}

	deleteEntries(ids: readonly string[]): Promise<void> {
		return this.writeChanges(ids.map((id) => [id, undefined]));
	}

	private async writeChanges(changes: Change<Value>[]): Promise<void> {
		if (changes.length === 0) return;
		const { platform, storage } = this.context;
		await this.applyChanges(async () => {
			await storage.writeEntries(
				changes.map(([id, value]) => [this.prefix + id, value]),
			);
			return changes;
		});
		platform.instances.broadcastMessage(
			this.channelName,
			changes.map(([id]) => id),
		);
	}

	private reloadEntries(ids: string[]): Promise<void> {
		const readChange = async (id: string): Promise<Change<Value>> => [
			id,
			await this.context.storage.readValue<Value>(this.prefix + id),
		];
		return this.applyChanges(() => Promise.all(ids.map(readChange)));
	}

	private applyChanges(
		getChanges: () => Promise<Change<Value>[]>,
	): Promise<void> {
		const { platform, store } = this.context;
		return platform.instances.runExclusive(this.channelName, async () => {
			const changes = (await getChanges()).filter(
				([id, value]) => value !== this.entries.get(id),
			);
			if (changes.length === 0) return;
			for (const [id, value] of changes) {
				if (value === undefined) this.valuesById.delete(id);
				else this.valuesById.set(id, value);
			}
			for (const listener of this.listeners) listener(changes);
			store.set(this.writableAtom, createView(this.valuesById));
		});
	}
}
