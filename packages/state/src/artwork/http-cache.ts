import { createDeviceApi, type DeviceContext } from "../device/device-context";
import type { Preference } from "../device/preferences";
import { unsubscribeOnAbort } from "../store";

const IS_CLEARING_PENDING: Preference<boolean> = {
	key: "isHttpCacheClearingPending",
	defaultValue: false,
};

/**
 * Returns a function that empties the browser's HTTP cache of covers and streamed audio. Only a
 * response header can do that, so a call made offline takes effect when the server is next reached.
 */
export function createHttpCacheEraser(device: DeviceContext): () => void {
	const { connectivity, preferences, signal, store } = device;
	const isPendingAtom = preferences.getAtom(IS_CLEARING_PENDING);
	const api = createDeviceApi(device, { getToken: async () => null });

	function clearIfPending(): void {
		if (!store.get(isPendingAtom) || !store.get(connectivity.isOnlineAtom))
			return;
		api.artwork.clearBrowserCache().then(
			() => store.set(isPendingAtom, false),
			() => undefined,
		);
	}

	unsubscribeOnAbort(
		signal,
		store.sub(connectivity.isOnlineAtom, clearIfPending),
	);
	clearIfPending();
	return () => {
		store.set(isPendingAtom, true);
		clearIfPending();
	};
}
