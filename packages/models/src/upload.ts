import { z } from "zod";
import { errorBodySchema } from "./errors";
import {
	byteCountSchema,
	createTextSchema,
	idSchema,
	requiredNameSchema,
	sha256Schema,
} from "./fields";
import { LIMITS } from "./limits";
import { trackStatusSchema } from "./track";

const AUDIO_EXTENSION = /\.(mp3|aac|m4a|m4b|mp4|alac|flac|wav|aif|aiff|aifc)$/i;

/** A pre-filter only: ingest decides the format from the content. */
export function hasAudioExtension(fileName: string): boolean {
	return AUDIO_EXTENSION.test(fileName.trim());
}

export const uploadRequestSchema = z.object({
	fileName: requiredNameSchema,
	sizeBytes: z.int().min(1, "The file is empty"),
	contentHash: sha256Schema,
	folder: createTextSchema(LIMITS.pathLength)
		.nullable()
		.overwrite((folder) => folder || null)
		.optional(),
	/** True if the user did not pick the file. It is then refused if the account has deleted it. */
	isAutomatic: z.boolean().optional(),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export const uploadTargetSchema = z.object({
	id: idSchema,
	uploadUrl: z.url(),
	offset: byteCountSchema,
});
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

export const uploadProgressSchema = z.object({
	offset: byteCountSchema,
	status: trackStatusSchema,
});
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

export const uploadSchema = uploadProgressSchema.extend({
	id: idSchema,
	error: errorBodySchema.nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;
