import type {
	DeletedTrack,
	RestoreResult,
} from "@cratewell/models/deleted-track";
import type { Mix } from "@cratewell/models/mix";
import type { PlayEvent } from "@cratewell/models/play";
import type {
	Playlist,
	PlaylistEdit,
	PlaylistEntriesEdit,
} from "@cratewell/models/playlist";
import type {
	SearchEntry,
	SearchEvent,
} from "@cratewell/models/search-history";
import {
	type GroupedSyncPage,
	MAX_SYNC_WAIT_SECONDS,
	type SyncPage,
	type SyncQuery,
} from "@cratewell/models/sync";
import type {
	ArtworkEditResult,
	TrackDetail,
	TrackEdit,
} from "@cratewell/models/track";
import type { TrackBatch, TrackBatchEdit } from "@cratewell/models/track-batch";
import { expandTrackGroup } from "../expand-track-group";
import type { HttpClient } from "../http-client";

const SYNC_TIMEOUT_MS = (MAX_SYNC_WAIT_SECONDS + 15) * 1_000;
const ARTWORK_TIMEOUT_MS = 300_000;

export function createLibraryEndpoints(http: HttpClient) {
	return {
		async getChanges(
			query: Omit<SyncQuery, "layout">,
			signal?: AbortSignal,
		): Promise<SyncPage> {
			const params: SyncQuery = { ...query, layout: "groups" };
			const page = await http.sendRequest<GroupedSyncPage>(
				"GET",
				"/tracks",
				{
					params,
					signal,
					timeout: SYNC_TIMEOUT_MS,
				},
			);
			return { ...page, tracks: page.tracks.flatMap(expandTrackGroup) };
		},
		getTrack: (trackId: string) =>
			http.sendRequest<TrackDetail>("GET", `/tracks/${trackId}`),
		editTrack: (trackId: string, data: TrackEdit) =>
			http.sendRequest<TrackDetail>("PATCH", `/tracks/${trackId}`, {
				data,
			}),
		editTracks: (data: TrackBatchEdit) =>
			http.sendRequest("POST", "/tracks/batch-edit", { data }),
		deleteTracks: (data: TrackBatch) =>
			http.sendRequest("POST", "/tracks/batch-delete", { data }),
		getDeletedTracks: () =>
			http.sendRequest<DeletedTrack[]>("GET", "/deleted-tracks"),
		restoreDeletedTracks: (data: TrackBatch) =>
			http.sendRequest<RestoreResult>("POST", "/deleted-tracks/restore", {
				data,
			}),
		purgeDeletedTracks: (data: TrackBatch) =>
			http.sendRequest("POST", "/deleted-tracks/purge", { data }),
		purgeAllDeletedTracks: () =>
			http.sendRequest("DELETE", "/deleted-tracks"),
		replaceArtwork: (
			trackId: string,
			image: ArrayBuffer,
			editedAt: string,
		) =>
			http.sendRequest<ArtworkEditResult>(
				"PUT",
				`/tracks/${trackId}/artwork`,
				{
					data: image,
					params: { editedAt },
					headers: { "Content-Type": "application/octet-stream" },
					timeout: ARTWORK_TIMEOUT_MS,
				},
			),
		recordPlay: (trackId: string, data: PlayEvent) =>
			http.sendRequest("POST", `/play/${trackId}`, { data }),
		savePlaylist: (playlistId: string, data: PlaylistEdit) =>
			http.sendRequest<Playlist>("PUT", `/playlists/${playlistId}`, {
				data,
			}),
		editPlaylistEntries: (playlistId: string, data: PlaylistEntriesEdit) =>
			http.sendRequest<Playlist>(
				"PATCH",
				`/playlists/${playlistId}/entries`,
				{ data },
			),
		/** `editPlaylistEntries` without the playlist in the response, which can take megabytes. */
		sendPlaylistEntries: (playlistId: string, data: PlaylistEntriesEdit) =>
			http.sendRequest("PATCH", `/playlists/${playlistId}/entries`, {
				data,
				headers: { Prefer: "return=minimal" },
			}),
		deletePlaylist: (playlistId: string) =>
			http.sendRequest("DELETE", `/playlists/${playlistId}`),
		getMixes: () => http.sendRequest<Mix[]>("GET", "/mixes"),
		getSearchHistory: () =>
			http.sendRequest<SearchEntry[]>("GET", "/search-history"),
		recordSearch: (data: SearchEvent) =>
			http.sendRequest("POST", "/search-history", { data }),
		clearSearchHistory: (before: string) =>
			http.sendRequest("DELETE", "/search-history", {
				params: { before },
			}),
	};
}
