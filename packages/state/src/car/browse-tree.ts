import { compareText } from "@cratewell/models/compare";
import { type Atom, atom } from "jotai/vanilla";
import {
	type BrowseItem,
	type BrowseTree,
	type CarLabels,
	FIVE_TAB_SECTIONS,
	FOUR_TAB_SECTIONS,
	type SectionId,
} from "./browse-item";
import type { CarAccount } from "./car-account";
import { nestByLetterRange } from "./letter-ranges";
import { type LibraryList, readLibraryLists } from "./library-lists";

/** A driver cannot scroll further, even where the car allows it. */
const MAX_LIST_LENGTH = 100;

function buildTabLists({ sections }: CarLabels): BrowseTree {
	const createItems = (ids: readonly SectionId[]) =>
		ids.map<BrowseItem>((id) => ({
			id,
			kind: "list",
			title: sections[id],
			subtitle: "",
		}));
	return {
		fiveTabs: createItems(FIVE_TAB_SECTIONS),
		fourTabs: createItems(FOUR_TAB_SECTIONS),
		library: createItems(["albums", "artists"]),
	};
}

function buildMessageLists(listIds: string[], title: string): BrowseTree {
	return Object.fromEntries(
		listIds.map((listId) => [
			listId,
			[{ id: "message", kind: "message", title, subtitle: "" }],
		]),
	);
}

function buildNestedLists(
	{ id, rows, leadingItem }: LibraryList,
	maxItemCount: number,
): BrowseTree {
	const maxRowCount = leadingItem ? maxItemCount - 1 : maxItemCount;
	const orderedRows =
		rows.length > maxRowCount
			? [...rows].sort((left, right) =>
					compareText(left.sortKey, right.sortKey),
				)
			: rows;
	const items = orderedRows.map(({ item }) => item);
	const tree = nestByLetterRange(id, items, maxRowCount);
	if (leadingItem) tree[id]?.unshift(leadingItem);
	return tree;
}

/** Returns what a car shows, or null until the library has been read. It follows every change. */
export function createBrowseTreeAtom(
	accountAtom: Atom<CarAccount | null>,
	labels: CarLabels,
	carItemLimit = MAX_LIST_LENGTH,
): Atom<BrowseTree | null> {
	const maxItemCount = Math.min(carItemLimit, MAX_LIST_LENGTH);
	return atom((get) => {
		const tree = buildTabLists(labels);
		const account = get(accountAtom);
		if (!account) {
			const listIds = [...FIVE_TAB_SECTIONS, "library"];
			return { ...tree, ...buildMessageLists(listIds, labels.signedOut) };
		}
		const { library, downloads } = account;
		if (!get(library.isLoadedAtom) || !get(downloads.isLoadedAtom))
			return null;
		const emptyMessage = get(downloads.isOfflineAtom)
			? labels.emptyOffline
			: labels.empty;
		for (const list of readLibraryLists(get, account, labels, maxItemCount))
			Object.assign(
				tree,
				list.rows.length > 0
					? buildNestedLists(list, maxItemCount)
					: buildMessageLists([list.id], emptyMessage),
			);
		return tree;
	});
}
