const valuesById = new Map<string, Map<string, string>>();

/** Unlike the mock that the library ships, instances with one `id` share their values across launches. */
export const mmkvModule = {
	createMMKV({ id }: { id: string }) {
		const values = valuesById.get(id) ?? new Map<string, string>();
		valuesById.set(id, values);
		return {
			getString: (key: string) => values.get(key),
			getAllKeys: () => [...values.keys()],
			set: (key: string, value: string) => void values.set(key, value),
			remove: (key: string) => values.delete(key),
			clearAll: () => values.clear(),
		};
	},
};

export const mmkv = {
	listKeys: () =>
		[...valuesById].flatMap(([id, values]) =>
			[...values.keys()].map((key) => `${id}/${key}`),
		),
	reset: () => valuesById.clear(),
};
