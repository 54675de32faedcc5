import type { Track } from "@cratewell/models/track";
import type { LibraryState } from "./library-state";

interface FileIndex {
	trackIdsByHash: Map<string, string>;
	sizesBytes: Set<number>;
}

/** Entries are never removed, so a hash can map to a track that has left the library. */
function createFileIndex({ tracks }: LibraryState): FileIndex {
	const index: FileIndex = {
		trackIdsByHash: new Map(),
		sizesBytes: new Set(),
	};
	function addTrack({ id, contentHash, sizeBytes }: Track) {
		index.trackIdsByHash.set(contentHash, id);
		index.sizesBytes.add(sizeBytes);
	}
	for (const track of tracks.listItems()) addTrack(track);
	tracks.onChange((changes) => {
		for (const { next } of changes) if (next) addTrack(next);
	});
	return index;
}

/** Finds tracks by their original file. The index is built on first use, then follows each change. */
export class TrackFiles {
	private readonly state: LibraryState;
	private index?: FileIndex;

	constructor(state: LibraryState) {
		this.state = state;
	}

	/** False if no track has a file of `sizeBytes`. */
	mayHaveSize(sizeBytes: number): boolean {
		return this.getIndex().sizesBytes.has(sizeBytes);
	}

	findTrack(contentHash: string | undefined): Track | undefined {
		const trackId = this.getIndex().trackIdsByHash.get(contentHash ?? "");
		return trackId ? this.state.tracks.getItem(trackId) : undefined;
	}

	private getIndex(): FileIndex {
		this.index ??= createFileIndex(this.state);
		return this.index;
	}
}
