import { ACTIVE_STATES, type UploadJob, type UploadState } from "./upload-job";

const RATE_WINDOW_MS = 20_000;
const MIN_RATE_WINDOW_MS = 2_000;

export interface UploadSummary {
	counts: Partial<Record<UploadState, number>>;
	/** Audio files that are pending, uploading or processing. */
	activeCount: number;
	/** Audio files that are now in the library, duplicates included. */
	completedCount: number;
	addedTrackCount: number;
	/** The size of the active and completed audio files. */
	totalBytes: number;
	remainingBytes: number;
	overQuotaBytes: number;
}

export function summarizeJobs(jobs: readonly UploadJob[]): UploadSummary {
	const summary: UploadSummary = {
		counts: {},
		activeCount: 0,
		completedCount: 0,
		addedTrackCount: 0,
		totalBytes: 0,
		remainingBytes: 0,
		overQuotaBytes: 0,
	};
	for (const { kind, state, sizeBytes, sentBytes } of jobs) {
		summary.counts[state] = (summary.counts[state] ?? 0) + 1;
		if (kind !== "audio") continue;
		if (state === "overQuota") summary.overQuotaBytes += sizeBytes;
		if (state === "done") summary.addedTrackCount += 1;
		if (state === "done" || state === "duplicate") {
			summary.completedCount += 1;
			summary.totalBytes += sizeBytes;
		}
		if (ACTIVE_STATES.includes(state)) {
			summary.activeCount += 1;
			summary.totalBytes += sizeBytes;
			summary.remainingBytes += sizeBytes - sentBytes;
		}
	}
	return summary;
}

/** Estimates the time left from the recent transfer rate. */
export class TimeEstimator {
	private samples: { timeMs: number; completedBytes: number }[] = [];

	clearSamples(): void {
		this.samples = [];
	}

	/** Records a sample. Returns null until the samples span enough time. */
	estimateRemainingMs(
		{ totalBytes, remainingBytes }: UploadSummary,
		timeMs: number,
	): number | null {
		const latest = { timeMs, completedBytes: totalBytes - remainingBytes };
		this.samples = this.samples
			.filter((sample) => timeMs - sample.timeMs <= RATE_WINDOW_MS)
			.concat(latest);
		const [oldest = latest] = this.samples;
		const elapsedMs = timeMs - oldest.timeMs;
		const byteCount = latest.completedBytes - oldest.completedBytes;
		if (elapsedMs < MIN_RATE_WINDOW_MS || byteCount <= 0) return null;
		return (remainingBytes * elapsedMs) / byteCount;
	}
}
