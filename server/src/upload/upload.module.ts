import { Module } from "@nestjs/common";
import { UploadController } from "./upload.controller";
import { UploadService } from "./upload.service";
import { UploadCleanupService } from "./upload-cleanup.service";
import { UploadContentService } from "./upload-content.service";
import { UploadPartService } from "./upload-part.service";
import { UploadStateService } from "./upload-state.service";

@Module({
	controllers: [UploadController],
	providers: [
		UploadCleanupService,
		UploadContentService,
		UploadPartService,
		UploadService,
		UploadStateService,
	],
	exports: [UploadStateService],
})
export class UploadModule {}
