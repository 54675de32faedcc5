import { randomUUID } from "node:crypto";
import * as clientModule from "@cratewell/state/client";
import { cleanupAsync, renderAsync } from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry, Dimensions } from "react-native";
import { startApp } from "~/start-app";
import { startMemoryServerProcess } from "../../memory-server/memory-server-process";
import { carPlay } from "../fakes/carplay";
import { fileSystem } from "../fakes/file-system";
import { transfers } from "../fakes/file-transfers";
import { mmkv } from "../fakes/mmkv";
import { network } from "../fakes/network";
import { secureStore } from "../fakes/secure-store";
import { nativePlayer } from "../fakes/track-player";

const { startClient } = clientModule;
let processController = new AbortController();

export function setWindowSize(width: number, height: number) {
	const window = { width, height, scale: 3, fontScale: 1 };
	Dimensions.set({ window, screen: window });
}

/** Ends the app's process. Files, MMKV and the secure store keep their contents. */
async function killApp() {
	await cleanupAsync();
	processController.abort();
	transfers.abortAll();
	// Lets the engines issue their last native calls, which the reset then drops.
	await new Promise(setImmediate);
	nativePlayer.reset();
}

/** Runs the app's entry point with no screen mounted, as the car does. Kills the previous launch. */
async function launchApp(serverUrl: string) {
	await killApp();
	processController = new AbortController();
	const { signal } = processController;
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
	jest.spyOn(clientModule, "startClient").mockImplementation((options) =>
		startClient({ ...options, signal }),
	);
	const client = await startApp({ serverUrl });
	const Root = registerComponent.mock.lastCall[1]();
	const { store } = client.device;
	return {
		client,
		store,
		get account() {
			return store.get(client.session.accountAtom);
		},
		renderScreens: () => renderAsync(createElement(Root)),
	};
}

export const phone = {
	server: undefined as Awaited<ReturnType<typeof startMemoryServerProcess>>,
	email: "",
	killApp,
	launchApp: () => launchApp(phone.server.url),

	/** Seeds `tracks`, launches the app and signs in without a screen. */
	async launchSignedIn(
		tracks: Parameters<typeof phone.server.seedTracks>[1] = [],
	) {
		const { server, email } = phone;
		const seededTracks = await server.seedTracks(email, tracks);
		const app = await phone.launchApp();
		const { session } = app.client;
		await session.requestCode(email, "signIn");
		await session.verifyCode(email, server.getSignInCode(email));
		await app.account.library.syncNow();
		return Object.assign(app, {
			trackIds: seededTracks.map(({ id }) => id),
		});
	},

	async setAirplaneMode(isOn: boolean) {
		await phone.server.setSwitches({
			networkFault: isOn ? "dropRequest" : null,
		});
		network.setConnection(isOn ? "none" : "wifi");
	},
};

/**
 * Gives each test a newly installed app and a new email address, against one in-memory server.
 * A test fails if the app logs an error.
 */
export function registerPhoneHooks() {
	const consoleError = jest.spyOn(console, "error");

	beforeAll(async () => {
		phone.server = await startMemoryServerProcess();
	});
	beforeEach(async () => {
		// The engines update atoms outside `act`, as they do on a device.
		globalThis.IS_REACT_ACT_ENVIRONMENT = false;
		phone.email = `${randomUUID()}@example.com`;
		setWindowSize(390, 844);
		for (const fake of [fileSystem, transfers, mmkv, network, secureStore])
			fake.reset();
		carPlay.disconnect();
		consoleError.mockClear();
		await phone.server.resetSwitches();
	});
	afterEach(async () => {
		await killApp();
		expect(consoleError).not.toHaveBeenCalled();
	});
	afterAll(() => phone.server.close());
}
