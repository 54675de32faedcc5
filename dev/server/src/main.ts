import {
	parseSettings,
	SettingsError,
} from "@cratewell/server/settings/settings";
import { startServer } from "@cratewell/server/start-server";

try {
	const app = await startServer({
		settings: parseSettings(process.env),
		receiptVerifiers: [],
	});
	app.enableShutdownHooks();
} catch (error) {
	if (!(error instanceof SettingsError)) throw error;
	process.stderr.write(`${error.message}\n`);
	process.exit(1);
}
