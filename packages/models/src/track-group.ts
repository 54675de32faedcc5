import { z } from "zod";
import { type Track, trackSchema } from "./track";

/** The fields that usually differ within an album, in the order of a TrackGroupRow. A change needs a new layout name. */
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

export const trackGroupSchema = z.object({
	shared: z.object(
		Object.fromEntries(
			SHARED_FIELD_NAMES.map((name) => [name, trackSchema.shape[name]]),
		),
	),
	rows: z.array(
		z
			.array(z.unknown())
			.describe(`One track's ${ROW_FIELD_NAMES.join(", ")}`),
	),
});
