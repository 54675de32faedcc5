import type { SyncPage } from "@cratewell/models/sync";
import type { User } from "@cratewell/models/user";
import { dequal } from "dequal/lite";
import type { Unsubscribe } from "../platform";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import type { Operation } from "./operation";
import { Outbox, type OutboxEntry, type PendingImage } from "./outbox";
import { Replica } from "./replica";

/** Tells the other instances to read storage, and carries what they cannot learn from it. */
interface ChangeNotice {
	deletedTrackIds?: string[];
	user?: User;
}

/** The replica and the outbox, kept consistent between all instances of the app that share their storage. */
export class LocalCopy {
	readonly replica: Replica;
	readonly outbox: Outbox;
	/** Names both the storage lock and the message topic. */
	readonly channelName: string;
	isLoaded = false;
	private readonly context: AccountContext;
	private readonly onChange: () => void;
	private readonly deletionListeners = new Set<
		(trackIds: string[]) => void
	>();

	/** `onChange` runs after each change of the replica or the outbox in memory. */
	constructor(context: AccountContext, onChange: () => void) {
		this.context = context;
		this.onChange = onChange;
		this.channelName = `library:${context.userId}`;
		this.replica = new Replica(context.storage);
		this.outbox = new Outbox(context, () => this.replica.head.pulledAtMs);
		unsubscribeOnAbort(
			context.signal,
			context.platform.instances.onMessage<ChangeNotice>(
				this.channelName,
				(notice) =>
					this.readStorage()
						.then(() => this.applyNotice(notice))
						.catch(context.reportError),
			),
		);
	}

	onTracksDeleted(listener: (trackIds: string[]) => void): Unsubscribe {
		this.deletionListeners.add(listener);
		return () => this.deletionListeners.delete(listener);
	}

	/** Brings memory up to date with storage. */
	readStorage(): Promise<void> {
		return this.runLocked(async () => {
			await this.replica.readStoredChanges();
			await this.outbox.readStoredEntries();
			this.isLoaded = true;
		});
	}

	/** Applies `operations` synchronously, and resolves once they are durable. */
	async appendOperations(
		operations: Operation[],
		image?: PendingImage,
	): Promise<void> {
		const write = this.outbox.appendOperations(operations, image);
		this.onChange();
		await write.catch((error: unknown) => {
			this.onChange();
			throw error;
		});
		this.publishNotice({
			deletedTrackIds: operations.flatMap((operation) =>
				operation.kind === "deleteTracks" ? operation.trackIds : [],
			),
		});
	}

	/** Resolves to false, storing nothing, if another instance has sent `entry` in the meantime. */
	async commitSendResult(entry: OutboxEntry): Promise<boolean> {
		const isCommitted = await this.runLocked(() =>
			this.outbox.updatePendingEntry(entry),
		);
		if (isCommitted) this.publishNotice({});
		return isCommitted;
	}

	async deleteOutboxEntries(entries: readonly OutboxEntry[]): Promise<void> {
		if (entries.length === 0) return;
		await this.runLocked(() => this.outbox.deleteEntries(entries));
		this.publishNotice({});
	}

	/**
	 * Stores the response to a request with `cursor`; a null `page` means that the cursor expired.
	 * Resolves to false, storing nothing, if another response has moved the cursor in the meantime.
	 */
	async commitResponse(
		cursor: string | null,
		page: SyncPage | null,
	): Promise<boolean> {
		const { replica } = this;
		const isCommitted = await this.runLocked(async () => {
			await replica.readStoredChanges();
			if (replica.head.cursor !== cursor) return false;
			await (page
				? replica.commitPage(page, this.context.clock.getTimeMs())
				: replica.startResync());
			await replica.compactLog().catch(this.context.reportError);
			return true;
		});
		if (isCommitted)
			this.publishNotice({
				deletedTrackIds: page?.deletedTrackIds,
				user: page?.user,
			});
		return isCommitted;
	}

	private runLocked<Result>(task: () => Promise<Result>): Promise<Result> {
		return this.context.platform.instances.runExclusive(
			this.channelName,
			async () => {
				const result = await task();
				this.onChange();
				return result;
			},
		);
	}

	private publishNotice(notice: ChangeNotice): void {
		if (this.context.signal.aborted) return;
		this.context.platform.instances.broadcastMessage(
			this.channelName,
			notice,
		);
		this.applyNotice(notice);
	}

	private applyNotice({ deletedTrackIds, user }: ChangeNotice): void {
		const { store, userAtom } = this.context;
		if (user && !dequal(user, store.get(userAtom)))
			store.set(userAtom, user);
		if (deletedTrackIds?.length)
			for (const listener of this.deletionListeners)
				listener(deletedTrackIds);
	}
}
