import type { ServerServices } from "@cratewell/server/app.module";
import { parseSettings } from "@cratewell/server/settings/settings";
import { startServer } from "@cratewell/server/start-server";
import { afterAll, beforeAll } from "vitest";
import { createServerEnvironment } from "./server-environment";

interface TestServerOptions {
	variables?: Record<string, string>;
	receiptVerifiers?: ServerServices["receiptVerifiers"];
}

/** Starts the real server in this process. */
export async function startTestServer({
	variables,
	receiptVerifiers = [],
}: TestServerOptions = {}) {
	const environment = await createServerEnvironment(variables);
	const app = await startServer({
		settings: parseSettings(environment.variables),
		receiptVerifiers,
	});
	return {
		...environment,
		app,
		async close() {
			await app.close();
			await environment.dispose();
		},
	};
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs one server for the enclosing suite. The returned object is filled in by `beforeAll`. */
export function useTestServer(options?: TestServerOptions): TestServer {
	const server = {} as TestServer;
	beforeAll(async () => {
		Object.assign(server, await startTestServer(options));
	});
	afterAll(() => server.close());
	return server;
}
