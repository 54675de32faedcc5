import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
	addTracks,
	clearUpcoming,
	cycleRepeat,
	EMPTY_QUEUE,
	findAutoAdvanceIndex,
	findNextIndex,
	findPreviousIndex,
	getCurrentEntry,
	moveEntry,
	type Queue,
	type QueueEntry,
	removeEntries,
	replaceEntries,
	toggleShuffle,
} from "./queue";
import {
	deserializeQueue,
	serializeCursor,
	serializeOrders,
} from "./queue-snapshot";

const isPlayable = () => true;
const pickEntry = ({ entries }: Queue, seed: number) =>
	entries[seed % entries.length];
const listTrackIds = (entries: readonly QueueEntry[]) =>
	entries.map(({ trackId }) => trackId);
const listUpcoming = ({ entries, index }: Queue) => entries.slice(index + 1);
const listBothOrders = (queue: Queue) =>
	queue.originalOrder ? [queue, toggleShuffle(queue)] : [queue];

// Three distinct tracks, so most queues hold duplicates.
const anyTrackIds = fc.array(fc.constantFrom("a", "b", "c"), {
	minLength: 1,
	maxLength: 6,
});
const anyOperation = fc.oneof(
	fc.constantFrom(toggleShuffle, toggleShuffle, cycleRepeat, clearUpcoming),
	fc.constant((queue: Queue) => ({
		...queue,
		index: findNextIndex(queue, isPlayable) ?? queue.index,
	})),
	fc.tuple(anyTrackIds, fc.constantFrom("next", "last")).map(
		([trackIds, placement]) =>
			(queue: Queue) =>
				addTracks(queue, trackIds, placement),
	),
	fc.tuple(fc.nat(), fc.nat(20)).map(
		([seed, toIndex]) =>
			(queue: Queue) =>
				moveEntry(queue, pickEntry(queue, seed)?.id ?? 0, toIndex),
	),
	fc
		.nat()
		.map(
			(seed) => (queue: Queue) =>
				removeEntries(
					queue,
					(entry) => entry === pickEntry(queue, seed),
				),
		),
);
/** A queue after any sequence of operations. */
const anyQueue = fc
	.tuple(
		anyTrackIds,
		fc.boolean(),
		fc.array(anyOperation, { maxLength: 30, size: "max" }),
	)
	.map(([trackIds, isShuffled, operations]) =>
		operations.reduce(
			(queue, applyOperation) => applyOperation(queue),
			replaceEntries(EMPTY_QUEUE, trackIds, isShuffled),
		),
	)
	.filter(({ entries }) => entries.length > 0);

function assertForAnyQueue(check: (queue: Queue, seed: number) => void) {
	fc.assert(fc.property(anyQueue, fc.nat(), check), {
		seed: 5,
		numRuns: 300,
	});
}

