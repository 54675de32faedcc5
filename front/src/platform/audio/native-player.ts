import type { AudioSource } from "@cratewell/state/player/audio-output";
import TrackPlayer, {
	type PlaybackProgressUpdatedEvent,
	State,
	type Track,
} from "react-native-track-player";
import type { EmitOutputEvent } from "./output-events";

/** A position this close to the target of a seek shows that the seek took effect. */
const SEEK_TOLERANCE_MS = 1_000;
/** After this many other positions, the player is taken to have missed the target. */
const MAX_STALE_PROGRESS_COUNT = 4;
/** iOS pauses the player up to this long before it announces an interruption. */
const INTERRUPTION_NOTICE_DELAY_MS = 1_000;

function convertToNativeTrack(source: AudioSource) {
	const { artworkUri, ...names } = source.metadata;
	return {
		...names,
		url: source.uri,
		artwork: artworkUri ?? undefined,
		duration: source.durationMs / 1_000,
		// Android's default for this public id is the signed URL.
		mediaId: source.trackId,
		sourceId: source.id,
		gain: source.gain,
	};
}

type NativeTrack = ReturnType<typeof convertToNativeTrack>;

function getNativeQueue(): Promise<NativeTrack[]> {
	return TrackPlayer.getQueue() as Promise<NativeTrack[]>;
}

function removeTracksBefore(index: number): Promise<void> {
	return TrackPlayer.remove([...Array(index).keys()]);
}

/**
 * Drives react-native-track-player, whose queue holds the current source at index 0 and the next
 * one at index 1. Each async method must finish before another starts.
 */
export class NativePlayer {
	private readonly emitEvent: EmitOutputEvent;
	/** Null while a source loads, since native events do not name their track. */
	private current: NativeTrack | null = null;
	private volume = 1;
	private isPlaying = false;
	private systemPauseAtMs = 0;
	private pendingSeek: { positionMs: number; staleCount: number } | null =
		null;

	constructor(emitEvent: EmitOutputEvent) {
		this.emitEvent = emitEvent;
	}

	async loadSource(source: AudioSource, positionMs: number): Promise<void> {
		const track = convertToNativeTrack(source);
		this.current = null;
		try {
			await this.replaceQueue(track, positionMs);
		} catch (error) {
			this.emitEvent({ type: "error", sourceId: source.id });
			throw error;
		}
		this.expectPosition(positionMs);
		await this.setCurrent(track);
		this.handleState((await TrackPlayer.getPlaybackState()).state);
	}

	async setNextSource(source: AudioSource | null): Promise<void> {
		await TrackPlayer.removeUpcomingTracks();
		if (source) await TrackPlayer.add(convertToNativeTrack(source));
	}

	async updateSource(source: AudioSource): Promise<void> {
		const track = convertToNativeTrack(source);
		const queue = await getNativeQueue();
		const index = queue.findIndex(({ sourceId }) => sourceId === source.id);
		if (index === -1) return;
		await TrackPlayer.updateMetadataForTrack(index, track);
		if (this.current?.sourceId === source.id) await this.setCurrent(track);
	}

	play(): Promise<void> {
		this.isPlaying = true;
		return TrackPlayer.play();
	}

	pause(): Promise<void> {
		this.isPlaying = false;
		return TrackPlayer.pause();
	}

	seekTo(positionMs: number): Promise<void> {
		this.expectPosition(positionMs);
		return TrackPlayer.seekTo(positionMs / 1_000);
	}

	setVolume(volume: number): Promise<void> {
		this.volume = volume;
		return TrackPlayer.setVolume(volume * (this.current?.gain ?? 1));
	}

	unloadSources(): Promise<void> {
		this.current = null;
		this.isPlaying = false;
		return TrackPlayer.reset();
	}

	/** Drops progress events until one is near `positionMs`. */
	expectPosition(positionMs: number): void {
		this.pendingSeek = { positionMs, staleCount: 0 };
	}

	wasJustPlaying(): boolean {
		return (
			this.isPlaying ||
			Date.now() - this.systemPauseAtMs < INTERRUPTION_NOTICE_DELAY_MS
		);
	}

	handleProgress({ position, track }: PlaybackProgressUpdatedEvent): void {
		const { current, pendingSeek } = this;
		const positionMs = position * 1_000;
		if (!current || track !== 0) return;
		if (
			pendingSeek &&
			pendingSeek.staleCount < MAX_STALE_PROGRESS_COUNT &&
			Math.abs(positionMs - pendingSeek.positionMs) > SEEK_TOLERANCE_MS
		) {
			pendingSeek.staleCount += 1;
			return;
		}
		this.pendingSeek = null;
		const { sourceId } = current;
		this.emitEvent({ type: "progress", sourceId, positionMs });
	}

	handleState(state: State): void {
		if (!this.current) return;
		const { sourceId } = this.current;
		if (state === State.Buffering)
			this.emitEvent({ type: "buffering", sourceId });
		else if (state === State.Ended)
			this.emitEvent({ type: "ended", sourceId, nextSourceId: null });
		else if (state === State.Error)
			this.emitEvent({ type: "error", sourceId });
	}

	/**
	 * Emits `ended` if the native player has moved to the next source by itself. It makes no native
	 * call, because an error of `track` can be the very next event.
	 */
	handleActiveTrack(track: Track | undefined): void {
		const sourceId = this.current?.sourceId;
		if (!sourceId || !track || track.sourceId === sourceId) return;
		this.current = track as NativeTrack;
		this.pendingSeek = null;
		const nextSourceId = this.current.sourceId;
		this.emitEvent({ type: "ended", sourceId, nextSourceId });
	}

	/** Applies the gain of the source that the native player advanced to, and moves it to index 0. */
	async completeAdvance(): Promise<void> {
		const index = await TrackPlayer.getActiveTrackIndex();
		if (!index) return;
		await this.setVolume(this.volume);
		await removeTracksBefore(index);
	}

	/** Unplugging, another app's audio and a call on iOS all pause the native player without a command. */
	async detectSystemPause(): Promise<void> {
		if (!this.isPlaying || (await TrackPlayer.getPlayWhenReady())) return;
		this.systemPauseAtMs = Date.now();
		this.emitEvent({ type: "interruptionBegan" });
	}

	/** Never empties the queue, which would drop the media controls and iOS's audio session. */
	private async replaceQueue(
		track: NativeTrack,
		positionMs: number,
	): Promise<void> {
		await this.pause();
		const queue = await getNativeQueue();
		const isPreloaded = queue.at(-1)?.sourceId === track.sourceId;
		const index = isPreloaded ? queue.length - 1 : queue.length;
		if (!isPreloaded) await TrackPlayer.add(track);
		await TrackPlayer.skip(index, positionMs / 1_000);
		// On iOS, `skip` plays if the state has not yet changed to paused.
		await TrackPlayer.pause();
		await removeTracksBefore(index);
	}

	/** Always sets the volume, which iOS resets after a playback error. */
	private setCurrent(track: NativeTrack): Promise<void> {
		this.current = track;
		return this.setVolume(this.volume);
	}
}
