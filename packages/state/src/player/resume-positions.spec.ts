import {
	flushPromises,
	launchPlayingPlayer,
} from "@cratewell/test/support/player-app";
import { describe, expect, it } from "vitest";

const LONG_RECORDING = { durationMs: 21 * 60_000 };
const HALF_HEARD_RECORDING = { ...LONG_RECORDING, resumePositionMs: 600_000 };

describe("long recordings", () => {
	it.each([
		{ durationMs: 20 * 60_000, expectedMs: null },
		{ durationMs: 21 * 60_000, expectedMs: 45_000 },
	])(
		"saves $expectedMs on leaving a track of $durationMs ms",
		async ({ durationMs, expectedMs }) => {
			const { player, library, listenFor } = await launchPlayingPlayer({
				durationMs,
			});
			await listenFor(45);
			player.skipToNext();
			await flushPromises();
			expect(library.getTrack("A")?.resumePositionMs).toBe(expectedMs);
		},
	);

	it("saves the position every minute", async () => {
		const { library, listenFor } =
			await launchPlayingPlayer(LONG_RECORDING);
		await listenFor(130);
		expect(library.getTrack("A")?.resumePositionMs).toBe(120_000);
	});

	it("starts from the beginning, and offers the saved position", async () => {
		const { player, store, output } =
			await launchPlayingPlayer(HALF_HEARD_RECORDING);
		expect(output.positionMs).toBe(0);
		expect(store.get(player.resumeOfferMsAtom)).toBe(600_000);
	});

	it("keeps the saved position after a few seconds from the start", async () => {
		const { player, library, listenFor } =
			await launchPlayingPlayer(HALF_HEARD_RECORDING);
		await listenFor(5);
		player.pause();
		await flushPromises();
		expect(library.getTrack("A")?.resumePositionMs).toBe(600_000);
	});

	it("forgets the position at the end", async () => {
		const { player, library, listenFor } =
			await launchPlayingPlayer(HALF_HEARD_RECORDING);
		player.seekTo(LONG_RECORDING.durationMs - 2_000);
		await listenFor(3);
		expect(library.getTrack("A")?.resumePositionMs).toBeNull();
	});
});
