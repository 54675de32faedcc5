import { Module } from "@nestjs/common";
import { AudioCopyService } from "./audio-copy.service";
import { TranscodeService } from "./transcode.service";

@Module({
	providers: [AudioCopyService, TranscodeService],
	exports: [AudioCopyService, TranscodeService],
})
export class TranscodeModule {}
