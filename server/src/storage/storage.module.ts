import { Global, Module, type OnModuleInit } from "@nestjs/common";
import { JobService } from "../jobs/job.service";
import { SETTINGS } from "../settings/settings";
import { deletePrefixJob } from "./delete-prefix.job";
import { openStorage } from "./open-storage";
import { OrphanSweepService } from "./orphan-sweep.service";
import { Storage } from "./storage";
import { TemporaryDirectorySweepService } from "./temporary-directory-sweep.service";

@Global()
@Module({
	providers: [
		OrphanSweepService,
		TemporaryDirectorySweepService,
		{
			provide: Storage,
			inject: [SETTINGS],
			useFactory: openStorage,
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
