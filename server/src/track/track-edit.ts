import { getAlbumKey } from "@cratewell/models/album-key";
import type { TrackEdit } from "@cratewell/models/track";
import {
	convertToTrackValues,
	hasDetailValues,
	listEditedFields,
	listWinningFields,
	pickTrackValues,
	type TrackFieldName,
	type TrackValues,
} from "@cratewell/models/track-edit";
import { and, eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { updateArtworkUsage } from "../artwork/artwork-usage";
import { artworks } from "../database/schema/artworks";
import { tracks } from "../database/schema/tracks";
import { RecordNotFoundException } from "../exceptions/api.exception";
import { resolveEditStamp } from "../sync/edit-stamps";
import type { LockedAccount } from "../user/account-lock.service";
import { matchesLiveTracks } from "./track-detail";

/** Tracks on which the same fields of an edit won. */
interface TrackUpdate {
	values: TrackValues;
	albumKeysById: Record<string, string>;
}

async function assertArtworkOwnership(
	{ transaction, account }: LockedAccount,
	artworkKey: string,
): Promise<void> {
	const rowCount = await transaction.$count(
		artworks,
		and(eq(artworks.key, artworkKey), eq(artworks.userId, account.id)),
	);
	if (rowCount === 0) throw new RecordNotFoundException("Artwork");
}

function selectStoredValues(
	{ transaction, account }: LockedAccount,
	trackIds: readonly string[],
	stamp: number,
) {
	// A large column is read only where last write wins needs it to break a tie.
	const selectOnTie = <Column extends PgColumn>(
		name: TrackFieldName,
		column: Column,
	) =>
		sql`CASE WHEN ${tracks.fieldStamps} @> ${{ [name]: stamp }} THEN ${column} END`.mapWith(
			column,
		);
	return transaction
		.select({
			id: tracks.id,
			stamps: tracks.fieldStamps,
			values: {
				title: tracks.title,
				artist: tracks.artist,
				albumArtist: tracks.albumArtist,
				album: tracks.album,
				trackNo: tracks.trackNo,
				discNo: tracks.discNo,
				year: tracks.year,
				isFavorite: tracks.isFavorite,
				artworkKey: tracks.artworkKey,
				resumePositionMs: tracks.resumePositionMs,
				lyrics: selectOnTie("lyrics", tracks.lyrics),
				lyricTimings: selectOnTie("lyrics", tracks.lyricTimings),
				chapters: selectOnTie("chapters", tracks.chapters),
			} satisfies Record<keyof TrackValues, unknown>,
		})
		.from(tracks)
		.where(matchesLiveTracks(account.id, trackIds));
}

async function writeUpdate(
	{ transaction, account }: LockedAccount,
	{ values, albumKeysById }: TrackUpdate,
	stamp: number,
): Promise<void> {
	const stamps = Object.fromEntries(
		listEditedFields(values).map((name) => [name, stamp]),
	);
	await transaction
		.update(tracks)
		.set({
			...values,
			albumKey: sql`${albumKeysById}::jsonb ->> ${tracks.id}::text`,
			fieldStamps: sql`${tracks.fieldStamps} || ${stamps}::jsonb`,
			detailVersion: hasDetailValues(values)
				? sql`${tracks.detailVersion} + 1`
				: undefined,
			revision: account.revision,
		})
		.where(matchesLiveTracks(account.id, Object.keys(albumKeysById)));
}

/**
 * Applies each field of `edit` to the tracks on which it is the last write. Ignores deleted and
 * unknown ids. Call it inside `AccountLockService.writeRevision`. Returns the change of `usedBytes`.
 */
export async function editTracks(
	locked: LockedAccount,
	trackIds: readonly string[],
	edit: TrackEdit,
): Promise<number> {
	const stamp = await resolveEditStamp(locked, trackIds, edit);
	const values = convertToTrackValues(edit);
	if (values.artworkKey)
		await assertArtworkOwnership(locked, values.artworkKey);

	const rows = await selectStoredValues(locked, trackIds, stamp);
	const updatesByFields = new Map<string, TrackUpdate>();
	for (const row of rows) {
		const fieldNames = listWinningFields({ values, stamp }, row);
		if (fieldNames.length === 0) continue;
		const update = updatesByFields.get(fieldNames.join()) ?? {
			values: pickTrackValues(values, fieldNames),
			albumKeysById: {},
		};
		update.albumKeysById[row.id] = getAlbumKey({
			...row.values,
			...update.values,
		});
		updatesByFields.set(fieldNames.join(), update);
	}
	for (const update of updatesByFields.values())
		await writeUpdate(locked, update, stamp);

	if (values.artworkKey === undefined) return 0;
	return updateArtworkUsage(locked, [
		values.artworkKey,
		...rows.map((row) => row.values.artworkKey),
	]);
}
