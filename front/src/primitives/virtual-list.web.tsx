import {
	type CSSProperties,
	type UIEvent,
	useEffectEvent,
	useImperativeHandle,
	useLayoutEffect,
	useMemo,
	useRef,
} from "react";
import { useWindowDimensions } from "react-native";
import { useBottomInset } from "~/hooks/use-layout";
import { focusFirstVisibleRow, handleListKey } from "./list-navigation";
import { createRowOffsets } from "./row-offsets";
import { useScrollRange } from "./use-scroll-range";
import type { VirtualListProps } from "./virtual-list-props";

const COLUMN_STYLE: CSSProperties = {
	display: "flex",
	flexDirection: "column",
	flexShrink: 0,
};
const FRAME_STYLE: CSSProperties = { flex: "1 1 0", position: "relative" };
// Containment spares the ancestors a layout only for a box that is no flex item and has explicit insets.
const SCROLLER_STYLE: CSSProperties = {
	display: "flex",
	flexDirection: "column",
	position: "absolute",
	inset: 0,
	overflow: "hidden auto",
	contain: "strict",
	// Browsers repaint a transparent scroller on every frame unless it has its own layer.
	willChange: "scroll-position",
};
const ROW_STYLE: CSSProperties = {
	display: "flex",
	flexDirection: "column",
	position: "absolute",
	left: 0,
	width: "100%",
	contain: "strict",
};

/** FlashList misplaces rows after a long jump in browsers, so rows are placed from their known heights. */
export function VirtualList<Item>({
	items,
	getKey,
	renderItem,
	itemHeight,
	header,
	recyclesRows,
	minRowsTop = 0,
	footer,
	empty,
	paddingHorizontal,
	trailingInset,
	reservesScrollBar,
	scrollResetKey,
	onScroll,
	ref,
}: VirtualListProps<Item>) {
	const scrollerRef = useRef<HTMLDivElement>(null);
	const rowContainerRef = useRef<HTMLDivElement>(null);
	const paddingBottom = useBottomInset();
	// No list is taller than the window, so the first render needs no measurement.
	const windowHeight = useWindowDimensions().height;
	const { range, isInitial, followOffset, resetRange } = useScrollRange({
		prerendersWhenIdle: !recyclesRows,
	});
	const { getOffset, findIndex } = useMemo(
		() => createRowOffsets(items, itemHeight),
		[items, itemHeight],
	);
	const totalHeight = getOffset(items.length);
	// The browser scrolls back when the list becomes shorter than its offset.
	const startIndex = findIndex(
		Math.min(range.minOffset, totalHeight - windowHeight),
	);
	const endIndex = findIndex(
		range.maxOffset + windowHeight - (isInitial ? minRowsTop : 0),
	);
	const getHeaderHeight = () => rowContainerRef.current?.offsetTop ?? 0;

	const resetScroll = useEffectEvent(() => {
		if (isInitial) return;
		resetRange();
		scrollerRef.current?.scrollTo(0, 0);
	});
	useLayoutEffect(() => {
		if (scrollResetKey !== undefined) resetScroll();
	}, [scrollResetKey]);
	useImperativeHandle(ref, () => ({
		scrollToIndex: (index) =>
			scrollerRef.current?.scrollTo(
				0,
				getHeaderHeight() + getOffset(index),
			),
		focusVisibleRow() {
			if (rowContainerRef.current)
				focusFirstVisibleRow(rowContainerRef.current);
		},
	}));

	function followScroll({ currentTarget: { scrollTop } }: UIEvent) {
		followOffset(scrollTop - getHeaderHeight());
		onScroll?.(scrollTop);
	}

	function renderRow(item: Item, index: number) {
		const top = getOffset(index);
		return (
			<div
				key={recyclesRows ? index : getKey(item, index)}
				style={{
					...ROW_STYLE,
					top,
					height: getOffset(index + 1) - top,
				}}
			>
				{renderItem(item, index)}
			</div>
		);
	}

	return (
		<div style={FRAME_STYLE}>
			<div
				ref={scrollerRef}
				style={{
					...SCROLLER_STYLE,
					paddingBottom,
					paddingInline: paddingHorizontal,
					scrollPaddingBottom: paddingBottom,
					scrollbarGutter: reservesScrollBar ? "stable" : undefined,
				}}
				onScroll={followScroll}
			>
				<div style={COLUMN_STYLE}>{header}</div>
				{/* biome-ignore lint/a11y/noStaticElementInteractions: it handles the keys that bubble from its rows' controls. */}
				<div
					ref={rowContainerRef}
					onKeyDown={handleListKey}
					style={{
						position: "relative",
						flexShrink: 0,
						marginRight: trailingInset,
						height: totalHeight,
					}}
				>
					{items
						.slice(startIndex, endIndex + 1)
						.map((item, index) =>
							renderRow(item, startIndex + index),
						)}
				</div>
				{items.length === 0 && empty}
				{footer}
			</div>
		</div>
	);
}
