import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { waitUntil } from "@cratewell/dev-server/wait-until";

export const REPOSITORY_DIRECTORY = fileURLToPath(
	new URL("../..", import.meta.url),
);

const NODE_ARGUMENTS = {
	/** What `npm start` runs. Needs `npm run build`. */
	production: ["server/dist/main.js"],
	/** The entry in dev/, with sandbox billing. */
	sandbox: [
		"--import",
		"@swc-node/register/esm-register",
		"dev/server/src/main.ts",
	],
};

export type ServerEntry = keyof typeof NODE_ARGUMENTS;

/** Leaves out the developer's own settings, which could point a test at real data. */
export function buildProcessEnvironment(variables: Record<string, string>) {
	const { PATH, PGPASSWORD, PGUSER } = process.env;
	return { PATH, PGPASSWORD, PGUSER, ...variables };
}

/** Starts the server as a child process, and waits until it is healthy. */
export async function startServerProcess(
	variables: Record<string, string>,
	entry: ServerEntry = "production",
	logFileDescriptor?: number,
) {
	const child = spawn(process.execPath, NODE_ARGUMENTS[entry], {
		cwd: REPOSITORY_DIRECTORY,
		env: buildProcessEnvironment(variables),
		stdio: ["ignore", logFileDescriptor ?? "inherit", "inherit"],
	});
	const exitEvent = once(child, "exit");
	const url = `http://127.0.0.1:${variables.PORT}`;
	await waitUntil(`the server at ${url} is healthy`, async () => {
		if (child.exitCode !== null)
			throw new Error(`The server exited with code ${child.exitCode}`);
		const response = await fetch(`${url}/api/health`).catch(
			() => undefined,
		);
		return response?.ok;
	});
	return {
		url,
		pid: child.pid,
		async stop(signal: NodeJS.Signals = "SIGTERM") {
			child.kill(signal);
			await exitEvent;
		},
	};
}
