import type { AudioOutput } from "@cratewell/state/player/audio-output";
import TrackPlayer, { Event } from "react-native-track-player";
import { reportError } from "~/diagnostics/report-error";
import { NativePlayer } from "./native-player";
import { createOutputEvents } from "./output-events";
import {
	forwardInterruptions,
	forwardRemoteCommands,
	startPlaybackService,
} from "./playback-service";

export function createAudioOutput(): AudioOutput {
	const { onEvent, emitEvent } = createOutputEvents();
	const player = new NativePlayer(emitEvent);
	let lastTask = startPlaybackService().catch(reportError);

	/** The native queue is addressed by index, so tasks must not overlap. */
	function enqueueTask(task: () => Promise<void>): void {
		lastTask = lastTask.then(task).catch(reportError);
	}

	forwardRemoteCommands(emitEvent);
	forwardInterruptions(emitEvent, () => player.wasJustPlaying());
	TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, (event) =>
		player.handleProgress(event),
	);
	TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) =>
		player.handleState(state),
	);
	TrackPlayer.addEventListener(
		Event.PlaybackActiveTrackChanged,
		({ track }) => {
			// Enqueued first, to run before the calls with which the engine answers `ended`.
			enqueueTask(() => player.completeAdvance());
			player.handleActiveTrack(track);
		},
	);
	TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, () =>
		enqueueTask(() => player.detectSystemPause()),
	);

	return {
		onEvent,
		loadSource: (source, positionMs) =>
			enqueueTask(() => player.loadSource(source, positionMs)),
		setNextSource: (source) =>
			enqueueTask(() => player.setNextSource(source)),
		updateSource: (source) =>
			enqueueTask(() => player.updateSource(source)),
		play: () => enqueueTask(() => player.play()),
		pause: () => enqueueTask(() => player.pause()),
		seekTo(positionMs) {
			player.expectPosition(positionMs);
			enqueueTask(() => player.seekTo(positionMs));
		},
		setVolume: (volume) => enqueueTask(() => player.setVolume(volume)),
		unloadSources: () => enqueueTask(() => player.unloadSources()),
	};
}
