import type { PaidPlan } from "@cratewell/models/plan";
import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

export const subscriptions = pgTable(
	"subscriptions",
	{
		store: text().notNull(),
		/** The store's id for the purchase, which binds it to one account. */
		purchaseId: text().notNull(),
		userId: createOwnerColumn(),
		productId: text().notNull(),
		tier: text().$type<PaidPlan>().notNull(),
		expiresAt: createTimestampColumn().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.store, table.purchaseId] }),
		index("subscriptions_user_index").on(table.userId),
	],
);
