import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import { isSmallCopy } from "@cratewell/models/small-copy";
import {
	AUDIO_FILE_TYPES,
	type AudioCopy,
	type StreamLink,
} from "@cratewell/models/stream";
import type { Track } from "@cratewell/models/track";
import type { Atom } from "jotai/vanilla";
import type { LibraryEngine } from "../library/library-engine";
import { createPreferredCopyAtom } from "../player/data-saver";
import type { AccountContext } from "../session/account-context";
import { waitForDelay } from "../store";
import type { DownloadIndex } from "./download-index";
import type { LocalCovers } from "./local-covers";
import { isStorageFullError, transferFile } from "./transfer-file";

const RETRY_DELAYS_MS = [250, 1_000, 3_000];
const CONVERSION_POLL_INTERVAL_MS = 3_000;
const CONVERSION_TIMEOUT_MS = 15 * 60_000;

export interface DownloadJob {
	track: Track;
	signal: AbortSignal;
	onProgress(fraction: number): void;
}

function isRetryable(error: unknown): boolean {
	return (
		(error instanceof ApiError && error.isRetryable) ||
		hasErrorCode(error, "content_mismatch")
	);
}

/** The hash in the name keeps a partial file of one copy from being continued with another. */
function getAudioFileName(
	trackId: string,
	{ contentHash, format }: StreamLink,
): string {
	return `${trackId}.${contentHash.slice(0, 16)}.${AUDIO_FILE_TYPES[format].extension}`;
}

/** Brings one track onto the device: its lyrics, its covers, its audio, and last its record. */
export class TrackDownloader {
	private readonly context: AccountContext;
	private readonly library: LibraryEngine;
	private readonly index: DownloadIndex;
	private readonly covers: LocalCovers;
	private readonly preferredCopyAtom: Atom<AudioCopy>;

	constructor(
		context: AccountContext,
		library: LibraryEngine,
		index: DownloadIndex,
		covers: LocalCovers,
	) {
		this.context = context;
		this.library = library;
		this.index = index;
		this.covers = covers;
		this.preferredCopyAtom = createPreferredCopyAtom(context);
	}

	/** Makes one attempt and three retries. New bytes reset the count, and time offline costs none. */
	async runJob(job: DownloadJob): Promise<void> {
		const { connectivity, store } = this.context;
		const { signal } = job;
		let retryCount = 0;
		let highestFraction = 0;
		function handleProgress(fraction: number) {
			if (fraction > highestFraction) retryCount = 0;
			highestFraction = Math.max(highestFraction, fraction);
			job.onProgress(fraction);
		}
		while (!signal.aborted) {
			try {
				await this.index.runLocked(job.track.id, () =>
					this.downloadTrack({ ...job, onProgress: handleProgress }),
				);
				return;
			} catch (error) {
				if (signal.aborted) return;
				if (!isRetryable(error)) throw error;
				await connectivity.probeServer();
				if (store.get(connectivity.isOnlineAtom)) {
					const delayMs = RETRY_DELAYS_MS[retryCount++];
					if (delayMs === undefined) throw error;
					await waitForDelay(delayMs, signal);
				}
				await connectivity.waitUntilOnline(signal);
			}
		}
	}

	private async downloadTrack(job: DownloadJob): Promise<void> {
		const { downloads } = this.index;
		const { id: trackId, title, artist, album } = job.track;
		// Another tab may have finished the track while this one waited for the lock.
		if (job.signal.aborted || (await downloads.readStoredValue(trackId)))
			return;
		const [link, hasCovers] = await Promise.all([
			this.requestLink(job),
			this.covers.storeTrackCovers(trackId),
			this.library.details.loadDetail(trackId),
		]);
		const localPath = getAudioFileName(trackId, link);
		await this.storeAudio(job, link, localPath);
		if (job.signal.aborted) return;
		const download = {
			trackId,
			title,
			artist,
			album,
			artworkKey: this.library.covers.getCoverKey(trackId),
			localPath,
			format: link.format,
			sizeBytes: link.sizeBytes,
			downloadedAt: new Date().toISOString(),
		};
		await this.index.saveDownload(download, link.seekTable);
		if (!hasCovers) this.covers.updateTask.suggestRun();
	}

	/** Under data saver, waits for the server's conversion instead of taking the large copy that it offers meanwhile. */
	private async requestLink({
		track,
		signal,
	}: DownloadJob): Promise<StreamLink> {
		const { api, store } = this.context;
		const deadlineMs = Date.now() + CONVERSION_TIMEOUT_MS;
		while (!signal.aborted && Date.now() < deadlineMs) {
			const copy = store.get(this.preferredCopyAtom);
			const link = await api.playback.getStreamLink(track.id, copy);
			if (copy !== "small" || isSmallCopy(track, link)) return link;
			await waitForDelay(CONVERSION_POLL_INTERVAL_MS, signal);
		}
		throw new ApiError(
			"not_found",
			`Track ${track.id} has no small copy yet`,
		);
	}

	private async storeAudio(
		{ signal, onProgress }: DownloadJob,
		{ url, sizeBytes, contentHash }: StreamLink,
		fileName: string,
	): Promise<void> {
		const { directory } = this.index;
		try {
			await transferFile(
				directory,
				{
					url,
					fileName,
					signal,
					onProgress: (byteCount) =>
						onProgress(byteCount / sizeBytes),
				},
				sizeBytes,
			);
			if ((await directory.hashFile(fileName)) !== contentHash)
				throw new ApiError(
					"content_mismatch",
					`${fileName} does not have the SHA-256 ${contentHash}`,
				);
		} catch (error) {
			// After any other error, the next attempt continues the partial file.
			if (
				isStorageFullError(error) ||
				hasErrorCode(error, "content_mismatch")
			)
				await directory.deleteFile(fileName);
			throw error;
		}
	}
}
