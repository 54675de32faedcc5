import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, eq, lt, not, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { uploads } from "../database/schema/uploads";
import { ingestJob } from "../ingest/ingest.job";
import { JobService } from "../jobs/job.service";
import { isReservation, QuotaService } from "../quota/quota.service";
import { Storage } from "../storage/storage";
import { getAudioKey, getTrackPrefix } from "../storage/storage-keys";
import { deleteUploadPartsJob } from "./delete-upload-parts.job";

const ABANDONED_AFTER_HOURS = 24;
/** Longer than all the attempts of an ingest job. */
const STUCK_AFTER_HOURS = 3;
const FINISHED_RETENTION_HOURS = 7 * 24;

function isIdleFor(hours: number) {
	return lt(
		uploads.lastActiveAt,
		sql`now() - make_interval(hours => ${hours})`,
	);
}

@Injectable()
export class UploadCleanupService implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly quotaService: QuotaService,
		private readonly storage: Storage,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"clean_up_uploads",
			"10 * * * *",
			() => this.cleanUpUploads(),
		);
		this.jobService.registerHandler(
			deleteUploadPartsJob,
			({ userId, uploadId }) => this.deleteParts(userId, uploadId),
		);
	}

	async cleanUpUploads(): Promise<void> {
		await this.releaseAbandonedUploads();
		await this.requeueStuckUploads();
		await this.database.orm
			.delete(uploads)
			.where(
				and(not(isReservation), isIdleFor(FINISHED_RETENTION_HOURS)),
			);
	}

	/** Keeps an original: a restored backup lists an upload as unfinished that has since become a track. */
	private async deleteParts(userId: string, uploadId: string): Promise<void> {
		const prefix = getTrackPrefix(userId, uploadId);
		for await (const { key } of this.storage.listObjects(prefix)) {
			if (key === getAudioKey(userId, uploadId, "original")) return;
		}
		await this.storage.deletePrefix(prefix);
	}

	private releaseAbandonedUploads(): Promise<void> {
		return this.database.orm.transaction(async (transaction) => {
			const abandonedUploads = await transaction
				.select({ id: uploads.id, userId: uploads.userId })
				.from(uploads)
				.where(
					and(
						eq(uploads.status, "uploading"),
						isIdleFor(ABANDONED_AFTER_HOURS),
					),
				)
				.for("update", { skipLocked: true });
			for (const upload of abandonedUploads)
				await this.quotaService.releaseReservation(transaction, upload);
		});
	}

	/** An upload stays in `processing` if a crash or an outage ends its job's last attempt. */
	private requeueStuckUploads(): Promise<void> {
		return this.database.orm.transaction(async (transaction) => {
			const stuckUploads = await transaction
				.update(uploads)
				.set({ lastActiveAt: sql`now()` })
				.where(
					and(
						eq(uploads.status, "processing"),
						isIdleFor(STUCK_AFTER_HOURS),
					),
				)
				.returning({ uploadId: uploads.id });
			for (const payload of stuckUploads)
				await this.jobService.enqueueJob(
					transaction,
					ingestJob,
					payload,
				);
		});
	}
}
