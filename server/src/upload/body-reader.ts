import type { Readable } from "node:stream";
import type { ByteRange } from "./byte-range";
import {
	ContentMismatchException,
	UploadStalledException,
} from "./upload.exceptions";

/** Ends a part when the client goes silent, so that its retry resumes after those bytes. */
const PART_IDLE_TIMEOUT_MS = 2_000;
/** Bounds what a crash loses, and keeps a slow upload's reservation active. */
const MAX_PART_DURATION_MS = 60_000;
const STALL_TIMEOUT_MS = 60_000;

/** Reads a PUT's body as consecutive parts. A closed connection ends the last part without an error. */
export class BodyReader {
	/** File offset of the next byte to read from `body`. */
	private offset: number;
	private pendingChunk?: Buffer;
	private onActivity?: () => void;
	private readonly notifyActivity = () => this.onActivity?.();

	/** Bytes before `firstNeededOffset` are discarded. */
	constructor(
		private readonly body: Readable,
		private readonly range: ByteRange,
		private readonly firstNeededOffset: number,
	) {
		this.offset = range.startOffset;
		for (const event of ["readable", "end", "close"])
			body.on(event, this.notifyActivity);
	}

	async hasNextPart(): Promise<boolean> {
		this.pendingChunk ??= await this.readChunk(STALL_TIMEOUT_MS);
		if (this.pendingChunk) return true;
		if (this.body.readable) throw new UploadStalledException();
		return false;
	}

	/** Call once `hasNextPart` has returned true. */
	async *readPart(): AsyncGenerator<Buffer> {
		const deadline = Date.now() + MAX_PART_DURATION_MS;
		while (this.pendingChunk && Date.now() < deadline) {
			yield this.pendingChunk;
			this.pendingChunk = await this.readChunk(PART_IDLE_TIMEOUT_MS);
		}
	}

	/** A browser reads the response only after it has sent the whole body. */
	discardRemainder(): void {
		this.body.off("readable", this.notifyActivity);
		// The stream registers the listener's removal on the next tick.
		process.nextTick(() => this.body.resume());
	}

	/** Returns undefined on a timeout, a closed connection or the end of the body. */
	private async readChunk(timeoutMs: number): Promise<Buffer | undefined> {
		while (this.body.readable) {
			const chunk: Buffer | null = this.body.read();
			if (!chunk) {
				if (await this.waitForActivity(timeoutMs)) continue;
				return undefined;
			}
			const discardedBytes = Math.max(
				0,
				this.firstNeededOffset - this.offset,
			);
			this.offset += chunk.length;
			if (this.offset > this.range.endOffset)
				throw new ContentMismatchException("size");
			if (discardedBytes < chunk.length)
				return chunk.subarray(discardedBytes);
		}
		if (this.body.readableEnded && this.offset < this.range.endOffset)
			throw new ContentMismatchException("size");
		return undefined;
	}

	private waitForActivity(timeoutMs: number): Promise<boolean> {
		return new Promise((resolve) => {
			const timer = setTimeout(resolve, timeoutMs, false);
			this.onActivity = () => {
				clearTimeout(timer);
				resolve(true);
			};
		});
	}
}