describe("after any sequence of shuffle, move, remove, add and repeat", () => {
	it("has a current entry", () => {
		assertForAnyQueue((queue) => {
			expect(getCurrentEntry(queue)).toBeDefined();
		});
	});

	it("holds each entry exactly once in both orders", () => {
		assertForAnyQueue(({ entries, originalOrder }) => {
			const uniqueIds = [...new Set(entries.map(({ id }) => id))].sort();
			expect(entries).toHaveLength(uniqueIds.length);
			expect(
				(originalOrder ?? entries).map(({ id }) => id).sort(),
			).toEqual(uniqueIds);
		});
	});

	it("keeps the current entry when shuffle is toggled", () => {
		assertForAnyQueue((queue) => {
			expect(getCurrentEntry(toggleShuffle(queue))).toBe(
				getCurrentEntry(queue),
			);
		});
	});

	it("shuffles only the entries after the current one", () => {
		assertForAnyQueue((queue) => {
			fc.pre(!queue.originalOrder);
			expect(toggleShuffle(queue).entries.slice(0, queue.index)).toEqual(
				queue.entries.slice(0, queue.index),
			);
		});
	});

	it("is unchanged by shuffle on, then off", () => {
		assertForAnyQueue((queue) => {
			fc.pre(!queue.originalOrder);
			expect(toggleShuffle(toggleShuffle(queue))).toEqual(queue);
		});
	});

	it("puts a track to play next right after the current one in both orders", () => {
		assertForAnyQueue((queue) => {
			for (const order of listBothOrders(
				addTracks(queue, ["x", "y"], "next"),
			))
				expect(listTrackIds(listUpcoming(order)).slice(0, 2)).toEqual([
					"x",
					"y",
				]);
		});
	});

	it("appends a queued track to both orders", () => {
		assertForAnyQueue((queue) => {
			for (const { entries } of listBothOrders(
				addTracks(queue, ["x", "y"], "last"),
			))
				expect(listTrackIds(entries).slice(-2)).toEqual(["x", "y"]);
		});
	});

	it("moves one entry, and changes nothing else", () => {
		assertForAnyQueue((queue, seed) => {
			const entry = pickEntry(queue, seed);
			const toIndex = (seed >> 8) % queue.entries.length;
			const moved = moveEntry(queue, entry?.id ?? 0, toIndex);
			const isOther = (other: QueueEntry) => other !== entry;
			expect(moved.entries[toIndex]).toBe(entry);
			expect(moved.entries.filter(isOther)).toEqual(
				queue.entries.filter(isOther),
			);
			expect(getCurrentEntry(moved)).toBe(getCurrentEntry(queue));
		});
	});

	it("keeps the current entry when another is removed, even a duplicate", () => {
		assertForAnyQueue((queue, seed) => {
			const entry = pickEntry(queue, seed);
			fc.pre(entry !== getCurrentEntry(queue));
			const edited = removeEntries(queue, (other) => other === entry);
			expect(edited.entries).toHaveLength(queue.entries.length - 1);
			expect(getCurrentEntry(edited)).toBe(getCurrentEntry(queue));
		});
	});

	it("clears the upcoming entries from both orders", () => {
		assertForAnyQueue((queue) => {
			const expectedEntries = new Set(
				queue.entries.slice(0, queue.index + 1),
			);
			for (const { entries } of listBothOrders(clearUpcoming(queue)))
				expect(new Set(entries)).toEqual(expectedEntries);
		});
	});

	it("survives serialization", () => {
		const serializeQueue = (queue: Queue) => ({
			...serializeOrders(queue),
			...serializeCursor(queue),
		});
		assertForAnyQueue((queue) => {
			const snapshot = serializeQueue(queue);
			expect(serializeQueue(deserializeQueue(snapshot))).toEqual(
				snapshot,
			);
		});
	});
});

describe.each([
	{ repeat: "off", previous: null, next: null, following: null },
	{ repeat: "all", previous: 2, next: 0, following: 0 },
	{ repeat: "one", previous: null, next: 0, following: 2 },
] as const)("with repeat $repeat", ({ repeat, previous, next, following }) => {
	const atFirst = {
		...replaceEntries(EMPTY_QUEUE, ["a", "b", "c"], false),
		repeat,
	};
	const atLast = { ...atFirst, index: 2 };

	it(`Previous on the first entry leads to ${previous}`, () => {
		expect(findPreviousIndex(atFirst, isPlayable)).toBe(previous);
	});

	it(`Next on the last entry leads to ${next}`, () => {
		expect(findNextIndex(atLast, isPlayable)).toBe(next);
	});

	it(`the end of the last entry leads to ${following}`, () => {
		expect(findAutoAdvanceIndex(atLast, isPlayable)).toBe(following);
	});
});

describe("shuffle", () => {
	it("mixes all of 20,000 tracks", () => {
		const trackIds = Array.from({ length: 20_000 }, (_, index) =>
			String(index),
		);
		const shuffledIds = listTrackIds(
			toggleShuffle(replaceEntries(EMPTY_QUEUE, trackIds, false)).entries,
		);
		const earlyIdsAtEnd = shuffledIds
			.slice(-1_000)
			.filter((id) => Number(id) < 10_000);
		expect(new Set(shuffledIds).size).toBe(20_000);
		expect(earlyIdsAtEnd.length).toBeGreaterThan(350);
	});

	it("can start a list on any track", () => {
		const firstIds = Array.from(
			{ length: 200 },
			() =>
				replaceEntries(EMPTY_QUEUE, ["a", "b", "c"], true).entries[0]
					?.trackId,
		);
		expect(new Set(firstIds).size).toBe(3);
	});
});
