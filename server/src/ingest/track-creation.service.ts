import { getAlbumKey } from "@cratewell/models/album-key";
import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import { updateArtworkUsage } from "../artwork/artwork-usage";
import { audioCopies } from "../database/schema/audio-copies";
import { tracks } from "../database/schema/tracks";
import { type UploadRow, uploads } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import { QuotaService } from "../quota/quota.service";
import { getAudioKey } from "../storage/storage-keys";
import type { ConvertedAudio } from "../transcode/transcode.service";
import { AccountLockService } from "../user/account-lock.service";
import { adjustUsage, QuotaExceededException } from "../user/usage";
import type { AudioFile } from "./read-audio-file";

export interface ProcessedUpload {
	fields: AudioFile["fields"];
	artworkKey: string | null;
	playableCopy: ConvertedAudio | null;
}

@Injectable()
export class TrackCreationService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly quotaService: QuotaService,
	) {}

	/** The upload reserved room for its audio only, so a cover that does not fit the quota is left out. */
	async createTrack(
		upload: UploadRow,
		processed: ProcessedUpload,
	): Promise<void> {
		try {
			await this.commitTrack(upload, processed);
		} catch (error) {
			if (!(error instanceof QuotaExceededException)) throw error;
			await this.commitTrack(upload, { ...processed, artworkKey: null });
		}
	}

	/** Does nothing if another run of the job has already ended the upload. */
	private commitTrack(
		{ id, userId, fileName, folder, sizeBytes, contentHash }: UploadRow,
		{ fields, artworkKey, playableCopy }: ProcessedUpload,
	): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const { transaction, account } = locked;
			const update = await transaction
				.update(uploads)
				.set({ status: "ready", lastActiveAt: sql`now()` })
				.where(
					and(eq(uploads.id, id), eq(uploads.status, "processing")),
				);
			if (!update.rowCount) return;
			const insertion = await transaction
				.insert(tracks)
				.values({
					...fields,
					id,
					userId,
					fileName,
					folder,
					sizeBytes,
					contentHash,
					artworkKey,
					albumKey: getAlbumKey(fields),
					fileKey: getAudioKey(userId, id, "original"),
					revision: account.revision,
				})
				.onConflictDoNothing();
			// The same file was restored from Recently deleted in the meantime.
			if (!insertion.rowCount)
				throw new ApiException(
					"already_in_library",
					REFUSAL_MESSAGES.already_in_library,
				);
			if (playableCopy)
				await transaction
					.insert(audioCopies)
					.values({ ...playableCopy, trackId: id });
			await adjustUsage(locked, sizeBytes, 1);
			const coverBytes = await updateArtworkUsage(locked, [artworkKey]);
			if (coverBytes > 0)
				await this.quotaService.assertQuotaAvailable(locked, 0);
		});
	}
}
