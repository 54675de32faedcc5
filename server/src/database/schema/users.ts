import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";

export const users = pgTable("users", {
	id: uuid().primaryKey().defaultRandom(),
	email: text().notNull().unique(),
	usedBytes: createBigintColumn().notNull().default(0),
	trackCount: integer().notNull().default(0),
	/** Incremented under this row's lock by each transaction that sync must report. */
	revision: createBigintColumn().notNull().default(0),
	ownershipAcceptedAt: createTimestampColumn(),
	suspendedAt: createTimestampColumn(),
	createdAt: createTimestampColumn().notNull().defaultNow(),
});
export type UserRow = typeof users.$inferSelect;

export function createOwnerColumn() {
	return uuid()
		.notNull()
		.references(() => users.id, { onDelete: "cascade" });
}
