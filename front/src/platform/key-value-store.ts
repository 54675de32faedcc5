import type { KeyValueStore } from "@cratewell/state/platform";
import { createMMKV } from "react-native-mmkv";

export function openKeyValueStore(name: string): KeyValueStore {
	const storage = createMMKV({ id: name });

	function parseValue(key: string) {
		const json = storage.getString(key);
		return json === undefined ? undefined : JSON.parse(json);
	}

	return {
		readValue: async (key) => parseValue(key),
		async readEntries(prefix) {
			const keys = storage
				.getAllKeys()
				.filter((key) => key.startsWith(prefix));
			return new Map(keys.sort().map((key) => [key, parseValue(key)]));
		},
		async writeEntries(entries) {
			for (const [key, value] of entries) {
				if (value === undefined) storage.remove(key);
				else storage.set(key, JSON.stringify(value));
			}
		},
		deleteAllEntries: async () => storage.clearAll(),
	};
}
