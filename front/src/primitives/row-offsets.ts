import { findBoundary } from "@cratewell/state/library/views/sorted-list";
import type { VirtualListProps } from "./virtual-list-props";

/** Converts between a list's row indexes and their distance in pixels from the first row's top. */
interface RowOffsets {
	/** An `index` of the row count gives the height of all rows. */
	getOffset(index: number): number;
	/** Returns the index of the row at `offset`, or of the nearest row. */
	findIndex(offset: number): number;
}

/** Returns the index of `items` that is nearest to `index`, or 0 if there is none. */
export function clampIndex(items: readonly unknown[], index: number): number {
	return Math.max(0, Math.min(index, items.length - 1));
}

export function createRowOffsets<Item>(
	items: readonly Item[],
	itemHeight: VirtualListProps<Item>["itemHeight"],
): RowOffsets {
	if (typeof itemHeight === "number")
		return {
			getOffset: (index) => index * itemHeight,
			findIndex: (offset) =>
				clampIndex(items, Math.floor(offset / itemHeight)),
		};

	let totalHeight = 0;
	const endOffsets = items.map((item) => {
		totalHeight += itemHeight(item);
		return totalHeight;
	});
	return {
		getOffset: (index) => endOffsets[index - 1] ?? 0,
		findIndex: (offset) =>
			clampIndex(
				items,
				findBoundary(endOffsets, (end) => end <= offset),
			),
	};
}
