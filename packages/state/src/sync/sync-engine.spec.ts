import { EventEmitter, once } from "node:events";
import { ApiError } from "@cratewell/api/api-error";
import { signUp } from "@cratewell/test/support/accounts";
import {
	createLibraryDevice,
	launchLibrary,
	launchSyncedLibrary,
	rejectAsUnreachable,
	waitForAssertion,
} from "@cratewell/test/support/library-app";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import { describe, expect, it, vi } from "vitest";

const server = useTestServer();

async function launchApp() {
	const account = await signUp(server);
	const trackIds = await seedTracks(server, account.user.id, 2);
	const app = await launchSyncedLibrary(server.url, account);
	return { ...app, account, trackIds, trackId: trackIds[0] };
}

function failRequests(device, name, code) {
	device.handleRequest = (request) =>
		request.name === name
			? Promise.reject(new ApiError(code, "Failed by the test"))
			: request.forward();
}

function expireCursors({ user }) {
	return server.runQuery("DELETE FROM sync_checkpoints WHERE user_id = $1", [
		user.id,
	]);
}

describe("pulling", () => {
	it("shows the first page before the first sync is complete", async () => {
		const account = await signUp(server);
		await seedTracks(server, account.user.id, 5_001);
		const device = createLibraryDevice(server.url, account);
		device.handleRequest = ({ parameters, forward }) =>
			parameters[0].since ? rejectAsUnreachable() : forward();
		const { store, library } = await launchLibrary(device);
		await library.syncNow();
		expect(store.get(library.songs.countAtom)).toBeGreaterThan(0);
		expect(store.get(library.hasSyncedAtom)).toBe(false);
	});

	it("reports a tombstone that arrives by long poll", async () => {
		const { library, account, trackId } = await launchApp();
		const onRemoval = vi.fn();
		library.onTracksRemoved(onRemoval);
		await account.api.library.deleteTracks({ trackIds: [trackId] });
		await waitForAssertion(() =>
			expect(onRemoval).toHaveBeenCalledWith([trackId]),
		);
		expect(library.getTrack(trackId)).toBeUndefined();
	});

	it("updates the user's usage", async () => {
		const { library, store, context, trackId } = await launchApp();
		await library.editor.deleteTracks([trackId]);
		await library.syncNow();
		expect(store.get(context.userAtom).usedBytes).toBe(1_000);
	});

	it("does not notify a row of the server's echo of its edit", async () => {
		const { library, store, trackId } = await launchApp();
		const onChange = vi.fn();
		store.sub(library.getTrackAtom(trackId), onChange);
		await library.editor.editTracks([trackId], { isFavorite: true });
		await library.syncNow();
		expect(onChange).toHaveBeenCalledOnce();
	});

	it("keeps a pending edit through a resync", async () => {
		const { library, device, account, trackId } = await launchApp();
		failRequests(device, "editTrack", "unreachable");
		await library.editor.editTracks([trackId], { title: "Pending" });
		await expireCursors(account);
		await library.syncNow();
		const fullSyncs = device
			.listRequests("getChanges")
			.filter(({ parameters }) => !parameters[0].since);
		expect(fullSyncs.length).toBeGreaterThan(1);
		expect(library.getTrack(trackId).title).toBe("Pending");
	});

	it("reports no removal for a track that a resync does not list", async () => {
		const { library, account, trackId } = await launchApp();
		const onRemoval = vi.fn();
		library.onTracksRemoved(onRemoval);
		await server.runQuery("DELETE FROM tracks WHERE id = $1", [trackId]);
		await expireCursors(account);
		await library.syncNow();
		expect(library.getTrack(trackId)).toBeUndefined();
		expect(onRemoval).not.toHaveBeenCalled();
	});
});

