/** Runs `task` when nothing else is waiting. Returns a function that cancels it. */
export function runWhenIdle(task: () => void): () => void {
	// Safari has no idle callbacks.
	if (typeof requestIdleCallback === "undefined") {
		const timer = setTimeout(task, 500);
		return () => clearTimeout(timer);
	}
	const handle = requestIdleCallback(task);
	return () => cancelIdleCallback(handle);
}
