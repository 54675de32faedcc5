import { type Atom, atom } from "jotai/vanilla";
import { groupBy } from "../group-by";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";

/** An undefined value deletes the entry. */
type Change<Value> = readonly [id: string, value: Value | undefined];

/** One stored value. A launch reads a few hundred of them much faster than a value for each entry. */
type Bucket<Value> = Record<string, Value>;

/** Spreads UUIDs over 256 buckets. */
const BUCKET_NAME_LENGTH = 2;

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

function updateMap<Value>(
	map: Map<string, Value>,
	changes: Change<Value>[],
): void {
	for (const [id, value] of changes) {
		if (value === undefined) map.delete(id);
		else map.set(id, value);
	}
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
			const buckets = await this.context.storage.readEntries<
				Bucket<Value>
			>(this.prefix);
			return [...buckets.values()].flatMap((bucket) =>
				Object.entries(bucket),
			);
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
			const groups = groupBy(changes, ([id]) => this.getBucketKey(id));
			const updates = [...groups].map(async ([key, bucketChanges]) => {
				const bucket = await this.readBucket(key);
				updateMap(bucket, bucketChanges);
				const value =
					bucket.size > 0 ? Object.fromEntries(bucket) : undefined;
				return [key, value] as const;
			});
			await storage.writeEntries(await Promise.all(updates));
			return changes;
		});
		platform.instances.broadcastMessage(
			this.channelName,
			changes.map(([id]) => id),
		);
	}

	private reloadEntries(ids: string[]): Promise<void> {
		return this.applyChanges(async () => {
			const groups = groupBy(ids, (id) => this.getBucketKey(id));
			const reads = [...groups].map(async ([key, bucketIds]) => {
				const bucket = await this.readBucket(key);
				return bucketIds.map(
					(id): Change<Value> => [id, bucket.get(id)],
				);
			});
			return (await Promise.all(reads)).flat();
		});
	}

	private getBucketKey(id: string): string {
		return this.prefix + id.slice(0, BUCKET_NAME_LENGTH);
	}

	private async readBucket(key: string): Promise<Map<string, Value>> {
		const bucket = await this.context.storage.readValue<Bucket<Value>>(key);
		return new Map(Object.entries(bucket ?? {}));
	}

	/** The lock keeps two instances from overwriting each other's changes to a bucket. */
	private applyChanges(
		getChanges: () => Promise<Change<Value>[]>,
	): Promise<void> {
		const { platform, store } = this.context;
		return platform.instances.runExclusive(this.channelName, async () => {
			const changes = (await getChanges()).filter(
				([id, value]) => value !== this.entries.get(id),
			);
			if (changes.length === 0) return;
			updateMap(this.valuesById, changes);
			for (const listener of this.listeners) listener(changes);
			store.set(this.writableAtom, createView(this.valuesById));
		});
	}
}
