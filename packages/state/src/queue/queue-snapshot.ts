import type { PlaybackState } from "@cratewell/models/playback";
import { groupBy } from "../group-by";
import { createEntries, type Queue, type QueueEntry } from "./queue";

/** The large part of a serialized queue, which is written only when it has changed. */
export type QueueOrders = Pick<
	PlaybackState,
	"queueTrackIds" | "originalOrder"
>;
export type QueueCursor = Pick<
	PlaybackState,
	"queueIndex" | "shuffle" | "repeat"
>;

export function serializeOrders(queue: Queue): QueueOrders {
	const getTrackId = ({ trackId }: QueueEntry) => trackId;
	return {
		queueTrackIds: queue.entries.map(getTrackId),
		originalOrder: queue.originalOrder?.map(getTrackId) ?? null,
	};
}

export function serializeCursor(queue: Queue): QueueCursor {
	return {
		queueIndex: queue.index,
		shuffle: queue.originalOrder !== null,
		repeat: queue.repeat,
	};
}

export function hasSameOrders(queue: Queue, other: Queue | undefined): boolean {
	return (
		queue.entries === other?.entries &&
		queue.originalOrder === other.originalOrder
	);
}

/** Returns every entry once, in the order of `trackIds`. Entries that it lacks go last. */
function arrangeEntries(
	entries: readonly QueueEntry[],
	trackIds: readonly string[],
): QueueEntry[] {
	const entriesByTrackId = groupBy(entries, ({ trackId }) => trackId);
	const listedEntries = trackIds.flatMap(
		(trackId) => entriesByTrackId.get(trackId)?.shift() ?? [],
	);
	return [...new Set(listedEntries.concat(entries))];
}

export function deserializeQueue(snapshot: QueueOrders & QueueCursor): Queue {
	const entries = createEntries(snapshot.queueTrackIds);
	return {
		entries,
		index: snapshot.queueIndex < entries.length ? snapshot.queueIndex : 0,
		originalOrder: snapshot.shuffle
			? arrangeEntries(entries, snapshot.originalOrder ?? [])
			: null,
		repeat: snapshot.repeat,
	};
}
