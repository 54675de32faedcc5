import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import { createMemoryDevice } from "@cratewell/test/support/memory-device";
import { createStore } from "jotai/vanilla";
import { expect, it, onTestFinished } from "vitest";
import { Connectivity } from "./connectivity";

const server = useMemoryServer();

it("goes offline although a request succeeded just after the network was lost", async () => {
	const device = createMemoryDevice(server.url);
	const store = createStore();
	const controller = new AbortController();
	onTestFinished(() => controller.abort());
	const connectivity = new Connectivity(
		store,
		device.createPlatform(),
		controller.signal,
	);
	device.setNetworkStatus({ isConnected: false, isCellular: false });
	await connectivity.probeServer();
	expect(store.get(connectivity.isOnlineAtom)).toBe(true);

	server.setSwitches({ networkFault: "dropRequest" });

	await expect.poll(() => store.get(connectivity.isOnlineAtom)).toBe(false);
});
