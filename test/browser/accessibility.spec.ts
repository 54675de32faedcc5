import { createEmail } from "../support/accounts";
import { getFixturePath } from "../support/fixtures";
import { seedTracks } from "../support/seed-tracks";
import { auditScreen, auditSheet, openAndAudit } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { addSilentFlac } from "./support/generated-audio";
import {
	chooseFromMenu,
	getButton,
	getField,
	getHeading,
	getLink,
	getMenuButton,
	seedTaggedTracks,
} from "./support/library";
import { getOfflineBanner } from "./support/offline";
import { openSignedIn } from "./support/stored-session";
import { chooseFiles } from "./support/uploads";

test("sign-up and the first upload are accessible @responsive", async ({
	page,
	server,
}) => {
	const email = createEmail();
	await page.goto("/");
	await auditScreen(getField(page, "Email"));
	await getField(page, "Email").fill(email);
	await openAndAudit(
		getButton(page, "Create account"),
		getField(page, "Code"),
	);
	await getField(page, "Code").fill(server.getSignInCode(email));
	await auditScreen(getHeading(page, "Your library is empty"));
	await openAndAudit(
		getButton(page, "Upload"),
		getHeading(page, "Add your music"),
	);
	await chooseFiles(page, ["png-cover.m4a", "video.mp4"].map(getFixturePath));
	await auditScreen(getButton(page, "Accept and upload"));
	await openAndAudit(
		getButton(page, "Accept and upload"),
		getHeading(page, "1 song added"),
	);
	await auditSheet(getButton(page, /^video.mp4, /));
});

test("the library's sections and search are accessible @responsive", async ({
	page,
	server,
	account,
}) => {
	await seedTaggedTracks(server, account);
	// Enough songs for the A-Z rail.
	await seedTracks(server, account.user.id, 40);
	await openSignedIn(page, server, account);
	await auditScreen(page.getByRole("slider", { name: "Jump to letter" }));
	await auditSheet(getButton(page, "Sort by Title"));
	await auditSheet(getMenuButton(page, "Parasol"));
	await openAndAudit(getLink(page, "Albums"), getLink(page, /^Album 0, /));
	await openAndAudit(
		getLink(page, "Artists"),
		getLink(page, /^Lido Signal, /),
	);
	await openAndAudit(
		getLink(page, "Mixes"),
		getLink(page, /^Artist Shuffle, /),
	);
	await page.getByRole("searchbox").fill("lido");
	await auditScreen(getMenuButton(page, "Off Season"));
});

test("album, artist and edit screens are accessible @responsive", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedTaggedTracks(server, account, [
		{ title: "Opening", artist: "Harbour", album: "Live (Disc 1)" },
		{ title: "Encore", artist: "Harbour", album: "Live (Disc 2)" },
	]);
	await getLink(page, "Albums").click();
	await openAndAudit(getLink(page, "1 to repair"), getButton(page, "Fix"));
	await page.goBack();
	await openAndAudit(
		getLink(page, "Recently Added"),
		getHeading(page, "Recently Added"),
	);
	await chooseFromMenu(page, "Encore", "Edit");
	await auditScreen(getField(page, "Title"));
	await auditSheet(getButton(page, "Delete from library"));
	await page.goBack();
	await chooseFromMenu(page, "Encore", "Go to album");
	await auditScreen(getHeading(page, "Live (Disc 2)"));
	await chooseFromMenu(page, "Encore", "Select");
	await auditScreen(getButton(page, "Stop selecting"));
	await openAndAudit(getLink(page, "Harbour"), getHeading(page, "Harbour"));
});

test("playlists are accessible @responsive", async ({
	signedInPage: page,
	server,
	account,
}) => {
	await seedTaggedTracks(server, account);
	const songCheckbox = page.getByRole("checkbox", { name: "Parasol" });
	await getLink(page, "Playlists").click();
	await openAndAudit(getButton(page, "New playlist"), getField(page, "Name"));
	await getField(page, "Name").fill("Night Drive");
	await getButton(page, "Create").click();
	await openAndAudit(getButton(page, "Add songs"), songCheckbox);
	await songCheckbox.click();
	await openAndAudit(
		getButton(page, "Done"),
		getButton(page, "Edit playlist"),
	);
	await getMenuButton(page, "Parasol").click();
	await auditSheet(page.getByRole("menuitem", { name: "Add to playlist" }));
	await openAndAudit(
		getButton(page, "Edit playlist"),
		getButton(page, "Reorder Parasol"),
	);
});

test("the player, Downloads and the banners are accessible @responsive", async ({
	signedInPage: page,
	server,
	account,
	context,
}) => {
	await addSilentFlac(account, 600, {
		title: "Live Set",
		LYRICS: "[00:00.00]First line\n[05:00.00]Second line",
		CHAPTER001: "00:00:00.000",
		CHAPTER001NAME: "Opening",
		CHAPTER002: "00:05:00.000",
		CHAPTER002NAME: "Encore",
	});
	await chooseFromMenu(page, "Live Set", "Download");
	await chooseFromMenu(page, "Live Set", "Add to queue");
	await openAndAudit(
		getButton(page, /^Open Now Playing/),
		getHeading(page, "Live Set"),
	);
	await openAndAudit(
		getButton(page, "Lyrics"),
		getButton(page, "First line"),
	);
	await openAndAudit(
		getButton(page, "Chapters"),
		getButton(page, "Encore, 5:00"),
	);
	await openAndAudit(
		getButton(page, "Queue"),
		getButton(page, "Reorder Live Set"),
	);
	await auditSheet(getButton(page, "Sleep timer"));
	await page.keyboard.press("?");
	await auditScreen(getHeading(page, "Keyboard shortcuts"));

	await seedTracks(server, account.user.id, 1, 1_250_000_000);
	await page.goto("/downloads");
	await expect(getLink(page, "Upgrade")).toBeVisible();
	await context.setOffline(true);
	await auditScreen(getOfflineBanner(page));
});

test("the account screens are accessible @responsive", async ({
	signedInPage: page,
	server,
	account,
}) => {
	const [trackId] = await seedTaggedTracks(server, account);
	await account.api.library.deleteTracks({ trackIds: [trackId] });
	await openAndAudit(getLink(page, "Account"), getHeading(page, "Account"));
	await auditSheet(getButton(page, "Sign out"));
	const subpages = [
		["Upgrade to Plus or Pro", getHeading(page, "Plus")],
		["Recently deleted", getButton(page, "Restore all")],
		["Export library", getHeading(page, "In the zip")],
		["Devices", getHeading(page, "Other devices")],
		["The data we keep", getHeading(page, "On the server")],
		["Delete account", getButton(page, "Delete my account")],
	] as const;
	for (const [linkName, content] of subpages) {
		await openAndAudit(getLink(page, linkName), content);
		await getButton(page, "Back").click();
	}
});
