import { launchPlayingPlayer } from "@cratewell/test/support/player-app";
import { describe, expect, it, vi } from "vitest";

describe("countdown", () => {
	async function launchWithCountdown() {
		const app = await launchPlayingPlayer();
		app.player.sleepTimer.startCountdown(5);
		return app;
	}

	it("starts to fade at 5:00", async () => {
		const { output, listenFor } = await launchWithCountdown();
		await listenFor(300);
		expect(output.volume).toBe(1);
		await listenFor(5);
		expect(output).toMatchObject({ isPlaying: true, volume: 0.25 });
	});

	it("pauses after the fade, restores the volume and clears", async () => {
		const { player, store, output, listenFor } =
			await launchWithCountdown();
		await listenFor(310);
		expect(output).toMatchObject({ isPlaying: false, volume: 1 });
		expect(store.get(player.sleepTimer.settingAtom)).toBeNull();
	});

	it("plays on at full volume when cancelled during the fade", async () => {
		const { player, output, listenFor } = await launchWithCountdown();
		await listenFor(305);
		player.sleepTimer.cancelTimer();
		await listenFor(10);
		expect(output).toMatchObject({ isPlaying: true, volume: 1 });
	});

	it("does not stop playback that starts after it ran out", async () => {
		const { player, output, listenFor } = await launchWithCountdown();
		player.pause();
		vi.advanceTimersByTime(600_000);
		player.play();
		await listenFor(1);
		expect(output).toMatchObject({ isPlaying: true, volume: 1 });
	});
});

describe("End of track", () => {
	it("lets nothing of the next track sound", async () => {
		const { player, store, output, listenFor } = await launchPlayingPlayer({
			durationMs: 5_000,
		});
		const playSpy = vi.spyOn(output, "play");
		player.sleepTimer.stopAfterTrack();
		expect(output.next).toBeNull();
		await listenFor(6);
		expect(playSpy).not.toHaveBeenCalled();
		expect(output).toMatchObject({
			isPlaying: false,
			positionMs: 0,
			current: { trackId: "B" },
		});
		expect(store.get(player.sleepTimer.settingAtom)).toBeNull();
	});

	it("beats repeat one", async () => {
		const { player, output, listenFor } = await launchPlayingPlayer({
			durationMs: 5_000,
		});
		player.cycleRepeat();
		player.cycleRepeat();
		player.sleepTimer.stopAfterTrack();
		await listenFor(6);
		expect(output.isPlaying).toBe(false);
	});

	it("lets the queue go on once cancelled", async () => {
		const { player, output, listenFor } = await launchPlayingPlayer({
			durationMs: 5_000,
		});
		player.sleepTimer.stopAfterTrack();
		player.sleepTimer.cancelTimer();
		await listenFor(6);
		expect(output.audibleTitle).toBe("B");
	});
});
