import { useFocusEffect } from "expo-router";
import { type Atom, useStore } from "jotai";
import { useCallback, useState } from "react";

/** Ignores changes while the screen is behind another, so that a costly atom is not recomputed there. */
export function useFocusedAtomValue<Value>(valueAtom: Atom<Value>): Value {
	const store = useStore();
	const value = store.get(valueAtom);
	// Unlike `useIsFocused`, this renders nothing on a focus change that finds the same value.
	const [renderedValue, setRenderedValue] = useState(value);
	if (!Object.is(renderedValue, value)) setRenderedValue(value);
	useFocusEffect(
		useCallback(() => {
			const renderValue = () => setRenderedValue(store.get(valueAtom));
			renderValue();
			return store.sub(valueAtom, renderValue);
		}, [store, valueAtom]),
	);
	return value;
}
