import {
	DELETED_TRACK_RETENTION_DAYS,
	type DeletedTrack,
} from "@cratewell/models/deleted-track";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { desc, isNotNull, type SQL, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { tracks } from "../database/schema/tracks";
import { formatIsoTime, matchesAnyId } from "../database/sql-expressions";
import { JobService } from "../jobs/job.service";
import { AccountLockService } from "../user/account-lock.service";
import {
	matchesDeletedTracks,
	TrackDeletionService,
} from "./track-deletion.service";

const RETENTION_INTERVAL = sql`make_interval(hours => ${DELETED_TRACK_RETENTION_DAYS * 24})`;
const EXPIRY_TIME = sql`(greatest(${tracks.deletedAt}, ${tracks.retentionRestartedAt}) + ${RETENTION_INTERVAL})`;

/** Lists and empties Recently deleted. */
@Injectable()
export class DeletedTrackService implements OnModuleInit {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly trackDeletionService: TrackDeletionService,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"purge_expired_tracks",
			"23 * * * *",
			() => this.purgeExpiredTracks(),
		);
	}

	listDeletedTracks(userId: string): Promise<DeletedTrack[]> {
		return this.database.orm
			.select({
				id: tracks.id,
				title: tracks.title,
				artist: tracks.artist,
				album: tracks.album,
				albumKey: tracks.albumKey,
				artworkKey: tracks.artworkKey,
				durationMs: tracks.durationMs,
				sizeBytes: tracks.sizeBytes,
				fileName: tracks.fileName,
				deletedAt: formatIsoTime(tracks.deletedAt),
				expiresAt: formatIsoTime(EXPIRY_TIME),
			})
			.from(tracks)
			.where(matchesDeletedTracks(userId))
			.orderBy(
				desc(tracks.deletedAt),
				tracks.albumKey,
				tracks.discNo,
				tracks.trackNo,
				tracks.id,
			);
	}

	/** Ignores ids that are not in Recently deleted, such as that of a track restored meanwhile. */
	purgeTracks(userId: string, trackIds: readonly string[]): Promise<void> {
		return this.purgeMatchingTracks(
			userId,
			matchesAnyId(tracks.id, trackIds),
		);
	}

	purgeAllTracks(userId: string): Promise<void> {
		return this.purgeMatchingTracks(userId, sql`true`);
	}

	async purgeExpiredTracks(): Promise<void> {
		// The first condition follows from the second, and lets `tracks_deleted_index` skip newer rows.
		const isExpired = sql`${tracks.deletedAt} <= now() - ${RETENTION_INTERVAL} AND ${EXPIRY_TIME} <= now()`;
		const owners = await this.database.orm
			.selectDistinct({ userId: tracks.userId })
			.from(tracks)
			.where(isExpired);
		for (const { userId } of owners)
			await this.purgeMatchingTracks(userId, isExpired);
	}

	/** For every account. A restored backup lists tracks as deleted that their owners have restored since. */
	async restartRetention(): Promise<void> {
		await this.database.orm
			.update(tracks)
			.set({ retentionRestartedAt: sql`now()` })
			.where(isNotNull(tracks.deletedAt));
	}

	private purgeMatchingTracks(userId: string, condition: SQL): Promise<void> {
		return this.accountLockService.lockAccount(userId, (locked) =>
			this.trackDeletionService.purgeTracks(locked, condition),
		);
	}
}
