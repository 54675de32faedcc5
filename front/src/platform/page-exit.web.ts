import type { Unsubscribe } from "@cratewell/state/platform";

/** Makes the browser ask before it closes or reloads the page. */
export function confirmPageUnload(): Unsubscribe {
	const preventUnload = (event: Event) => event.preventDefault();
	addEventListener("beforeunload", preventUnload);
	return () => removeEventListener("beforeunload", preventUnload);
}

/** The browser changes the URL before the app can refuse to go back. */
export function undoBrowserBack(): void {
	history.forward();
}
