import { join } from "node:path";
import {
	buildApiEnvironment,
	DEV_DIRECTORY,
	type DevSettings,
	LOOPBACK_ADDRESS,
} from "./dev-settings";
import type { Supervisor } from "./supervisor";
import { waitUntilServing } from "./wait-until";

/** Starts the API and its job worker under `node --watch`, and returns its loopback URL once it is healthy. */
export async function startApiProcess(
	supervisor: Supervisor,
	settings: DevSettings,
	smtpUrl: string,
): Promise<string> {
	const child = supervisor.startNodeProcess(
		"The API",
		[
			"--watch",
			"--watch-preserve-output",
			"--import",
			"@swc-node/register/esm-register",
			join(DEV_DIRECTORY, "server/src/main.ts"),
		],
		{ env: buildApiEnvironment(settings, smtpUrl) },
	);
	child.stdout.pipe(process.stdout);
	const serverUrl = `http://${LOOPBACK_ADDRESS}:${settings.ports.PORT}`;
	await waitUntilServing(`${serverUrl}/api/health`);
	return serverUrl;
}
