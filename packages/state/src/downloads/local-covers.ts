import type { ArtworkSize } from "@cratewell/models/artwork";
import type { Atom } from "jotai/vanilla";
import { getAlbumId } from "../library/albums";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "../sync/background-task";
import type { DownloadIndex } from "./download-index";
import type { PendingIds } from "./pending-ids";
import { isStorageFullError, transferFile } from "./transfer-file";

export const STORED_SIZES = ["medium", "large"] as const;

export function getCoverFileName(
	artworkKey: string,
	size: ArtworkSize,
): string {
	return `${artworkKey}.${size === "small" ? "medium" : size}.webp`;
}

/** Keeps the covers of the downloaded tracks on the device, each one once. */
export class LocalCovers {
	/** Stores the missing covers and deletes the unused ones. */
	readonly updateTask: BackgroundTask;
	private readonly context: AccountContext;
	private readonly library: LibraryEngine;
	private readonly index: DownloadIndex;
	private readonly pendingIdsAtom: Atom<PendingIds>;

	constructor(
		context: AccountContext,
		library: LibraryEngine,
		index: DownloadIndex,
		pendingIdsAtom: Atom<PendingIds>,
	) {
		this.context = context;
		this.library = library;
		this.index = index;
		this.pendingIdsAtom = pendingIdsAtom;
		this.updateTask = new BackgroundTask(
			context,
			"downloads-update-covers",
			() => this.updateCovers(),
		);
	}

	/** Runs `updateTask` when the library's covers change or the connection returns. */
	watchLibrary(): void {
		const { connectivity, signal, store } = this.context;
		const suggestUpdate = () => {
			if (this.index.downloads.entries.size > 0)
				this.updateTask.suggestRun();
		};
		for (const inputAtom of [
			connectivity.isOnlineAtom,
			this.library.covers.versionAtom,
		])
			unsubscribeOnAbort(signal, store.sub(inputAtom, suggestUpdate));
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
}
