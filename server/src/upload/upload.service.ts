import { randomUUID } from "node:crypto";
import type { TrackStatus } from "@cratewell/models/track";
import type {
	Upload,
	UploadRequest,
	UploadTarget,
} from "@cratewell/models/upload";
import { findUploadRefusal } from "@cratewell/models/upload-refusal";
import { Injectable } from "@nestjs/common";
import { addHours } from "date-fns/addHours";
import { and, eq, isNull, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { tracks } from "../database/schema/tracks";
import { uploads } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import { isReservation, QuotaService } from "../quota/quota.service";
import { SignedUrlService } from "../signed-url/signed-url.service";
import { hasDeletedContent } from "../sync/tombstones";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";
import { UploadNotFoundException } from "./upload.exceptions";

const UPLOAD_URL_LIFETIME_HOURS = 24;

/** Selects the account's unfinished uploads and ready tracks that have `contentHash`. */
function selectSameContent(
	{ transaction, account }: LockedAccount,
	contentHash: string,
) {
	return transaction
		.select({
			id: uploads.id,
			status: uploads.status,
			sizeBytes: uploads.sizeBytes,
			offset: uploads.receivedBytes,
		})
		.from(uploads)
		.where(
			and(
				eq(uploads.userId, account.id),
				eq(uploads.contentHash, contentHash),
				isReservation,
			),
		)
		.unionAll(
			transaction
				.select({
					id: tracks.id,
					status: sql<TrackStatus>`'ready'`,
					sizeBytes: tracks.sizeBytes,
					offset: tracks.sizeBytes,
				})
				.from(tracks)
				.where(
					and(
						eq(tracks.userId, account.id),
						eq(tracks.contentHash, contentHash),
						isNull(tracks.deletedAt),
					),
				),
		);
}

@Injectable()
export class UploadService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly quotaService: QuotaService,
		private readonly signedUrlService: SignedUrlService,
	) {}

	async createUpload(
		userId: string,
		request: UploadRequest,
	): Promise<UploadTarget> {
		const { id, offset } = await this.accountLockService.lockAccount(
			userId,
			(locked) => this.admitUpload(locked, request),
		);
		const uploadUrl = this.signedUrlService.createUrl({
			path: `/api/uploads/${id}/content`,
			userId,
			expiresAt: addHours(Date.now(), UPLOAD_URL_LIFETIME_HOURS),
		});
		return { id, uploadUrl, offset };
	}

	async getUpload(userId: string, uploadId: string): Promise<Upload> {
		const [upload] = await this.database.orm
			.select({
				id: uploads.id,
				offset: uploads.receivedBytes,
				status: uploads.status,
				error: uploads.error,
			})
			.from(uploads)
			.where(and(eq(uploads.id, uploadId), eq(uploads.userId, userId)));
		if (!upload) throw new UploadNotFoundException();
		return upload;
	}

	/** An upload whose bytes are complete is left to become a track. */
	async cancelUpload(userId: string, uploadId: string): Promise<void> {
		const { id } = await this.getUpload(userId, uploadId);
		await this.database.orm.transaction((transaction) =>
			this.quotaService.releaseReservation(transaction, { id, userId }),
		);
	}

	private async admitUpload(
		locked: LockedAccount,
		request: UploadRequest,
	): Promise<Pick<UploadTarget, "id" | "offset">> {
		const { transaction, account } = locked;
		const [sameContent, usage] = await Promise.all([
			selectSameContent(locked, request.contentHash),
			this.quotaService.getUsage(locked, request),
		]);
		const resumedUpload = sameContent.find(
			({ status, sizeBytes }) =>
				status === "uploading" && sizeBytes === request.sizeBytes,
		);
		const refusal = findUploadRefusal(request, {
			...usage,
			isSuspended: account.suspendedAt !== null,
			hasAcceptedOwnership: account.ownershipAcceptedAt !== null,
			hasDuplicate: sameContent.some(
				({ status }) => status !== "uploading",
			),
			undoesDeletion:
				request.isAutomatic === true &&
				(await hasDeletedContent(locked, request.contentHash)),
		});
		if (refusal) throw new ApiException(refusal.code, refusal.message);

		const upload = resumedUpload ?? { id: randomUUID(), offset: 0 };
		if (resumedUpload)
			await transaction
				.update(uploads)
				.set({ lastActiveAt: sql`now()` })
				.where(eq(uploads.id, upload.id));
		else
			await transaction
				.insert(uploads)
				.values({ ...request, id: upload.id, userId: account.id });
		await this.quotaService.releaseIdleReservations(
			locked,
			usage,
			request.sizeBytes,
		);
		return upload;
	}
}
