import { normalizeName } from "./album-key";
import type { MixKind } from "./mix";
import { shuffleItems } from "./shuffle";
import { type ListedTrack, selectSmartListIds } from "./smart-lists";
import type { Track } from "./track";

const ARTIST_SHUFFLE_LENGTH = 100;

export type MixTrack = ListedTrack & Pick<Track, "artist">;

/** Takes one random track from each artist in turn, so a large discography cannot fill the mix. */
function shuffleAcrossArtists(tracks: readonly MixTrack[]): string[] {
	const countsByArtist = new Map<string, number>();
	return shuffleItems(tracks)
		.map(({ id, artist }) => {
			const artistKey = normalizeName(artist);
			const roundIndex = countsByArtist.get(artistKey) ?? 0;
			countsByArtist.set(artistKey, roundIndex + 1);
			return { id, roundIndex };
		})
		.sort((left, right) => left.roundIndex - right.roundIndex)
		.slice(0, ARTIST_SHUFFLE_LENGTH)
		.map(({ id }) => id);
}

/** Describes the input of a mix. A stored mix keeps its order while this text is unchanged. */
export function describeMixSource(
	kind: MixKind,
	tracks: readonly MixTrack[],
): string {
	const lines =
		kind === "artistShuffle"
			? tracks.map(({ id, artist }) => `${id} ${artist}`).sort()
			: selectSmartListIds(kind, tracks);
	return lines.join("\n");
}

export function generateMixTrackIds(
	kind: MixKind,
	tracks: readonly MixTrack[],
): string[] {
	if (kind === "artistShuffle") return shuffleAcrossArtists(tracks);
	const trackIds = selectSmartListIds(kind, tracks);
	return kind === "favorites" ? shuffleItems(trackIds) : trackIds;
}
