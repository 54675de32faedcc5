import type { Artwork } from "@cratewell/models/artwork";
import type { LibraryTrack } from "../library/library-track";
import type { KeyValueStore } from "../platform";
import { decodeRecords, encodeRecords, type RecordTable } from "./record-table";
import { splitIntoBatches } from "./split-into-batches";

const SEGMENT_PREFIX = "library:segment:";
const MAX_SEGMENT_SIZE = 2_000;
/** Trailing segments below this size are merged once there are MAX_SMALL_SEGMENT_COUNT of them. */
const SMALL_SEGMENT_SIZE = 250;
const MAX_SMALL_SEGMENT_COUNT = 50;
/** The whole log is rewritten once it holds this many records for each live track. */
const MAX_RECORDS_PER_TRACK = 1.25;

export interface Segment {
	tracks: LibraryTrack[];
	artworks: Artwork[];
	removedTrackIds: string[];
}

interface StoredSegment extends Omit<Segment, "tracks"> {
	tracks: RecordTable<LibraryTrack>;
}

interface Compaction {
	segments: Segment[];
	/** The segments that `segments` replace, oldest first. */
	obsoleteKeys: string[];
	/** True if every segment is replaced, which drops the records of removals. */
	isFull: boolean;
}

export function getSegmentKey(sequence: number): string {
	return SEGMENT_PREFIX + String(sequence).padStart(10, "0");
}

export function encodeSegment(segment: Segment): StoredSegment {
	return { ...segment, tracks: encodeRecords(segment.tracks) };
}

/** The server's tracks, stored as an append-only log of segments so that a write costs only its own size. */
export class TrackLog {
	readonly tracks = new Map<string, LibraryTrack>();
	readonly artworks = new Map<string, Artwork>();
	private readonly storage: KeyValueStore;
	/** The ids that each applied segment sets or removes, by storage key, oldest first. */
	private readonly segmentTrackIds = new Map<string, string[]>();
	private changedTrackIds: string[] = [];

	constructor(storage: KeyValueStore) {
		this.storage = storage;
	}

	/** Returns the ids that were set or removed since the previous call. */
	takeChangedTrackIds(): string[] {
		const trackIds = this.changedTrackIds;
		this.changedTrackIds = [];
		return trackIds;
	}

	applySegment(
		key: string,
		{ tracks, artworks, removedTrackIds }: Segment,
	): void {
		for (const artwork of artworks) this.artworks.set(artwork.key, artwork);
		for (const track of tracks) this.tracks.set(track.id, track);
		for (const trackId of removedTrackIds) this.tracks.delete(trackId);
		const trackIds = tracks.map(({ id }) => id).concat(removedTrackIds);
		this.segmentTrackIds.set(key, trackIds);
		this.changedTrackIds = this.changedTrackIds.concat(trackIds);
	}

	/** Replaces the tracks in memory. A segment past `lastSequence` was never committed. */
	async readAllSegments(lastSequence: number): Promise<void> {
		const segments =
			await this.storage.readEntries<StoredSegment>(SEGMENT_PREFIX);
		this.changedTrackIds = this.changedTrackIds.concat([
			...this.tracks.keys(),
		]);
		this.tracks.clear();
		this.segmentTrackIds.clear();
		for (const [key, segment] of segments)
			if (key <= getSegmentKey(lastSequence))
				this.applyStoredSegment(key, segment);
	}

	/** Applies a range of segments. One that is absent was merged into a later one. */
	async readSegments(
		firstSequence: number,
		lastSequence: number,
	): Promise<void> {
		for (
			let sequence = firstSequence;
			sequence <= lastSequence;
			sequence++
		) {
			const key = getSegmentKey(sequence);
			const segment = await this.storage.readValue<StoredSegment>(key);
			if (segment) this.applyStoredSegment(key, segment);
		}
	}

	/** Returns the ids that the segments from `firstKey` on set or remove. */
	collectTrackIds(firstKey: string): Set<string> {
		return new Set(
			[...this.segmentTrackIds].flatMap(([key, trackIds]) =>
				key >= firstKey ? trackIds : [],
			),
		);
	}

	/** Returns null unless the log has too many outdated records or small segments. */
	planCompaction(): Compaction | null {
		let recordCount = 0;
		let smallKeys: string[] = [];
		for (const [key, trackIds] of this.segmentTrackIds) {
			recordCount += trackIds.length;
			smallKeys =
				trackIds.length < SMALL_SEGMENT_SIZE
					? smallKeys.concat(key)
					: [];
		}
		if (
			recordCount >
			this.tracks.size * MAX_RECORDS_PER_TRACK + SMALL_SEGMENT_SIZE
		)
			return {
				segments: this.buildSegments([...this.tracks.keys()]),
				obsoleteKeys: [...this.segmentTrackIds.keys()],
				isFull: true,
			};
		if (!smallKeys[0] || smallKeys.length < MAX_SMALL_SEGMENT_COUNT)
			return null;
		return {
			segments: this.buildSegments([
				...this.collectTrackIds(smallKeys[0]),
			]),
			obsoleteKeys: smallKeys,
			isFull: false,
		};
	}

	/** `keys` must be oldest first, so that a crash never leaves a track without its later removal. */
	async deleteSegments(keys: string[]): Promise<void> {
		await this.storage.writeEntries(keys.map((key) => [key, undefined]));
		for (const key of keys) this.segmentTrackIds.delete(key);
	}

	private applyStoredSegment(key: string, segment: StoredSegment): void {
		this.applySegment(key, {
			...segment,
			tracks: decodeRecords(segment.tracks),
		});
	}

	private buildSegments(trackIds: string[]): Segment[] {
		return splitIntoBatches(trackIds, MAX_SEGMENT_SIZE).map((batch) => {
			const tracks = batch.flatMap((id) => this.tracks.get(id) ?? []);
			const artworkKeys = new Set(
				tracks.flatMap((track) => track.artworkKey ?? []),
			);
			return {
				tracks,
				artworks: [...artworkKeys].flatMap(
					(key) => this.artworks.get(key) ?? [],
				),
				removedTrackIds: batch.filter((id) => !this.tracks.has(id)),
			};
		});
	}
}
