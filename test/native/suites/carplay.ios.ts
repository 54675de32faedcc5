import { waitFor } from "@testing-library/react-native";
import { carPlay } from "../fakes/carplay";
import { phone } from "../support/phone";
import { waitForPlayingTitle } from "../support/playback";

async function openAlbums() {
	await waitFor(() => expect(carPlay.listRowTitles()).not.toEqual([]));
	carPlay.selectTab("Library");
	await carPlay.selectRow("Albums");
}

test("shows the library when the car connected before the app started", async () => {
	await phone.launchSignedIn([{ album: "Off Season" }]);
	await phone.killApp();

	carPlay.connect();
	await phone.launchApp();
	await openAlbums();

	expect(carPlay.listRowTitles()).toEqual(["Off Season"]);
});

test("builds new templates when the car reconnects", async () => {
	await phone.launchSignedIn([{ album: "Off Season" }]);
	carPlay.connect();
	await openAlbums();

	carPlay.disconnect();
	carPlay.connect();
	await openAlbums();

	expect(carPlay.listRowTitles()).toEqual(["Off Season"]);
});

test("reaches an album that is nested deeper than CarPlay's five templates", async () => {
	// With three rows in a list, 30 albums need four levels below Library.
	const tracks = Array.from({ length: 30 }, (_, index) => ({
		title: `Song ${index + 1}`,
		album: `Album ${index + 1}`,
	}));
	await phone.launchSignedIn(tracks);
	carPlay.connect(3);
	await openAlbums();

	while (!carPlay.isNowPlayingVisible())
		await carPlay.selectRow(carPlay.listRowTitles().at(-1));

	await waitForPlayingTitle("Song 30");
});

test("reconnects to the server while JavaScript timers are stopped", async () => {
	const { client, store } = await phone.launchSignedIn();
	const { isOnlineAtom } = client.device.connectivity;
	const probeServer = jest.spyOn(client.device.connectivity, "probeServer");
	carPlay.connect();
	await waitFor(() => expect(carPlay.listRowTitles()).toHaveLength(1));
	// Unlike a failed request, this schedules no probe on a JavaScript timer.
	store.set(isOnlineAtom, false);

	carPlay.fireNativeTimer();

	await waitFor(() => expect(store.get(isOnlineAtom)).toBe(true));
	expect(probeServer).toHaveBeenCalled();
});
