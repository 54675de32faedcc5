import { getFixturePath } from "../support/fixtures";
import { S3_VARIABLES } from "../support/storage";
import { expect, test } from "./support/fixtures";
import { openSignedIn } from "./support/stored-session";
import { chooseFiles, getUploadRow, openUploadPage } from "./support/uploads";

const FILE_NAME = "back-then-front.mp3";

// With S3, audio comes from another origin, which the policy must allow.
test.use({ serviceWorkers: "allow", serverVariables: S3_VARIABLES });

test("uploads and plays a track without violating the content security policy", async ({
	page,
	server,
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
	await openSignedIn(page, server, account);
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
