import { compareText } from "@cratewell/models/compare";
import { getSectionLetter } from "../text-keys";
import type { Change, Collection, Identified } from "./collection";

/** Up to this many changes are spliced in one by one; more are sorted in together. */
const MAX_SPLICE_COUNT = 100;

export interface Section {
	/** "A" to "Z", or "#". */
	letter: string;
	/** The index of the section's first item. */
	index: number;
}

/** A sorted list. It keeps its identity until its order or its members change. */
export interface IdList {
	ids: readonly string[];
	/** Empty unless the order is alphabetical. */
	sections: readonly Section[];
}

export interface ListOrder<Item> {
	compareItems(left: Item, right: Item): number;
	includesItem?(item: Item): boolean;
	/** The sort key that an alphabetical order compares first. */
	getSectionKey?(item: Item): string;
}

/** Returns the first index from `start` on whose item does not satisfy `isBefore`. */
export function findBoundary<Item>(
	items: readonly Item[],
	isBefore: (item: Item) => boolean,
	start = 0,
): number {
	let low = start;
	let high = items.length;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if (isBefore(items[middle] as Item)) low = middle + 1;
		else high = middle;
	}
	return low;
}

function findSections<Item>(
	items: readonly Item[],
	getSectionKey: (item: Item) => string,
): Section[] {
	const getLetter = (item: Item) => getSectionLetter(getSectionKey(item));
	const sections: Section[] = [];
	let index = 0;
	while (index < items.length) {
		const letter = getLetter(items[index] as Item);
		sections.push({ letter, index });
		index = findBoundary(
			items,
			(item) => getLetter(item) === letter,
			index,
		);
	}
	return sections;
}

/** Returns the part of `list` that satisfies `includesId`, such as what is downloaded, with its sections. */
export function filterIdList(
	list: IdList,
	includesId: (id: string) => boolean,
): IdList {
	if (list.sections.length === 0)
		return { ids: list.ids.filter(includesId), sections: [] };
	let ids: string[] = [];
	const sections: Section[] = [];
	list.sections.forEach(({ letter, index }, sectionIndex) => {
		const sectionIds = list.ids
			.slice(index, list.sections[sectionIndex + 1]?.index)
			.filter(includesId);
		if (sectionIds.length > 0) sections.push({ letter, index: ids.length });
		ids = ids.concat(sectionIds);
	});
	return { ids, sections };
}

/** Sorts a collection once, then moves only the items whose position changed, when it is next read. */
export class SortedList<Item extends Identified> {
	private readonly source: Collection<Item>;
	private readonly order: ListOrder<Item>;
	private readonly compareItems: (left: Item, right: Item) => number;
	/** For each id whose position is outdated, the version by which it is listed. */
	private readonly outdatedItems = new Map<string, Item | undefined>();
	private items: Item[];
	/** The ids of `items`. Replaced on each change, because callers hold it. */
	private ids: string[];
	private idList?: IdList;

	constructor(source: Collection<Item>, order: ListOrder<Item>) {
		const { compareItems, includesItem } = order;
		this.source = source;
		this.order = order;
		this.compareItems = (left, right) =>
			compareItems(left, right) || compareText(left.id, right.id);
		const items = source.listItems();
		this.items = (includesItem ? items.filter(includesItem) : items).sort(
			this.compareItems,
		);
		this.ids = this.items.map(({ id }) => id);
		source.onChange((changes) => {
			for (const change of changes) this.recordChange(change);
		});
	}

	getIdList(): IdList {
		const items = this.getItems();
		const { getSectionKey } = this.order;
		this.idList ??= {
			ids: this.ids,
			sections: getSectionKey ? findSections(items, getSectionKey) : [],
		};
		return this.idList;
	}

	/** An item may be an older version that differs only in fields that the order ignores. */
	getItems(): readonly Item[] {
		if (this.outdatedItems.size === 0) return this.items;
		const addedItems = [...this.outdatedItems.keys()].flatMap(
			(id) => this.filterItem(this.source.getItem(id)) ?? [],
		);
		if (this.outdatedItems.size > MAX_SPLICE_COUNT)
			this.mergeItems(addedItems);
		else this.spliceItems(addedItems);
		this.outdatedItems.clear();
		this.idList = undefined;
		return this.items;
	}

	private mergeItems(addedItems: Item[]): void {
		this.items = this.items
			.filter(({ id }) => !this.outdatedItems.has(id))
			.concat(addedItems)
			.sort(this.compareItems);
		this.ids = this.items.map(({ id }) => id);
	}

	private spliceItems(addedItems: Item[]): void {
		const items = this.items.slice();
		const ids = this.ids.slice();
		const findIndex = (item: Item) =>
			findBoundary(items, (other) => this.compareItems(other, item) < 0);
		for (const item of this.outdatedItems.values()) {
			if (!item) continue;
			const index = findIndex(item);
			items.splice(index, 1);
			ids.splice(index, 1);
		}
		for (const item of addedItems) {
			const index = findIndex(item);
			items.splice(index, 0, item);
			ids.splice(index, 0, item.id);
		}
		this.items = items;
		this.ids = ids;
	}

	private recordChange(change: Change<Item>): void {
		if (this.outdatedItems.has(change.id)) return;
		const previous = this.filterItem(change.previous);
		const next = this.filterItem(change.next);
		const keepsPosition =
			previous && next
				? this.compareItems(previous, next) === 0
				: previous === next;
		if (!keepsPosition) this.outdatedItems.set(change.id, previous);
	}

	private filterItem(item: Item | undefined): Item | undefined {
		return item && this.order.includesItem?.(item) !== false
			? item
			: undefined;
	}
}
