import type { ErrorBody } from "@cratewell/models/errors";
import { Injectable } from "@nestjs/common";
import { and, eq, lt, type Placeholder, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import {
	type UploadPartRow,
	type UploadRow,
	uploadParts,
	uploads,
} from "../database/schema/uploads";
import { ingestJob } from "../ingest/ingest.job";
import { buildEnqueueCall, JobService } from "../jobs/job.service";
import { deletePrefixJob } from "../storage/delete-prefix.job";
import { getTrackPrefix } from "../storage/storage-keys";

function isUploading(uploadId: string | Placeholder) {
	return and(eq(uploads.id, uploadId), eq(uploads.status, "uploading"));
}

const getUploadQuery = definePreparedQuery((executor) =>
	executor
		.select()
		.from(uploads)
		.where(eq(uploads.id, sql.placeholder("uploadId")))
		.prepare("find_upload"),
);

/** One statement in place of a transaction, because every upload runs it. */
const getMarkProcessingQuery = definePreparedQuery((orm) => {
	const upload = orm.$with("upload").as(
		orm
			.update(uploads)
			.set({
				status: "processing",
				receivedBytes: uploads.sizeBytes,
				lastActiveAt: sql`now()`,
			})
			.where(isUploading(sql.placeholder("uploadId")))
			.returning({ id: uploads.id }),
	);
	const parts = orm.$with("parts").as(
		orm
			.delete(uploadParts)
			.where(eq(uploadParts.uploadId, orm.select().from(upload)))
			.returning({ key: uploadParts.key }),
	);
	const job = buildEnqueueCall(ingestJob, {
		payloadJson: sql.placeholder("payloadJson"),
	});
	return orm
		.with(upload, parts)
		.select({
			partKeys: sql<string[]>`ARRAY(SELECT key FROM ${parts})`,
			jobId: sql`(${job}).id`,
		})
		.from(upload)
		.prepare("mark_upload_processing");
});

/** The row changes that a PUT causes. Each is conditional, because PUTs of one upload may race. */
@Injectable()
export class UploadStateService {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
	) {}

	async findUpload(uploadId: string): Promise<UploadRow | undefined> {
		const [upload] = await getUploadQuery(this.database.orm).execute({
			uploadId,
		});
		return upload;
	}

	listParts(uploadId: string): Promise<UploadPartRow[]> {
		return this.database.orm
			.select()
			.from(uploadParts)
			.where(eq(uploadParts.uploadId, uploadId))
			.orderBy(uploadParts.endOffset);
	}

	/** Advances the offset to the end of `part`. Returns false if the upload no longer needs it. */
	recordPart(part: UploadPartRow): Promise<boolean> {
		return this.database.orm.transaction(async (transaction) => {
			const { rowCount } = await transaction
				.update(uploads)
				.set({
					receivedBytes: part.endOffset,
					lastActiveAt: sql`now()`,
				})
				.where(
					and(
						isUploading(part.uploadId),
						lt(uploads.receivedBytes, part.endOffset),
					),
				);
			if (!rowCount) return false;
			await transaction.insert(uploadParts).values(part);
			return true;
		});
	}

	/** Hands the upload to ingest. Returns the keys of its spent parts, or null if it was no longer uploading. */
	async markProcessing(uploadId: string): Promise<string[] | null> {
		const [row] = await getMarkProcessingQuery(this.database.orm).execute({
			uploadId,
			payloadJson: JSON.stringify({ uploadId }),
		});
		return row?.partKeys ?? null;
	}

	/** Deletes the upload's files, unless they may be the only copy. Returns false if its status has changed since the row was read. */
	markFailed(
		{ id, userId, status }: UploadRow,
		error: ErrorBody,
	): Promise<boolean> {
		return this.database.orm.transaction(async (transaction) => {
			const [upload] = await transaction
				.update(uploads)
				.set({ status: "failed", error, lastActiveAt: sql`now()` })
				.where(and(eq(uploads.id, id), eq(uploads.status, status)))
				.returning({ isRecovered: uploads.isRecovered });
			if (!upload) return false;
			if (!upload.isRecovered)
				await this.jobService.enqueueJob(transaction, deletePrefixJob, {
					prefix: getTrackPrefix(userId, id),
				});
			return true;
		});
	}
}
