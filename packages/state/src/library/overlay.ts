import { compareText } from "@cratewell/models/compare";
import { comparePlaylistEntries } from "@cratewell/models/playlist-order";
import type { Track } from "@cratewell/models/track";
import {
	applyTrackValues,
	convertToTrackValues,
} from "@cratewell/models/track-edit";
import type { OutboxEntry } from "../sync/outbox";
import type { StoredPlaylist } from "../sync/replica";

/** Returns what `entry` does to each of its tracks. A result of undefined is a deleted track. */
function createTrackUpdate({
	operation,
	stamp,
}: OutboxEntry): (track: Track) => Track | undefined {
	switch (operation.kind) {
		case "editTracks": {
			const values = convertToTrackValues(operation.fields);
			return (track) => applyTrackValues(track, values);
		}
		case "replaceArtwork":
			return (track) => ({ ...track, artworkKey: operation.imageId });
		case "recordPlay":
			// A maximum instead of a sum, because the pulled count may already include this play.
			return (track) => ({
				...track,
				playCount: Math.max(track.playCount, operation.playCount),
				lastPlayedAt:
					compareText(stamp, track.lastPlayedAt ?? "") > 0
						? stamp
						: track.lastPlayedAt,
			});
		case "deleteTracks":
			return () => undefined;
		default:
			return (track) => track;
	}
}

/** Lays `entries` over the pulled tracks. Returns those of `trackIds` that an entry changes or deletes. */
export function overlayTracks(
	pulledTracks: ReadonlyMap<string, Track>,
	entries: readonly OutboxEntry[],
	trackIds: readonly string[],
): Map<string, Track | undefined> {
	const tracks = new Map<string, Track | undefined>();
	if (entries.length === 0) return tracks;
	const requestedIds = new Set(trackIds);
	for (const entry of entries) {
		if (!("trackIds" in entry.operation)) continue;
		const affectedIds = entry.operation.trackIds.filter((id) =>
			requestedIds.has(id),
		);
		if (affectedIds.length === 0) continue;
		const updateTrack = createTrackUpdate(entry);
		for (const id of affectedIds) {
			const track = tracks.has(id)
				? tracks.get(id)
				: pulledTracks.get(id);
			if (track) tracks.set(id, updateTrack(track));
		}
	}
	return tracks;
}

/** Lays one playlist's outbox entries over its pulled version. Returns undefined if it does not exist. */
export function overlayPlaylist(
	pulledPlaylist: StoredPlaylist | undefined,
	outboxEntries: readonly OutboxEntry[],
): StoredPlaylist | undefined {
	if (outboxEntries.length === 0) return pulledPlaylist;
	let playlist = pulledPlaylist;
	const entries = new Map(
		playlist?.entries.map((entry) => [entry.id, entry]),
	);
	for (const { operation, stamp } of outboxEntries) {
		if (operation.kind === "deletePlaylist") return undefined;
		if (operation.kind === "savePlaylist") {
			const { playlistId: id, name, isNew } = operation;
			if (isNew)
				playlist ??= {
					id,
					name,
					entries: [],
					createdAt: stamp,
					updatedAt: stamp,
				};
			playlist &&= { ...playlist, name };
		}
		if (operation.kind === "editPlaylistEntries") {
			for (const entry of operation.put) entries.set(entry.id, entry);
			for (const entryId of operation.remove) entries.delete(entryId);
		}
		playlist &&= { ...playlist, updatedAt: stamp };
	}
	return (
		playlist && {
			...playlist,
			entries: [...entries.values()].sort(comparePlaylistEntries),
		}
	);
}
