import {
	test as baseTest,
	type ConsoleMessage,
	expect,
	type Page,
	type WebError,
} from "@playwright/test";
import { signUp, type TestAccount } from "../../support/accounts";
import {
	createServerEnvironment,
	type ServerEnvironment,
} from "../../support/server-environment";
import {
	type ServerEntry,
	startServerProcess,
} from "../../support/server-process";
import { createSharedContext, type SharedContext } from "./shared-context";
import { openSignedIn } from "./stored-session";

interface RunningServer extends ServerEnvironment {
	/** Ends the server's process, runs `steps`, and starts a new process. */
	runWhileStopped(steps: () => Promise<void>): Promise<void>;
}

interface WorkerFixtures {
	/** `sandbox` runs the entries in dev/, which add sandbox billing. */
	entry: ServerEntry;
	/** Settings that replace the server's test defaults. */
	serverVariables: Record<string, string>;
	server: RunningServer;
	sharedContext: SharedContext;
}

interface TestFixtures {
	/** Set it for a test that changes what SharedContext cannot reset, such as the clock. Service workers imply it. */
	hasOwnContext: boolean;
	/** A new, empty account that has accepted the ownership statement. */
	account: TestAccount;
	/** `page`, signed in to `account` and showing the library. */
	signedInPage: Page;
	failOnPageErrors: undefined;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
	entry: ["production", { scope: "worker", option: true }],
	serverVariables: [{}, { scope: "worker", option: true }],
	server: [
		async ({ entry, serverVariables }, use) => {
			const environment = await createServerEnvironment(serverVariables);
			const startProcess = () =>
				startServerProcess(environment.variables, entry);
			let serverProcess = await startProcess();
			async function runWhileStopped(steps: () => Promise<void>) {
				await serverProcess.stop("SIGKILL");
				try {
					await steps();
				} finally {
					serverProcess = await startProcess();
				}
			}
			await use({ ...environment, runWhileStopped });
			await serverProcess.stop("SIGKILL");
			await environment.dispose();
		},
		{ scope: "worker", timeout: 120_000 },
	],
	sharedContext: [
		async ({ browser, server }, use, { project }) => {
			const sharedContext = await createSharedContext(
				browser,
				server.url,
				project.use,
			);
			await use(sharedContext);
			await sharedContext.close();
		},
		{ scope: "worker" },
	],
	hasOwnContext: [
		({ serviceWorkers }, use) => use(serviceWorkers === "allow"),
		{ option: true },
	],
	context: async (
		{ context, hasOwnContext, sharedContext, actionTimeout },
		use,
		testInfo,
	) => {
		if (hasOwnContext) return use(context);
		sharedContext.context.setDefaultTimeout(actionTimeout);
		sharedContext.context.setDefaultNavigationTimeout(0);
		await use(sharedContext.context);
		// Playwright replaces the worker after a failure.
		if (testInfo.errors.length > 0) await sharedContext.close();
		else await sharedContext.resetState();
	},
	page: async (
		{ context, hasOwnContext, sharedContext, reducedMotion },
		use,
	) => {
		if (hasOwnContext) return use(await context.newPage());
		const page = await sharedContext.openPage();
		await page.emulateMedia({ reducedMotion });
		await use(page);
	},
	baseURL: async ({ server }, use) => {
		// All tests come from one client address, and together would exceed its hourly code limit.
		await server.runQuery("DELETE FROM rate_limits");
		await use(server.url);
	},
	account: async ({ server }, use) => use(await signUp(server)),
	signedInPage: async ({ page, server, account }, use) => {
		await openSignedIn(page, server, account);
		await use(page);
	},
	failOnPageErrors: [
		async ({ context }, use) => {
			const errors: string[] = [];
			function recordWebError(webError: WebError) {
				errors.push(String(webError.error().stack));
			}
			function recordConsoleError(message: ConsoleMessage) {
				// Chromium logs every failed request, which offline and refusal tests cause on purpose.
				if (
					message.type() === "error" &&
					!message.text().startsWith("Failed to load resource")
				)
					errors.push(message.text());
			}
			context.on("weberror", recordWebError);
			context.on("console", recordConsoleError);
			await use(undefined);
			context.off("weberror", recordWebError);
			context.off("console", recordConsoleError);
			expect(errors).toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
