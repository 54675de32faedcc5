import { waitUntil } from "@cratewell/dev-server/wait-until";
import { signUp } from "@cratewell/test/support/accounts";
import {
	createPlaylist,
	createStamp,
	fetchSyncPages,
} from "@cratewell/test/support/library";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import {
	startTestServer,
	useTestServer,
} from "@cratewell/test/support/test-server";
import { afterEach, describe, expect, it, vi } from "vitest";
import { Database } from "../database/database";
import { TrackDeletionService } from "../track/track-deletion.service";
import { CheckpointService } from "./checkpoint.service";
import { LongPollService } from "./long-poll.service";
import { PAGE_SIZE } from "./page-queries";

const server = useTestServer();
const editedAt = createStamp(1);

/** The tracks within one page have no order. */
function listTrackIds(pages) {
	return pages.flatMap((page) => page.tracks.map((track) => track.id).sort());
}

async function signUpWithTwoPages() {
	const account = await signUp(server);
	const trackIds = await seedTracks(server, account.user.id, PAGE_SIZE + 2);
	return { ...account, trackIds: trackIds.sort() };
}

/** Makes a change, and returns the cursor after it. */
async function advanceCursor({ api }) {
	await api.library.recordSearch({ query: "live", at: editedAt });
	return (await api.library.getChanges({})).cursor;
}

describe("paging", () => {
	it("sends each row of one large revision once", async () => {
		const account = await signUpWithTwoPages();
		const pages = await fetchSyncPages(account);
		expect(pages).toHaveLength(2);
		expect(listTrackIds(pages)).toEqual(account.trackIds);
	});

	it("sends playlists with the last page of tracks", async () => {
		const account = await signUpWithTwoPages();
		await createPlaylist(account);
		const pages = await fetchSyncPages(account);
		expect(pages.map((page) => page.playlists.length)).toEqual([0, 1]);
	});

	it("reports rows that change between pages", async () => {
		const account = await signUpWithTwoPages();
		const { library } = account.api;
		const [editedId, deletedId] = account.trackIds;
		const { cursor } = await library.getChanges({});
		await library.editTrack(editedId, { editedAt, title: "Edited" });
		await library.deleteTracks({ trackIds: [deletedId] });
		const pages = await fetchSyncPages(account, cursor);
		expect(listTrackIds(pages)).toEqual(
			[...account.trackIds.slice(-2), editedId].sort(),
		);
		expect(pages[0].deletedTrackIds).toEqual([deletedId]);
	});

	it("sends each tombstone of one large deletion once", async () => {
		const account = await signUpWithTwoPages();
		const { cursor } = await account.api.library.getChanges({});
		await server.app
			.get(TrackDeletionService)
			.deleteTracks(account.user.id, account.trackIds);
		const pages = await fetchSyncPages(account, cursor);
		expect(pages.flatMap((page) => page.deletedTrackIds)).toEqual(
			account.trackIds,
		);
	});

	it("gives each full playlist a page of its own", async () => {
		const account = await signUp(server);
		const playlists = [
			await createPlaylist(account),
			await createPlaylist(account),
		];
		await server.runQuery(
			"UPDATE playlists SET entry_count = 100000 WHERE user_id = $1",
			[account.user.id],
		);
		const pages = await fetchSyncPages(account);
		expect(pages.map((page) => page.playlists)).toEqual(
			playlists.map((playlist) => [playlist]),
		);
	});

	it("misses none of many concurrent edits", async () => {
		const { api, user } = await signUp(server);
		const trackIds = await seedTracks(server, user.id, 30);
		let page = await api.library.getChanges({});
		let isEditing = true;
		const edits = Promise.all(
			trackIds.map((id) =>
				api.library.editTrack(id, { editedAt, isFavorite: true }),
			),
		).finally(() => {
			isEditing = false;
		});
		const pages = [];
		while (isEditing) {
			page = await api.library.getChanges({ since: page.cursor });
			pages.push(page);
		}
		await edits;
		pages.push(await api.library.getChanges({ since: page.cursor }));
		expect(listTrackIds(pages).sort()).toEqual(trackIds.sort());
	});
});

