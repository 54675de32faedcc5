import { hasErrorCode } from "@cratewell/api/api-error";
import { MAX_SYNC_WAIT_SECONDS } from "@cratewell/models/sync";
import { atom } from "jotai/vanilla";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort, waitForAtom, waitForDelay } from "../store";
import { BackgroundTask, reportUnexpectedError } from "./background-task";
import type { LocalCopy } from "./local-copy";
import { isSearchOperation } from "./operation";

/** Changes that follow each other faster than this arrive together. */
const POLL_INTERVAL_MS = 150;
const FAILED_POLL_INTERVAL_MS = 1_000;

/** Brings the server's changes into the local copy. Any instance may pull; one at a time long-polls. */
export class ChangePuller {
	readonly task: BackgroundTask;
	private readonly context: AccountContext;
	private readonly localCopy: LocalCopy;
	private readonly pullSearchHistory: () => Promise<void>;
	/** True from a successful pull until a long poll fails or gets only part of the changes. */
	private readonly isCurrentAtom = atom(false);
	private pollController = new AbortController();

	constructor(
		context: AccountContext,
		localCopy: LocalCopy,
		pullSearchHistory: () => Promise<void>,
	) {
		this.context = context;
		this.localCopy = localCopy;
		this.pullSearchHistory = pullSearchHistory;
		this.task = new BackgroundTask(context, "library-pull", () =>
			this.pullChanges(),
		);
	}

	/** Polls in turn with the other instances until the session ends. */
	startPolling(): void {
		const { signal, reportError } = this.context;
		unsubscribeOnAbort(signal, () => this.abortPoll());
		this.pollForChanges().catch(reportError);
	}

	/** Ends the open long poll, if any. The next one uses a new connection. */
	abortPoll(): void {
		this.pollController.abort();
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
			await this.pullSearchHistory();
		await this.localCopy.deleteOutboxEntries(sentEntries);
		this.context.store.set(this.isCurrentAtom, true);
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
		const { platform, store, signal, userId } = this.context;
		while (!signal.aborted) {
			// An instance that closed between sending and pulling leaves sent entries behind.
			const hasSentEntries = this.localCopy.outbox.entries.some(
				({ status }) => status === "sent",
			);
			if (hasSentEntries || !store.get(this.isCurrentAtom))
				this.task.requestRun();
			await waitForAtom(store, this.isCurrentAtom, signal);
			await platform.instances.runPreemptible(
				`library-poll:${userId}`,
				async () => {
					if (!signal.aborted)
						await waitForDelay(await this.pollOnce(), signal);
				},
			);
		}
	}

	/** Resolves to the delay before the next poll. */
	private async pollOnce(): Promise<number> {
		this.pollController = new AbortController();
		const { signal } = this.pollController;
		let isCurrent = false;
		let delayMs = POLL_INTERVAL_MS;
		try {
			isCurrent = await this.pullPage(signal, MAX_SYNC_WAIT_SECONDS);
		} catch (error) {
			reportUnexpectedError(this.context, error);
			if (!signal.aborted) delayMs = FAILED_POLL_INTERVAL_MS;
		}
		this.context.store.set(this.isCurrentAtom, isCurrent);
		return delayMs;
	}
}
