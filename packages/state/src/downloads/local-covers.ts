import type { ArtworkSize } from "@cratewell/models/artwork";
import { type Atom, atom } from "jotai/vanilla";
import type { ArtworkUriResolver } from "../artwork/artwork-engine";
import { getAlbumId } from "../library/albums";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort, waitForDelay } from "../store";
import { BackgroundTask } from "../sync/background-task";
import { splitIntoBatches } from "../sync/split-into-batches";
import type { DownloadIndex } from "./download-index";
import type { OpenedFile } from "./download-storage";
import { isStorageFullError, transferFile } from "./transfer-file";

const STORED_SIZES = ["medium", "large"] as const;
/** Every visible cover renders again after each batch. */
const OPEN_BATCH_SIZE = 200;

function getCoverFileName(artworkKey: string, size: ArtworkSize): string {
	return `${artworkKey}.${size === "small" ? "medium" : size}.webp`;
}

/** Keeps the covers of the downloaded tracks on the device, each one once. */
export class LocalCovers {
	/** The resolver returns null for a cover that is not stored. */
	readonly uriResolverAtom: Atom<ArtworkUriResolver>;
	/** Stores the missing covers and deletes the unused ones. */
	readonly updateTask: BackgroundTask;
	private readonly context: AccountContext;
	private readonly library: LibraryEngine;
	private readonly index: DownloadIndex;
	private readonly pendingIdsAtom: Atom<ReadonlySet<string>>;
	private readonly openedFilesAtom = atom<ReadonlyMap<string, OpenedFile>>(
		new Map(),
	);

	constructor(
		context: AccountContext,
		library: LibraryEngine,
		index: DownloadIndex,
		pendingIdsAtom: Atom<ReadonlySet<string>>,
	) {
		const { store, signal, connectivity } = context;
		this.context = context;
		this.library = library;
		this.index = index;
		this.pendingIdsAtom = pendingIdsAtom;
		this.uriResolverAtom = atom((get): ArtworkUriResolver => {
			const files = get(this.openedFilesAtom);
			return (artworkKey, size) =>
				files.get(getCoverFileName(artworkKey, size))?.uri ?? null;
		});
		this.updateTask = new BackgroundTask(
			context,
			"downloads-update-covers",
			() => this.updateCovers(),
		);
		const openTask = new BackgroundTask(
			context,
			"downloads-open-covers",
			() => this.openStoredFiles(),
		);
		const suggestUpdate = () => {
			if (index.downloads.entries.size > 0) this.updateTask.suggestRun();
		};
		const subscriptions = [
			store.sub(index.covers.entriesAtom, () => openTask.requestRun()),
			store.sub(connectivity.isOnlineAtom, suggestUpdate),
			store.sub(library.covers.versionAtom, suggestUpdate),
		];
		unsubscribeOnAbort(signal, () => {
			for (const unsubscribe of subscriptions) unsubscribe();
			this.releaseFilesExcept(new Set());
		});
	}

	/** Resolves to false if a cover failed. It never rejects, so that a cover cannot block the audio. */
	async storeTrackCovers(trackId: string): Promise<boolean> {
		const results = await Promise.allSettled(
			this.listCoverKeys(trackId).map((key) => this.storeCover(key)),
		);
		return results.every(({ status }) => status === "fulfilled");
	}

	/** The track's cover, and its album's, which the Albums tab shows. */
	private listCoverKeys(trackId: string): string[] {
		const { library, index } = this;
		const track = library.getTrack(trackId);
		const keys = track
			? [
					track.artworkKey,
					library.albums.getAlbum(getAlbumId(track))?.artworkKey,
				]
			: [index.downloads.entries.get(trackId)?.artworkKey];
		// An image that is still in the outbox has no URL, and is already on the device.
		return keys.flatMap((key) =>
			key && !library.covers.getPendingImageUri(key) ? key : [],
		);
	}

	private async updateCovers(): Promise<void> {
		const { index, library } = this;
		const { store, connectivity } = this.context;
		await library.waitUntilLoaded();
		const collectKeys = (trackIds: Iterable<string>) =>
			new Set(
				[...trackIds].flatMap((trackId) => this.listCoverKeys(trackId)),
			);
		const pendingIds = store.get(this.pendingIdsAtom);
		const pendingKeys = collectKeys(pendingIds);
		const usedKeys = collectKeys(index.downloads.entries.keys());
		const unusedKeys = [...index.covers.entries.keys()].filter(
			(key) => !usedKeys.has(key) && !pendingKeys.has(key),
		);
		await index.covers.deleteEntries(unusedKeys);
		if (unusedKeys.length > 0)
			await index.deleteUnrecordedFiles(pendingIds);
		if (!store.get(connectivity.isOnlineAtom)) return;
		try {
			for (const key of usedKeys)
				if (library.getArtwork(key)) await this.storeCover(key);
		} catch (error) {
			if (!isStorageFullError(error)) throw error;
		}
	}

	private async storeCover(artworkKey: string): Promise<void> {
		const { api, signal } = this.context;
		const { covers, directory } = this.index;
		if (covers.entries.has(artworkKey)) return;
		await this.index.runLocked(artworkKey, async () => {
			if (await covers.readStoredValue(artworkKey)) return;
			const { grant } = await api.artwork.getGrant();
			const cover = { localPaths: [] as string[], sizeBytes: 0 };
			for (const size of STORED_SIZES) {
				const fileName = getCoverFileName(artworkKey, size);
				const url = api.artwork.buildSignedUrl(artworkKey, size, grant);
				// The artwork route has no Range support.
				await directory.deleteFile(fileName);
				await transferFile(directory, { url, fileName, signal });
				cover.localPaths.push(fileName);
				cover.sizeBytes += await directory.getFileSize(fileName);
			}
			await covers.saveEntry(artworkKey, cover);
		});
	}

	private async openStoredFiles(): Promise<void> {
		const { store, signal } = this.context;
		const { covers, directory } = this.index;
		const fileNames = [...covers.entries.values()].flatMap(
			({ localPaths }) => localPaths,
		);
		this.releaseFilesExcept(new Set(fileNames));
		const unopenedNames = fileNames.filter(
			(fileName) => !store.get(this.openedFilesAtom).has(fileName),
		);
		for (const batch of splitIntoBatches(unopenedNames, OPEN_BATCH_SIZE)) {
			const files = new Map(store.get(this.openedFilesAtom));
			await Promise.all(
				batch.map(async (fileName) => {
					const file = await directory.openFile(fileName);
					if (file) files.set(fileName, file);
				}),
			);
			store.set(this.openedFilesAtom, files);
			// Phones open files synchronously, so the screens get a turn between batches.
			if (batch.length === OPEN_BATCH_SIZE) await waitForDelay(0, signal);
		}
		if (signal.aborted) this.releaseFilesExcept(new Set());
	}

	private releaseFilesExcept(keptNames: ReadonlySet<string>): void {
		const { store } = this.context;
		const files = [...store.get(this.openedFilesAtom)];
		const releasedFiles = files.filter(
			([fileName]) => !keptNames.has(fileName),
		);
		if (releasedFiles.length === 0) return;
		store.set(
			this.openedFilesAtom,
			new Map(files.filter(([fileName]) => keptNames.has(fileName))),
		);
		for (const [, file] of releasedFiles) file.release();
	}
}
