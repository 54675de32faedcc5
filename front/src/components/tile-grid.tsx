import {
	type ReactElement,
	useCallback,
	useImperativeHandle,
	useMemo,
	useRef,
} from "react";
import { useLayout } from "~/hooks/use-layout";
import { ItemView } from "~/primitives/item-parts/item-parts";
import { VirtualList } from "~/primitives/virtual-list";
import type {
	ListFrameProps,
	VirtualListHandle,
} from "~/primitives/virtual-list-props";
import { LIST_HEADING_HEIGHT, ListHeading } from "./list-heading";
import { countTileColumns, TILE_CAPTION_HEIGHT, TILE_PADDING } from "./tile";

interface GridRow<Item> {
	heading?: string;
	items: Item[];
}

interface TileGridProps<Item> extends ListFrameProps {
	items: readonly Item[];
	getKey(item: Item): string;
	renderTile(item: Item): ReactElement;
	/** The heading above each item that starts a group. */
	headings?: ReadonlyMap<Item | undefined, string>;
	maxColumnCount?: number;
}

function splitIntoRows<Item>(
	items: readonly Item[],
	columnCount: number,
	headings: TileGridProps<Item>["headings"],
): GridRow<Item>[] {
	const rows: GridRow<Item>[] = [];
	for (const item of items) {
		const heading = headings?.get(item);
		const row = rows.at(-1);
		if (row && !heading && row.items.length < columnCount)
			row.items.push(item);
		else rows.push({ heading, items: [item] });
	}
	return rows;
}

export function TileGrid<Item>({
	items,
	getKey,
	renderTile,
	headings,
	maxColumnCount = Number.POSITIVE_INFINITY,
	ref,
	...props
}: TileGridProps<Item>) {
	const { contentWidth, gutter } = useLayout();
	const listRef = useRef<VirtualListHandle>(null);
	const padding = gutter - TILE_PADDING;
	const gridWidth = contentWidth - 2 * padding - (props.trailingInset ?? 0);
	const columnCount = Math.min(maxColumnCount, countTileColumns(gridWidth));
	const tileHeight = Math.ceil(gridWidth / columnCount) + TILE_CAPTION_HEIGHT;
	const rows = useMemo(
		() => splitIntoRows(items, columnCount, headings),
		[items, columnCount, headings],
	);
	const getRowHeight = useCallback(
		(row: GridRow<Item>) =>
			tileHeight + (row.heading ? LIST_HEADING_HEIGHT : 0),
		[tileHeight],
	);
	useImperativeHandle(ref, () => ({
		focusVisibleRow: () => listRef.current?.focusVisibleRow?.(),
		scrollToIndex: (index) =>
			listRef.current?.scrollToIndex(
				rows.findIndex((row) =>
					row.items.includes(items[index] as Item),
				),
			),
	}));
	return (
		<VirtualList
			{...props}
			ref={listRef}
			items={rows}
			getKey={(_row, index) => String(index)}
			itemHeight={getRowHeight}
			paddingHorizontal={padding}
			renderItem={(row) => (
				<>
					{row.heading ? <ListHeading title={row.heading} /> : null}
					<ItemView style={{ flexDirection: "row" }}>
						{row.items.map((item) => (
							<ItemView
								key={getKey(item)}
								style={{ width: `${100 / columnCount}%` }}
							>
								{renderTile(item)}
							</ItemView>
						))}
					</ItemView>
				</>
			)}
		/>
	);
}
