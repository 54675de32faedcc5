import type { TrackRow } from "../database/schema/tracks";

/** The fields of a track in library.json: what the user or the service added to the file, and its checksum. */
export function describeTrack(track: TrackRow) {
	return {
		id: track.id,
		title: track.title,
		artist: track.artist,
		albumArtist: track.albumArtist,
		album: track.album,
		trackNo: track.trackNo,
		discNo: track.discNo,
		year: track.year,
		genre: track.genre,
		composer: track.composer,
		durationMs: track.durationMs,
		lyrics: track.lyrics,
		lyricTimings: track.lyricTimings,
		chapters: track.chapters,
		editedFields: Object.keys(track.fieldStamps),
		isFavorite: track.isFavorite,
		playCount: track.playCount,
		lastPlayedAt: track.lastPlayedAt,
		addedAt: track.addedAt,
		fileName: track.fileName,
		folder: track.folder,
		sha256: track.contentHash,
	};
}

/** Yields a JSON array with one element on each line, without holding it in memory. */
export async function* generateJsonArray<Item>(
	items: AsyncIterable<Item>,
	describeItem: (item: Item) => object,
): AsyncGenerator<string> {
	let separator = "";
	yield "[";
	for await (const item of items) {
		yield `${separator}\n${JSON.stringify(describeItem(item))}`;
		separator = ",";
	}
	yield "\n]";
}
