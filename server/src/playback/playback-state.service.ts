import { clampStamp } from "@cratewell/models/last-write-wins";
import {
	type PlaybackReport,
	type PlaybackState,
	removeDeletedTracks,
} from "@cratewell/models/playback";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, lte, ne } from "drizzle-orm";
import type { Session } from "../auth/session.service";
import { Database } from "../database/database";
import { playbackStates } from "../database/schema/playback";
import { ApiException } from "../exceptions/api.exception";
import { findDeletedIds } from "../sync/tombstones";
import { assertLiveTrack } from "../track/track-detail";

class QueueRequiredException extends ApiException {
	constructor() {
		super(
			"queue_required",
			"queueTrackIds is required: the server has no queue for this device",
		);
	}
}

@Injectable()
export class PlaybackStateService {
	constructor(private readonly database: Database) {}

	/** Ignores a report that is older than the device's stored state. */
	async saveState(
		{ userId, deviceId, deviceName }: Session,
		report: PlaybackReport,
	): Promise<void> {
		const { orm } = this.database;
		await assertLiveTrack(orm, userId, report.trackId);
		const updatedAt = new Date(clampStamp(report.updatedAt));
		const { playId = null, heardMs = null } = report;
		const values = { ...report, playId, heardMs, deviceName, updatedAt };
		const isReportCurrent = lte(playbackStates.updatedAt, updatedAt);
		const { queueTrackIds, originalOrder = null } = report;

		if (queueTrackIds) {
			const row = {
				...values,
				userId,
				deviceId,
				queueTrackIds,
				originalOrder,
			};
			await orm
				.insert(playbackStates)
				.values(row)
				.onConflictDoUpdate({
					target: [playbackStates.userId, playbackStates.deviceId],
					set: row,
					setWhere: isReportCurrent,
				});
			return;
		}
		const matchesDevice = and(
			eq(playbackStates.userId, userId),
			eq(playbackStates.deviceId, deviceId),
		);
		const { rowCount } = await orm
			.update(playbackStates)
			.set(values)
			.where(and(matchesDevice, isReportCurrent));
		if (
			rowCount === 0 &&
			(await orm.$count(playbackStates, matchesDevice)) === 0
		)
			throw new QueueRequiredException();
	}

	/** Returns nothing if the track of the newest state has been deleted. */
	async findOtherDeviceState({
		userId,
		deviceId,
	}: Session): Promise<PlaybackState | undefined> {
		const { orm } = this.database;
		const [row] = await orm
			.select()
			.from(playbackStates)
			.where(
				and(
					eq(playbackStates.userId, userId),
					ne(playbackStates.deviceId, deviceId),
				),
			)
			.orderBy(desc(playbackStates.updatedAt))
			.limit(1);
		if (!row) return undefined;
		const deletedTrackIds = await findDeletedIds(orm, userId, "track", [
			row.trackId,
			...row.queueTrackIds,
		]);
		if (deletedTrackIds.has(row.trackId)) return undefined;
		return removeDeletedTracks(
			{ ...row, updatedAt: row.updatedAt.toISOString() },
			deletedTrackIds,
		);
	}
}
