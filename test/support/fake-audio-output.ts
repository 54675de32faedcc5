import type {
	AudioOutput,
	AudioOutputEvent,
	AudioSource,
} from "@cratewell/state/player/audio-output";

/** An output that makes no sound. Its position moves only when a test calls `advancePosition`. */
export class FakeAudioOutput implements AudioOutput {
	current: AudioSource | null = null;
	next: AudioSource | null = null;
	isPlaying = false;
	positionMs = 0;
	volume = 1;
	private readonly listeners = new Set<(event: AudioOutputEvent) => void>();

	onEvent(listener: (event: AudioOutputEvent) => void) {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	loadSource(source: AudioSource | null, positionMs: number) {
		this.current = source;
		this.next = null;
		this.isPlaying = false;
		this.positionMs = positionMs;
	}

	setNextSource(source: AudioSource | null) {
		this.next = source;
	}

	updateSource(source: AudioSource) {
		if (source.id === this.current?.id) this.current = source;
		if (source.id === this.next?.id) this.next = source;
	}

	play() {
		this.isPlaying = this.current !== null;
	}

	pause() {
		this.isPlaying = false;
	}

	seekTo(positionMs: number) {
		this.positionMs = positionMs;
	}

	setVolume(volume: number) {
		this.volume = volume;
	}

	unloadSources() {
		this.loadSource(null, 0);
	}

	/** Null while silent. */
	get audibleTitle() {
		return this.isPlaying ? this.current?.metadata.title : null;
	}

	emitEvent(event: AudioOutputEvent) {
		for (const listener of this.listeners) listener(event);
	}

	failCurrentSource() {
		this.isPlaying = false;
		if (this.current)
			this.emitEvent({ type: "error", sourceId: this.current.id });
	}

	/** Plays for `stepMs`, and reports the progress or the end of the source. */
	advancePosition(stepMs: number) {
		const { current, next } = this;
		if (!current || !this.isPlaying) return;
		this.positionMs += stepMs;
		if (this.positionMs < current.durationMs) {
			this.emitEvent({
				type: "progress",
				sourceId: current.id,
				positionMs: this.positionMs,
			});
			return;
		}
		if (next) this.loadSource(next, 0);
		this.isPlaying = next !== null;
		this.emitEvent({
			type: "ended",
			sourceId: current.id,
			nextSourceId: next?.id ?? null,
		});
	}
}
