interface Column {
	/** The field's distinct values. */
	values: unknown[];
	/** For each record, an index into `values`. Absent if every record has its own value. */
	indexes?: number[];
}

/**
 * Records of one shape, stored by column with each distinct value once. That is under half the size
 * of a JSON array, and decoded records share their strings.
 */
export interface RecordTable<Item> {
	length: number;
	/** Supplies the shape, and the fields that are equal in all records. */
	first?: Item;
	columns: Record<string, Column>;
}

export function encodeRecords<Item extends object>(
	records: readonly Item[],
): RecordTable<Item> {
	const [first] = records;
	const columns: Record<string, Column> = {};
	for (const field of Object.keys(first ?? {})) {
		const valueIndexes = new Map<unknown, number>();
		const indexes = records.map((record) => {
			const value = record[field as keyof Item];
			const index = valueIndexes.get(value) ?? valueIndexes.size;
			if (index === valueIndexes.size) valueIndexes.set(value, index);
			return index;
		});
		const values = [...valueIndexes.keys()];
		if (values.length > 1)
			columns[field] =
				values.length === records.length
					? { values }
					: { values, indexes };
	}
	return { length: records.length, first, columns };
}

export function decodeRecords<Item extends object>({
	length,
	first,
	columns,
}: RecordTable<Item>): Item[] {
	const records = Array.from({ length }, () => ({ ...first }));
	for (const [field, { values, indexes }] of Object.entries(columns)) {
		// An indexed loop, because without a JIT a callback for each cell doubles the load time.
		for (let row = 0; row < length; row++)
			(records[row] as Record<string, unknown>)[field] =
				values[indexes?.[row] ?? row];
	}
	return records as Item[];
}
