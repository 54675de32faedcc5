import type { Atom } from "jotai/vanilla";
import { isInUnknownAlbum } from "./album";
import { type Albums, getAlbumId } from "./albums";
import type { LibraryState } from "./library-state";

const MOSAIC_SIZE = 4;
/** Bounds the work for a long list that has few distinct covers. */
const MAX_MOSAIC_TRACK_COUNT = 200;

/** Comparing two separately built copies of a URI would read megabytes on each render. */
const pendingImageUris = new WeakMap<object, string>();

/** Which cover each track shows. */
export class Covers {
	/** Changes when the cover of a track may have changed. */
	readonly versionAtom: Atom<number>;
	private readonly state: LibraryState;
	private readonly albums: Albums;

	constructor(state: LibraryState, albums: Albums) {
		this.state = state;
		this.albums = albums;
		let version = 0;
		state.tracks.onChange((changes) => {
			if (
				changes.some(
					({ previous, next }) =>
						previous?.artworkKey !== next?.artworkKey ||
						previous?.albumKey !== next?.albumKey,
				)
			)
				version++;
		});
		this.versionAtom = state.createAtom(() => version);
	}

	/** Returns the track's own artwork key, else its album's, except in an Unknown Album. */
	getCoverKey(trackId: string): string | null {
		const track = this.state.tracks.getItem(trackId);
		if (!track) return null;
		if (track.artworkKey || isInUnknownAlbum(track))
			return track.artworkKey;
		return this.albums.getAlbum(getAlbumId(track))?.artworkKey ?? null;
	}

	/** Returns the first four distinct covers of a playlist or mix, or fewer. */
	listMosaicKeys(trackIds: readonly string[]): string[] {
		const keys = new Set<string>();
		for (const trackId of trackIds.slice(0, MAX_MOSAIC_TRACK_COUNT)) {
			const key = this.getCoverKey(trackId);
			if (key) keys.add(key);
			if (keys.size === MOSAIC_SIZE) break;
		}
		return [...keys];
	}

	/** Returns `listMosaicKeys` as an atom. Each call creates one, so memoize it by `trackIds`. */
	createMosaicAtom(trackIds: readonly string[]): Atom<string[]> {
		return this.state.createDeepEqualAtom(() =>
			this.listMosaicKeys(trackIds),
		);
	}

	/** Returns a `data:` URI if `artworkKey` names an image in the outbox, which the server has no URL for. */
	getPendingImageUri(artworkKey: string): string | undefined {
		const image = this.state.localCopy.outbox.images.get(artworkKey);
		if (!image) return undefined;
		const uri =
			pendingImageUris.get(image) ??
			`data:${image.mimeType};base64,${image.base64}`;
		pendingImageUris.set(image, uri);
		return uri;
	}
}
