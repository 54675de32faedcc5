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
import { eq, sql } from "drizzle-orm";
import { Database, type Transaction } from "../database/database";
import { uploads } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import { QuotaService, type ReservedUsage } from "../quota/quota.service";
import { SignedUrlService } from "../signed-url/signed-url.service";
import { hasDeletedContent } from "../sync/tombstones";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";
import { getInsertQuery, getSameContentQuery } from "./admission-queries";
import { UploadNotFoundException } from "./upload.exceptions";
import { UploadStateService } from "./upload-state.service";

const UPLOAD_URL_LIFETIME_HOURS = 24;

interface AdmissionState {
	sameContent: {
		id: string;
		status: TrackStatus;
		sizeBytes: number;
		offset: number;
	}[];
	usage: ReservedUsage;
	/** The row that `prepareAdmission` inserted. */
	newUploadId: string;
}

@Injectable()
export class UploadService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly quotaService: QuotaService,
		private readonly signedUrlService: SignedUrlService,
		private readonly uploadStateService: UploadStateService,
	) {}

	async createUpload(
		userId: string,
		request: UploadRequest,
	): Promise<UploadTarget> {
		const { id, offset } = await this.accountLockService.lockAccount(
			userId,
			(locked, state: AdmissionState) =>
				this.admitUpload(locked, request, state),
			(transaction) =>
				this.prepareAdmission(transaction, userId, request),
		);
		const uploadUrl = this.signedUrlService.createUrl({
			path: `/api/uploads/${id}/content`,
			userId,
			expiresAt: addHours(Date.now(), UPLOAD_URL_LIFETIME_HOURS),
		});
		return { id, uploadUrl, offset };
	}

	async getUpload(userId: string, uploadId: string): Promise<Upload> {
		const upload = await this.uploadStateService.findUpload(uploadId);
		if (upload?.userId !== userId) throw new UploadNotFoundException();
		const { id, receivedBytes, status, error } = upload;
		return { id, offset: receivedBytes, status, error };
	}

	/** An upload whose bytes are complete is left to become a track. */
	async cancelUpload(userId: string, uploadId: string): Promise<void> {
		const { id } = await this.getUpload(userId, uploadId);
		await this.database.orm.transaction((transaction) =>
			this.quotaService.releaseReservation(transaction, { id, userId }),
		);
	}

	/**
	 * Reads the account's state and then inserts the upload, in one round trip, because other uploads
	 * wait for the lock meanwhile. A refusal rolls the row back, and a resumed upload deletes it.
	 */
	private async prepareAdmission(
		transaction: Transaction,
		userId: string,
		request: UploadRequest,
	): Promise<AdmissionState> {
		const newUploadId = randomUUID();
		const [sameContent, usage] = await Promise.all([
			getSameContentQuery(transaction).execute({
				userId,
				contentHash: request.contentHash,
			}),
			this.quotaService.getUsage(transaction, userId, request),
			getInsertQuery(transaction).execute({
				folder: null,
				...request,
				id: newUploadId,
				userId,
			}),
		]);
		return {
			sameContent: sameContent.filter(({ id }) => id !== newUploadId),
			usage,
			newUploadId,
		};
	}

	private async admitUpload(
		locked: LockedAccount,
		request: UploadRequest,
		{ sameContent, usage, newUploadId }: AdmissionState,
	): Promise<Pick<UploadTarget, "id" | "offset">> {
		const { transaction, account } = locked;
		const resumedUpload = sameContent.find(
			({ status, sizeBytes }) =>
				status === "uploading" && sizeBytes === request.sizeBytes,
		);
		const refusal = findUploadRefusal(request, {
			...usage,
			trackCount: account.trackCount + usage.uploadCount,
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

		if (resumedUpload) {
			await transaction
				.delete(uploads)
				.where(eq(uploads.id, newUploadId));
			await transaction
				.update(uploads)
				.set({ lastActiveAt: sql`now()` })
				.where(eq(uploads.id, resumedUpload.id));
		}
		await this.quotaService.releaseIdleReservations(
			locked,
			usage,
			request.sizeBytes,
		);
		return resumedUpload ?? { id: newUploadId, offset: 0 };
	}
}
