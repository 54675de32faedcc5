import { signUp } from "@cratewell/test/support/accounts";
import { createPlaylist } from "@cratewell/test/support/library";
import {
	launchLibrary,
	launchSyncedLibrary,
	rejectAsUnreachable,
} from "@cratewell/test/support/library-app";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import fc from "fast-check";
import { expect, it } from "vitest";

const server = useTestServer();
const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;

const NETWORK_BEHAVIORS = {
	deliver: ({ forward }) => forward(),
	loseRequest: rejectAsUnreachable,
	loseResponse: ({ forward }) => forward().then(rejectAsUnreachable),
	repeatRequest: ({ forward }) => forward().then(forward),
};

function pickItem(items, choice) {
	return items[choice % items.length];
}

/** Each action runs on one device, and records in `expected` what must not be lost. */
const ACTIONS = {
	async editTrack({ app, deviceIndex, trackId, choice, expected }) {
		const [field, value] = pickItem(
			[
				["title", `Title ${choice}`],
				["year", 1 + choice],
				["isFavorite", choice % 2 === 0],
			],
			choice,
		);
		await app.library.editor.editTracks([trackId], { [field]: value });
		expected.lastEdits.set(`${trackId} ${field} ${deviceIndex}`, {
			trackId,
			field,
			value,
		});
	},
	async playTrack({ app, trackId, expected }) {
		await app.library.editor.recordPlay(trackId);
		expected.playedIds.push(trackId);
	},
	async deleteTrack({ app, trackId, choice, expected }) {
		if (choice % 3 !== 0) return;
		await app.library.editor.deleteTracks([trackId]);
		expected.deletedIds.add(trackId);
	},
	async createPlaylist({ app, trackId, choice, expected }) {
		expected.playlistIds.push(
			await app.library.playlists.createPlaylist(`New ${choice}`, [
				trackId,
			]),
		);
	},
	renamePlaylist: ({ app, playlist, choice }) =>
		app.library.playlists.renamePlaylist(playlist.id, `Name ${choice}`),
	async addEntry({ app, playlist, trackId, expected }) {
		if (!app.library.getTrack(trackId)) return;
		const write = app.library.playlists.addTracks(playlist.id, [trackId]);
		expected.entryTrackIds.set(
			app.library.playlists.getPlaylist(playlist.id).entries.at(-1).id,
			trackId,
		);
		await write;
	},
	moveEntry: ({ app, playlist, choice }) =>
		app.library.playlists.moveEntry(
			playlist.id,
			pickItem(playlist.entries, choice)?.id,
			choice % 3,
		),
	async removeEntry({ app, playlist, choice, expected }) {
		const entry = pickItem(playlist.entries, choice);
		if (!entry) return;
		await app.library.playlists.removeEntries(playlist.id, [entry.id]);
		expected.entryTrackIds.delete(entry.id);
	},
	changeNetwork({ app, choice }) {
		app.device.handleRequest = pickItem(
			Object.values(NETWORK_BEHAVIORS),
			choice,
		);
	},
	skewClock({ app, choice }) {
		const skewMs = pickItem([-HOUR_MS, 0, HOUR_MS], choice);
		app.context.clock.createStamp = () =>
			new Date(Date.now() + skewMs).toISOString();
	},
	async restartApp({ apps, app, deviceIndex }) {
		app.stop();
		apps[deviceIndex] = await launchLibrary(app.device);
	},
	syncLibrary: ({ app }) => app.library.syncNow(),
};

const stepArbitrary = fc.noBias(
	fc.record({
		action: fc.constantFrom(
			...Object.keys(ACTIONS),
			"editTrack",
			"editTrack",
			"playTrack",
			"addEntry",
			"changeNetwork",
			"syncLibrary",
		),
		deviceIndex: fc.nat(DEVICE_COUNT - 1),
		trackIndex: fc.nat(3),
		choice: fc.nat(1_000),
	}),
);

function indexById(records) {
	return Object.fromEntries(records.map((record) => [record.id, record]));
}

function assertConverged({ store, library, device }, page) {
	const playlists = store.get(library.playlists.listAtom);
	expect(library.listTracks()).toHaveLength(page.tracks.length);
	expect(indexById(library.listTracks())).toMatchObject(
		indexById(page.tracks),
	);
	expect(playlists).toHaveLength(page.playlists.length);
	expect(indexById(playlists)).toMatchObject(
		indexById(page.playlists.map(({ userId: _, ...playlist }) => playlist)),
	);
	expect(
		device.memoryDevice
			.listStoredKeys()
			.filter((key) => key.includes("outbox")),
	).toEqual([]);
}

function assertNothingLost(page, trackIds, expected) {
	const remainingIds = trackIds.filter((id) => !expected.deletedIds.has(id));
	expect(page.tracks.map(({ id }) => id).sort()).toEqual(remainingIds.sort());
	for (const track of page.tracks) {
		expect(track.playCount).toBe(
			expected.playedIds.filter((id) => id === track.id).length,
		);
		// Only another device's edit of the same field may replace a device's last edit.
		const edits = [...expected.lastEdits.values()].filter(
			({ trackId }) => trackId === track.id,
		);
		for (const { field } of edits)
			expect(edits).toContainEqual({
				trackId: track.id,
				field,
				value: track[field],
			});
	}
	const playlists = indexById(page.playlists);
	expect(Object.keys(playlists).sort()).toEqual(
		[...expected.playlistIds].sort(),
	);
	const entries = indexById(playlists[expected.playlistIds[0]].entries);
	for (const [entryId, trackId] of expected.entryTrackIds)
		expect(entryId in entries).toBe(remainingIds.includes(trackId));
}

it("converges three devices and loses no edit or play", {
	timeout: 180_000,
}, async () => {
	const property = fc.asyncProperty(
		fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
		async (steps) => {
			const account = await signUp(server);
			const trackIds = await seedTracks(server, account.user.id, 4);
			const { id: playlistId } = await createPlaylist(account);
			const apps = await Promise.all(
				Array.from({ length: DEVICE_COUNT }, () =>
					launchSyncedLibrary(server.url, account),
				),
			);
			const expected = {
				lastEdits: new Map(),
				playedIds: [],
				deletedIds: new Set(),
				playlistIds: [playlistId],
				entryTrackIds: new Map(),
			};

			for (const { action, deviceIndex, trackIndex, choice } of steps) {
				const app = apps[deviceIndex];
				const playlist = app.library.playlists.getPlaylist(playlistId);
				await ACTIONS[action]({
					apps,
					app,
					deviceIndex,
					trackId: trackIds[trackIndex],
					playlist,
					choice,
					expected,
				});
			}

			for (const { device } of apps)
				device.handleRequest = NETWORK_BEHAVIORS.deliver;
			for (const { library } of [...apps, ...apps])
				expect(await library.syncNow()).toBe(true);
			const page = await account.api.library.getChanges({});
			assertNothingLost(page, trackIds, expected);
			for (const app of apps) {
				assertConverged(app, page);
				app.stop();
			}
		},
	);
	await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
});
