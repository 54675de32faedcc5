import type {
	AudioOutput,
	AudioOutputEvent,
	AudioSource,
} from "@cratewell/state/player/audio-output";
import { ElementPlayer } from "./element-player";
import {
	connectMediaSession,
	publishMetadata,
	publishPlaybackState,
} from "./media-session";
import { createOutputEvents } from "./output-events";

/**
 * Two audio elements take turns: one plays while the other preloads the next source. Where two
 * sources can be joined without a gap, the playing element continues, and the other serves only a skip.
 */
export function createAudioOutput(): AudioOutput {
	const { onEvent, emitEvent } = createOutputEvents();
	let current = createPlayer();
	let next = createPlayer();
	/** The next source, until the current one can play. Loading it sooner would delay the first sound. */
	let deferredSource: AudioSource | null = null;
	let volume = 1;
	connectMediaSession(emitEvent);

	function createPlayer(): ElementPlayer {
		const player = new ElementPlayer((event) => {
			if (player === current) handleEvent(event);
		});
		player.onCanPlay(() => {
			if (player === current && deferredSource)
				loadNextSource(deferredSource);
		});
		return player;
	}

	function loadNextSource(source: AudioSource | null): void {
		deferredSource = null;
		next.loadSource(source);
		current.joinSourceOf(next);
	}

	function handleEvent(event: AudioOutputEvent): void {
		if (event.type !== "ended") emitEvent(event);
		else if (event.nextSourceId) {
			activateCurrent();
			emitEvent(event);
		} else emitEvent({ ...event, nextSourceId: switchElements() });
	}

	/** Returns the id of the source that now plays, or null if playback stops. */
	function switchElements(): string | null {
		const { source } = next;
		if (!source || next.hasFailed || !current.isPlaying) return null;
		output.loadSource(source, 0);
		output.play();
		return source.id;
	}

	function activateCurrent(): void {
		loadNextSource(null);
		current.setVolume(volume);
		publishMetadata(current.source);
		publishState();
	}

	function publishState(): void {
		const { source, positionMs, isPlaying } = current;
		if (source) publishPlaybackState(source, positionMs, isPlaying);
	}

	const output: AudioOutput = {
		onEvent,
		loadSource(source, positionMs) {
			if (next.source?.id === source.id && !next.hasFailed) {
				[current, next] = [next, current];
				if (positionMs > 0) current.seekTo(positionMs);
			} else current.loadSource(source, positionMs);
			activateCurrent();
		},
		setNextSource(source) {
			loadNextSource(current.canPlay ? source : null);
			if (!current.canPlay) deferredSource = source;
		},
		updateSource(source) {
			if (deferredSource?.id === source.id) deferredSource = source;
			if (next.source?.id === source.id) next.source = source;
			if (current.source?.id === source.id) {
				current.source = source;
				current.setVolume(volume);
				publishMetadata(source);
			}
			current.joinSourceOf(next);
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
			loadNextSource(null);
			publishMetadata(null);
		},
	};
	return output;
}
