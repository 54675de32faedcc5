import { createApi } from "@cratewell/api/api";
import { atom } from "jotai/vanilla";
import type { Platform } from "../platform";
import { type Store, unsubscribeOnAbort, waitForAtom } from "../store";

const FIRST_PROBE_DELAY_MS = 250;
const MAX_PROBE_DELAY_MS = 8_000;

/** Tracks whether the server is reachable, and probes it until it is. */
export class Connectivity {
	/** Starts true, so that launch waits for no request. */
	readonly isOnlineAtom = atom(true);
	readonly isCellularAtom = atom(false);
	private readonly store: Store;
	private readonly signal: AbortSignal;
	private readonly api;
	private isConnected = true;
	private probeTimer?: ReturnType<typeof setTimeout>;
	private probeDelayMs = FIRST_PROBE_DELAY_MS;

	constructor(store: Store, platform: Platform, signal: AbortSignal) {
		this.store = store;
		this.signal = signal;
		this.api = createApi({
			serverUrl: platform.serverUrl,
			getToken: async () => null,
			onReachabilityChange: (isReachable) =>
				this.setReachability(isReachable),
		});
		const unsubscribeNetwork = platform.onNetworkChange(
			({ isConnected, isCellular }) => {
				store.set(this.isCellularAtom, isCellular);
				// The probe decides: a server on this machine is reachable without a network.
				if (isConnected !== this.isConnected) this.probeServer();
				this.isConnected = isConnected;
			},
		);
		const unsubscribeForeground = platform.onForeground(() => {
			if (!store.get(this.isOnlineAtom)) this.probeServer();
		});
		unsubscribeOnAbort(signal, () => {
			unsubscribeNetwork();
			unsubscribeForeground();
			clearTimeout(this.probeTimer);
		});
	}

	setReachability(isReachable: boolean): void {
		this.store.set(this.isOnlineAtom, isReachable);
		// A request can still succeed just after the network is reported lost, so probing goes on without one.
		const isConfirmed = isReachable && this.isConnected;
		if (isConfirmed) this.probeDelayMs = FIRST_PROBE_DELAY_MS;
		if (isConfirmed || this.probeTimer !== undefined || this.signal.aborted)
			return;
		this.probeTimer = setTimeout(() => {
			this.probeTimer = undefined;
			this.probeServer();
		}, this.probeDelayMs);
		this.probeDelayMs = Math.min(this.probeDelayMs * 2, MAX_PROBE_DELAY_MS);
	}

	/** Updates `isOnlineAtom` with one health request. Never rejects. */
	async probeServer(): Promise<void> {
		await this.api.auth.checkHealth().catch(() => undefined);
	}

	waitUntilOnline(signal: AbortSignal): Promise<void> {
		return waitForAtom(this.store, this.isOnlineAtom, signal);
	}
}
