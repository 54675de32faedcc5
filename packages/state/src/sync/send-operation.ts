import type { Api } from "@cratewell/api/api";
import { hasErrorCode } from "@cratewell/api/api-error";
import type { TrackDetail } from "@cratewell/models/track";
import { MAX_TRACK_BATCH_SIZE } from "@cratewell/models/track-batch";
import { toByteArray } from "base64-js";
import type { OutboxEntry, PendingImage } from "./outbox";
import { splitIntoBatches } from "./split-into-batches";

type LibraryApi = Api["library"];

/** Older than every edit, so last write wins never lets an imported value replace one. */
const IMPORT_STAMP = new Date(0).toISOString();

/** Sends one outbox entry. Resolves to the edited track if the response holds it. */
export async function sendOperation(
	api: LibraryApi,
	{ operation, stamp }: OutboxEntry,
	images: ReadonlyMap<string, PendingImage>,
): Promise<TrackDetail | undefined> {
	const editedAt =
		"isImport" in operation && operation.isImport ? IMPORT_STAMP : stamp;
	switch (operation.kind) {
		case "editTracks": {
			const { trackIds, fields } = operation;
			const edit = { ...fields, editedAt };
			if (trackIds[0] && trackIds.length === 1)
				return api.editTrack(trackIds[0], edit);
			await api.editTracks({ trackIds, edit });
			break;
		}
		case "deleteTracks":
			await api.deleteTracks({ trackIds: operation.trackIds });
			break;
		case "replaceArtwork": {
			const bytes = toByteArray(
				images.get(operation.imageId)?.base64 ?? "",
			);
			await sendArtwork(
				api,
				operation.trackIds,
				bytes.buffer as ArrayBuffer,
				editedAt,
			);
			break;
		}
		case "recordPlay":
			await api.recordPlay(operation.trackIds[0], {
				playId: operation.playId,
				playedAt: editedAt,
			});
			break;
		case "savePlaylist":
			await api.savePlaylist(operation.playlistId, {
				name: operation.name,
				editedAt,
			});
			break;
		case "editPlaylistEntries": {
			const { playlistId, put, remove } = operation;
			await api.sendPlaylistEntries(playlistId, {
				put,
				remove,
				editedAt,
			});
			break;
		}
		case "deletePlaylist":
			await api.deletePlaylist(operation.playlistId);
			break;
		case "recordSearch":
			await api.recordSearch({ query: operation.query, at: editedAt });
			break;
		case "clearSearches":
			await api.clearSearchHistory(editedAt);
			break;
	}
}

/** Uploads `image` to the first track that accepts it, then gives its key to the remaining tracks. */
async function sendArtwork(
	api: LibraryApi,
	trackIds: string[],
	image: ArrayBuffer,
	editedAt: string,
): Promise<void> {
	for (const [index, trackId] of trackIds.entries()) {
		const result = await api
			.replaceArtwork(trackId, image, editedAt)
			.catch((error: unknown) => {
				if (!hasErrorCode(error, "not_found")) throw error;
				return null;
			});
		if (!result?.isArtworkApplied) continue;
		const edit = { artworkKey: result.artworkKey, editedAt };
		for (const batch of splitIntoBatches(
			trackIds.slice(index + 1),
			MAX_TRACK_BATCH_SIZE,
		))
			await api.editTracks({ trackIds: batch, edit });
		return;
	}
}
