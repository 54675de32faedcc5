import type { MixKind } from "@cratewell/models/mix";
import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

export const mixes = pgTable(
	"mixes",
	{
		id: uuid().notNull().defaultRandom(),
		userId: createOwnerColumn(),
		kind: text().$type<MixKind>().notNull(),
		trackIds: uuid().array().notNull(),
		/** SHA-256 of `describeMixSource` when the mix was generated. */
		sourceHash: text().notNull(),
		/** The account's revision when `sourceHash` was last compared with the library. */
		checkedRevision: createBigintColumn().notNull(),
		generatedAt: createTimestampColumn().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
export type MixRow = typeof mixes.$inferSelect;
