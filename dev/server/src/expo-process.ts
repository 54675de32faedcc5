import { createRequire } from "node:module";
import { join } from "node:path";
import {
	DEV_DIRECTORY,
	type DevSettings,
	getPublicApiUrl,
	LOOPBACK_ADDRESS,
} from "./dev-settings";
import type { Supervisor } from "./supervisor";
import { waitUntilServing } from "./wait-until";

const PROJECT_DIRECTORY = join(DEV_DIRECTORY, "front");

/** Metro builds on the first request, so this requests the page's bundle before a browser does. */
async function warmWebBundle(appUrl: string): Promise<void> {
	const page = await waitUntilServing(appUrl);
	const bundlePath = (await page.text()).match(
		/src="([^"]+\.bundle[^"]*)"/,
	)?.[1];
	if (!bundlePath)
		throw new Error(`The page at ${appUrl} has no bundle script`);
	const bundle = await fetch(new URL(bundlePath, appUrl));
	await bundle.arrayBuffer();
	if (!bundle.ok)
		console.warn(
			"Warning: the web bundle failed to build. Open the app to see why.",
		);
}

/** Starts the Expo dev server, and resolves once the web bundle is built. */
export async function startExpoProcess(
	supervisor: Supervisor,
	settings: DevSettings,
): Promise<void> {
	const { lanAddress, ports } = settings;
	const expoCliPath = createRequire(
		join(PROJECT_DIRECTORY, "package.json"),
	).resolve("expo/bin/cli");
	const child = supervisor.startNodeProcess(
		"The Expo dev server",
		[
			expoCliPath,
			"start",
			lanAddress ? "--lan" : "--localhost",
			"--port",
			String(ports.APP_PORT),
		],
		{
			cwd: PROJECT_DIRECTORY,
			env: {
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				// Bonjour listens on every interface, even with --localhost.
				EXPO_UNSTABLE_BONJOUR: "0",
				EXPO_PUBLIC_SERVER_URL: getPublicApiUrl(settings),
				REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
			},
		},
	);
	// Discards the startup output, which prints the address before the app is ready.
	child.stdout.resume();
	await warmWebBundle(`http://${LOOPBACK_ADDRESS}:${ports.APP_PORT}`);
	child.stdout.pipe(process.stdout);
}
