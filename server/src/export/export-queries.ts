import type { Playlist } from "@cratewell/models/playlist";
import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../database/database";
import { playlists } from "../database/schema/playlists";
import { type TrackRow, tracks } from "../database/schema/tracks";
import { PLAYLIST_JSON } from "../playlist/playlist-json";
import { matchesLiveTracks } from "../track/track-detail";

// These read in short queries, so that a download of hours holds no database connection.

const TRACKS_PER_QUERY = 200;

/** Keeps the order of `trackIds`, and skips tracks that were deleted meanwhile. */
export async function* iterateTracks(
	executor: QueryExecutor,
	userId: string,
	trackIds: readonly string[],
): AsyncGenerator<TrackRow> {
	for (let start = 0; start < trackIds.length; start += TRACKS_PER_QUERY) {
		const batchIds = trackIds.slice(start, start + TRACKS_PER_QUERY);
		const rows = await executor
			.select()
			.from(tracks)
			.where(matchesLiveTracks(userId, batchIds));
		yield* rows.sort(
			(first, second) =>
				batchIds.indexOf(first.id) - batchIds.indexOf(second.id),
		);
	}
}

export async function* iteratePlaylists(
	executor: QueryExecutor,
	userId: string,
): AsyncGenerator<Playlist> {
	const rows = await executor
		.select({ id: playlists.id })
		.from(playlists)
		.where(eq(playlists.userId, userId))
		.orderBy(playlists.createdAt, playlists.id);
	for (const { id } of rows) {
		const [row] = await executor
			.select({ json: PLAYLIST_JSON })
			.from(playlists)
			.where(eq(playlists.id, id));
		if (row) yield JSON.parse(row.json);
	}
}
