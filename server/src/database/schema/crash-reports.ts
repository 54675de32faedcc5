import type { CrashReport } from "@cratewell/models/crash-report";
import { index, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns";
import { createOwnerColumn } from "./users";

export const crashReports = pgTable(
	"crash_reports",
	{
		id: uuid().primaryKey().defaultRandom(),
		userId: createOwnerColumn(),
		report: jsonb().$type<CrashReport>().notNull(),
		createdAt: createTimestampColumn().notNull().defaultNow(),
	},
	(table) => [index("crash_reports_user_index").on(table.userId)],
);
