import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { loadDeviceContext } from "@cratewell/state/device/device-context";
import type {
	KeyValueStore,
	NetworkStatus,
	Platform,
} from "@cratewell/state/platform";
import { createProcessCoordinator } from "@cratewell/state/process-coordinator";
import type { AccountContext } from "@cratewell/state/session/account-context";
import { SessionEngine } from "@cratewell/state/session/session-engine";
import { createStore } from "jotai/vanilla";
import { onTestFinished } from "vitest";
import type { ServerHandle } from "./accounts";

function createMemoryStore(values: Map<string, string>): KeyValueStore {
	const parseValue = (key: string) =>
		values.has(key) ? JSON.parse(values.get(key) ?? "") : undefined;
	return {
		readValue: async (key) => parseValue(key),
		async readEntries(prefix) {
			const keys = [...values.keys()]
				.filter((key) => key.startsWith(prefix))
				.sort();
			return new Map(keys.map((key) => [key, parseValue(key)]));
		},
		async writeEntries(entries) {
			for (const [key, value] of entries) {
				if (value === undefined) values.delete(key);
				else values.set(key, JSON.stringify(value));
			}
		},
		deleteAllEntries: async () => values.clear(),
	};
}

/** A device whose storage outlives the app. Each `createPlatform` call is one launch, or one more tab. */
export function createMemoryDevice(serverUrl: string) {
	const stores = new Map<string, Map<string, string>>();
	const events = new EventEmitter().setMaxListeners(0);
	const { runExclusive } = createProcessCoordinator();
	let { runPreemptible } = createProcessCoordinator();
	let networkStatus: NetworkStatus = { isConnected: true, isCellular: false };

	function subscribeToEvent(
		name: string,
		listener: Parameters<EventEmitter["on"]>[1],
	) {
		events.on(name, listener);
		return () => void events.off(name, listener);
	}

	const device = {
		serverUrl,
		token: null as string | null,
		listStoredKeys: () =>
			[...stores].flatMap(([name, values]) =>
				[...values.keys()].map((key) => `${name}/${key}`),
			),
		setNetworkStatus(status: NetworkStatus) {
			networkStatus = status;
			events.emit("network", status);
		},
		enterForeground: () => events.emit("foreground"),
		/** Lets the instances that launch from now on ignore the preemptible locks of earlier ones. */
		preemptLocks() {
			({ runPreemptible } = createProcessCoordinator());
		},
		createPlatform(): Platform {
			const instanceId = randomUUID();
			return {
				serverUrl: device.serverUrl,
				deviceName: "Test device",
				createId: randomUUID,
				tokenStore: {
					readToken: async () => device.token,
					async writeToken(token) {
						device.token = token;
					},
					async deleteToken() {
						device.token = null;
					},
				},
				instances: {
					runExclusive,
					runPreemptible,
					broadcastMessage(topic, message) {
						const copy = structuredClone(message);
						queueMicrotask(() =>
							events.emit(`message:${topic}`, instanceId, copy),
						);
					},
					onMessage: (topic, listener) =>
						subscribeToEvent(
							`message:${topic}`,
							(senderId, message) => {
								if (senderId !== instanceId) listener(message);
							},
						),
				},
				openKeyValueStore(name) {
					const values = stores.get(name) ?? new Map();
					stores.set(name, values);
					return createMemoryStore(values);
				},
				onNetworkChange(listener) {
					listener(networkStatus);
					return subscribeToEvent("network", listener);
				},
				onForeground: (listener) =>
					subscribeToEvent("foreground", listener),
			};
		},
	};
	return device;
}

/** Launches the app's session on `memoryDevice`. It stops with the test, which fails if an engine reported an error. */
export async function startSession<Account>(
	memoryDevice: ReturnType<typeof createMemoryDevice>,
	startAccount: (context: AccountContext) => Account,
) {
	const controller = new AbortController();
	const store = createStore();
	const reportedErrors: unknown[] = [];
	onTestFinished(() => {
		controller.abort();
		if (reportedErrors.length > 0) throw reportedErrors[0];
	});
	const device = await loadDeviceContext({
		store,
		platform: memoryDevice.createPlatform(),
		signal: controller.signal,
		reportError: (error) => reportedErrors.push(error),
	});
	const session = new SessionEngine(device, {
		startAccount,
		eraseAccountFiles: async () => {},
	});
	await session.restoreSession();
	return {
		store,
		device,
		session,
		reportedErrors,
		getAccount: () => store.get(session.accountAtom),
		stop: () => controller.abort(),
	};
}

export async function signInSession<Account>(
	app: Awaited<ReturnType<typeof startSession<Account>>>,
	server: ServerHandle,
	email: string,
) {
	await app.session.requestCode(email, "signIn");
	await app.session.verifyCode(email, server.getSignInCode(email));
	return app.getAccount() as Account;
}
