import { createReadStream } from "node:fs";
import { Injectable } from "@nestjs/common";
import { eq, ne } from "drizzle-orm";
import { fileTypeFromFile } from "file-type";
import { Database } from "../database/database";
import { tracks } from "../database/schema/tracks";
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

	/** Enqueues each file for ingest. One that fails goes to `reportFailure`, and does not stop the rest. */
	async recoverOriginals(reportFailure: (description: string) => void) {
		const accounts = await this.database.orm
			.select({ id: users.id })
			.from(users);
		const counts = { fileCount: 0, failureCount: 0 };
		for (const { id } of accounts) {
			for (const original of await this.findOriginalsWithoutTrack(id)) {
				try {
					await this.enqueueIngest(id, original);
					counts.fileCount += 1;
				} catch (error) {
					reportFailure(
						`${original.key} was not recovered: ${error}`,
					);
					counts.failureCount += 1;
				}
			}
		}
		return counts;
	}

	private async findOriginalsWithoutTrack(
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
		// Read after the listing, so that a track that was added meanwhile has its row.
		const { orm } = this.database;
		const rows = await orm
			.select({ id: tracks.id })
			.from(tracks)
			.where(eq(tracks.userId, userId));
		const trackIds = new Set(rows.map(({ id }) => id));
		const { discardedIds } = await selectFileRecords(orm, userId);
		return originals.filter(
			({ trackId }) =>
				!trackIds.has(trackId) && !discardedIds.has(trackId),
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
		const progress = {
			receivedBytes: sizeBytes,
			status: "processing",
			error: null,
			isRecovered: true,
		} as const;
		await this.database.orm.transaction(async (transaction) => {
			await transaction
				.insert(uploads)
				.values({
					id: trackId,
					userId,
					fileName: `Recovered ${trackId}.${fileType?.ext ?? "bin"}`,
					sizeBytes,
					contentHash,
					...progress,
				})
				// The backup lists the upload as unfinished, or an earlier recovery failed.
				.onConflictDoUpdate({
					target: uploads.id,
					set: progress,
					setWhere: ne(uploads.status, "ready"),
				});
			await this.jobService.enqueueJob(transaction, ingestJob, {
				uploadId: trackId,
			});
		});
	}
}
