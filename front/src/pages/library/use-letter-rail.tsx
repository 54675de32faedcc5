import type { IdList } from "@cratewell/state/library/views/sorted-list";
import { useRef } from "react";
import type { VirtualListHandle } from "~/primitives/virtual-list-props";
import { LetterRail } from "./letter-rail";

const MIN_ITEM_COUNT = 40;
const RAIL_INSET = 12;

/** Gives a long alphabetical list its A-Z jump. Render `rail` before the list, which takes `listProps`. */
export function useLetterRail({ ids, sections }: IdList) {
	const ref = useRef<VirtualListHandle>(null);
	const hasRail = ids.length >= MIN_ITEM_COUNT && sections.length > 1;
	return {
		listProps: { ref, trailingInset: hasRail ? RAIL_INSET : 0 },
		rail: hasRail && (
			<LetterRail
				sections={sections}
				onJump={(index) => ref.current?.scrollToIndex(index)}
				onEnterList={() => ref.current?.focusVisibleRow?.()}
			/>
		),
	};
}
