import { setMaxListeners } from "node:events";
import type { Api } from "@cratewell/api/api";
import { ApiError } from "@cratewell/api/api-error";
import type { User } from "@cratewell/models/user";
import { loadDeviceContext } from "@cratewell/state/device/device-context";
import { LibraryEngine } from "@cratewell/state/library/library-engine";
import {
	createAccountContext,
	formatStoredToken,
} from "@cratewell/state/session/account-context";
import { createStore } from "jotai/vanilla";
import { onTestFinished, vi } from "vitest";
import { createMemoryDevice } from "./memory-device";

type LibraryApi = Api["library"];

interface LibraryRequest {
	name: keyof LibraryApi;
	parameters: unknown[];
	/** Sends the request to the server. */
	forward(): Promise<unknown>;
}

export function rejectAsUnreachable(): Promise<never> {
	return Promise.reject(
		new ApiError("unreachable", "The test dropped the request"),
	);
}

/** Waits until `assertion` passes, with a timeout that suits a loaded machine. */
export function waitForAssertion(assertion: () => unknown) {
	return vi.waitFor(assertion, { timeout: 20_000, interval: 10 });
}

/** A signed-in device whose library requests a test can observe, drop and change. */
export function createLibraryDevice(
	serverUrl: string,
	{ user, token }: { user: User; token: string },
) {
	const memoryDevice = createMemoryDevice(serverUrl);
	memoryDevice.token = formatStoredToken(user.id, token);
	const device = {
		memoryDevice,
		user,
		isOffline: false,
		/** The requests made while online, by every launch and tab. */
		requests: [] as LibraryRequest[],
		handleRequest: (request: LibraryRequest) => request.forward(),
		listRequests: (name: LibraryRequest["name"]) =>
			device.requests.filter((request) => request.name === name),
	};
	return device;
}

type LibraryDevice = ReturnType<typeof createLibraryDevice>;

function interceptRequests(device: LibraryDevice, api: LibraryApi): LibraryApi {
	return new Proxy(api, {
		get:
			(target, name: keyof LibraryApi) =>
			(...parameters: unknown[]) => {
				if (device.isOffline) return rejectAsUnreachable();
				const forward = () =>
					Reflect.apply(target[name], target, parameters);
				device.requests.push({ name, parameters, forward });
				return device.handleRequest({ name, parameters, forward });
			},
	});
}

/** Launches the library engine, or opens one more tab, and waits for the local copy. It stops with the test. */
export async function launchLibrary(device: LibraryDevice) {
	const controller = new AbortController();
	const { signal } = controller;
	// Node warns of a leak past ten listeners, and the engine has more subscriptions than that.
	setMaxListeners(50, signal);
	const store = createStore();
	const reportedErrors: unknown[] = [];
	const stop = () => controller.abort();
	onTestFinished(() => {
		stop();
		if (reportedErrors.length > 0) throw reportedErrors[0];
	});
	const deviceContext = await loadDeviceContext({
		store,
		signal,
		platform: device.memoryDevice.createPlatform(),
		reportError: (error) => reportedErrors.push(error),
	});
	const context = createAccountContext(
		deviceContext,
		device.user,
		signal,
		stop,
	);
	context.api.library = interceptRequests(device, context.api.library);
	const library = new LibraryEngine(context);
	await library.waitUntilLoaded();
	return { device, library, context, store, reportedErrors, stop };
}

/** Launches the library engine on a new device, and waits for its first sync. */
export async function launchSyncedLibrary(
	...parameters: Parameters<typeof createLibraryDevice>
) {
	const app = await launchLibrary(createLibraryDevice(...parameters));
	if (!(await app.library.syncNow()))
		throw new Error("The first sync failed");
	return app;
}
