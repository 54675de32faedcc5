import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createBigintColumn, createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

export const signInCodes = pgTable("sign_in_codes", {
	email: text().primaryKey(),
	codeHash: text().notNull(),
	attemptCount: integer().notNull(),
	expiresAt: createTimestampColumn().notNull(),
});

export const sessions = pgTable(
	"sessions",
	{
		id: uuid().primaryKey().defaultRandom(),
		userId: createOwnerColumn(),
		tokenHash: text().notNull().unique(),
		deviceId: text().notNull(),
		deviceName: text().notNull(),
		createdAt: createTimestampColumn().notNull().defaultNow(),
		lastActiveAt: createTimestampColumn().notNull().defaultNow(),
	},
	(table) => [index("sessions_user_index").on(table.userId)],
);

/** The only trace of a deleted account. It tells a deletion from a revoked session or a restored backup. */
export const deletedAccountTokens = pgTable("deleted_account_tokens", {
	tokenHash: text().primaryKey(),
});

/** The columns that rate-limiter-flexible's PostgreSQL store expects, in its order. */
export const rateLimits = pgTable("rate_limits", {
	key: text().primaryKey(),
	points: integer().notNull().default(0),
	expire: createBigintColumn(),
});
