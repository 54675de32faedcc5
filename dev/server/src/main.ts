import { subscribe } from "node:diagnostics_channel";
import { runProcess } from "@cratewell/server/process/run-process";
import { reportStartupFailure } from "@cratewell/server/process/startup-failure";
import { parseSettings } from "@cratewell/server/settings/settings";
import type { FastifyInstance } from "fastify";
import { SandboxStore } from "./sandbox-store";

const sandboxStore = new SandboxStore();

// The store shares the API's origin, so every device that reaches the API reaches it.
subscribe("fastify.initialization", (message) =>
	sandboxStore.registerRoutes(
		(message as { fastify: FastifyInstance }).fastify,
	),
);

try {
	await runProcess({
		settings: parseSettings(process.env),
		receiptVerifiers: [sandboxStore],
	});
} catch (error) {
	reportStartupFailure(error);
}
