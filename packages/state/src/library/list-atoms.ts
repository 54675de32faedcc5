import type { Atom } from "jotai/vanilla";
import type { LibraryState } from "./library-state";
import { memoizeByKey } from "./memoize-by-key";
import type { Collection, Identified } from "./views/collection";
import { createListOrder, type SortRule } from "./views/sort-rule";
import { type IdList, SortedList } from "./views/sorted-list";

export type ListAtomGetter<Sort> = (
	sort: Sort,
	isReversed?: boolean,
) => Atom<IdList>;

/** Returns a getter of one stable atom for each sort order. A list is first sorted when its atom is read. */
export function createListAtomGetter<
	Sort extends string,
	Item extends Identified,
>(
	state: LibraryState,
	getCollection: () => Collection<Item>,
	rules: Record<Sort, SortRule<Item>>,
): ListAtomGetter<Sort> {
	const getAtomsOfSort = memoizeByKey((sort: Sort) =>
		memoizeByKey((isReversed: boolean) => {
			let list: SortedList<Item> | undefined;
			return state.createAtom(() => {
				list ??= new SortedList(
					getCollection(),
					createListOrder(rules[sort], isReversed),
				);
				return list.getIdList();
			});
		}),
	);
	return (sort, isReversed = false) => getAtomsOfSort(sort)(isReversed);
}
