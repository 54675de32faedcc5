import { waitUntilProcessed } from "@cratewell/dev-server/upload-file";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { Database } from "@cratewell/server/database/database";
import { parseSettings } from "@cratewell/server/settings/settings";
import { startServer } from "@cratewell/server/start-server";
import { Storage } from "@cratewell/server/storage/storage";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { signUp } from "../support/accounts";
import { createServerEnvironment } from "../support/server-environment";
import { S3_VARIABLES } from "../support/storage";
import {
	createNoiseFile,
	createUpload,
	sendPart,
	uploadContent,
} from "../support/uploads";
import { startBlockedIngest } from "./blocked-ingest";
import { startTcpProxy } from "./tcp-proxy";

const content = createNoiseFile();

/** Starts a server that reaches the service named by `settingName` through a proxy. */
async function startProxiedServer(
	settingName = "DATABASE_URL",
	defaultPort = 5432,
	variables = {},
) {
	const environment = await createServerEnvironment({
		...variables,
		LOG_LEVEL: "silent",
	});
	const proxy = await startTcpProxy(
		environment.variables[settingName],
		defaultPort,
	);
	const app = await startServer({
		settings: parseSettings({
			...environment.variables,
			[settingName]: proxy.url,
		}),
		receiptVerifiers: [],
	});
	onTestFinished(async () => {
		await app.close();
		await proxy.close();
		await environment.dispose();
	});
	return { environment, proxy, app, account: await signUp(environment) };
}

describe.each([
	{ name: "PostgreSQL", options: [] },
	...(S3_VARIABLES
		? [{ name: "the S3 store", options: ["S3_ENDPOINT", 80, S3_VARIABLES] }]
		: []),
])("an outage of $name", ({ options }) => {
	it("gives retryable errors, then ends without a restart", async () => {
		const { proxy, account } = await startProxiedServer(...options);
		const { id, uploadUrl } = await createUpload(account, content);
		await sendPart(uploadUrl, content, 0, 1_000);

		await proxy.close();
		await waitUntil(
			"health reports the outage",
			async () => (await account.http.get("/api/health")).status === 503,
		);
		expect(await sendPart(uploadUrl, content, 1_000)).toMatchObject({
			status: 503,
			body: { code: "service_unavailable" },
		});

		await proxy.open();
		await account.http.get("/api/health").expect(204);
		await sendPart(uploadUrl, content, 1_000);
		expect(await waitUntilProcessed(account.api, id)).toMatchObject({
			status: "ready",
		});
	});
});

describe("a PostgreSQL restart", () => {
	it("runs the interrupted job again", async () => {
		const { environment, proxy, account } = await startProxiedServer();
		const ingest = await startBlockedIngest(environment, account);
		await proxy.close();
		await ingest.unblock();
		await account.http.get("/api/me").expect(503);
		await proxy.open();
		expect(
			await waitUntilProcessed(account.api, ingest.uploadId),
		).toMatchObject({ status: "ready" });
	});

	it("leaks no connection when it interrupts BEGIN", async () => {
		const { app, account } = await startProxiedServer();
		const { pool, orm } = app.get(Database);
		for (let index = 0; index < pool.options.max; index++) {
			const client = await pool.connect();
			await client.end();
			vi.spyOn(pool, "connect").mockResolvedValueOnce(client);
			await expect(
				orm.transaction(async () => undefined),
			).rejects.toThrow("begin");
		}
		expect(await uploadContent(account, content)).toMatchObject({
			status: "ready",
		});
	});
});

describe("a full disk", () => {
	it("gives a retryable error, and the upload resumes once there is room", async () => {
		const { app, account } = await startProxiedServer();
		const { id, uploadUrl } = await createUpload(account, content);
		vi.spyOn(app.get(Storage), "stageObject").mockRejectedValueOnce(
			Object.assign(new Error("No space left on device"), {
				code: "ENOSPC",
			}),
		);
		expect(await sendPart(uploadUrl, content)).toMatchObject({
			status: 507,
			body: { code: "storage_full" },
		});
		await sendPart(uploadUrl, content);
		expect(await waitUntilProcessed(account.api, id)).toMatchObject({
			status: "ready",
		});
	});
});
