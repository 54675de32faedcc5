import { hasErrorCode } from "@cratewell/api/api-error";
import { fitsQuota } from "@cratewell/models/plan";
import { waitForDelay } from "../store";
import { assertComplete, describeFailure, isRefusal } from "./transfer-errors";
import type { UploadContext } from "./upload-context";
import type { UploadJob } from "./upload-job";

const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];

type Outcome = Partial<UploadJob>;

/** One run of an audio job: hash, check, then send with retries. */
export class Transfer {
	/** Stays current after the job has left the store. */
	job: UploadJob;
	private readonly context: UploadContext;
	private readonly localUri: string;
	private readonly signal: AbortSignal;
	/** The highest offset that the server has reported. */
	private storedBytes = 0;
	private hasSyncedLibrary = false;

	constructor(context: UploadContext, job: UploadJob, signal: AbortSignal) {
		this.context = context;
		this.job = job;
		this.localUri = job.localUri ?? "";
		this.signal = signal;
	}

	/** Resolves to the job's next state, which means nothing if `signal` has aborted. */
	async runTransfer(): Promise<Outcome> {
		const { files, library, platform, userId } = this.context;
		const { sizeBytes } = this.job;
		// A file of a size that no track has is not a duplicate, so it needs no hash to be refused.
		if (!this.hasRoom() && !library.trackFiles.mayHaveSize(sizeBytes))
			return { state: "overQuota" };
		const contentHash =
			this.job.contentHash ??
			(await files
				.hashFile(this.localUri, this.signal)
				.catch(() => null));
		if (!contentHash) return { state: "failed", reason: "unreadableFile" };
		this.updateJob({ contentHash });

		const track = library.trackFiles.findTrack(contentHash);
		if (track)
			return {
				state: track.id === this.job.uploadId ? "done" : "duplicate",
			};
		if (!this.hasRoom()) return { state: "overQuota" };
		// The server gives two copies of a file the same upload, so they take turns.
		return platform.instances.runPreemptible(
			`upload-content:${userId}:${contentHash}`,
			() => this.sendWithRetries(),
		);
	}

	private hasRoom(): boolean {
		const { store, userAtom } = this.context;
		return fitsQuota(store.get(userAtom), this.job.sizeBytes);
	}

	private updateJob(change: Partial<UploadJob>): void {
		this.job = { ...this.job, ...change };
		this.context.jobs.updateJob(this.job.id, change);
	}

	private async sendWithRetries(): Promise<Outcome> {
		const { connectivity, store } = this.context;
		let retryCount = 0;
		while (true) {
			await connectivity.waitUntilOnline(this.signal);
			if (this.signal.aborted) return {};
			try {
				return await this.attemptUpload();
			} catch (error) {
				if (this.signal.aborted) return {};
				// The server has every byte: from this job, from a copy of its file, or from another device.
				if (hasErrorCode(error, "already_in_library")) {
					const outcome = await this.describeDuplicate();
					if (outcome) return outcome;
					continue;
				}
				if (isRefusal(error)) return describeFailure(error);
				await connectivity.probeServer();
				const isOffline = !store.get(connectivity.isOnlineAtom);
				await connectivity.waitUntilOnline(this.signal);
				if (await this.hasProgressed()) retryCount = 0;
				if (isOffline) continue;
				const delayMs = RETRY_DELAYS_MS[retryCount++];
				if (delayMs === undefined) return describeFailure(error);
				await waitForDelay(delayMs, this.signal);
			}
		}
	}

	private async attemptUpload(): Promise<Outcome> {
		const { api, files, jobs } = this.context;
		const { id, fileName, folder, sizeBytes, contentHash = "" } = this.job;
		const target = await api.uploads.createUpload({
			fileName,
			folder,
			sizeBytes,
			contentHash,
			isAutomatic: this.job.isAutomatic,
		});
		const { offset } = target;
		this.storedBytes = Math.max(this.storedBytes, offset);
		this.updateJob({ uploadId: target.id, sentBytes: offset });
		const response = await files.sendFile({
			localUri: this.localUri,
			url: target.uploadUrl,
			headers: {
				"Content-Type": "application/octet-stream",
				"Content-Range": `bytes ${offset}-${sizeBytes - 1}/${sizeBytes}`,
			},
			offset,
			sizeBytes,
			signal: this.signal,
			onProgress: (sentBytes) =>
				jobs.updateProgress(id, offset + sentBytes),
		});
		assertComplete(response);
		return { state: "processing", sentBytes: sizeBytes };
	}

	/** Resolves to null if the server must be asked again. */
	private async describeDuplicate(): Promise<Outcome | null> {
		const { contentHash, uploadId } = this.job;
		const processingCopy = this.context.jobs.findJobIn(
			"processing",
			(job) => job.contentHash === contentHash,
		);
		// The copy may yet fail, and then this file is not in the library either.
		if (processingCopy)
			return {
				state: "processing",
				uploadId: processingCopy.uploadId,
				isCopy: true,
			};
		if (uploadId) return { state: "processing" };
		if (this.hasSyncedLibrary) return { state: "duplicate" };
		// Either the local copy lacks the track, or the outbox still holds its deletion.
		this.hasSyncedLibrary = true;
		await this.context.library.syncNow();
		return null;
	}

	private async hasProgressed(): Promise<boolean> {
		const { uploadId } = this.job;
		if (!uploadId) return false;
		const upload = await this.context.api.uploads
			.getUpload(uploadId)
			.catch(() => null);
		if (!upload || upload.offset <= this.storedBytes) return false;
		this.storedBytes = upload.offset;
		return true;
	}
}
