import type { Api } from "@cratewell/api/api";
import { MAX_TRACK_BATCH_SIZE } from "@cratewell/models/track-batch";
import { splitIntoBatches } from "../sync/split-into-batches";

// Recently deleted exists only on the server, so these bypass the outbox. Restored tracks arrive through sync.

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
