import { type Api, createApi } from "@cratewell/api/api";
import type { HttpClientOptions } from "@cratewell/api/http-client";
import type { KeyValueStore, Platform } from "../platform";
import type { Store } from "../store";
import { Connectivity } from "./connectivity";
import { Preferences } from "./preferences";
import { ServerClock } from "./server-clock";

export interface DeviceOptions {
	store: Store;
	platform: Platform;
	/** Stops every engine. */
	signal: AbortSignal;
	/** Receives unexpected errors of background work. */
	reportError(error: unknown): void;
}

/** What exists whether or not a user is signed in. */
export interface DeviceContext extends DeviceOptions {
	deviceStorage: KeyValueStore;
	preferences: Preferences;
	connectivity: Connectivity;
	clock: ServerClock;
}

export async function loadDeviceContext(
	options: DeviceOptions,
): Promise<DeviceContext> {
	const { store, platform, signal, reportError } = options;
	const deviceStorage = platform.openKeyValueStore("device");
	const preferences = new Preferences(deviceStorage, reportError);
	await preferences.loadValues();
	return {
		...options,
		deviceStorage,
		preferences,
		connectivity: new Connectivity(store, platform, signal),
		clock: new ServerClock(store, preferences),
	};
}

/** An API client whose responses update the device's connectivity and clock offset. */
export function createDeviceApi(
	device: DeviceContext,
	credentials: Pick<
		HttpClientOptions,
		"getToken" | "onUnauthorized" | "onAccountDeleted"
	>,
): Api {
	return createApi({
		...credentials,
		serverUrl: device.platform.serverUrl,
		onReachabilityChange: (isReachable) =>
			device.connectivity.setReachability(isReachable),
		onServerTime: (epochMs, elapsedMs) =>
			device.clock.recordServerTime(epochMs, elapsedMs),
	});
}
