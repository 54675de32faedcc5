import { signUp } from "@cratewell/test/support/accounts";
import {
	launchLibrary,
	launchSyncedLibrary,
	rejectAsUnreachable,
	waitForAssertion,
} from "@cratewell/test/support/library-app";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";

const server = useTestServer();

async function launchDevices() {
	const account = await signUp(server);
	const trackIds = await seedTracks(server, account.user.id, 3);
	const phone = await launchSyncedLibrary(server.url, account);
	const laptop = await launchSyncedLibrary(server.url, account);
	return {
		phone,
		laptop,
		trackIds,
		trackId: trackIds[0],
		disconnectDevices() {
			for (const { device } of [phone, laptop]) device.isOffline = true;
		},
		/** The laptop's edits arrive first. */
		async syncDevices() {
			for (const { device, library } of [laptop, phone, laptop]) {
				device.isOffline = false;
				expect(await library.syncNow()).toBe(true);
			}
		},
	};
}

function setClock({ context }, epochMs) {
	vi.spyOn(context.clock, "createStamp").mockReturnValue(
		new Date(epochMs).toISOString(),
	);
}

function restartOffline({ device, stop }) {
	stop();
	device.isOffline = true;
	return launchLibrary(device);
}

function createImage(background) {
	return sharp({ create: { width: 64, height: 64, channels: 3, background } })
		.png()
		.toBuffer();
}

function waitForAtomValue({ store }, valueAtom, expected) {
	store.sub(valueAtom, () => {});
	return waitForAssertion(() =>
		expect(store.get(valueAtom)).toMatchObject(expected),
	);
}

describe("conflicts", () => {
	it("keeps edits of different fields", async () => {
		const { phone, laptop, trackId, disconnectDevices, syncDevices } =
			await launchDevices();
		disconnectDevices();
		await laptop.library.editor.editTracks([trackId], {
			title: "Retagged",
		});
		await phone.library.editor.editTracks([trackId], { isFavorite: true });
		await syncDevices();
		expect(laptop.library.getTrack(trackId)).toMatchObject({
			title: "Retagged",
			isFavorite: true,
		});
	});

	it("lets the later edit win although it arrives first", async () => {
		const { phone, laptop, trackId, disconnectDevices, syncDevices } =
			await launchDevices();
		disconnectDevices();
		await phone.library.editor.editTracks([trackId], { title: "Earlier" });
		setClock(laptop, Date.now() + 1_000);
		await laptop.library.editor.editTracks([trackId], { title: "Later" });
		await syncDevices();
		expect(phone.library.getTrack(trackId).title).toBe("Later");
	});

	it("lets an edit beat a pulled value although the clock was set back", async () => {
		const { phone, laptop, trackId, syncDevices } = await launchDevices();
		await laptop.library.editor.editTracks([trackId], { title: "Seen" });
		await syncDevices();
		setClock(phone, 0);
		await phone.library.editor.editTracks([trackId], {
			title: "Corrected",
		});
		await syncDevices();
		expect(laptop.library.getTrack(trackId).title).toBe("Corrected");
	});

	it("lets a deletion beat a later edit, without a refusal", async () => {
		const { phone, laptop, trackId, disconnectDevices, syncDevices } =
			await launchDevices();
		disconnectDevices();
		await laptop.library.editor.deleteTracks([trackId]);
		await phone.library.editor.editTracks([trackId], { title: "Late" });
		await syncDevices();
		expect(phone.library.getTrack(trackId)).toBeUndefined();
		expect(phone.store.get(phone.library.outbox.refusedEditsAtom)).toEqual(
			[],
		);
	});

	it("moves an entry between two offline additions of equal position", async () => {
		const { phone, laptop, trackIds, disconnectDevices, syncDevices } =
			await launchDevices();
		const { playlists } = phone.library;
		const playlistId = await playlists.createPlaylist("Mix", [trackIds[0]]);
		await syncDevices();
		disconnectDevices();
		await playlists.addTracks(playlistId, [trackIds[1]]);
		await laptop.library.playlists.addTracks(playlistId, [trackIds[2]]);
		await syncDevices();
		const [first, second, third] =
			playlists.getPlaylist(playlistId).entries;
		expect(second.position).toBe(third.position);
		await playlists.moveEntry(playlistId, first.id, 1);
		await syncDevices();
		expect(
			laptop.library.playlists.getPlaylist(playlistId).trackIds,
		).toEqual([second.trackId, first.trackId, third.trackId]);
	});
});

