import { OperatorError } from "./operator/operator-error";
import { createProgram } from "./operator/program";
import { parseSettings, SettingsError } from "./settings/settings";
import { startApplicationContext } from "./start-server";

const program = createProgram(async (command) => {
	const app = await startApplicationContext({
		// The `api` role enqueues jobs, and leaves running them to the server.
		settings: { ...parseSettings(process.env), SERVER_ROLE: "api" },
		receiptVerifiers: [],
	});
	try {
		await command(app, (line) => process.stdout.write(`${line}\n`));
	} finally {
		await app.close();
	}
});

program.parseAsync().catch((error: unknown) => {
	if (!(error instanceof OperatorError || error instanceof SettingsError))
		throw error;
	process.stderr.write(`error: ${error.message}\n`);
	process.exitCode = 1;
});
