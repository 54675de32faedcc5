import { type Atom, useStore } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

/** `useAtomValue` for list items. That hook renders its component twice more for each new `atom`. */
export function useItemValue<Value>(atom: Atom<Value>): Value {
	const store = useStore();
	const subscribe = useCallback(
		(listener: () => void) => store.sub(atom, listener),
		[store, atom],
	);
	return useSyncExternalStore(subscribe, () => store.get(atom));
}
