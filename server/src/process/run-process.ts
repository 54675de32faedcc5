import cluster from "node:cluster";
import {
	AggregatorRegistry,
	collectDefaultMetrics,
	register,
} from "prom-client";
import type { ServerServices } from "../app.module";
import { startMetricsServer } from "../metrics/metrics-server";
import { startApplicationContext, startServer } from "../start-server";
import { sendToPrimary } from "./startup-failure";

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs the server in this process, in its `SERVER_ROLE`, until SIGINT or SIGTERM. */
export async function runProcess(services: ServerServices): Promise<void> {
	const { settings } = services;
	if (settings.METRICS_PORT) collectDefaultMetrics();
	// In a cluster worker, the constructor subscribes to the primary's requests for metrics.
	if (cluster.isWorker) new AggregatorRegistry();
	else await startMetricsServer(settings, () => register.metrics());

	const app =
		settings.SERVER_ROLE === "worker"
			? await startApplicationContext(services)
			: await startServer(services);

	async function shutDown(): Promise<void> {
		setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
		await app.close();
		process.exit(0);
	}
	process.on("SIGINT", shutDown).on("SIGTERM", shutDown);
	sendToPrimary({ type: "started" });
}
