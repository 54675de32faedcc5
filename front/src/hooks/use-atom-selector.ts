import { type Atom, useStore } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

/**
 * Reads one row's part of an atom that all rows share, and renders again only when that part's
 * identity changes. Unlike an atom per row, it costs no new subscription when the row is recycled.
 */
export function useAtomSelector<Value, Selection>(
	atom: Atom<Value>,
	selectValue: (value: Value) => Selection,
): Selection {
	const store = useStore();
	const subscribe = useCallback(
		(listener: () => void) => store.sub(atom, listener),
		[store, atom],
	);
	return useSyncExternalStore(subscribe, () => selectValue(store.get(atom)));
}
