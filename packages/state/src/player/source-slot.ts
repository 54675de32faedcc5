import type { SourceHandle } from "./source-resolver";

interface OpenCallbacks {
	onOpen?(handle: SourceHandle): void;
	onError(error: unknown): void;
}

/** Owns at most one source, and releases any that is replaced or that opens too late. */
export class SourceSlot {
	/** Undefined while the slot is empty or its source is still opening. */
	handle?: SourceHandle;
	/** The track whose source is open, is opening, or failed to open. */
	trackId?: string;
	private request?: Promise<SourceHandle>;

	/** Calls neither callback if the slot is changed before `request` settles. */
	awaitHandle(
		trackId: string,
		request: Promise<SourceHandle>,
		{ onOpen, onError }: OpenCallbacks,
	): void {
		this.releaseHandle();
		this.trackId = trackId;
		this.request = request;
		request.then(
			(handle) => {
				if (this.request !== request) return handle.release();
				this.handle = handle;
				onOpen?.(handle);
			},
			(error: unknown) => {
				if (this.request === request) onError(error);
			},
		);
	}

	setHandle(handle: SourceHandle): void {
		this.releaseHandle();
		this.handle = handle;
		this.trackId = handle.source.trackId;
	}

	/** Empties the slot. The caller becomes the owner of the returned source. */
	takeHandle(): SourceHandle | undefined {
		const { handle } = this;
		this.handle = undefined;
		this.trackId = undefined;
		this.request = undefined;
		return handle;
	}

	releaseHandle(): void {
		this.takeHandle()?.release();
	}
}
