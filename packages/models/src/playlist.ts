import { z } from "zod";
import { idSchema, requiredNameSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";

const playlistEntrySchema = z.object({
	id: idSchema,
	trackId: idSchema,
	/** Fractional index, compared by code point. The entry id breaks ties. */
	position: z
		.string()
		.regex(/^[!-~]{1,1000}$/, "Expected a fractional index such as a0"),
});
export type PlaylistEntry = z.infer<typeof playlistEntrySchema>;

export const playlistSchema = z.object({
	id: idSchema,
	userId: idSchema,
	name: z.string(),
	entries: z.array(playlistEntrySchema),
	trackIds: z.array(idSchema),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
});
export type Playlist = z.infer<typeof playlistSchema>;

export const playlistEditSchema = z.object({
	name: requiredNameSchema,
	editedAt: timestampSchema,
});
export type PlaylistEdit = z.infer<typeof playlistEditSchema>;

export const playlistEntriesEditSchema = z.object({
	editedAt: timestampSchema,
	put: z.array(playlistEntrySchema).max(LIMITS.entriesPerList).default([]),
	remove: z.array(idSchema).max(LIMITS.entriesPerList).default([]),
});
export type PlaylistEntriesEdit = z.infer<typeof playlistEntriesEditSchema>;
