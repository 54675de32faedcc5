import { z } from "zod";
import { idSchema } from "./fields";
import { trackEditSchema } from "./track";

export const MAX_TRACK_BATCH_SIZE = 1_000;

/** Ids of deleted or unknown tracks are ignored. */
export const trackBatchSchema = z.object({
	trackIds: z.array(idSchema).min(1).max(MAX_TRACK_BATCH_SIZE),
});
export type TrackBatch = z.infer<typeof trackBatchSchema>;

export const trackBatchEditSchema = trackBatchSchema.extend({
	edit: trackEditSchema,
});
export type TrackBatchEdit = z.infer<typeof trackBatchEditSchema>;
