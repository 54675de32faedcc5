import { sql } from "drizzle-orm";
import { formatIsoTime } from "../database/sql-expressions";

// Columns are written out, because Drizzle drops the table names that a correlated subquery needs.

/** The FROM and WHERE clauses for the entries of the enclosing query's `playlists` row. */
export const FROM_VISIBLE_ENTRIES = sql`
	FROM playlist_entries AS entry
	WHERE entry.playlist_id = playlists.id AND entry.position IS NOT NULL AND NOT entry.is_hidden`;

/** The enclosing query's `playlists` row as the JSON text of a Playlist, in the order of `comparePlaylistEntries`. */
export const PLAYLIST_JSON = sql<string>`(
	SELECT json_build_object(
		'id', playlists.id,
		'userId', playlists.user_id,
		'name', playlists.name,
		'entries', coalesce(array_to_json(array_agg(ordered_entry)), '[]'),
		'trackIds', coalesce(array_agg(ordered_entry."trackId"), '{}'),
		'createdAt', ${formatIsoTime(sql`playlists.created_at`)},
		'updatedAt', ${formatIsoTime(sql`playlists.updated_at`)}
	)::text
	FROM (
		SELECT entry.id, entry.track_id AS "trackId", entry.position
		${FROM_VISIBLE_ENTRIES}
		ORDER BY entry.position COLLATE "C", entry.id
	) AS ordered_entry
)`;
