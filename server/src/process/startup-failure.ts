import cluster from "node:cluster";
import { SettingsError } from "../settings/settings";

/** What a server process tells the cluster's primary. */
export type StartupMessage =
	{ type: "started" } | { type: "startFailed"; reason: string };

export function sendToPrimary(message: StartupMessage): void {
	cluster.worker?.send(message);
}

/** Exits with the message of a SettingsError, and rethrows any other error. */
export function reportStartupFailure(error: unknown): void {
	if (!(error instanceof SettingsError)) throw error;
	// Every process fails alike, so the primary prints the reason once.
	if (cluster.isWorker)
		sendToPrimary({ type: "startFailed", reason: error.message });
	else {
		process.stderr.write(`${error.message}\n`);
		process.exit(1);
	}
}
