import {
	type ReactElement,
	type ReactNode,
	useImperativeHandle,
	useMemo,
	useRef,
} from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
import { VirtualList } from "~/primitives/virtual-list";
import type {
	VirtualListHandle,
	VirtualListProps,
} from "~/primitives/virtual-list-props";
import { RADII, TYPE_SCALE } from "~/theme/tokens";

const TILE_PADDING = 8;
const PREFERRED_TILE_WIDTH = 170 + 2 * TILE_PADDING;
const CAPTION_HEIGHT =
	8 + TYPE_SCALE.item.lineHeight + TYPE_SCALE.body.lineHeight;

interface TileProps
	extends Omit<TouchableProps, "label" | "children" | "style"> {
	cover: ReactNode;
	title: string;
	subtitle: string;
	isCentered?: boolean;
}

export function Tile({
	cover,
	title,
	subtitle,
	isCentered,
	...props
}: TileProps) {
	const align = isCentered ? "center" : "left";
	return (
		<Touchable
			{...props}
			label={`${title}, ${subtitle}`}
			style={styles.tile}
		>
			{cover}
			<Text
				variant="item"
				align={align}
				numberOfLines={1}
				style={styles.title}
			>
				{title}
			</Text>
			<Text color="secondary" align={align} numberOfLines={1}>
				{subtitle}
			</Text>
		</Touchable>
	);
}

interface TileGridProps<Item>
	extends Pick<
		VirtualListProps<Item>,
		"items" | "header" | "footer" | "empty" | "onScroll" | "ref"
	> {
	getKey(item: Item): string;
	renderTile(item: Item): ReactElement;
}

export function TileGrid<Item>({
	items,
	getKey,
	renderTile,
	ref,
	...props
}: TileGridProps<Item>) {
	const { contentWidth, gutter } = useLayout();
	const listRef = useRef<VirtualListHandle>(null);
	const padding = gutter - TILE_PADDING;
	const gridWidth = contentWidth - 2 * padding;
	const columnCount = Math.max(
		2,
		Math.round(gridWidth / PREFERRED_TILE_WIDTH),
	);
	const rowStartIndexes = useMemo(
		() =>
			Array.from(
				{ length: Math.ceil(items.length / columnCount) },
				(_, rowIndex) => rowIndex * columnCount,
			),
		[items, columnCount],
	);
	useImperativeHandle(ref, () => ({
		scrollToIndex: (index) =>
			listRef.current?.scrollToIndex(Math.floor(index / columnCount)),
	}));
	return (
		<VirtualList
			{...props}
			ref={listRef}
			items={rowStartIndexes}
			getKey={String}
			itemHeight={Math.ceil(gridWidth / columnCount) + CAPTION_HEIGHT}
			paddingHorizontal={padding}
			renderItem={(startIndex) => (
				<View style={styles.row}>
					{items
						.slice(startIndex, startIndex + columnCount)
						.map((item) => (
							<View
								key={getKey(item)}
								style={styles.cell(columnCount)}
							>
								{renderTile(item)}
							</View>
						))}
				</View>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	tile: { padding: TILE_PADDING, borderRadius: RADII.sheet },
	title: { marginTop: 8 },
	row: { flexDirection: "row" },
	cell: (columnCount: number) => ({ width: `${100 / columnCount}%` }),
});
