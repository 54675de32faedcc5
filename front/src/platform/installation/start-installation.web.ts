import type { Client } from "@cratewell/state/client";
import { waitForAtom } from "@cratewell/state/store";
import { atom, getDefaultStore } from "jotai";
import type { Workbox } from "workbox-window";
import { installOfferAtom, pendingUpdateAtom } from "./installation-state";
import { refreshCachedPolicy } from "./refresh-cached-policy";

declare global {
	interface WindowEventMap {
		/** Only Chromium has it. */
		beforeinstallprompt: Event & { prompt(): Promise<unknown> };
	}
}

/** Every tab holds this lock, shared, until it closes. */
const OPEN_TAB_LOCK = "open-tab";

const store = getDefaultStore();

function captureInstallOffer(): void {
	addEventListener("beforeinstallprompt", (event) =>
		store.set(installOfferAtom, {
			install() {
				store.set(installOfferAtom, null);
				return event.prompt();
			},
		}),
	);
	addEventListener("appinstalled", () => store.set(installOfferAtom, null));
}

/** Activation deletes the old version's files, which another tab may still need. */
async function applyUpdate(workbox: Workbox) {
	const { held = [] } = await navigator.locks.query();
	if (held.filter(({ name }) => name === OPEN_TAB_LOCK).length > 1)
		return "blockedByOtherTabs";
	workbox.addEventListener("controlling", () => location.reload());
	workbox.messageSkipWaiting();
	return "applied";
}

async function registerServiceWorker({ device }: Client): Promise<void> {
	const workbox = new (await import("workbox-window")).Workbox("/sw.js");
	workbox.addEventListener("waiting", () =>
		store.set(pendingUpdateAtom, { apply: () => applyUpdate(workbox) }),
	);
	await workbox.register();
	// The browser checks only on navigation, and an installed app stays open for weeks. The check fails offline.
	device.platform.onForeground(() => workbox.update().catch(() => undefined));
	await refreshCachedPolicy();
}

/** Makes the web app installable and able to start offline. */
export async function startInstallation(
	clientPromise: Promise<Client>,
): Promise<void> {
	captureInstallOffer();
	navigator.locks.request(
		OPEN_TAB_LOCK,
		{ mode: "shared" },
		() => new Promise(() => {}),
	);
	const client = await clientPromise;
	// Caching the whole app must not compete with Welcome or with the first sync.
	const hasLibraryAtom = atom((get) => {
		const account = get(client.session.accountAtom);
		return account !== null && get(account.library.hasSyncedAtom);
	});
	await waitForAtom(store, hasLibraryAtom, client.device.signal);
	// It fails in some private windows and without a network. The app runs anyway, and the next launch tries again.
	await registerServiceWorker(client).catch(() => undefined);
}
