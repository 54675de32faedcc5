import {
	index,
	pgTable,
	primaryKey,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

export type RecordType = "track" | "playlist";

/** Kept for the life of the account, so that no late edit brings a deleted record back. */
export const tombstones = pgTable(
	"tombstones",
	{
		id: uuid().notNull(),
		userId: createOwnerColumn(),
		recordType: text().$type<RecordType>().notNull(),
		revision: createBigintColumn().notNull(),
		/** Of a track's file, so that no automatic upload adds it again. Null for a playlist. */
		contentHash: text(),
	},
	(table) => [
		primaryKey({ columns: [table.id, table.userId, table.recordType] }),
		index("tombstones_hash_index").on(table.contentHash, table.userId),
		index("tombstones_revision_index").on(
			table.userId,
			table.revision,
			table.id,
		),
	],
);

/**
 * A random id for each revision that a cursor was issued at. A restored backup reuses
 * revision numbers, but has no checkpoint from after the backup.
 */
export const syncCheckpoints = pgTable(
	"sync_checkpoints",
	{
		id: uuid().primaryKey().defaultRandom(),
		userId: createOwnerColumn(),
		revision: createBigintColumn().notNull(),
		createdAt: createTimestampColumn().notNull().defaultNow(),
	},
	(table) => [
		uniqueIndex("sync_checkpoints_revision_index").on(
			table.userId,
			table.revision,
		),
	],
);

/** The stamp that an edit from the future was given when it first arrived. */
export const clampedEdits = pgTable(
	"clamped_edits",
	{
		userId: createOwnerColumn(),
		/** SHA-256 of the edit and the ids of its records. */
		editHash: text().notNull(),
		/** Epoch milliseconds. */
		stamp: createBigintColumn().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.editHash] })],
);
