import type {
	AudioOutput,
	AudioOutputEvent,
} from "@cratewell/state/player/audio-output";

export type EmitOutputEvent = (event: AudioOutputEvent) => void;

export function createOutputEvents(): Pick<AudioOutput, "onEvent"> & {
	emitEvent: EmitOutputEvent;
} {
	const listeners = new Set<EmitOutputEvent>();
	return {
		onEvent(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		emitEvent(event) {
			for (const listener of listeners) listener(event);
		},
	};
}
