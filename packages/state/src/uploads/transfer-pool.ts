import type { Atom } from "jotai/vanilla";
import { unsubscribeOnAbort, waitForAtom } from "../store";
import { requeueFittingJobs } from "./quota-watcher";
import { Transfer } from "./transfer";
import type { UploadContext } from "./upload-context";
import { isFinished, type UploadJob } from "./upload-job";

/** Runs this instance's pending jobs, a few at a time. */
export class TransferPool {
	private readonly context: UploadContext;
	private readonly isPausedAtom: Atom<boolean>;
	private readonly idleSlots: number[];
	private readonly controllersByJobId = new Map<string, AbortController>();
	/** The jobs that a pause stopped, which go first afterwards. */
	private readonly pausedJobIds = new Set<string>();

	constructor(context: UploadContext, isPausedAtom: Atom<boolean>) {
		this.context = context;
		this.isPausedAtom = isPausedAtom;
		this.idleSlots = [...Array(context.files.maxTransferCount).keys()];
	}

	startTransfers(): void {
		const { jobs, signal, store } = this.context;
		jobs.onChange((previous, next) => {
			if (next?.state === "pending" && jobs.isOwnJob(next))
				this.fillSlots();
			if (previous && !next) this.cancelJob(previous);
		});
		const unsubscribe = store.sub(this.isPausedAtom, () => {
			if (store.get(this.isPausedAtom)) this.abortTransfers();
			else this.fillSlots();
		});
		unsubscribeOnAbort(signal, () => {
			unsubscribe();
			this.abortTransfers();
		});
	}

	private abortTransfers(): void {
		for (const controller of this.controllersByJobId.values())
			controller.abort();
	}

	private cancelJob(job: UploadJob): void {
		const controller = this.controllersByJobId.get(job.id);
		if (controller) controller.abort();
		else if (this.context.jobs.isOwnJob(job) && !isFinished(job))
			this.releaseReservation(job);
	}

	/** If the request fails, the server ends the idle reservation by itself. */
	private async releaseReservation({ uploadId }: UploadJob): Promise<void> {
		if (!uploadId) return;
		await this.context.api.uploads.deleteUpload(uploadId).catch(() => null);
		requeueFittingJobs(this.context);
	}

	private fillSlots(): void {
		for (const slot of this.idleSlots.splice(0))
			this.runSlot(slot).catch(this.context.reportError);
	}

	private findNextJob(): UploadJob | undefined {
		const { jobs, signal, store } = this.context;
		if (signal.aborted || store.get(this.isPausedAtom)) return undefined;
		const pausedJob = [...this.pausedJobIds]
			.map((jobId) => jobs.getJob(jobId))
			.find((job) => job?.state === "pending");
		return (
			pausedJob ?? jobs.findJobIn("pending", (job) => jobs.isOwnJob(job))
		);
	}

	private async runSlot(slot: number): Promise<void> {
		const { library, platform, store } = this.context;
		// Without the whole library, a duplicate on a full account would be offered an upgrade.
		await waitForAtom(store, library.hasSyncedAtom, this.context.signal);
		// The lock makes all tabs share the slots, as they share the connections.
		while (this.findNextJob())
			await platform.instances.runPreemptible(`upload-slot:${slot}`, () =>
				this.runNextJob(),
			);
		this.idleSlots.push(slot);
	}

	private async runNextJob(): Promise<void> {
		const { jobs } = this.context;
		const job = this.findNextJob();
		if (!job) return;
		const controller = new AbortController();
		const { signal } = controller;
		this.controllersByJobId.set(job.id, controller);
		this.pausedJobIds.delete(job.id);
		jobs.updateJob(job.id, { state: "uploading" });
		const transfer = new Transfer(this.context, job, signal);
		const outcome = await transfer.runTransfer();
		this.controllersByJobId.delete(job.id);
		if (signal.aborted) this.pausedJobIds.add(job.id);
		if (jobs.getJob(job.id))
			jobs.updateJob(
				job.id,
				signal.aborted ? { state: "pending" } : outcome,
			);
		else await this.releaseReservation(transfer.job);
	}
}
