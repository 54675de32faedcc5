import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { execaNode } from "execa";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { signUp } from "../support/accounts";
import { seedTracks } from "../support/seed-tracks";
import {
	createServerEnvironment,
	findFreePort,
	type ServerEnvironment,
} from "../support/server-environment";
import {
	REPOSITORY_DIRECTORY,
	startServerProcess,
} from "../support/server-process";

// These tests read the output of `npm run build`.

/** Text that survives minification, and the file outside the product that holds it. */
const DEV_MARKERS = [
	["sandbox-store", "dev/front/sandbox-billing.ts"],
	["sandbox-store", "dev/server/src/sandbox-store.ts"],
	["cratewell.test", "dev/server/src/seed-demo-account.ts"],
	["cratewell.test", "test/support/server-environment.ts"],
	["Test device", "test/support/memory-device.ts"],
];

function readRepositoryFile(path) {
	return readFile(join(REPOSITORY_DIRECTORY, path), "utf8");
}

async function readBuildFiles(directory, extension) {
	const names = await readdir(join(REPOSITORY_DIRECTORY, directory), {
		recursive: true,
	});
	const matchingNames = names.filter((name) => name.endsWith(extension));
	expect(matchingNames).not.toEqual([]);
	return Promise.all(
		matchingNames.map((name) => readRepositoryFile(join(directory, name))),
	);
}

describe("the production build", () => {
	it("makes the server from product sources only", async () => {
		const sourcePaths = (await readBuildFiles("server/dist", ".map"))
			.flatMap((sourceMap) => JSON.parse(sourceMap).sources)
			.map((path) => join("server/dist", path));
		expect(sourcePaths).toContain("server/src/main.ts");
		expect(
			sourcePaths.filter(
				(path) =>
					!/^(server|packages\/\w+)\/src\//.test(path) ||
					path.includes(".spec."),
			),
		).toEqual([]);
	});

	it.each(DEV_MARKERS)('lacks "%s" from %s', async (marker, sourcePath) => {
		expect(await readRepositoryFile(sourcePath)).toContain(marker);
		for (const directory of ["server/dist", "front/dist"]) {
			const scripts = await readBuildFiles(directory, ".js");
			expect(
				scripts.some((script) => script.includes(marker)),
				directory,
			).toBe(false);
		}
	});
});

describe("the production entries", () => {
	let server: ServerEnvironment;
	const processes = [];
	beforeAll(async () => {
		server = await createServerEnvironment();
		processes.push(await startServerProcess(server.variables));
	});
	afterAll(async () => {
		await Promise.all(processes.map(({ stop }) => stop("SIGKILL")));
		await server.dispose();
	});

	function runOperator(...commandArguments) {
		return execaNode("server/dist/operator.js", commandArguments, {
			cwd: REPOSITORY_DIRECTORY,
			env: server.variables,
			nodeOptions: [],
			reject: false,
		});
	}

	it("refuse a receipt that the sandbox server sold and accepts", async () => {
		const sandbox = await startServerProcess(
			{ ...server.variables, PORT: String(await findFreePort()) },
			"sandbox",
		);
		processes.push(sandbox);
		const response = await fetch(
			`${sandbox.url}/sandbox-store/customers/buyer/purchases/pro_year`,
			{ method: "POST" },
		);
		const receipt = await response.json();

		const productionAccount = await signUp(server);
		await expect(
			productionAccount.api.account.submitReceipt(receipt),
		).rejects.toMatchObject({ code: "invalid_receipt" });
		const sandboxAccount = await signUp({ ...server, url: sandbox.url });
		expect(
			(await sandboxAccount.api.account.submitReceipt(receipt)).plan,
		).toBe("pro");
	});

	it("print the operator's usage for a bad argument", async () => {
		expect(
			await runOperator(
				"grant",
				"name@example.com",
				"plus",
				"--until",
				"tomorrow",
			),
		).toMatchObject({
			exitCode: 1,
			stderr: expect.stringMatching(
				/Expected an ISO 8601 date.*Usage: /s,
			),
		});
	});

	it("exit with code 1 when verify finds a fault", async () => {
		await seedTracks(server, (await signUp(server)).user.id, 1);
		expect(await runOperator("verify")).toMatchObject({
			exitCode: 1,
			stdout: expect.stringContaining("original is missing"),
		});
	});
});
