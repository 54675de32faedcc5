import { useDeferredValue } from "react";

/** Returns the `text` to render results for. It lags, so that typing interrupts results that are already outdated. */
export function useTypedText(text: string): string {
	return useDeferredValue(text);
}
