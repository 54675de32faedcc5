import type { ServerEnvironment } from "./server-environment";

const SEED_STATEMENT = `
	WITH account AS (
		UPDATE users
		SET revision = revision + 1, track_count = track_count + $2, used_bytes = used_bytes + $2 * $3::bigint
		WHERE id = $1
		RETURNING id, revision
	), track AS (
		SELECT gen_random_uuid() AS id, number FROM generate_series(1, $2) AS number
	)
	INSERT INTO tracks (
		id, user_id, revision, title, artist, album, album_key, track_no, duration_ms,
		format, playable_format, codec, size_bytes, file_key, file_name, content_hash
	)
	SELECT
		track.id, account.id, account.revision, 'Title ' || number, 'Artist ' || number / 100,
		'Album ' || number / 10, format(E'artist %s\\talbum %s', number / 100, number / 10),
		number % 10 + 1, 180000, 'mp3', 'mp3', 'MP3', $3,
		format('%s/tracks/%s/original', account.id, track.id), number || '.mp3',
		encode(sha256(track.id::text::bytea), 'hex')
	FROM account, track
	RETURNING id`;

/** Inserts tracks that have no files and share one revision. Returns their ids. */
export async function seedTracks(
	server: Pick<ServerEnvironment, "runQuery">,
	userId: string,
	trackCount: number,
	sizeBytes = 1_000,
): Promise<string[]> {
	const rows = await server.runQuery(SEED_STATEMENT, [
		userId,
		trackCount,
		sizeBytes,
	]);
	return rows.map((row) => String(row.id));
}
