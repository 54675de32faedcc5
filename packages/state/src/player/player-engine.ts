import { ApiError } from "@cratewell/api/api-error";
import { LIMITS } from "@cratewell/models/limits";
import type { Track } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import * as queues from "../queue/queue";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort, waitForAtom } from "../store";
import type { AudioSource } from "./audio-output";
import { Continuity } from "./continuity";
import { countPlays } from "./play-counter";
import {
	type PlaybackProblem,
	type PlayerDependencies,
	PlayerState,
} from "./player-state";
import { persistQueue, restoreQueue } from "./queue-storage";
import { createResumeOfferAtom, saveResumePositions } from "./resume-positions";
import { SleepTimer } from "./sleep-timer";
import { reportPlaybackState } from "./state-reporter";
import { connectSystemControls, enforceSinglePlayer } from "./system-controls";
import { Transport } from "./transport";
import { Volume } from "./volume";

type PlayerStatus = "paused" | "playing" | "buffering" | "waitingForNetwork";

function assertQueueLength(entryCount: number): void {
	if (entryCount > LIMITS.entriesPerList)
		throw new ApiError(
			"limit_exceeded",
			`The queue holds at most ${LIMITS.entriesPerList.toLocaleString("en")} songs`,
		);
}

/** One account's player. Screens, the lock screen and the car all drive this object. */
export class PlayerEngine {
	/** True once the library and the queue of the previous launch have been read. */
	readonly isRestoredAtom: Atom<boolean>;
	readonly queueAtom: Atom<queues.Queue>;
	readonly currentTrackAtom: Atom<Track | undefined>;
	/** The user's intent: it stays true while the audio is loading. */
	readonly isPlayingAtom: Atom<boolean>;
	readonly statusAtom: Atom<PlayerStatus>;
	/** Changes a few times a second while playing. */
	readonly positionMsAtom: Atom<number>;
	/** The source that was loaded last, which tells the format being heard. */
	readonly sourceAtom: Atom<AudioSource | null>;
	/** A new object each time a track fails to play. Cleared when playback starts. */
	readonly problemAtom: Atom<PlaybackProblem | null>;
	/** The position from which the current long recording can be resumed. */
	readonly resumeOfferMsAtom: Atom<number | null>;
	readonly sleepTimer: SleepTimer;
	readonly continuity: Continuity;
	readonly volume: Volume;
	private readonly state: PlayerState;
	private readonly transport: Transport;

	constructor(context: AccountContext, dependencies: PlayerDependencies) {
		const state = new PlayerState(context, dependencies);
		this.state = state;
		this.queueAtom = state.queueAtom;
		this.currentTrackAtom = state.trackAtom;
		this.isPlayingAtom = state.isPlayingAtom;
		this.statusAtom = atom((get) => {
			if (!get(state.isPlayingAtom)) return "paused";
			const loadStatus = get(state.loadStatusAtom);
			return loadStatus === "ready" ? "playing" : loadStatus;
		});
		this.positionMsAtom = state.positionMsAtom;
		this.sourceAtom = state.sourceAtom;
		this.problemAtom = state.problemAtom;
		this.resumeOfferMsAtom = createResumeOfferAtom(state);

		// First, so that every other listener sees the heard time of the same progress event.
		countPlays(state);
		this.sleepTimer = new SleepTimer(state, () => this.pause());
		this.volume = new Volume(state, this.sleepTimer.fadeLevelAtom);
		this.transport = new Transport(state, this.sleepTimer);
		this.continuity = new Continuity(state, this.transport);
		saveResumePositions(state);
		persistQueue(state);
		reportPlaybackState(state);
		connectSystemControls(state, this.transport);
		enforceSinglePlayer(state, this.transport);
		unsubscribeOnAbort(
			context.signal,
			dependencies.library.onTracksRemoved((trackIds) => {
				const removedIds = new Set(trackIds);
				this.removeEntries(({ trackId }) => removedIds.has(trackId));
			}),
		);
		// The library drops a track before it reports the deletion, and a resync reports none.
		state.watchAtoms([state.trackAtom], () => {
			if (!state.track)
				this.removeEntries((entry) => !state.isInLibrary(entry));
		});
		const isRestoredAtom = atom(false);
		this.isRestoredAtom = isRestoredAtom;
		restoreQueue(state)
			.catch(context.reportError)
			.then(() => context.store.set(isRestoredAtom, true));
	}

