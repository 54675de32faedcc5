import { type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "./database";

/**
 * For frequent queries: Drizzle builds the statement once, and PostgreSQL plans it once per connection.
 * Drizzle's `prepare` binds a query to its executor's session, so each session gets its own.
 */
export function definePreparedQuery<Query>(
	prepareQuery: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
	const queriesBySession = new WeakMap<object, Query>();
	return (executor) => {
		const { session } = executor._;
		const query = queriesBySession.get(session) ?? prepareQuery(executor);
		queriesBySession.set(session, query);
		return query;
	};
}

/** Insert values named after their columns. They bypass Drizzle's encoders, which mishandle null. */
export function createPlaceholders<Name extends string>(
	names: readonly Name[],
) {
	return Object.fromEntries(
		names.map((name) => [name, sql`${sql.placeholder(name)}`]),
	) as Record<Name, SQL>;
}
