import type { ReactElement, Ref } from "react";

export interface VirtualListHandle {
	scrollToIndex(index: number): void;
	/** Gives the keyboard focus to the first row that shows. Browsers only. */
	focusVisibleRow?(): void;
}

export interface VirtualListProps<Item> {
	items: readonly Item[];
	getKey(item: Item, index: number): string;
	renderItem(item: Item, index: number): ReactElement | null;
	/** Exact in browsers. Phones measure each row, since large text makes it taller. Keep a function stable. */
	itemHeight: number | ((item: Item) => number);
	/** Rows of one type are recycled into each other on phones. */
	getItemType?(item: Item): string;
	header?: ReactElement | null;
	/** For a list that changes with each keystroke. Browsers reuse its rows, and render only those that show until it is scrolled. */
	recyclesRows?: boolean;
	/** The least distance from the window's top to the first row, which spares browsers some rows. */
	minRowsTop?: number;
	footer?: ReactElement | null;
	/** Shown when `items` is empty. */
	empty?: ReactElement | null;
	paddingHorizontal?: number;
	/** Extra space to the right of the rows, for a control that floats over the list. */
	trailingInset?: number;
	/** Keeps the rows as wide without a scroll bar as with one. Browsers only. */
	reservesScrollBar?: boolean;
	/** The list returns to its start whenever this changes. */
	scrollResetKey?: string;
	onScroll?(offset: number): void;
	ref?: Ref<VirtualListHandle>;
}

/** The props that a component built on VirtualList passes through. */
export type ListFrameProps = Pick<
	VirtualListProps<unknown>,
	| "header"
	| "recyclesRows"
	| "minRowsTop"
	| "footer"
	| "empty"
	| "trailingInset"
	| "reservesScrollBar"
	| "scrollResetKey"
	| "onScroll"
	| "ref"
>;
