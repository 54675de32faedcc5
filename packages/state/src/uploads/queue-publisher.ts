import { type Atom, atom } from "jotai/vanilla";
import throttle from "throttleit";
import type { UploadContext } from "./upload-context";
import { ACTIVE_STATES, type UploadJob } from "./upload-job";
import {
	summarizeJobs,
	TimeEstimator,
	type UploadSummary,
} from "./upload-summary";

const PUBLISH_INTERVAL_MS = 500;

export interface UploadQueue extends UploadSummary {
	jobs: readonly UploadJob[];
	remainingMs: number | null;
}

/** Turns the hundreds of job changes in a second into two snapshots for the screen. */
export class QueuePublisher {
	readonly queueAtom = atom<UploadQueue | undefined>(undefined);
	private readonly context: UploadContext;
	private readonly isPausedAtom: Atom<boolean>;
	private readonly timeEstimator = new TimeEstimator();

	constructor(context: UploadContext, isPausedAtom: Atom<boolean>) {
		this.context = context;
		this.isPausedAtom = isPausedAtom;
	}

	startPublishing(): void {
		const { jobs } = this.context;
		// The microtask lets a loop over many jobs finish before the screen sees its first change.
		const publishSoon = () => queueMicrotask(() => this.publishQueue());
		const publishThrottled = throttle(publishSoon, PUBLISH_INTERVAL_MS);
		jobs.onChange((previous) => {
			const hasBatchEnded =
				previous &&
				ACTIVE_STATES.includes(previous.state) &&
				!jobs.hasJobsIn(...ACTIVE_STATES);
			if (hasBatchEnded) publishSoon();
			else publishThrottled();
		});
		this.publishQueue();
	}

	private publishQueue(): void {
		const { connectivity, store } = this.context;
		const jobs = this.context.jobs.listJobs();
		const summary = summarizeJobs(jobs);
		const isSending =
			summary.remainingBytes > 0 &&
			!store.get(this.isPausedAtom) &&
			store.get(connectivity.isOnlineAtom);
		if (!isSending) this.timeEstimator.clearSamples();
		const remainingMs = isSending
			? this.timeEstimator.estimateRemainingMs(summary, Date.now())
			: null;
		store.set(this.queueAtom, { ...summary, jobs, remainingMs });
	}
}
