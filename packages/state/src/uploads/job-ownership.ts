import { unsubscribeOnAbort } from "../store";
import { requeueFittingJobs } from "./quota-watcher";
import { requeueJob, type UploadContext } from "./upload-context";
import { isFinished, type UploadJob } from "./upload-job";

function getLockName(instanceId: string): string {
	return `upload-instance:${instanceId}`;
}

async function adoptJobs(
	context: UploadContext,
	instanceId: string,
): Promise<void> {
	const { jobs, signal } = context;
	if (signal.aborted) return;
	// Another instance may have adopted them first.
	await jobs.loadJobs();
	for (const job of jobs.listJobs()) {
		if (job.instanceId !== instanceId || isFinished(job)) continue;
		if (keepsState(job))
			jobs.updateJob(job.id, { instanceId: jobs.instanceId });
		else requeueJob(context, job);
	}
	requeueFittingJobs(context);
	await jobs.saveChanges();
}

function keepsState({ state }: UploadJob): boolean {
	return (
		state === "processing" || state === "failed" || state === "overQuota"
	);
}

/**
 * Takes over the jobs of each instance that has ended: an earlier launch, or a closed tab. Every
 * instance holds a lock for as long as it runs, so getting that lock proves that it has ended.
 */
export function adoptOrphanedJobs(context: UploadContext): void {
	const { jobs, platform, reportError, signal } = context;
	const { instances } = platform;
	instances.runExclusive(
		getLockName(jobs.instanceId),
		() =>
			new Promise<void>((resolve) => unsubscribeOnAbort(signal, resolve)),
	);
	const knownInstanceIds = new Set([jobs.instanceId]);
	jobs.onChange((_previous, job) => {
		if (!job || isFinished(job) || knownInstanceIds.has(job.instanceId))
			return;
		knownInstanceIds.add(job.instanceId);
		instances
			.runExclusive(getLockName(job.instanceId), () =>
				adoptJobs(context, job.instanceId),
			)
			.catch(reportError);
	});
}
