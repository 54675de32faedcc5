import type { Track, TrackDetail } from "@cratewell/models/track";
import {
	and,
	eq,
	getTableColumns,
	isNull,
	type SQL,
	type SQLWrapper,
	sql,
} from "drizzle-orm";
import type { QueryExecutor } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { tracks } from "../database/schema/tracks";
import { formatIsoTime, matchesAnyId } from "../database/sql-expressions";
import { RecordNotFoundException } from "../exceptions/api.exception";

const {
	revision: _revision,
	fieldStamps: _fieldStamps,
	deletedAt: _deletedAt,
	retentionRestartedAt: _retentionRestartedAt,
	seekTable: _seekTable,
	lyrics,
	lyricTimings,
	chapters,
	...publicColumns
} = getTableColumns(tracks);

/** The SQL expression for each field of Track. */
export const TRACK_FIELDS = {
	...publicColumns,
	hasLyrics: sql<boolean>`${lyrics} IS NOT NULL`,
	hasChapters: sql<boolean>`${chapters} IS NOT NULL`,
	status: sql<"ready">`'ready'::text`,
	lastPlayedAt: sql<string | null>`${formatIsoTime(tracks.lastPlayedAt)}`,
	addedAt: formatIsoTime(tracks.addedAt),
} satisfies Record<keyof Track, SQLWrapper>;

/** The SQL expression for each field of TrackDetail. */
const TRACK_DETAIL_FIELDS = {
	...TRACK_FIELDS,
	lyrics,
	lyricTimings,
	chapters,
};

/** Matches those of `trackIds` that belong to the account and are not deleted. */
export function matchesLiveTracks(
	userId: string,
	trackIds: readonly string[],
): SQL | undefined {
	return and(
		matchesAnyId(tracks.id, trackIds),
		eq(tracks.userId, userId),
		isNull(tracks.deletedAt),
	);
}

/** Matches the track of the placeholders `trackId` and `userId`, unless it is deleted. */
export const isRequestedTrack = and(
	eq(tracks.id, sql.placeholder("trackId")),
	eq(tracks.userId, sql.placeholder("userId")),
	isNull(tracks.deletedAt),
);

const getDetailQuery = definePreparedQuery((executor) =>
	executor
		.select(TRACK_DETAIL_FIELDS)
		.from(tracks)
		.where(isRequestedTrack)
		.prepare("find_track_detail"),
);

export async function getTrackDetail(
	executor: QueryExecutor,
	userId: string,
	trackId: string,
): Promise<TrackDetail> {
	const [track] = await getDetailQuery(executor).execute({ userId, trackId });
	if (!track) throw new RecordNotFoundException("Track");
	return track;
}

export async function findLiveTrackIds(
	executor: QueryExecutor,
	userId: string,
	trackIds: readonly string[],
): Promise<Set<string>> {
	const rows = await executor
		.select({ id: tracks.id })
		.from(tracks)
		.where(matchesLiveTracks(userId, trackIds));
	return new Set(rows.map((row) => row.id));
}

export async function assertLiveTrack(
	executor: QueryExecutor,
	userId: string,
	trackId: string,
): Promise<void> {
	const liveTrackIds = await findLiveTrackIds(executor, userId, [trackId]);
	if (liveTrackIds.size === 0) throw new RecordNotFoundException("Track");
}
