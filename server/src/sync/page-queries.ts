import type { TrackLayout } from "@cratewell/models/sync";
import { and, eq, isNull, min, sql } from "drizzle-orm";
import type { QueryExecutor } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { playlists } from "../database/schema/playlists";
import { tombstones } from "../database/schema/sync";
import { tracks } from "../database/schema/tracks";
import { TRACK_GROUP_JSON, TRACK_GROUP_KEY, TRACK_JSON } from "./track-json";

/** Rows of each table in one page. */
export const PAGE_SIZE = 5_000;

/** Its placeholders are `userId` and the fields of a Position. */
function matchesRowsAfter(
	table: typeof tracks | typeof playlists | typeof tombstones,
) {
	return and(
		eq(table.userId, sql.placeholder("userId")),
		sql`(${table.revision}, ${table.id}) > (${sql.placeholder("revision")}, ${sql.placeholder("id")})`,
	);
}

const isUnsentTrack = and(matchesRowsAfter(tracks), isNull(tracks.deletedAt));

/** Named like its table, so that the expressions of `track-json.ts` apply to it. */
function selectTrackPage(executor: QueryExecutor) {
	return executor
		.select()
		.from(tracks)
		.where(isUnsentTrack)
		.orderBy(tracks.revision, tracks.id)
		.limit(PAGE_SIZE)
		.as("tracks");
}

/** PostgreSQL builds the JSON, because Drizzle's mapping of every field is too slow for a first sync. */
export const TRACK_QUERY_GETTERS = {
	objects: definePreparedQuery((executor) =>
		executor
			.select({ json: TRACK_JSON, artworkKey: tracks.artworkKey })
			.from(selectTrackPage(executor))
			.prepare("read_track_objects"),
	),
	groups: definePreparedQuery((executor) =>
		executor
			.select({ json: TRACK_GROUP_JSON, artworkKey: tracks.artworkKey })
			.from(selectTrackPage(executor))
			.groupBy(TRACK_GROUP_KEY)
			.orderBy(min(tracks.revision))
			.prepare("read_track_groups"),
	),
} satisfies Record<TrackLayout, unknown>;

/** Selects the last track of a full page, and the first of the next page. */
export const getTrackBoundaryQuery = definePreparedQuery((executor) =>
	executor
		.select({ revision: tracks.revision, id: tracks.id })
		.from(tracks)
		.where(isUnsentTrack)
		.orderBy(tracks.revision, tracks.id)
		.offset(PAGE_SIZE - 1)
		.limit(2)
		.prepare("read_track_boundary"),
);

export const getPlaylistIdsQuery = definePreparedQuery((executor) =>
	executor
		.select({
			id: playlists.id,
			revision: playlists.revision,
			entryCount: playlists.entryCount,
		})
		.from(playlists)
		.where(matchesRowsAfter(playlists))
		.orderBy(playlists.revision, playlists.id)
		.limit(PAGE_SIZE + 1)
		.prepare("read_playlist_ids"),
);

export const getTombstonesQuery = definePreparedQuery((executor) =>
	executor
		.select()
		.from(tombstones)
		.where(matchesRowsAfter(tombstones))
		.orderBy(tombstones.revision, tombstones.id)
		.limit(PAGE_SIZE + 1)
		.prepare("read_tombstones"),
);
