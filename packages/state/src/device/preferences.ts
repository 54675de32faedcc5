import { atom, type WritableAtom } from "jotai/vanilla";
import type { KeyValueStore } from "../platform";

const KEY_PREFIX = "preference:";

/** A setting of this device. It outlives sign-out, so it must hold no account data. */
export interface Preference<Value> {
	key: string;
	defaultValue: Value;
}

type PreferenceAtom<Value> = WritableAtom<Value, [Value], void>;

export class Preferences {
	private readonly storage: KeyValueStore;
	private readonly onError: (error: unknown) => void;
	private readonly atoms = new Map<string, unknown>();
	private storedValues = new Map<string, unknown>();

	constructor(storage: KeyValueStore, onError: (error: unknown) => void) {
		this.storage = storage;
		this.onError = onError;
	}

	async loadValues(): Promise<void> {
		this.storedValues = await this.storage.readEntries(KEY_PREFIX);
	}

	getAtom<Value>(preference: Preference<Value>): PreferenceAtom<Value> {
		if (!this.atoms.has(preference.key))
			this.atoms.set(preference.key, this.createAtom(preference));
		return this.atoms.get(preference.key) as PreferenceAtom<Value>;
	}

	private createAtom<Value>({
		key,
		defaultValue,
	}: Preference<Value>): PreferenceAtom<Value> {
		const storageKey = KEY_PREFIX + key;
		const valueAtom = atom(
			(this.storedValues.get(storageKey) ?? defaultValue) as Value,
		);
		return atom(
			(get) => get(valueAtom),
			(_get, set, value: Value) => {
				set(valueAtom, value);
				this.storage
					.writeEntries([[storageKey, value]])
					.catch(this.onError);
			},
		);
	}
}
