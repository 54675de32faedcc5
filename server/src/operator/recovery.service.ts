import { createReadStream } from "node:fs";
import { Injectable } from "@nestjs/common";
import { fileTypeFromFile } from "file-type";
import { Database } from "../database/database";
import { uploads } from "../database/schema/uploads";
import { users } from "../database/schema/users";
import { ingestJob } from "../ingest/ingest.job";
import { JobService } from "../jobs/job.service";
import { selectFileRecords } from "../storage/file-records";
import { hashContent } from "../storage/hash-content";
import { Storage, type StoredObject } from "../storage/storage";
import { getAccountPrefix, parseObjectKey } from "../storage/storage-keys";

interface StoredOriginal extends StoredObject {
	trackId: string;
}

/** Returns the originals that were uploaded after a restored backup was taken to their libraries. */
@Injectable()
export class RecoveryService {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly storage: Storage,
	) {}

	/** Returns the number of files that were enqueued for ingest. */
	async recoverOriginals(): Promise<number> {
		const accounts = await this.database.orm
			.select({ id: users.id })
			.from(users);
		let fileCount = 0;
		for (const { id } of accounts) {
			for (const original of await this.findUnknownOriginals(id)) {
				await this.enqueueIngest(id, original);
				fileCount += 1;
			}
		}
		return fileCount;
	}

	private async findUnknownOriginals(
		userId: string,
	): Promise<StoredOriginal[]> {
		const originals: StoredOriginal[] = [];
		for await (const object of this.storage.listObjects(
			getAccountPrefix(userId),
		)) {
			const parsedKey = parseObjectKey(object.key);
			if (parsedKey?.isOriginalAudio)
				originals.push({ ...object, trackId: parsedKey.recordId });
		}
		// Read after the listing, so that an upload in progress has its row.
		const { references, discardedIds } = await selectFileRecords(
			this.database.orm,
			userId,
		);
		return originals.filter(
			({ trackId }) =>
				!references.has(trackId) && !discardedIds.has(trackId),
		);
	}

	private async enqueueIngest(
		userId: string,
		{ trackId, key, sizeBytes }: StoredOriginal,
	): Promise<void> {
		const [contentHash, fileType] = await this.storage.withLocalFile(
			key,
			(path) =>
				Promise.all([
					hashContent(createReadStream(path)),
					fileTypeFromFile(path),
				]),
		);
		await this.database.orm.transaction(async (transaction) => {
			await transaction.insert(uploads).values({
				id: trackId,
				userId,
				fileName: `Recovered ${trackId}.${fileType?.ext ?? "bin"}`,
				sizeBytes,
				contentHash,
				receivedBytes: sizeBytes,
				status: "processing",
			});
			await this.jobService.enqueueJob(transaction, ingestJob, {
				uploadId: trackId,
			});
		});
	}
}
