import { useMemo, useState } from "react";

interface Selection {
	keys: ReadonlySet<string>;
	/** The row that a range starts from. */
	anchorKey?: string;
	resetKey?: string;
}

/** Multi-select over a list's row keys. `selectedKeys` is null unless the list is selecting. A new `resetKey` ends it. */
export function useSelection(rowKeys: readonly string[], resetKey?: string) {
	const [selection, setSelection] = useState<Selection | null>(null);
	if (selection && selection.resetKey !== resetKey) setSelection(null);
	const commands = useMemo(
		() => ({
			toggleRow: (index: number) =>
				setSelection((previous) => {
					const anchorKey = rowKeys[index] as string;
					const keys = new Set(previous?.keys);
					if (!keys.delete(anchorKey)) keys.add(anchorKey);
					return { keys, anchorKey, resetKey };
				}),
			/** Adds the rows from the last toggled one to `index`. */
			selectRange: (index: number) =>
				setSelection((previous) => {
					const foundIndex = rowKeys.indexOf(
						previous?.anchorKey ?? "",
					);
					const anchorIndex = foundIndex >= 0 ? foundIndex : index;
					const range = rowKeys.slice(
						Math.min(anchorIndex, index),
						Math.max(anchorIndex, index) + 1,
					);
					const keys = new Set([...(previous?.keys ?? []), ...range]);
					return { keys, anchorKey: rowKeys[anchorIndex], resetKey };
				}),
			selectAll: () => setSelection({ keys: new Set(rowKeys), resetKey }),
			deselectAll: () => setSelection({ keys: new Set(), resetKey }),
			stopSelecting: () => setSelection(null),
		}),
		[rowKeys, resetKey],
	);
	return { selectedKeys: selection?.keys ?? null, commands };
}

export type SelectionCommands = ReturnType<typeof useSelection>["commands"];
