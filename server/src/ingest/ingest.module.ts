import { Module } from "@nestjs/common";
import { ArtworkModule } from "../artwork/artwork.module";
import { ParserModule } from "../parser/parser.module";
import { TranscodeModule } from "../transcode/transcode.module";
import { UploadStateService } from "../upload/upload-state.service";
import { IngestService } from "./ingest.service";
import { TrackCreationService } from "./track-creation.service";

@Module({
	imports: [ArtworkModule, ParserModule, TranscodeModule],
	providers: [IngestService, TrackCreationService, UploadStateService],
})
export class IngestModule {}
