import { addDefaultUser } from "@cratewell/server/settings/database-url";
import { Client, escapeIdentifier } from "pg";

export const DEV_DATABASE_URL = addDefaultUser(
	process.env.DATABASE_URL || "postgres://localhost:5432/cratewell_dev",
	process.env,
);

export const DEV_DATABASE_NAME = decodeURIComponent(
	new URL(DEV_DATABASE_URL).pathname.slice(1),
);

/** Returns the address of another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
	const url = new URL(DEV_DATABASE_URL);
	url.pathname = `/${databaseName}`;
	return url.href;
}

export async function runQuery(
	databaseUrl: string,
	statement: string,
	values?: unknown[],
) {
	const client = new Client({
		connectionString: databaseUrl,
		connectionTimeoutMillis: 10_000,
	});
	await client.connect();
	try {
		return (await client.query<Record<string, unknown>>(statement, values))
			.rows;
	} finally {
		await client.end();
	}
}

export async function createDatabase(databaseName: string): Promise<void> {
	await runQuery(
		getDatabaseUrl("postgres"),
		`CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
	);
}

export async function dropDatabase(databaseName: string): Promise<void> {
	await runQuery(
		getDatabaseUrl("postgres"),
		`DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`,
	);
}
