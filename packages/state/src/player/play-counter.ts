import type { PlayerState } from "./player-state";

const PLAY_THRESHOLD_MS = 30_000;
/** A larger step between two progress events is a jump, not playing time. */
const MAX_PROGRESS_STEP_MS = 3_000;

/** Counts a play once 30 s or half of the track has been heard. */
export function countPlays(state: PlayerState): void {
	let lastPositionMs = 0;
	state.onEvents(["trackStarted", "seeked", "restored"], () => {
		lastPositionMs = state.positionMs;
	});
	state.onEvents(["progressed"], () => {
		const { track, positionMs } = state;
		const { playId, heardMs } = state.play;
		const stepMs = positionMs - lastPositionMs;
		lastPositionMs = positionMs;
		if (!track || stepMs <= 0 || stepMs > MAX_PROGRESS_STEP_MS) return;
		state.play = { playId, heardMs: heardMs + stepMs };
		const thresholdMs = Math.min(PLAY_THRESHOLD_MS, track.durationMs / 2);
		if (heardMs < thresholdMs && state.play.heardMs >= thresholdMs)
			state.dependencies.library.editor
				.recordPlay(track.id, playId)
				.catch(state.context.reportError);
	});
}
