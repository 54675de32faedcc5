import type { AudioSource } from "@cratewell/state/player/audio-output";
import type { EmitOutputEvent } from "./output-events";

/** Plays one source at a time in an audio element. */
export class ElementPlayer {
	source: AudioSource | null = null;
	private readonly element = new Audio();
	private readonly emitEvent: EmitOutputEvent;
	private shouldPlay = false;

	constructor(emitEvent: EmitOutputEvent) {
		const { element } = this;
		this.emitEvent = emitEvent;
		element.preload = "auto";
		document.body.append(element);
		this.addListener("timeupdate", (sourceId) => {
			if (element.paused || element.seeking || element.readyState === 0)
				return;
			emitEvent({
				type: "progress",
				sourceId,
				positionMs: this.positionMs,
			});
		});
		this.addListener("waiting", (sourceId) =>
			emitEvent({ type: "buffering", sourceId }),
		);
		this.addListener("error", (sourceId) =>
			emitEvent({ type: "error", sourceId }),
		);
		this.addListener("ended", (sourceId) =>
			emitEvent({ type: "ended", sourceId, nextSourceId: null }),
		);
		this.addListener("pause", () => this.reportSystemChange());
		this.addListener("play", () => this.reportSystemChange());
	}

	get positionMs(): number {
		return this.element.currentTime * 1_000;
	}

	get isPlaying(): boolean {
		return this.shouldPlay;
	}

	get hasFailed(): boolean {
		return this.element.error !== null;
	}

	/** With null, frees the element's connection and buffer. */
	loadSource(source: AudioSource | null): void {
		this.shouldPlay = false;
		this.source = source;
		if (source) this.element.src = source.uri;
		else this.element.removeAttribute("src");
		this.element.load();
	}

	play(): void {
		this.shouldPlay = true;
		// Other rejections are an interrupted load, or are also reported by the error event.
		this.element.play().catch((error: DOMException) => {
			if (error.name === "NotAllowedError") this.reportSystemChange();
		});
	}

	pause(): void {
		this.shouldPlay = false;
		// Pausing again would cancel the browser's own resume after an interruption.
		if (!this.element.paused) this.element.pause();
	}

	seekTo(positionMs: number): void {
		this.element.currentTime = positionMs / 1_000;
	}

	setVolume(volume: number): void {
		this.element.volume = volume * (this.source?.gain ?? 1);
	}

	private addListener(
		type: keyof HTMLMediaElementEventMap,
		listener: (sourceId: string) => void,
	): void {
		this.element.addEventListener(type, () => {
			if (this.source) listener(this.source.id);
		});
	}

	/** The browser pauses and resumes the element itself for calls and unplugged headphones. */
	private reportSystemChange(): void {
		const { paused, ended } = this.element;
		if (ended || this.hasFailed || paused !== this.shouldPlay) return;
		this.emitEvent({
			type: "remoteCommand",
			command: paused ? "pause" : "play",
		});
	}
}
