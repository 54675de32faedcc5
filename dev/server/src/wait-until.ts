import { setTimeout } from "node:timers/promises";

const STARTUP_TIMEOUT_MS = 180_000;

/** Polls `check` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
	description: string,
	check: () => Value | false | undefined | Promise<Value | false | undefined>,
	{ timeoutMs = 60_000, intervalMs = 25 } = {},
): Promise<Value> {
	const deadline = Date.now() + timeoutMs;
	while (Date.now() < deadline) {
		const value = await check();
		if (value) return value;
		await setTimeout(intervalMs);
	}
	throw new Error(
		`Timed out after ${timeoutMs} ms waiting until ${description}`,
	);
}

/** Polls a starting server until `url` answers with a success status, and returns that response. */
export function waitUntilServing(url: string): Promise<Response> {
	return waitUntil(
		`${url} answers`,
		async () => {
			const response = await fetch(url).catch(() => undefined);
			return response?.ok && response;
		},
		{ timeoutMs: STARTUP_TIMEOUT_MS },
	);
}
