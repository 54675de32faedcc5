import { Global, Module } from "@nestjs/common";
import { describeError } from "../exceptions/error-code";
import { SETTINGS, type Settings, SettingsError } from "../settings/settings";
import { Database } from "./database";
import { NotificationService } from "./notification.service";

async function connectDatabase(settings: Settings): Promise<Database> {
	const database = new Database(settings);
	try {
		await database.pool.query("SELECT 1");
	} catch (error) {
		throw new SettingsError(
			`Can't connect to PostgreSQL (${describeError(error)}). Start it, or correct DATABASE_URL.`,
		);
	}
	await database.applyMigrations();
	return database;
}

@Global()
@Module({
	providers: [
		{ provide: Database, inject: [SETTINGS], useFactory: connectDatabase },
		NotificationService,
	],
	exports: [Database, NotificationService],
})
export class DatabaseModule {}
