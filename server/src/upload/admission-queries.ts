import type { TrackStatus } from "@cratewell/models/track";
import { and, eq, isNull, sql } from "drizzle-orm";
import {
	createPlaceholders,
	definePreparedQuery,
} from "../database/prepared-query";
import { tracks } from "../database/schema/tracks";
import { uploads } from "../database/schema/uploads";
import { isReservation } from "../quota/quota.service";

/** Selects the account's unfinished uploads and ready tracks that have `contentHash`. */
export const getSameContentQuery = definePreparedQuery((executor) =>
	executor
		.select({
			id: uploads.id,
			status: uploads.status,
			sizeBytes: uploads.sizeBytes,
			offset: uploads.receivedBytes,
		})
		.from(uploads)
		.where(
			and(
				eq(uploads.userId, sql.placeholder("userId")),
				eq(uploads.contentHash, sql.placeholder("contentHash")),
				isReservation,
			),
		)
		.unionAll(
			executor
				.select({
					id: tracks.id,
					status: sql<TrackStatus>`'ready'`,
					sizeBytes: tracks.sizeBytes,
					offset: tracks.sizeBytes,
				})
				.from(tracks)
				.where(
					and(
						eq(tracks.userId, sql.placeholder("userId")),
						eq(tracks.contentHash, sql.placeholder("contentHash")),
						isNull(tracks.deletedAt),
					),
				)
				// Only `tracks_hash_index` has this order. Before the first ANALYZE, the planner
				// would otherwise read all of the account's tracks for each upload.
				.orderBy(tracks.deletedAt),
		)
		.prepare("find_same_content"),
);

export const getInsertQuery = definePreparedQuery((executor) =>
	executor
		.insert(uploads)
		.values(
			createPlaceholders([
				"id",
				"userId",
				"fileName",
				"folder",
				"sizeBytes",
				"contentHash",
			]),
		)
		.prepare("insert_upload"),
);
