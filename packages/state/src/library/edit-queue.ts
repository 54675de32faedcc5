import type { ApiErrorCode } from "@cratewell/api/api-error";
import type { Atom } from "jotai/vanilla";
import { isSearchOperation, type Operation } from "../sync/operation";
import type { PendingImage } from "../sync/outbox";
import type { SyncEngine } from "../sync/sync-engine";
import type { LibraryState } from "./library-state";

/** An edit that the server refused for good. It no longer shows in the library. */
export interface RefusedEdit {
	id: string;
	operation: Operation;
	code: ApiErrorCode;
	message: string;
}

/** The edits that the server does not have yet. */
export class EditQueue {
	/** Edits and plays that would be lost by signing out now. Searches are not counted. */
	readonly pendingCountAtom: Atom<number>;
	readonly refusedEditsAtom: Atom<readonly RefusedEdit[]>;
	private readonly state: LibraryState;
	private readonly sync: SyncEngine;

	constructor(state: LibraryState, sync: SyncEngine) {
		this.state = state;
		this.sync = sync;
		const listEdits = () =>
			state.localCopy.outbox.entries.filter(
				({ operation }) => !isSearchOperation(operation),
			);
		this.pendingCountAtom = state.createAtom(
			() =>
				listEdits().filter(({ status }) => status === "pending").length,
		);
		this.refusedEditsAtom = state.createDeepEqualAtom(() =>
			listEdits().flatMap(({ id, operation, refusal }) =>
				refusal ? { id, operation, ...refusal } : [],
			),
		);
	}

	dismissRefusedEdit(editId: string): Promise<void> {
		const { localCopy } = this.state;
		return localCopy.deleteOutboxEntries(
			localCopy.outbox.entries.filter(
				({ id, refusal }) => refusal && id === editId,
			),
		);
	}

	/**
	 * Applies the operations synchronously, or once the local copy is loaded, and resolves when they
	 * are durable. `createOperations` may throw to refuse the edit.
	 */
	async submitOperations(
		createOperations: () => Operation[],
		image?: PendingImage,
	): Promise<void> {
		const { localCopy, context } = this.state;
		if (!localCopy.isLoaded) await localCopy.readStorage();
		if (context.signal.aborted)
			throw new Error("Cannot store an edit after the session has ended");
		const operations = createOperations();
		if (operations.length === 0) return;
		await localCopy.appendOperations(operations, image);
		this.sync.pushOutbox();
	}
}
