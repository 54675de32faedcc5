import { type Atom, atom } from "jotai/vanilla";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { StoredValue } from "../sync/stored-value";
import { DirectoryWatcher } from "./directory-watcher";
import { enqueueFiles } from "./enqueue-files";
import { adoptOrphanedJobs } from "./job-ownership";
import { JobStore } from "./job-store";
import { ProcessingMonitor } from "./processing-monitor";
import { QueuePublisher, type UploadQueue } from "./queue-publisher";
import { watchQuota } from "./quota-watcher";
import { importSidecars } from "./sidecars/sidecar-importer";
import { TransferPool } from "./transfer-pool";
import { requeueJob, type UploadContext } from "./upload-context";
import {
	ACTIVE_STATES,
	canRetry,
	createQueuedChange,
	FINISHED_STATES,
	isFinished,
	type UploadJob,
} from "./upload-job";
import type { PickedFile, UploadPlatform } from "./upload-platform";

/** The account's upload queue. Every instance shows all of it, and runs the jobs whose files it can read. */
export class UploadEngine {
	/** Undefined until the stored queue has been read. It changes twice a second during a batch. */
	readonly queueAtom: Atom<UploadQueue | undefined>;
	readonly isActiveAtom = atom((get) =>
		Boolean(get(this.queueAtom)?.activeCount),
	);
	readonly isPausedAtom: Atom<boolean>;
	readonly watcher: DirectoryWatcher;
	private readonly context: UploadContext;
	private readonly pauseFlag: StoredValue<boolean>;
	private readonly loadPromise: Promise<void>;

	constructor(
		account: AccountContext,
		library: LibraryEngine,
		files: UploadPlatform,
	) {
		const jobs = new JobStore(account);
		const context = { ...account, library, files, jobs };
		this.context = context;
		this.pauseFlag = new StoredValue(account, "upload:isPaused", false);
		this.isPausedAtom = this.pauseFlag.valueAtom;

		const publisher = new QueuePublisher(context, this.isPausedAtom);
		this.queueAtom = publisher.queueAtom;
		jobs.onChange((previous, next) => this.cleanUpJob(previous, next));
		new TransferPool(context, this.isPausedAtom).startTransfers();
		new ProcessingMonitor(context).startMonitoring();
		watchQuota(context);
		importSidecars(context);
		adoptOrphanedJobs(context);
		this.watcher = new DirectoryWatcher(context);
		this.loadPromise = jobs
			.loadJobs()
			.catch(account.reportError)
			.then(() => {
				publisher.startPublishing();
				this.watcher.startWatching();
			});
	}

	async acceptOwnership(): Promise<void> {
		const { api, store, userAtom } = this.context;
		store.set(userAtom, await api.account.acceptOwnership());
	}

	/** Resolves once the jobs are stored. If the last batch has ended, this starts a new one. */
	async addFiles(pickedFiles: readonly PickedFile[]): Promise<void> {
		const { jobs } = this.context;
		await this.loadPromise;
		if (!jobs.hasJobsIn(...ACTIVE_STATES)) {
			if (!jobs.hasJobsIn("awaitingAudio", "overQuota", "needsFile"))
				this.removeJobs(jobs.listJobsIn(...FINISHED_STATES));
			await this.setPaused(false);
		}
		await enqueueFiles(this.context, pickedFiles, { isAutomatic: false });
	}

	async setPaused(isPaused: boolean): Promise<void> {
		if (isPaused !== this.context.store.get(this.isPausedAtom))
			await this.pauseFlag.updateValue(() => isPaused);
	}

	retryJobs(targets: readonly Pick<UploadJob, "id">[]): void {
		const { jobs } = this.context;
		for (const { id } of targets) {
			const job = jobs.getJob(id);
			if (!job || !canRetry(job)) continue;
			// The file may have changed since it was hashed.
			jobs.updateJob(id, { contentHash: undefined });
			if (jobs.isOwnJob(job)) requeueJob(this.context, job);
			else jobs.updateJob(id, createQueuedChange(job.kind));
		}
	}

	/** Stops the jobs and frees their reservations. Tracks that they added stay in the library. */
	removeJobs(targets: readonly Pick<UploadJob, "id">[]): void {
		for (const { id } of targets) this.context.jobs.removeJob(id);
	}

	/** Removes every job that has bytes left to send, and the sidecars that wait for them. */
	cancelBatch(): void {
		this.removeJobs(
			this.context.jobs.listJobsIn(
				"awaitingAudio",
				"needsFile",
				"overQuota",
				"pending",
				"uploading",
			),
		);
	}

	private cleanUpJob(
		previous: UploadJob | undefined,
		next: UploadJob | null,
	): void {
		const { files, jobs } = this.context;
		if (
			!previous?.localUri ||
			isFinished(previous) ||
			!jobs.isOwnJob(previous)
		)
			return;
		if (next?.localUri !== previous.localUri || isFinished(next))
			files.releaseFile(previous.localUri);
	}
}
