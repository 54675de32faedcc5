import type { SeekTable } from "@cratewell/models/stream";
import type { AudioFormat } from "@cratewell/models/track";
import type { Unsubscribe } from "../platform";

/** What the lock screen, the control panel and the car show. */
interface SourceMetadata {
	title: string;
	artist: string;
	album: string;
	artworkUri: string | null;
}

export interface AudioSource {
	/** Unique to one load: a repeat or a renewed link of the same track gets a new id. */
	id: string;
	trackId: string;
	/** A signed URL, or the URI of a downloaded file. It never holds the session token. */
	uri: string;
	isLocal: boolean;
	/** `format`, `sizeBytes` and `seekTable` describe the bytes at `uri`, which may be a converted copy. */
	format: AudioFormat;
	sizeBytes: number;
	seekTable?: SeekTable;
	durationMs: number;
	/** Volume levelling factor from 0 to 1. The output plays at `gain` times its volume. */
	gain: number;
	metadata: SourceMetadata;
}

export type AudioOutputEvent =
	/** At least every 0.5 s while audio plays. Never a position from before the last `seekTo`. */
	| { type: "progress"; sourceId: string; positionMs: number }
	/** Playback is waiting for data. A `progress` event with a new position ends the wait. */
	| { type: "buffering"; sourceId: string }
	/** `nextSourceId` is the source that the output advanced to by itself, or null if it stopped. */
	| { type: "ended"; sourceId: string; nextSourceId: string | null }
	| { type: "error"; sourceId: string }
	| { type: "interruptionBegan" }
	| { type: "interruptionEnded"; shouldResume: boolean }
	/** From the lock screen, a headset, a media key or the car. Unplugging is a `pause`. */
	| {
			type: "remoteCommand";
			command: "play" | "pause" | "togglePlayback" | "next" | "previous";
	  }
	| { type: "remoteSeek"; positionMs: number };

/**
 * Plays audio and shows it in the system's media controls. It holds a current and a next source,
 * and applies no rule of its own. Calls take effect in order; a failure is an `error` event.
 */
export interface AudioOutput {
	onEvent(listener: (event: AudioOutputEvent) => void): Unsubscribe;
	/**
	 * Makes `source` current, paused at `positionMs`, and leaves no next source. `source` may be
	 * the next source, whose buffered data can then be reused.
	 */
	loadSource(source: AudioSource, positionMs: number): void;
	/** Preloads the source to advance to when the current one ends. With null, the output stops there. */
	setNextSource(source: AudioSource | null): void;
	/** Applies a new `gain` or `metadata` to the current or next source that has the same `id`. */
	updateSource(source: AudioSource): void;
	play(): void;
	pause(): void;
	seekTo(positionMs: number): void;
	/** Linear amplitude from 0 to 1. */
	setVolume(volume: number): void;
	/** Stops, drops both sources and clears the system's media controls. */
	unloadSources(): void;
}
