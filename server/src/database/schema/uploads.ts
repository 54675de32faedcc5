import type { ErrorBody } from "@cratewell/models/errors";
import type { TrackStatus } from "@cratewell/models/track";
import { sql } from "drizzle-orm";
import {
	boolean,
	index,
	jsonb,
	pgTable,
	primaryKey,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

/** A row reserves `sizeBytes` of quota while its status is `uploading` or `processing`. */
export const uploads = pgTable(
	"uploads",
	{
		/** Becomes the track's id. */
		id: uuid().primaryKey().defaultRandom(),
		userId: createOwnerColumn(),
		fileName: text().notNull(),
		folder: text(),
		sizeBytes: createBigintColumn().notNull(),
		contentHash: text().notNull(),
		receivedBytes: createBigintColumn().notNull().default(0),
		status: text().$type<TrackStatus>().notNull().default("uploading"),
		error: jsonb().$type<ErrorBody>(),
		/** True if the operator's `recover` found the file. It may be the only copy, so a failure keeps it. */
		isRecovered: boolean().notNull().default(false),
		lastActiveAt: createTimestampColumn().notNull().defaultNow(),
	},
	(table) => [
		index("uploads_hash_index").on(table.userId, table.contentHash),
		index("uploads_reservation_index")
			.on(table.userId)
			.where(sql`${table.status} IN ('uploading', 'processing')`),
	],
);
export type UploadRow = typeof uploads.$inferSelect;

/** Durable pieces of an unfinished upload. In `endOffset` order they cover its `receivedBytes`, and may overlap. */
export const uploadParts = pgTable(
	"upload_parts",
	{
		uploadId: uuid()
			.notNull()
			.references(() => uploads.id, { onDelete: "cascade" }),
		startOffset: createBigintColumn().notNull(),
		/** Exclusive. */
		endOffset: createBigintColumn().notNull(),
		key: text().notNull(),
	},
	(table) => [primaryKey({ columns: [table.uploadId, table.endOffset] })],
);
export type UploadPartRow = typeof uploadParts.$inferSelect;
