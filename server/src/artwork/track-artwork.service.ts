import type { ArtworkEditResult } from "@cratewell/models/track";
import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { QuotaService } from "../quota/quota.service";
import { assertLiveTrack, getTrackDetail } from "../track/track-detail";
import { editTracks } from "../track/track-edit";
import { AccountLockService } from "../user/account-lock.service";
import { UserService } from "../user/user.service";
import { ArtworkService } from "./artwork.service";

@Injectable()
export class TrackArtworkService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly artworkService: ArtworkService,
		private readonly database: Database,
		private readonly quotaService: QuotaService,
		private readonly userService: UserService,
	) {}

	async replaceArtwork(
		userId: string,
		trackId: string,
		image: Buffer,
		editedAt: string,
	): Promise<ArtworkEditResult> {
		await assertLiveTrack(this.database.orm, userId, trackId);
		const artworkKey = await this.artworkService.findOrCreateArtwork(
			userId,
			image,
		);
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const { transaction, account } = locked;
			await editTracks(locked, [trackId], { artworkKey, editedAt });
			const { usedBytes } = await this.userService.getUser(
				userId,
				transaction,
			);
			if (usedBytes > account.usedBytes)
				await this.quotaService.assertQuotaAvailable(locked, 0);
			const track = await getTrackDetail(transaction, userId, trackId);
			return {
				...track,
				isArtworkApplied: track.artworkKey === artworkKey,
			};
		});
	}
}
