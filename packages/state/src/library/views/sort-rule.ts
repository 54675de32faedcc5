import type { ListOrder } from "./sorted-list";

/** A sort order that users can choose, and reverse. */
export interface SortRule<Item> {
	/** Its values are text, numbers or null. Null sorts last in both directions. */
	field: keyof Item;
	isDescending?: boolean;
	/** True if `field` holds a sort key, which gives the list A-Z sections. */
	isAlphabetical?: boolean;
	/** Orders items with equal values. Reversing the list does not reverse this. */
	breakTie?(left: Item, right: Item): number;
}

export function createListOrder<Item>(
	rule: SortRule<Item>,
	isReversed = false,
): ListOrder<Item> {
	const { field, isDescending = false, isAlphabetical, breakTie } = rule;
	const direction = isDescending === isReversed ? 1 : -1;
	return {
		compareItems(left, right) {
			const leftValue = left[field];
			const rightValue = right[field];
			if (leftValue === rightValue)
				return breakTie ? breakTie(left, right) : 0;
			if (leftValue === null) return 1;
			if (rightValue === null) return -1;
			return (leftValue as string) < (rightValue as string)
				? -direction
				: direction;
		},
		getSectionKey: isAlphabetical
			? (item) => item[field] as string
			: undefined,
	};
}
