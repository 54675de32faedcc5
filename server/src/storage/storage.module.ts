import { Global, Module, type OnModuleInit } from "@nestjs/common";
import { JobService } from "../jobs/job.service";
import { SETTINGS, type Settings } from "../settings/settings";
import { deletePrefixJob } from "./delete-prefix.job";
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
export class StorageModule implements OnModuleInit {
	constructor(
		private readonly jobService: JobService,
		private readonly storage: Storage,
	) {}

	onModuleInit(): void {
		this.jobService.registerHandler(deletePrefixJob, ({ prefix }) =>
			this.storage.deletePrefix(prefix),
		);
	}
}
