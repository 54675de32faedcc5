import type { RepeatMode } from "@cratewell/models/playback";
import { shuffleItems } from "@cratewell/models/shuffle";

/** An entry has its own id, because a track can be in the queue more than once. */
export interface QueueEntry {
	id: number;
	trackId: string;
}

export interface Queue {
	/** In playing order. */
	entries: readonly QueueEntry[];
	/** Index of the current entry. Zero in an empty queue. */
	index: number;
	/** The same entries in the order that turning shuffle off restores. Null while shuffle is off. */
	originalOrder: readonly QueueEntry[] | null;
	repeat: RepeatMode;
}

export const EMPTY_QUEUE: Queue = {
	entries: [],
	index: 0,
	originalOrder: null,
	repeat: "off",
};

let lastEntryId = 0;

export function createEntries(trackIds: readonly string[]): QueueEntry[] {
	return trackIds.map((trackId) => ({ id: ++lastEntryId, trackId }));
}

export function getCurrentEntry(queue: Queue): QueueEntry | undefined {
	return queue.entries[queue.index];
}

function findCurrentIndex(queue: Queue, order: readonly QueueEntry[]): number {
	const currentEntry = getCurrentEntry(queue);
	return currentEntry ? order.indexOf(currentEntry) : 0;
}

/** Keeps only the repeat mode. With `isShuffled`, the first entry is random too. */
export function replaceEntries(
	{ repeat }: Queue,
	trackIds: readonly string[],
	isShuffled: boolean,
): Queue {
	const entries = createEntries(trackIds);
	return {
		entries: isShuffled ? shuffleItems(entries) : entries,
		index: 0,
		originalOrder: isShuffled ? entries : null,
		repeat,
	};
}

/** Randomizes the entries after the current one, or restores the original order. */
export function toggleShuffle(queue: Queue): Queue {
	const { entries, index, originalOrder } = queue;
	if (originalOrder)
		return {
			...queue,
			entries: originalOrder,
			index: findCurrentIndex(queue, originalOrder),
			originalOrder: null,
		};
	return {
		...queue,
		entries: entries
			.slice(0, index + 1)
			.concat(shuffleItems(entries.slice(index + 1))),
		originalOrder: entries,
	};
}

const NEXT_REPEAT_MODES = { off: "all", all: "one", one: "off" } as const;

export function cycleRepeat(queue: Queue): Queue {
	return { ...queue, repeat: NEXT_REPEAT_MODES[queue.repeat] };
}

/** Inserts after the current entry (`next`) or at the end (`last`) of both orders. */
export function addTracks(
	queue: Queue,
	trackIds: readonly string[],
	placement: "next" | "last",
): Queue {
	const addedEntries = createEntries(trackIds);
	function insertEntries(order: readonly QueueEntry[]): QueueEntry[] {
		const index =
			placement === "next"
				? findCurrentIndex(queue, order) + 1
				: order.length;
		return order.slice(0, index).concat(addedEntries, order.slice(index));
	}
	return {
		...queue,
		entries: insertEntries(queue.entries),
		originalOrder:
			queue.originalOrder && insertEntries(queue.originalOrder),
	};
}

/** Changes the playing order only, so turning shuffle off undoes a move made while it was on. */
export function moveEntry(
	queue: Queue,
	entryId: number,
	toIndex: number,
): Queue {
	const movedEntry = queue.entries.find(({ id }) => id === entryId);
	if (!movedEntry) return queue;
	const entries = queue.entries.filter((entry) => entry !== movedEntry);
	entries.splice(Math.max(0, toIndex), 0, movedEntry);
	return { ...queue, entries, index: findCurrentIndex(queue, entries) };
}

/** If the current entry is removed, the following one becomes current, or the first if none follows. */
export function removeEntries(
	queue: Queue,
	isRemoved: (entry: QueueEntry) => boolean,
): Queue {
	const isKept = (entry: QueueEntry) => !isRemoved(entry);
	const entries = queue.entries.filter(isKept);
	if (entries.length === queue.entries.length) return queue;
	const index = queue.entries.slice(0, queue.index).filter(isKept).length;
	return {
		...queue,
		entries,
		index: index < entries.length ? index : 0,
		originalOrder: queue.originalOrder?.filter(isKept) ?? null,
	};
}

export function clearUpcoming(queue: Queue): Queue {
	const upcomingEntries = new Set(queue.entries.slice(queue.index + 1));
	return removeEntries(queue, (entry) => upcomingEntries.has(entry));
}

/**
 * Returns the index of the nearest playable entry after (`step` 1) or before (-1) the current one.
 * With `shouldWrap` the search goes around the queue, and ends on the current entry.
 */
function findPlayableIndex(
	{ entries, index }: Queue,
	step: 1 | -1,
	shouldWrap: boolean,
	isPlayable: (entry: QueueEntry) => boolean,
): number | null {
	for (let distance = 1; distance <= entries.length; distance++) {
		const unwrappedIndex = index + step * distance;
		const candidateIndex = shouldWrap
			? (unwrappedIndex + entries.length) % entries.length
			: unwrappedIndex;
		const entry = entries[candidateIndex];
		if (!entry) break;
		if (isPlayable(entry)) return candidateIndex;
	}
	return null;
}

/** The target of the Next button, or null if playback stops. */
export function findNextIndex(
	queue: Queue,
	isPlayable: (entry: QueueEntry) => boolean,
): number | null {
	return findPlayableIndex(queue, 1, queue.repeat !== "off", isPlayable);
}

/** The target of the Previous button, or null if the current entry restarts. */
export function findPreviousIndex(
	queue: Queue,
	isPlayable: (entry: QueueEntry) => boolean,
): number | null {
	return findPlayableIndex(queue, -1, queue.repeat === "all", isPlayable);
}

/** The entry that follows when the current one ends, or null if playback stops. */
export function findAutoAdvanceIndex(
	queue: Queue,
	isPlayable: (entry: QueueEntry) => boolean,
): number | null {
	return queue.repeat === "one"
		? queue.index
		: findNextIndex(queue, isPlayable);
}
