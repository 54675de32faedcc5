import type { Track, TrackDetail } from "@cratewell/models/track";
import {
	convertToTrackValues,
	hasDetailValues,
} from "@cratewell/models/track-edit";
import type { OutboxEntry } from "../sync/outbox";

type DetailContent = Pick<TrackDetail, "lyrics" | "lyricTimings" | "chapters">;
export type StoredDetail = DetailContent & Pick<Track, "detailVersion">;

export interface DetailCache {
	detail?: StoredDetail;
	/** True if the last attempt to fetch the current version failed. */
	hasFailed?: boolean;
}

export type DetailState =
	/** `unavailable`: the device has no copy and the server cannot be reached. */
	| { status: "loading" | "unavailable" }
	/** `isOutdated`: the server has a newer version, which editing this one would overwrite. */
	| ({ status: "ready"; isOutdated: boolean } & DetailContent);

export const EMPTY_CONTENT: DetailContent = {
	lyrics: null,
	lyricTimings: null,
	chapters: null,
};

export function hasContent(track: Track): boolean {
	return track.hasLyrics || track.hasChapters;
}

export function isDetailEdit({ operation }: OutboxEntry): boolean {
	return operation.kind === "editTracks" && hasDetailValues(operation.fields);
}

/** Lays the outbox's `edits` over the cached detail of the pulled `track`. */
export function buildDetailState(
	track: Track,
	{ detail, hasFailed }: DetailCache,
	edits: readonly OutboxEntry[],
): DetailState {
	const isOutdated =
		hasContent(track) && (detail?.detailVersion ?? 0) < track.detailVersion;
	let content = hasContent(track) ? detail : EMPTY_CONTENT;
	// A copy from before the track had lyrics must not read as "No lyrics".
	if (!content || (isOutdated && track.hasLyrics && content.lyrics === null))
		return { status: hasFailed ? "unavailable" : "loading" };
	for (const { operation } of edits) {
		if (
			operation.kind === "editTracks" &&
			operation.trackIds.includes(track.id)
		)
			content = { ...content, ...convertToTrackValues(operation.fields) };
	}
	const { lyrics, lyricTimings, chapters } = content;
	return { status: "ready", isOutdated, lyrics, lyricTimings, chapters };
}
