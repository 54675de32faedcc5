import { type Track, trackSchema } from "./track";

/** The fields that usually differ within an album, in the order of a TrackGroupRow. Only append to it. */
export const ROW_FIELD_NAMES = [
	"id",
	"title",
	"trackNo",
	"durationMs",
	"bitrate",
	"replayGain",
	"sizeBytes",
	"fileKey",
	"fileName",
	"contentHash",
	"isFavorite",
	"playCount",
	"lastPlayedAt",
	"addedAt",
] as const;

export const SHARED_FIELD_NAMES = trackSchema
	.keyof()
	.exclude(ROW_FIELD_NAMES).options;

type FieldValues<Names extends readonly (keyof Track)[]> = {
	[Index in keyof Names]: Track[Names[Index]];
};
export type TrackGroupRow = FieldValues<typeof ROW_FIELD_NAMES>;

/** The compact form of tracks that have the same values in all of `SHARED_FIELD_NAMES`. */
export interface TrackGroup {
	shared: Pick<Track, (typeof SHARED_FIELD_NAMES)[number]>;
	rows: TrackGroupRow[];
}
