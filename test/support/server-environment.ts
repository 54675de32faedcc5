import { randomBytes, randomInt } from "node:crypto";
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

/** Picks below the ephemeral range, so no outgoing connection takes the port before the server binds it. */
export function findFreePort(): Promise<number> {
	return getPort({
		host: "127.0.0.1",
		port: Array.from({ length: 20 }, () => randomInt(12_000, 32_000)),
	});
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
