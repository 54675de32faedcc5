import { once } from "node:events";
import { createServer } from "node:net";
import { findFreePort } from "@cratewell/test/support/server-environment";
import { REPOSITORY_DIRECTORY } from "@cratewell/test/support/server-process";
import { execa } from "execa";
import { describe, expect, it, onTestFinished } from "vitest";

/** Listens on a free port until the test ends, and drops every connection. */
async function occupyPort() {
	const port = await findFreePort();
	const server = createServer((socket) => socket.destroy()).listen(
		port,
		"127.0.0.1",
	);
	onTestFinished(() => void server.close());
	await once(server, "listening");
	return port;
}

async function runDev(variables: Record<string, string>) {
	return execa("npm", ["run", "--silent", "dev"], {
		cwd: REPOSITORY_DIRECTORY,
		env: {
			PORT: String(await findFreePort()),
			APP_PORT: String(await findFreePort()),
			INBOX_PORT: String(await findFreePort()),
			...variables,
		},
		all: true,
		lines: true,
		reject: false,
	});
}

describe("npm run dev", () => {
	it("says in one line what to do when PostgreSQL does not answer", async () => {
		const port = await occupyPort();
		const { all: lines, exitCode } = await runDev({
			DATABASE_URL: `postgres://127.0.0.1:${port}/cratewell_dev`,
		});
		expect(lines).toEqual([
			expect.stringMatching(
				`^Cannot use PostgreSQL at 127.0.0.1:${port} .* set DATABASE_URL`,
			),
		]);
		expect(exitCode).toBe(1);
	});

	it("says in one line what to do when a port is taken", async () => {
		const port = await occupyPort();
		const { all: lines, exitCode } = await runDev({
			APP_PORT: String(port),
		});
		expect(lines).toEqual([
			`Port ${port} is taken: stop the program that uses it, or set APP_PORT to a free port.`,
		]);
		expect(exitCode).toBe(1);
	});
});
