import { hash } from "node:crypto";
import { type Mix, mixKindSchema } from "@cratewell/models/mix";
import {
	describeMixSource,
	generateMixTrackIds,
} from "@cratewell/models/mix-generation";
import { Injectable } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import { type MixRow, mixes } from "../database/schema/mixes";
import { tracks } from "../database/schema/tracks";
import { TRACK_FIELDS } from "../track/track-detail";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";

const MIX_KINDS = mixKindSchema.options;

/** Regenerates the mixes whose source has changed, and returns all of them. */
async function refreshMixes(
	{ transaction, account }: LockedAccount,
	storedMixes: MixRow[],
): Promise<MixRow[]> {
	const { id, artist, isFavorite, playCount, lastPlayedAt, addedAt } =
		TRACK_FIELDS;
	const library = await transaction
		.select({ id, artist, isFavorite, playCount, lastPlayedAt, addedAt })
		.from(tracks)
		.where(and(eq(tracks.userId, account.id), isNull(tracks.deletedAt)));
	for (const kind of MIX_KINDS) {
		const sourceHash = hash("sha256", describeMixSource(kind, library));
		const stored = storedMixes.find((mix) => mix.kind === kind);
		if (stored?.sourceHash === sourceHash) continue;
		const row = {
			userId: account.id,
			kind,
			trackIds: generateMixTrackIds(kind, library),
			sourceHash,
			checkedRevision: account.revision,
			generatedAt: new Date(),
		};
		await transaction
			.insert(mixes)
			.values(row)
			.onConflictDoUpdate({
				target: [mixes.userId, mixes.kind],
				set: row,
			});
	}
	return transaction
		.update(mixes)
		.set({ checkedRevision: account.revision })
		.where(eq(mixes.userId, account.id))
		.returning();
}

@Injectable()
export class MixService {
	constructor(private readonly accountLockService: AccountLockService) {}

	/** The lock gives devices that ask at the same time the same order. */
	getMixes(userId: string): Promise<Mix[]> {
		return this.accountLockService.lockAccount(userId, async (locked) => {
			const storedMixes = await locked.transaction
				.select()
				.from(mixes)
				.where(eq(mixes.userId, userId));
			const isCurrent =
				storedMixes[0]?.checkedRevision === locked.account.revision;
			const rows = isCurrent
				? storedMixes
				: await refreshMixes(locked, storedMixes);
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
		});
	}
}
