import { type Atom, atom } from "jotai/vanilla";
import type { ArtworkUriResolver } from "../artwork/artwork-engine";
import type { LibraryEngine } from "../library/library-engine";
import type { LocalFile, LocalFiles } from "../player/local-files";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort, waitForDelay } from "../store";
import { reportUnexpectedError } from "../sync/background-task";
import { createCoverResolverAtom } from "./cover-resolver";
import { type Download, DownloadIndex } from "./download-index";
import { DownloadLists } from "./download-lists";
import { DownloadProgress } from "./download-progress";
import { DownloadQueue } from "./download-queue";
import { DownloadRequests, type DownloadTarget } from "./download-requests";
import type { DownloadDirectory } from "./download-storage";
import { LocalCovers } from "./local-covers";
import { createIsOfflineAtom } from "./offline-mode";
import { createPendingIdsAtom } from "./pending-ids";
import { StorageAlert } from "./storage-alert";
import type { MapView } from "./stored-map";
import { TrackDownloader } from "./track-downloader";

/** Comparing the files with the records takes a pass over both, which must not compete with the launch. */
const FILE_CHECK_DELAY_MS = 2_000;

/** One account's downloads. It works through the user's requests until `context.signal` aborts. */
export class DownloadEngine implements LocalFiles {
	/** Whole, verified files by track id. A track may be missing from the library. */
	readonly downloadedIdsAtom: Atom<MapView<Download>>;
	readonly isLoadedAtom = atom(false);
	/** The number of downloads that this instance found deleted by the system. Reset it once the user has been told. */
	readonly evictedCountAtom = atom(0);
	/** Unlike `Connectivity.isOnlineAtom`, it ignores a single failed request. */
	readonly isOfflineAtom: Atom<boolean>;
	/** The only tracks that can play while the device is offline. Null while it is online. */
	readonly offlineDownloadsAtom: Atom<MapView<Download> | null>;
	readonly coverUriResolverAtom: Atom<ArtworkUriResolver>;
	readonly lists: DownloadLists;
	readonly progress: DownloadProgress;
	readonly storageAlert: StorageAlert;
	private readonly context: AccountContext;
	private readonly library: LibraryEngine;
	private readonly index: DownloadIndex;
	private readonly requests: DownloadRequests;
	private readonly covers: LocalCovers;
	private readonly queue: DownloadQueue;
	private readonly loading: Promise<unknown>;

	constructor(
		context: AccountContext,
		library: LibraryEngine,
		directory: DownloadDirectory,
	) {
		const index = new DownloadIndex(context, directory);
		const requests = new DownloadRequests(context, library);
		const pendingIdsAtom = createPendingIdsAtom(
			context.store,
			library,
			index,
			requests,
		);
		this.context = context;
		this.library = library;
		this.index = index;
		this.requests = requests;
		this.covers = new LocalCovers(context, library, index, pendingIdsAtom);
		const downloader = new TrackDownloader(
			context,
			library,
			index,
			this.covers,
		);
		this.queue = new DownloadQueue(
			context,
			library,
			downloader,
			pendingIdsAtom,
		);
		this.progress = new DownloadProgress(
			index,
			requests,
			this.queue,
			pendingIdsAtom,
		);
		this.storageAlert = new StorageAlert(context, this.progress);
		this.downloadedIdsAtom = index.downloads.entriesAtom;
		this.lists = new DownloadLists(library, index);
		this.coverUriResolverAtom = createCoverResolverAtom(context, index);
		this.isOfflineAtom = createIsOfflineAtom(context);
		this.offlineDownloadsAtom = atom((get) =>
			get(this.isOfflineAtom) ? get(this.downloadedIdsAtom) : null,
		);
		this.loading = Promise.all([
			index.loadRecords(),
			requests.waitUntilLoaded(),
			library.waitUntilLoaded(),
		]);
		this.runInBackground(this.startEngine());
	}

	async waitUntilLoaded(): Promise<void> {
		await this.loading;
	}

	/** Resolves once the request is stored. The files follow when the network allows. */
	async requestDownload(target: DownloadTarget): Promise<void> {
		await this.requests.addTarget(target);
		await this.retryDownloads();
	}

	/** Restarts the failed downloads, and those that a full disk stopped. */
	async retryDownloads(): Promise<void> {
		this.queue.clearFailures();
		await this.storageAlert.setWasShown(false);
	}

