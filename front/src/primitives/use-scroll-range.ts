import { startTransition, useEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { runWhenIdle } from "~/platform/idle";

/** With fewer pixels of rows beyond the screen than this, more are rendered before the next frame. */
const URGENT_MARGIN = 100;
/** With fewer than this, more are rendered in the background. */
const REFILL_MARGIN = 700;
/** Rows are added in batches, since each change of a list also costs a layout and a paint. */
const BATCH_HEIGHT = 800;
/** A list that lands this far from its rows shows a screenful before it renders a batch. */
const MIN_JUMP_DISTANCE = 1_000;

/** The scroll offsets for which a list has its rows rendered. */
interface ScrollRange {
	minOffset: number;
	maxOffset: number;
}

const INITIAL_RANGE: ScrollRange = { minOffset: 0, maxOffset: 0 };
const PRERENDERED_RANGE: ScrollRange = {
	minOffset: -BATCH_HEIGHT,
	maxOffset: BATCH_HEIGHT,
};

function getMargin({ minOffset, maxOffset }: ScrollRange, offset: number) {
	return Math.min(offset - minOffset, maxOffset - offset);
}

/** Keeps the rows of the browser's VirtualList ahead of its scroll offset. It starts with the rows that show. */
export function useScrollRange({
	prerendersWhenIdle,
}: {
	prerendersWhenIdle: boolean;
}) {
	const [range, setRange] = useState(INITIAL_RANGE);
	const requestedRangeRef = useRef(range);
	const previousOffsetRef = useRef(Number.NEGATIVE_INFINITY);
	const isInitial = range === INITIAL_RANGE;
	useEffect(() => {
		if (!prerendersWhenIdle || !isInitial) return;
		return runWhenIdle(() => {
			requestedRangeRef.current = PRERENDERED_RANGE;
			startTransition(() => setRange(PRERENDERED_RANGE));
		});
	}, [prerendersWhenIdle, isInitial]);

	function requestRange(nextRange: ScrollRange) {
		requestedRangeRef.current = nextRange;
		setRange(nextRange);
	}

	function followOffset(offset: number) {
		const isUpward = offset < previousOffsetRef.current;
		previousOffsetRef.current = offset;
		const batchRange = {
			minOffset: offset - REFILL_MARGIN - (isUpward ? BATCH_HEIGHT : 0),
			maxOffset: offset + REFILL_MARGIN + (isUpward ? 0 : BATCH_HEIGHT),
		};
		const margin = getMargin(range, offset);
		if (margin < -MIN_JUMP_DISTANCE) {
			flushSync(() =>
				requestRange({ minOffset: offset, maxOffset: offset }),
			);
			startTransition(() => requestRange(batchRange));
		} else if (margin < URGENT_MARGIN) {
			flushSync(() => requestRange(batchRange));
		} else if (
			getMargin(requestedRangeRef.current, offset) < REFILL_MARGIN
		) {
			startTransition(() => requestRange(batchRange));
		}
	}

	return {
		range,
		isInitial,
		followOffset,
		resetRange: () => requestRange(INITIAL_RANGE),
	};
}
