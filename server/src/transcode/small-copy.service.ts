import { randomUUID } from "node:crypto";
import { posix } from "node:path";
import { BYTES_PER_GB } from "@cratewell/models/limits";
import { Inject, Injectable, type OnModuleInit } from "@nestjs/common";
import {
	and,
	eq,
	gt,
	inArray,
	isNotNull,
	isNull,
	type SQL,
	sql,
} from "drizzle-orm";
import { Database } from "../database/database";
import { audioCopies } from "../database/schema/audio-copies";
import { type TrackRow, tracks } from "../database/schema/tracks";
import { ApiException } from "../exceptions/api.exception";
import type { JobAttempt } from "../jobs/job";
import { JobService } from "../jobs/job.service";
import { SETTINGS, type Settings } from "../settings/settings";
import { deletePrefixJob } from "../storage/delete-prefix.job";
import { Storage } from "../storage/storage";
import { getAudioKey } from "../storage/storage-keys";
import { assertLiveTrack } from "../track/track-detail";
import { AccountLockService } from "../user/account-lock.service";
import { smallCopyJob } from "./small-copy.job";
import { type ConvertedAudio, TranscodeService } from "./transcode.service";

const isSmallCopy = eq(audioCopies.copy, "small");

function getCopyPrefix(fileKey: string): string {
	return `${posix.dirname(fileKey)}/`;
}

/** Fills the cache of small copies, and keeps it within `SMALL_COPY_CACHE_GB`. */
@Injectable()
export class SmallCopyService implements OnModuleInit {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly storage: Storage,
		private readonly transcodeService: TranscodeService,
	) {}

	onModuleInit(): void {
		this.jobService.registerHandler(smallCopyJob, ({ trackId }, attempt) =>
			this.createCopy(trackId, attempt),
		);
	}

	/** Of parallel requests, only the one that inserts the row enqueues the job. */
	requestCopy(
		{ id: trackId, userId }: TrackRow,
		isLong: boolean,
	): Promise<void> {
		// A directory for each conversion, so that deleting an evicted copy cannot remove its successor.
		const fileKey = `${getAudioKey(userId, trackId, "small")}/${randomUUID()}/audio`;
		return this.accountLockService.lockAccount(
			userId,
			async ({ transaction }) => {
				await assertLiveTrack(transaction, userId, trackId);
				const { rowCount } = await transaction
					.insert(audioCopies)
					.values({ trackId, copy: "small", fileKey })
					.onConflictDoNothing();
				if (rowCount)
					await this.jobService.enqueueJob(
						transaction,
						smallCopyJob,
						{ trackId, isLong },
					);
			},
		);
	}

	private async createCopy(
		trackId: string,
		{ isLast, signal }: JobAttempt,
	): Promise<void> {
		const isPending = and(
			eq(audioCopies.trackId, trackId),
			isNull(audioCopies.contentHash),
		);
		const [row] = await this.database.orm
			.select({ track: tracks, fileKey: audioCopies.fileKey })
			.from(audioCopies)
			.innerJoin(tracks, eq(tracks.id, audioCopies.trackId))
			.where(isPending);
		if (!row) return;
		const { track, fileKey } = row;
		try {
			const audio = await this.storage.withLocalFile(
				track.fileKey,
				(path) =>
					this.transcodeService.convertAudio(
						{ ...track, path },
						{ copy: "small", fileKey },
						signal,
					),
			);
			await this.evictCopies(audio.sizeBytes);
			await this.recordCopy(trackId, audio);
		} catch (error) {
			// Without the row, waiting requests fall back to the playable copy.
			if (isLast || error instanceof ApiException)
				await this.deleteCopies(isPending);
			throw error;
		}
	}

	private async recordCopy(
		trackId: string,
		audio: ConvertedAudio,
	): Promise<void> {
		const { rowCount } = await this.database.orm
			.update(audioCopies)
			.set({ ...audio, lastUsedAt: sql`now()` })
			.where(
				and(
					eq(audioCopies.trackId, trackId),
					eq(audioCopies.fileKey, audio.fileKey),
				),
			);
		// The track or its account was deleted during the conversion.
		if (!rowCount)
			await this.storage.deletePrefix(getCopyPrefix(audio.fileKey));
	}

	/** Deletes the least recently used copies until `incomingBytes` more fit. */
	private evictCopies(incomingBytes: number): Promise<void> {
		const { orm } = this.database;
		const keptBytes =
			Math.floor(this.settings.SMALL_COPY_CACHE_GB * BYTES_PER_GB) -
			incomingBytes;
		const ranked = orm
			.select({
				trackId: audioCopies.trackId,
				totalBytes:
					sql`sum(${audioCopies.sizeBytes}) OVER (ORDER BY ${audioCopies.lastUsedAt} DESC)`.as(
						"total_bytes",
					),
			})
			.from(audioCopies)
			.where(and(isSmallCopy, isNotNull(audioCopies.contentHash)))
			.as("ranked");
		const evictedIds = orm
			.select({ trackId: ranked.trackId })
			.from(ranked)
			.where(gt(ranked.totalBytes, keptBytes));
		return this.deleteCopies(inArray(audioCopies.trackId, evictedIds));
	}

	private deleteCopies(condition: SQL | undefined): Promise<void> {
		return this.database.orm.transaction(async (transaction) => {
			const deletedRows = await transaction
				.delete(audioCopies)
				.where(and(isSmallCopy, condition))
				.returning();
			for (const { fileKey } of deletedRows)
				await this.jobService.enqueueJob(transaction, deletePrefixJob, {
					prefix: getCopyPrefix(fileKey),
				});
		});
	}
}
