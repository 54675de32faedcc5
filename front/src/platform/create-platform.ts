// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import type { Platform } from "@cratewell/state/platform";
import { createProcessCoordinator } from "@cratewell/state/process-coordinator";
import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import * as SecureStore from "expo-secure-store";
import { onForeground } from "./foreground";
import { openKeyValueStore } from "./key-value-store";

const TOKEN_KEY = "session-token";
/** A locked phone must be able to read the token to renew stream links. */
const TOKEN_OPTIONS = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createPlatform(serverUrl: string): Platform {
	// netinfo would poll a Google host. Connectivity probes our own server instead.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return {
		serverUrl,
		deviceName: modelName ?? "Phone",
		instances: createProcessCoordinator(),
		tokenStore: {
			readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
			writeToken: (token) =>
				SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
			deleteToken: () =>
				SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
		},
		createId: randomUUID,
		openKeyValueStore,
		onForeground,
		onNetworkChange: (listener) =>
			NetInfo.addEventListener(({ isConnected, type }) =>
				listener({
					isConnected: isConnected !== false,
					isCellular: type === "cellular",
				}),
			),
	};
}
