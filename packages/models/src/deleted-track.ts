import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";
import { trackSchema } from "./track";

export const DELETED_TRACK_RETENTION_DAYS = 30;

/** A track in Recently deleted. */
export const deletedTrackSchema = trackSchema
	.pick({
		id: true,
		title: true,
		artist: true,
		album: true,
		albumKey: true,
		artworkKey: true,
		durationMs: true,
		sizeBytes: true,
		fileName: true,
	})
	.extend({
		deletedAt: timestampSchema,
		/** When the file is removed for good, unless newer deletions displace it first. */
		expiresAt: timestampSchema,
	});
export type DeletedTrack = z.infer<typeof deletedTrackSchema>;

export const restoreResultSchema = z.object({
	restoredTrackIds: z.array(idSchema),
	/** Tracks that stay in Recently deleted because the same file is in the library. */
	duplicateTrackIds: z.array(idSchema),
});
export type RestoreResult = z.infer<typeof restoreResultSchema>;
