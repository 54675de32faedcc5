import { unsubscribeOnAbort } from "../store";
import type { AudioOutputEvent } from "./audio-output";
import type { PlayerState } from "./player-state";
import type { Transport } from "./transport";

const PLAYING_TOPIC = "player:playing";

const TRANSPORT_METHODS = {
	play: "play",
	pause: "pause",
	togglePlayback: "togglePlayback",
	next: "skipToNext",
	previous: "skipToPrevious",
} as const;

/** Obeys remote commands and audio interruptions. */
export function connectSystemControls(
	state: PlayerState,
	transport: Transport,
): void {
	let isPausedByInterruption = false;
	state.watchAtoms([state.isPlayingAtom], () => {
		isPausedByInterruption = false;
	});

	function handleEvent(event: AudioOutputEvent): void {
		switch (event.type) {
			case "interruptionBegan":
				if (!state.isPlaying) break;
				transport.pause();
				isPausedByInterruption = true;
				break;
			case "interruptionEnded":
				if (isPausedByInterruption && event.shouldResume)
					transport.play();
				isPausedByInterruption = false;
				break;
			case "remoteCommand":
				// Headphones unplugged during a call must not resume on the speaker.
				if (event.command === "pause") isPausedByInterruption = false;
				transport[TRANSPORT_METHODS[event.command]]();
				break;
			case "remoteSeek":
				transport.seekTo(event.positionMs);
		}
	}
	unsubscribeOnAbort(
		state.context.signal,
		state.dependencies.output.onEvent(handleEvent),
	);
}

/** Pauses this browser tab when another one starts to play. */
export function enforceSinglePlayer(
	state: PlayerState,
	transport: Transport,
): void {
	const { platform, signal } = state.context;
	state.watchAtoms([state.isPlayingAtom], () => {
		if (state.isPlaying)
			platform.instances.broadcastMessage(PLAYING_TOPIC, null);
	});
	unsubscribeOnAbort(
		signal,
		platform.instances.onMessage(PLAYING_TOPIC, () => transport.pause()),
	);
}
