import { memoizeByKey } from "../library/memoize-by-key";
import type { UploadJob, UploadState } from "./upload-job";

/** `previous` is undefined for an added job, and `next` is null for a removed one. */
type JobListener = (
	previous: UploadJob | undefined,
	next: UploadJob | null,
) => void;

/** Immutable jobs by id and by state, so that finding the next one does not scan the queue. */
export class JobIndex {
	private readonly jobs = new Map<string, UploadJob>();
	private readonly listeners: JobListener[] = [];
	private readonly getJobsInState = memoizeByKey(
		(_state: UploadState) => new Map<string, UploadJob>(),
	);

	getJob(jobId: string): UploadJob | undefined {
		return this.jobs.get(jobId);
	}

	/** In the order that they were added. */
	listJobs(): UploadJob[] {
		return [...this.jobs.values()];
	}

	listJobsIn(...states: readonly UploadState[]): UploadJob[] {
		return states.flatMap((state) => [
			...this.getJobsInState(state).values(),
		]);
	}

	hasJobsIn(...states: readonly UploadState[]): boolean {
		return states.some((state) => this.getJobsInState(state).size > 0);
	}

	/** Returns the match that entered `state` first. */
	findJobIn(
		state: UploadState,
		isMatch: (job: UploadJob) => boolean,
	): UploadJob | undefined {
		for (const job of this.getJobsInState(state).values())
			if (isMatch(job)) return job;
	}

	onChange(listener: JobListener): void {
		this.listeners.push(listener);
	}

	protected setJob(jobId: string, next: UploadJob | null): void {
		const previous = this.jobs.get(jobId);
		if (previous && previous.state !== next?.state)
			this.getJobsInState(previous.state).delete(jobId);
		if (next) {
			this.jobs.set(jobId, next);
			this.getJobsInState(next.state).set(jobId, next);
		} else this.jobs.delete(jobId);
		for (const listener of this.listeners) listener(previous, next);
	}
}
