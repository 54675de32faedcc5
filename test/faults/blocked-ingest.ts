import { waitUntil } from "@cratewell/dev-server/wait-until";
import { Client } from "pg";
import type { TestAccount } from "../support/accounts";
import type { ServerEnvironment } from "../support/server-environment";
import { createNoiseFile, createUpload, sendPart } from "../support/uploads";

/** Uploads a file while holding the account's row lock, so that its ingest job starts and cannot finish. */
export async function startBlockedIngest(
	environment: ServerEnvironment,
	account: TestAccount,
) {
	const content = createNoiseFile();
	const { id, uploadUrl } = await createUpload(account, content);
	const lockHolder = new Client(environment.variables.DATABASE_URL);
	await lockHolder.connect();
	await lockHolder.query("BEGIN");
	await lockHolder.query(
		"SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE",
		[account.user.id],
	);
	await sendPart(uploadUrl, content);
	await waitUntil("a worker has taken the job", async () => {
		const jobs = await environment.runQuery(
			"SELECT FROM graphile_worker.jobs WHERE task_identifier = 'ingest' AND locked_by IS NOT NULL",
		);
		return jobs.length > 0;
	});
	return { uploadId: id, unblock: () => lockHolder.end() };
}
