import { describeError } from "@cratewell/server/exceptions/error-code";
import { isFfmpegInstalled } from "@cratewell/server/transcode/ffmpeg";
import getPort from "get-port";
import { DatabaseError } from "pg";
import {
	createDatabase,
	DEV_DATABASE_NAME,
	DEV_DATABASE_URL,
	runQuery,
} from "./postgres";

/** PostgreSQL's `invalid_catalog_name`. */
const MISSING_DATABASE_CODE = "3D000";

/** A problem with the developer's machine. The message is one line that says what to do. */
export class PreflightError extends Error {}

export async function assertPortsFree(
	portsByVariable: Record<string, number>,
): Promise<void> {
	for (const [variable, port] of Object.entries(portsByVariable))
		if ((await getPort({ port })) !== port)
			throw new PreflightError(
				`Port ${port} is taken: stop the program that uses it, or set ${variable} to a free port.`,
			);
}

async function createDatabaseIfMissing(): Promise<void> {
	try {
		await runQuery(DEV_DATABASE_URL, "SELECT 1");
	} catch (error) {
		const isMissing =
			error instanceof DatabaseError &&
			error.code === MISSING_DATABASE_CODE;
		if (!isMissing) throw error;
		await createDatabase(DEV_DATABASE_NAME);
	}
}

export async function prepareDatabase(): Promise<void> {
	try {
		await createDatabaseIfMissing();
	} catch (error) {
		const { host } = new URL(DEV_DATABASE_URL);
		throw new PreflightError(
			`Cannot use PostgreSQL at ${host} (${describeError(error)}): check that it is running, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/cratewell_dev.`,
		);
	}
}

export async function warnIfFfmpegMissing(): Promise<void> {
	if (await isFfmpegInstalled()) return;
	console.warn(
		"Warning: Can't run ffmpeg and ffprobe. Install ffmpeg. The demo library plays without it, but ALAC and AIFF uploads will fail.",
	);
}
