import { Module, type OnModuleInit } from "@nestjs/common";
import { Database } from "../database/database";
import { JobService } from "../jobs/job.service";
import { CheckpointService } from "./checkpoint.service";
import { deleteOldClampedEdits } from "./edit-stamps";
import { LongPollService } from "./long-poll.service";
import { SyncController } from "./sync.controller";
import { SyncService } from "./sync.service";

@Module({
	controllers: [SyncController],
	providers: [CheckpointService, LongPollService, SyncService],
})
export class SyncModule implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"delete_old_clamped_edits",
			"43 3 * * *",
			() => deleteOldClampedEdits(this.database.orm),
		);
	}
}
