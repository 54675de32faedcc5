import { createHash } from "node:crypto";
import { waitFor } from "@testing-library/react-native";
import axios from "axios";
import { Platform } from "react-native";
import { androidAuto } from "../fakes/android-auto";
import { carPlay } from "../fakes/carplay";
import { secureStore } from "../fakes/secure-store";
import { nativePlayer } from "../fakes/track-player";
import { phone } from "../support/phone";
import { waitForNativeQueue, waitForPlayingTitle } from "../support/playback";

const car = Platform.OS === "ios" ? carPlay : androidAuto;
const TRACKS = [
	{ title: "Deep End", album: "Off Season", artist: "Lido Signal" },
	{ title: "Salt Flats", album: "Long Way West", artist: "Marigold Transit" },
];

async function openTab(title: string, expectedRowTitles: string[]) {
	await waitFor(() => expect(car.listTabTitles()).toContain(title));
	car.selectTab(title);
	await waitFor(() => expect(car.listRowTitles()).toEqual(expectedRowTitles));
}

async function hashPlayingAudio(): Promise<string> {
	const { data } = await axios.get(nativePlayer.getPlayingTrack().url, {
		responseType: "arraybuffer",
	});
	return createHash("sha256").update(data).digest("hex");
}

test("Acceptance: a playlist picked in the car plays, from a cold start with the phone locked", async () => {
	const { account, trackIds } = await phone.launchSignedIn(TRACKS);
	const { contentHash } = account.library.getTrack(trackIds[1]);
	await account.library.playlists.createPlaylist(
		"Road Trip",
		trackIds.toReversed(),
	);
	secureStore.lockDevice();
	await phone.launchApp();
	car.connect();

	await openTab("Playlists", ["Road Trip"]);
	await car.selectRow("Road Trip");

	await waitForPlayingTitle("Salt Flats");
	await waitForNativeQueue(["Salt Flats", "Deep End"]);
	expect(await hashPlayingAudio()).toBe(contentHash);
	// Android Auto opens its own playback screen.
	if (car === carPlay) expect(carPlay.isNowPlayingVisible()).toBe(true);
});

test("shows four tabs, with Albums and Artists under Library", async () => {
	await phone.launchSignedIn(TRACKS);
	car.connect();

	await openTab("Library", ["Albums", "Artists"]);

	expect(car.listTabTitles()).toEqual([
		"Recently Played",
		"Playlists",
		"Library",
		"Favorites",
	]);
});

test("lists and plays only downloads once the phone is offline", async () => {
	const { account, store, trackIds } = await phone.launchSignedIn(TRACKS);
	await account.downloads.requestDownload({ trackIds: [trackIds[0]] });
	await waitFor(() =>
		expect(store.get(account.downloads.downloadedIdsAtom).size).toBe(1),
	);
	car.connect();
	await openTab("Library", ["Albums", "Artists"]);
	await car.selectRow("Albums");

	await phone.setAirplaneMode(true);
	await waitFor(() => expect(car.listRowTitles()).toEqual(["Off Season"]));
	await car.selectRow("Off Season");

	await waitForPlayingTitle("Deep End");
	expect(nativePlayer.getPlayingTrack().url).toMatch(/^file:\/\//);
});

test("replaces the library with a sign-in message on sign-out", async () => {
	const { client } = await phone.launchSignedIn(TRACKS);
	car.connect();
	await openTab("Library", ["Albums", "Artists"]);
	await car.selectRow("Artists");

	await client.session.signOut();

	expect(car.listRowTitles()).toEqual(["Sign in to Cratewell on your phone"]);
});
