// Jest loads this file as CommonJS, so it uses neither `import.meta` nor the server's own modules.
import { spawn } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import request from "supertest";
import type { Controls } from "./controls";

const NODE_ARGUMENTS = [
	"--import=tsx",
	"--input-type=module",
	'--eval=import "@cratewell/test/memory-server/main"',
];

/** JSON, so a global setup can hand it to test workers in an environment variable. */
interface MemoryServerAddress {
	url: string;
	/** Sign-in codes are files, because `getSignInCode` is synchronous. */
	codeDirectory: string;
}

export function getCodePath(codeDirectory: string, email: string): string {
	return join(codeDirectory, encodeURIComponent(email));
}

/** Returns a handle to an in-memory server that runs in another process. */
function connectToMemoryServer({ url, codeDirectory }: MemoryServerAddress) {
	function createRemoteControl<Name extends keyof Controls>(name: Name) {
		return async (
			...parameters: Parameters<Controls[Name]>
		): Promise<ReturnType<Controls[Name]>> => {
			const response = await request(url)
				.post(`/controls/${name}`)
				.send(parameters)
				.expect(200);
			return response.body.result;
		};
	}
	return {
		url,
		getSignInCode: (email: string) =>
			readFileSync(getCodePath(codeDirectory, email), "utf8"),
		setSwitches: createRemoteControl("setSwitches"),
		resetSwitches: createRemoteControl("resetSwitches"),
		seedTracks: createRemoteControl("seedTracks"),
		setPlan: createRemoteControl("setPlan"),
		expireCursors: createRemoteControl("expireCursors"),
	};
}

export async function startMemoryServerProcess() {
	const codeDirectory = mkdtempSync(join(tmpdir(), "cratewell-codes-"));
	const child = spawn(process.execPath, NODE_ARGUMENTS, {
		env: { ...process.env, CODE_DIRECTORY: codeDirectory },
		stdio: ["ignore", "inherit", "inherit", "ipc"],
	});
	const exitEvent = new Promise((resolve) => child.once("exit", resolve));
	const url = await new Promise<string>((resolve, reject) => {
		child.once("message", resolve);
		child.once("exit", (code) =>
			reject(new Error(`The in-memory server exited with code ${code}`)),
		);
	});
	const address = { url, codeDirectory };
	return {
		...connectToMemoryServer(address),
		address,
		async close(): Promise<void> {
			child.kill();
			await exitEvent;
			rmSync(codeDirectory, { recursive: true });
		},
	};
}
