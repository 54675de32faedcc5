import { createSHA256 } from "hash-wasm/dist/sha256.umd.min.js";

const hasherPromise = createSHA256();

async function computeHash(blob: Blob): Promise<string> {
	const hasher = (await hasherPromise).init();
	await blob
		.stream()
		.pipeTo(
			new WritableStream({ write: (chunk) => void hasher.update(chunk) }),
		);
	return hasher.digest();
}

// Answers each Blob with its hash, or with null if it cannot be read.
addEventListener("message", async ({ data }: MessageEvent<Blob>) =>
	postMessage(await computeHash(data).catch(() => null)),
);
