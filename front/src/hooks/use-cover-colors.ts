import { useMemo } from "react";
import { generateArtworkColors } from "~/theme/artwork-colors";
import { useAccount } from "./use-client";
import { useLibrarySelector } from "./use-library-selector";

/** The backdrop colours of a track's cover, generated or real. Undefined without a track. */
export function useCoverColors(trackId = ""): readonly string[] | undefined {
	const { library } = useAccount();
	const artworkKey = useLibrarySelector(({ covers }) =>
		covers.getCoverKey(trackId),
	);
	const albumTitle = library.getTrack(trackId)?.album;
	const colors = artworkKey
		? library.getArtwork(artworkKey)?.colors
		: undefined;
	return useMemo(
		() =>
			colors ??
			(albumTitle ? generateArtworkColors(albumTitle) : undefined),
		[colors, albumTitle],
	);
}
