import type { KeyValueStore } from "@cratewell/state/platform";
import { openDB } from "idb";

const OBJECT_STORE = "entries";

/** Async, so that blocked storage rejects instead of throwing while the bundle loads. */
async function openDatabase() {
	return openDB("cratewell", 1, {
		upgrade: (database) => database.createObjectStore(OBJECT_STORE),
	});
}

// One database for all stores, so launch opens it once. Keys are `<store name>/<key>`.
const databasePromise = openDatabase();

export function openKeyValueStore(name: string): KeyValueStore {
	const namespace = `${name}/`;
	const getKeyRange = (prefix: string) =>
		IDBKeyRange.bound(namespace + prefix, `${namespace}${prefix}\uffff`);

	return {
		readValue: async (key) =>
			(await databasePromise).get(OBJECT_STORE, namespace + key),
		async readEntries(prefix) {
			const { store } = (await databasePromise).transaction(OBJECT_STORE);
			const range = getKeyRange(prefix);
			const [keys, values] = await Promise.all([
				store.getAllKeys(range),
				store.getAll(range),
			]);
			return new Map(
				keys.map((key, index) => [
					String(key).slice(namespace.length),
					values[index],
				]),
			);
		},
		async writeEntries(entries) {
			const { store, done } = (await databasePromise).transaction(
				OBJECT_STORE,
				"readwrite",
				{ durability: "strict" },
			);
			const requests = entries.map(([key, value]) =>
				value === undefined
					? store.delete(namespace + key)
					: store.put(value, namespace + key),
			);
			await Promise.all([...requests, done]);
		},
		deleteAllEntries: async () =>
			(await databasePromise).delete(OBJECT_STORE, getKeyRange("")),
	};
}
