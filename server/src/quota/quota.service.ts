import { fitsQuota } from "@cratewell/models/plan";
import { Injectable } from "@nestjs/common";
import { and, count, eq, sql } from "drizzle-orm";
import type { Transaction } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { type UploadRow, uploads } from "../database/schema/uploads";
import { JobService } from "../jobs/job.service";
import { deleteUploadPartsJob } from "../upload/delete-upload-parts.job";
import type { LockedAccount } from "../user/account-lock.service";
import { UserService } from "../user/user.service";
import { QuotaExceededException } from "./quota.exceptions";

/** Literal statuses let PostgreSQL use `uploads_reservation_index`. */
export const isReservation = sql`${uploads.status} IN ('uploading', 'processing')`;
const isIdleReservation = sql`${uploads.status} = 'uploading' AND ${uploads.lastActiveAt} < now() - interval '10 minutes'`;

type FileIdentity = Pick<UploadRow, "contentHash" | "sizeBytes">;

const getReservationQuery = definePreparedQuery((executor) =>
	executor
		.select({
			isIdle: sql<boolean>`${isIdleReservation}`,
			sizeBytes: sql`sum(${uploads.sizeBytes})`.mapWith(Number),
			uploadCount: count(),
		})
		.from(uploads)
		.where(
			and(
				eq(uploads.userId, sql.placeholder("userId")),
				isReservation,
				sql`(${uploads.status}, ${uploads.contentHash}, ${uploads.sizeBytes})
					IS DISTINCT FROM ('uploading', ${sql.placeholder("resumedHash")}, ${sql.placeholder("resumedSizeBytes")})`,
			),
		)
		.groupBy(sql`1`)
		.prepare("sum_reservations"),
);

export interface ReservedUsage {
	quotaBytes: number;
	/** Stored bytes plus active reservations. */
	usedBytes: number;
	/** Reservations that are released if their bytes are needed. */
	idleBytes: number;
	/** Unfinished uploads. */
	uploadCount: number;
}

@Injectable()
export class QuotaService {
	constructor(
		private readonly jobService: JobService,
		private readonly userService: UserService,
	) {}

	/** Throws QuotaExceededException unless `sizeBytes` more fit beside the account's active reservations. */
	async assertQuotaAvailable(
		locked: LockedAccount,
		sizeBytes: number,
	): Promise<void> {
		const usage = await this.getUsage(
			locked.transaction,
			locked.account.id,
		);
		if (!fitsQuota(usage, sizeBytes)) throw new QuotaExceededException();
		await this.releaseIdleReservations(locked, usage, sizeBytes);
	}

	/** Needs the account lock. Leaves out the reservation of an unfinished upload of `resumedFile`. */
	async getUsage(
		transaction: Transaction,
		userId: string,
		resumedFile?: FileIdentity,
	): Promise<ReservedUsage> {
		const [user, groups] = await Promise.all([
			this.userService.getUser(userId, transaction),
			getReservationQuery(transaction).execute({
				userId,
				resumedHash: resumedFile?.contentHash,
				resumedSizeBytes: resumedFile?.sizeBytes,
			}),
		]);
		const usage = {
			quotaBytes: user.quotaBytes,
			usedBytes: user.usedBytes,
			idleBytes: 0,
			uploadCount: 0,
		};
		for (const { isIdle, sizeBytes, uploadCount } of groups) {
			usage[isIdle ? "idleBytes" : "usedBytes"] += sizeBytes;
			usage.uploadCount += uploadCount;
		}
		return usage;
	}

	/** Cancels as many idle uploads as `sizeBytes` more require, longest idle first. */
	async releaseIdleReservations(
		{ transaction, account }: LockedAccount,
		usage: ReservedUsage,
		sizeBytes: number,
	): Promise<void> {
		let excessBytes =
			usage.usedBytes + usage.idleBytes + sizeBytes - usage.quotaBytes;
		if (excessBytes <= 0) return;
		const idleUploads = await transaction
			.select()
			.from(uploads)
			.where(and(eq(uploads.userId, account.id), isIdleReservation))
			.orderBy(uploads.lastActiveAt)
			.for("update");
		for (const upload of idleUploads) {
			await this.releaseReservation(transaction, upload);
			excessBytes -= upload.sizeBytes;
			if (excessBytes <= 0) return;
		}
		// A PUT resumed one of the idle uploads after `usage` was read.
		throw new QuotaExceededException();
	}

	/** Deletes the upload and its parts, unless it is already complete. */
	async releaseReservation(
		transaction: Transaction,
		{ id, userId }: Pick<UploadRow, "id" | "userId">,
	): Promise<void> {
		const { rowCount } = await transaction
			.delete(uploads)
			.where(and(eq(uploads.id, id), eq(uploads.status, "uploading")));
		if (rowCount)
			await this.jobService.enqueueJob(
				transaction,
				deleteUploadPartsJob,
				{ userId, uploadId: id },
			);
	}
}
