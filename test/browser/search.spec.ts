import { seedTracks } from "../support/seed-tracks";
import {
	chooseFromMenu,
	expectTitles,
	getButton,
	getHeading,
	getLink,
} from "./support/library";
import { expect, test } from "./support/library-fixtures";

test("search groups its matches by kind and ignores accents @responsive", async ({
	page,
}) => {
	await page.getByRole("searchbox").pressSequentially("cafe");
	await expectTitles(page, ["Café Tangerina", "Manhã"]);
	await expect(page.getByRole("heading", { level: 2 })).toHaveText([
		"Albums",
		"Songs",
	]);
	await page.keyboard.press("Enter");
	await expect(page).toHaveURL("/search?q=cafe");
	await page.goBack();
	await expect(page).toHaveTitle("Songs · Cratewell");
});

test("the history keeps the searches that were acted on until it is cleared", async ({
	page,
}) => {
	await page.goto("/search?q=season");
	await getLink(page, "Off Season, Lido Signal").click();
	await getButton(page, "Back").click();
	await page.getByRole("searchbox").fill("xylophone");
	await expect(getHeading(page, "No results")).toBeVisible();
	await getButton(page, "Clear search").click();
	await expect(getButton(page, "season")).toBeVisible();
	await expect(getButton(page, "xylophone")).toBeHidden();
	await getButton(page, "Clear history").click();
	await expect(getHeading(page, "Search your library")).toBeVisible();
});

test("Back returns to an earlier search @desktop", async ({ page }) => {
	await page.goto("/search?q=cafe");
	await getLink(page, "Albums").click();
	await expect(page).toHaveURL("/albums");
	await page.getByRole("searchbox").fill("parasol");
	await expectTitles(page, ["Parasol"]);
	await page.goBack();
	await expect(page).toHaveTitle("Albums · Cratewell");
	await page.goBack();
	await expectTitles(page, ["Café Tangerina", "Manhã"]);
});

test("Select all takes every match, not only the first screenful", async ({
	page,
	server,
	account,
}) => {
	await seedTracks(server, account.user.id, 50);
	await page.reload();
	await expect(page.getByText("54 songs")).toBeVisible();
	await page.getByRole("searchbox").pressSequentially("tit");
	await chooseFromMenu(page, "Title 1", "Select");
	await getButton(page, "Select all").click();
	await expect(page.getByText("50 selected")).toBeVisible();
});

test("a new query ends the selection", async ({ page }) => {
	await page.getByRole("searchbox").fill("parasol");
	await expectTitles(page, ["Parasol"]);
	await chooseFromMenu(page, "Parasol", "Select");
	await expect(page.getByText("1 selected")).toBeVisible();
	await page.getByRole("searchbox").fill("vacancy");
	await expect(getButton(page, "Vacancy, Lido Signal")).toBeVisible();
});
