import { runProcess } from "@cratewell/server/process/run-process";
import { reportStartupFailure } from "@cratewell/server/process/startup-failure";
import { parseSettings } from "@cratewell/server/settings/settings";

try {
	await runProcess({
		settings: parseSettings(process.env),
		receiptVerifiers: [],
	});
} catch (error) {
	reportStartupFailure(error);
}
