import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { promisify } from "node:util";
import { getDatabaseUrl } from "@cratewell/dev-server/postgres";
import { waitUntilProcessed } from "@cratewell/dev-server/upload-file";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import {
	afterAll,
	beforeAll,
	describe,
	expect,
	it,
	onTestFinished,
} from "vitest";
import { signUp } from "../support/accounts";
import {
	createServerEnvironment,
	findFreePort,
} from "../support/server-environment";
import {
	buildProcessEnvironment,
	REPOSITORY_DIRECTORY,
	startServerProcess,
} from "../support/server-process";
import {
	createNoiseFile,
	createUpload,
	openPut,
	uploadContent,
	waitUntilOffset,
} from "../support/uploads";
import { startBlockedIngest } from "./blocked-ingest";

const runProgram = promisify(execFile);
const environment = await createServerEnvironment();
afterAll(() => environment.dispose());

/** Runs the production entry with its output captured. */
function runMain(variables) {
	const run = runProgram(process.execPath, ["server/dist/main.js"], {
		cwd: REPOSITORY_DIRECTORY,
		env: buildProcessEnvironment({
			...environment.variables,
			...variables,
		}),
	});
	const result = run.catch((error) => error);
	onTestFinished(async () => {
		run.child.kill();
		await result;
	});
	return { child: run.child, result };
}

function waitUntilHealthy() {
	return waitUntil("the server is healthy", () =>
		// A connection that the cluster hands to a process that was just killed is never answered.
		fetch(`${environment.url}/api/health`, {
			signal: AbortSignal.timeout(2_000),
		}).then(
			({ ok }) => ok,
			() => false,
		),
	);
}

describe("start-up", () => {
	it("refuses to start without ffmpeg", async () => {
		expect(
			await runMain({ PATH: environment.storageDirectory }).result,
		).toMatchObject({
			code: 1,
			stderr: expect.stringMatching(/^.*Install ffmpeg.*\n$/),
		});
	});

	it("names DATABASE_URL in one line if its database is missing", async () => {
		const variables = {
			DATABASE_URL: getDatabaseUrl("cratewell_missing"),
			PROCESS_COUNT: "2",
		};
		expect(await runMain(variables).result).toMatchObject({
			code: 1,
			stdout: "",
			stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
		});
	});

	it("names PORT in one line if the port is taken", async () => {
		const otherProgram = createServer().listen(0, "127.0.0.1");
		await once(otherProgram, "listening");
		onTestFinished(() => otherProgram.close());
		expect(
			await runMain({ PORT: otherProgram.address().port }).result,
		).toMatchObject({
			code: 1,
			stdout: "",
			stderr: expect.stringMatching(/^.*PORT.*\n$/),
		});
	});
});

describe("one process", () => {
	it("finishes an upload in progress before it exits on SIGTERM", async () => {
		const { child, result } = runMain();
		await waitUntilHealthy();
		const account = await signUp(environment);
		const content = createNoiseFile();
		const { id, uploadUrl } = await createUpload(account, content);
		const put = openPut(uploadUrl, content.length);
		put.write(content.subarray(0, 1_000));
		await waitUntilOffset(account, id, 1_000);

		child.kill("SIGTERM");
		await waitUntil("the port is closed", () =>
			fetch(`${environment.url}/api/health`).then(
				() => false,
				() => true,
			),
		);
		const [response] = await once(
			put.end(content.subarray(1_000)),
			"response",
		);
		await result;
		expect([response.statusCode, child.exitCode]).toEqual([200, 0]);
	});

	it("logs JSON lines without tokens, codes, addresses, signatures or searches", async () => {
		const { child, result } = runMain({
			LOG_LEVEL: "debug",
			SERVER_ROLE: "api",
		});
		await waitUntilHealthy();
		const account = await signUp(environment);
		const { uploadUrl } = await createUpload(account, createNoiseFile());
		await fetch(uploadUrl, { method: "PUT", body: "short" });
		await fetch(uploadUrl, { method: "PATCH" });
		await account.api.library.recordSearch({
			query: "private search",
			at: new Date().toISOString(),
		});
		child.kill();

		const { stdout } = await result;
		const { email } = account.user;
		const secrets = [
			account.token,
			email,
			environment.getSignInCode(email),
			new URL(uploadUrl).searchParams.get("signature"),
			"private search",
		];
		expect(
			stdout
				.trim()
				.split("\n")
				.map((line) => JSON.parse(line).route),
		).toContain("/api/uploads/:id/content");
		expect(secrets.filter((secret) => stdout.includes(secret))).toEqual([]);
	});
});

describe("a cluster of API processes, with workers apart", () => {
	const cluster = {};

	beforeAll(async () => {
		const metricsPort = await findFreePort();
		const variables = {
			...environment.variables,
			SERVER_ROLE: "api",
			PROCESS_COUNT: "2",
			METRICS_PORT: String(metricsPort),
		};
		Object.assign(cluster, await startServerProcess(variables), {
			metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
		});
	});
	afterAll(() => cluster.stop());

	it("runs a killed worker's job on another worker", async () => {
		const account = await signUp(environment);
		const { child, result } = runMain({ SERVER_ROLE: "worker" });
		await uploadContent(account, createNoiseFile());
		const ingest = await startBlockedIngest(environment, account);
		child.kill("SIGKILL");
		await result;
		await ingest.unblock();
		runMain({ SERVER_ROLE: "worker" });
		expect(
			await waitUntilProcessed(account.api, ingest.uploadId),
		).toMatchObject({ status: "ready" });
	});

	it("serves metrics on their own port only", async () => {
		const fetchText = async (url) => (await fetch(url)).text();
		const metricName = "cratewell_http_request_duration_seconds_count";
		expect(await fetchText(cluster.metricsUrl)).toContain(metricName);
		expect(await fetchText(`${cluster.url}/metrics`)).not.toContain(
			metricName,
		);
	});

	it("replaces its processes when they are killed", async () => {
		const { stdout } = await runProgram("pgrep", [
			"-P",
			String(cluster.pid),
		]);
		for (const pid of stdout.trim().split("\n"))
			process.kill(Number(pid), "SIGKILL");
		expect(await waitUntilHealthy()).toBe(true);
	});
});
