import type { RestoreResult } from "@cratewell/models/deleted-track";
import { LIMITS } from "@cratewell/models/limits";
import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, inArray, isNull } from "drizzle-orm";
import { updateArtworkUsage } from "../artwork/artwork-usage";
import { type TrackRow, tracks } from "../database/schema/tracks";
import { uploads } from "../database/schema/uploads";
import { matchesAnyId } from "../database/sql-expressions";
import { ApiException } from "../exceptions/api.exception";
import { setEntriesHidden } from "../playlist/playlist-entries";
import { QuotaService } from "../quota/quota.service";
import { deleteTombstones } from "../sync/tombstones";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";
import { adjustUsage } from "../user/usage";
import { matchesDeletedTracks, sumSizeBytes } from "./track-deletion.service";
import { findLiveTrackIds } from "./track-detail";

type DeletedRow = Pick<
	TrackRow,
	"id" | "contentHash" | "sizeBytes" | "artworkKey"
>;

function selectDeletedRows(
	{ transaction, account }: LockedAccount,
	trackIds: readonly string[],
): Promise<DeletedRow[]> {
	const { id, contentHash, sizeBytes, artworkKey } = tracks;
	return transaction
		.select({ id, contentHash, sizeBytes, artworkKey })
		.from(tracks)
		.where(
			and(matchesDeletedTracks(account.id), matchesAnyId(id, trackIds)),
		)
		.orderBy(desc(tracks.deletedAt));
}

/** Returns those of `contentHashes` that a ready track or a processing upload has. */
async function findHashesInLibrary(
	{ transaction, account }: LockedAccount,
	contentHashes: string[],
): Promise<Set<string>> {
	const matchesHashes = (table: typeof tracks | typeof uploads) =>
		and(
			eq(table.userId, account.id),
			inArray(table.contentHash, contentHashes),
		);
	const rows = await transaction
		.select({ contentHash: tracks.contentHash })
		.from(tracks)
		.where(and(matchesHashes(tracks), isNull(tracks.deletedAt)))
		.unionAll(
			transaction
				.select({ contentHash: uploads.contentHash })
				.from(uploads)
				.where(
					and(
						matchesHashes(uploads),
						eq(uploads.status, "processing"),
					),
				),
		);
	return new Set(rows.map((row) => row.contentHash));
}

/** Of several deleted copies of one file, the first in `rows` is the one to restore. */
async function partitionDuplicates(locked: LockedAccount, rows: DeletedRow[]) {
	const hashesInLibrary = await findHashesInLibrary(
		locked,
		rows.map((row) => row.contentHash),
	);
	const uniqueRows: DeletedRow[] = [];
	const duplicateTrackIds: string[] = [];
	for (const row of rows) {
		if (hashesInLibrary.has(row.contentHash))
			duplicateTrackIds.push(row.id);
		else uniqueRows.push(row);
		hashesInLibrary.add(row.contentHash);
	}
	return { uniqueRows, duplicateTrackIds };
}

@Injectable()
export class TrackRestoreService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly quotaService: QuotaService,
	) {}

	/** Restores nothing unless all tracks fit the quota. A repeated request has the same result. */
	restoreTracks(
		userId: string,
		trackIds: readonly string[],
	): Promise<RestoreResult> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const { uniqueRows, duplicateTrackIds } = await partitionDuplicates(
				locked,
				await selectDeletedRows(locked, trackIds),
			);
			if (uniqueRows.length > 0)
				await this.returnToLibrary(locked, uniqueRows);
			const liveTrackIds = await findLiveTrackIds(
				locked.transaction,
				userId,
				trackIds,
			);
			return { restoredTrackIds: [...liveTrackIds], duplicateTrackIds };
		});
	}

	private async returnToLibrary(
		locked: LockedAccount,
		rows: DeletedRow[],
	): Promise<void> {
		const { transaction, account } = locked;
		const { uploadCount } = await this.quotaService.getUsage(
			transaction,
			account.id,
		);
		if (
			account.trackCount + uploadCount + rows.length >
			LIMITS.tracksPerAccount
		)
			throw new ApiException(
				"limit_exceeded",
				REFUSAL_MESSAGES.limit_exceeded,
			);
		const trackIds = rows.map((row) => row.id);
		await transaction
			.update(tracks)
			.set({ deletedAt: null, revision: account.revision })
			.where(matchesAnyId(tracks.id, trackIds));
		await deleteTombstones(locked, "track", trackIds);
		await setEntriesHidden(locked, trackIds, false);
		await adjustUsage(locked, sumSizeBytes(rows), rows.length);
		await updateArtworkUsage(
			locked,
			rows.map((row) => row.artworkKey),
		);
		// `usedBytes` now includes the audio and the covers. An exception rolls both back.
		await this.quotaService.assertQuotaAvailable(locked, 0);
	}
}
