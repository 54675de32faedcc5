import {
	findAutoAdvanceIndex,
	findNextIndex,
	findPreviousIndex,
	getCurrentEntry,
	type Queue,
	type QueueEntry,
} from "../queue/queue";
import { unsubscribeOnAbort } from "../store";
import type { AudioOutputEvent } from "./audio-output";
import type { PlayerState, PlayProgress } from "./player-state";
import type { SleepTimer } from "./sleep-timer";
import { SourceLoader } from "./source-loader";
import { StreamRecovery } from "./stream-recovery";

/** Past this position, Previous restarts the track. */
const RESTART_THRESHOLD_MS = 3_000;

interface StartOptions {
	shouldPlay: boolean;
	positionMs?: number;
	/** A play that began on another device. */
	play?: Partial<PlayProgress>;
	/** The source that the output has already advanced to. */
	sourceId?: string | null;
}

/** Plays, pauses, seeks and moves between the entries of the queue. */
export class Transport {
	private readonly state: PlayerState;
	private readonly sleepTimer: SleepTimer;
	private readonly loader: SourceLoader;
	private readonly recovery: StreamRecovery;

	constructor(state: PlayerState, sleepTimer: SleepTimer) {
		this.state = state;
		this.sleepTimer = sleepTimer;
		this.loader = new SourceLoader(
			state,
			sleepTimer.stopsAfterTrackAtom,
			(error) => this.recovery.handleOpenError(error),
		);
		this.recovery = new StreamRecovery(state, this.loader, () =>
			this.pause(),
		);
		const unsubscribe = state.dependencies.output.onEvent((event) =>
			this.handleSourceEvent(event),
		);
		unsubscribeOnAbort(state.context.signal, () => {
			unsubscribe();
			this.loader.unloadSources();
		});
	}

	/** Replaces the queue and starts its current entry. */
	startEntry(
		queue: Queue,
		{ shouldPlay, positionMs = 0, play, sourceId }: StartOptions,
	): void {
		const { state } = this;
		const { store, context } = state;
		// The output is shared with the next account.
		if (context.signal.aborted) return;
		state.emitEvent("trackLeaving");
		state.beginPlay(play);
		store.set(state.positionMsAtom, positionMs);
		store.set(state.queueAtom, queue);
		store.set(state.problemAtom, null);
		store.set(state.isPlayingAtom, shouldPlay && state.track !== undefined);
		if (sourceId) this.loader.adoptSource(sourceId);
		else this.loader.loadCurrent();
		state.emitEvent("trackStarted");
	}

	/** Returns false, and says why, if `entry` cannot play now. */
	checkPlayable(entry: QueueEntry | undefined): boolean {
		const { store, problemAtom, isPlayable, isInLibrary } = this.state;
		if (!entry || !isInLibrary(entry)) return false;
		if (isPlayable(entry)) return true;
		store.set(problemAtom, {
			kind: "unavailableOffline",
			trackId: entry.trackId,
		});
		return false;
	}

	play(): void {
		const { state, loader } = this;
		if (state.context.signal.aborted) return;
		// The lock screen and the car offer Play during a wait for the network.
		if (state.isPlaying) {
			this.recovery.retryConnection();
			return;
		}
		// Offline, a stream that is already loaded still plays what it has buffered.
		if (
			!loader.isLoaded &&
			!this.checkPlayable(getCurrentEntry(state.queue))
		)
			return;
		state.store.set(state.problemAtom, null);
		state.store.set(state.isPlayingAtom, true);
		loader.resumeCurrent();
		state.emitEvent("resumed");
	}

	pause(): void {
		const { state } = this;
		if (!state.isPlaying) return;
		state.dependencies.output.pause();
		state.store.set(state.isPlayingAtom, false);
		state.emitEvent("paused");
	}

	togglePlayback(): void {
		if (this.state.isPlaying) this.pause();
		else this.play();
	}

	seekTo(positionMs: number): void {
		const { state } = this;
		if (!state.track || !Number.isFinite(positionMs)) return;
		state.store.set(
			state.positionMsAtom,
			Math.round(
				Math.min(Math.max(0, positionMs), state.track.durationMs),
			),
		);
		this.loader.seekCurrent();
		state.emitEvent("seeked");
	}

	skipToNext(): void {
		const {
			queue,
			isPlayable,
			isInLibrary,
			isPlaying,
			store,
			problemAtom,
			track,
		} = this.state;
		// A track that failed was not paused by the user, so skipping it plays on.
		const shouldPlay =
			isPlaying || store.get(problemAtom)?.trackId === track?.id;
		const index =
			findNextIndex(queue, isPlayable) ??
			findNextIndex(queue, isInLibrary);
		if (index === null) this.startEntry(queue, { shouldPlay: false });
		else if (this.checkPlayable(queue.entries[index]))
			this.startEntry({ ...queue, index }, { shouldPlay });
	}

	skipToPrevious(): void {
		const { queue, positionMs, isPlayable, isPlaying } = this.state;
		const index =
			positionMs > RESTART_THRESHOLD_MS
				? null
				: findPreviousIndex(queue, isPlayable);
		if (index === null) this.restartTrack();
		else this.startEntry({ ...queue, index }, { shouldPlay: isPlaying });
	}

	private restartTrack(): void {
		this.state.beginPlay();
		this.seekTo(0);
	}

	private handleSourceEvent(event: AudioOutputEvent): void {
		const { state } = this;
		if (
			!(
				"sourceId" in event &&
				this.loader.isCurrentSource(event.sourceId)
			)
		)
			return;
		switch (event.type) {
			case "progress":
				this.updatePosition(Math.round(event.positionMs));
				this.loader.applyRenewedLink();
				break;
			case "buffering":
				state.store.set(state.loadStatusAtom, "buffering");
				break;
			case "ended":
				this.updatePosition(state.track?.durationMs ?? 0);
				this.advanceQueue(event.nextSourceId);
				break;
			case "error":
				this.recovery
					.handleOutputError(event.sourceId)
					.catch(state.context.reportError);
		}
	}

	private updatePosition(positionMs: number): void {
		const { state } = this;
		if (!state.isPlaying || positionMs === state.positionMs) return;
		state.store.set(state.positionMsAtom, positionMs);
		state.store.set(state.loadStatusAtom, "ready");
		state.emitEvent("progressed");
	}

	private advanceQueue(nextSourceId: string | null): void {
		const { state, sleepTimer } = this;
		const { queue, store } = state;
		const wasStreaming = !store.get(state.sourceAtom)?.isLocal;
		const isSleepDue = store.get(sleepTimer.stopsAfterTrackAtom);
		const playableIndex = findAutoAdvanceIndex(queue, state.isPlayable);
		const index = playableIndex ?? findNextIndex(queue, state.isInLibrary);
		// A stream that lost its signal waits for it on the following entry.
		const canContinue =
			playableIndex !== null || (index !== null && wasStreaming);
		const shouldPlay = state.isPlaying && canContinue && !isSleepDue;
		this.startEntry(
			{ ...queue, index: index ?? queue.index },
			{ shouldPlay, sourceId: shouldPlay ? nextSourceId : null },
		);
		if (isSleepDue) sleepTimer.cancelTimer();
		else if (index !== null && !canContinue)
			this.checkPlayable(queue.entries[index]);
	}
}
