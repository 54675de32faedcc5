import {
	flushPromises,
	launchPlayer,
} from "@cratewell/test/support/player-app";
import { describe, expect, it } from "vitest";

async function launchOffline(downloadedIds: string[]) {
	const app = await launchPlayer({ durationMs: 5_000 });
	app.setDownloads(downloadedIds);
	app.setOnline(false);
	return app;
}

describe("downloaded tracks", () => {
	it("plays the local file even online", async () => {
		const { player, output, api, setDownloads } = await launchPlayer();
		setDownloads(["A"]);
		player.playTracks(["A"]);
		await flushPromises();
		expect(output.current?.isLocal).toBe(true);
		expect(api.getStreamLink).not.toHaveBeenCalled();
	});

	it("streams a track whose local file fails", async () => {
		const { player, output, setDownloads } = await launchPlayer();
		setDownloads(["A"]);
		player.playTracks(["A"]);
		await flushPromises();
		output.failCurrentSource();
		await flushPromises();
		expect(output).toMatchObject({
			audibleTitle: "A",
			current: { isLocal: false },
		});
	});

	it("keeps only the current and the next file open", async () => {
		const { player, output, openUris, listenFor } = await launchOffline([
			"A",
			"B",
			"C",
			"D",
		]);
		player.playTracks(["A", "B", "C", "D"]);
		player.skipToNext();
		await listenFor(6);
		expect(openUris).toEqual(
			new Set([output.current?.uri, output.next?.uri]),
		);
	});
});

describe("offline", () => {
	it("skips tracks that are not downloaded on auto-advance", async () => {
		const { player, output, listenFor } = await launchOffline(["A", "D"]);
		player.playTracks(["A", "B", "C", "D"]);
		await listenFor(6);
		expect(output.audibleTitle).toBe("D");
	});

	it("starts a list at its first download", async () => {
		const { player, output } = await launchOffline(["C"]);
		player.playTracks(["A", "B", "C"]);
		await flushPromises();
		expect(output.audibleTitle).toBe("C");
	});

	it("refuses a track that is not downloaded, and keeps playing", async () => {
		const { player, store, output } = await launchOffline(["A"]);
		player.playTracks(["A"]);
		player.playTracks(["A", "B"], 1);
		await flushPromises();
		expect(store.get(player.problemAtom)).toEqual({
			kind: "unavailableOffline",
			trackId: "B",
		});
		expect(output.audibleTitle).toBe("A");
	});

	it("stays paused after the last download when the network returns", async () => {
		const { player, output, listenFor, setOnline } = await launchOffline([
			"A",
		]);
		player.playTracks(["A", "B"]);
		await listenFor(6);
		setOnline(true);
		await flushPromises();
		expect(output.audibleTitle).toBeNull();
	});
});
