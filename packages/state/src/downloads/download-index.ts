import type { SeekTable } from "@cratewell/models/stream";
import type { AudioFormat, Track } from "@cratewell/models/track";
import type { AccountContext } from "../session/account-context";
import type { DownloadDirectory } from "./download-storage";
import { StoredMap } from "./stored-map";

/** Seek tables are stored apart from the records, because a launch reads every record. */
const SEEK_TABLE_PREFIX = "downloads:seek-table:";

/** A whole, verified audio file. It keeps the track's names in case the library loses the track. */
export interface Download
	extends Pick<Track, "title" | "artist" | "album" | "artworkKey"> {
	trackId: string;
	/** Relative to the account's directory, whose location changes on iOS. */
	localPath: string;
	format: AudioFormat;
	sizeBytes: number;
	downloadedAt: string;
}

interface StoredCover {
	localPaths: string[];
	sizeBytes: number;
}

/** Every file name starts with the track id or artwork key that owns the file. */
function getOwnerId(fileName: string): string {
	return fileName.split(".")[0] ?? fileName;
}

/** The records that mark files of the directory as complete. A file without a record is partial or obsolete. */
export class DownloadIndex {
	readonly directory: DownloadDirectory;
	readonly downloads: StoredMap<Download>;
	readonly covers: StoredMap<StoredCover>;
	private readonly context: AccountContext;

	constructor(context: AccountContext, directory: DownloadDirectory) {
		this.context = context;
		this.directory = directory;
		this.downloads = new StoredMap(context, "downloads:track:");
		this.covers = new StoredMap(context, "downloads:cover:");
	}

	async loadRecords(): Promise<void> {
		await Promise.all([
			this.downloads.loadEntries(),
			this.covers.loadEntries(),
		]);
	}

	async saveDownload(
		download: Download,
		seekTable?: SeekTable,
	): Promise<void> {
		const { trackId } = download;
		if (seekTable)
			await this.context.storage.writeEntries([
				[SEEK_TABLE_PREFIX + trackId, seekTable],
			]);
		await this.downloads.saveEntry(trackId, download);
	}

	readSeekTable(trackId: string): Promise<SeekTable | undefined> {
		return this.context.storage.readValue(SEEK_TABLE_PREFIX + trackId);
	}

	/** Deletes the records, which leaves their files to `deleteUnrecordedFiles`. */
	async deleteDownloads(trackIds: readonly string[]): Promise<void> {
		if (trackIds.length === 0) return;
		await this.downloads.deleteEntries(trackIds);
		await this.context.storage.writeEntries(
			trackIds.map((id) => [SEEK_TABLE_PREFIX + id, undefined]),
		);
	}

	/** Runs `task` while no instance writes or deletes the files of `ownerId`. Skips it once the session has ended. */
	runLocked(ownerId: string, task: () => Promise<void>): Promise<void> {
		const { platform, signal } = this.context;
		return platform.instances.runPreemptible(
			`download:${ownerId}`,
			async () => {
				if (!signal.aborted) await task();
			},
		);
	}

	/** Deletes the records whose files the system has evicted, and resolves to their track ids. */
	async deleteEvictedRecords(): Promise<string[]> {
		const downloads = [...this.downloads.entries.values()];
		const covers = [...this.covers.entries];
		const fileNames = new Set(await this.directory.listFileNames());
		const isMissing = (localPath: string) => !fileNames.has(localPath);
		await this.covers.deleteEntries(
			covers
				.filter(([, cover]) => cover.localPaths.some(isMissing))
				.map(([key]) => key),
		);
		const trackIds = downloads
			.filter(({ localPath }) => isMissing(localPath))
			// A download that the user removed during the listing was not evicted.
			.filter(
				(download) =>
					this.downloads.entries.get(download.trackId) === download,
			)
			.map(({ trackId }) => trackId);
		await this.deleteDownloads(trackIds);
		return trackIds;
	}

	/** Deletes the files that have no record, except the partial files of `pendingIds`. */
	async deleteUnrecordedFiles(pendingIds: Iterable<string>): Promise<void> {
		const keptIds = new Set(pendingIds);
		for (const fileName of await this.directory.listFileNames()) {
			const ownerId = getOwnerId(fileName);
			if (keptIds.has(ownerId) || this.isRecorded(fileName)) continue;
			await this.runLocked(ownerId, async () => {
				await this.downloads.readStoredValue(ownerId);
				await this.covers.readStoredValue(ownerId);
				if (!this.isRecorded(fileName))
					await this.directory.deleteFile(fileName);
			});
		}
	}

	private isRecorded(fileName: string): boolean {
		const ownerId = getOwnerId(fileName);
		const coverPaths = this.covers.entries.get(ownerId)?.localPaths ?? [];
		return (
			this.downloads.entries.get(ownerId)?.localPath === fileName ||
			coverPaths.includes(fileName)
		);
	}
}
