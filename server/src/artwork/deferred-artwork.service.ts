import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { artworks } from "../database/schema/artworks";
import { deferredArtworks } from "../database/schema/deferred-artworks";
import { tracks } from "../database/schema/tracks";
import { matchesAnyId } from "../database/sql-expressions";
import { JobService } from "../jobs/job.service";
import { QuotaExceededException } from "../quota/quota.exceptions";
import { QuotaService } from "../quota/quota.service";
import { AccountLockService } from "../user/account-lock.service";
import { updateArtworkUsage } from "./artwork-usage";
import { deferredArtworkJob } from "./deferred-artwork.job";

/** Gives tracks the covers that did not fit at upload: after a plan change, and daily for freed space. */
@Injectable()
export class DeferredArtworkService implements OnModuleInit {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly quotaService: QuotaService,
	) {}

	onModuleInit(): void {
		this.jobService.registerHandler(deferredArtworkJob, ({ userId }) =>
			this.attachDeferredArtworks(userId),
		);
		this.jobService.registerRecurringJob(
			"attach_all_deferred_artwork",
			"50 3 * * *",
			() => this.attachDeferredArtworks(),
		);
	}

	/** Without `userId`, handles every account. */
	async attachDeferredArtworks(userId?: string): Promise<void> {
		const rows = await this.database.orm
			.selectDistinct({ key: artworks.key, userId: artworks.userId })
			.from(deferredArtworks)
			.innerJoin(artworks, eq(artworks.key, deferredArtworks.artworkKey))
			.where(userId ? eq(artworks.userId, userId) : undefined);
		for (const row of rows) {
			try {
				await this.attachArtwork(row.userId, row.key);
			} catch (error) {
				if (!(error instanceof QuotaExceededException)) throw error;
			}
		}
	}

	private attachArtwork(userId: string, artworkKey: string): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const { transaction, account } = locked;
			const rows = await transaction
				.delete(deferredArtworks)
				.where(eq(deferredArtworks.artworkKey, artworkKey))
				.returning();
			const trackIds = rows.map((row) => row.trackId);
			const isCoverUnedited = sql`NOT ${tracks.fieldStamps} ? 'artworkKey'`;
			await transaction
				.update(tracks)
				.set({ artworkKey, revision: account.revision })
				.where(and(matchesAnyId(tracks.id, trackIds), isCoverUnedited));
			const addedBytes = await updateArtworkUsage(locked, [artworkKey]);
			if (addedBytes > 0)
				await this.quotaService.assertQuotaAvailable(locked, 0);
		});
	}
}
