import { clampTimestamp } from "@cratewell/models/last-write-wins";
import type { PlayEvent } from "@cratewell/models/play";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { plays } from "../database/schema/playback";
import { tracks } from "../database/schema/tracks";
import { assertLiveTrack, matchesLiveTracks } from "../track/track-detail";
import { AccountLockService } from "../user/account-lock.service";

@Injectable()
export class PlayService {
	constructor(private readonly accountLockService: AccountLockService) {}

	recordPlay(
		userId: string,
		trackId: string,
		{ playId, playedAt }: PlayEvent,
	): Promise<void> {
		return this.accountLockService.writeRevision(
			userId,
			async ({ transaction, account }) => {
				await assertLiveTrack(transaction, userId, trackId);
				const { rowCount } = await transaction
					.insert(plays)
					.values({ userId, id: playId })
					.onConflictDoNothing();
				if (rowCount === 0) return;
				await transaction
					.update(tracks)
					.set({
						playCount: sql`${tracks.playCount} + 1`,
						lastPlayedAt: sql`greatest(${tracks.lastPlayedAt}, ${clampTimestamp(playedAt)})`,
						revision: account.revision,
					})
					.where(matchesLiveTracks(userId, [trackId]));
			},
		);
	}
}
