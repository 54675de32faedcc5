import type { Unsubscribe } from "@cratewell/state/platform";

/** Phones leave a screen only through its navigator, so there is nothing to intercept. */
export function interceptPageExit(_onBack: () => void): Unsubscribe {
	return () => {};
}
