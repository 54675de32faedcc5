import type { TrackColumns } from "@cratewell/models/sync";
import type { Track } from "@cratewell/models/track";

/** Indexing a column can return undefined, as far as the compiler knows. */
type IndexedTrack = { [Name in keyof Track]: Track[Name] | undefined };

/** An object literal, because assigning the fields in a loop makes each track a slow, large hash table. */
function readTrack(columns: TrackColumns, index: number): IndexedTrack {
	return {
		id: columns.id[index],
		userId: columns.userId[index],
		title: columns.title[index],
		artist: columns.artist[index],
		albumArtist: columns.albumArtist[index],
		album: columns.album[index],
		albumKey: columns.albumKey[index],
		trackNo: columns.trackNo[index],
		discNo: columns.discNo[index],
		year: columns.year[index],
		genre: columns.genre[index],
		composer: columns.composer[index],
		durationMs: columns.durationMs[index],
		format: columns.format[index],
		playableFormat: columns.playableFormat[index],
		codec: columns.codec[index],
		sampleRate: columns.sampleRate[index],
		bitDepth: columns.bitDepth[index],
		channelCount: columns.channelCount[index],
		bitrate: columns.bitrate[index],
		replayGain: columns.replayGain[index],
		sizeBytes: columns.sizeBytes[index],
		fileKey: columns.fileKey[index],
		fileName: columns.fileName[index],
		folder: columns.folder[index],
		contentHash: columns.contentHash[index],
		artworkKey: columns.artworkKey[index],
		hasLyrics: columns.hasLyrics[index],
		hasChapters: columns.hasChapters[index],
		detailVersion: columns.detailVersion[index],
		status: columns.status[index],
		isFavorite: columns.isFavorite[index],
		playCount: columns.playCount[index],
		lastPlayedAt: columns.lastPlayedAt[index],
		resumePositionMs: columns.resumePositionMs[index],
		addedAt: columns.addedAt[index],
	};
}

export function convertToTracks(columns: TrackColumns): Track[] {
	return columns.id.map((_id, index) => readTrack(columns, index) as Track);
}
