import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import type { TrackDetail } from "@cratewell/models/track";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { BackgroundTask } from "./background-task";
import { ChangePuller } from "./change-puller";
import type { LocalCopy } from "./local-copy";
import { listOrderingKeys } from "./operation";
import type { OutboxEntry } from "./outbox";
import { sendOperation } from "./send-operation";

/** Fetches the results of operations that sync pages do not carry. */
interface SyncHooks {
	onTrackEdited(entry: OutboxEntry, track: TrackDetail): Promise<void>;
	pullSearchHistory(): Promise<void>;
}

/** Sends the outbox, and decides when to send and pull. */
export class SyncEngine {
	private readonly context: AccountContext;
	private readonly localCopy: LocalCopy;
	private readonly hooks: SyncHooks;
	private readonly pushTask: BackgroundTask;
	private readonly puller: ChangePuller;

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
		this.puller = new ChangePuller(
			context,
			localCopy,
			hooks.pullSearchHistory,
		);
	}

	/** Loads the local copy, then keeps it in sync until the session ends. */
	startSync(): void {
		const { platform, store, connectivity, signal } = this.context;
		const isOnline = () => store.get(connectivity.isOnlineAtom);
		// A long poll that was opened before a suspension or a network change may be dead.
		const subscriptions = [
			platform.onForeground(() => {
				this.puller.abortPoll();
				this.syncNow();
			}),
			store.sub(connectivity.isOnlineAtom, () => {
				if (!isOnline()) return;
				this.puller.abortPoll();
				this.pushTask.suggestRun();
				this.puller.task.suggestRun();
			}),
			// The instance that made an edit may close before it has sent it.
			platform.instances.onMessage(this.localCopy.channelName, () => {
				if (isOnline()) this.pushTask.suggestRun();
			}),
		];
		for (const unsubscribe of subscriptions)
			unsubscribeOnAbort(signal, unsubscribe);
		const loadTask = new BackgroundTask(this.context, "library-load", () =>
			this.localCopy.readStorage(),
		);
		for (const task of [loadTask, this.pushTask, this.puller.task])
			task.requestRun();
		this.puller.startPolling();
	}

	/** Resolves to false if an entry could not be sent. */
	pushOutbox(): Promise<boolean> {
		return this.pushTask.requestRun();
	}

	async syncNow(): Promise<boolean> {
		const isPushed = await this.pushOutbox();
		return (await this.puller.task.requestRun()) && isPushed;
	}

	private async sendPendingEntries(): Promise<void> {
		// Another instance may have sent entries since this one last read them.
		await this.localCopy.readStorage();
		// Images go last, so that a slow or failing upload holds up nothing else. Stamps decide the result.
		const entries = this.localCopy.outbox.listSendableEntries();
		const isImage = ({ operation }: OutboxEntry) =>
			operation.kind === "replaceArtwork";
		const orderedEntries = entries
			.filter((entry) => !isImage(entry))
			.concat(entries.filter(isImage));
		const serverError = await this.sendEntries(orderedEntries);
		if (entries.length > 0) this.puller.task.requestRun();
		if (serverError) throw serverError;
	}

	/**
	 * An `internal_error` may be specific to one entry, so it blocks only the entries that must follow
	 * that one. Resolves to the first such error, if any.
	 */
	private async sendEntries(entries: OutboxEntry[]): Promise<unknown> {
		const blockedKeys = new Set<string>();
		let serverError: unknown;
		function handleFailure(error: unknown): null {
			if (!hasErrorCode(error, "internal_error")) throw error;
			serverError ??= error;
			return null;
		}
		for (const entry of entries) {
			const keys = listOrderingKeys(entry.operation);
			const result = keys.some((key) => blockedKeys.has(key))
				? null
				: await this.sendEntry(entry).catch(handleFailure);
			if (!result) {
				for (const key of keys) blockedKeys.add(key);
				continue;
			}
			// If another instance took over while this one was frozen, it has sent the rest too.
			if (!(await this.localCopy.commitSendResult(result))) break;
		}
		return serverError;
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
}
