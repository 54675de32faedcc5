import { z } from "zod";
import { countSchema, idSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";

const repeatModeSchema = z.enum(["off", "all", "one"]);
export type RepeatMode = z.infer<typeof repeatModeSchema>;

const trackIdsSchema = z.array(idSchema).max(LIMITS.entriesPerList);

export const playbackReportSchema = z.object({
	trackId: idSchema,
	positionMs: countSchema,
	isPlaying: z.boolean(),
	/** Omitted while the server has acknowledged the same queue. */
	queueTrackIds: trackIdsSchema.optional(),
	/** Track ids in the order that turning shuffle off restores. */
	originalOrder: trackIdsSchema.nullish(),
	queueIndex: countSchema,
	shuffle: z.boolean(),
	repeat: repeatModeSchema,
	/** The play in progress and how much of it was heard, so that a hand-off counts it once. */
	playId: idSchema.nullish(),
	heardMs: countSchema.nullish(),
	updatedAt: timestampSchema,
});
export type PlaybackReport = z.infer<typeof playbackReportSchema>;

export const playbackStateSchema = playbackReportSchema.extend({
	userId: idSchema,
	deviceId: z.string(),
	deviceName: z.string(),
	queueTrackIds: trackIdsSchema,
	originalOrder: trackIdsSchema.nullable(),
});
export type PlaybackState = z.infer<typeof playbackStateSchema>;

/** Removes deleted tracks from a stored queue. `queueIndex` keeps pointing at the same item. */
export function removeDeletedTracks(
	state: PlaybackState,
	deletedTrackIds: ReadonlySet<string>,
): PlaybackState {
	const isLive = (trackId: string) => !deletedTrackIds.has(trackId);
	const removedBeforeIndex = state.queueTrackIds
		.slice(0, state.queueIndex)
		.filter((trackId) => !isLive(trackId));
	return {
		...state,
		queueTrackIds: state.queueTrackIds.filter(isLive),
		originalOrder: state.originalOrder?.filter(isLive) ?? null,
		queueIndex: state.queueIndex - removedBeforeIndex.length,
	};
}
