import { createHash, randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import type { UploadProgress } from "@cratewell/models/upload";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import type { UploadPartRow, UploadRow } from "../database/schema/uploads";
import { ApiException } from "../exceptions/api.exception";
import { ObjectNotFoundError, Storage } from "../storage/storage";
import {
	getAudioKey,
	getTrackPrefix,
	getUploadPartKey,
} from "../storage/storage-keys";
import { BodyReader } from "./body-reader";
import { getBodyRange } from "./byte-range";
import {
	ContentMismatchException,
	UploadNotFoundException,
	WrongOffsetException,
} from "./upload.exceptions";
import { UploadStateService } from "./upload-state.service";

interface StagedPart extends UploadPartRow {
	/** Computed only for a part at offset 0, which may turn out to be the whole file. */
	contentHash?: string;
}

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
		private readonly uploadStateService: UploadStateService,
	) {}

	async receiveContent(
		uploadId: string,
		request: IncomingMessage,
	): Promise<UploadProgress> {
		const upload = await this.uploadStateService.findUpload(uploadId);
		if (!upload) throw new UploadNotFoundException();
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

		const progress = await this.reloadProgress(upload);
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

	private async reloadProgress({
		id,
		userId,
	}: UploadRow): Promise<UploadProgress> {
		const upload = await this.uploadStateService.findUpload(id);
		if (upload) return getProgress(upload);
		// The upload was cancelled meanwhile, perhaps before this request wrote its last file.
		await this.storage.deletePrefix(getTrackPrefix(userId, id));
		throw new UploadNotFoundException();
	}

	private async storeBody(
		upload: UploadRow,
		reader: BodyReader,
	): Promise<void> {
		let offset = upload.receivedBytes;
		while (await reader.hasNextPart()) {
			const part = await this.stagePart(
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
			if (current?.status !== "uploading") return;
		}
	}

	private async completeUpload(
		upload: UploadRow,
		lastPart: StagedPart,
	): Promise<void> {
		const file =
			lastPart.startOffset === 0
				? lastPart
				: await this.joinParts(upload, lastPart);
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
			return;
		}
		await this.storage.commitObject(
			file.key,
			getAudioKey(upload.userId, upload.id, "original"),
		);
		const partKeys = await this.uploadStateService.markProcessing(upload);
		await this.storage.deleteObjects(partKeys);
	}

	/** `lastPart` is never recorded, so after a crash here the client sends it again. */
	private async joinParts(
		upload: UploadRow,
		lastPart: StagedPart,
	): Promise<StagedPart> {
		try {
			const parts = await this.uploadStateService.listParts(upload.id);
			return await this.stagePart(
				upload,
				0,
				this.readParts([...parts, lastPart]),
			);
		} finally {
			await this.storage.deleteObjects([lastPart.key]);
		}
	}

	/** Stops at a missing part, as after a restored backup, which then fails the size check. */
	private async *readParts(parts: UploadPartRow[]): AsyncGenerator<Buffer> {
		let offset = 0;
		try {
			for (const part of parts) {
				if (part.startOffset > offset) return;
				yield* await this.storage.readObject(
					part.key,
					offset - part.startOffset,
				);
				offset = part.endOffset;
			}
		} catch (error) {
			if (!(error instanceof ObjectNotFoundError)) throw error;
		}
	}

	private async stagePart(
		upload: UploadRow,
		startOffset: number,
		chunks: AsyncIterable<Buffer>,
	): Promise<StagedPart> {
		const key = getUploadPartKey(upload.userId, upload.id, randomUUID());
		const hash = startOffset === 0 ? createHash("sha256") : undefined;
		let endOffset = startOffset;
		async function* measureChunks() {
			for await (const chunk of chunks) {
				hash?.update(chunk);
				endOffset += chunk.length;
				yield chunk;
			}
		}
		await this.storage.stageObject(key, measureChunks());
		return {
			uploadId: upload.id,
			key,
			startOffset,
			endOffset,
			contentHash: hash?.digest("hex"),
		};
	}
}
