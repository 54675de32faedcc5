import { type Atom, atom } from "jotai/vanilla";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";

/** Covers the first two probes of the server after a failed request. */
const GRACE_PERIOD_MS = 1_200;

/**
 * Returns an atom that is true while screens should show downloads only. One failed request does
 * not set it: the server must stay unreachable for a grace period, unless the device has no network.
 */
export function createIsOfflineAtom({
	connectivity,
	platform,
	signal,
	store,
}: AccountContext): Atom<boolean> {
	const isConnectedAtom = atom(true);
	const hasGracePeriodEndedAtom = atom(!store.get(connectivity.isOnlineAtom));
	let timer: ReturnType<typeof setTimeout> | undefined;
	const unsubscribeNetwork = platform.onNetworkChange(({ isConnected }) =>
		store.set(isConnectedAtom, isConnected),
	);
	const unsubscribeServer = store.sub(connectivity.isOnlineAtom, () => {
		clearTimeout(timer);
		if (store.get(connectivity.isOnlineAtom))
			store.set(hasGracePeriodEndedAtom, false);
		else
			timer = setTimeout(
				() => store.set(hasGracePeriodEndedAtom, true),
				GRACE_PERIOD_MS,
			);
	});
	unsubscribeOnAbort(signal, () => {
		unsubscribeNetwork();
		unsubscribeServer();
		clearTimeout(timer);
	});
	return atom(
		(get) =>
			!get(connectivity.isOnlineAtom) &&
			(get(hasGracePeriodEndedAtom) || !get(isConnectedAtom)),
	);
}
