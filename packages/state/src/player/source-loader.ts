import type { Track } from "@cratewell/models/track";
import { dequal } from "dequal/lite";
import type { Atom } from "jotai/vanilla";
import { findAutoAdvanceIndex, findNextIndex } from "../queue/queue";
import { reportUnexpectedError } from "../sync/background-task";
import type { AudioOutput } from "./audio-output";
import type { PlayerState } from "./player-state";
import { type SourceHandle, SourceResolver } from "./source-resolver";
import { SourceSlot } from "./source-slot";

/** A link that is playing is replaced this long before it expires. */
const RENEWAL_MARGIN_MS = 60_000;
const LINK_CHECK_INTERVAL_MS = 10_000;

/** Keeps the output's current and next sources in step with the queue, and their links valid. */
export class SourceLoader {
	private readonly state: PlayerState;
	private readonly output: AudioOutput;
	private readonly resolver: SourceResolver;
	private readonly stopsAfterTrackAtom: Atom<boolean>;
	private readonly onOpenError: (error: unknown) => void;
	private readonly current = new SourceSlot();
	private readonly next = new SourceSlot();
	/** A new link for the current track. */
	private readonly renewal = new SourceSlot();

	constructor(
		state: PlayerState,
		stopsAfterTrackAtom: Atom<boolean>,
		onOpenError: (error: unknown) => void,
	) {
		const { localFiles, output } = state.dependencies;
		this.state = state;
		this.output = output;
		this.resolver = new SourceResolver(state);
		this.stopsAfterTrackAtom = stopsAfterTrackAtom;
		this.onOpenError = onOpenError;
		state.watchAtoms(
			[
				stopsAfterTrackAtom,
				state.context.connectivity.isOnlineAtom,
				this.resolver.preferredCopyAtom,
				...(localFiles ? [localFiles.downloadedIdsAtom] : []),
			],
			() => this.prepareNext(),
		);
		state.watchAtoms(this.resolver.descriptionAtoms, () => {
			this.updateDescription(this.current.handle);
			this.updateDescription(this.next.handle);
		});
		state.onEvents(["queueEdited"], () => this.prepareNext());
		state.onProgressInterval(LINK_CHECK_INTERVAL_MS, () =>
			this.renewLinks(),
		);
	}

	get isLoaded(): boolean {
		return this.current.handle !== undefined;
	}

	isCurrentSource(sourceId: string): boolean {
		return this.current.handle?.source.id === sourceId;
	}

	/** Loads the current entry at the state's position. `mustStream` bypasses a download. */
	loadCurrent({ mustStream = false } = {}): void {
		const { state, resolver } = this;
		const { track } = state;
		if (!track) {
			this.unloadSources();
			return;
		}
		const prepared = mustStream
			? undefined
			: this.takePreparedSource(track);
		if (prepared) {
			this.replaceCurrent(prepared);
			return;
		}
		this.suspendOutput();
		state.store.set(state.loadStatusAtom, "buffering");
		this.current.awaitHandle(
			track.id,
			mustStream
				? resolver.openStream(track)
				: resolver.openSource(track),
			{
				onOpen: (handle) => this.startSource(handle),
				onError: (error) => {
					this.current.releaseHandle();
					this.onOpenError(error);
				},
			},
		);
	}

	/** Plays the current source, after opening it if it is missing or outdated. */
	resumeCurrent(): void {
		const { handle, trackId } = this.current;
		if (!trackId || (handle && this.resolver.isOutdated(handle)))
			this.loadCurrent();
		else if (handle) this.output.play();
	}

	seekCurrent(): void {
		if (this.current.handle) this.output.seekTo(this.state.positionMs);
	}

	/** Follows the output to the source that it advanced to, or loads the current entry if that is another. */
	adoptSource(sourceId: string): void {
		const { state, next } = this;
		const isExpected =
			next.handle?.source.id === sourceId &&
			next.trackId === state.track?.id;
		const handle = isExpected ? next.takeHandle() : undefined;
		if (!handle) {
			this.loadCurrent();
			return;
		}
		this.current.setHandle(handle);
		this.publishSource(handle);
	}

