import { randomBytes, randomInt } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
	createDatabase,
	dropDatabase,
	getDatabaseUrl,
	runQuery,
} from "@cratewell/dev-server/postgres";
import getPort from "get-port";
import { startSmtpInbox } from "./smtp-inbox";

/** Returns a port that stays free until a server binds it, and while that server restarts. */
export async function findFreePort(): Promise<number> {
	// Below the ephemeral range, so no outgoing connection takes it.
	const port = await getPort({
		host: "127.0.0.1",
		port: Array.from({ length: 20 }, () => randomInt(12_000, 32_000)),
	});
	// The UDP port with the same number is a lock between test processes, held until this one exits.
	const lock = createSocket("udp4").unref().bind(port, "127.0.0.1");
	return once(lock, "listening").then(() => port, findFreePort);
}

/** Creates a throwaway database, storage directory and SMTP inbox, and the variables that point a server at them. */
export async function createServerEnvironment(
	overrides: Record<string, string> = {},
) {
	const databaseName = `cratewell_test_${randomBytes(6).toString("hex")}`;
	const databaseUrl = getDatabaseUrl(databaseName);
	await createDatabase(databaseName);
	const storageDirectory = await mkdtemp(join(tmpdir(), "cratewell-"));
	const inbox = await startSmtpInbox();
	const port = await findFreePort();
	const url = `http://127.0.0.1:${port}`;
	return {
		url,
		storageDirectory,
		inbox,
		variables: {
			DATABASE_URL: databaseUrl,
			SIGNING_SECRET: randomBytes(32).toString("hex"),
			SMTP_URL: inbox.url,
			MAIL_FROM: "Cratewell <no-reply@cratewell.test>",
			PUBLIC_URL: url,
			PORT: String(port),
			STORAGE_DIR: storageDirectory,
			LOG_LEVEL: "error",
			PROCESS_COUNT: "1",
			...overrides,
		},
		getSignInCode: inbox.getSignInCode,
		runQuery: (statement: string, values?: unknown[]) =>
			runQuery(databaseUrl, statement, values),
		async dispose() {
			await inbox.close();
			await dropDatabase(databaseName);
			await rm(storageDirectory, { recursive: true, force: true });
		},
	};
}

export type ServerEnvironment = Awaited<
	ReturnType<typeof createServerEnvironment>
>;
