import type { Unsubscribe } from "@cratewell/state/platform";

/** Calls `listener` when Escape is pressed while no dialog is open. */
export function onDismissRequest(listener: () => void): Unsubscribe {
	function handleKeyDown({ key }: KeyboardEvent) {
		if (key === "Escape" && !document.querySelector("[aria-modal]"))
			listener();
	}
	document.addEventListener("keydown", handleKeyDown);
	return () => document.removeEventListener("keydown", handleKeyDown);
}
