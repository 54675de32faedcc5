import { Module } from "@nestjs/common";
import { UploadController } from "./upload.controller";
import { UploadService } from "./upload.service";
import { UploadContentService } from "./upload-content.service";
import { UploadStateService } from "./upload-state.service";

@Module({
	controllers: [UploadController],
	providers: [UploadContentService, UploadService, UploadStateService],
})
export class UploadModule {}
