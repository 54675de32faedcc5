import { foldText } from "../library/text-keys";
import { splitIntoBatches } from "../sync/split-into-batches";
import type { BrowseItem, BrowseTree } from "./browse-item";

const MAX_PREFIX_LENGTH = 12;

function listNameCharacters(item: BrowseItem | undefined): string[] {
	return [...foldText(item?.title ?? "").replace(/^the /, "")];
}

/** Returns the shortest start of `item`'s title that differs from `neighbour`'s. */
function formatPrefix(
	item: BrowseItem | undefined,
	neighbour: BrowseItem | undefined,
): string {
	const characters = listNameCharacters(item).slice(0, MAX_PREFIX_LENGTH);
	const otherCharacters = listNameCharacters(neighbour);
	const differenceIndex = characters.findIndex(
		(character, index) => character !== otherCharacters[index],
	);
	const [initial = "", ...rest] =
		differenceIndex === -1
			? characters
			: characters.slice(0, differenceIndex + 1);
	return `${initial.toUpperCase()}${rest.join("")}`.trim();
}

/**
 * Returns the list `listId` and any lists below it, none longer than `maxItemCount`, nested in
 * the fewest levels. `items` must be in alphabetical order if they do not fit in one list.
 */
export function nestByLetterRange(
	listId: string,
	items: BrowseItem[],
	maxItemCount: number,
): BrowseTree {
	const tree: BrowseTree = {};

	function addList(id: string, rows: BrowseItem[], offset: number): void {
		if (rows.length <= maxItemCount) {
			tree[id] = rows;
			return;
		}
		let capacity = maxItemCount;
		while (capacity * maxItemCount < rows.length) capacity *= maxItemCount;
		const rangeCount = Math.ceil(rows.length / capacity);
		const rangeSize = Math.ceil(rows.length / rangeCount);
		tree[id] = splitIntoBatches(rows, rangeSize).map((range, index) => {
			const rangeId = `${id}:${index}`;
			const start = offset + index * rangeSize;
			const end = start + range.length;
			addList(rangeId, range, start);
			const first = formatPrefix(items[start], items[start - 1]);
			const last = formatPrefix(items[end - 1], items[end]);
			const title = first === last ? first : `${first} – ${last}`;
			return { id: rangeId, kind: "list", title, subtitle: "" };
		});
	}

	addList(listId, items, 0);
	return tree;
}
