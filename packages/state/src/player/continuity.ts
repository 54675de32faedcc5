import type { PlaybackState } from "@cratewell/models/playback";
import type { Track } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import { getCurrentEntry, removeEntries, replaceEntries } from "../queue/queue";
import { deserializeQueue } from "../queue/queue-snapshot";
import { unsubscribeOnAbort } from "../store";
import { reportUnexpectedError } from "../sync/background-task";
import type { PlayerState } from "./player-state";
import { REPORT_INTERVAL_MS } from "./state-reporter";
import type { Transport } from "./transport";

const MAX_OFFER_AGE_MS = 24 * 60 * 60_000;
/** Server time of this device's last playback or dismissal. Earlier states are not offered. */
const CUTOFF_KEY = "player:continueCutoffMs";

interface ContinueOffer
	extends Pick<PlaybackState, "positionMs" | "deviceName"> {
	track: Track;
}

/** Offers to continue what another device was playing. */
export class Continuity {
	readonly offerAtom: Atom<ContinueOffer | null>;
	private readonly remoteStateAtom = atom<PlaybackState | null>(null);
	private readonly state: PlayerState;
	private readonly transport: Transport;

	constructor(state: PlayerState, transport: Transport) {
		const { context, dependencies } = state;
		this.state = state;
		this.transport = transport;
		this.offerAtom = atom((get) => {
			const remoteState = get(this.remoteStateAtom);
			if (!remoteState || get(state.isPlayingAtom)) return null;
			const { trackId, positionMs, deviceName } = remoteState;
			const track = get(dependencies.library.getTrackAtom(trackId));
			return track ? { track, positionMs, deviceName } : null;
		});
		state.watchAtoms([state.isPlayingAtom], () => this.dismissOffer());
		state.onProgressInterval(REPORT_INTERVAL_MS, () => this.dismissOffer());
		state.watchAtoms([context.connectivity.isOnlineAtom], () => {
			if (state.isOnline) this.refreshOffer();
		});
		unsubscribeOnAbort(
			context.signal,
			context.platform.onForeground(() => this.refreshOffer()),
		);
		this.refreshOffer();
	}

	/** Restores the other device's queue, shuffle and repeat, and plays from its position. Returns false if it cannot. */
	acceptOffer(): boolean {
		const { store, isInLibrary } = this.state;
		const remoteState = store.get(this.remoteStateAtom);
		if (!remoteState) return false;
		const { trackId, positionMs, playId, heardMs } = remoteState;
		const remoteQueue = removeEntries(
			deserializeQueue(remoteState),
			(entry) => !isInLibrary(entry),
		);
		// The server does not check that queueIndex points at trackId.
		const queue =
			getCurrentEntry(remoteQueue)?.trackId === trackId
				? remoteQueue
				: replaceEntries(remoteQueue, [trackId], false);
		if (!this.transport.checkPlayable(getCurrentEntry(queue))) return false;
		this.transport.startEntry(queue, {
			shouldPlay: true,
			positionMs,
			play: {
				playId: playId ?? undefined,
				heardMs: heardMs ?? positionMs,
			},
		});
		return true;
	}

	dismissOffer(): void {
		const { clock, storage, store, reportError } = this.state.context;
		store.set(this.remoteStateAtom, null);
		storage
			.writeEntries([[CUTOFF_KEY, clock.getTimeMs()]])
			.catch(reportError);
	}

	/** Asks the server for the newest state of another device. Never rejects. */
	async refreshOffer(): Promise<void> {
		const { context } = this.state;
		try {
			const remoteState =
				await context.api.playback.getOtherDeviceState();
			const cutoffMs = Math.max(
				(await context.storage.readValue<number>(CUTOFF_KEY)) ?? 0,
				context.clock.getTimeMs() - MAX_OFFER_AGE_MS,
			);
			const isRecent =
				remoteState && Date.parse(remoteState.updatedAt) > cutoffMs;
			context.store.set(
				this.remoteStateAtom,
				isRecent ? remoteState : null,
			);
		} catch (error) {
			reportUnexpectedError(context, error);
		}
	}
}
