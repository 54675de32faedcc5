import { hasErrorCode } from "@cratewell/api/api-error";
import type { ErrorBody } from "@cratewell/models/errors";
import { atom } from "jotai/vanilla";
import { unsubscribeOnAbort, waitForAtom, waitForDelay } from "../store";
import { reportUnexpectedError } from "../sync/background-task";
import { requeueJob, type UploadContext } from "./upload-context";
import type { UploadJob } from "./upload-job";

const POLL_INTERVAL_MS = 1_000;
/** The server works in order of arrival, so the jobs after this many unfinished ones need no request yet. */
const MAX_UNFINISHED_CHECKS = 4;

/** A job that asks for its file may have sent its last byte just before the app closed. */
function mayHaveTrack({ state, uploadId }: UploadJob): boolean {
	return (
		Boolean(uploadId) && (state === "processing" || state === "needsFile")
	);
}

/**
 * Finishes the jobs that the server is processing. A ready track arrives through library sync.
 * A failure does not, so the oldest jobs are also polled.
 */
export class ProcessingMonitor {
	private readonly context: UploadContext;
	private readonly hasWorkAtom = atom(false);

	constructor(context: UploadContext) {
		this.context = context;
	}

	startMonitoring(): void {
		const { jobs, library, reportError, signal, store } = this.context;
		/** The jobs whose track may arrive with the next sync, by job id. */
		const awaitedJobs = new Map<string, UploadJob>();
		jobs.onChange((previous, next) => {
			if (previous) awaitedJobs.delete(previous.id);
			if (next?.state === "processing") store.set(this.hasWorkAtom, true);
			if (!next || !mayHaveTrack(next)) return;
			awaitedJobs.set(next.id, next);
			this.finishIfListed(next);
		});
		const unsubscribe = store.sub(library.songs.countAtom, () => {
			for (const job of [...awaitedJobs.values()])
				this.finishIfListed(job);
		});
		unsubscribeOnAbort(signal, unsubscribe);
		this.pollUploads().catch(reportError);
	}

	private finishIfListed(job: UploadJob): void {
		const { jobs, library } = this.context;
		if (
			jobs.isOwnJob(job) &&
			job.uploadId &&
			library.getTrack(job.uploadId)
		)
			this.finishJob(job);
	}

	private finishJob({ id, isCopy }: UploadJob): void {
		this.context.jobs.updateJob(id, {
			state: isCopy ? "duplicate" : "done",
		});
	}

	private failJob(job: UploadJob, error: ErrorBody | null): void {
		this.context.jobs.updateJob(job.id, {
			state: "failed",
			reason: "serverRefusal",
			error: error?.message,
			uploadId: undefined,
			isCopy: false,
			sentBytes: 0,
		});
	}

	private async pollUploads(): Promise<void> {
		const { connectivity, jobs, signal, store } = this.context;
		while (!signal.aborted) {
			await waitForAtom(store, this.hasWorkAtom, signal);
			const candidates = jobs.listJobsIn("processing");
			await waitForDelay(POLL_INTERVAL_MS, signal);
			await connectivity.waitUntilOnline(signal);
			await this.checkJobs(candidates).catch((error: unknown) =>
				reportUnexpectedError(this.context, error),
			);
			store.set(this.hasWorkAtom, jobs.hasJobsIn("processing"));
		}
	}

	private async checkJobs(candidates: UploadJob[]): Promise<void> {
		const { jobs } = this.context;
		let unfinishedCount = 0;
		for (const { id } of candidates) {
			const job = jobs.getJob(id);
			if (job?.state !== "processing" || !jobs.isOwnJob(job)) continue;
			await this.checkJob(job);
			if (jobs.getJob(id)?.state === "processing") unfinishedCount++;
			if (unfinishedCount === MAX_UNFINISHED_CHECKS) return;
		}
	}

	private async checkJob(job: UploadJob): Promise<void> {
		const { api, jobs, library } = this.context;
		try {
			const { status, error } = await api.uploads.getUpload(
				job.uploadId ?? "",
			);
			if (status === "failed") this.failJob(job, error);
			if (status === "ready" && (await library.syncNow()))
				this.finishJob(job);
			if (status !== "uploading") return;
		} catch (error) {
			if (!hasErrorCode(error, "not_found")) throw error;
		}
		// The server no longer has the bytes, as after a restored backup.
		jobs.updateJob(job.id, { uploadId: undefined, isCopy: false });
		requeueJob(this.context, job);
	}
}
