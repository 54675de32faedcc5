import { setTimeout } from "node:timers/promises";
import type { Api } from "@cratewell/api/api";
import { MAX_SYNC_WAIT_SECONDS } from "@cratewell/models/sync";
import { limitAsync } from "es-toolkit";
import { signUp } from "./accounts";
import type { ServerEnvironment } from "./server-environment";
import { createNoiseFile, uploadContent } from "./uploads";

const RANGE_BYTES = 256 * 1024;
/** One range per tick is about 420 kbit/s. */
const TICK_MS = 5_000;
const TICKS_PER_STATE_POST = 3;
const TICKS_PER_TRACK = 12;
const SIGN_UP_BATCH_SIZE = 10;

interface Listener {
	api: Api;
	trackId: string;
}

/** Creates accounts that hold one track each. */
export async function createListeners(
	server: ServerEnvironment,
	listenerCount: number,
): Promise<Listener[]> {
	const listeners: Listener[] = [];
	const content = createNoiseFile(2 * RANGE_BYTES);
	while (listeners.length < listenerCount) {
		// Every sign-up comes from one client address.
		await server.runQuery("DELETE FROM rate_limits");
		const length = Math.min(
			SIGN_UP_BATCH_SIZE,
			listenerCount - listeners.length,
		);
		const batch = Array.from({ length }, async () => {
			const { api } = await signUp(server);
			return { api, trackId: (await uploadContent({ api }, content)).id };
		});
		listeners.push(...(await Promise.all(batch)));
	}
	return listeners;
}

async function fetchRange(url: string): Promise<void> {
	const response = await fetch(url, {
		headers: { range: `bytes=0-${RANGE_BYTES - 1}` },
	});
	const { byteLength } = await response.arrayBuffer();
	if (byteLength !== RANGE_BYTES)
		throw new Error(
			`Range request gave status ${response.status} and ${byteLength} bytes`,
		);
}

/**
 * Has each listener stream, post its state every 15 s, count plays and hold a long poll. Calls beyond
 * `maxConcurrentCalls` wait before they are sent, so the wait does not count towards their timeout.
 */
export async function runListenerLoad(
	listeners: Listener[],
	durationMs: number,
	maxConcurrentCalls = Number.POSITIVE_INFINITY,
) {
	const errors: unknown[] = [];
	const apiDurationsMs: number[] = [];

	const sendCall = limitAsync(
		<Result>(call: () => Promise<Result>) => call(),
		maxConcurrentCalls,
	);

	async function measureCall<Result>(
		call: () => Promise<Result>,
	): Promise<Result> {
		const startTime = performance.now();
		const result = await sendCall(call);
		apiDurationsMs.push(performance.now() - startTime);
		return result;
	}

	async function pollChanges(
		{ api }: Listener,
		signal: AbortSignal,
	): Promise<void> {
		let { cursor } = await measureCall(() => api.library.getChanges({}));
		while (!signal.aborted)
			({ cursor } = await api.library.getChanges(
				{ since: cursor, wait: MAX_SYNC_WAIT_SECONDS },
				signal,
			));
	}

	async function playTracks(
		{ api, trackId }: Listener,
		signal: AbortSignal,
	): Promise<void> {
		while (!signal.aborted) {
			const { url } = await measureCall(() =>
				api.playback.getStreamLink(trackId, "playable"),
			);
			for (let tick = 0; tick < TICKS_PER_TRACK; tick++) {
				await sendCall(() => fetchRange(url));
				if (tick % TICKS_PER_STATE_POST === 0)
					await measureCall(() =>
						api.playback.reportState({
							trackId,
							positionMs: tick * TICK_MS,
							isPlaying: true,
							queueTrackIds: [trackId],
							queueIndex: 0,
							shuffle: false,
							repeat: "one",
							updatedAt: new Date().toISOString(),
						}),
					);
				await setTimeout(TICK_MS, undefined, { signal });
			}
			await measureCall(() =>
				api.library.recordPlay(trackId, {
					playId: crypto.randomUUID(),
					playedAt: new Date().toISOString(),
				}),
			);
		}
	}

	await Promise.all(
		listeners.map(async (listener, index) => {
			// Spreads the listeners evenly over one state interval.
			await setTimeout(
				(index / listeners.length) * TICK_MS * TICKS_PER_STATE_POST,
			);
			const signal = AbortSignal.timeout(durationMs);
			const recordError = (error: unknown) =>
				signal.aborted || errors.push(error);
			await Promise.all([
				pollChanges(listener, signal).catch(recordError),
				playTracks(listener, signal).catch(recordError),
			]);
		}),
	);
	apiDurationsMs.sort((left, right) => left - right);
	return {
		errors,
		apiCallCount: apiDurationsMs.length,
		apiP95Ms: apiDurationsMs[Math.floor(apiDurationsMs.length * 0.95)],
	};
}
