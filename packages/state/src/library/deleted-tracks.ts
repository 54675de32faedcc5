import type { Api } from "@cratewell/api/api";
import type { DeletedTrack } from "@cratewell/models/deleted-track";
import { MAX_TRACK_BATCH_SIZE } from "@cratewell/models/track-batch";
import { splitIntoBatches } from "../sync/split-into-batches";
import { isInUnknownAlbum } from "./album";
import { type Albums, getAlbumId } from "./albums";

// Recently deleted exists only on the server, so these bypass the outbox. Restored tracks arrive through sync.

/** A track without artwork gets its album's, from the library or from another deleted track. */
export async function fetchDeletedTracks(
	api: Api,
	albums: Albums,
): Promise<DeletedTrack[]> {
	const tracks = await api.library.getDeletedTracks();
	const artworkKeysByAlbum = new Map(
		tracks
			.filter((track) => track.artworkKey)
			.map((track) => [track.albumKey, track.artworkKey]),
	);
	return tracks.map((track) => {
		if (track.artworkKey || isInUnknownAlbum(track)) return track;
		const artworkKey =
			albums.getAlbum(getAlbumId(track))?.artworkKey ??
			artworkKeysByAlbum.get(track.albumKey) ??
			null;
		return { ...track, artworkKey };
	});
}

export async function restoreDeletedTracks(
	api: Api,
	trackIds: readonly string[],
) {
	const counts = { restoredCount: 0, duplicateCount: 0 };
	for (const batch of splitIntoBatches(trackIds, MAX_TRACK_BATCH_SIZE)) {
		const result = await api.library.restoreDeletedTracks({
			trackIds: batch,
		});
		counts.restoredCount += result.restoredTrackIds.length;
		counts.duplicateCount += result.duplicateTrackIds.length;
	}
	return counts;
}

export async function purgeDeletedTracks(
	api: Api,
	trackIds: readonly string[],
): Promise<void> {
	for (const batch of splitIntoBatches(trackIds, MAX_TRACK_BATCH_SIZE))
		await api.library.purgeDeletedTracks({ trackIds: batch });
}
