const idleWorkers: Worker[] = [];

function takeWorker(): Worker {
	return (
		idleWorkers.pop() ??
		new Worker(new URL("./hash-worker", window.location.href))
	);
}

/** Starts a worker ahead of the first file, which then does not wait for the script to load. */
export function prepareHashing(): void {
	if (idleWorkers.length > 0) return;
	const worker = takeWorker();
	// A worker whose script failed to load would never answer.
	worker.onerror = () => idleWorkers.splice(idleWorkers.indexOf(worker), 1);
	idleWorkers.push(worker);
}

/** For browsers. Resolves to the SHA-256 in lower-case hex, computed in a worker in constant memory. */
export function hashBlob(blob: Blob, signal?: AbortSignal): Promise<string> {
	return new Promise((resolve, reject) => {
		signal?.throwIfAborted();
		const worker = takeWorker();
		function stopHashing() {
			signal?.removeEventListener("abort", stopHashing);
			worker.terminate();
			reject(new Error("Hashing was aborted, or the blob is unreadable"));
		}
		signal?.addEventListener("abort", stopHashing);
		worker.onerror = stopHashing;
		worker.onmessage = ({ data: hash }: MessageEvent<string | null>) => {
			if (hash === null) return stopHashing();
			signal?.removeEventListener("abort", stopHashing);
			idleWorkers.push(worker);
			resolve(hash);
		};
		worker.postMessage(blob);
	});
}
