import { z } from "zod";
import { artworkSchema } from "./artwork";
import { idSchema } from "./fields";
import { playlistSchema } from "./playlist";
import { trackSchema } from "./track";
import type { TrackGroup } from "./track-group";
import { userSchema } from "./user";

export const MAX_SYNC_WAIT_SECONDS = 25;

/** `groups` makes each item of a page's `tracks` a TrackGroup. */
const trackLayoutSchema = z.enum(["objects", "groups"]);
export type TrackLayout = z.infer<typeof trackLayoutSchema>;

export const syncQuerySchema = z.object({
	since: z.string().max(500).optional(),
	/** Long poll: seconds to wait for a change when there is none. */
	wait: z.coerce.number().int().min(0).max(MAX_SYNC_WAIT_SECONDS).optional(),
	layout: trackLayoutSchema.optional(),
});
export type SyncQuery = z.infer<typeof syncQuerySchema>;

export const syncPageSchema = z.object({
	tracks: z.array(trackSchema),
	/** Every artwork that `tracks` refers to. */
	artworks: z.array(artworkSchema),
	playlists: z.array(playlistSchema),
	deletedTrackIds: z.array(idSchema),
	deletedPlaylistIds: z.array(idSchema),
	user: userSchema,
	cursor: z.string(),
	hasMore: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export type GroupedSyncPage = Omit<SyncPage, "tracks"> & {
	tracks: TrackGroup[];
};
