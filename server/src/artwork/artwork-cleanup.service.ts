import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, eq, not, notExists, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { artworks } from "../database/schema/artworks";
import { deferredArtworks } from "../database/schema/deferred-artworks";
import { tracks } from "../database/schema/tracks";
import { JobService } from "../jobs/job.service";
import { deletePrefixJob } from "../storage/delete-prefix.job";
import { getArtworkPrefix } from "../storage/storage-keys";

@Injectable()
export class ArtworkCleanupService implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
	) {}

	onModuleInit(): void {
		this.jobService.registerRecurringJob(
			"delete_unused_artwork",
			"*/15 * * * *",
			() => this.deleteUnusedArtwork(),
		);
	}

	/** A track in Recently deleted keeps its cover. The hour of grace covers an ingest in progress and an Undo. */
	deleteUnusedArtwork(): Promise<void> {
		return this.database.orm.transaction(async (transaction) => {
			const referringTracks = transaction
				.select({ id: tracks.id })
				.from(tracks)
				.where(eq(tracks.artworkKey, artworks.key));
			const waitingTracks = transaction
				.select({ id: deferredArtworks.trackId })
				.from(deferredArtworks)
				.where(eq(deferredArtworks.artworkKey, artworks.key));
			const deletedRows = await transaction
				.delete(artworks)
				.where(
					and(
						not(artworks.isCounted),
						sql`${artworks.lastUsedAt} < now() - interval '1 hour'`,
						notExists(referringTracks),
						notExists(waitingTracks),
					),
				)
				.returning({ key: artworks.key, userId: artworks.userId });
			for (const { key, userId } of deletedRows)
				await this.jobService.enqueueJob(transaction, deletePrefixJob, {
					prefix: getArtworkPrefix(userId, key),
				});
		});
	}
}
