import { cp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { createServerEnvironment } from "@cratewell/test/support/server-environment";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { afterAll, expect, it } from "vitest";
import { parseSettings, SERVER_DIRECTORY } from "../settings/settings";
import { Database } from "./database";
import { tracks } from "./schema/tracks";

const environment = await createServerEnvironment();
const database = new Database(parseSettings(environment.variables));

afterAll(async () => {
	await database.pool.end();
	await environment.dispose();
});

async function applyFirstMigration() {
	const migrationsFolder = join(environment.storageDirectory, "migrations");
	await cp(join(SERVER_DIRECTORY, "migrations"), migrationsFolder, {
		recursive: true,
	});
	const journalPath = join(migrationsFolder, "meta/_journal.json");
	const { entries } = JSON.parse(await readFile(journalPath, "utf8"));
	await writeFile(
		journalPath,
		JSON.stringify({ entries: entries.slice(0, 1) }),
	);
	await migrate(database.orm, { migrationsFolder });
}

it("migrates a database of the first version without losing its tracks", async () => {
	await applyFirstMigration();
	const [user] = await environment.runQuery(
		"INSERT INTO users (email) VALUES ('name@example.com') RETURNING id",
	);
	const [id] = await seedTracks(environment, user.id, 1);
	await database.applyMigrations();
	expect(await database.orm.select().from(tracks)).toMatchObject([
		{ id, deletedAt: null },
	]);
});
