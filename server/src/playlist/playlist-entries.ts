import {
	type EntryWrite,
	selectWinningEntryWrites,
} from "@cratewell/models/playlist-edit";
import { and, eq, sql } from "drizzle-orm";
import { playlistEntries, playlists } from "../database/schema/playlists";
import { matchesAnyId } from "../database/sql-expressions";
import { RecordNotFoundException } from "../exceptions/api.exception";
import { findDeletedIds } from "../sync/tombstones";
import { findLiveTrackIds } from "../track/track-detail";
import type { LockedAccount } from "../user/account-lock.service";
import { FROM_VISIBLE_ENTRIES } from "./playlist-json";

/** The new `entryCount`, for an update of `playlists`. */
export const VISIBLE_ENTRY_COUNT = sql`(SELECT count(*) ${FROM_VISIBLE_ENTRIES})`;

/**
 * Stores each write that is its entry's last, and returns their count. A write whose track is not
 * in the library is dropped, so that the rest of an offline edit still applies. An edit that
 * consists of tracks that the account never had is a 404.
 */
export async function writeEntries(
	{ transaction, account }: LockedAccount,
	playlistId: string,
	writes: readonly EntryWrite[],
): Promise<number> {
	const trackIds = writes.flatMap((write) => write.trackId ?? []);
	const liveTrackIds = await findLiveTrackIds(
		transaction,
		account.id,
		trackIds,
	);
	const applicableWrites = writes.filter(
		({ trackId }) => trackId === null || liveTrackIds.has(trackId),
	);
	if (writes.length > 0 && applicableWrites.length === 0) {
		const deletedIds = await findDeletedIds(
			transaction,
			account.id,
			"track",
			trackIds,
		);
		if (deletedIds.size === 0) throw new RecordNotFoundException("Track");
	}
	const storedEntries = await transaction
		.select()
		.from(playlistEntries)
		.where(
			and(
				eq(playlistEntries.playlistId, playlistId),
				matchesAnyId(
					playlistEntries.id,
					writes.map((write) => write.id),
				),
			),
		);
	const winners = selectWinningEntryWrites(
		applicableWrites,
		new Map(storedEntries.map((entry) => [entry.id, entry])),
	);
	await transaction.execute(sql`
		INSERT INTO playlist_entries (playlist_id, id, track_id, position, stamp)
		SELECT ${playlistId}, id, "trackId", position, stamp
		FROM json_to_recordset(${JSON.stringify(winners)})
			AS winner (id uuid, "trackId" uuid, position text, stamp bigint)
		ON CONFLICT (playlist_id, id) DO UPDATE
		SET track_id = excluded.track_id, position = excluded.position, stamp = excluded.stamp, is_hidden = false`);
	return winners.length;
}

/** Takes deleted tracks out of their playlists, or puts restored tracks back at their positions. */
export async function setEntriesHidden(
	{ transaction, account }: LockedAccount,
	trackIds: readonly string[],
	isHidden: boolean,
): Promise<void> {
	const entries = await transaction
		.update(playlistEntries)
		.set({ isHidden })
		.where(matchesAnyId(playlistEntries.trackId, trackIds))
		.returning({ playlistId: playlistEntries.playlistId });
	if (entries.length === 0) return;
	const playlistIds = new Set(entries.map((entry) => entry.playlistId));
	await transaction
		.update(playlists)
		.set({ revision: account.revision, entryCount: VISIBLE_ENTRY_COUNT })
		.where(matchesAnyId(playlists.id, [...playlistIds]));
}
