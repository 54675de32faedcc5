import { z } from "zod";
import {
	byteCountSchema,
	countSchema,
	createTextSchema,
	idSchema,
	nameSchema,
	requiredNameSchema,
	sha256Schema,
	timestampSchema,
} from "./fields";
import { LIMITS } from "./limits";

export const UNKNOWN_ARTIST = "Unknown Artist";
export const UNKNOWN_ALBUM = "Unknown Album";
export const VARIOUS_ARTISTS = "Various Artists";

export const audioFormatSchema = z.enum([
	"mp3",
	"aac",
	"m4a",
	"alac",
	"flac",
	"wav",
	"aiff",
]);
export type AudioFormat = z.infer<typeof audioFormatSchema>;

export const trackStatusSchema = z.enum([
	"uploading",
	"processing",
	"ready",
	"failed",
]);
export type TrackStatus = z.infer<typeof trackStatusSchema>;

const chapterSchema = z.object({ title: nameSchema, startMs: countSchema });
export type Chapter = z.infer<typeof chapterSchema>;

const replayGainSchema = z.object({
	trackGainDb: z.number().nullable(),
	trackPeak: z.number().nullable(),
	albumGainDb: z.number().nullable(),
	albumPeak: z.number().nullable(),
});
export type ReplayGain = z.infer<typeof replayGainSchema>;

/** A track as library sync sends it. */
export const trackSchema = z.object({
	id: idSchema,
	userId: idSchema,
	title: z.string(),
	artist: z.string(),
	albumArtist: z.string().nullable(),
	album: z.string(),
	albumKey: z.string(),
	trackNo: z.int().nullable(),
	discNo: z.int().nullable(),
	year: z.int().nullable(),
	genre: z.string().nullable(),
	composer: z.string().nullable(),
	durationMs: countSchema,
	format: audioFormatSchema,
	/** Format of the `playable` copy: `flac` where clients cannot decode the original. */
	playableFormat: audioFormatSchema,
	codec: z.string(),
	sampleRate: z.int().nullable(),
	bitDepth: z.int().nullable(),
	channelCount: z.int().nullable(),
	bitrate: z.int().nullable(),
	replayGain: replayGainSchema.nullable(),
	sizeBytes: byteCountSchema,
	fileKey: z.string(),
	fileName: z.string(),
	folder: z.string().nullable(),
	contentHash: sha256Schema,
	artworkKey: idSchema.nullable(),
	hasLyrics: z.boolean(),
	hasChapters: z.boolean(),
	/** Changes when the lyrics or chapters change, which invalidates a cached TrackDetail. */
	detailVersion: countSchema,
	status: trackStatusSchema,
	isFavorite: z.boolean(),
	playCount: countSchema,
	lastPlayedAt: timestampSchema.nullable(),
	resumePositionMs: countSchema.nullable(),
	addedAt: timestampSchema,
});
export type Track = z.infer<typeof trackSchema>;

export const trackDetailSchema = trackSchema.extend({
	/** Plain text, without LRC timestamps. */
	lyrics: z.string().nullable(),
	/** Start of each line of `lyrics`, in milliseconds. */
	lyricTimings: z.array(countSchema).nullable(),
	chapters: z.array(chapterSchema).nullable(),
});
export type TrackDetail = z.infer<typeof trackDetailSchema>;

export const artworkEditResultSchema = trackDetailSchema.extend({
	/** False if a later edit of `artworkKey` won, so the track's cover is not the uploaded image. */
	isArtworkApplied: z.boolean(),
});
export type ArtworkEditResult = z.infer<typeof artworkEditResultSchema>;

function createNumberTagSchema(minimum: number, maximum: number) {
	const message = `Enter a whole number from ${minimum} to ${maximum}`;
	return z
		.int(message)
		.min(minimum, message)
		.max(maximum, message)
		.nullable();
}

/** Editable fields. Last write wins for each field separately. */
export const trackFieldsSchema = z.object({
	title: requiredNameSchema,
	artist: requiredNameSchema,
	albumArtist: nameSchema.nullable().overwrite((name) => name || null),
	album: requiredNameSchema,
	trackNo: createNumberTagSchema(0, 9999),
	discNo: createNumberTagSchema(0, 9999),
	year: createNumberTagSchema(1, 9999),
	/** Plain text or LRC. */
	lyrics: createTextSchema(LIMITS.lyricsLength).nullable(),
	isFavorite: z.boolean(),
	artworkKey: idSchema.nullable(),
	chapters: z.array(chapterSchema).max(LIMITS.chaptersPerTrack).nullable(),
	resumePositionMs: countSchema.nullable(),
});
export type TrackFields = z.infer<typeof trackFieldsSchema>;

export const trackEditSchema = trackFieldsSchema
	.partial()
	.extend({ editedAt: timestampSchema });
export type TrackEdit = z.infer<typeof trackEditSchema>;