describe("cursors", () => {
	it("expires a cursor from after a restored backup, even once the revision has passed it", async () => {
		const account = await signUp(server);
		const cursorInBackup = await advanceCursor(account);
		await server.runQuery(`
			CREATE TABLE backup_users AS TABLE users;
			CREATE TABLE backup_checkpoints AS TABLE sync_checkpoints`);
		const cursorAfterBackup = await advanceCursor(account);
		await server.runQuery(`
			UPDATE users SET revision = backup_users.revision FROM backup_users WHERE users.id = backup_users.id;
			DELETE FROM sync_checkpoints WHERE id NOT IN (SELECT id FROM backup_checkpoints)`);
		await advanceCursor(account);
		await advanceCursor(account);
		await account.http
			.get("/api/tracks")
			.query({ since: cursorAfterBackup })
			.expect(410);
		await account.http
			.get("/api/tracks")
			.query({ since: cursorInBackup })
			.expect(200);
	});

	it("expires a cursor after 90 days, unless nothing has changed", async () => {
		const account = await signUp(server);
		const outdatedCursor = await advanceCursor(account);
		const currentCursor = await advanceCursor(account);
		await server.runQuery(
			"UPDATE sync_checkpoints SET created_at = now() - interval '91 days'",
		);
		await server.app.get(CheckpointService).deleteOldCheckpoints();
		await account.http
			.get("/api/tracks")
			.query({ since: outdatedCursor })
			.expect(410);
		await account.http
			.get("/api/tracks")
			.query({ since: currentCursor })
			.expect(200);
	});
});

describe("long polls", () => {
	afterEach(() => vi.restoreAllMocks());

	/** Starts polls that cannot time out, and resolves once the server has suspended them all. */
	async function startPolls(pollServer, pollCount, signal) {
		const account = await signUp(pollServer);
		const { cursor } = await account.api.library.getChanges({});
		const service = pollServer.app.get(LongPollService);
		const waitForChanges = service.waitForChanges.bind(service);
		let checkCount = 0;
		const waitSpy = vi
			.spyOn(service, "waitForChanges")
			.mockImplementation((userId, options) =>
				waitForChanges(userId, {
					...options,
					timeoutMs: 3_600_000,
					hasChanges: () =>
						options.hasChanges().finally(() => checkCount++),
				}),
			);
		const pages = Promise.all(
			Array.from({ length: pollCount }, () =>
				account.api.library.getChanges(
					{ since: cursor, wait: 25 },
					signal,
				),
			),
		);
		await waitUntil(
			"the polls are suspended",
			() => checkCount >= pollCount,
		);
		return { account, cursor, pages, waitSpy };
	}

	it("wakes more polls than the pool has connections", async () => {
		const pollCount = server.app.get(Database).pool.options.max + 5;
		const { account, pages } = await startPolls(server, pollCount);
		const cursor = await advanceCursor(account);
		expect(new Set((await pages).map((page) => page.cursor))).toEqual(
			new Set([cursor]),
		);
	});

	it("finds a change whose notification was lost with the LISTEN connection", async () => {
		const { account, pages } = await startPolls(server, 1);
		const trackIds = await seedTracks(server, account.user.id, 1);
		await server.runQuery(`
			SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND query LIKE 'LISTEN account_changed%'`);
		expect(listTrackIds(await pages)).toEqual(trackIds);
	});

	it("answers 401 as soon as the session ends", async () => {
		const { account, pages } = await startPolls(server, 1);
		await Promise.all([
			expect(pages).rejects.toMatchObject({ code: "unauthorized" }),
			account.api.auth.signOut(),
		]);
	});

	it("stops waiting when the client disconnects", async () => {
		const controller = new AbortController();
		const { pages, waitSpy } = await startPolls(
			server,
			1,
			controller.signal,
		);
		controller.abort();
		await expect(pages).rejects.toThrow();
		await expect(waitSpy.mock.results[0].value).resolves.toBeUndefined();
	});

	it("answers with no change at shutdown", async () => {
		const closingServer = await startTestServer();
		const { cursor, pages } = await startPolls(closingServer, 1);
		await closingServer.close();
		expect(await pages).toMatchObject([{ cursor }]);
	});
});
