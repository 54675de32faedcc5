import {
	fireEvent,
	screen,
	userEvent,
	waitFor,
} from "@testing-library/react-native";
import { documentPicker } from "../fakes/document-picker";
import { nativePlayer } from "../fakes/track-player";
import { assertRenderable } from "../support/assert-renderable";
import { phone } from "../support/phone";
import { waitForPlayingTitle } from "../support/playback";

async function pressControl(role: string, name: string | RegExp) {
	await userEvent.press(await screen.findByRole(role, { name }));
	assertRenderable(screen.toJSON());
}

test("signs in with a mailed code and shows the library", async () => {
	await phone.server.seedTracks(phone.email, [{ title: "Salt Flats" }]);
	const app = await phone.launchApp();
	await app.renderScreens();

	fireEvent.changeText(await screen.findByLabelText("Email"), phone.email);
	await pressControl("button", "Sign in");
	const codeField = await screen.findByLabelText("Code");
	fireEvent.changeText(codeField, phone.server.getSignInCode(phone.email));

	expect(await screen.findByText("Salt Flats")).toBeOnTheScreen();
});

test("uploads a picked file after the ownership statement, then plays it", async () => {
	const app = await phone.launchSignedIn();
	await app.renderScreens();
	documentPicker.selectFiles([{ name: "untagged take.aiff" }]);

	await pressControl("link", "Upload");
	await pressControl("button", "Choose files");
	await pressControl("button", "Accept and upload");
	await screen.findAllByText("1 song added");
	await pressControl("link", "Library");
	await pressControl("button", /^untagged take, /);

	await waitForPlayingTitle("untagged take");
});

test("plays a download after a relaunch in airplane mode", async () => {
	const app = await phone.launchSignedIn([
		{ title: "Deep End" },
		{ title: "Vacancy" },
	]);
	await app.renderScreens();
	await pressControl("button", "More options for Deep End");
	await pressControl("menuitem", "Download");
	await waitFor(() =>
		expect(
			app.store.get(app.account.downloads.downloadedIdsAtom).size,
		).toBe(1),
	);

	await phone.setAirplaneMode(true);
	const offlineApp = await phone.launchApp();
	await offlineApp.renderScreens();
	await screen.findByText("Offline");
	await pressControl("button", /^Deep End, /);

	await waitForPlayingTitle("Deep End");
	expect(nativePlayer.getPlayingTrack().url).toMatch(/^file:\/\/.+\.\w+$/);
	expect(screen.queryByText("Vacancy")).toBeNull();
});

test("opens Now Playing from the mini player, and sets the sleep timer", async () => {
	const app = await phone.launchSignedIn([{ title: "Deep End" }]);
	await app.renderScreens();
	await pressControl("button", /^Deep End, /);

	await pressControl("button", /^Open Now Playing/);
	await pressControl("button", "Sleep timer");
	await pressControl("button", "End of track");

	expect(
		await screen.findByLabelText("Sleep timer, End of track"),
	).toBeOnTheScreen();
});
