import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { nativePlayer } from "../fakes/track-player";
import { phone } from "../support/phone";
import { waitForNativeQueue, waitForPlayingTitle } from "../support/playback";

/** Plays the first of three tracks with no screen mounted, as on a locked phone. */
async function startAlbum(durationMs = 60_000) {
	const { account, store, trackIds, client } = await phone.launchSignedIn(
		["First", "Second", "Third"].map((title) => ({
			title,
			artist: `${title} Artist`,
			album: "Off Season",
			durationMs,
		})),
	);
	const { player } = account;
	player.playTracks(trackIds);
	await waitForPlayingTitle("First");
	await waitForNativeQueue(["First", "Second"]);
	const waitForAtom = (atom, expected) =>
		waitFor(() => expect(store.get(atom)).toEqual(expected));
	return { player, store, client, waitForAtom };
}

test("Acceptance: Next on the lock screen plays the next track and updates the metadata", async () => {
	const { player, store } = await startAlbum();

	await nativePlayer.pressRemoteButton("next");

	await waitForNativeQueue(["Second", "Third"]);
	expect(nativePlayer.getPlayingTrack()).toMatchObject({
		title: "Second",
		artist: "Second Artist",
		album: "Off Season",
		duration: 60,
	});
	expect(store.get(player.currentTrackAtom).title).toBe("Second");
});

test("Next reuses the preloaded track", async () => {
	const { player } = await startAlbum();
	const preloadedTrack = nativePlayer.getState().queue[1];

	player.skipToNext();

	await waitForPlayingTitle("Second");
	expect(nativePlayer.getPlayingTrack()).toBe(preloadedTrack);
});

test("the lock screen pauses, seeks and resumes", async () => {
	await startAlbum();

	await nativePlayer.pressRemoteButton("pause");
	await waitForPlayingTitle(undefined);
	await nativePlayer.pressRemoteButton("seek", { position: 42 });
	await nativePlayer.pressRemoteButton("play");

	await waitForPlayingTitle("First");
	expect(nativePlayer.getState().position).toBe(42);
});

test("follows the native player into the next track, and preloads the one after", async () => {
	const { player, store, waitForAtom } = await startAlbum();

	await nativePlayer.advancePlayback(60);
	await waitForNativeQueue(["Second", "Third"]);
	await nativePlayer.advancePlayback(2);

	expect(store.get(player.currentTrackAtom).title).toBe("Second");
	await waitForAtom(player.positionMsAtom, 2_000);
});

test("stops at the end of the queue", async () => {
	const { player, waitForAtom } = await startAlbum();
	player.clearUpcoming();
	await waitForNativeQueue(["First"]);

	await nativePlayer.advancePlayback(60);

	await waitForAtom(player.statusAtom, "paused");
});

test("ignores a position from before a seek", async () => {
	const { player, store } = await startAlbum();
	const staleEvent = nativePlayer.emitEvent("playback-progress-updated", {
		position: 0.5,
		track: 0,
	});

	player.seekTo(40_000);
	await staleEvent;

	expect(store.get(player.positionMsAtom)).toBe(40_000);
});

test("resumes at the same position and volume after a stream error", async () => {
	const { player } = await startAlbum();
	player.volume.setLevel(0.5);
	await nativePlayer.advancePlayback(10);

	await nativePlayer.failPlayback();

	await waitForPlayingTitle("First");
	expect(nativePlayer.getState()).toMatchObject({
		position: 10,
		volume: 0.25,
	});
});

test.each([0, 3])(
	"retries the next track if it fails %i event loop turns after it starts",
	async (turnCount) => {
		const { player, store } = await startAlbum();
		const preloadedTrack = nativePlayer.getState().queue[1];
		await nativePlayer.advancePlayback(60);
		for (let index = 0; index < turnCount; index += 1)
			await new Promise(setImmediate);

		await nativePlayer.failPlayback();

		await waitForPlayingTitle("Second");
		expect(nativePlayer.getPlayingTrack()).not.toBe(preloadedTrack);
		expect(store.get(player.currentTrackAtom).title).toBe("Second");
	},
);

test("shows an edited title on the lock screen", async () => {
	const { client, player, store } = await startAlbum();
	const { library } = store.get(client.session.accountAtom);

	await library.editor.editTracks([store.get(player.currentTrackAtom).id], {
		title: "Renamed",
	});

	await waitForPlayingTitle("Renamed");
});

test("shows as paused when the headphones are unplugged", async () => {
	const { player, waitForAtom } = await startAlbum();

	nativePlayer.pauseBySystem();

	await waitForAtom(player.statusAtom, "paused");
});

test("clears the lock screen on sign-out", async () => {
	const { client } = await startAlbum();

	await client.session.signOut();

	await waitForNativeQueue([]);
});

// Android's player handles calls without JavaScript.
if (Platform.OS === "ios")
	describe("a call", () => {
		async function takeCall({ shouldResume }: { shouldResume: boolean }) {
			await nativePlayer.emitEvent("remote-duck", { paused: true });
			await waitForPlayingTitle(undefined);
			await nativePlayer.emitEvent(
				"remote-duck",
				shouldResume
					? { paused: false }
					: { paused: true, permanent: true },
			);
		}

		test.each([true, false])(
			"resumes afterwards only if the system says so (%s)",
			async (shouldResume) => {
				const { player, store } = await startAlbum();

				await takeCall({ shouldResume });

				expect(store.get(player.isPlayingAtom)).toBe(shouldResume);
			},
		);

		test.each([
			["resumes music that it paused before its notice", 0, true],
			["does not resume music that unplugging paused", 60_000, false],
		])("%s", async (_name, noticeDelayMs, isPlayingExpected) => {
			const { player, store, waitForAtom } = await startAlbum();
			const pauseTimeMs = Date.now();
			const clock = jest.spyOn(Date, "now").mockReturnValue(pauseTimeMs);
			nativePlayer.pauseBySystem();
			await waitForAtom(player.statusAtom, "paused");

			clock.mockReturnValue(pauseTimeMs + noticeDelayMs);
			await takeCall({ shouldResume: true });
			clock.mockRestore();

			expect(store.get(player.isPlayingAtom)).toBe(isPlayingExpected);
		});
	});
