import type { Atom, createStore } from "jotai/vanilla";
import type { Unsubscribe } from "./platform";

export type Store = ReturnType<typeof createStore>;

/** Ties a subscription's lifetime to `signal`. */
export function unsubscribeOnAbort(
	signal: AbortSignal,
	unsubscribe: Unsubscribe,
): void {
	if (signal.aborted) unsubscribe();
	else signal.addEventListener("abort", () => unsubscribe(), { once: true });
}

/** Resolves when `subscribe`'s callback runs or `signal` aborts, whichever is first. */
function waitForEvent(
	signal: AbortSignal,
	subscribe: (finish: () => void) => Unsubscribe,
): Promise<void> {
	if (signal.aborted) return Promise.resolve();
	return new Promise((resolve) => {
		function finishWaiting() {
			unsubscribe();
			signal.removeEventListener("abort", finishWaiting);
			resolve();
		}
		const unsubscribe = subscribe(finishWaiting);
		signal.addEventListener("abort", finishWaiting);
	});
}

/** Resolves early if `signal` aborts. */
export function waitForDelay(
	delayMs: number,
	signal: AbortSignal,
): Promise<void> {
	return waitForEvent(signal, (finish) => {
		const timer = setTimeout(finish, delayMs);
		return () => clearTimeout(timer);
	});
}

/** Resolves once `conditionAtom` is true, or early if `signal` aborts. */
export async function waitForAtom(
	store: Store,
	conditionAtom: Atom<boolean>,
	signal: AbortSignal,
): Promise<void> {
	if (store.get(conditionAtom)) return;
	await waitForEvent(signal, (finish) =>
		store.sub(conditionAtom, () => {
			if (store.get(conditionAtom)) finish();
		}),
	);
}
