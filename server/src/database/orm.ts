import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

function wrapClient(client: Pool | PoolClient): NodePgDatabase {
	return drizzle({ client, casing: "snake_case" });
}

/**
 * Drizzle never releases a pooled connection whose BEGIN failed, so a few PostgreSQL
 * restarts would exhaust the pool. Here transactions run on a connection that we release.
 */
export function createOrm(pool: Pool): NodePgDatabase {
	const ormsByClient = new WeakMap<PoolClient, NodePgDatabase>();
	const orm = wrapClient(pool);
	orm.transaction = async (work, config) => {
		const client = await pool.connect();
		const clientOrm = ormsByClient.get(client) ?? wrapClient(client);
		ormsByClient.set(client, clientOrm);
		return clientOrm
			.transaction(work, config)
			.finally(() => client.release());
	};
	return orm;
}
