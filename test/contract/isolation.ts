import { randomUUID } from "node:crypto";
import { afterEach, beforeAll, describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { createEntry, createPlaylist, createStamp } from "../support/library";
import { createNoiseFile, createUpload } from "../support/uploads";
import {
	createImage,
	createReport,
	expectError,
	signUpWithCover,
	signUpWithTrack,
	uploadNoise,
} from "./helpers";

const editedAt = createStamp(9);

/** Creates an account with one record of each kind. */
async function signUpOwner(server: ServerHandle) {
	const account = await signUpWithCover(server);
	const { library, trackId } = account;
	const deletedId = await uploadNoise(account);
	await library.deleteTracks({ trackIds: [deletedId] });
	await library.recordSearch({ query: "private", at: editedAt });
	await account.api.playback.reportState(createReport(trackId));
	const playlist = await createPlaylist(account, [trackId]);
	const upload = await createUpload(account, createNoiseFile());
	return {
		...account,
		deletedId,
		playlistId: playlist.id,
		uploadId: upload.id,
		readRecords: () =>
			Promise.all([
				library.getChanges({}),
				library.getDeletedTracks(),
				library.getSearchHistory(),
				account.api.uploads.getUpload(upload.id),
			]),
	};
}

export function describeIsolation(server: ServerHandle): void {
	describe("another account", () => {
		let owner: Awaited<ReturnType<typeof signUpOwner>>;
		let other: Awaited<ReturnType<typeof signUpWithTrack>>;
		let initialRecords: unknown;

		beforeAll(async () => {
			owner = await signUpOwner(server);
			other = await signUpWithTrack(server);
			initialRecords = await owner.readRecords();
		});

		afterEach(async () => {
			expect(await owner.readRecords()).toEqual(initialRecords);
		});

		const requests: Record<string, () => Promise<unknown>> = {
			"read a track": () => other.library.getTrack(owner.trackId),
			"edit a track": () =>
				other.library.editTrack(owner.trackId, {
					editedAt,
					title: "Taken",
				}),
			"count a play": () =>
				other.library.recordPlay(owner.trackId, {
					playId: randomUUID(),
					playedAt: editedAt,
				}),
			"stream a track": () =>
				other.api.playback.getStreamLink(owner.trackId, "original"),
			"report a track as playing": () =>
				other.api.playback.reportState(createReport(owner.trackId)),
			"replace a cover": async () =>
				other.library.replaceArtwork(
					owner.trackId,
					await createImage("blue"),
					editedAt,
				),
			"use a cover": () =>
				other.library.editTrack(other.trackId, {
					editedAt,
					artworkKey: owner.artworkKey,
				}),
			"rename a playlist": () =>
				other.library.savePlaylist(owner.playlistId, {
					editedAt,
					name: "Taken",
				}),
			"add to a playlist": () =>
				other.library.editPlaylistEntries(owner.playlistId, {
					editedAt,
					put: [createEntry(other.trackId, "a0")],
					remove: [],
				}),
			"put a track in its own playlist": () =>
				createPlaylist(other, [owner.trackId]),
			"delete a playlist": () =>
				other.library.deletePlaylist(owner.playlistId),
			"sign out a device": async () => {
				const [device] = await owner.api.account.getDevices();
				return other.api.account.signOutDevice(String(device?.id));
			},
			"read an upload": () => other.api.uploads.getUpload(owner.uploadId),
			"cancel an upload": () =>
				other.api.uploads.deleteUpload(owner.uploadId),
		};

		it.each(Object.entries(requests))("cannot %s", (_action, sendRequest) =>
			expectError(sendRequest(), "not_found"),
		);

		it("cannot delete a track", async () => {
			await other.http.delete(`/api/tracks/${owner.trackId}`).expect(404);
			await other.http
				.delete(`/api/tracks/${owner.deletedId}`)
				.expect(404);
		});

		it("cannot read a cover", async () => {
			await other.http
				.get(`/api/artwork/${owner.artworkKey}?size=small`)
				.expect(404);
		});

		it("changes nothing through the batch routes", async () => {
			const trackIds = [owner.trackId, owner.deletedId];
			await other.library.editTracks({
				trackIds,
				edit: { editedAt, title: "Taken" },
			});
			await other.library.deleteTracks({ trackIds });
			expect(
				await other.library.restoreDeletedTracks({ trackIds }),
			).toEqual({ restoredTrackIds: [], duplicateTrackIds: [] });
			await other.library.purgeDeletedTracks({ trackIds });
			await other.library.purgeAllDeletedTracks();
			await other.library.clearSearchHistory(editedAt);
		});

		it("cannot put a track in its own playlist beside its own", async () => {
			const { trackIds } = await createPlaylist(other, [
				owner.trackId,
				other.trackId,
			]);
			expect(trackIds).toEqual([other.trackId]);
		});

		it("cannot continue from a cursor", async () => {
			const { cursor } = await owner.library.getChanges({});
			await expectError(
				other.library.getChanges({ since: cursor }),
				"cursor_expired",
			);
		});

		it("sees no record in any list", async () => {
			const responses = await Promise.all([
				other.library.getChanges({}),
				other.library.getDeletedTracks(),
				other.library.getMixes(),
				other.library.getSearchHistory(),
				other.api.playback.getOtherDeviceState(),
			]);
			for (const text of [
				owner.user.id,
				owner.trackId,
				owner.deletedId,
				owner.artworkKey,
				"private",
			])
				expect(JSON.stringify(responses)).not.toContain(text);
		});

		it("can upload the same file", async () => {
			expect(await uploadNoise(other, owner.content)).not.toBe(
				owner.trackId,
			);
		});
	});
}
