import { type Atom, atom } from "jotai/vanilla";
import type { Preference } from "../device/preferences";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { reportUnexpectedError } from "../sync/background-task";
import type { PendingIds } from "./pending-ids";
import type { DownloadJob, TrackDownloader } from "./track-downloader";
import { isStorageFullError } from "./transfer-file";

export const WIFI_ONLY_DOWNLOADS: Preference<boolean> = {
	key: "wifiOnlyDownloads",
	defaultValue: false,
};

/** Leaves half of a browser's six connections to playback, sync and covers. */
const MAX_ACTIVE_COUNT = 3;
const PROGRESS_STEP_COUNT = 50;

export type PauseReason = "storageFull" | "offline" | "cellular";

/** Runs the pending downloads in order, a few at a time. */
export class DownloadQueue {
	/** From 0 to 1, for each active download. */
	readonly fractionsAtom = atom<Readonly<Record<string, number>>>({});
	/** The error of each track that ran out of retries or was refused. */
	readonly failuresAtom = atom<ReadonlyMap<string, unknown>>(new Map());
	readonly isStorageFullAtom = atom(false);
	/** Why no download can start. */
	readonly pauseReasonAtom: Atom<PauseReason | null>;
	private readonly context: AccountContext;
	private readonly library: LibraryEngine;
	private readonly downloader: TrackDownloader;
	private readonly pendingIdsAtom: Atom<PendingIds>;
	private readonly isWaitingForWifiAtom: Atom<boolean>;
	private readonly activeJobs = new Map<string, AbortController>();

	constructor(
		context: AccountContext,
		library: LibraryEngine,
		downloader: TrackDownloader,
		pendingIdsAtom: Atom<PendingIds>,
	) {
		const { connectivity, preferences } = context;
		this.context = context;
		this.library = library;
		this.downloader = downloader;
		this.pendingIdsAtom = pendingIdsAtom;
		this.isWaitingForWifiAtom = atom(
			(get) =>
				get(preferences.getAtom(WIFI_ONLY_DOWNLOADS)) &&
				get(connectivity.isCellularAtom),
		);
		this.pauseReasonAtom = atom((get) => {
			if (get(this.isStorageFullAtom)) return "storageFull";
			if (!get(connectivity.isOnlineAtom)) return "offline";
			return get(this.isWaitingForWifiAtom) ? "cellular" : null;
		});
	}

	startQueue(): void {
		const { store, signal } = this.context;
		const inputsAtom = atom((get) => [
			get(this.pendingIdsAtom),
			get(this.failuresAtom),
			get(this.pauseReasonAtom),
			get(this.isWaitingForWifiAtom),
		]);
		const unsubscribe = store.sub(inputsAtom, () => this.updateJobs());
		unsubscribeOnAbort(signal, () => {
			unsubscribe();
			for (const controller of this.activeJobs.values())
				controller.abort();
		});
		this.updateJobs();
	}

	/** Lets the failed downloads, and those that a full disk stopped, run again. */
	clearFailures(): void {
		const { store } = this.context;
		store.set(this.isStorageFullAtom, false);
		if (store.get(this.failuresAtom).size > 0)
			store.set(this.failuresAtom, new Map());
	}

	private updateJobs(): void {
		const { store, signal } = this.context;
		const pendingIds = store.get(this.pendingIdsAtom);
		const failures = store.get(this.failuresAtom);
		// Going offline aborts nothing, because iOS continues its transfers by itself.
		for (const [trackId, controller] of this.activeJobs)
			if (
				!pendingIds.has(trackId) ||
				store.get(this.isWaitingForWifiAtom)
			)
				controller.abort();
		if (signal.aborted || store.get(this.pauseReasonAtom)) return;
		for (const trackId of pendingIds) {
			if (this.activeJobs.size >= MAX_ACTIVE_COUNT) return;
			const track = this.library.getTrack(trackId);
			if (
				track &&
				!this.activeJobs.has(trackId) &&
				!failures.has(trackId)
			)
				this.runJob(track);
		}
	}

	private async runJob(track: DownloadJob["track"]): Promise<void> {
		const { store } = this.context;
		const controller = new AbortController();
		this.activeJobs.set(track.id, controller);
		try {
			await this.downloader.runJob({
				track,
				signal: controller.signal,
				onProgress: (fraction) => this.setFraction(track.id, fraction),
			});
		} catch (error) {
			if (isStorageFullError(error)) {
				store.set(this.isStorageFullAtom, true);
			} else {
				store.set(this.failuresAtom, (failures) =>
					new Map(failures).set(track.id, error),
				);
				reportUnexpectedError(this.context, error);
			}
		}
		this.activeJobs.delete(track.id);
		store.set(
			this.fractionsAtom,
			({ [track.id]: _finished, ...fractions }) => fractions,
		);
		this.updateJobs();
	}

	private setFraction(trackId: string, exactFraction: number): void {
		const fraction =
			Math.floor(exactFraction * PROGRESS_STEP_COUNT) /
			PROGRESS_STEP_COUNT;
		this.context.store.set(this.fractionsAtom, (fractions) =>
			fractions[trackId] === fraction
				? fractions
				: { ...fractions, [trackId]: fraction },
		);
	}
}
