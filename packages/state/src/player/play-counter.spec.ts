import { launchPlayingPlayer } from "@cratewell/test/support/player-app";
import { describe, expect, it, vi } from "vitest";

describe("play counts", () => {
	it.each([
		{ durationMs: 180_000, thresholdSeconds: 30 },
		{ durationMs: 20_000, thresholdSeconds: 10 },
	])(
		"counts a track of $durationMs ms after $thresholdSeconds s",
		async ({ durationMs, thresholdSeconds }) => {
			const { library, listenFor } = await launchPlayingPlayer({
				durationMs,
			});
			await listenFor(thresholdSeconds - 0.5);
			expect(library.getTrack("A")?.playCount).toBe(0);
			await listenFor(0.5);
			expect(library.getTrack("A")?.playCount).toBe(1);
		},
	);

	it("adds nothing for seeks, however small", async () => {
		const { player, library, listenFor } = await launchPlayingPlayer();
		for (let count = 0; count < 40; count++) {
			player.seekBy(1_000);
			await listenFor(0.5);
		}
		expect(library.getTrack("A")?.playCount).toBe(0);
	});

	it("adds nothing while the position stands still", async () => {
		const { output, library, listenFor } = await launchPlayingPlayer();
		vi.advanceTimersByTime(60_000);
		output.advancePosition(0);
		await listenFor(1);
		expect(library.getTrack("A")?.playCount).toBe(0);
	});

	it("counts once across a pause", async () => {
		const { player, library, listenFor } = await launchPlayingPlayer();
		await listenFor(40);
		player.pause();
		player.play();
		await listenFor(40);
		expect(library.getTrack("A")?.playCount).toBe(1);
	});

	it.each([20, 40])(
		"counts once across a restart after %i s",
		async (seconds) => {
			const app = await launchPlayingPlayer();
			await app.listenFor(seconds);
			const { player, library, listenFor } = await app.restartApp();
			player.play();
			await listenFor(seconds);
			expect(library.getTrack("A")?.playCount).toBe(1);
		},
	);

	it("counts each repeat", async () => {
		const { player, library, listenFor } = await launchPlayingPlayer({
			durationMs: 10_000,
		});
		player.cycleRepeat();
		player.cycleRepeat();
		await listenFor(30);
		expect(library.getTrack("A")?.playCount).toBe(3);
	});
});
