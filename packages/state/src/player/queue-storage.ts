import { getCurrentEntry, type Queue, removeEntries } from "../queue/queue";
import {
	deserializeQueue,
	hasSameOrders,
	type QueueCursor,
	type QueueOrders,
	serializeCursor,
	serializeOrders,
} from "../queue/queue-snapshot";
import { unsubscribeOnAbort } from "../store";
import type { PlayerState, PlayProgress } from "./player-state";

const ORDERS_KEY = "player:orders";
const CURSOR_KEY = "player:cursor";
const SAVE_INTERVAL_MS = 2_000;

interface StoredCursor extends QueueCursor, PlayProgress {
	trackId: string | undefined;
	positionMs: number;
}

/** Writes the queue when it changes, and the position every few seconds. */
export function persistQueue(state: PlayerState): void {
	const { platform, storage, signal, reportError } = state.context;
	let storedQueue: Queue | undefined;

	function saveQueue(): void {
		const { queue, positionMs } = state;
		const cursor: StoredCursor = {
			...serializeCursor(queue),
			...state.play,
			trackId: getCurrentEntry(queue)?.trackId,
			positionMs,
		};
		const entries: [string, unknown][] = [[CURSOR_KEY, cursor]];
		if (!hasSameOrders(queue, storedQueue)) {
			entries.unshift([ORDERS_KEY, serializeOrders(queue)]);
			platform.instances.broadcastMessage(ORDERS_KEY, null);
		}
		storedQueue = queue;
		storage.writeEntries(entries).catch((error: unknown) => {
			storedQueue = undefined;
			reportError(error);
		});
	}

	state.onEvents(
		["trackStarted", "queueEdited", "seeked", "paused"],
		saveQueue,
	);
	state.onProgressInterval(SAVE_INTERVAL_MS, saveQueue);
	// Another tab has overwritten the stored orders with its own.
	unsubscribeOnAbort(
		signal,
		platform.instances.onMessage(ORDERS_KEY, () => {
			storedQueue = undefined;
		}),
	);
}

/** Restores the queue of the previous launch, paused, unless the user has already started another. */
export async function restoreQueue(state: PlayerState): Promise<void> {
	const { storage, store } = state.context;
	const [orders, cursor] = await Promise.all([
		storage.readValue<QueueOrders>(ORDERS_KEY),
		storage.readValue<StoredCursor>(CURSOR_KEY),
		state.dependencies.library.waitUntilLoaded(),
	]);
	if (!orders || !cursor || state.queue.entries.length > 0) return;
	const queue = removeEntries(
		deserializeQueue({ ...orders, ...cursor }),
		(entry) => !state.isInLibrary(entry),
	);
	if (getCurrentEntry(queue)?.trackId === cursor.trackId) {
		state.beginPlay(cursor);
		store.set(state.positionMsAtom, cursor.positionMs);
	}
	store.set(state.queueAtom, queue);
	state.emitEvent("restored");
}
