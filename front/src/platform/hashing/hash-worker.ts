import { createSHA256 } from "hash-wasm/dist/sha256.umd.min.js";

const CHUNK_BYTES = 8_000_000;

const hasherPromise = createSHA256();

async function computeHash(blob: Blob): Promise<string> {
	const hasher = (await hasherPromise).init();
	for (let offset = 0; offset < blob.size; offset += CHUNK_BYTES) {
		const chunk = await blob
			.slice(offset, offset + CHUNK_BYTES)
			.arrayBuffer();
		hasher.update(new Uint8Array(chunk));
		// Frees the chunk now. Garbage collection would let hundreds of megabytes pile up.
		chunk.transfer?.(0);
	}
	return hasher.digest();
}

// Answers each Blob with its hash, or with null if it cannot be read.
addEventListener("message", async ({ data }: MessageEvent<Blob>) =>
	postMessage(await computeHash(data).catch(() => null)),
);
