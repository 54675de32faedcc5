import type { Unsubscribe } from "@cratewell/state/platform";

/** Makes the browser ask before it closes or reloads the page, and calls `onBack` in place of its Back. */
export function interceptPageExit(onBack: () => void): Unsubscribe {
	const controller = new AbortController();
	const options = { signal: controller.signal };
	window.addEventListener(
		"beforeunload",
		(event) => event.preventDefault(),
		options,
	);
	window.navigation?.addEventListener(
		"navigate",
		(event) => {
			if (event.navigationType !== "traverse" || !event.cancelable)
				return;
			event.preventDefault();
			onBack();
		},
		options,
	);
	return () => controller.abort();
}
