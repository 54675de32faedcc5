import cluster, { type Worker } from "node:cluster";
import { pino } from "pino";
import { AggregatorRegistry } from "prom-client";
import { startMetricsServer } from "../metrics/metrics-server";
import { type Settings, SettingsError } from "../settings/settings";
import { reportStartupFailure, type StartupMessage } from "./startup-failure";

const RESTART_DELAY_MS = 1_000;

/** Keeps `PROCESS_COUNT` server processes running on one port, until SIGINT or SIGTERM. */
export async function runCluster(settings: Settings): Promise<void> {
	const logger = pino({ level: settings.LOG_LEVEL });
	const registry = new AggregatorRegistry();
	await startMetricsServer(settings, () => registry.clusterMetrics());

	const workers = new Set<Worker>();
	let hasStarted = false;
	let isStopping = false;

	function startWorker(): void {
		if (isStopping) return;
		const worker = cluster.fork();
		workers.add(worker);
		worker.on("message", (message: StartupMessage) => {
			if (message.type === "started") hasStarted = true;
			if (message.type !== "startFailed") return;
			if (!hasStarted)
				reportStartupFailure(new SettingsError(message.reason));
			logger.error(message.reason);
			worker.process.kill();
		});
		// Sending to a process that has just died fails with EPIPE.
		worker.on("error", (err) =>
			logger.warn({ err }, "IPC with a server process failed"),
		);
		worker.on("exit", (exitCode, signal) => {
			workers.delete(worker);
			if (isStopping) return exitIfStopped();
			logger.error({ exitCode, signal }, "A server process exited");
			if (!hasStarted) process.exit(1);
			setTimeout(startWorker, RESTART_DELAY_MS);
		});
	}

	function exitIfStopped(): void {
		if (workers.size === 0) process.exit(0);
	}

	function stopWorkers(): void {
		isStopping = true;
		for (const worker of workers) worker.process.kill("SIGTERM");
		exitIfStopped();
	}

	process.on("exit", () => {
		for (const worker of workers) worker.process.kill("SIGKILL");
	});
	process.on("SIGINT", stopWorkers).on("SIGTERM", stopWorkers);
	for (let index = 0; index < settings.PROCESS_COUNT; index++) startWorker();
}
