import type { CrashReport } from "@cratewell/models/crash-report";

type ErrorListener = (error: unknown, origin: CrashReport["origin"]) => void;

let errorListener: ErrorListener | undefined;

export function setErrorListener(listener: ErrorListener): void {
	errorListener = listener;
}

/** Receives every unexpected error that the app catches. */
export function reportError(error: unknown): void {
	// biome-ignore lint/suspicious/noConsole: the device log is where developers look first.
	console.error(error);
	errorListener?.(error, "handled");
}

/** For an error boundary. React has already logged the error. */
export function reportRenderError(error: unknown): void {
	errorListener?.(error, "render");
}
