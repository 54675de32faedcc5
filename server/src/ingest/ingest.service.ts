import { BYTES_PER_MB } from "@cratewell/models/limits";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { ArtworkService, type ArtworkSource } from "../artwork/artwork.service";
import { SignInRequiredException } from "../auth/auth.exceptions";
import type { UploadRow } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import type { JobAttempt } from "../jobs/job";
import { JobService } from "../jobs/job.service";
import { ParserPool } from "../parser/parser-pool";
import { Storage } from "../storage/storage";
import { getAudioKey, getTrackPrefix } from "../storage/storage-keys";
import { TranscodeService } from "../transcode/transcode.service";
import { UploadStateService } from "../upload/upload-state.service";
import { ingestJob } from "./ingest.job";
import {
	type ProcessedUpload,
	TrackCreationService,
} from "./track-creation.service";

const BASE_READ_TIMEOUT_MS = 45_000;
const READ_TIMEOUT_MS_PER_MB = 100;
/** ffprobe must time out before its parser process does, which would leave it running. */
const PROBE_TIMEOUT_SHARE = 0.4;

@Injectable()
export class IngestService implements OnModuleInit {
	constructor(
		private readonly artworkService: ArtworkService,
		private readonly jobService: JobService,
		private readonly parserPool: ParserPool,
		private readonly storage: Storage,
		private readonly trackCreationService: TrackCreationService,
		private readonly transcodeService: TranscodeService,
		private readonly uploadStateService: UploadStateService,
	) {}

	onModuleInit(): void {
		this.jobService.registerHandler(ingestJob, ({ uploadId }, attempt) =>
			this.ingestUpload(uploadId, attempt),
		);
	}

	async ingestUpload(uploadId: string, attempt: JobAttempt): Promise<void> {
		const upload = await this.uploadStateService.findUpload(uploadId);
		if (upload?.status !== "processing") return;
		try {
			const processed = await this.storage.withLocalFile(
				getAudioKey(upload.userId, upload.id, "original"),
				(path) => this.processFile(upload, path, attempt.signal),
			);
			await this.trackCreationService.createTrack(upload, processed);
		} catch (error) {
			await this.handleFailure(upload, error, attempt);
		}
	}

	private async processFile(
		{ id, userId, fileName, sizeBytes }: UploadRow,
		path: string,
		signal: AbortSignal,
	): Promise<ProcessedUpload> {
		const timeoutMs =
			BASE_READ_TIMEOUT_MS +
			(sizeBytes / BYTES_PER_MB) * READ_TIMEOUT_MS_PER_MB;
		const probeTimeoutMs = Math.round(timeoutMs * PROBE_TIMEOUT_SHARE);
		const { fields, coverHash } = await this.parserPool.runTask(
			"readAudioFile",
			[path, fileName, probeTimeoutMs],
			timeoutMs,
		);
		const playableCopy =
			fields.playableFormat === fields.format
				? null
				: await this.transcodeService.convertAudio(
						{ ...fields, path },
						{
							copy: "playable",
							fileKey: getAudioKey(userId, id, "playable"),
						},
						signal,
					);
		const artworkKey =
			coverHash &&
			(await this.storeCover(userId, {
				contentHash: coverHash,
				readImage: () =>
					this.parserPool.runTask("readCover", [path], timeoutMs),
			}));
		return { fields, artworkKey, playableCopy };
	}

	/** Returns null if the cover is refused, which does not fail its track. */
	private async storeCover(
		userId: string,
		cover: ArtworkSource,
	): Promise<string | null> {
		try {
			return await this.artworkService.findOrCreateArtwork(userId, cover);
		} catch (error) {
			if (error instanceof ApiException && error.status < 500)
				return null;
			throw error;
		}
	}

	/** Rethrows a transient error, so that the job runs again. */
	private async handleFailure(
		upload: UploadRow,
		error: unknown,
		{ isLast }: JobAttempt,
	): Promise<void> {
		if (error instanceof SignInRequiredException) {
			// The account was deleted, possibly before this job wrote the playable copy.
			await this.storage.deletePrefix(
				getTrackPrefix(upload.userId, upload.id),
			);
			return;
		}
		if (error instanceof ApiException) {
			await this.uploadStateService.markFailed(upload, error.body);
			return;
		}
		if (isLast)
			await this.uploadStateService.markFailed(upload, {
				code: "processing_failed",
				message:
					"The server couldn't process this file. Try again later.",
			});
		throw error;
	}
}
