import type { IncomingMessage } from "node:http";
import type { UploadProgress } from "@cratewell/models/upload";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import type { UploadRow } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import { Storage } from "../storage/storage";
import { getAudioKey, getTrackPrefix } from "../storage/storage-keys";
import { BodyReader } from "./body-reader";
import { getBodyRange } from "./byte-range";
import {
	ContentMismatchException,
	UploadNotFoundException,
	WrongOffsetException,
} from "./upload.exceptions";
import { type StagedPart, UploadPartService } from "./upload-part.service";
import { UploadStateService } from "./upload-state.service";

function getProgress({ receivedBytes, status }: UploadRow): UploadProgress {
	return { offset: receivedBytes, status };
}

/**
 * Stores the bytes of PUTs. Each PUT writes immutable parts of its own, so any number may overlap,
 * on any process, and none holds a lock or a database connection while it waits for its client.
 */
@Injectable()
export class UploadContentService implements OnApplicationShutdown {
	private readonly activeWrites = new Set<Promise<unknown>>();

	constructor(
		private readonly storage: Storage,
		private readonly uploadPartService: UploadPartService,
		private readonly uploadStateService: UploadStateService,
	) {}

	async receiveContent(
		uploadId: string,
		request: IncomingMessage,
	): Promise<UploadProgress> {
		const upload = await this.getUpload(uploadId);
		if (upload.status !== "uploading") return getProgress(upload);
		const range = getBodyRange(request.headers, upload.sizeBytes);
		if (range.startOffset > upload.receivedBytes)
			throw new WrongOffsetException(upload.receivedBytes);

		const reader = new BodyReader(request, range, upload.receivedBytes);
		const write = this.storeBody(upload, reader);
		this.activeWrites.add(write);
		const [outcome] = await Promise.allSettled([write]);
		this.activeWrites.delete(write);
		reader.discardRemainder();

		if (outcome.status === "fulfilled" && outcome.value)
			return { offset: upload.sizeBytes, status: "processing" };
		const progress = getProgress(await this.getUpload(uploadId));
		// A storage error is expected if another request ended the upload and deleted its parts.
		if (
			outcome.status === "rejected" &&
			(progress.status === "uploading" ||
				outcome.reason instanceof ApiException)
		)
			throw outcome.reason;
		return progress;
	}

	/** Lets the PUTs that shutdown has cut record their parts before the database closes. */
	async onApplicationShutdown(): Promise<void> {
		await Promise.allSettled(this.activeWrites);
	}

	private async getUpload(uploadId: string): Promise<UploadRow> {
		const upload = await this.uploadStateService.findUpload(uploadId);
		if (!upload) throw new UploadNotFoundException();
		return upload;
	}

	/** Returns true if this request completed the upload. */
	private async storeBody(
		upload: UploadRow,
		reader: BodyReader,
	): Promise<boolean> {
		let offset = upload.receivedBytes;
		while (await reader.hasNextPart()) {
			const part = await this.uploadPartService.stagePart(
				upload,
				offset,
				reader.readPart(),
			);
			if (part.endOffset === upload.sizeBytes)
				return this.completeUpload(upload, part);
			offset = part.endOffset;
			await this.storage.commitObject(part.key, part.key);
			if (await this.uploadStateService.recordPart(part)) continue;

			await this.storage.deleteObjects([part.key]);
			const current = await this.uploadStateService.findUpload(upload.id);
			if (current?.status !== "uploading") break;
		}
		return false;
	}

	private async completeUpload(
		upload: UploadRow,
		lastPart: StagedPart,
	): Promise<boolean> {
		const file =
			lastPart.startOffset === 0
				? lastPart
				: await this.uploadPartService.joinParts(upload, lastPart);
		if (
			file.endOffset !== upload.sizeBytes ||
			file.contentHash !== upload.contentHash
		) {
			const exception = new ContentMismatchException("checksum");
			await this.storage.deleteObjects([file.key]);
			if (
				await this.uploadStateService.markFailed(upload, exception.body)
			)
				throw exception;
			return false;
		}
		return this.commitOriginal(upload, file.key);
	}

	private async commitOriginal(
		{ id, userId }: UploadRow,
		stagedKey: string,
	): Promise<boolean> {
		await this.storage.commitObject(
			stagedKey,
			getAudioKey(userId, id, "original"),
		);
		const partKeys = await this.uploadStateService.markProcessing(id);
		if (partKeys) {
			await this.storage.deleteObjects(partKeys);
			return true;
		}
		const isCancelled = !(await this.uploadStateService.findUpload(id));
		if (isCancelled)
			await this.storage.deletePrefix(getTrackPrefix(userId, id));
		return false;
	}
}
