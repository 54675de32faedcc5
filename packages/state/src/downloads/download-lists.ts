import { type Atom, atom } from "jotai/vanilla";
import type { LibraryEngine } from "../library/library-engine";
import type { Download, DownloadIndex } from "./download-index";

/** The finished downloads, as the Downloads screen lists them. */
export class DownloadLists {
	/** By artist, then in album order. */
	readonly inLibraryAtom: Atom<readonly Download[]>;
	/** The downloads whose tracks left the library without a deletion, as after a restored backup. */
	readonly onlyCopiesAtom: Atom<readonly Download[]>;
	/** Audio and covers. */
	readonly usedBytesAtom: Atom<number>;

	constructor(library: LibraryEngine, index: DownloadIndex) {
		const downloadsAtom = index.downloads.entriesAtom;
		this.usedBytesAtom = atom((get) =>
			[
				...get(downloadsAtom).values(),
				...get(index.covers.entriesAtom).values(),
			].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
		);
		this.inLibraryAtom = atom((get) => {
			const downloads = get(downloadsAtom);
			if (downloads.size === 0) return [];
			return get(library.songs.getListAtom("artist")).ids.flatMap(
				(id) => downloads.get(id) ?? [],
			);
		});
		this.onlyCopiesAtom = atom((get) => {
			if (!get(library.isLoadedAtom)) return [];
			// It changes whenever a track enters or leaves the library.
			get(library.covers.versionAtom);
			return [...get(downloadsAtom).values()].filter(
				({ trackId }) => !library.getTrack(trackId),
			);
		});
	}
}
