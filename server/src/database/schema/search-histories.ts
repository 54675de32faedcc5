import type { SearchHistory } from "@cratewell/models/search-history";
import { jsonb, pgTable } from "drizzle-orm/pg-core";
import { createOwnerColumn } from "./users";

export const searchHistories = pgTable("search_histories", {
	userId: createOwnerColumn().primaryKey(),
	history: jsonb().$type<SearchHistory>().notNull(),
});
