import type { PlaylistEntry } from "@cratewell/models/playlist";
import type { TrackFields } from "@cratewell/models/track";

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
