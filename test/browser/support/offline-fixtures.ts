import {
	createServerEnvironment,
	findFreePort,
	type ServerEnvironment,
} from "../../support/server-environment";
import { startServerProcess } from "../../support/server-process";
import { test as baseTest } from "./fixtures";
import { type NetworkProxy, startNetworkProxy } from "./network-proxy";
import { waitForServiceWorker } from "./offline";

interface Deployment {
	environment: ServerEnvironment;
	network: NetworkProxy;
	/** Ends the server's process, runs `steps`, and starts a new process. */
	runWhileStopped(steps: () => Promise<void>): Promise<void>;
}

/** Runs the production build behind a NetworkProxy. `signedInPage` has an active service worker. */
export const test = baseTest.extend<
	{ network: NetworkProxy },
	{ deployment: Deployment }
>({
	serviceWorkers: "allow",
	deployment: [
		async ({ entry }, use) => {
			const environment = await createServerEnvironment();
			const serverPort = await findFreePort();
			const startProcess = () =>
				startServerProcess(
					{ ...environment.variables, PORT: String(serverPort) },
					entry,
				);
			const network = await startNetworkProxy(
				Number(environment.variables.PORT),
				serverPort,
			);
			let serverProcess = await startProcess();
			async function runWhileStopped(steps: () => Promise<void>) {
				await serverProcess.stop("SIGKILL");
				try {
					await steps();
				} finally {
					serverProcess = await startProcess();
				}
			}
			await use({ environment, network, runWhileStopped });
			network.close();
			await serverProcess.stop("SIGKILL");
			await environment.dispose();
		},
		{ scope: "worker", timeout: 120_000 },
	],
	server: [
		({ deployment }, use) => use(deployment.environment),
		{ scope: "worker" },
	],
	network: [
		async ({ deployment: { network } }, use) => {
			network.reset();
			await use(network);
		},
		{ auto: true },
	],
	signedInPage: async ({ signedInPage }, use) => {
		await waitForServiceWorker(signedInPage);
		await use(signedInPage);
	},
});