describe("artwork", () => {
	it("uploads an album's cover once", async () => {
		const { phone, laptop, trackIds, syncDevices } = await launchDevices();
		await phone.library.editor.replaceArtwork(
			trackIds,
			await createImage("red"),
			"image/png",
		);
		await syncDevices();
		const artworks = laptop.library
			.listTracks()
			.map(({ artworkKey }) => laptop.library.getArtwork(artworkKey));
		expect(artworks).toMatchObject(Array(3).fill({ width: 64 }));
		expect(phone.device.listRequests("replaceArtwork")).toHaveLength(1);
	});

	it("covers the rest of an album whose first track was deleted", async () => {
		const { phone, laptop, trackIds, disconnectDevices, syncDevices } =
			await launchDevices();
		disconnectDevices();
		await phone.library.editor.replaceArtwork(
			trackIds,
			await createImage("red"),
			"image/png",
		);
		await laptop.library.editor.deleteTracks([trackIds[0]]);
		await syncDevices();
		expect(laptop.library.listTracks()).toMatchObject(
			Array(2).fill({ artworkKey: expect.any(String) }),
		);
	});
});

describe("lyrics", () => {
	async function launchWithLyrics() {
		const devices = await launchDevices();
		await devices.laptop.library.editor.editTracks([devices.trackId], {
			lyrics: "First",
		});
		await devices.syncDevices();
		return devices;
	}

	function waitForDetail(app, trackId, expected) {
		return waitForAtomValue(
			app,
			app.library.details.getDetailAtom(trackId),
			expected,
		);
	}

	it("are unavailable offline until the device has them", async () => {
		const { phone, trackId } = await launchWithLyrics();
		await waitForDetail(await restartOffline(phone), trackId, {
			status: "unavailable",
		});
	});

	it("load by themselves after a reconnect", async () => {
		const { phone, trackId } = await launchWithLyrics();
		const app = await restartOffline(phone);
		await waitForDetail(app, trackId, { status: "unavailable" });
		app.device.isOffline = false;
		app.context.connectivity.setReachability(false);
		await waitForDetail(app, trackId, { lyrics: "First" });
	});

	it("follow another device's edit", async () => {
		const { phone, laptop, trackId } = await launchWithLyrics();
		await waitForDetail(phone, trackId, { lyrics: "First" });
		await laptop.library.editor.editTracks([trackId], { lyrics: "Second" });
		await waitForDetail(phone, trackId, {
			lyrics: "Second",
			isOutdated: false,
		});
	});

	it("stay readable offline when they are outdated", async () => {
		const { phone, laptop, trackId, syncDevices } =
			await launchWithLyrics();
		await phone.library.details.loadDetail(trackId);
		phone.device.handleRequest = ({ name, forward }) =>
			name === "getTrack" ? rejectAsUnreachable() : forward();
		await laptop.library.editor.editTracks([trackId], { lyrics: "Second" });
		await syncDevices();
		await waitForDetail(await restartOffline(phone), trackId, {
			lyrics: "First",
			isOutdated: true,
		});
	});

	it("show a pending LRC edit with its timings", async () => {
		const { laptop, trackId } = await launchWithLyrics();
		const app = await restartOffline(laptop);
		await app.library.editor.editTracks([trackId], {
			lyrics: "[00:01.50]Timed",
		});
		await waitForDetail(app, trackId, {
			lyrics: "Timed",
			lyricTimings: [1_500],
		});
	});
});

it("keeps mixes offline, without deleted tracks", async () => {
	const { phone, trackIds } = await launchDevices();
	await phone.library.editor.editTracks(trackIds.slice(0, 2), {
		isFavorite: true,
	});
	await phone.library.mixes.refreshMixes();
	const { store, library } = await restartOffline(phone);
	await library.editor.deleteTracks([trackIds[0]]);
	expect(
		store
			.get(library.mixes.listAtom)
			.find(({ kind }) => kind === "favorites").trackIds,
	).toEqual([trackIds[1]]);
});

it("shares the search history and its clearing", async () => {
	const { phone, laptop } = await launchDevices();
	await phone.library.searchHistory.recordSearch("jazz");
	await waitForAtomValue(laptop, laptop.library.searchHistory.queriesAtom, [
		"jazz",
	]);
	await laptop.library.searchHistory.clearHistory();
	await waitForAtomValue(phone, phone.library.searchHistory.queriesAtom, []);
});
