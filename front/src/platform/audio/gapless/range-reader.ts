/** Headers and seek probes delay the first sound, so they are read in small blocks. */
export const BLOCK_BYTES = 32 * 1_024;
const RANGE_BYTES = 1_024 * 1_024;

export interface ReadOptions {
	signal: AbortSignal;
	/** Called after a failed request. Resolves to true when it should be sent again. */
	waitForRetry(): Promise<boolean>;
}

/** Reads parts of a signed URL or a blob URL with Range requests. */
export class RangeReader {
	readonly sizeBytes: number;
	private readonly uri: string;
	private readonly options: ReadOptions;
	private lastBlock = { offset: 0, bytes: new Uint8Array() };

	constructor(uri: string, sizeBytes: number, options: ReadOptions) {
		this.uri = uri;
		this.options = options;
		this.sizeBytes = sizeBytes;
	}

	/** Returns at least `minLength` bytes, or fewer at the end of the file. */
	async readBlock(offset: number, minLength: number): Promise<Uint8Array> {
		const cachedBytes = this.getCachedBytes(offset);
		if (cachedBytes.length >= Math.min(minLength, this.sizeBytes - offset))
			return cachedBytes;
		const body = await this.fetchRange(
			offset,
			Math.max(minLength, BLOCK_BYTES),
		);
		const bytes = new Uint8Array(await new Response(body).arrayBuffer());
		this.lastBlock = { offset, bytes };
		return bytes;
	}

	/** Yields the bytes from `startOffset` on as they arrive, and requests more only on demand. */
	async *readChunks(startOffset: number): AsyncGenerator<Uint8Array> {
		const cachedBytes = this.getCachedBytes(startOffset);
		const chunks = this.fetchChunks(startOffset + cachedBytes.length);
		// The request runs while the cached bytes are processed. Its failure counts only if it is awaited.
		const firstChunk = chunks.next();
		firstChunk.catch(() => undefined);
		yield cachedBytes;
		const { done, value } = await firstChunk;
		if (!done) yield value;
		yield* chunks;
	}

	private async *fetchChunks(
		startOffset: number,
	): AsyncGenerator<Uint8Array, void> {
		let offset = startOffset;
		while (offset < this.sizeBytes) {
			try {
				const body = await this.fetchRange(offset, RANGE_BYTES);
				const reader = body.getReader();
				let chunk = await reader.read();
				while (!chunk.done) {
					offset += chunk.value.length;
					yield chunk.value;
					chunk = await reader.read();
				}
			} catch (error) {
				if (!(await this.options.waitForRetry())) throw error;
			}
		}
	}

	private getCachedBytes(offset: number): Uint8Array {
		const index = offset - this.lastBlock.offset;
		return index < 0
			? new Uint8Array()
			: this.lastBlock.bytes.subarray(index);
	}

	private async fetchRange(
		offset: number,
		length: number,
	): Promise<ReadableStream<Uint8Array>> {
		const range = `bytes=${offset}-${Math.min(offset + length, this.sizeBytes) - 1}`;
		const { status, body } = await fetch(this.uri, {
			headers: { range },
			signal: this.options.signal,
		});
		if (status === 206 && body) return body;
		await body?.cancel();
		throw new Error(`The request for ${range} returned status ${status}.`);
	}
}
