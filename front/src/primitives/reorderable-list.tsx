import { type ReactElement, useRef, useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import DraggableFlatList, {
	type DraggableFlatListProps,
} from "react-native-draggable-flatlist";
import { useSharedValue } from "react-native-reanimated";
import { playHapticTick } from "~/platform/haptics";
import { SIZES, TYPE_SCALE } from "~/theme/tokens";
import { handleReorderableListKey } from "./list-navigation";
import { ReorderableRow } from "./reorderable-row";

interface ReorderableListProps<Item> {
	items: readonly Item[];
	getKey(item: Item): string;
	/** Names the row's drag handle for screen readers. */
	getLabel(item: Item): string;
	/** A two-line row. The list adds the drag handle beside it. */
	renderItem(item: Item, index: number): ReactElement | null;
	/** `toIndex` is the item's index after the move. `items` must change at once. */
	onMove(item: Item, toIndex: number): void;
	onRemove(item: Item): void;
	header?: ReactElement | null;
	empty?: ReactElement | null;
	/** The row that is at the top when the list appears. */
	initialIndex?: number;
	paddingHorizontal?: number;
	/** The height of any bars that float over the end of the list. */
	paddingBottom?: number;
	onScroll?(offset: number): void;
}

type DragValues = Parameters<
	NonNullable<DraggableFlatListProps<unknown>["onAnimValInit"]>
>[0];

const ROW_TEXT_HEIGHT = TYPE_SCALE.item.lineHeight + TYPE_SCALE.body.lineHeight;
const AUTOSCROLL_EDGE = 32;
/** Keeps the list's pan gesture from taking scrolls and swipes while no row is held. */
const IDLE_ACTIVATION_DISTANCE = 10_000;
const DROP_ANIMATION = {
	mass: 0.2,
	stiffness: 400,
	damping: 18,
	energyThreshold: 1e-4,
};
const CONTAINER_STYLE = { flex: 1 };

function getBrowserProps(scrollPaddingBottom: number): object | undefined {
	return Platform.select({
		web: {
			onKeyDownCapture: handleReorderableListKey,
			style: {
				// The library needs row offsets that ignore scrolling. Browsers measure them so only if the scroller is no offset parent.
				position: "static",
				transform: "none",
				// Scroll anchoring would follow a moved row.
				overflowAnchor: "none",
				scrollPaddingBottom,
			},
		},
	});
}

/** A long list whose rows are dragged by a handle and swiped away, or moved and removed by keyboard. */
export function ReorderableList<Item>({
	items,
	getKey,
	getLabel,
	renderItem,
	onMove,
	onRemove,
	header,
	empty,
	initialIndex,
	paddingHorizontal,
	paddingBottom = 0,
	onScroll,
}: ReorderableListProps<Item>) {
	const { fontScale } = useWindowDimensions();
	const [headerHeight, setHeaderHeight] = useState(0);
	const [isDragging, setIsDragging] = useState(false);
	const scrollCorrection = useSharedValue(0);
	const dragValuesRef = useRef<DragValues>(null);
	const rowHeight =
		SIZES.row +
		Math.ceil(ROW_TEXT_HEIGHT * Math.max(0, Math.min(fontScale, 2) - 1));

	function beginDrag() {
		// For one frame the library adds all scrolling since the last drag to this one, which starts an autoscroll. This cancels it.
		scrollCorrection.set(-(dragValuesRef.current?.scrollOffset.get() ?? 0));
		playHapticTick();
		setIsDragging(true);
	}

	function moveItem(fromIndex: number, toIndex: number) {
		const item = items[fromIndex];
		if (item !== undefined && toIndex !== fromIndex && toIndex in items)
			onMove(item, toIndex);
	}

	return (
		<DraggableFlatList
			data={items as Item[]}
			keyExtractor={getKey}
			extraData={items}
			renderItem={({ item, getIndex, drag, isActive }) => {
				const index = getIndex() ?? 0;
				return (
					<ReorderableRow
						label={getLabel(item)}
						height={rowHeight}
						isDragged={isActive}
						onDragStart={drag}
						onStep={(step) => moveItem(index, index + step)}
						onRemove={() => onRemove(item)}
					>
						{renderItem(item, index)}
					</ReorderableRow>
				);
			}}
			getItemLayout={(_, index) => ({
				index,
				length: rowHeight,
				offset: headerHeight + rowHeight * index,
			})}
			onAnimValInit={(values) => {
				dragValuesRef.current = values;
			}}
			onDragBegin={beginDrag}
			onDragEnd={({ from, to }) => {
				setIsDragging(false);
				// The library lets go of a row only when the order changes, and would keep scrolling for it.
				if (from === to) dragValuesRef.current?.activeIndexAnim.set(-1);
				moveItem(from, to);
			}}
			onScrollOffsetChange={onScroll}
			activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
			autoscrollThreshold={AUTOSCROLL_EDGE + paddingBottom}
			outerScrollOffset={scrollCorrection}
			animationConfig={DROP_ANIMATION}
			initialScrollIndex={initialIndex}
			windowSize={3}
			ListHeaderComponent={
				<View
					onLayout={({ nativeEvent: { layout } }) => {
						if (layout.width > 0) setHeaderHeight(layout.height);
					}}
				>
					{header}
				</View>
			}
			ListEmptyComponent={empty}
			containerStyle={CONTAINER_STYLE}
			{...getBrowserProps(paddingBottom)}
			contentContainerStyle={{
				flexGrow: 1,
				paddingHorizontal,
				paddingBottom,
			}}
		/>
	);
}
