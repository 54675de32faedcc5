import type { Platform } from "@cratewell/state/platform";
import { onForeground } from "./foreground";
import { openKeyValueStore } from "./key-value-store";
import { createTabCoordinator } from "./tab-coordinator";

declare global {
	interface Navigator {
		/** The Network Information API, which only Chromium has. */
		connection?: EventTarget & { type?: string };
	}
}

const TOKEN_KEY = "cratewell-session-token";

// In match order: Edge also says Chrome, Chrome also says Safari, and Android also says Linux.
const BROWSER_NAMES = {
	Edg: "Edge",
	Firefox: "Firefox",
	Chrome: "Chrome",
	Safari: "Safari",
};
const SYSTEM_NAMES = {
	Android: "Android",
	iPhone: "iPhone",
	iPad: "iPad",
	Mac: "Mac",
	Windows: "Windows",
	CrOS: "ChromeOS",
	Linux: "Linux",
};

function findUserAgentName(names: Record<string, string>): string | undefined {
	return Object.entries(names).find(([marker]) =>
		navigator.userAgent.includes(marker),
	)?.[1];
}

export function createPlatform(serverUrl: string): Platform {
	return {
		serverUrl,
		deviceName: [
			findUserAgentName(BROWSER_NAMES) ?? "Browser",
			findUserAgentName(SYSTEM_NAMES),
		]
			.filter(Boolean)
			.join(" on "),
		instances: createTabCoordinator(),
		tokenStore: {
			readToken: async () =>
				(await openKeyValueStore("token").readValue<string>(
					TOKEN_KEY,
				)) ?? null,
			writeToken: (token) =>
				openKeyValueStore("token").writeEntries([[TOKEN_KEY, token]]),
			deleteToken: () => openKeyValueStore("token").deleteAllEntries(),
		},
		createId: () => crypto.randomUUID(),
		openKeyValueStore,
		onForeground,
		onNetworkChange(listener) {
			const controller = new AbortController();
			const options = { signal: controller.signal };
			const reportStatus = () =>
				listener({
					isConnected: navigator.onLine,
					isCellular: navigator.connection?.type === "cellular",
				});
			addEventListener("online", reportStatus, options);
			addEventListener("offline", reportStatus, options);
			navigator.connection?.addEventListener(
				"change",
				reportStatus,
				options,
			);
			reportStatus();
			return () => controller.abort();
		},
	};
}
