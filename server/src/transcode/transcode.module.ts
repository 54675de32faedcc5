import { Module } from "@nestjs/common";
import { AudioCopyService } from "./audio-copy.service";
import { SmallCopyService } from "./small-copy.service";
import { TranscodeService } from "./transcode.service";

@Module({
	providers: [AudioCopyService, SmallCopyService, TranscodeService],
	exports: [AudioCopyService, TranscodeService],
})
export class TranscodeModule {}
