import type { IdList } from "@cratewell/state/library/views/sorted-list";
import { useRef } from "react";
import { useWindowDimensions } from "react-native";
import { ROW_PADDING } from "~/components/row";
import { useBottomInset, useLayout } from "~/hooks/use-layout";
import type { VirtualListHandle } from "~/primitives/virtual-list-props";
import { SIZES } from "~/theme/tokens";
import { LetterRail } from "./letter-rail";

const MIN_ITEM_COUNT = 40;
/** With less height above the dock, the headers leave the rail too short to aim at. */
const MIN_FREE_HEIGHT = 360;
const SCROLL_BAR_WIDTH = 10;

/** Gives a long alphabetical list its A-Z jump. Render `rail` before the list, which takes `listProps`. */
export function useLetterRail({ ids, sections }: IdList) {
	const ref = useRef<VirtualListHandle>(null);
	const freeHeight = useWindowDimensions().height - useBottomInset();
	const hasRail =
		ids.length >= MIN_ITEM_COUNT &&
		sections.length > 1 &&
		freeHeight >= MIN_FREE_HEIGHT;
	const { isWide, gutter } = useLayout();
	const right = isWide ? SCROLL_BAR_WIDTH : 0;
	const listPadding = gutter - ROW_PADDING;
	const railInset = right + SIZES.touchTarget - listPadding;
	return {
		listProps: { ref, trailingInset: hasRail ? railInset : 0 },
		rail: hasRail && (
			<LetterRail
				sections={sections}
				right={right}
				onJump={(index) => ref.current?.scrollToIndex(index)}
				onEnterList={() => ref.current?.focusVisibleRow?.()}
			/>
		),
	};
}
