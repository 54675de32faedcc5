import { join } from "node:path";
import { Logger, type OnApplicationShutdown } from "@nestjs/common";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";
import { SERVER_DIRECTORY } from "../settings/settings";

const MIGRATION_LOCK_ID = 1;

export type Transaction = Parameters<
	Parameters<NodePgDatabase["transaction"]>[0]
>[0];
export type QueryExecutor = NodePgDatabase | Transaction;

export class Database implements OnApplicationShutdown {
	readonly pool: Pool;
	readonly orm: NodePgDatabase;
	private readonly logger = new Logger(Database.name);

	constructor(databaseUrl: string) {
		this.pool = new Pool({
			connectionString: databaseUrl,
			connectionTimeoutMillis: 10_000,
		});
		// Without these listeners, a dropped connection is an uncaught exception.
		const logConnectionError = (error: Error) =>
			this.logger.warn("PostgreSQL connection failed", error);
		this.pool.on("error", logConnectionError);
		this.pool.on("connect", (client) =>
			client.on("error", logConnectionError),
		);
		this.orm = drizzle({ client: this.pool, casing: "snake_case" });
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
		} finally {
			// Closing the connection releases the advisory lock.
			client.release(true);
		}
	}

	async onApplicationShutdown(): Promise<void> {
		await this.pool.end();
	}
}
