import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import type { PlaybackReport } from "@cratewell/models/playback";
import type { Queue } from "../queue/queue";
import {
	hasSameOrders,
	serializeCursor,
	serializeOrders,
} from "../queue/queue-snapshot";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "../sync/background-task";
import type { PlayerState } from "./player-state";

export const REPORT_INTERVAL_MS = 15_000;
const QUEUE_POSTED_TOPIC = "player:queue-posted";

/** Posts the playback state on pause, seek and track change, and every 15 s while playing. */
export function reportPlaybackState(state: PlayerState): void {
	const { api, clock, connectivity, platform, signal } = state.context;
	const task = new BackgroundTask(
		state.context,
		"playback-report",
		sendPending,
	);
	let pending: { report: PlaybackReport; queue: Queue } | undefined;
	let acknowledgedQueue: Queue | undefined;
	let isDueOnProgress = false;

	async function sendReport(report: PlaybackReport, queue: Queue) {
		if (hasSameOrders(queue, acknowledgedQueue)) {
			try {
				return await api.playback.reportState(report);
			} catch (error) {
				if (!hasErrorCode(error, "queue_required")) throw error;
			}
		}
		// If the response is lost, the server may hold either queue.
		acknowledgedQueue = undefined;
		platform.instances.broadcastMessage(QUEUE_POSTED_TOPIC, null);
		await api.playback.reportState({
			...report,
			...serializeOrders(queue),
		});
		acknowledgedQueue = queue;
	}

	async function sendPending(): Promise<void> {
		const sent = pending;
		if (!sent) return;
		await sendReport(sent.report, sent.queue).catch((error: unknown) => {
			// A refusal, as for a deleted track, would only be repeated.
			if (!(error instanceof ApiError) || error.isRetryable) throw error;
		});
		if (pending === sent) pending = undefined;
	}

	function submitReport(): void {
		const { track, queue, positionMs, isPlaying } = state;
		isDueOnProgress = false;
		if (!track) return;
		const report = {
			...serializeCursor(queue),
			...state.play,
			trackId: track.id,
			positionMs,
			isPlaying,
			updatedAt: clock.createStamp(),
		};
		pending = { report, queue };
		if (state.isOnline) task.requestRun();
	}

	state.onEvents(["paused", "seeked"], submitReport);
	// A long queue would compete with the first bytes of audio, so the post waits for them.
	state.onEvents(["trackStarted", "resumed"], () => {
		if (state.isPlaying) isDueOnProgress = true;
		else submitReport();
	});
	state.onProgressInterval(REPORT_INTERVAL_MS, submitReport);
	state.onEvents(["progressed"], () => {
		if (isDueOnProgress) submitReport();
	});
	state.watchAtoms([connectivity.isOnlineAtom], () => {
		if (state.isOnline && pending) task.suggestRun();
	});
	// Tabs share a device id, so another tab's post replaces this one's queue on the server.
	unsubscribeOnAbort(
		signal,
		platform.instances.onMessage(QUEUE_POSTED_TOPIC, () => {
			acknowledgedQueue = undefined;
		}),
	);
}
