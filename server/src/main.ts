import cluster from "node:cluster";
import { assertFfmpegInstalled } from "./process/assert-ffmpeg";
import { runCluster } from "./process/run-cluster";
import { reportStartupFailure } from "./process/startup-failure";
import { parseSettings } from "./settings/settings";

async function main(): Promise<void> {
	const settings = parseSettings(process.env);
	if (cluster.isPrimary) {
		await assertFfmpegInstalled();
		if (settings.PROCESS_COUNT > 1) return runCluster(settings);
	}
	// Loaded on demand, because the cluster's primary needs none of the application.
	const { runProcess } = await import("./process/run-process");
	await runProcess({ settings, receiptVerifiers: [] });
}

main().catch(reportStartupFailure);
