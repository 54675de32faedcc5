import type { TrackDetail, TrackEdit } from "@cratewell/models/track";
import type { TrackBatchEdit } from "@cratewell/models/track-batch";
import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { AccountLockService } from "../user/account-lock.service";
import { getTrackDetail } from "./track-detail";
import { editTracks } from "./track-edit";

@Injectable()
export class TrackService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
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
			await editTracks(locked, [trackId], edit);
			return getTrackDetail(locked.transaction, userId, trackId);
		});
	}

	editTracks(
		userId: string,
		{ trackIds, edit }: TrackBatchEdit,
	): Promise<void> {
		return this.accountLockService.writeRevision(userId, (locked) =>
			editTracks(locked, trackIds, edit),
		);
	}
}
