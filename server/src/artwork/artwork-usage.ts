import { and, eq, exists, isNull, ne, not, sql } from "drizzle-orm";
import { artworks } from "../database/schema/artworks";
import { tracks } from "../database/schema/tracks";
import { matchesAnyId } from "../database/sql-expressions";
import type { LockedAccount } from "../user/account-lock.service";
import { adjustUsage } from "../user/usage";

/**
 * Call after tracks gain or lose `artworkKeys`. A cover counts in `usedBytes` exactly while a track
 * that is not deleted refers to it. Returns the signed change of `usedBytes`.
 */
export async function updateArtworkUsage(
	locked: LockedAccount,
	artworkKeys: Iterable<string | null | undefined>,
): Promise<number> {
	const { transaction, account } = locked;
	const keys = [...new Set(artworkKeys)].filter(
		(key) => typeof key === "string",
	);
	if (keys.length === 0) return 0;
	const isInUse = exists(
		transaction
			.select({ id: tracks.id })
			.from(tracks)
			.where(
				and(
					eq(tracks.artworkKey, artworks.key),
					isNull(tracks.deletedAt),
				),
			),
	);
	const changedRows = await transaction
		.update(artworks)
		.set({ isCounted: not(artworks.isCounted), lastUsedAt: sql`now()` })
		.where(
			and(
				matchesAnyId(artworks.key, keys),
				eq(artworks.userId, account.id),
				ne(artworks.isCounted, isInUse),
			),
		)
		.returning({
			isCounted: artworks.isCounted,
			sizeBytes: artworks.sizeBytes,
		});
	const byteDelta = changedRows.reduce(
		(sum, row) => sum + (row.isCounted ? row.sizeBytes : -row.sizeBytes),
		0,
	);
	if (byteDelta !== 0) await adjustUsage(locked, byteDelta);
	return byteDelta;
}