describe("sending", () => {
	it("sends an offline edit by itself once the server is reachable", async () => {
		const { library, device, account, trackId } = await launchApp();
		device.isOffline = true;
		await library.editor.editTracks([trackId], { year: 1999 });
		await library.flushOutbox();
		device.isOffline = false;
		await waitForAssertion(async () =>
			expect((await account.api.library.getTrack(trackId)).year).toBe(
				1999,
			),
		);
	});

	it("shows a play once while its response keeps getting lost", async () => {
		const { library, device, trackId } = await launchApp();
		device.handleRequest = ({ name, forward }) =>
			name === "recordPlay"
				? forward().then(rejectAsUnreachable)
				: forward();
		await library.editor.recordPlay(trackId);
		await library.syncNow();
		await library.syncNow();
		expect(library.getTrack(trackId).playCount).toBe(1);
	});

	it("sets a refused edit aside and sends the next", async () => {
		const { library, store, device, trackId } = await launchApp();
		failRequests(device, "editTrack", "invalid_request");
		await library.editor.editTracks([trackId], { year: 1999 });
		await library.editor.recordPlay(trackId);
		expect(await library.syncNow()).toBe(true);
		expect(library.getTrack(trackId)).toMatchObject({
			year: null,
			playCount: 1,
		});
		expect(store.get(library.outbox.refusedEditsAtom)).toMatchObject([
			{ code: "invalid_request" },
		]);
	});

	it("keeps a refused edit across restarts until it is dismissed", async () => {
		const app = await launchApp();
		failRequests(app.device, "editTrack", "invalid_request");
		await app.library.editor.editTracks([app.trackId], { year: 1999 });
		await app.library.syncNow();
		app.stop();
		const { store, library } = await launchLibrary(app.device);
		await library.outbox.dismissRefusedEdit(
			store.get(library.outbox.refusedEditsAtom)[0].id,
		);
		expect(store.get(library.outbox.refusedEditsAtom)).toEqual([]);
	});

	it.each(["unauthorized", "internal_error", "rate_limited"])(
		"keeps an edit pending after %s",
		async (code) => {
			const { library, device, trackId } = await launchApp();
			failRequests(device, "editTrack", code);
			await library.editor.editTracks([trackId], { year: 1999 });
			expect(await library.flushOutbox()).toBe(1);
		},
	);

	it("sends later edits while one keeps getting a 500", async () => {
		const { library, device, account, trackId } = await launchApp();
		failRequests(device, "recordPlay", "internal_error");
		await library.editor.recordPlay(trackId);
		await library.editor.editTracks([trackId], { year: 1999 });
		expect(await library.flushOutbox()).toBe(1);
		expect((await account.api.library.getTrack(trackId)).year).toBe(1999);
	});

	it("shows the later of two edits of a field while the first gets a 500", async () => {
		const { library, device, trackIds, trackId } = await launchApp();
		failRequests(device, "editTracks", "internal_error");
		await library.editor.editTracks(trackIds, { year: 1999 });
		await library.editor.editTracks([trackId], { year: 2000 });
		await library.syncNow();
		expect(library.getTrack(trackId).year).toBe(2000);
	});

	it("keeps the entries of a playlist whose creation gets a 500", async () => {
		const { library, device, trackIds } = await launchApp();
		failRequests(device, "savePlaylist", "internal_error");
		const id = await library.playlists.createPlaylist("Rips", trackIds);
		await library.syncNow();
		device.handleRequest = ({ forward }) => forward();
		expect(await library.syncNow()).toBe(true);
		expect(library.playlists.getPlaylist(id).trackIds).toEqual(trackIds);
	});

	it("sends other edits while an image keeps failing", async () => {
		const { library, device, account, trackId } = await launchApp();
		failRequests(device, "replaceArtwork", "storage_full");
		await library.editor.replaceArtwork(
			[trackId],
			Uint8Array.of(1),
			"image/png",
		);
		await library.editor.editTracks([trackId], { year: 1999 });
		await library.flushOutbox();
		expect((await account.api.library.getTrack(trackId)).year).toBe(1999);
	});
});

describe("two tabs", () => {
	it("shows one tab's offline edit in the other", async () => {
		const { library, device, trackId } = await launchApp();
		device.isOffline = true;
		const otherTab = await launchLibrary(device);
		await otherTab.library.editor.editTracks([trackId], { year: 1999 });
		await waitForAssertion(() =>
			expect(library.getTrack(trackId).year).toBe(1999),
		);
	});

	it("sends each of their simultaneous edits once", async () => {
		const app = await launchApp();
		const libraries = [
			app.library,
			(await launchLibrary(app.device)).library,
		];
		await Promise.all(
			Array.from({ length: 10 }, (_, index) =>
				libraries[index % 2].editor.recordPlay(app.trackId),
			),
		);
		await Promise.all(libraries.map((library) => library.syncNow()));
		expect(app.device.listRequests("recordPlay")).toHaveLength(10);
		expect(
			libraries.map((library) => library.getTrack(app.trackId).playCount),
		).toEqual([10, 10]);
	});

	it("sends nothing more from a tab that was preempted during a request", async () => {
		const { library, device, account, trackId } = await launchApp();
		device.isOffline = true;
		await library.editor.recordPlay(trackId);
		await library.editor.deleteTracks([trackId]);
		const events = new EventEmitter();
		device.handleRequest = ({ name, forward }) =>
			name === "recordPlay" && device.listRequests(name).length === 1
				? once(events, "resume").then(forward)
				: forward();
		device.isOffline = false;
		const frozenFlush = library.flushOutbox();
		await waitForAssertion(() =>
			expect(device.listRequests("recordPlay")).toHaveLength(1),
		);

		device.memoryDevice.preemptLocks();
		await (await launchLibrary(device)).library.syncNow();
		await account.api.library.restoreDeletedTracks({ trackIds: [trackId] });
		events.emit("resume");
		await frozenFlush;

		expect(await account.api.library.getDeletedTracks()).toEqual([]);
	});

	it("holds one long poll between them", async () => {
		const { device } = await launchApp();
		await (await launchLibrary(device)).library.syncNow();
		const longPolls = device
			.listRequests("getChanges")
			.filter(({ parameters }) => parameters[0].wait);
		expect(longPolls).toHaveLength(1);
	});

	it("hands the long poll over when its tab closes", async () => {
		const { device, account, trackId, stop } = await launchApp();
		const otherTab = await launchLibrary(device);
		stop();
		await account.api.library.deleteTracks({ trackIds: [trackId] });
		await waitForAssertion(() =>
			expect(otherTab.library.getTrack(trackId)).toBeUndefined(),
		);
	});
});
