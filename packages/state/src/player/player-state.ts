import type { Track } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import type { ArtworkEngine } from "../artwork/artwork-engine";
import type { LibraryEngine } from "../library/library-engine";
import {
	EMPTY_QUEUE,
	getCurrentEntry,
	type Queue,
	type QueueEntry,
} from "../queue/queue";
import type { AccountContext } from "../session/account-context";
import { type Store, unsubscribeOnAbort } from "../store";
import type { AudioOutput, AudioSource } from "./audio-output";
import type { LocalFiles } from "./local-files";

export interface PlayerDependencies {
	library: LibraryEngine;
	artwork: Pick<ArtworkEngine, "uriResolverAtom">;
	output: AudioOutput;
	localFiles?: LocalFiles;
}

export type ProblemCause =
	| { kind: "unavailableOffline" | "unplayable" }
	/** The server gave no link, for the reason in `message`. */
	| { kind: "refused"; message: string };

/** Why a track did not play. */
export type PlaybackProblem = ProblemCause & { trackId: string };

/** One listen to a track. It survives a restart and a hand-off, so that it is counted once. */
export interface PlayProgress {
	playId: string;
	/** Real playing time, without seeks and buffering. */
	heardMs: number;
}

type LoadStatus = "ready" | "buffering" | "waitingForNetwork";

type PlayerEvent =
	/** The current entry is about to be replaced or repeated. The state still describes it. */
	| "trackLeaving"
	| "trackStarted"
	| "progressed"
	| "seeked"
	| "paused"
	| "resumed"
	| "queueEdited"
	/** The queue of the previous launch has been read. */
	| "restored";

/** The values and events that the parts of the player share. */
export class PlayerState {
	readonly queueAtom = atom(EMPTY_QUEUE);
	readonly isPlayingAtom = atom(false);
	readonly positionMsAtom = atom(0);
	readonly loadStatusAtom = atom<LoadStatus>("ready");
	readonly problemAtom = atom<PlaybackProblem | null>(null);
	readonly sourceAtom = atom<AudioSource | null>(null);
	readonly trackIdAtom = atom(
		(get) => getCurrentEntry(get(this.queueAtom))?.trackId,
	);
	readonly trackAtom = atom((get) => {
		const trackId = get(this.trackIdAtom);
		return trackId
			? get(this.dependencies.library.getTrackAtom(trackId))
			: undefined;
	});
	readonly context: AccountContext;
	readonly store: Store;
	readonly dependencies: PlayerDependencies;
	play: PlayProgress;
	private readonly listeners: [PlayerEvent[], () => void][] = [];

	constructor(context: AccountContext, dependencies: PlayerDependencies) {
		this.context = context;
		this.store = context.store;
		this.dependencies = dependencies;
		this.play = { playId: context.platform.createId(), heardMs: 0 };
	}

	get queue(): Queue {
		return this.store.get(this.queueAtom);
	}

	get track(): Track | undefined {
		return this.store.get(this.trackAtom);
	}

	get isPlaying(): boolean {
		return this.store.get(this.isPlayingAtom);
	}

	get positionMs(): number {
		return this.store.get(this.positionMsAtom);
	}

	get isOnline(): boolean {
		return this.store.get(this.context.connectivity.isOnlineAtom);
	}

	beginPlay({
		playId = this.context.platform.createId(),
		heardMs = 0,
	}: Partial<PlayProgress> = {}): void {
		this.play = { playId, heardMs };
	}

	isDownloaded(trackId: string): boolean {
		const { localFiles } = this.dependencies;
		return localFiles
			? this.store.get(localFiles.downloadedIdsAtom).has(trackId)
			: false;
	}

	readonly isInLibrary = ({ trackId }: QueueEntry): boolean =>
		this.dependencies.library.getTrack(trackId) !== undefined;

	readonly isPlayable = (entry: QueueEntry): boolean =>
		(this.isOnline || this.isDownloaded(entry.trackId)) &&
		this.isInLibrary(entry);

	/** Calls `listener` whenever one of `atoms` changes, until the session ends. */
	watchAtoms(atoms: Atom<unknown>[], listener: () => void): void {
		const combinedAtom = atom((get) => atoms.map((source) => get(source)));
		unsubscribeOnAbort(
			this.context.signal,
			this.store.sub(combinedAtom, listener),
		);
	}

	/** Listeners run in the order in which they were added. */
	onEvents(events: PlayerEvent[], listener: () => void): void {
		this.listeners.push([events, listener]);
	}

	/** A timer that runs on progress events, because phones stop JavaScript timers in the background. */
	onProgressInterval(intervalMs: number, listener: () => void): void {
		let lastRunAtMs = Date.now();
		this.onEvents(["trackStarted", "resumed"], () => {
			lastRunAtMs = Date.now();
		});
		this.onEvents(["progressed"], () => {
			// The absolute value keeps it running after the clock is set back.
			if (Math.abs(Date.now() - lastRunAtMs) < intervalMs) return;
			lastRunAtMs = Date.now();
			listener();
		});
	}

	emitEvent(event: PlayerEvent): void {
		for (const [events, listener] of this.listeners)
			if (events.includes(event)) listener();
	}
}
