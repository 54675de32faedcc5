import { describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { createPlaylist } from "../support/library";
import { downloadOriginal } from "../support/uploads";
import {
	expectError,
	getUsedBytes,
	signUpWithCover,
	signUpWithTrack,
	uploadNoise,
} from "./helpers";

export function describeDeletion(server: ServerHandle): void {
	async function signUpWithDeletedTrack() {
		const account = await signUpWithTrack(server);
		await account.http.delete(`/api/tracks/${account.trackId}`).expect(204);
		return { ...account, batch: { trackIds: [account.trackId] } };
	}

	describe("track deletion", () => {
		it("frees the audio and the cover at once", async () => {
			const account = await signUpWithCover(server);
			await account.library.deleteTracks({ trackIds: [account.trackId] });
			expect(await getUsedBytes(account)).toBe(0);
		});

		it("changes nothing when it is repeated", async () => {
			const account = await signUpWithDeletedTrack();
			await account.http
				.delete(`/api/tracks/${account.trackId}`)
				.expect(204);
			expect(await getUsedBytes(account)).toBe(0);
		});

		it("beats a later edit", async () => {
			const { library, trackId } = await signUpWithDeletedTrack();
			await expectError(
				library.editTrack(trackId, {
					editedAt: new Date().toISOString(),
					title: "Late",
				}),
				"not_found",
			);
			expect((await library.getChanges({})).tracks).toEqual([]);
		});

		it("takes the track out of its playlists", async () => {
			const account = await signUpWithTrack(server);
			const { library, trackId } = account;
			await createPlaylist(account, [trackId, trackId]);
			const { cursor } = await library.getChanges({});
			await library.deleteTracks({ trackIds: [trackId] });
			expect(
				(await library.getChanges({ since: cursor })).playlists,
			).toMatchObject([{ entries: [], trackIds: [] }]);
		});
	});

	describe("Recently deleted", () => {
		it("lists a deleted track with an expiry in 30 days", async () => {
			const { library, trackId } = await signUpWithDeletedTrack();
			const retentions = (await library.getDeletedTracks()).map(
				({ id, deletedAt, expiresAt }) => ({
					id,
					days:
						(Date.parse(expiresAt) - Date.parse(deletedAt)) /
						86_400_000,
				}),
			);
			expect(retentions).toEqual([{ id: trackId, days: 30 }]);
		});

		it("restores the track with its cover, its usage and its playlist position", async () => {
			const account = await signUpWithCover(server);
			const { library, trackId } = account;
			const otherId = await uploadNoise(account);
			await createPlaylist(account, [otherId, trackId, otherId]);
			const { cursor, tracks, artworks, playlists, user } =
				await library.getChanges({});
			await library.deleteTracks({ trackIds: [trackId] });
			await library.restoreDeletedTracks({ trackIds: [trackId] });
			expect(await library.getChanges({ since: cursor })).toMatchObject({
				tracks: tracks.filter(({ id }) => id === trackId),
				artworks,
				playlists,
				user,
				deletedTrackIds: [],
			});
		});

		it("restores the original bytes", async () => {
			const account = await signUpWithDeletedTrack();
			await account.library.restoreDeletedTracks(account.batch);
			expect(
				account.content.equals(
					await downloadOriginal(account, account.trackId),
				),
			).toBe(true);
		});

		it("gives the same result when a restore is repeated", async () => {
			const { library, batch } = await signUpWithDeletedTrack();
			await library.restoreDeletedTracks(batch);
			expect(await library.restoreDeletedTracks(batch)).toEqual({
				restoredTrackIds: batch.trackIds,
				duplicateTrackIds: [],
			});
		});

		it("does not restore a file that was uploaded again", async () => {
			const account = await signUpWithDeletedTrack();
			await uploadNoise(account, account.content);
			expect(
				await account.library.restoreDeletedTracks(account.batch),
			).toEqual({
				restoredTrackIds: [],
				duplicateTrackIds: [account.trackId],
			});
		});

		it("restores one of two deleted copies of a file", async () => {
			const account = await signUpWithDeletedTrack();
			const trackIds = [
				account.trackId,
				await uploadNoise(account, account.content),
			];
			await account.library.deleteTracks({ trackIds });
			const { restoredTrackIds } =
				await account.library.restoreDeletedTracks({ trackIds });
			expect(restoredTrackIds).toHaveLength(1);
		});

		it("cannot restore a purged track", async () => {
			const { library, batch } = await signUpWithDeletedTrack();
			await library.purgeDeletedTracks(batch);
			expect(
				(await library.restoreDeletedTracks(batch)).restoredTrackIds,
			).toEqual([]);
		});

		it("never purges a track that is in the library", async () => {
			const account = await signUpWithDeletedTrack();
			const { library } = account;
			const liveId = await uploadNoise(account);
			await library.purgeDeletedTracks({ trackIds: [liveId] });
			await library.purgeAllDeletedTracks();
			expect(await library.getDeletedTracks()).toEqual([]);
			expect((await library.getChanges({})).tracks).toMatchObject([
				{ id: liveId },
			]);
		});
	});
}
