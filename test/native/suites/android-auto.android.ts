import { waitFor } from "@testing-library/react-native";
import { androidAuto, browseTreeKotlin } from "../fakes/android-auto";
import { phone } from "../support/phone";
import { waitForPlayingTitle } from "../support/playback";

const TRACKS = [
	{ title: "Deep End", album: "Off Season", artist: "Lido Signal" },
	{ title: "Salt Flats", album: "Long Way West", artist: "Marigold Transit" },
];

async function connectCar(tabLimit?: number) {
	androidAuto.connect(tabLimit);
	await waitFor(() => expect(androidAuto.readTree().albums).toHaveLength(2));
}

test("writes exactly the fields that the Kotlin reads", async () => {
	const expectedItem = Object.fromEntries(
		[...browseTreeKotlin.matchAll(/row\.getString\("(\w+)"\)/g)].map(
			([, fieldName]) => [fieldName, expect.any(String)],
		),
	);
	await phone.launchSignedIn(TRACKS);

	await connectCar();

	for (const item of Object.values(androidAuto.readTree()).flat())
		expect(item).toEqual(expectedItem);
});

test("shows five tabs in a car that allows five", async () => {
	await phone.launchSignedIn(TRACKS);

	await connectCar(5);

	expect(androidAuto.listTabTitles()).toEqual([
		"Recently Played",
		"Playlists",
		"Albums",
		"Artists",
		"Favorites",
	]);
});

test("plays a voice request that arrives at a cold start", async () => {
	await phone.launchSignedIn(TRACKS);
	await phone.launchApp();

	await androidAuto.requestByVoice("salt flats by marigold transit");

	await waitForPlayingTitle("Salt Flats");
});

test("resumes the last queue when Play arrives at a cold start", async () => {
	const { account, trackIds } = await phone.launchSignedIn(TRACKS);
	account.player.playTracks(trackIds, 1);
	await waitForPlayingTitle("Salt Flats");
	await phone.launchApp();

	await androidAuto.requestResume();

	await waitForPlayingTitle("Salt Flats");
});

test("erases the tree file on a sign-out away from the car", async () => {
	await phone.launchSignedIn(TRACKS);
	await connectCar();
	const { client } = await phone.launchApp();

	await client.session.signOut();

	expect(JSON.stringify(androidAuto.readTree())).not.toContain("Off Season");
});
