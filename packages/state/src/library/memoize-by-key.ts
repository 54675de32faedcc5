/** Caches `createValue`'s result for each key, for as long as the returned function lives. */
export function memoizeByKey<Key, Value>(
	createValue: (key: Key) => Value,
): (key: Key) => Value {
	const values = new Map<Key, Value>();
	return (key) => {
		let value = values.get(key);
		if (value === undefined) {
			value = createValue(key);
			values.set(key, value);
		}
		return value;
	};
}
