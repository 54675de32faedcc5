import { afterAll, afterEach, beforeAll } from "vitest";
import { type MemoryServer, startMemoryServer } from "./memory-server";

/** Runs one in-memory server for the enclosing suite, and clears its faults after each test. */
export function useMemoryServer(
	options?: Parameters<typeof startMemoryServer>[0],
): MemoryServer {
	const server = {} as MemoryServer;
	beforeAll(async () => {
		Object.assign(server, await startMemoryServer(options));
	});
	afterEach(() => {
		server.resetSwitches();
		server.setFaultSelector(() => null);
	});
	afterAll(() => server.close());
	return server;
}
