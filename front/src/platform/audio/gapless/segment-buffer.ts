/** Browsers round media times to microseconds. This covers the rounding, and is less than a sample. */
const ROUNDING_SECONDS = 4e-6;

/** Whole frames in a form that a source buffer accepts. Times are from the start of their track. */
export interface Segment {
	data: ArrayBuffer;
	/** The size of the frames in the file. */
	frameBytes: number;
	/** The codec, sample rate and channel count. */
	encoding: string;
	/** Audio before time 0 is encoder delay, and is dropped. */
	startSeconds: number;
	/** Audio after this time is encoder padding, and is dropped. */
	endSeconds: number;
}

/** Attaches a MediaSource with one source buffer to an audio element. Calls must not overlap. */
export class SegmentBuffer {
	/** The element time at which the appended audio ends. */
	endSeconds = 0;
	private readonly mediaSource = new MediaSource();
	private readonly opened = waitForEvent(this.mediaSource, "sourceopen");
	private readonly mimeType: string;
	private readonly durationSeconds: number;
	private sourceBuffer?: SourceBuffer;
	private encoding?: string;

	constructor(
		element: HTMLAudioElement,
		mimeType: string,
		durationSeconds: number,
	) {
		this.mimeType = mimeType;
		this.durationSeconds = durationSeconds;
		element.src = URL.createObjectURL(this.mediaSource);
	}

	get hasEnded(): boolean {
		return this.mediaSource.readyState === "ended";
	}

	/** Appends `segment` of the track that starts at `trackStartSeconds`. Returns false if the buffer is full. */
	async appendSegment(
		segment: Segment,
		trackStartSeconds: number,
	): Promise<boolean> {
		const sourceBuffer = await this.getSourceBuffer();
		this.encoding ??= segment.encoding;
		// The element would convert another rate or channel count to those of its first segment.
		if (segment.encoding !== this.encoding)
			throw new Error(
				`Encoding "${segment.encoding}" cannot follow "${this.encoding}".`,
			);
		const endSeconds = trackStartSeconds + segment.endSeconds;
		sourceBuffer.timestampOffset = trackStartSeconds + segment.startSeconds;
		sourceBuffer.appendWindowEnd = endSeconds + ROUNDING_SECONDS;
		sourceBuffer.appendWindowStart = trackStartSeconds;
		try {
			sourceBuffer.appendBuffer(segment.data);
		} catch (error) {
			if (error instanceof Error && error.name === "QuotaExceededError")
				return false;
			throw error;
		}
		await waitForEvent(sourceBuffer, "updateend");
		this.endSeconds = endSeconds;
		return true;
	}

	async removeFrom(startSeconds: number): Promise<void> {
		const sourceBuffer = await this.getSourceBuffer();
		sourceBuffer.remove(
			startSeconds - ROUNDING_SECONDS,
			Number.POSITIVE_INFINITY,
		);
		await waitForEvent(sourceBuffer, "updateend");
		this.endSeconds = startSeconds;
	}

	/** Makes the element end at `endSeconds`, where it would otherwise wait for more. */
	endStream(): void {
		if (this.mediaSource.readyState === "open")
			this.mediaSource.endOfStream();
	}

	private async getSourceBuffer(): Promise<SourceBuffer> {
		await this.opened;
		if (this.sourceBuffer) return this.sourceBuffer;
		// Without a duration, the element cannot seek to a time that is not buffered yet.
		this.mediaSource.duration = this.durationSeconds;
		this.sourceBuffer = this.mediaSource.addSourceBuffer(this.mimeType);
		return this.sourceBuffer;
	}
}

function waitForEvent(target: EventTarget, type: string): Promise<Event> {
	return new Promise((resolve) =>
		target.addEventListener(type, resolve, { once: true }),
	);
}
