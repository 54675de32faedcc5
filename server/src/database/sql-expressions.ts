import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** Binds `ids` as one parameter. Drizzle's `inArray` binds one each, and a query takes 65,535 at most. */
export function matchesAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
	return sql`${column} = ANY(${sql.param(ids)}::uuid[])`;
}

/** Formats a timestamp as `Date.prototype.toISOString` does. */
export function formatIsoTime(timestamp: SQLWrapper): SQL<string> {
	return sql`to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
