import type { PlaylistEntriesEdit } from "@cratewell/models/playlist";
import { describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { createEntry, createPlaylist, createStamp } from "../support/library";
import { expectError, signUpWithTrack, uploadNoise } from "./helpers";

export function describePlaylists(server: ServerHandle): void {
	async function signUpWithPlaylist() {
		const account = await signUpWithTrack(server);
		const { id: playlistId } = await createPlaylist(account);
		const editEntries = (
			sequenceNumber: number,
			edit: Partial<PlaylistEntriesEdit>,
		) =>
			account.library.editPlaylistEntries(playlistId, {
				editedAt: createStamp(sequenceNumber),
				put: [],
				remove: [],
				...edit,
			});
		return { ...account, playlistId, editEntries };
	}

	describe("playlists", () => {
		it("keeps the last name", async () => {
			const { library, playlistId } = await signUpWithPlaylist();
			await library.savePlaylist(playlistId, {
				name: '"Newer" \\ 夜',
				editedAt: createStamp(2),
			});
			expect(
				await library.savePlaylist(playlistId, {
					name: "Older",
					editedAt: createStamp(1),
				}),
			).toMatchObject({
				name: '"Newer" \\ 夜',
				createdAt: createStamp(0),
				updatedAt: createStamp(2),
			});
		});

		it("orders entries by code point, then by id", async () => {
			const { trackId, editEntries } = await signUpWithPlaylist();
			const tiedEntries = [
				createEntry(trackId, "aa"),
				createEntry(trackId, "aa"),
			];
			const expected = [
				createEntry(trackId, "Zz"),
				createEntry(trackId, "aB"),
				...tiedEntries.sort((left, right) =>
					left.id < right.id ? -1 : 1,
				),
			];
			const { entries } = await editEntries(1, {
				put: expected.toReversed(),
			});
			expect(entries).toEqual(expected);
		});

		it("keeps the additions of two devices", async () => {
			const account = await signUpWithPlaylist();
			const otherId = await uploadNoise(account);
			await account.editEntries(2, {
				put: [createEntry(account.trackId, "a1")],
			});
			const { trackIds } = await account.editEntries(1, {
				put: [createEntry(otherId, "a0")],
			});
			expect(trackIds).toEqual([otherId, account.trackId]);
		});

		it("keeps the last move of an entry", async () => {
			const { trackId, editEntries } = await signUpWithPlaylist();
			const entry = createEntry(trackId, "a0");
			await editEntries(2, { put: [entry] });
			const { entries } = await editEntries(1, {
				put: [{ ...entry, position: "a5" }],
			});
			expect(entries).toEqual([entry]);
		});

		it("keeps out an entry whose removal arrived before its addition", async () => {
			const { trackId, editEntries } = await signUpWithPlaylist();
			const entry = createEntry(trackId, "a0");
			await editEntries(2, { remove: [entry.id] });
			expect((await editEntries(1, { put: [entry] })).entries).toEqual(
				[],
			);
		});

		it("accepts an edit that names an entry twice", async () => {
			const { trackId, editEntries } = await signUpWithPlaylist();
			const entry = createEntry(trackId, "a0");
			const { entries } = await editEntries(1, {
				put: [entry, entry],
				remove: [entry.id],
			});
			expect(entries).toEqual([]);
		});

		it("drops the entry of a deleted track and applies the rest", async () => {
			const account = await signUpWithPlaylist();
			const deletedId = await uploadNoise(account);
			await account.library.deleteTracks({ trackIds: [deletedId] });
			const put = [
				createEntry(deletedId, "a0"),
				createEntry(account.trackId, "a1"),
			];
			expect((await account.editEntries(1, { put })).trackIds).toEqual([
				account.trackId,
			]);
		});

		it("keeps a removal when an addition from the future is retried", async () => {
			const { trackId, editEntries } = await signUpWithPlaylist();
			const entry = createEntry(trackId, "a0");
			const addition = { editedAt: "2999-01-01T00:00:00Z", put: [entry] };
			await editEntries(1, addition);
			await editEntries(2, {
				editedAt: new Date().toISOString(),
				remove: [entry.id],
			});
			expect((await editEntries(1, addition)).entries).toEqual([]);
		});

		it("changes nothing when an edit is repeated", async () => {
			const { library, trackId, editEntries } =
				await signUpWithPlaylist();
			const put = [createEntry(trackId, "a0")];
			const playlist = await editEntries(1, { put });
			const { cursor } = await library.getChanges({});
			expect(await editEntries(1, { put })).toEqual(playlist);
			expect(
				(await library.getChanges({ since: cursor })).playlists,
			).toEqual([]);
		});

		it("lets a deletion beat later edits", async () => {
			const { library, playlistId, trackId, editEntries } =
				await signUpWithPlaylist();
			await library.deletePlaylist(playlistId);
			await expectError(
				library.savePlaylist(playlistId, {
					name: "Late",
					editedAt: new Date().toISOString(),
				}),
				"not_found",
			);
			await expectError(
				editEntries(1, { put: [createEntry(trackId, "a0")] }),
				"not_found",
			);
		});

		it("accepts a repeated deletion", async () => {
			const { http, library, playlistId } = await signUpWithPlaylist();
			await library.deletePlaylist(playlistId);
			await http.delete(`/api/playlists/${playlistId}`).expect(204);
		});
	});
}