	waitUntilRestored(): Promise<void> {
		const { store, signal } = this.state.context;
		return waitForAtom(store, this.isRestoredAtom, signal);
	}

	/** Replaces the queue and plays from `startIndex`, or else from the first track that is available. */
	playTracks(trackIds: readonly string[], startIndex?: number): void {
		this.playQueue(
			queues.replaceEntries(this.state.queue, trackIds, false),
			startIndex,
		);
	}

	/** Replaces the queue and plays it shuffled, from a random track. */
	shuffleTracks(trackIds: readonly string[]): void {
		this.playQueue(queues.replaceEntries(this.state.queue, trackIds, true));
	}

	/** Never starts playback. Throws an ApiError of code `limit_exceeded` if the queue would be too long. */
	enqueueTracks(
		trackIds: readonly string[],
		placement: "next" | "last",
	): void {
		const { queue } = this.state;
		assertQueueLength(queue.entries.length + trackIds.length);
		this.editQueue(queues.addTracks(queue, trackIds, placement));
	}

	play(): void {
		this.transport.play();
	}

	pause(): void {
		this.transport.pause();
	}

	togglePlayback(): void {
		this.transport.togglePlayback();
	}

	skipToNext(): void {
		this.transport.skipToNext();
	}

	skipToPrevious(): void {
		this.transport.skipToPrevious();
	}

	seekTo(positionMs: number): void {
		this.transport.seekTo(positionMs);
	}

	playFrom(positionMs: number): void {
		this.transport.seekTo(positionMs);
		this.transport.play();
	}

	seekBy(offsetMs: number): void {
		this.transport.seekTo(this.state.positionMs + offsetMs);
	}

	toggleShuffle(): void {
		this.editQueue(queues.toggleShuffle(this.state.queue));
	}

	/** Off, then all, then one. */
	cycleRepeat(): void {
		this.editQueue(queues.cycleRepeat(this.state.queue));
	}

	jumpToEntry(entryId: number): void {
		const { queue } = this.state;
		this.playQueue(
			queue,
			queue.entries.findIndex(({ id }) => id === entryId),
		);
	}

	moveEntry(entryId: number, toIndex: number): void {
		this.editQueue(queues.moveEntry(this.state.queue, entryId, toIndex));
	}

	removeEntry(entryId: number): void {
		this.removeEntries(({ id }) => id === entryId);
	}

	clearUpcoming(): void {
		this.editQueue(queues.clearUpcoming(this.state.queue));
	}

	private playQueue(queue: queues.Queue, startIndex?: number): void {
		const { entries } = queue;
		assertQueueLength(entries.length);
		const index =
			startIndex ?? Math.max(0, entries.findIndex(this.state.isPlayable));
		if (this.transport.checkPlayable(entries[index]))
			this.transport.startEntry(
				{ ...queue, index },
				{ shouldPlay: true },
			);
	}

	private editQueue(queue: queues.Queue): void {
		if (queue === this.state.queue) return;
		this.state.store.set(this.state.queueAtom, queue);
		this.state.emitEvent("queueEdited");
	}

	/** Removing the current entry advances like Next. */
	private removeEntries(
		isRemoved: (entry: queues.QueueEntry) => boolean,
	): void {
		const { queue, isPlaying, isPlayable } = this.state;
		const currentEntry = queues.getCurrentEntry(queue);
		if (!currentEntry || !isRemoved(currentEntry)) {
			this.editQueue(queues.removeEntries(queue, isRemoved));
			return;
		}
		const index = queues.findNextIndex(
			queue,
			(entry) => !isRemoved(entry) && isPlayable(entry),
		);
		this.transport.startEntry(
			queues.removeEntries(
				{ ...queue, index: index ?? queue.index },
				isRemoved,
			),
			{ shouldPlay: isPlaying && index !== null },
		);
	}
}
