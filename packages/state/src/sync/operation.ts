import type { PlaylistEntry } from "@cratewell/models/playlist";
import type { TrackFields } from "@cratewell/models/track";
import { listEditedFields } from "@cratewell/models/track-edit";

/** A change made on this device. Applying or sending one twice has the same effect as once. */
export type Operation =
	| {
			kind: "editTracks";
			trackIds: string[];
			fields: Partial<TrackFields>;
			isImport?: boolean;
	  }
	| { kind: "deleteTracks"; trackIds: string[] }
	/** `imageId` serves as the tracks' artwork key until the server assigns one. */
	| {
			kind: "replaceArtwork";
			trackIds: string[];
			imageId: string;
			isImport?: boolean;
	  }
	/** `playCount` is the count that includes this play, as far as this device knew. */
	| {
			kind: "recordPlay";
			trackIds: [string];
			playId: string;
			playCount: number;
	  }
	| { kind: "savePlaylist"; playlistId: string; name: string; isNew: boolean }
	| {
			kind: "editPlaylistEntries";
			playlistId: string;
			put: PlaylistEntry[];
			remove: string[];
	  }
	| { kind: "deletePlaylist"; playlistId: string }
	| { kind: "recordSearch"; query: string }
	| { kind: "clearSearches" };

export function isSearchOperation({ kind }: Operation): boolean {
	return kind === "recordSearch" || kind === "clearSearches";
}

/** Two operations that share a key must reach the server in the order that they were made. */
export function listOrderingKeys(operation: Operation): string[] {
	if ("playlistId" in operation) return [operation.playlistId];
	if (isSearchOperation(operation)) return ["searches"];
	if (operation.kind === "replaceArtwork")
		return operation.trackIds.map((id) => `${id}/artworkKey`);
	if (operation.kind === "editTracks")
		return listEditedFields(operation.fields).flatMap((field) =>
			operation.trackIds.map((id) => `${id}/${field}`),
		);
	return [];
}
