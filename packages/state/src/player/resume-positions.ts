import type { Track } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import type { PlayerState } from "./player-state";

const LONG_RECORDING_MS = 20 * 60_000;
/** Within this of the start nothing is saved, and within this of the end the recording is finished. */
const EDGE_MARGIN_MS = 30_000;
const SAVE_INTERVAL_MS = 60_000;

function isLongRecording(track: Track): boolean {
	return track.durationMs > LONG_RECORDING_MS;
}

/** Stores the position of a long recording on its track, which syncs to every device. */
export function saveResumePositions(state: PlayerState): void {
	function savePosition(): void {
		const { track, positionMs } = state;
		if (!track || !isLongRecording(track) || positionMs < EDGE_MARGIN_MS)
			return;
		const resumePositionMs =
			positionMs < track.durationMs - EDGE_MARGIN_MS ? positionMs : null;
		if (resumePositionMs === track.resumePositionMs) return;
		state.dependencies.library.editor
			.editTracks([track.id], { resumePositionMs })
			.catch(state.context.reportError);
	}
	state.onEvents(["paused", "seeked"], () => {
		if (!state.isPlaying) savePosition();
	});
	// A paused position is already saved, and another device may have moved on from it.
	state.onEvents(["trackLeaving"], () => {
		if (state.isPlaying) savePosition();
	});
	state.onProgressInterval(SAVE_INTERVAL_MS, savePosition);
}

/** The saved position of the current track, for as long as playback is near its start. */
export function createResumeOfferAtom(state: PlayerState): Atom<number | null> {
	return atom((get) => {
		const track = get(state.trackAtom);
		if (!track || !isLongRecording(track)) return null;
		return get(state.positionMsAtom) < EDGE_MARGIN_MS
			? track.resumePositionMs
			: null;
	});
}
