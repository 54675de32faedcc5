import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, eq, gt, isNotNull, type SQL, sql, sum } from "drizzle-orm";
import { updateArtworkUsage } from "../artwork/artwork-usage";
import { tracks } from "../database/schema/tracks";
import { matchesAnyId } from "../database/sql-expressions";
import { RecordNotFoundException } from "../exceptions/api.exception";
import { JobService } from "../jobs/job.service";
import { setEntriesHidden } from "../playlist/playlist-entries";
import { Storage } from "../storage/storage";
import { getTrackPrefix } from "../storage/storage-keys";
import { hasTombstone, insertTombstones } from "../sync/tombstones";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";
import { adjustUsage } from "../user/usage";
import { UserService } from "../user/user.service";
import { deleteTrackFilesJob } from "./delete-track-files.job";
import { matchesLiveTracks } from "./track-detail";

export function matchesDeletedTracks(userId: string): SQL | undefined {
	return and(eq(tracks.userId, userId), isNotNull(tracks.deletedAt));
}

export function sumSizeBytes(rows: readonly { sizeBytes: number }[]): number {
	return rows.reduce((total, row) => total + row.sizeBytes, 0);
}

@Injectable()
export class TrackDeletionService implements OnModuleInit {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly jobService: JobService,
		private readonly storage: Storage,
		private readonly userService: UserService,
	) {}

	onModuleInit(): void {
		this.jobService.registerHandler(
			deleteTrackFilesJob,
			async ({ userId, trackIds }, { signal }) => {
				for (const trackId of trackIds) {
					signal.throwIfAborted();
					await this.storage.deletePrefix(
						getTrackPrefix(userId, trackId),
					);
				}
			},
		);
	}

	/** Moves a track to Recently deleted. Succeeds if the account has deleted it before. */
	deleteTrack(userId: string, trackId: string): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const deletedBytes = await this.removeFromLibrary(locked, [
				trackId,
			]);
			if (!(await hasTombstone(locked, "track", trackId)))
				throw new RecordNotFoundException("Track");
			await this.purgeOverflow(locked, deletedBytes);
		});
	}

	/** Moves tracks to Recently deleted. Ignores deleted and unknown ids. */
	deleteTracks(userId: string, trackIds: readonly string[]): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const deletedBytes = await this.removeFromLibrary(locked, trackIds);
			await this.purgeOverflow(locked, deletedBytes);
		});
	}

	/** Deletes tracks from the library and from Recently deleted, so they cannot be restored. */
	deleteTracksPermanently(
		userId: string,
		trackIds: readonly string[],
	): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			await this.removeFromLibrary(locked, trackIds);
			await this.purgeTracks(locked, matchesAnyId(tracks.id, trackIds));
		});
	}

	/** Removes the rows in Recently deleted that match `condition`, and enqueues the removal of their files. */
	async purgeTracks(locked: LockedAccount, condition: SQL): Promise<void> {
		const { transaction, account } = locked;
		const rows = await transaction
			.delete(tracks)
			.where(and(matchesDeletedTracks(account.id), condition))
			.returning({ id: tracks.id });
		if (rows.length === 0) return;
		await this.jobService.enqueueJob(transaction, deleteTrackFilesJob, {
			userId: account.id,
			trackIds: rows.map((row) => row.id),
		});
	}

	/** Returns the size in bytes of the tracks that were removed. */
	private async removeFromLibrary(
		locked: LockedAccount,
		trackIds: readonly string[],
	): Promise<number> {
		const rows = await locked.transaction
			.update(tracks)
			.set({ deletedAt: new Date() })
			.where(matchesLiveTracks(locked.account.id, trackIds))
			.returning({
				id: tracks.id,
				sizeBytes: tracks.sizeBytes,
				artworkKey: tracks.artworkKey,
			});
		if (rows.length === 0) return 0;
		const deletedBytes = sumSizeBytes(rows);
		const deletedIds = rows.map((row) => row.id);
		await insertTombstones(locked, "track", deletedIds);
		await setEntriesHidden(locked, deletedIds, true);
		await adjustUsage(locked, -deletedBytes, -rows.length);
		await updateArtworkUsage(
			locked,
			rows.map((row) => row.artworkKey),
		);
		return deletedBytes;
	}

	/**
	 * Keeps one quota's worth of the most recently deleted files. A list that was filled under a larger
	 * plan only makes room for `deletedBytes`, and tracks whose retention `recover` restarted are exempt.
	 */
	private async purgeOverflow(
		locked: LockedAccount,
		deletedBytes: number,
	): Promise<void> {
		const { transaction, account } = locked;
		const { quotaBytes } = await this.userService.getUser(
			account.id,
			transaction,
		);
		const isEvictable = and(
			matchesDeletedTracks(account.id),
			sql`(${tracks.retentionRestartedAt} > ${tracks.deletedAt}) IS NOT TRUE`,
		);
		// A plain sum is several times cheaper than the running total below, and usually fits.
		const [total] = await transaction
			.select({ sizeBytes: sum(tracks.sizeBytes) })
			.from(tracks)
			.where(isEvictable);
		const totalBytes = Number(total?.sizeBytes);
		const maxBytes = Math.max(quotaBytes, totalBytes - deletedBytes);
		if (totalBytes <= maxBytes) return;
		const deletedTracks = transaction
			.select({
				id: tracks.id,
				cumulativeBytes:
					sql`sum(${tracks.sizeBytes}) OVER (ORDER BY ${tracks.deletedAt} DESC, ${tracks.id})`.as(
						"cumulative_bytes",
					),
			})
			.from(tracks)
			.where(isEvictable)
			.as("deleted_tracks");
		const overflow = await transaction
			.select({ id: deletedTracks.id })
			.from(deletedTracks)
			.where(gt(deletedTracks.cumulativeBytes, maxBytes));
		if (overflow.length > 0)
			await this.purgeTracks(
				locked,
				matchesAnyId(
					tracks.id,
					overflow.map((row) => row.id),
				),
			);
	}
}
