import { startTransition, useRef, useState } from "react";
import { flushSync } from "react-dom";

/** With fewer pixels of rows beyond the screen than this, more are rendered before the next frame. */
const URGENT_MARGIN = 100;
/** With fewer than this, more are rendered in the background. */
const REFILL_MARGIN = 400;
/** Rows are added in batches, since each change of a list also costs a layout and a paint. */
const BATCH_HEIGHT = 800;

/** The scroll offsets for which a list has its rows rendered. */
interface ScrollRange {
	minOffset: number;
	maxOffset: number;
}

/** A list that was not scrolled yet, as while typing a search, renders only what shows. */
const INITIAL_RANGE: ScrollRange = { minOffset: 0, maxOffset: 0 };

function getMargin({ minOffset, maxOffset }: ScrollRange, offset: number) {
	return Math.min(offset - minOffset, maxOffset - offset);
}

/** Keeps the rows of the browser's VirtualList ahead of its scroll offset. */
export function useScrollRange() {
	const [range, setRange] = useState(INITIAL_RANGE);
	const requestedRangeRef = useRef(range);
	const previousOffsetRef = useRef(Number.NEGATIVE_INFINITY);

	function requestRange(nextRange: ScrollRange) {
		requestedRangeRef.current = nextRange;
		setRange(nextRange);
	}

	function followOffset(offset: number) {
		if (getMargin(range, offset) < URGENT_MARGIN)
			flushSync(() =>
				requestRange({
					minOffset: offset - 2 * URGENT_MARGIN,
					maxOffset: offset + 2 * URGENT_MARGIN,
				}),
			);
		const isUpward = offset < previousOffsetRef.current;
		previousOffsetRef.current = offset;
		if (getMargin(requestedRangeRef.current, offset) < REFILL_MARGIN)
			startTransition(() =>
				requestRange({
					minOffset:
						offset - REFILL_MARGIN - (isUpward ? BATCH_HEIGHT : 0),
					maxOffset:
						offset + REFILL_MARGIN + (isUpward ? 0 : BATCH_HEIGHT),
				}),
			);
	}

	return {
		range,
		hasScrolled: range !== INITIAL_RANGE,
		followOffset,
		resetRange: () => requestRange(INITIAL_RANGE),
	};
}
