import { LIMITS } from "@cratewell/models/limits";
import {
	flushPromises,
	launchPlayer,
	launchPlayingPlayer,
} from "@cratewell/test/support/player-app";
import { describe, expect, it } from "vitest";

describe("transport", () => {
	it("preloads the next track, and follows the output to it", async () => {
		const { output, listenFor, getCurrentId } = await launchPlayingPlayer();
		const preloaded = output.next;
		await listenFor(181);
		expect(getCurrentId()).toBe("B");
		expect(output.current).toBe(preloaded);
		expect(output.next?.trackId).toBe("C");
	});

	it("starts the preloaded source on Next without waiting for a request", async () => {
		const { player, output } = await launchPlayingPlayer();
		player.skipToNext();
		expect(output.audibleTitle).toBe("B");
	});

	it("plays only the last of several quick requests", async () => {
		const { player, output } = await launchPlayer();
		player.playTracks(["A", "B", "C"]);
		player.skipToNext();
		player.skipToNext();
		await flushPromises();
		expect(output.audibleTitle).toBe("C");
	});

	it("stays silent if paused while the link is loading", async () => {
		const { player, output } = await launchPlayer();
		player.playTracks(["A"]);
		player.pause();
		await flushPromises();
		expect(output.audibleTitle).toBeNull();
	});

	it.each([
		{ seconds: 3, expectedTitle: "A" },
		{ seconds: 3.5, expectedTitle: "B" },
	])(
		"plays $expectedTitle from its start on Previous, $seconds s into B",
		async ({ seconds, expectedTitle }) => {
			const { player, output, listenFor } = await launchPlayingPlayer();
			player.skipToNext();
			await listenFor(seconds);
			player.skipToPrevious();
			await flushPromises();
			expect(output).toMatchObject({
				audibleTitle: expectedTitle,
				positionMs: 0,
			});
		},
	);

	it("restarts the first track on Previous", async () => {
		const { player, output, listenFor } = await launchPlayingPlayer();
		await listenFor(2);
		player.skipToPrevious();
		expect(output).toMatchObject({ audibleTitle: "A", positionMs: 0 });
	});

	it("stops on Next at the last track", async () => {
		const { player, output } = await launchPlayer();
		player.playTracks(["A", "B"], 1);
		await flushPromises();
		player.skipToNext();
		await flushPromises();
		expect(output.audibleTitle).toBeNull();
	});

	it("pauses at the end of the queue", async () => {
		const { player, store, listenFor } = await launchPlayingPlayer({
			durationMs: 2_000,
		});
		await listenFor(7);
		expect(store.get(player.statusAtom)).toBe("paused");
	});

	it("advances on Next under repeat one", async () => {
		const { player, output } = await launchPlayingPlayer();
		player.cycleRepeat();
		player.cycleRepeat();
		player.skipToNext();
		await flushPromises();
		expect(output.audibleTitle).toBe("B");
	});

	it("releases the output when the session ends", async () => {
		const { output, stop } = await launchPlayingPlayer();
		stop();
		expect(output.current).toBeNull();
	});
});

describe("queue edits", () => {
	it("gives the output the new next track", async () => {
		const { player, output } = await launchPlayingPlayer();
		player.enqueueTracks(["D"], "next");
		await flushPromises();
		expect(output.next?.trackId).toBe("D");
	});

	it("lets nothing follow after Clear upcoming", async () => {
		const { player, output } = await launchPlayingPlayer();
		player.clearUpcoming();
		expect(output).toMatchObject({ audibleTitle: "A", next: null });
	});

	it("refuses to grow past the limit", async () => {
		const { player, listQueue } = await launchPlayingPlayer();
		const trackIds = Array(LIMITS.entriesPerList).fill("D");
		expect(() => player.enqueueTracks(trackIds, "last")).toThrow(
			"at most 100,000 songs",
		);
		expect(listQueue()).toEqual(["A", "B", "C"]);
	});

	it("drops every entry of a deleted track", async () => {
		const { player, library, listQueue } = await launchPlayingPlayer();
		player.enqueueTracks(["B"], "last");
		await library.editor.deleteTracks(["B"]);
		expect(listQueue()).toEqual(["A", "C"]);
	});

	it("advances at once when the playing track is deleted", async () => {
		const { library, output } = await launchPlayingPlayer();
		const deletion = library.editor.deleteTracks(["A"]);
		expect(output.audibleTitle).toBe("B");
		await deletion;
	});

	it("unloads the output when every track is deleted", async () => {
		const { library, output } = await launchPlayingPlayer();
		await library.editor.deleteTracks(["A", "B", "C"]);
		expect(output.current).toBeNull();
	});
});

describe("system controls", () => {
	it("obeys Next from the lock screen", async () => {
		const { output } = await launchPlayingPlayer();
		output.emitEvent({ type: "remoteCommand", command: "next" });
		expect(output.audibleTitle).toBe("B");
	});

	it("shows an edited title on the lock screen", async () => {
		const { library, output } = await launchPlayingPlayer();
		await library.editor.editTracks(["A"], { title: "Renamed" });
		expect(output.audibleTitle).toBe("Renamed");
	});

	it.each([true, false])(
		"follows shouldResume %s after an interruption",
		async (shouldResume) => {
			const { output } = await launchPlayingPlayer();
			output.emitEvent({ type: "interruptionBegan" });
			expect(output.isPlaying).toBe(false);
			output.emitEvent({ type: "interruptionEnded", shouldResume });
			expect(output.isPlaying).toBe(shouldResume);
		},
	);

	it("does not resume music that the user had paused", async () => {
		const { player, output } = await launchPlayingPlayer();
		player.pause();
		output.emitEvent({ type: "interruptionBegan" });
		output.emitEvent({ type: "interruptionEnded", shouldResume: true });
		expect(output.isPlaying).toBe(false);
	});

	it("does not resume if headphones were unplugged during the call", async () => {
		const { output } = await launchPlayingPlayer();
		output.emitEvent({ type: "interruptionBegan" });
		output.emitEvent({ type: "remoteCommand", command: "pause" });
		output.emitEvent({ type: "interruptionEnded", shouldResume: true });
		expect(output.isPlaying).toBe(false);
	});

	it("pauses when another tab plays", async () => {
		const { output, openTab } = await launchPlayingPlayer();
		const otherTab = await openTab();
		otherTab.player.playTracks(["D"]);
		await flushPromises();
		expect([output.audibleTitle, otherTab.output.audibleTitle]).toEqual([
			null,
			"D",
		]);
	});
});
