import { Global, Module } from "@nestjs/common";
import { SETTINGS, type Settings } from "../settings/settings";
import { DiskStorage } from "./disk-storage";
import { Storage } from "./storage";

@Global()
@Module({
	providers: [
		{
			provide: Storage,
			inject: [SETTINGS],
			useFactory: (settings: Settings) =>
				new DiskStorage(settings.STORAGE_DIR),
		},
	],
	exports: [Storage],
})
export class StorageModule {}
