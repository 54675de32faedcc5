import {
	boolean,
	integer,
	pgTable,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { createBigintColumn } from "../columns";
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
	},
	(table) => [
		uniqueIndex("artworks_hash_index").on(table.userId, table.contentHash),
	],
);
