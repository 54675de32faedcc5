import { Module } from "@nestjs/common";
import { ArtworkModule } from "../artwork/artwork.module";
import { ParserModule } from "../parser/parser.module";
import { TranscodeModule } from "../transcode/transcode.module";
import { UploadModule } from "../upload/upload.module";
import { IngestService } from "./ingest.service";
import { TrackCreationService } from "./track-creation.service";

@Module({
	imports: [ArtworkModule, ParserModule, TranscodeModule, UploadModule],
	providers: [IngestService, TrackCreationService],
})
export class IngestModule {}
