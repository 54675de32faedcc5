import { useMemo, useRef, useState } from "react";

/** Multi-select over a list's row keys. `selectedKeys` is null unless the list is selecting. */
export function useSelection(keys: readonly string[]) {
	const [selectedKeys, setSelectedKeys] =
		useState<ReadonlySet<string> | null>(null);
	const anchorIndexRef = useRef<number | null>(null);
	const commands = useMemo(
		() => ({
			toggleRow(index: number) {
				const key = keys[index] as string;
				anchorIndexRef.current = index;
				setSelectedKeys((previous) => {
					const next = new Set(previous);
					if (!next.delete(key)) next.add(key);
					return next;
				});
			},
			/** Adds the rows from the last toggled one to `index`. */
			selectRange(index: number) {
				anchorIndexRef.current ??= index;
				const range = keys.slice(
					Math.min(anchorIndexRef.current, index),
					Math.max(anchorIndexRef.current, index) + 1,
				);
				setSelectedKeys(
					(previous) => new Set([...(previous ?? []), ...range]),
				);
			},
			selectAll: () => setSelectedKeys(new Set(keys)),
			deselectAll: () => setSelectedKeys(new Set()),
			stopSelecting() {
				anchorIndexRef.current = null;
				setSelectedKeys(null);
			},
		}),
		[keys],
	);
	return { selectedKeys, commands };
}

export type SelectionCommands = ReturnType<typeof useSelection>["commands"];