	/** Withdraws the request, and keeps the tracks that have finished. */
	async cancelDownload({ trackIds, listId }: DownloadTarget): Promise<void> {
		const downloads = this.index.downloads.entries;
		await this.requests.removeTarget({
			listId,
			trackIds: trackIds.filter((id) => !downloads.has(id)),
		});
		await this.deleteUnrequestedTracks([]);
	}

	/** Also stops following the lists that are not whole yet. */
	async cancelPendingDownloads(): Promise<void> {
		const { store } = this.context;
		const pendingIds = new Set(store.get(this.progress.pendingIdsAtom));
		for (const [listId, trackIds] of store.get(this.requests.listsAtom))
			if (trackIds.some((id) => pendingIds.has(id)))
				await this.requests.removeTarget({ listId, trackIds: [] });
		await this.cancelDownload({ trackIds: [...pendingIds] });
	}

	/** Removing a list keeps the tracks that were downloaded another way too. */
	async removeDownload(target: DownloadTarget): Promise<void> {
		await this.loading;
		await this.requests.removeTarget(target);
		await this.deleteUnrequestedTracks(target.trackIds);
	}

	async removeAllDownloads(): Promise<void> {
		await this.requests.removeAllTargets();
		await this.index.loadRecords();
		await this.deleteUnrequestedTracks([
			...this.index.downloads.entries.keys(),
		]);
	}

	async openFile(trackId: string): Promise<LocalFile | null> {
		await this.loading;
		const download = this.index.downloads.entries.get(trackId);
		if (!download) return null;
		const [file, seekTable] = await Promise.all([
			this.index.directory.openFile(download.localPath),
			this.index.readSeekTable(trackId),
		]);
		if (file)
			return {
				...file,
				format: download.format,
				sizeBytes: download.sizeBytes,
				seekTable,
			};
		await this.detectEvictedFiles();
		return null;
	}

	private async startEngine(): Promise<void> {
		const { platform, signal, store } = this.context;
		unsubscribeOnAbort(
			signal,
			this.library.onTracksRemoved((trackIds) =>
				this.runInBackground(this.removeDownload({ trackIds })),
			),
		);
		this.requests.onTracksUnlisted((trackIds) =>
			this.runInBackground(this.deleteUnlistedTracks(trackIds)),
		);
		await this.loading;
		store.set(this.isLoadedAtom, true);
		this.queue.startQueue();
		this.covers.watchLibrary();
		unsubscribeOnAbort(
			signal,
			platform.onForeground(() => {
				this.queue.clearFailures();
				this.runInBackground(this.detectEvictedFiles());
			}),
		);
		await waitForDelay(FILE_CHECK_DELAY_MS, signal);
		if (signal.aborted) return;
		await this.detectEvictedFiles();
		await this.cleanUpFiles();
	}

	/** Waits for a connection, so that a mistaken tap offline cannot cost a file that is out of reach. */
	private async deleteUnlistedTracks(trackIds: string[]): Promise<void> {
		const { connectivity, signal } = this.context;
		await connectivity.waitUntilOnline(signal);
		if (signal.aborted) return;
		// The download of a track that left the library without a deletion may be its only copy.
		await this.deleteUnrequestedTracks(
			trackIds.filter((id) => this.library.getTrack(id)),
		);
	}

	private async deleteUnrequestedTracks(
		trackIds: readonly string[],
	): Promise<void> {
		const requestedIds = this.context.store.get(this.requests.trackIdsAtom);
		await this.index.deleteDownloads(
			trackIds.filter((id) => !requestedIds.has(id)),
		);
		await this.cleanUpFiles();
		this.queue.clearFailures();
	}

	private async cleanUpFiles(): Promise<void> {
		await this.index.deleteUnrecordedFiles(
			this.context.store.get(this.progress.pendingIdsAtom),
		);
		this.covers.updateTask.requestRun();
	}

	private async detectEvictedFiles(): Promise<void> {
		const { store } = this.context;
		const evictedIds = await this.index.deleteEvictedRecords();
		store.set(this.evictedCountAtom, (count) => count + evictedIds.length);
		const trackIds = evictedIds.filter(
			(id) => !store.get(this.requests.trackIdsAtom).has(id),
		);
		if (trackIds.length > 0) await this.requests.addTarget({ trackIds });
	}

	private runInBackground(work: Promise<void>): void {
		work.catch((error: unknown) =>
			reportUnexpectedError(this.context, error),
		);
	}
}
