import { syncPageSchema } from "@cratewell/models/sync";
import { describe, expect, it } from "vitest";
import { type ServerHandle, signUp } from "../support/accounts";
import { createPlaylist, createStamp } from "../support/library";
import { expectError, signUpWithTrack, uploadNoise } from "./helpers";

const editedAt = createStamp(1);

export function describeSync(server: ServerHandle): void {
	describe("library sync", () => {
		it("sends everything at first, with exactly the fields of the schema", async () => {
			const account = await signUpWithTrack(server);
			const playlist = await createPlaylist(account, [account.trackId]);
			const page = await account.library.getChanges({});
			expect(page).toEqual(syncPageSchema.parse(page));
			expect(page).toMatchObject({
				tracks: [{ id: account.trackId }],
				playlists: [playlist],
				hasMore: false,
			});
		});

		it("sends the same tracks as objects by default and as groups to the client", async () => {
			const account = await signUpWithTrack(server);
			await uploadNoise(account);
			await account.library.editTrack(await uploadNoise(account), {
				editedAt,
				title: 'A "quoted", \\ 曲',
				album: "Another group",
				trackNo: 7,
			});
			const { body } = await account.http.get("/api/tracks");
			expect(body.tracks).toHaveLength(3);
			const { tracks } = await account.library.getChanges({});
			expect(new Set(tracks)).toStrictEqual(new Set(body.tracks));
		});

		it("sends only what changed since a cursor", async () => {
			const account = await signUpWithTrack(server);
			const { library, trackId } = account;
			await createPlaylist(account, [await uploadNoise(account)]);
			const { cursor } = await library.getChanges({});
			await library.editTrack(trackId, { editedAt, lyrics: "Words" });
			expect(await library.getChanges({ since: cursor })).toMatchObject({
				tracks: [{ id: trackId, hasLyrics: true }],
				playlists: [],
			});
		});

		it("sends deletions as tombstones", async () => {
			const account = await signUpWithTrack(server);
			const { library, trackId } = account;
			const playlist = await createPlaylist(account);
			const { cursor } = await library.getChanges({});
			await library.deleteTracks({ trackIds: [trackId] });
			await library.deletePlaylist(playlist.id);
			expect(await library.getChanges({ since: cursor })).toMatchObject({
				tracks: [],
				playlists: [],
				deletedTrackIds: [trackId],
				deletedPlaylistIds: [playlist.id],
			});
		});

		it("refuses a cursor that it did not issue", async () => {
			const { api } = await signUp(server);
			await expectError(
				api.library.getChanges({ since: "17" }),
				"cursor_expired",
			);
		});

		it("ends a long poll with the next edit", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			const { cursor } = await library.getChanges({});
			const poll = library.getChanges({ since: cursor, wait: 25 });
			await library.editTrack(trackId, { editedAt, title: "Live" });
			expect((await poll).tracks).toMatchObject([{ title: "Live" }]);
		});

		it("ends a long poll with a new cursor when only the search history changed", async () => {
			const { library } = (await signUp(server)).api;
			const { cursor } = await library.getChanges({});
			const poll = library.getChanges({ since: cursor, wait: 25 });
			await library.recordSearch({ query: "live", at: editedAt });
			expect((await poll).cursor).not.toBe(cursor);
		});

		it("returns the same cursor when a long poll times out", async () => {
			const { library } = (await signUp(server)).api;
			const { cursor } = await library.getChanges({});
			expect(
				await library.getChanges({ since: cursor, wait: 1 }),
			).toMatchObject({ cursor, hasMore: false });
		});

		it("answers 401 to a long poll whose session ended", async () => {
			const { library, auth } = (await signUp(server)).api;
			const { cursor } = await library.getChanges({});
			await Promise.all([
				expectError(
					library.getChanges({ since: cursor, wait: 25 }),
					"unauthorized",
				),
				auth.signOut(),
			]);
		});

		it("tells a long poll that its account was deleted", async () => {
			const { library, account } = (await signUp(server)).api;
			const { cursor } = await library.getChanges({});
			await Promise.all([
				expectError(
					library.getChanges({ since: cursor, wait: 25 }),
					"account_deleted",
				),
				account.deleteAccount(),
			]);
		});
	});
}
