import { Global, Module } from "@nestjs/common";
import { SETTINGS, type Settings } from "../settings/settings";
import { Database } from "./database";
import { NotificationService } from "./notification.service";

async function connectDatabase(settings: Settings): Promise<Database> {
	const database = new Database(settings.DATABASE_URL);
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
