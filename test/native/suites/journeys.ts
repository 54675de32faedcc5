import {
	fireEvent,
	screen,
	userEvent,
	waitFor,
} from "@testing-library/react-native";
import { nativePlayer } from "../fakes/track-player";
import { phone } from "../support/phone";

test("signs in with a mailed code and shows the library", async () => {
	await phone.server.seedTracks(phone.email, [{ title: "Salt Flats" }]);
	const app = await phone.launchApp();
	await app.renderScreens();

	fireEvent.changeText(await screen.findByLabelText("Email"), phone.email);
	await userEvent.press(screen.getByRole("button", { name: "Sign in" }));
	const codeField = await screen.findByLabelText("Code");
	fireEvent.changeText(codeField, phone.server.getSignInCode(phone.email));

	expect(await screen.findByText("Salt Flats")).toBeOnTheScreen();
});

test("plays the track that is tapped", async () => {
	const app = await phone.launchSignedIn([{ title: "Salt Flats" }]);
	await app.renderScreens();

	await userEvent.press(await screen.findByText("Salt Flats"));

	await waitFor(() =>
		expect(nativePlayer.getPlayingTrack()?.title).toBe("Salt Flats"),
	);
});
