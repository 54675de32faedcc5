import { Module } from "@nestjs/common";
import { AudioCopyService } from "./audio-copy.service";

@Module({ providers: [AudioCopyService], exports: [AudioCopyService] })
export class TranscodeModule {}
