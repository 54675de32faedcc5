import { observeElementRect, useVirtualizer } from "@tanstack/react-virtual";
import {
	type CSSProperties,
	useEffect,
	useImperativeHandle,
	useLayoutEffect,
	useRef,
	useState,
} from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { useBottomInset } from "~/hooks/use-layout";
import { focusFirstVisibleRow, handleListKey } from "./list-navigation";
import type { VirtualListProps } from "./virtual-list-props";

const OVERSCAN_PIXELS = 400;
const COLUMN_STYLE: CSSProperties = {
	display: "flex",
	flexDirection: "column",
};
const SCROLLER_STYLE: CSSProperties = {
	...COLUMN_STYLE,
	flex: "1 1 0",
	overflow: "hidden auto",
	contain: "strict",
	// Browsers repaint a transparent scroller on every frame unless it has its own layer.
	willChange: "scroll-position",
};
const ROW_STYLE: CSSProperties = {
	...COLUMN_STYLE,
	position: "absolute",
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
	footer,
	empty,
	paddingHorizontal,
	trailingInset,
	scrollResetKey,
	onScroll,
	ref,
}: VirtualListProps<Item>) {
	const scrollerRef = useRef<HTMLDivElement>(null);
	const rowContainerRef = useRef<HTMLDivElement>(null);
	const [headerHeight, setHeaderHeight] = useState(0);
	const paddingBottom = useBottomInset();
	const [hasScrolled, setHasScrolled] = useState(false);
	const getHeight = (index: number) =>
		typeof itemHeight === "number"
			? itemHeight
			: itemHeight(items[index] as Item);
	const measuredItems = typeof itemHeight === "number" ? null : items;
	const virtualizer = useVirtualizer({
		count: items.length,
		getScrollElement: () => scrollerRef.current,
		// A covered screen has no size. Its rows stay mounted, so that the focus can return to one.
		observeElementRect: (instance, onChange) =>
			observeElementRect(instance, (rect) => {
				if (rect.width > 0) onChange(rect);
			}),
		estimateSize: getHeight,
		scrollMargin: headerHeight,
		// A list that was not scrolled yet, as while typing a search, renders only what shows.
		overscan:
			hasScrolled && items.length > 0
				? Math.ceil(OVERSCAN_PIXELS / getHeight(items.length - 1))
				: 1,
	});
	// biome-ignore lint/correctness/useExhaustiveDependencies: the virtualizer caches what getHeight returned.
	useLayoutEffect(
		() => virtualizer.measure(),
		[virtualizer, itemHeight, measuredItems],
	);
	useEffect(() => {
		if (scrollResetKey !== undefined && virtualizer.scrollOffset)
			scrollerRef.current?.scrollTo(0, 0);
	}, [scrollResetKey, virtualizer]);
	useImperativeHandle(ref, () => ({
		scrollToIndex: (index) =>
			virtualizer.scrollToIndex(index, { align: "start" }),
		focusVisibleRow() {
			if (rowContainerRef.current)
				focusFirstVisibleRow(rowContainerRef.current);
		},
	}));

	function measureHeader({ nativeEvent: { layout } }: LayoutChangeEvent) {
		// A covered screen has no width, and must keep its offsets for when it shows again.
		if (layout.width > 0) setHeaderHeight(layout.height);
	}

	return (
		<div
			ref={scrollerRef}
			style={{
				...SCROLLER_STYLE,
				paddingBottom,
				paddingInline: paddingHorizontal,
				scrollPaddingBottom: paddingBottom,
			}}
			onScroll={(event) => {
				setHasScrolled(true);
				onScroll?.(event.currentTarget.scrollTop);
			}}
		>
			<View onLayout={measureHeader}>{header}</View>
			{/* biome-ignore lint/a11y/noStaticElementInteractions: it handles the keys that bubble from its rows' controls. */}
			<div
				ref={rowContainerRef}
				onKeyDown={handleListKey}
				style={{
					position: "relative",
					flexShrink: 0,
					marginRight: trailingInset,
					height: virtualizer.getTotalSize(),
				}}
			>
				{virtualizer.getVirtualItems().map(({ index, start, size }) => {
					const item = items[index] as Item;
					return (
						<div
							key={getKey(item, index)}
							style={{
								...ROW_STYLE,
								top: start - headerHeight,
								height: size,
							}}
						>
							{renderItem(item, index)}
						</div>
					);
				})}
			</div>
			{items.length === 0 && empty}
			{footer}
		</div>
	);
}
