import type { TrackDetail, TrackEdit } from "@cratewell/models/track";
import type { TrackBatchEdit } from "@cratewell/models/track-batch";
import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { QuotaService } from "../quota/quota.service";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";
import { getTrackDetail } from "./track-detail";
import { editTracks } from "./track-edit";

@Injectable()
export class TrackService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly quotaService: QuotaService,
	) {}

	getTrack(userId: string, trackId: string): Promise<TrackDetail> {
		return getTrackDetail(this.database.orm, userId, trackId);
	}

	editTrack(
		userId: string,
		trackId: string,
		edit: TrackEdit,
	): Promise<TrackDetail> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			await this.applyEdit(locked, [trackId], edit);
			return getTrackDetail(locked.transaction, userId, trackId);
		});
	}

	editTracks(
		userId: string,
		{ trackIds, edit }: TrackBatchEdit,
	): Promise<void> {
		return this.accountLockService.writeRevision(userId, (locked) =>
			this.applyEdit(locked, trackIds, edit),
		);
	}

	/** Throws QuotaExceededException if the edit sets a cover that does not fit. */
	private async applyEdit(
		locked: LockedAccount,
		trackIds: readonly string[],
		edit: TrackEdit,
	): Promise<void> {
		const addedBytes = await editTracks(locked, trackIds, edit);
		if (addedBytes > 0)
			await this.quotaService.assertQuotaAvailable(locked, 0);
	}
}
