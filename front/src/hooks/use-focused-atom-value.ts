import { useFocusEffect } from "expo-router";
import { type Atom, useStore } from "jotai";
import { useCallback, useLayoutEffect, useReducer, useRef } from "react";

/** Ignores changes while the screen is behind another, so that a costly atom is not recomputed there. */
export function useFocusedAtomValue<Value>(valueAtom: Atom<Value>): Value {
	const store = useStore();
	const value = store.get(valueAtom);
	const renderedValueRef = useRef(value);
	const [, renderAgain] = useReducer((count: number) => count + 1, 0);
	useLayoutEffect(() => {
		renderedValueRef.current = value;
	});
	// Unlike `useIsFocused`, this renders nothing on a focus change that finds the same value.
	useFocusEffect(
		useCallback(() => {
			if (store.get(valueAtom) !== renderedValueRef.current)
				renderAgain();
			return store.sub(valueAtom, renderAgain);
		}, [store, valueAtom]),
	);
	return value;
}
