import type { PlaybackState } from "@cratewell/models/playback";
import {
	flushPromises,
	launchPlayer,
} from "@cratewell/test/support/player-app";
import { describe, expect, it, vi } from "vitest";

const HOUR_MS = 3_600_000;

function createRemoteState(fields: Partial<PlaybackState> = {}): PlaybackState {
	return {
		userId: "user",
		deviceId: "phone",
		deviceName: "Phone",
		trackId: "C",
		positionMs: 100_000,
		isPlaying: false,
		queueTrackIds: ["A", "C", "B"],
		originalOrder: ["A", "B", "C"],
		queueIndex: 1,
		shuffle: true,
		repeat: "all",
		playId: null,
		heardMs: null,
		updatedAt: new Date(Date.now() - HOUR_MS).toISOString(),
		...fields,
	};
}

async function launchWithRemoteState(fields?: Partial<PlaybackState>) {
	const { api, restartApp, openTab } = await launchPlayer();
	api.getOtherDeviceState.mockResolvedValue(createRemoteState(fields));
	const app = await restartApp();
	return {
		...app,
		getOffer: () => app.store.get(app.player.continuity.offerAtom),
		async getOfferAfterRestart() {
			app.stop();
			const { store, player } = await openTab();
			return store.get(player.continuity.offerAtom);
		},
	};
}

describe("the Continue offer", () => {
	it("shows at launch", async () => {
		const { getOffer } = await launchWithRemoteState();
		expect(getOffer()).toMatchObject({
			track: { title: "C" },
			positionMs: 100_000,
		});
	});

	it("is checked on foreground", async () => {
		const { api, device, getOffer } = await launchWithRemoteState();
		api.getOtherDeviceState.mockResolvedValue(
			createRemoteState({ positionMs: 5_000 }),
		);
		device.memoryDevice.enterForeground();
		await flushPromises();
		expect(getOffer()?.positionMs).toBe(5_000);
	});

	it("is checked on reconnect", async () => {
		const { api, setOnline, getOffer } = await launchWithRemoteState();
		api.getOtherDeviceState.mockResolvedValue(
			createRemoteState({ positionMs: 5_000 }),
		);
		setOnline(false);
		setOnline(true);
		await flushPromises();
		expect(getOffer()?.positionMs).toBe(5_000);
	});

	it("ignores a state over 24 hours old", async () => {
		const updatedAt = new Date(Date.now() - 25 * HOUR_MS).toISOString();
		expect(
			(await launchWithRemoteState({ updatedAt })).getOffer(),
		).toBeNull();
	});

	it("ignores a track that is not in the library", async () => {
		expect(
			(await launchWithRemoteState({ trackId: "gone" })).getOffer(),
		).toBeNull();
	});

	it("ignores a state older than this device's last playback", async () => {
		const { player, getOfferAfterRestart } = await launchWithRemoteState();
		player.playTracks(["A"]);
		player.pause();
		expect(await getOfferAfterRestart()).toBeNull();
	});

	it("stays dismissed", async () => {
		const { player, getOfferAfterRestart } = await launchWithRemoteState();
		player.continuity.dismissOffer();
		expect(await getOfferAfterRestart()).toBeNull();
	});

	it("is hidden while this device plays", async () => {
		const { player, api, getOffer } = await launchWithRemoteState();
		player.playTracks(["A"]);
		vi.advanceTimersByTime(2 * HOUR_MS);
		api.getOtherDeviceState.mockResolvedValue(createRemoteState());
		await player.continuity.refreshOffer();
		expect(getOffer()).toBeNull();
	});
});

describe("accepting the offer", () => {
	it("restores the queue, shuffle and repeat", async () => {
		const { player, store, listQueue } = await launchWithRemoteState();
		player.continuity.acceptOffer();
		expect(listQueue()).toEqual(["A", "C", "B"]);
		player.toggleShuffle();
		expect(listQueue()).toEqual(["A", "B", "C"]);
		expect(store.get(player.queueAtom)).toMatchObject({
			index: 2,
			repeat: "all",
		});
	});

	it("seeks before it plays", async () => {
		const { player, output } = await launchWithRemoteState();
		const playSpy = vi
			.spyOn(output, "play")
			.mockImplementation(() => output.positionMs);
		player.continuity.acceptOffer();
		await flushPromises();
		expect(playSpy).toHaveNthReturnedWith(1, 100_000);
	});

	it.each([
		{ heardMs: 100_000, seconds: 40, expectedCount: 0 },
		{ heardMs: 20_000, seconds: 10, expectedCount: 1 },
	])(
		"counts $expectedCount plays if the other device heard $heardMs ms",
		async ({ heardMs, seconds, expectedCount }) => {
			const { player, library, listenFor } = await launchWithRemoteState({
				heardMs,
			});
			player.continuity.acceptOffer();
			await listenFor(seconds);
			expect(library.getTrack("C")?.playCount).toBe(expectedCount);
		},
	);
});
