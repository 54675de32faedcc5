import { createMemoryDevice } from "@cratewell/test/support/memory-device";
import {
	createSyncPage,
	createTrack,
} from "@cratewell/test/support/offline-library";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { Replica } from "./replica";

function createStorage() {
	return createMemoryDevice("").createPlatform().openKeyValueStore("account");
}

function createTracks(count) {
	return Array.from({ length: count }, () => createTrack());
}

async function loadReplica(storage) {
	const replica = new Replica(storage);
	await replica.readStoredChanges();
	return replica;
}

async function commitPage(replica, fields) {
	await replica.commitPage(createSyncPage(fields), 0);
	await replica.compactLog();
}

function getTitlesById(replica) {
	return Object.fromEntries(
		[...replica.log.tracks].map(([id, { title }]) => [id, title]),
	);
}

/** Wraps `storage` so that it fails after `entryCount` written entries, as a crash would. */
function crashAfterEntries(storage, entryCount) {
	let remainingCount = entryCount;
	return {
		...storage,
		async writeEntries(entries) {
			await storage.writeEntries(entries.slice(0, remainingCount));
			remainingCount -= entries.length;
			if (remainingCount < 0) throw new Error("Crash");
		},
	};
}

describe("Replica", () => {
	it("reads back every field of its tracks", async () => {
		const storage = createStorage();
		const replayGain = {
			trackGainDb: -3.5,
			trackPeak: 1,
			albumGainDb: null,
			albumPeak: null,
		};
		const tracks = [
			createTrack(),
			createTrack({ year: 1999, replayGain }),
			createTrack({ year: 1999, isFavorite: true }),
		];
		await commitPage(new Replica(storage), { tracks });
		expect([
			...(await loadReplica(storage)).log.tracks.values(),
		]).toMatchObject(tracks);
	});

	it("writes only the changed track for one edit", async () => {
		const storage = createStorage();
		const replica = new Replica(storage);
		const tracks = createTracks(1_000);
		await commitPage(replica, { tracks });
		const writeEntries = vi.spyOn(storage, "writeEntries");
		await commitPage(replica, {
			tracks: [{ ...tracks[0], isFavorite: true }],
		});
		const writtenText = JSON.stringify(writeEntries.mock.calls);
		expect(tracks.filter(({ id }) => writtenText.includes(id))).toEqual([
			tracks[0],
		]);
	});

	it("merges a stream of single uploads into few segments", async () => {
		const storage = createStorage();
		const replica = new Replica(storage);
		for (const track of createTracks(600))
			await commitPage(replica, { tracks: [track] });
		expect(
			(await storage.readEntries("library:segment:")).size,
		).toBeLessThan(55);
		expect((await loadReplica(storage)).log.tracks.size).toBe(600);
	});

	it("keeps unlisted tracks until the last page of a resync, across a restart", async () => {
		const storage = createStorage();
		const replica = new Replica(storage);
		const [unlistedTrack, ...tracks] = createTracks(1_000);
		await commitPage(replica, { tracks: [unlistedTrack, ...tracks] });
		await replica.startResync();
		await commitPage(replica, { tracks, hasMore: true });
		const restartedReplica = await loadReplica(storage);
		expect(restartedReplica.log.tracks.size).toBe(1_000);
		await commitPage(restartedReplica, {});
		expect([...restartedReplica.log.tracks.keys()]).toEqual(
			tracks.map(({ id }) => id),
		);
	});

	it("holds exactly the pages up to its cursor, wherever a write crashes", async () => {
		const allTracks = createTracks(200);
		const stepArbitrary = fc.record({
			startIndex: fc.nat(40),
			trackCount: fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1, 2, 160),
			isDeletion: fc.boolean(),
			entriesBeforeCrash: fc.constantFrom(
				0,
				1,
				2,
				3,
				4,
				5,
				20,
				1_000,
				1_000,
			),
			isReadByOtherTab: fc.constantFrom(false, false, false, true),
		});
		const property = fc.asyncProperty(
			fc.array(stepArbitrary, { minLength: 90, maxLength: 90 }),
			fc.constantFrom(2, 200),
			async (steps, maxTrackCount) => {
				const storage = createStorage();
				const otherTab = new Replica(storage);
				const expectedTitles = {};
				for (const [index, step] of steps.entries()) {
					const cursor = `page ${index}`;
					const endIndex =
						step.startIndex +
						Math.min(step.trackCount, maxTrackCount);
					const tracks = allTracks
						.slice(step.startIndex, endIndex)
						.map((track) => ({ ...track, title: cursor }));
					const changes = step.isDeletion
						? { deletedTrackIds: tracks.map(({ id }) => id) }
						: { tracks };
					const writer = await loadReplica(
						crashAfterEntries(storage, step.entriesBeforeCrash),
					);
					await commitPage(writer, { cursor, ...changes }).catch(
						(error) => expect(error.message).toBe("Crash"),
					);
					const reader = step.isReadByOtherTab
						? otherTab
						: new Replica(storage);
					await reader.readStoredChanges();
					for (const { id } of reader.head.cursor === cursor
						? tracks
						: [])
						expectedTitles[id] = step.isDeletion
							? undefined
							: cursor;
					expect(getTitlesById(reader)).toEqual(expectedTitles);
				}
			},
		);
		await fc.assert(property, { seed: 4, numRuns: 8 });
	});
});
