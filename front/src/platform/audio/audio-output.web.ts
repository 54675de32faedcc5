import type {
	AudioOutput,
	AudioOutputEvent,
} from "@cratewell/state/player/audio-output";
import { ElementPlayer } from "./element-player";
import {
	connectMediaSession,
	publishMetadata,
	publishPlaybackState,
} from "./media-session";
import { createOutputEvents } from "./output-events";

/** Two audio elements take turns: one plays while the other preloads the next source. */
export function createAudioOutput(): AudioOutput {
	const { onEvent, emitEvent } = createOutputEvents();
	let current = createPlayer();
	let next = createPlayer();
	let volume = 1;
	connectMediaSession(emitEvent);

	function createPlayer(): ElementPlayer {
		const player = new ElementPlayer((event) => {
			if (player === current) handleEvent(event);
		});
		return player;
	}

	function handleEvent(event: AudioOutputEvent): void {
		const nextSource = next.hasFailed ? null : next.source;
		if (event.type !== "ended" || !nextSource || !current.isPlaying) {
			emitEvent(event);
			return;
		}
		output.loadSource(nextSource, 0);
		output.play();
		emitEvent({ ...event, nextSourceId: nextSource.id });
	}

	function publishState(): void {
		const { source, positionMs, isPlaying } = current;
		if (source) publishPlaybackState(source, positionMs, isPlaying);
	}

	const output: AudioOutput = {
		onEvent,
		loadSource(source, positionMs) {
			if (next.source?.id === source.id && !next.hasFailed)
				[current, next] = [next, current];
			else current.loadSource(source);
			next.loadSource(null);
			current.setVolume(volume);
			if (positionMs > 0) current.seekTo(positionMs);
			publishMetadata(source);
			publishState();
		},
		setNextSource: (source) => next.loadSource(source),
		updateSource(source) {
			if (next.source?.id === source.id) next.source = source;
			if (current.source?.id !== source.id) return;
			current.source = source;
			current.setVolume(volume);
			publishMetadata(source);
		},
		play() {
			current.play();
			publishState();
		},
		pause() {
			current.pause();
			publishState();
		},
		seekTo(positionMs) {
			current.seekTo(positionMs);
			publishState();
		},
		setVolume(nextVolume) {
			volume = nextVolume;
			current.setVolume(volume);
		},
		unloadSources() {
			current.loadSource(null);
			next.loadSource(null);
			publishMetadata(null);
		},
	};
	return output;
}
