import { Module } from "@nestjs/common";
import { CheckpointService } from "./checkpoint.service";
import { LongPollService } from "./long-poll.service";
import { SyncController } from "./sync.controller";
import { SyncService } from "./sync.service";

@Module({
	controllers: [SyncController],
	providers: [CheckpointService, LongPollService, SyncService],
})
export class SyncModule {}
