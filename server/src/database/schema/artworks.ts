import {
	boolean,
	integer,
	pgTable,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

export const artworks = pgTable(
	"artworks",
	{
		key: uuid().primaryKey(),
		userId: createOwnerColumn(),
		contentHash: text().notNull(),
		sizeBytes: createBigintColumn().notNull(),
		/** True while `sizeBytes` is included in the account's `usedBytes`. */
		isCounted: boolean().notNull().default(false),
		blurhash: text().notNull(),
		colors: text().array().notNull(),
		width: integer().notNull(),
		height: integer().notNull(),
		/** Starts the grace period during which cleanup keeps a cover that no track refers to. */
		lastUsedAt: createTimestampColumn().notNull().defaultNow(),
	},
	(table) => [
		uniqueIndex("artworks_hash_index").on(table.userId, table.contentHash),
	],
);
