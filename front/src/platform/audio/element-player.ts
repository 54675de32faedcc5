import type { AudioSource } from "@cratewell/state/player/audio-output";
import { Timeline } from "./gapless/timeline";
import { createTrackReader, type TrackReader } from "./gapless/track-reader";
import type { EmitOutputEvent } from "./output-events";

/** A volume change lands shortly after a join. A larger step than this would be heard as a fault. */
const MAX_JOIN_GAIN_STEP_DB = 3;

/** Plays a source in an audio element: through a gapless timeline where it can, else from its URI. */
export class ElementPlayer {
	source: AudioSource | null = null;
	private readonly element = new Audio();
	private readonly emitEvent: EmitOutputEvent;
	private shouldPlay = false;
	/** Both are null while the element plays the source's URI. */
	private reader: TrackReader | null = null;
	private timeline: Timeline | null = null;
	private next: { source: AudioSource; reader: TrackReader } | null = null;
	private joinTimer?: ReturnType<typeof setTimeout>;

	constructor(emitEvent: EmitOutputEvent) {
		const { element } = this;
		this.emitEvent = emitEvent;
		element.preload = "auto";
		document.body.append(element);
		this.addListener("timeupdate", () => this.reportProgress());
		this.addListener("waiting", (sourceId) =>
			emitEvent({ type: "buffering", sourceId }),
		);
		this.addListener("error", (sourceId) => {
			if (this.timeline) this.fallBackToUri();
			else emitEvent({ type: "error", sourceId });
		});
		// A very short next track can end before any progress is reported in it.
		this.addListener("ended", () => this.checkJoin());
		this.addListener("ended", (sourceId) =>
			emitEvent({ type: "ended", sourceId, nextSourceId: null }),
		);
		this.addListener("pause", () => this.reportSystemChange());
		this.addListener("play", () => this.reportSystemChange());
	}

	get positionMs(): number {
		const startSeconds = this.timeline?.startSeconds ?? 0;
		return Math.max(0, this.element.currentTime - startSeconds) * 1_000;
	}

	get isPlaying(): boolean {
		return this.shouldPlay;
	}

	get hasFailed(): boolean {
		return this.element.error !== null;
	}

	get canPlay(): boolean {
		return this.element.readyState >= HTMLMediaElement.HAVE_FUTURE_DATA;
	}

	/** Calls `listener` each time that `canPlay` becomes true. */
	onCanPlay(listener: () => void): void {
		this.element.addEventListener("canplay", listener);
	}

	/** With null, frees the element's connection and buffer. */
	loadSource(source: AudioSource | null, positionMs = 0): void {
		this.shouldPlay = false;
		this.source = source;
		this.reader = source && createTrackReader(source);
		this.next = null;
		this.attachSource(positionMs);
	}

	/** Continues into the source of `player` without a gap, if the two sources can be joined. */
	joinSourceOf({ source, reader }: ElementPlayer): void {
		const canJoin =
			source &&
			reader &&
			this.source &&
			reader.format === this.reader?.format &&
			Math.abs(20 * Math.log10(source.gain / this.source.gain)) <=
				MAX_JOIN_GAIN_STEP_DB;
		this.next = canJoin ? { source, reader } : null;
		this.timeline?.setNextTrack(this.next?.reader ?? null);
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
		const positionSeconds = positionMs / 1_000;
		if (!this.timeline) this.element.currentTime = positionSeconds;
		else if (!this.timeline.seekInBuffer(positionSeconds))
			this.attachSource(positionMs);
	}

	setVolume(volume: number): void {
		this.element.volume = volume * (this.source?.gain ?? 1);
	}

	private attachSource(positionMs: number): void {
		const { element, source, reader } = this;
		const positionSeconds = positionMs / 1_000;
		this.timeline?.dispose();
		this.timeline = null;
		if (reader) {
			this.timeline = new Timeline(element, reader, positionSeconds, () =>
				this.fallBackToUri(),
			);
			this.timeline.setNextTrack(this.next?.reader ?? null);
		} else if (source) element.src = source.uri;
		else {
			element.removeAttribute("src");
			element.load();
		}
		element.currentTime = positionSeconds;
		if (this.shouldPlay) this.play();
	}

	/** The browser's own demuxer accepts more files. If the link or the network is at fault, it fails too. */
	private fallBackToUri(): void {
		this.reader = null;
		this.attachSource(this.positionMs);
	}

	private reportProgress(): void {
		const { paused, seeking, readyState } = this.element;
		if (paused || seeking || readyState === 0) return;
		this.checkJoin();
		const { source, positionMs } = this;
		if (source)
			this.emitEvent({
				type: "progress",
				sourceId: source.id,
				positionMs,
			});
	}

	private checkJoin(): void {
		const { element, timeline, source, next } = this;
		clearTimeout(this.joinTimer);
		if (!timeline || !source || !next) return;
		const remainingMs =
			(timeline.joinSeconds - element.currentTime) * 1_000;
		if (remainingMs > 0) {
			// The next timeupdate event could be 250 ms late for the title and the gain.
			if (remainingMs < 1_000)
				this.joinTimer = setTimeout(
					() => this.reportProgress(),
					remainingMs,
				);
			return;
		}
		timeline.advanceTrack();
		this.source = next.source;
		this.reader = next.reader;
		this.next = null;
		this.emitEvent({
			type: "ended",
			sourceId: source.id,
			nextSourceId: next.source.id,
		});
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
