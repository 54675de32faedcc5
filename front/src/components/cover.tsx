import type { ArtworkSize } from "@cratewell/models/artwork";
import { memo, useEffect, useState } from "react";
import { useAtomSelector } from "~/hooks/use-atom-selector";
import { useAccount } from "~/hooks/use-client";
import { generateArtworkColors } from "~/theme/artwork-colors";
import { RADII, SIZES } from "~/theme/tokens";
import { CoverImage, CoverInitials } from "./cover-art/cover-art";

const SHAPE_RADII = { rounded: RADII.base, circle: RADII.pill, square: 0 };

interface CoverProps {
	artworkKey: string | null;
	/** Gives the colours and initials when there is no artwork. */
	name: string;
	/** Defaults to the parent's width. */
	size?: number;
	shape?: keyof typeof SHAPE_RADII;
	hasInitials?: boolean;
}

const MAX_MEDIUM_WIDTH = 200;
const TYPICAL_TILE_WIDTH = 160;
const INITIALS_SCALE = 0.32;
/** Keeps two Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = "\u200c";

function selectArtworkSize(width = MAX_MEDIUM_WIDTH): ArtworkSize {
	if (width <= SIZES.rowArtwork) return "small";
	return width <= MAX_MEDIUM_WIDTH ? "medium" : "large";
}

function getInitials(name: string): string {
	const letters = name
		.split(/\s+/)
		.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
	return letters.slice(0, 2).join(ZERO_WIDTH_NON_JOINER).toUpperCase();
}

export const Cover = memo(function Cover({
	artworkKey,
	name,
	size,
	shape = "rounded",
	hasInitials = true,
}: CoverProps) {
	const { artwork, library, connectivity, store } = useAccount();
	const [failedUri, setFailedUri] = useState<string | null>(null);
	// A cover that failed without a connection loads again when it returns.
	useEffect(() => {
		if (failedUri)
			return store.sub(connectivity.isOnlineAtom, () =>
				setFailedUri(null),
			);
	}, [failedUri, store, connectivity]);
	const artworkSize = selectArtworkSize(size);
	const details = artworkKey ? library.getArtwork(artworkKey) : undefined;
	const uri = useAtomSelector(
		artwork.uriResolverAtom,
		(resolveUri) => artworkKey && resolveUri(artworkKey, artworkSize),
	);
	const frame = {
		width: size ?? ("100%" as const),
		aspectRatio: 1,
		borderRadius: SHAPE_RADII[shape],
	};
	return uri && uri !== failedUri ? (
		<CoverImage
			frame={frame}
			uri={uri}
			cacheKey={`${artworkKey}-${artworkSize}`}
			backgroundColor={details?.colors[0]}
			// Decoding a blurhash for every row would cost frames while scrolling.
			blurhash={artworkSize === "large" ? details?.blurhash : undefined}
			onError={() => setFailedUri(uri)}
		/>
	) : (
		<CoverInitials
			frame={frame}
			initials={hasInitials ? getInitials(name) : ""}
			colors={generateArtworkColors(name)}
			fontSize={Math.round((size ?? TYPICAL_TILE_WIDTH) * INITIALS_SCALE)}
		/>
	);
});
