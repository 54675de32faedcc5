import type { Unsubscribe } from "@cratewell/state/platform";

// Phones have no page to unload and no address bar.

export function confirmPageUnload(): Unsubscribe {
	return () => {};
}

export function undoBrowserBack(): void {}
