import { Module } from "@nestjs/common";
import { DeletedTrackController } from "./deleted-track.controller";
import { DeletedTrackService } from "./deleted-track.service";
import { TrackController } from "./track.controller";
import { TrackService } from "./track.service";
import { TrackDeletionService } from "./track-deletion.service";
import { TrackRestoreService } from "./track-restore.service";

@Module({
	controllers: [DeletedTrackController, TrackController],
	providers: [
		DeletedTrackService,
		TrackDeletionService,
		TrackRestoreService,
		TrackService,
	],
	exports: [DeletedTrackService, TrackDeletionService, TrackService],
})
export class TrackModule {}
