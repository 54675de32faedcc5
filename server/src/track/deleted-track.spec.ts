import { existsSync } from "node:fs";
import { join } from "node:path";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { signUp } from "@cratewell/test/support/accounts";
import { getFixturePath, uploadTrack } from "@cratewell/test/support/fixtures";
import { createPlaylist } from "@cratewell/test/support/library";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import { describe, expect, it } from "vitest";
import { DeletedTrackService } from "./deleted-track.service";
import { TrackDeletionService } from "./track-deletion.service";

const server = useTestServer();
const QUOTA_BYTES = 1_000_000_000;

async function listDeletedIds({ api }) {
	return (await api.library.getDeletedTracks()).map((track) => track.id);
}

async function signUpWithDeletedTrack() {
	const account = await signUp(server);
	const track = await uploadTrack(
		account,
		getFixturePath("back-then-front.mp3"),
	);
	const batch = { trackIds: [track.id] };
	await account.api.library.deleteTracks(batch);
	return {
		...account,
		track,
		batch,
		filePath: join(server.storageDirectory, track.fileKey),
	};
}

async function purgeAfter(interval, trackId) {
	await server.runQuery(
		"UPDATE tracks SET deleted_at = now() - $1::interval WHERE id = $2",
		[interval, trackId],
	);
	await server.app.get(DeletedTrackService).purgeExpiredTracks();
}

describe("retention", () => {
	it("keeps a track and its file for 30 days", async () => {
		const account = await signUpWithDeletedTrack();
		await purgeAfter("719 hours", account.track.id);
		expect(await listDeletedIds(account)).toEqual([account.track.id]);
		expect(existsSync(account.filePath)).toBe(true);
	});

	it("removes a track and its file after 30 days", async () => {
		const account = await signUpWithDeletedTrack();
		await purgeAfter("721 hours", account.track.id);
		expect(await listDeletedIds(account)).toEqual([]);
		await waitUntil(
			"the file is removed",
			() => !existsSync(account.filePath),
		);
	});

	it("keeps one quota's worth, and drops the oldest first", async () => {
		const account = await signUp(server);
		const trackIds = await seedTracks(
			server,
			account.user.id,
			3,
			QUOTA_BYTES / 2,
		);
		for (const trackId of trackIds)
			await account.api.library.deleteTracks({ trackIds: [trackId] });
		expect(await listDeletedIds(account)).toEqual([
			trackIds[2],
			trackIds[1],
		]);
	});

	it("drops only enough for a new deletion when a larger plan filled it", async () => {
		const account = await signUp(server);
		const earlierIds = await seedTracks(
			server,
			account.user.id,
			6,
			QUOTA_BYTES / 2,
		);
		await server.runQuery(
			"UPDATE tracks SET deleted_at = now() - interval '1 day' WHERE id = ANY($1)",
			[earlierIds],
		);
		const trackIds = await seedTracks(server, account.user.id, 1);
		await account.api.library.deleteTracks({ trackIds });
		expect(await listDeletedIds(account)).toHaveLength(6);
	});

	it("drops no track whose retention was restarted", async () => {
		const account = await signUp(server);
		const [firstId, secondId] = await seedTracks(
			server,
			account.user.id,
			2,
			QUOTA_BYTES,
		);
		await account.api.library.deleteTracks({ trackIds: [firstId] });
		await purgeAfter("1 day", firstId);
		await server.app.get(DeletedTrackService).restartRetention();
		await account.api.library.deleteTracks({ trackIds: [secondId] });
		expect(await listDeletedIds(account)).toEqual([secondId, firstId]);
	});
});

describe("restoring", () => {
	async function expectRefusal(account, code) {
		const user = await account.api.account.getUser();
		await expect(
			account.api.library.restoreDeletedTracks(account.batch),
		).rejects.toMatchObject({ code });
		expect(await listDeletedIds(account)).toEqual(account.batch.trackIds);
		expect(await account.api.account.getUser()).toEqual(user);
	}

	it("fills the quota exactly", async () => {
		const { api, user } = await signUp(server);
		const trackIds = await seedTracks(server, user.id, 1, QUOTA_BYTES);
		await api.library.deleteTracks({ trackIds });
		await api.library.restoreDeletedTracks({ trackIds });
		expect((await api.account.getUser()).usedBytes).toBe(QUOTA_BYTES);
	});

	it("counts the cover against the quota", async () => {
		const account = await signUpWithDeletedTrack();
		await seedTracks(
			server,
			account.user.id,
			1,
			QUOTA_BYTES - account.track.sizeBytes,
		);
		await expectRefusal(account, "quota_exceeded");
	});

	it("counts the reservations of uploads against the quota", async () => {
		const account = await signUpWithDeletedTrack();
		await account.api.uploads.createUpload({
			fileName: "set.flac",
			sizeBytes: QUOTA_BYTES,
			contentHash: "0".repeat(64),
		});
		await expectRefusal(account, "quota_exceeded");
	});

	it("respects the limit on tracks", async () => {
		const account = await signUpWithDeletedTrack();
		await server.runQuery(
			"UPDATE users SET track_count = 100000 WHERE id = $1",
			[account.user.id],
		);
		await expectRefusal(account, "limit_exceeded");
	});
});

describe("permanent deletion", () => {
	it("reaches devices like any deletion, and skips Recently deleted", async () => {
		const account = await signUp(server);
		const trackIds = await seedTracks(server, account.user.id, 1);
		await createPlaylist(account, trackIds);
		const { cursor } = await account.api.library.getChanges({});
		await server.app
			.get(TrackDeletionService)
			.deleteTracksPermanently(account.user.id, trackIds);
		expect(
			await account.api.library.getChanges({ since: cursor }),
		).toMatchObject({
			deletedTrackIds: trackIds,
			playlists: [{ trackIds: [] }],
			user: { usedBytes: 0 },
		});
		expect(await listDeletedIds(account)).toEqual([]);
	});

	it("leaves nothing to restore of a track in Recently deleted", async () => {
		const { api, user, batch, filePath } = await signUpWithDeletedTrack();
		await server.app
			.get(TrackDeletionService)
			.deleteTracksPermanently(user.id, batch.trackIds);
		expect(
			(await api.library.restoreDeletedTracks(batch)).restoredTrackIds,
		).toEqual([]);
		await waitUntil("the file is removed", () => !existsSync(filePath));
	});
});
