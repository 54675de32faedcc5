import { Module } from "@nestjs/common";
import { TranscodeModule } from "../transcode/transcode.module";
import { StreamController } from "./stream.controller";
import { StreamService } from "./stream.service";

@Module({
	imports: [TranscodeModule],
	controllers: [StreamController],
	providers: [StreamService],
})
export class StreamModule {}
