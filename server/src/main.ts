import cluster from "node:cluster";
import { runCluster } from "./process/run-cluster";
import { reportStartupFailure } from "./process/startup-failure";
import { parseSettings, SettingsError } from "./settings/settings";
import { isFfmpegInstalled } from "./transcode/ffmpeg";

async function main(): Promise<void> {
	const settings = parseSettings(process.env);
	if (cluster.isPrimary) {
		if (!(await isFfmpegInstalled()))
			throw new SettingsError(
				"Can't run ffmpeg and ffprobe. Install ffmpeg, and put both programs on PATH.",
			);
		if (settings.PROCESS_COUNT > 1) return runCluster(settings);
	}
	// Loaded on demand, because the cluster's primary needs none of the application.
	const { runProcess } = await import("./process/run-process");
	await runProcess({ settings, receiptVerifiers: [] });
}

main().catch(reportStartupFailure);
