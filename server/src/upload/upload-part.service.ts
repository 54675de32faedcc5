import { createHash, randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { UploadPartRow, UploadRow } from "../database/schema/uploads";
import { ObjectNotFoundError, Storage } from "../storage/storage";
import { getUploadPartKey } from "../storage/storage-keys";
import { UploadStateService } from "./upload-state.service";

export interface StagedPart extends UploadPartRow {
	/** Computed only for a part at offset 0, which may turn out to be the whole file. */
	contentHash?: string;
}

@Injectable()
export class UploadPartService {
	constructor(
		private readonly storage: Storage,
		private readonly uploadStateService: UploadStateService,
	) {}

	/** `lastPart` is never recorded, so after a crash here the client sends it again. */
	async joinParts(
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

	async stagePart(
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
