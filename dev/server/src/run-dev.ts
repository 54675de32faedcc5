import { styleText } from "node:util";
import { startApiProcess } from "./api-process";
import {
	type DevSettings,
	getPublicApiUrl,
	readDevSettings,
} from "./dev-settings";
import { startExpoProcess } from "./expo-process";
import { startMailInbox } from "./mail-inbox";
import { DEV_DATABASE_URL } from "./postgres";
import {
	assertPortsFree,
	PreflightError,
	prepareDatabase,
	warnIfFfmpegMissing,
} from "./preflight";
import { DEMO_EMAIL, seedDemoAccount } from "./seed-demo-account";
import { Supervisor } from "./supervisor";

function printBanner(settings: DevSettings): void {
	const { lanAddress, ports } = settings;
	const rows = {
		App: styleText("bold", `http://localhost:${ports.APP_PORT}`),
		"Test login": `${styleText("bold", DEMO_EMAIL)} (sign-in codes print here)`,
		"Mail inbox": `http://localhost:${ports.INBOX_PORT}`,
		"API docs": `${getPublicApiUrl(settings)}/api/docs`,
		Phone: lanAddress
			? `http://${lanAddress}:${ports.APP_PORT} (open to everyone on this network)`
			: "npm run dev -- --lan",
	};
	console.log("\nCratewell is ready. Ctrl-C stops it.\n");
	for (const [label, value] of Object.entries(rows))
		console.log(`  ${label.padEnd(12)}${value}`);
	console.log();
}

async function startDevEnvironment(supervisor: Supervisor): Promise<void> {
	const settings = readDevSettings();
	await assertPortsFree(settings.ports);
	await prepareDatabase();
	await warnIfFfmpegMissing();

	console.log(
		"Starting Cratewell. The first run builds the app and uploads the demo library...",
	);
	const inbox = await startMailInbox(settings.ports.INBOX_PORT);
	await Promise.all([
		startExpoProcess(supervisor, settings),
		startApiProcess(supervisor, settings, inbox.smtpUrl).then((serverUrl) =>
			seedDemoAccount({
				serverUrl,
				databaseUrl: DEV_DATABASE_URL,
				getSignInCode: inbox.getSignInCode,
			}),
		),
	]);

	inbox.onSignInCode((email, code) =>
		console.log(`Sign-in code for ${email}: ${styleText("bold", code)}`),
	);
	printBanner(settings);
}

const supervisor = new Supervisor();
try {
	await startDevEnvironment(supervisor);
} catch (error) {
	await supervisor.shutDown(
		error instanceof PreflightError ? error.message : error,
	);
}
