import { z } from "zod";
import {
	byteCountSchema,
	countSchema,
	idSchema,
	timestampSchema,
} from "./fields";

export const exportRequestSchema = z.object({
	/** Any track of the album to export. Without it, the whole library is exported. */
	albumTrackId: idSchema.optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** A signed link to a zip archive. */
export const exportLinkSchema = z.object({
	url: z.url(),
	expiresAt: timestampSchema,
	fileName: z.string(),
	trackCount: countSchema,
	/** Of the audio files. The archive is slightly larger. */
	sizeBytes: byteCountSchema,
});
export type ExportLink = z.infer<typeof exportLinkSchema>;
