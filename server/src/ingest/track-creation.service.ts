import { getAlbumKey } from "@cratewell/models/album-key";
import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import { Injectable } from "@nestjs/common";
import { updateArtworkUsage } from "../artwork/artwork-usage";
import type { Transaction } from "../database/database";
import { audioCopies } from "../database/schema/audio-copies";
import { deferredArtworks } from "../database/schema/deferred-artworks";
import type { UploadRow } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import { QuotaExceededException } from "../quota/quota.exceptions";
import { QuotaService } from "../quota/quota.service";
import { getAudioKey } from "../storage/storage-keys";
import type { ConvertedAudio } from "../transcode/transcode.service";
import { AccountLockService } from "../user/account-lock.service";
import { insertTrack } from "./insert-track-query";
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

	/** The upload reserved room for its audio only, so a cover that does not fit the quota is deferred. */
	async createTrack(
		upload: UploadRow,
		processed: ProcessedUpload,
	): Promise<void> {
		try {
			await this.commitTrack(upload, processed);
		} catch (error) {
			if (!(error instanceof QuotaExceededException)) throw error;
			await this.commitTrack(
				upload,
				{ ...processed, artworkKey: null },
				processed.artworkKey,
			);
		}
	}

	/** Throws `already_in_library` if another run of the job, or a restore, added the file first. */
	private commitTrack(
		{ id, userId, fileName, folder, sizeBytes, contentHash }: UploadRow,
		{ fields, artworkKey, playableCopy }: ProcessedUpload,
		deferredArtworkKey: string | null = null,
	): Promise<void> {
		const sendInsert = (transaction: Transaction) =>
			insertTrack(transaction, {
				...fields,
				id,
				userId,
				fileName,
				folder,
				sizeBytes,
				contentHash,
				artworkKey,
				albumKey: getAlbumKey(fields),
				seekTable: fields.seekTable ?? null,
				fileKey: getAudioKey(userId, id, "original"),
			});
		return this.accountLockService.writeRevision(
			userId,
			async (locked, result) => {
				const { transaction } = locked;
				if (!result?.isInserted)
					throw new ApiException(
						"already_in_library",
						REFUSAL_MESSAGES.already_in_library,
					);
				if (playableCopy)
					await transaction
						.insert(audioCopies)
						.values({ ...playableCopy, trackId: id });
				if (deferredArtworkKey)
					await transaction.insert(deferredArtworks).values({
						trackId: id,
						artworkKey: deferredArtworkKey,
					});
				if (result.isCoverCounted) return;
				const coverBytes = await updateArtworkUsage(locked, [
					artworkKey,
				]);
				if (coverBytes > 0)
					await this.quotaService.assertQuotaAvailable(locked, 0);
			},
			sendInsert,
		);
	}
}
