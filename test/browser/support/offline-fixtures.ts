import { test as baseTest } from "./fixtures";
import { type NetworkProxy, startNetworkProxy } from "./network-proxy";
import { waitForServiceWorker } from "./offline";

/** Sends the browser's requests through a NetworkProxy. `signedInPage` has an active service worker. */
export const test = baseTest.extend<{ network: NetworkProxy }>({
	serviceWorkers: "allow",
	network: async ({ server }, use) => {
		const network = await startNetworkProxy(Number(server.variables.PORT));
		await use(network);
		network.close();
	},
	proxy: ({ network }, use) => use({ server: network.url }),
	signedInPage: async ({ signedInPage }, use) => {
		await waitForServiceWorker(signedInPage);
		await use(signedInPage);
	},
});
