import { join } from "node:path";
import { Logger, type OnApplicationShutdown } from "@nestjs/common";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { Pool } from "pg";
import { SERVER_DIRECTORY, type Settings } from "../settings/settings";
import { createOrm } from "./orm";

const MIGRATION_LOCK_ID = 1;

export type Transaction = Parameters<
	Parameters<NodePgDatabase["transaction"]>[0]
>[0];
export type QueryExecutor = NodePgDatabase | Transaction;

export class Database implements OnApplicationShutdown {
	readonly pool: Pool;
	readonly orm: NodePgDatabase;
	private readonly logger = new Logger(Database.name);

	constructor(settings: Settings) {
		this.pool = new Pool({
			connectionString: settings.DATABASE_URL,
			max: settings.DATABASE_POOL_SIZE,
			connectionTimeoutMillis: 10_000,
			// Queries that a transaction starts together take one round trip, which shortens its locks.
			pipeline: true,
			keepAlive: true,
			keepAliveInitialDelayMillis: 10_000,
			// Frees the row locks of a server that vanished without closing its connections.
			idle_in_transaction_session_timeout: 60_000,
		});
		// Without these listeners, a dropped connection is an uncaught exception.
		const logConnectionError = (error: Error) =>
			this.logger.warn("PostgreSQL connection failed", error);
		this.pool.on("error", logConnectionError);
		this.pool.on("connect", (client) =>
			client.on("error", logConnectionError),
		);
		this.orm = createOrm(this.pool);
	}

	async applyMigrations(): Promise<void> {
		const client = await this.pool.connect();
		try {
			await client.query("SELECT pg_advisory_lock($1)", [
				MIGRATION_LOCK_ID,
			]);
			await migrate(drizzle({ client }), {
				migrationsFolder: join(SERVER_DIRECTORY, "migrations"),
			});
			await runMigrations({ pgPool: this.pool });
		} finally {
			// Closing the connection releases the advisory lock.
			client.release(true);
		}
	}

	async onApplicationShutdown(): Promise<void> {
		await this.pool.end();
	}
}
