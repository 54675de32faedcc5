import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "../sync/background-task";
import { splitIntoBatches } from "../sync/split-into-batches";
import { JobIndex } from "./job-index";
import type { UploadJob } from "./upload-job";

const JOB_PREFIX = "upload:job:";
/** Keeps each write and each message short enough not to stall the UI thread. */
const MAX_JOBS_PER_WRITE = 250;

/** A null job was removed. */
type JobChange = readonly [jobId: string, job: UploadJob | null];

/** The account's jobs. A change applies at once, and is then stored and sent to the other instances. */
export class JobStore extends JobIndex {
	readonly instanceId: string;
	private readonly context: AccountContext;
	private readonly topic: string;
	private readonly saveTask: BackgroundTask;
	private readonly unsavedIds = new Set<string>();
	private readonly removedIds = new Set<string>();

	constructor(context: AccountContext) {
		super();
		const { platform, signal, userId } = context;
		this.context = context;
		this.instanceId = platform.createId();
		this.topic = `upload-jobs:${userId}`;
		this.saveTask = new BackgroundTask(context, "upload-save", () =>
			this.writeChanges(),
		);
		unsubscribeOnAbort(
			signal,
			platform.instances.onMessage<JobChange[]>(this.topic, (changes) =>
				this.receiveChanges(changes),
			),
		);
	}

	isOwnJob(job: UploadJob): boolean {
		return job.instanceId === this.instanceId;
	}

	/** Reads the jobs that other instances have stored. */
	async loadJobs(): Promise<void> {
		const entries =
			await this.context.storage.readEntries<UploadJob>(JOB_PREFIX);
		const jobs = [...entries.values()].sort(
			(left, right) => left.sequence - right.sequence,
		);
		for (const job of jobs) {
			const isOwn = this.isOwnJob(this.getJob(job.id) ?? job);
			if (!isOwn && !this.removedIds.has(job.id))
				this.setJob(job.id, job);
		}
	}

	addJob(job: UploadJob): void {
		this.commitChange(job.id, job);
	}

	/** Does nothing if the job has been removed. */
	updateJob(jobId: string, change: Partial<UploadJob>): void {
		const job = this.getJob(jobId);
		if (job) this.commitChange(jobId, { ...job, ...change });
	}

	/** Like `updateJob`, without a write: after a restart, the server knows the offset. */
	updateProgress(jobId: string, sentBytes: number): void {
		const job = this.getJob(jobId);
		if (!job) return;
		const change: JobChange = [jobId, { ...job, sentBytes }];
		this.setJob(...change);
		this.context.platform.instances.broadcastMessage(this.topic, [change]);
	}

	removeJob(jobId: string): void {
		this.removedIds.add(jobId);
		this.commitChange(jobId, null);
	}

	/** Resolves once every earlier change has been stored, or the write has failed. */
	async saveChanges(): Promise<void> {
		await this.saveTask.requestRun();
	}

	private commitChange(jobId: string, job: UploadJob | null): void {
		this.unsavedIds.add(jobId);
		this.saveTask.requestRun();
		this.setJob(jobId, job);
	}

	private async writeChanges(): Promise<void> {
		const { platform, storage } = this.context;
		const batches = splitIntoBatches(
			[...this.unsavedIds],
			MAX_JOBS_PER_WRITE,
		);
		for (const jobIds of batches) {
			const changes = jobIds.map(
				(jobId): JobChange => [jobId, this.getJob(jobId) ?? null],
			);

			await storage.writeEntries(
				changes.map(([jobId, job]) => [
					JOB_PREFIX + jobId,
					job ?? undefined,
				]),
			);
			platform.instances.broadcastMessage(this.topic, changes);
			for (const [jobId, job] of changes)
				if (job === (this.getJob(jobId) ?? null))
					this.unsavedIds.delete(jobId);
		}
	}

	private receiveChanges(changes: JobChange[]): void {
		for (const [jobId, job] of changes) {
			if (this.removedIds.has(jobId)) continue;
			// Removing it here too undoes a write that crossed the removal.
			if (job) this.setJob(jobId, job);
			else this.removeJob(jobId);
		}
	}
}
