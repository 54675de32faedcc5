import { SegmentBuffer } from "./segment-buffer";
import type { TrackReader } from "./track-reader";

/** Chromium's source buffer holds 12 MB of audio, and evicts what has played to make room. */
const READ_AHEAD_BYTES = 6_000_000;
/** The limit until the element first plays. */
const PRELOAD_BYTES = 600_000;
/** With less than this buffered, there is no time left to wait for a next track or for a retry. */
const LOW_BUFFER_SECONDS = 1;
const RETRY_INTERVAL_SECONDS = 2;

interface Entry {
	reader: TrackReader;
	controller: AbortController;
	/** The element time at which the track starts. Null until its first segment is appended. */
	startSeconds: number | null;
}

/**
 * Feeds an audio element the current track and, directly after its last sample, the next one.
 * The element's events drive the work, because a hidden tab throttles timers.
 */
export class Timeline {
	private readonly element: HTMLAudioElement;
	private readonly buffer: SegmentBuffer;
	private readonly onFailure: () => void;
	private readonly controller = new AbortController();
	private current: Entry;
	private next: Entry | null = null;
	private lastTask = Promise.resolve();
	private taskCount = 0;
	private hasFailed = false;
	private readonly waiters: (() => void)[] = [];

	/** `onFailure` is called when the buffered audio runs out and no more can be read. */
	constructor(
		element: HTMLAudioElement,
		reader: TrackReader,
		positionSeconds: number,
		onFailure: () => void,
	) {
		const { format, durationSeconds } = reader;
		const entry = createEntry(reader);
		this.element = element;
		this.buffer = new SegmentBuffer(
			element,
			format.mimeType,
			durationSeconds,
		);
		this.onFailure = onFailure;
		this.current = entry;
		for (const type of ["timeupdate", "seeking", "waiting"])
			element.addEventListener(type, () => this.checkProgress(), {
				signal: this.controller.signal,
			});
		this.enqueueTask(() => this.appendTrack(entry, positionSeconds));
	}

	/** The element time at which the current track starts. */
	get startSeconds(): number {
		return this.current.startSeconds ?? 0;
	}

	/** The element time at which the next track starts. Infinity while none is appended. */
	get joinSeconds(): number {
		return this.next?.startSeconds ?? Number.POSITIVE_INFINITY;
	}

	private get aheadSeconds(): number {
		return this.buffer.endSeconds - this.element.currentTime;
	}

	private get isBufferLow(): boolean {
		return this.aheadSeconds < LOW_BUFFER_SECONDS;
	}

	setNextTrack(reader: TrackReader | null): void {
		const replaced = this.next;
		if (replaced?.reader === reader) return;
		const entry = reader && createEntry(reader);
		this.next = entry;
		replaced?.controller.abort();
		this.wakeWaiters();
		if (replaced) this.enqueueTask(() => this.removeTrack(replaced));
		if (entry) this.enqueueTask(() => this.joinTrack(entry));
	}

	/** Makes the next track current. Call it once the element has passed `joinSeconds`. */
	advanceTrack(): void {
		this.current = this.next ?? this.current;
		this.next = null;
	}

	/** Seeks in the current track. Returns false if the position needs a new timeline. */
	seekInBuffer(positionSeconds: number): boolean {
		const { buffered } = this.element;
		const time = Math.min(
			this.startSeconds + positionSeconds,
			this.joinSeconds,
		);
		if (this.buffer.hasEnded || buffered.length === 0) return false;
		if (time < buffered.start(0) || time >= buffered.end(0)) return false;
		this.element.currentTime = time;
		return true;
	}

	/** Call it before the element gets another source. */
	dispose(): void {
		URL.revokeObjectURL(this.element.src);
		this.controller.abort();
		this.current.controller.abort();
		this.next?.controller.abort();
		this.wakeWaiters();
	}

	/** Tasks run one at a time, and none runs after one has failed. */
	private enqueueTask(task: () => Promise<void>): void {
		this.taskCount++;
		this.lastTask = this.lastTask.then(async () => {
			try {
				if (!this.hasFailed) await task();
			} catch {
				this.hasFailed = true;
			}
			this.taskCount--;
			this.checkProgress();
		});
	}

	private checkProgress(): void {
		this.wakeWaiters();
		const isIdle = this.taskCount === 0 && !this.controller.signal.aborted;
		if (!isIdle || !this.isBufferLow) return;
		if (this.hasFailed) this.onFailure();
		else this.buffer.endStream();
	}

	private async appendTrack(
		entry: Entry,
		positionSeconds: number,
	): Promise<void> {
		const { reader } = entry;
		const { signal } = entry.controller;
		const startSeconds = this.buffer.endSeconds;
		const waitForRetry = () => this.waitForRetry(signal);
		const segments = reader.readSegments(positionSeconds, {
			signal,
			waitForRetry,
		});
		for await (const segment of segments) {
			await this.waitUntil(() => this.needsAudio(reader), signal);
			while (!(await this.buffer.appendSegment(segment, startSeconds)))
				if (!(await waitForRetry()))
					throw new Error(
						"The source buffer has no room for a segment.",
					);
			entry.startSeconds = startSeconds;
		}
	}

	private async joinTrack(entry: Entry): Promise<void> {
		const { signal } = entry.controller;
		if (signal.aborted || this.buffer.hasEnded) return;
		try {
			await this.appendTrack(entry, 0);
		} catch (error) {
			if (entry === this.current) throw error;
			// The stream ends with the current track, and this one plays in its own element.
			await this.removeTrack(entry);
		}
	}

	private async removeTrack(entry: Entry): Promise<void> {
		const { startSeconds } = entry;
		if (startSeconds === null) return;
		entry.startSeconds = null;
		await this.buffer.removeFrom(startSeconds);
		this.controller.signal.throwIfAborted();
		// The decoder runs ahead of the output. A seek discards what it took of the removed track.
		if (this.isBufferLow)
			this.element.currentTime = Math.min(
				this.element.currentTime,
				startSeconds,
			);
	}

	private needsAudio({ bytesPerSecond }: TrackReader): boolean {
		const limitBytes =
			this.element.played.length > 0 ? READ_AHEAD_BYTES : PRELOAD_BYTES;
		return (
			this.aheadSeconds < LOW_BUFFER_SECONDS + limitBytes / bytesPerSecond
		);
	}

	private async waitForRetry(signal: AbortSignal): Promise<boolean> {
		if (this.isBufferLow) return false;
		const retryAtSeconds =
			this.element.currentTime + RETRY_INTERVAL_SECONDS;
		await this.waitUntil(
			() => this.isBufferLow || this.element.currentTime > retryAtSeconds,
			signal,
		);
		return true;
	}

	private async waitUntil(
		condition: () => boolean,
		signal: AbortSignal,
	): Promise<void> {
		while (!signal.aborted && !condition())
			await new Promise<void>((resolve) => this.waiters.push(resolve));
		signal.throwIfAborted();
	}

	private wakeWaiters(): void {
		for (const resolve of this.waiters.splice(0)) resolve();
	}
}

function createEntry(reader: TrackReader): Entry {
	return { reader, controller: new AbortController(), startSeconds: null };
}
