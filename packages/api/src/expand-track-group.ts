import type { Track } from "@cratewell/models/track";
import type { TrackGroup, TrackGroupRow } from "@cratewell/models/track-group";

/** Lists every field, because a literal builds a smaller object than a spread or a loop, and faster. */
function buildTrack(shared: TrackGroup["shared"], row: TrackGroupRow): Track {
	const [
		id,
		title,
		trackNo,
		durationMs,
		bitrate,
		replayGain,
		sizeBytes,
		fileKey,
		fileName,
		contentHash,
		isFavorite,
		playCount,
		lastPlayedAt,
		addedAt,
	] = row;
	return {
		id,
		userId: shared.userId,
		title,
		artist: shared.artist,
		albumArtist: shared.albumArtist,
		album: shared.album,
		albumKey: shared.albumKey,
		trackNo,
		discNo: shared.discNo,
		year: shared.year,
		genre: shared.genre,
		composer: shared.composer,
		durationMs,
		format: shared.format,
		playableFormat: shared.playableFormat,
		codec: shared.codec,
		sampleRate: shared.sampleRate,
		bitDepth: shared.bitDepth,
		channelCount: shared.channelCount,
		bitrate,
		replayGain,
		sizeBytes,
		fileKey,
		fileName,
		folder: shared.folder,
		contentHash,
		artworkKey: shared.artworkKey,
		hasLyrics: shared.hasLyrics,
		hasChapters: shared.hasChapters,
		detailVersion: shared.detailVersion,
		status: shared.status,
		isFavorite,
		playCount,
		lastPlayedAt,
		resumePositionMs: shared.resumePositionMs,
		addedAt,
	};
}

export function expandTrackGroup({ shared, rows }: TrackGroup): Track[] {
	return rows.map((row) => buildTrack(shared, row));
}
