import { dequal } from "dequal/lite";
import { type Atom, atom } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";
import { memoizeByKey } from "../library/memoize-by-key";
import type { DownloadIndex } from "./download-index";
import type { DownloadQueue, PauseReason } from "./download-queue";
import type { DownloadRequests, DownloadTarget } from "./download-requests";
import type { PendingIds } from "./pending-ids";

export interface Progress {
	/** `none` also covers a target of which only some tracks were requested. */
	status: "none" | "pending" | "failed" | "downloaded";
	/** The finished share of the requested tracks, from 0 to 1. */
	fraction: number;
}

const NOT_REQUESTED: Progress = { status: "none", fraction: 0 };

/** What screens show of the queue. */
export class DownloadProgress {
	/** The library's requested tracks that are not downloaded yet, in download order. Failed ones are included. */
	readonly pendingIdsAtom: Atom<PendingIds>;
	readonly failuresAtom: Atom<ReadonlyMap<string, unknown>>;
	readonly pauseReasonAtom: Atom<PauseReason | null>;
	/** The finished share of the downloads since the queue was last empty. */
	readonly batchFractionAtom: Atom<number>;
	/** Tells whether a track is downloaded or pending. */
	readonly isRequestedAtom = atom((get) => {
		const downloads = get(this.index.downloads.entriesAtom);
		const pendingIds = get(this.pendingIdsAtom);
		return (trackId: string) =>
			downloads.has(trackId) || pendingIds.has(trackId);
	});
	readonly getTrackAtom = memoizeByKey((trackId: string) =>
		this.createTargetAtom({ trackIds: [trackId] }),
	);
	private readonly index: DownloadIndex;
	private readonly requests: DownloadRequests;
	private readonly queue: DownloadQueue;

	constructor(
		index: DownloadIndex,
		requests: DownloadRequests,
		queue: DownloadQueue,
		pendingIdsAtom: Atom<PendingIds>,
	) {
		this.index = index;
		this.requests = requests;
		this.queue = queue;
		this.pendingIdsAtom = pendingIdsAtom;
		this.failuresAtom = queue.failuresAtom;
		this.pauseReasonAtom = queue.pauseReasonAtom;
		let batchSize = 0;
		this.batchFractionAtom = atom((get) => {
			const pendingCount = get(pendingIdsAtom).size;
			batchSize =
				pendingCount === 0 ? 0 : Math.max(batchSize, pendingCount);
			const finishedCount = Object.values(
				get(queue.fractionsAtom),
			).reduce(
				(sum, fraction) => sum + fraction,
				batchSize - pendingCount,
			);
			return batchSize === 0 ? 0 : finishedCount / batchSize;
		});
	}

	createTargetAtom({ trackIds, listId }: DownloadTarget): Atom<Progress> {
		const targetIds = new Set(trackIds);
		const uniqueIds = [...targetIds];
		// Separate from progressAtom, so that a transfer's progress costs no pass over `trackIds`.
		const tracksAtom = atom((get) => {
			const downloads = get(this.index.downloads.entriesAtom);
			const allPendingIds = get(this.pendingIdsAtom);
			const pendingIds = uniqueIds.filter((id) => allPendingIds.has(id));
			const downloadedIds = uniqueIds.filter((id) => downloads.has(id));
			return { pendingIds, downloadedCount: downloadedIds.length };
		});
		const progressAtom = atom((get): Progress => {
			if (listId && !get(this.requests.listsAtom).has(listId))
				return NOT_REQUESTED;
			const { pendingIds, downloadedCount } = get(tracksAtom);
			const requestedCount = downloadedCount + pendingIds.length;
			const hasEveryTrack =
				requestedCount > 0 && requestedCount === targetIds.size;
			if (!listId && !hasEveryTrack) return NOT_REQUESTED;
			if (pendingIds.length === 0)
				return { status: "downloaded", fraction: 1 };
			const failures = get(this.failuresAtom);
			const finishedCount = Object.entries(get(this.queue.fractionsAtom))
				.filter(
					([id]) =>
						targetIds.has(id) && get(this.pendingIdsAtom).has(id),
				)
				.reduce((sum, [, fraction]) => sum + fraction, downloadedCount);
			return {
				status: pendingIds.every((id) => failures.has(id))
					? "failed"
					: "pending",
				fraction: finishedCount / requestedCount,
			};
		});
		return selectAtom(progressAtom, (progress) => progress, dequal);
	}
}
