import type { ArtworkEditResult } from "@cratewell/models/track";
import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { AccountStatusService } from "../signed-url/account-status.service";
import { TrackService } from "../track/track.service";
import { assertLiveTrack } from "../track/track-detail";
import { ArtworkService } from "./artwork.service";
import { hashImage } from "./hash-image";

@Injectable()
export class TrackArtworkService {
	constructor(
		private readonly accountStatusService: AccountStatusService,
		private readonly artworkService: ArtworkService,
		private readonly database: Database,
		private readonly trackService: TrackService,
	) {}

	async replaceArtwork(
		userId: string,
		trackId: string,
		image: Buffer,
		editedAt: string,
	): Promise<ArtworkEditResult> {
		await this.accountStatusService.assertAccountActive(userId);
		await assertLiveTrack(this.database.orm, userId, trackId);
		const artworkKey = await this.artworkService.findOrCreateArtwork(
			userId,
			{ contentHash: hashImage(image), readImage: async () => image },
		);
		const track = await this.trackService.editTrack(userId, trackId, {
			artworkKey,
			editedAt,
		});
		return { ...track, isArtworkApplied: track.artworkKey === artworkKey };
	}
}
