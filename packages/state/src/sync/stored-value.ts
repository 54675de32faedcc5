import { type Atom, atom, type PrimitiveAtom } from "jotai/vanilla";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";

/** One value in the account's storage, mirrored in an atom in every instance. */
export class StoredValue<Value> {
	readonly valueAtom: Atom<Value>;
	private readonly context: AccountContext;
	private readonly key: string;
	/** Names both the lock and the message topic. */
	private readonly channelName: string;
	private readonly writableAtom: PrimitiveAtom<Value>;
	private readonly loading: Promise<void>;

	constructor(context: AccountContext, key: string, defaultValue: Value) {
		const { platform, signal, userId, reportError } = context;
		this.context = context;
		this.key = key;
		this.channelName = `${key}:${userId}`;
		this.writableAtom = atom(defaultValue);
		this.valueAtom = this.writableAtom;
		const reloadValue = () =>
			platform.instances
				.runExclusive(this.channelName, () => this.readValue())
				.catch(reportError);
		unsubscribeOnAbort(
			signal,
			platform.instances.onMessage(this.channelName, reloadValue),
		);
		this.loading = reloadValue();
	}

	waitUntilLoaded(): Promise<void> {
		return this.loading;
	}

	updateValue(getNextValue: (current: Value) => Value): Promise<void> {
		const { platform, storage, store } = this.context;
		return platform.instances.runExclusive(this.channelName, async () => {
			await this.readValue();
			const value = getNextValue(store.get(this.valueAtom));
			await storage.writeEntries([[this.key, value]]);
			store.set(this.writableAtom, value);
			platform.instances.broadcastMessage(this.channelName, null);
		});
	}

	private async readValue(): Promise<void> {
		const value = await this.context.storage.readValue<Value>(this.key);
		if (value !== undefined)
			this.context.store.set(this.writableAtom, value);
	}
}
