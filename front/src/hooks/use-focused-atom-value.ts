import { useIsFocused } from "expo-router";
import { type Atom, atom, useAtomValue, useStore } from "jotai";
import { useMemo } from "react";

/** Keeps the last value while the screen is behind another, so that a costly atom is not recomputed there. */
export function useFocusedAtomValue<Value>(valueAtom: Atom<Value>) {
	const store = useStore();
	const isFocused = useIsFocused();
	return useAtomValue(
		useMemo(
			() => (isFocused ? valueAtom : atom(store.get(valueAtom))),
			[isFocused, store, valueAtom],
		),
	);
}
