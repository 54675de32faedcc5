import { getFixturePath } from "../support/fixtures";
import { createServerEnvironment } from "../support/server-environment";
import { startServerProcess } from "../support/server-process";
import { S3_VARIABLES } from "../support/storage";
import { test as baseTest, expect } from "./support/fixtures";
import { chooseFiles, getUploadRow, openUploadPage } from "./support/uploads";

const FILE_NAME = "back-then-front.mp3";

// With S3, audio comes from another origin, which the policy must allow.
const test = baseTest.extend({
	serviceWorkers: "allow",
	server: [
		async ({ entry }, use) => {
			const environment = await createServerEnvironment(S3_VARIABLES);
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
});

test("uploads and plays a track without violating the content security policy", async ({
	signedInPage: page,
	account,
}) => {
	const violations = [];
	await page.exposeFunction("reportViolation", (violation) =>
		violations.push(violation),
	);
	await page.addInitScript(() =>
		addEventListener("securitypolicyviolation", (event) =>
			reportViolation(
				`${event.violatedDirective} ${event.blockedURI} at ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
			),
		),
	);
	await page.reload();
	await openUploadPage(page);
	await chooseFiles(page, getFixturePath(FILE_NAME));
	await expect(getUploadRow(page, FILE_NAME)).toContainText("Added");

	const [track] = (await account.api.library.getChanges({})).tracks;
	await page.goto("/");
	await page
		.getByRole("button", {
			name: `${track.title}, ${track.artist}`,
			exact: true,
		})
		.click();
	await expect
		.poll(
			async () =>
				(await account.api.library.getTrack(track.id)).playCount,
		)
		.toBe(1);
	expect(violations).toEqual([]);
});
