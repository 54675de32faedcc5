import { Module } from "@nestjs/common";
import { ParserModule } from "../parser/parser.module";
import { TrackModule } from "../track/track.module";
import { ArtworkController } from "./artwork.controller";
import { ArtworkService } from "./artwork.service";
import { ArtworkCleanupService } from "./artwork-cleanup.service";
import { ArtworkGrantService } from "./artwork-grant.service";
import { ArtworkImageService } from "./artwork-image.service";
import { DeferredArtworkService } from "./deferred-artwork.service";
import { TrackArtworkController } from "./track-artwork.controller";
import { TrackArtworkService } from "./track-artwork.service";

@Module({
	imports: [ParserModule, TrackModule],
	controllers: [ArtworkController, TrackArtworkController],
	providers: [
		ArtworkCleanupService,
		ArtworkGrantService,
		ArtworkImageService,
		ArtworkService,
		DeferredArtworkService,
		TrackArtworkService,
	],
	exports: [ArtworkService],
})
export class ArtworkModule {}
