import { ApiError } from "@cratewell/api/api-error";
import {
	flushPromises,
	launchPlayingPlayer,
} from "@cratewell/test/support/player-app";
import { describe, expect, it } from "vitest";

/** Plays until the first post has been sent, and forgets that post. */
async function launchReportingPlayer() {
	const app = await launchPlayingPlayer();
	await app.listenFor(0.5);
	app.api.reportState.mockClear();
	return {
		...app,
		listReports: () =>
			app.api.reportState.mock.calls.map(([report]) => report),
	};
}

describe("playback state posts", () => {
	it("posts every 15 s while playing", async () => {
		const { listenFor, listReports } = await launchReportingPlayer();
		await listenFor(31);
		expect(listReports()).toMatchObject([
			{ positionMs: 15_000 },
			{ positionMs: 30_000 },
		]);
	});

	it("posts once on pause", async () => {
		const { player, listenFor, listReports } =
			await launchReportingPlayer();
		player.pause();
		await listenFor(60);
		expect(listReports()).toMatchObject([
			{ trackId: "A", positionMs: 500, isPlaying: false },
		]);
	});

	it("posts on a seek", async () => {
		const { player, listReports } = await launchReportingPlayer();
		player.seekTo(151_000);
		await flushPromises();
		expect(listReports()).toMatchObject([{ positionMs: 151_000 }]);
	});

	it("posts on a track change", async () => {
		const { player, listenFor, listReports } =
			await launchReportingPlayer();
		player.skipToNext();
		await listenFor(1);
		expect(listReports()).toMatchObject([{ trackId: "B", queueIndex: 1 }]);
	});

	it("sends the queue only when it has changed", async () => {
		const { player, listenFor, listReports } =
			await launchReportingPlayer();
		await listenFor(15);
		player.enqueueTracks(["D"], "last");
		await listenFor(30);
		expect(listReports().map(({ queueTrackIds }) => queueTrackIds)).toEqual(
			[undefined, ["A", "B", "C", "D"], undefined],
		);
	});

	it("sends the queue again if the server has lost it", async () => {
		const { player, api, listReports } = await launchReportingPlayer();
		api.reportState.mockRejectedValueOnce(
			new ApiError("queue_required", "No queue"),
		);
		player.pause();
		await flushPromises();
		expect(listReports()[1]?.queueTrackIds).toEqual(["A", "B", "C"]);
	});

	it("sends an offline pause on reconnect, stamped with its own time", async () => {
		const { player, setOnline, listenFor, listReports } =
			await launchReportingPlayer();
		setOnline(false);
		await listenFor(1);
		player.pause();
		const updatedAt = new Date().toISOString();
		await listenFor(60);
		setOnline(true);
		await flushPromises();
		expect(listReports()).toMatchObject([{ isPlaying: false, updatedAt }]);
	});
});

describe("after a restart", () => {
	it("restores the queue, shuffle, repeat and position, paused", async () => {
		const before = await launchPlayingPlayer();
		before.player.skipToNext();
		before.player.toggleShuffle();
		before.player.cycleRepeat();
		await before.listenFor(10);
		const { player, store, listQueue } = await before.restartApp();
		expect(listQueue()).toEqual(before.listQueue());
		expect(store.get(player.queueAtom)).toMatchObject({
			index: 1,
			repeat: "all",
			originalOrder: expect.any(Array),
		});
		expect(store.get(player.positionMsAtom)).toBe(10_000);
		expect(store.get(player.statusAtom)).toBe("paused");
	});

	it("posts nothing", async () => {
		const { restartApp, listReports } = await launchReportingPlayer();
		await (await restartApp()).listenFor(20);
		expect(listReports()).toEqual([]);
	});

	it("restores the queue of the tab that played last", async () => {
		const firstTab = await launchPlayingPlayer();
		(await firstTab.openTab()).player.playTracks(["D"]);
		await flushPromises();
		firstTab.player.play();
		await firstTab.listenFor(3);
		expect((await firstTab.restartApp()).listQueue()).toEqual([
			"A",
			"B",
			"C",
		]);
	});
});
