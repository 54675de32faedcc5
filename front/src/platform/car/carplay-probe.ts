import type { DeviceContext } from "@cratewell/state/device/device-context";
import { NativeModules } from "react-native";

const PROBE_INTERVAL_MS = 4_000;

/** The method that patches/ adds to react-native-carplay. */
const nativeTimer: { waitForDelay(delayMs: number): Promise<void> } =
	NativeModules.RNCarPlay;

/**
 * Probes an unreachable server on a native timer, until `signal` aborts. JavaScript timers stop
 * while the car shows the app and the phone's screen is off: they follow that screen's display link.
 */
export async function probeWhileOffline(
	{ connectivity, store }: DeviceContext,
	signal: AbortSignal,
): Promise<void> {
	while (!signal.aborted) {
		if (!store.get(connectivity.isOnlineAtom))
			await connectivity.probeServer();
		await nativeTimer.waitForDelay(PROBE_INTERVAL_MS);
	}
}
