import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import { MAX_SYNC_WAIT_SECONDS } from "@cratewell/models/sync";
import type { TrackDetail } from "@cratewell/models/track";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort, waitForDelay } from "../store";
import {
	BackgroundTask,
	getRetryDelayMs,
	reportUnexpectedError,
} from "./background-task";
import type { LocalCopy } from "./local-copy";
import { isSearchOperation } from "./operation";
import type { OutboxEntry } from "./outbox";
import { sendOperation } from "./send-operation";

/** Changes that follow each other faster than this arrive together. */
const POLL_INTERVAL_MS = 150;

/** Fetches the results of operations that sync pages do not carry. */
interface SyncHooks {
	onTrackEdited(entry: OutboxEntry, track: TrackDetail): Promise<void>;
	pullSearchHistory(): Promise<void>;
}

/** Sends the outbox and pulls the server's changes. Any instance may do both; one at a time long-polls. */
export class SyncEngine {
	private readonly context: AccountContext;
	private readonly localCopy: LocalCopy;
	private readonly hooks: SyncHooks;
	private readonly pushTask: BackgroundTask;
	private readonly pullTask: BackgroundTask;
	/** Aborted to end the current long poll, or the delay after it. */
	private pollController = new AbortController();

	constructor(
		context: AccountContext,
		localCopy: LocalCopy,
		hooks: SyncHooks,
	) {
		this.context = context;
		this.localCopy = localCopy;
		this.hooks = hooks;
		this.pushTask = new BackgroundTask(context, "library-push", () =>
			this.sendPendingEntries(),
		);
		this.pullTask = new BackgroundTask(context, "library-pull", () =>
			this.pullChanges(),
		);
	}

	/** Loads the local copy, then keeps it in sync until the session ends. */
	startSync(): void {
		const { platform, store, connectivity, signal, userId, reportError } =
			this.context;
		const restartSync = () => {
			// A connection that was opened before a suspension or a network change may be dead.
			this.pollController.abort();
			this.syncNow();
		};
		unsubscribeOnAbort(signal, platform.onForeground(restartSync));
		unsubscribeOnAbort(
			signal,
			store.sub(connectivity.isOnlineAtom, () => {
				if (store.get(connectivity.isOnlineAtom)) restartSync();
			}),
		);
		unsubscribeOnAbort(signal, () => this.pollController.abort());
		new BackgroundTask(this.context, "library-load", () =>
			this.localCopy.readStorage(),
		).requestRun();
		platform.instances
			.runExclusive(`library-poll:${userId}`, () => this.pollForChanges())
			.catch(reportError);
	}

	/** Resolves to false if an entry could not be sent. */
	pushOutbox(): Promise<boolean> {
		return this.pushTask.requestRun();
	}

	async syncNow(): Promise<boolean> {
		const isPushed = await this.pushOutbox();
		return (await this.pullTask.requestRun()) && isPushed;
	}

	private async sendPendingEntries(): Promise<void> {
		// Another instance may have sent entries since this one last read them.
		await this.localCopy.readStorage();
		const entries = this.localCopy.outbox.listSendableEntries();
		for (const entry of entries)
			await this.localCopy.updateOutboxEntry(await this.sendEntry(entry));
		if (entries.length > 0) this.pullTask.requestRun();
	}

	/** Resolves to `entry` with its new status. Rejects if it must be sent again. */
	private async sendEntry(entry: OutboxEntry): Promise<OutboxEntry> {
		try {
			const track = await sendOperation(
				this.context.api.library,
				entry,
				this.localCopy.outbox.images,
			);
			if (track) await this.hooks.onTrackEdited(entry, track);
		} catch (error) {
			if (!(error instanceof ApiError) || error.isRetryable) throw error;
			const { code, message } = error;
			// not_found is no refusal: the record was deleted, which beats the edit.
			if (code !== "not_found")
				return {
					...entry,
					status: "refused",
					refusal: { code, message },
				};
		}
		return { ...entry, status: "sent" };
	}

	/** Pulls up to the last page, which then holds the result of every entry that was sent before. */
	private async pullChanges(): Promise<void> {
		await this.localCopy.readStorage();
		const sentEntries = this.localCopy.outbox.entries.filter(
			({ status }) => status === "sent",
		);
		let isCurrent = false;
		while (!isCurrent) isCurrent = await this.pullPage(this.context.signal);
		if (sentEntries.some(({ operation }) => isSearchOperation(operation)))
			await this.hooks.pullSearchHistory();
		await this.localCopy.deleteOutboxEntries(sentEntries);
	}

	/** Resolves to true if it stored the last page. */
	private async pullPage(
		signal: AbortSignal,
		waitSeconds?: number,
	): Promise<boolean> {
		const { cursor } = this.localCopy.replica.head;
		const page = await this.context.api.library
			.getChanges(
				{ since: cursor ?? undefined, wait: waitSeconds },
				signal,
			)
			.catch((error: unknown) => {
				if (!hasErrorCode(error, "cursor_expired")) throw error;
				return null;
			});
		return (
			(await this.localCopy.commitResponse(cursor, page)) &&
			page?.hasMore === false
		);
	}

	private async pollForChanges(): Promise<void> {
		let isCurrent = false;
		let failureCount = 0;
		while (!this.context.signal.aborted) {
			this.pollController = new AbortController();
			const { signal } = this.pollController;
			try {
				if (isCurrent)
					isCurrent = await this.pullPage(
						signal,
						MAX_SYNC_WAIT_SECONDS,
					);
				if (!isCurrent) isCurrent = await this.pullTask.requestRun();
				failureCount = isCurrent ? 0 : failureCount + 1;
				// Covers the entries of an earlier launch, or of an instance that has closed.
				if (
					isCurrent &&
					this.localCopy.outbox.entries.some(
						({ status }) => status !== "refused",
					)
				)
					this.syncNow();
			} catch (error) {
				reportUnexpectedError(this.context, error);
				// The next request must not wait, because only a response ends the offline state.
				isCurrent = false;
				failureCount++;
			}
			await waitForDelay(
				failureCount > 0
					? getRetryDelayMs(failureCount)
					: POLL_INTERVAL_MS,
				signal,
			);
		}
	}
}
