import { openAccountPage } from "./support/account";
import { test as baseTest, expect } from "./support/fixtures";
import { getButton, getHeading } from "./support/library";
import { getMainNavigation } from "./support/sign-in";

// These tests cause page errors on purpose.
const test = baseTest.extend({
	failOnPageErrors: ({ context: _context }, use) => use(undefined),
});

/** Makes the Devices page throw while rendering, by giving it an invalid date. */
async function causeRenderError(page) {
	await page.context().route("**/api/devices", async (route) =>
		route.fulfill({
			response: await route.fetch(),
			json: [{ isCurrent: true, signedInAt: "invalid" }],
		}),
	);
	await openAccountPage(page, "Devices");
	await expect(getHeading(page, "Something went wrong")).toBeVisible();
}

async function waitForReport(server, { user }) {
	const selectReports = () =>
		server.runQuery("SELECT report FROM crash_reports WHERE user_id = $1", [
			user.id,
		]);
	await expect.poll(selectReports).toHaveLength(1);
	return (await selectReports())[0].report;
}

test("a render error is reported, and Try again recovers", async ({
	signedInPage: page,
	server,
	account,
	context,
}) => {
	await causeRenderError(page);
	expect(await waitForReport(server, account)).toMatchObject({
		origin: "render",
		errorName: "RangeError",
	});
	await context.unrouteAll();
	await getButton(page, "Try again").click();
	await expect(getMainNavigation(page)).toBeVisible();
});

test("Restart leaves a screen that keeps failing", async ({
	signedInPage: page,
}) => {
	await causeRenderError(page);
	await getButton(page, "Restart Cratewell").click();
	await expect(getHeading(page, "Your library is empty")).toBeVisible();
});

test("an uncaught error is reported without its message or any URL", async ({
	signedInPage: page,
}) => {
	const [request] = await Promise.all([
		page.waitForRequest("**/api/crash-reports"),
		page.evaluate(() =>
			setTimeout(() => {
				throw new TypeError("Cannot read secret.flac");
			}),
		),
	]);
	expect(request.postDataJSON()).toMatchObject({
		origin: "uncaught",
		errorName: "TypeError",
	});
	expect(request.postData()).not.toMatch(/secret|http/);
});

test("blocked device storage shows the error screen", async ({ page }) => {
	await page.addInitScript(() => {
		indexedDB.open = () => {
			throw new DOMException("Storage is blocked", "SecurityError");
		};
	});
	await page.goto("/");
	await expect(page.getByText("couldn't open its data")).toBeVisible();
});
