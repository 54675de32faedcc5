import { runQuery } from "./postgres";

export type RunStep = <Result>(
	name: string,
	action: () => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a runner that performs each named step once and replays its result afterwards.
 * The journal lives in the seeded database, so dropping that database resets both.
 */
export async function openSeedJournal(databaseUrl: string): Promise<RunStep> {
	await runQuery(
		databaseUrl,
		"CREATE TABLE IF NOT EXISTS dev_seed_steps (name text PRIMARY KEY, result jsonb)",
	);
	const rows = await runQuery(
		databaseUrl,
		"SELECT name, result FROM dev_seed_steps",
	);
	const results = new Map(rows.map((row) => [row.name, row.result]));

	return async <Result>(name: string, action: () => Promise<Result>) => {
		if (results.has(name)) return results.get(name) as Result;
		const result = await action();
		await runQuery(
			databaseUrl,
			"INSERT INTO dev_seed_steps VALUES ($1, $2)",
			[name, JSON.stringify(result)],
		);
		return result;
	};
}
