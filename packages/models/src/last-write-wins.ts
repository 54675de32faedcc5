import { compareText } from "./compare";

interface Write {
	/** Epoch milliseconds. */
	stamp: number;
	/** Any JSON value. */
	value: unknown;
}

/** Converts a client's ISO time to a stamp that is not in the future. */
export function clampStamp(isoTime: string, nowMs = Date.now()): number {
	return Math.min(Date.parse(isoTime), nowMs);
}

/** Like `clampStamp`, in `toISOString()` form, which sorts as text. */
export function clampTimestamp(isoTime: string): string {
	return new Date(clampStamp(isoTime)).toISOString();
}

/**
 * True if `incoming` replaces `current`, which has no stamp if it was never edited. Equal stamps
 * are ordered by the values' JSON, so the result does not depend on the order of arrival.
 */
export function isWinningWrite(
	incoming: Write,
	current: Partial<Write>,
): boolean {
	if (current.stamp === undefined) return true;
	if (incoming.stamp !== current.stamp) return incoming.stamp > current.stamp;
	return (
		compareText(
			JSON.stringify(incoming.value),
			JSON.stringify(current.value),
		) > 0
	);
}
