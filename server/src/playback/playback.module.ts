import { Module } from "@nestjs/common";
import { PlayService } from "./play.service";
import { PlaybackController } from "./playback.controller";
import { PlaybackStateService } from "./playback-state.service";

@Module({
	controllers: [PlaybackController],
	providers: [PlaybackStateService, PlayService],
})
export class PlaybackModule {}
