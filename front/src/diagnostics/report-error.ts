/** Receives every unexpected error that the app catches. */
export function reportError(error: unknown): void {
	// biome-ignore lint/suspicious/noConsole: the device log is where developers look first.
	console.error(error);
}
