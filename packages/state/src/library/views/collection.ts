export interface Identified {
	id: string;
}

/** `previous` is undefined for an added item, and `next` for a removed one. */
export interface Change<Item> {
	id: string;
	previous: Item | undefined;
	next: Item | undefined;
}

/** Immutable items by id. Sorted lists and groups follow its changes instead of rebuilding. */
export class Collection<Item extends Identified> {
	/** Increases with each change. */
	version = 0;
	private readonly items = new Map<string, Item>();
	private readonly listeners: ((changes: Change<Item>[]) => void)[] = [];

	get size(): number {
		return this.items.size;
	}

	getItem(id: string): Item | undefined {
		return this.items.get(id);
	}

	listItems(): Item[] {
		return [...this.items.values()];
	}

	onChange(listener: (changes: Change<Item>[]) => void): void {
		this.listeners.push(listener);
	}

	/** Replaces each of `ids` with the result of `getNextItem`; undefined removes it. */
	updateItems(
		ids: Iterable<string>,
		getNextItem: (id: string) => Item | undefined,
	): void {
		const changes: Change<Item>[] = [];
		for (const id of ids) {
			const previous = this.items.get(id);
			const next = getNextItem(id);
			if (next === previous) continue;
			if (next) this.items.set(id, next);
			else this.items.delete(id);
			changes.push({ id, previous, next });
		}
		if (changes.length === 0) return;
		this.version++;
		for (const listener of this.listeners) listener(changes);
	}
}
