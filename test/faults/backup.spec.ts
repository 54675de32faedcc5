import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { type Api, createApi } from "@cratewell/api/api";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { signUp } from "../support/accounts";
import { createServerEnvironment } from "../support/server-environment";
import {
	buildProcessEnvironment,
	REPOSITORY_DIRECTORY,
	startServerProcess,
} from "../support/server-process";
import { createNoiseFile, uploadContent } from "../support/uploads";
import { startWorkload } from "./workload";

const runProgram = promisify(execFile);
const source = await createServerEnvironment();
const target = await createServerEnvironment();
let server: Awaited<ReturnType<typeof startServerProcess>>;
let api: Api;
let newerCursor: string;

function copyFiles() {
	return cp(source.storageDirectory, target.storageDirectory, {
		recursive: true,
		filter: (path) => !/\.(part|tmp)$/.test(path),
	});
}

/** The steps of docs/operating.md. */
async function backUpAndRestore() {
	const dumpPath = join(target.storageDirectory, "database.dump");
	await copyFiles();
	await runProgram("pg_dump", [
		"--format=custom",
		`--file=${dumpPath}`,
		source.variables.DATABASE_URL,
	]);
	await copyFiles();
	await runProgram("pg_restore", [
		"--no-owner",
		`--dbname=${target.variables.DATABASE_URL}`,
		dumpPath,
	]);
}

beforeAll(async () => {
	server = await startServerProcess(source.variables);
	const account = await signUp(source);
	const workload = startWorkload([source.url], account.token, {
		seed: 1,
		purgesTracks: false,
	});
	await waitUntil(
		"the library has tracks",
		() => workload.tracks.length >= 5,
	);
	await backUpAndRestore();
	await workload.stop();
	await uploadContent(account, createNoiseFile());
	newerCursor = (await account.api.library.getChanges({})).cursor;
	await server.stop();

	server = await startServerProcess(target.variables);
	api = createApi({
		serverUrl: target.url,
		getToken: async () => account.token,
	});
});

afterAll(async () => {
	await server.stop();
	await Promise.all([source.dispose(), target.dispose()]);
});

describe("a backup taken during uploads", () => {
	it("restores to a library that the operator's verify command passes", async () => {
		const verification = runProgram(
			process.execPath,
			["server/dist/operator.js", "verify"],
			{
				cwd: REPOSITORY_DIRECTORY,
				env: buildProcessEnvironment(target.variables),
			},
		);
		await expect(verification).resolves.toMatchObject({ stderr: "" });
	});

	it("makes a device that was ahead of it sync from the start", async () => {
		await expect(
			api.library.getChanges({ since: newerCursor }),
		).rejects.toMatchObject({ code: "cursor_expired" });
		expect((await api.library.getChanges({})).tracks).not.toEqual([]);
	});

	it("finishes the uploads that were being processed", async () => {
		const selectUnfinished = () =>
			target.runQuery(
				"SELECT id FROM uploads WHERE status IN ('processing', 'failed')",
			);
		await expect.poll(selectUnfinished, { timeout: 50_000 }).toEqual([]);
	});
});
