import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { DEV_DATABASE_NAME, DEV_DATABASE_URL } from "./postgres";
import { PreflightError } from "./preflight";

export const DEV_DIRECTORY = join(import.meta.dirname, "../..");
export const LOOPBACK_ADDRESS = "127.0.0.1";

function findLanAddress(): string {
	const network = Object.values(networkInterfaces())
		.flat()
		.find((entry) => entry?.family === "IPv4" && !entry.internal);
	const address = process.env.LAN_ADDRESS || network?.address;
	if (!address)
		throw new PreflightError(
			"No network address found: join the phone's network, or set LAN_ADDRESS.",
		);
	return address;
}

export function readDevSettings() {
	const { values: flags } = parseArgs({
		options: { lan: { type: "boolean" } },
	});
	return {
		/** This machine's address for a phone. Set only with `--lan`. */
		lanAddress: flags.lan ? findLanAddress() : undefined,
		/** Keyed by the environment variable that overrides each port. */
		ports: {
			PORT: Number(process.env.PORT || 4000),
			APP_PORT: Number(process.env.APP_PORT || 8081),
			INBOX_PORT: Number(process.env.INBOX_PORT || 1080),
		},
	};
}

export type DevSettings = ReturnType<typeof readDevSettings>;

export function getPublicApiUrl({ lanAddress, ports }: DevSettings): string {
	return `http://${lanAddress ?? "localhost"}:${ports.PORT}`;
}

/** The developer's environment overrides the defaults, but not the addresses that connect the dev processes. */
export function buildApiEnvironment(
	settings: DevSettings,
	smtpUrl: string,
): NodeJS.ProcessEnv {
	const { lanAddress, ports } = settings;
	const appHosts = ["localhost", LOOPBACK_ADDRESS, lanAddress].filter(
		Boolean,
	);
	return {
		SIGNING_SECRET: "cratewell-development-signing-secret",
		MAIL_FROM: "Cratewell <no-reply@cratewell.test>",
		LOG_LEVEL: "warn",
		// One directory per database, because the server deletes files that have no row.
		STORAGE_DIR: process.env.S3_BUCKET
			? undefined
			: join(DEV_DIRECTORY, "storage", DEV_DATABASE_NAME),
		...process.env,
		DATABASE_URL: DEV_DATABASE_URL,
		SMTP_URL: smtpUrl,
		HOST: lanAddress ? "0.0.0.0" : LOOPBACK_ADDRESS,
		PORT: String(ports.PORT),
		PUBLIC_URL: getPublicApiUrl(settings),
		CORS_ORIGINS: appHosts
			.map((host) => `http://${host}:${ports.APP_PORT}`)
			.join(","),
	};
}
