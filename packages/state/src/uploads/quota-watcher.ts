import { fitsQuota } from "@cratewell/models/plan";
import { unsubscribeOnAbort } from "../store";
import { requeueJob, type UploadContext } from "./upload-context";

/** Requeues as many of the jobs that were refused for quota as now fit. */
export function requeueFittingJobs(context: UploadContext): void {
	const { jobs, store, userAtom } = context;
	const usage = { ...store.get(userAtom) };
	for (const job of jobs.listJobsIn("overQuota")) {
		if (!jobs.isOwnJob(job) || !fitsQuota(usage, job.sizeBytes)) continue;
		usage.usedBytes += job.sizeBytes;
		requeueJob(context, job);
	}
}

/**
 * Requeues only when room may have appeared. The server also counts reservations, which the user's
 * record leaves out, so requeueing whenever a job seems to fit would loop.
 */
export function watchQuota(context: UploadContext): void {
	const { jobs, platform, signal, store, userAtom } = context;
	const getFreeBytes = () =>
		store.get(userAtom).quotaBytes - store.get(userAtom).usedBytes;
	let freeBytes = getFreeBytes();
	const unsubscribeUser = store.sub(userAtom, () => {
		const hasMoreRoom = getFreeBytes() > freeBytes;
		freeBytes = getFreeBytes();
		if (hasMoreRoom) requeueFittingJobs(context);
	});
	const unsubscribeForeground = platform.onForeground(() =>
		requeueFittingJobs(context),
	);
	unsubscribeOnAbort(signal, () => {
		unsubscribeUser();
		unsubscribeForeground();
	});
	jobs.onChange((previous, next) => {
		const wasRunning =
			previous?.state === "uploading" || previous?.state === "processing";
		if (
			wasRunning &&
			// A job that the server never admitted frees no reservation.
			previous.uploadId &&
			(next?.state === "failed" || next?.state === "duplicate")
		)
			requeueFittingJobs(context);
	});
}
