import { ApiError } from "@cratewell/api/api-error";
import {
	flushPromises,
	launchPlayer,
	launchPlayingPlayer,
} from "@cratewell/test/support/player-app";
import { describe, expect, it, vi } from "vitest";
import { DATA_SAVER } from "./data-saver";

const HOUR_MS = 3_600_000;

describe("stream links", () => {
	it("renews the link before it expires, at the same position", async () => {
		const { output, listenFor } = await launchPlayingPlayer({
			durationMs: 3 * HOUR_MS,
		});
		const uris = new Set([output.current?.uri]);
		for (const expectedPositionMs of [20_000, 40_000]) {
			vi.advanceTimersByTime(HOUR_MS - 50_000);
			await listenFor(20);
			uris.add(output.current?.uri);
			expect(output).toMatchObject({
				audibleTitle: "A",
				positionMs: expectedPositionMs,
			});
		}
		expect(uris.size).toBe(3);
	});

	it("renews a link that expired during a pause before it plays", async () => {
		const { player, output, listenFor } = await launchPlayingPlayer();
		await listenFor(10);
		const expiredUri = output.current?.uri;
		player.pause();
		vi.advanceTimersByTime(2 * HOUR_MS);
		player.play();
		await flushPromises();
		expect(output.current?.uri).not.toBe(expiredUri);
		expect(output).toMatchObject({ audibleTitle: "A", positionMs: 10_000 });
	});

	it("renews the preloaded link during a long track", async () => {
		const { output, listenFor } = await launchPlayingPlayer({
			durationMs: HOUR_MS,
		});
		const firstUri = output.next?.uri;
		vi.advanceTimersByTime(0.75 * HOUR_MS);
		await listenFor(1);
		expect(output.next?.trackId).toBe("B");
		expect(output.next?.uri).not.toBe(firstUri);
	});

	it.each([
		{ mode: "off", isCellular: true, copy: "playable" },
		{ mode: "cellular", isCellular: false, copy: "playable" },
		{ mode: "cellular", isCellular: true, copy: "small" },
		{ mode: "always", isCellular: false, copy: "small" },
	] as const)(
		"preloads the $copy copy with data saver $mode and cellular $isCellular",
		async ({ mode, isCellular, copy }) => {
			const { output, store, context, device } =
				await launchPlayingPlayer();
			store.set(context.preferences.getAtom(DATA_SAVER), mode);
			device.memoryDevice.setNetworkStatus({
				isConnected: true,
				isCellular,
			});
			await flushPromises();
			expect(output.next?.uri).toContain(`/B/${copy}`);
		},
	);
});

describe("stream errors", () => {
	it("retries at the same position, each time that playback had resumed", async () => {
		const { output, listenFor } = await launchPlayingPlayer();
		for (const positionMs of [10_000, 20_000]) {
			await listenFor(10);
			const failedUri = output.current?.uri;
			output.failCurrentSource();
			await flushPromises();
			expect(output).toMatchObject({ audibleTitle: "A", positionMs });
			expect(output.current?.uri).not.toBe(failedUri);
		}
	});

	it("stops with a reason when the retry fails at the same position", async () => {
		const { player, store, output, listenFor } =
			await launchPlayingPlayer();
		output.failCurrentSource();
		await listenFor(0.5);
		output.failCurrentSource();
		await flushPromises();
		expect(store.get(player.problemAtom)).toEqual({
			kind: "unplayable",
			trackId: "A",
		});
		expect(store.get(player.statusAtom)).toBe("paused");
	});

	it("passes on the server's reason for refusing a link", async () => {
		const { player, store, api } = await launchPlayer();
		api.getStreamLink.mockRejectedValue(
			new ApiError("account_suspended", "This account is suspended"),
		);
		player.playTracks(["A"]);
		await flushPromises();
		expect(store.get(player.problemAtom)).toMatchObject({
			message: "This account is suspended",
		});
	});
});

describe("losing signal", () => {
	async function launchIntoOutage() {
		const app = await launchPlayingPlayer();
		app.setDownloads(["C"]);
		await app.listenFor(42);
		app.setOnline(false);
		app.output.failCurrentSource();
		await flushPromises();
		return app;
	}

	it("holds the position without skipping, and resumes there", async () => {
		const { player, store, output, listenFor, setOnline } =
			await launchIntoOutage();
		await listenFor(60);
		expect(store.get(player.statusAtom)).toBe("waitingForNetwork");
		setOnline(true);
		await flushPromises();
		expect(output).toMatchObject({ audibleTitle: "A", positionMs: 42_000 });
	});

	it("stays paused if the user paused meanwhile", async () => {
		const { player, output, setOnline } = await launchIntoOutage();
		player.pause();
		setOnline(true);
		await flushPromises();
		expect(output.audibleTitle).toBeNull();
	});

	it("stays paused after an outage of an hour", async () => {
		const { output, setOnline } = await launchIntoOutage();
		vi.advanceTimersByTime(HOUR_MS);
		setOnline(true);
		await flushPromises();
		expect(output).toMatchObject({
			audibleTitle: null,
			positionMs: 42_000,
		});
	});

	it("resumes after an outage of an hour when Play is pressed on the lock screen", async () => {
		const { context, output, setOnline } = await launchIntoOutage();
		vi.advanceTimersByTime(HOUR_MS);
		vi.mocked(context.connectivity.probeServer).mockImplementation(
			async () => setOnline(true),
		);
		output.emitEvent({ type: "remoteCommand", command: "play" });
		await flushPromises();
		expect(output).toMatchObject({ audibleTitle: "A", positionMs: 42_000 });
	});

	it("plays on into the preloaded stream", async () => {
		const { output, listenFor, setOnline, getCurrentId } =
			await launchPlayingPlayer({
				durationMs: 5_000,
			});
		setOnline(false);
		await listenFor(7);
		expect(output).toMatchObject({ audibleTitle: "B", positionMs: 2_000 });
		expect(getCurrentId()).toBe("B");
	});

	it("drops a preloaded stream that is removed from the queue", async () => {
		const { player, store, output, setOnline } =
			await launchPlayingPlayer();
		setOnline(false);
		player.removeEntry(store.get(player.queueAtom).entries[1]?.id ?? 0);
		expect(output.next).toBeNull();
	});

	it("waits on the first track that was not preloaded", async () => {
		const { output, listenFor, setOnline } = await launchPlayingPlayer({
			durationMs: 5_000,
		});
		setOnline(false);
		await listenFor(20);
		setOnline(true);
		await flushPromises();
		expect(output).toMatchObject({ audibleTitle: "C", positionMs: 0 });
	});
});
