import type { TransferRequest } from "@cratewell/state/downloads/download-storage";

const IDLE_TIMEOUT_MS = 60_000;

/** For browsers. Streams a response into a file, and keeps the bytes that arrived before a failure. */
export async function fetchToFile(
	{ url, offset, signal, onProgress }: TransferRequest,
	createFile: () => Promise<FileSystemFileHandle>,
): Promise<void> {
	const controller = new AbortController();
	const startIdleTimer = () =>
		setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
	let idleTimer = startIdleTimer();
	try {
		const response = await fetch(url, {
			cache: "no-store",
			headers: offset > 0 ? { Range: `bytes=${offset}-` } : {},
			signal: AbortSignal.any([signal, controller.signal]),
		});
		if (!response.ok || !response.body)
			throw new Error(`Unexpected HTTP status ${response.status}`);
		let byteCount = response.status === 206 ? offset : 0;
		const counter = new TransformStream<Uint8Array, Uint8Array>({
			transform(chunk, stream) {
				clearTimeout(idleTimer);
				idleTimer = startIdleTimer();
				byteCount += chunk.length;
				onProgress?.(byteCount);
				stream.enqueue(chunk);
			},
		});
		const file = await createFile();
		const writable = await file.createWritable({
			keepExistingData: byteCount > 0,
		});
		await writable.seek(byteCount);
		await response.body
			.pipeThrough(counter)
			.pipeTo(writable, { preventAbort: true })
			.catch(async (error: unknown) => {
				// Another tab may have continued the file while this one was frozen.
				const isOutdated = (await file.getFile()).size > byteCount;
				// Written bytes reach the file only on close, which fails if the error came from a write.
				await (isOutdated ? writable.abort() : writable.close()).catch(
					() => undefined,
				);
				throw error;
			});
	} finally {
		clearTimeout(idleTimer);
		controller.abort();
	}
}
