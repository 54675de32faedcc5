import { and, eq, not } from "drizzle-orm";
import type { QueryExecutor } from "../database/database";
import { artworks } from "../database/schema/artworks";
import { tombstones } from "../database/schema/sync";
import { tracks } from "../database/schema/tracks";
import { uploadParts, uploads } from "../database/schema/uploads";
import { isReservation } from "../quota/quota.service";

/** What the database knows about one account's files. */
export interface FileRecords {
	/** Ids of the records that own files, and the keys of recorded upload parts. */
	references: Set<string>;
	/** Ids of deleted tracks, and of failed uploads that were not recovered. */
	discardedIds: Set<string>;
}

export async function selectFileRecords(
	executor: QueryExecutor,
	userId: string,
): Promise<FileRecords> {
	const isUnfinishedUpload = and(eq(uploads.userId, userId), isReservation);
	// One statement, so that an upload turning into a track is seen as one or the other.
	const owners = await executor
		.select({ id: uploads.id })
		.from(uploads)
		.where(isUnfinishedUpload)
		.unionAll(
			executor
				.select({ id: tracks.id })
				.from(tracks)
				.where(eq(tracks.userId, userId)),
		)
		.unionAll(
			executor
				.select({ id: artworks.key })
				.from(artworks)
				.where(eq(artworks.userId, userId)),
		);
	const parts = await executor
		.select({ key: uploadParts.key })
		.from(uploadParts)
		.innerJoin(uploads, eq(uploads.id, uploadParts.uploadId))
		.where(isUnfinishedUpload);
	const discardedRecords = await executor
		.select({ id: tombstones.id })
		.from(tombstones)
		.where(
			and(
				eq(tombstones.userId, userId),
				eq(tombstones.recordType, "track"),
			),
		)
		.unionAll(
			executor
				.select({ id: uploads.id })
				.from(uploads)
				.where(
					and(
						eq(uploads.userId, userId),
						eq(uploads.status, "failed"),
						not(uploads.isRecovered),
					),
				),
		);
	return {
		references: new Set([
			...owners.map(({ id }) => id),
			...parts.map(({ key }) => key),
		]),
		discardedIds: new Set(discardedRecords.map(({ id }) => id)),
	};
}
