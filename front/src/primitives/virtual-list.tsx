import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { useBottomInset } from "~/hooks/use-layout";
import type { VirtualListProps } from "./virtual-list-props";

export function VirtualList<Item>({
	items,
	getKey,
	renderItem,
	getItemType,
	header,
	footer,
	empty,
	paddingHorizontal,
	trailingInset,
	scrollResetKey,
	onScroll,
	ref,
}: VirtualListProps<Item>) {
	const listRef = useRef<FlashListRef<Item>>(null);
	const paddingBottom = useBottomInset();
	useEffect(() => {
		if (scrollResetKey !== undefined)
			listRef.current?.scrollToTop({ animated: false });
	}, [scrollResetKey]);
	useImperativeHandle(ref, () => ({
		scrollToIndex: (index) =>
			listRef.current?.scrollToIndex({ index, animated: false }),
	}));
	return (
		<FlashList
			ref={listRef}
			data={items}
			keyExtractor={getKey}
			getItemType={getItemType}
			renderItem={({ item, index }) => (
				<View style={{ paddingRight: trailingInset }}>
					{renderItem(item, index)}
				</View>
			)}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			ListEmptyComponent={empty}
			contentContainerStyle={{
				flexGrow: 1,
				paddingBottom,
				paddingHorizontal,
			}}
			onScroll={
				onScroll &&
				((event) => onScroll(event.nativeEvent.contentOffset.y))
			}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		/>
	);
}
