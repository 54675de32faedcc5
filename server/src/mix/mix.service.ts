import { hash } from "node:crypto";
import { type Mix, mixKindSchema } from "@cratewell/models/mix";
import {
	describeMixSource,
	generateMixTrackIds,
	type MixTrack,
} from "@cratewell/models/mix-generation";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { Database, type QueryExecutor } from "../database/database";
import { type MixRow, mixes } from "../database/schema/mixes";
import { TRACK_FIELDS } from "../track/track-detail";
import { AccountLockService } from "../user/account-lock.service";

const MIX_KINDS = mixKindSchema.options;

function selectMixes(
	executor: QueryExecutor,
	userId: string,
): Promise<MixRow[]> {
	return executor.select().from(mixes).where(eq(mixes.userId, userId));
}

function isCheckedAt(storedMixes: MixRow[], revision: number): boolean {
	return storedMixes.some((mix) => mix.checkedRevision >= revision);
}

/** Plain SQL, because Drizzle's mapping of rows is too slow for a whole library. */
async function selectLibrary(executor: QueryExecutor, userId: string) {
	const { rows } = await executor.execute<MixTrack>(sql`
		SELECT id, artist, is_favorite AS "isFavorite", play_count AS "playCount",
			${TRACK_FIELDS.lastPlayedAt} AS "lastPlayedAt", ${TRACK_FIELDS.addedAt} AS "addedAt"
		FROM tracks
		WHERE user_id = ${userId} AND deleted_at IS NULL`);
	return rows;
}

function generateMixes(library: MixTrack[]) {
	return MIX_KINDS.map((kind) => ({
		kind,
		trackIds: generateMixTrackIds(kind, library),
		sourceHash: hash("sha256", describeMixSource(kind, library)),
		generatedAt: new Date(),
	}));
}

@Injectable()
export class MixService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
	) {}

	async getMixes(userId: string): Promise<Mix[]> {
		const { revision, storedMixes } =
			await this.accountLockService.lockAccount(
				userId,
				async ({ transaction, account }) => ({
					revision: account.revision,
					storedMixes: await selectMixes(transaction, userId),
				}),
			);
		const rows = isCheckedAt(storedMixes, revision)
			? storedMixes
			: await this.refreshMixes(userId, revision);
		return rows
			.sort(
				(left, right) =>
					MIX_KINDS.indexOf(left.kind) -
					MIX_KINDS.indexOf(right.kind),
			)
			.map(({ id, kind, trackIds, generatedAt }) => ({
				id,
				kind,
				trackIds,
				generatedAt: generatedAt.toISOString(),
			}));
	}

	/**
	 * Replaces the mixes whose source has changed, and returns all of them. Only the write takes the
	 * lock, which gives devices that ask at the same time the same order.
	 */
	private async refreshMixes(
		userId: string,
		checkedRevision: number,
	): Promise<MixRow[]> {
		const newMixes = generateMixes(
			await selectLibrary(this.database.orm, userId),
		);
		return this.accountLockService.lockAccount(
			userId,
			async ({ transaction }) => {
				const storedMixes = await selectMixes(transaction, userId);
				if (isCheckedAt(storedMixes, checkedRevision))
					return storedMixes;
				for (const mix of newMixes) {
					const stored = storedMixes.find(
						({ kind }) => kind === mix.kind,
					);
					if (stored?.sourceHash === mix.sourceHash) continue;
					await transaction
						.insert(mixes)
						.values({ ...mix, userId, checkedRevision })
						.onConflictDoUpdate({
							target: [mixes.userId, mixes.kind],
							set: mix,
						});
				}
				return transaction
					.update(mixes)
					.set({ checkedRevision })
					.where(eq(mixes.userId, userId))
					.returning();
			},
		);
	}
}
