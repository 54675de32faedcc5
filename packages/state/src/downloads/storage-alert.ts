import { type Atom, atom } from "jotai/vanilla";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import { StoredValue } from "../sync/stored-value";
import type { DownloadProgress } from "./download-progress";
import { isStorageFullError } from "./transfer-file";

/** Makes "Storage full" appear once for a batch of downloads, across automatic retries and restarts. */
export class StorageAlert {
	readonly isDueAtom: Atom<boolean>;
	private readonly context: AccountContext;
	private readonly wasShown: StoredValue<boolean>;

	constructor(
		context: AccountContext,
		{ pauseReasonAtom, pendingIdsAtom }: DownloadProgress,
	) {
		const { store, signal } = context;
		this.context = context;
		this.wasShown = new StoredValue(
			context,
			"downloads:storage-alert",
			false,
		);
		this.isDueAtom = atom(
			(get) =>
				get(pauseReasonAtom) === "storageFull" &&
				!get(this.wasShown.valueAtom),
		);
		const isQueueEmptyAtom = atom((get) => get(pendingIdsAtom).size === 0);
		unsubscribeOnAbort(
			signal,
			store.sub(isQueueEmptyAtom, () => {
				if (store.get(isQueueEmptyAtom)) this.setWasShown(false);
			}),
		);
	}

	/** Never rejects. */
	async setWasShown(wasShown: boolean): Promise<void> {
		if (this.context.store.get(this.wasShown.valueAtom) === wasShown)
			return;
		await this.wasShown
			.updateValue(() => wasShown)
			.catch((error: unknown) => {
				if (!isStorageFullError(error)) this.context.reportError(error);
			});
	}
}