	/** Switches to a renewed link. Call it on a progress event, when the position is exact. */
	applyRenewedLink(): void {
		const handle = this.renewal.handle && this.renewal.takeHandle();
		if (handle) this.replaceCurrent(handle);
	}

	/** Silences the output and ignores its events until the next load. The media controls stay. */
	suspendOutput(): void {
		this.output.pause();
		for (const slot of [this.current, this.next, this.renewal])
			slot.releaseHandle();
	}

	unloadSources(): void {
		this.suspendOutput();
		this.output.unloadSources();
		this.state.store.set(this.state.sourceAtom, null);
	}

	private takePreparedSource(track: Track): SourceHandle | undefined {
		const { handle, trackId } = this.next;
		const isUsable =
			handle && trackId === track.id && !this.resolver.isOutdated(handle);
		return isUsable ? this.next.takeHandle() : undefined;
	}

	private replaceCurrent(handle: SourceHandle): void {
		this.current.setHandle(handle);
		this.startSource(handle);
	}

	private startSource(handle: SourceHandle): void {
		const { state, output } = this;
		state.store.set(state.loadStatusAtom, "buffering");
		output.loadSource(handle.source, state.positionMs);
		if (state.isPlaying) output.play();
		this.publishSource(handle);
	}

	private publishSource({ source }: SourceHandle): void {
		this.state.store.set(this.state.sourceAtom, source);
		this.next.releaseHandle();
		this.renewal.releaseHandle();
		this.prepareNext();
	}

	private findNextTrack(): Track | undefined {
		const { queue, store, isPlayable, dependencies } = this.state;
		if (store.get(this.stopsAfterTrackAtom)) return undefined;
		const index =
			findAutoAdvanceIndex(queue, isPlayable) ??
			this.findPreloadedIndex();
		const entry = index === null ? undefined : queue.entries[index];
		return entry && dependencies.library.getTrack(entry.trackId);
	}

	/** A stream that loses its signal keeps the preloaded one after it, whose buffer can outlast the outage. */
	private findPreloadedIndex(): number | null {
		const { current, next, state } = this;
		if (current.handle?.source.isLocal || !next.handle) return null;
		const index = findNextIndex(state.queue, state.isInLibrary);
		const isPreloaded =
			index !== null &&
			state.queue.entries[index]?.trackId === next.trackId;
		return isPreloaded ? index : null;
	}

	private prepareNext(): void {
		const { next, output, resolver } = this;
		if (!this.current.handle) return;
		const track = this.findNextTrack();
		const isOutdated = next.handle && resolver.isOutdated(next.handle);
		if (track?.id === next.trackId && !isOutdated) return;
		if (next.handle) output.setNextSource(null);
		if (!track) {
			next.releaseHandle();
			return;
		}
		next.awaitHandle(track.id, resolver.openSource(track), {
			onOpen: ({ source }) => output.setNextSource(source),
			// The track is opened again when its turn comes, and a failure is shown then.
			onError: (error) =>
				reportUnexpectedError(this.state.context, error),
		});
	}

	private renewLinks(): void {
		const { state, resolver, renewal } = this;
		const { handle } = this.current;
		this.prepareNext();
		if (!handle || !state.track || !state.isOnline || renewal.trackId)
			return;
		if (resolver.getLifetimeMs(handle) > RENEWAL_MARGIN_MS) return;
		renewal.awaitHandle(state.track.id, resolver.openSource(state.track), {
			onError(error) {
				renewal.releaseHandle();
				reportUnexpectedError(state.context, error);
			},
		});
	}

	private updateDescription(handle: SourceHandle | undefined): void {
		const { library } = this.state.dependencies;
		const track = handle && library.getTrack(handle.source.trackId);
		if (!handle || !track) return;
		const source = {
			...handle.source,
			...this.resolver.describeTrack(track),
		};
		if (dequal(source, handle.source)) return;
		handle.source = source;
		this.output.updateSource(source);
	}
}
