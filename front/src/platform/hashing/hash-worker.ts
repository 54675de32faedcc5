import { createSHA256 } from "hash-wasm/dist/sha256.umd.min.js";

const BUFFER_BYTES = 2_000_000;

const hasherPromise = createSHA256();
/** Reused for every chunk of every file, because Chromium's memory grows with each new buffer. */
let buffer = new ArrayBuffer(BUFFER_BYTES);
/** Not local, because Chromium garbage-collects a reader that only its pending read refers to. That read never ends. */
let reader: ReturnType<typeof openReader>;

function openReader(blob: Blob) {
	const stream = blob.stream();
	try {
		return stream.getReader({ mode: "byob" });
	} catch {
		// A browser without byte streams allocates its own buffer for each chunk.
		return stream.getReader();
	}
}

async function computeHash(blob: Blob): Promise<string> {
	const hasher = (await hasherPromise).init();
	reader = openReader(blob);
	while (true) {
		const { done, value } = await reader.read(new Uint8Array(buffer));
		// A read detaches `buffer`, and returns its memory in `value`.
		if (value) buffer = value.buffer;
		if (done) return hasher.digest();
		hasher.update(value);
	}
}

// Answers each Blob with its hash, or with null if it cannot be read. Terminate the worker after a null.
addEventListener("message", async ({ data }: MessageEvent<Blob>) =>
	postMessage(await computeHash(data).catch(() => null)),
);
