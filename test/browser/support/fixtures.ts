import { test as baseTest, expect, type Page } from "@playwright/test";
import { signUp, type TestAccount } from "../../support/accounts";
import {
	createServerEnvironment,
	type ServerEnvironment,
} from "../../support/server-environment";
import {
	type ServerEntry,
	startServerProcess,
} from "../../support/server-process";
import { signInOnPage } from "./sign-in";

interface WorkerFixtures {
	/** `sandbox` runs the entries in dev/, which add sandbox billing. */
	entry: ServerEntry;
	server: ServerEnvironment;
}

interface TestFixtures {
	/** A new, empty account that has accepted the ownership statement. */
	account: TestAccount;
	/** `page`, signed in to `account` and showing the library. */
	signedInPage: Page;
	failOnPageErrors: undefined;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
	entry: ["production", { scope: "worker", option: true }],
	server: [
		async ({ entry }, use) => {
			const environment = await createServerEnvironment(
				entry === "sandbox" ? { WEB_DIR: "dev/front/dist" } : {},
			);
			const serverProcess = await startServerProcess(
				environment.variables,
				entry,
			);
			await use(environment);
			await serverProcess.stop("SIGKILL");
			await environment.dispose();
		},
		{ scope: "worker", timeout: 120_000 },
	],
	baseURL: async ({ server }, use) => {
		// All tests come from one client address, and together would exceed its hourly code limit.
		await server.runQuery("DELETE FROM rate_limits");
		await use(server.url);
	},
	account: async ({ server }, use) => use(await signUp(server)),
	signedInPage: async ({ page, server, account }, use) => {
		await signInOnPage(page, server, account.user.email);
		await use(page);
	},
	failOnPageErrors: [
		async ({ context }, use) => {
			const errors: string[] = [];
			context.on("weberror", (webError) =>
				errors.push(String(webError.error().stack)),
			);
			context.on("console", (message) => {
				// Chromium logs every failed request, which offline and refusal tests cause on purpose.
				if (
					message.type() === "error" &&
					!message.text().startsWith("Failed to load resource")
				)
					errors.push(message.text());
			});
			await use(undefined);
			expect(errors).toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
