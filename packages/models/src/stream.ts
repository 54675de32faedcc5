import { z } from "zod";
import { byteCountSchema, sha256Schema, timestampSchema } from "./fields";
import { type AudioFormat, audioFormatSchema } from "./track";

export const AUDIO_FILE_TYPES: Record<
	AudioFormat,
	{ contentType: string; extension: string }
> = {
	mp3: { contentType: "audio/mpeg", extension: "mp3" },
	aac: { contentType: "audio/aac", extension: "aac" },
	m4a: { contentType: "audio/mp4", extension: "m4a" },
	alac: { contentType: "audio/mp4", extension: "m4a" },
	flac: { contentType: "audio/flac", extension: "flac" },
	wav: { contentType: "audio/wav", extension: "wav" },
	aiff: { contentType: "audio/aiff", extension: "aiff" },
};

const audioCopySchema = z.enum(["playable", "original", "small"]);
export type AudioCopy = z.infer<typeof audioCopySchema>;

export const STREAM_LINK_LIFETIME_SECONDS = 3_600;

export const SEEK_TABLE_INTERVAL_SECONDS = 5;
/** A seek table ends here, which bounds the size of a stream link. */
export const MAX_SEEK_TABLE_SECONDS = 8 * 3_600;

/** Entry `n` is the byte offset of the MP3 frame that starts at `n + 1` times SEEK_TABLE_INTERVAL_SECONDS. */
const seekTableSchema = z.array(byteCountSchema);
export type SeekTable = z.infer<typeof seekTableSchema>;

export const streamQuerySchema = z.object({
	copy: audioCopySchema.default("playable"),
	/** Makes a browser save the file under the name that it was uploaded with. */
	attachment: z.stringbool().default(false),
});
export type StreamQuery = z.infer<typeof streamQuerySchema>;

/** The fields from `format` on describe the bytes at `url`. */
export const streamLinkSchema = z.object({
	url: z.url(),
	expiresAt: timestampSchema,
	format: audioFormatSchema,
	sizeBytes: byteCountSchema,
	contentHash: sha256Schema,
	/** Only for an MP3 that is longer than one interval. */
	seekTable: seekTableSchema.optional(),
});
export type StreamLink = z.infer<typeof streamLinkSchema>;
