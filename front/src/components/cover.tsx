import type { ArtworkSize } from "@cratewell/models/artwork";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useAtomValue } from "jotai";
import { memo, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Text } from "~/primitives/text";
import { generateArtworkColors } from "~/theme/artwork-colors";
import { RADII, SIZES } from "~/theme/tokens";

const SHAPE_RADII = { rounded: RADII.base, circle: RADII.pill, square: 0 };

interface CoverProps {
	artworkKey: string | null;
	/** Gives the colours and initials when there is no artwork. */
	name: string;
	/** Defaults to the parent's width. */
	size?: number;
	shape?: keyof typeof SHAPE_RADII;
}

const FILL_STYLE = {
	position: "absolute",
	width: "100%",
	height: "100%",
	alignItems: "center",
	justifyContent: "center",
} as const;
const MAX_MEDIUM_WIDTH = 200;

function selectArtworkSize(width = MAX_MEDIUM_WIDTH): ArtworkSize {
	if (width <= SIZES.rowArtwork) return "small";
	return width <= MAX_MEDIUM_WIDTH ? "medium" : "large";
}

function getInitials(name: string): string {
	const letters = name
		.split(/\s+/)
		.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
	return letters.slice(0, 2).join("").toUpperCase();
}

export const Cover = memo(function Cover({
	artworkKey,
	name,
	size,
	shape = "rounded",
}: CoverProps) {
	const { artwork, library } = useAccount();
	const resolveUri = useAtomValue(artwork.uriResolverAtom);
	const [failedUri, setFailedUri] = useState<string | null>(null);
	const artworkSize = selectArtworkSize(size);
	const details = artworkKey ? library.getArtwork(artworkKey) : undefined;
	const uri = artworkKey && resolveUri(artworkKey, artworkSize);
	return (
		<View aria-hidden style={styles.frame(size, SHAPE_RADII[shape])}>
			{uri && uri !== failedUri ? (
				<Image
					alt=""
					source={{ uri, cacheKey: `${artworkKey}-${artworkSize}` }}
					// Decoding a blurhash for every row would cost frames while scrolling.
					placeholder={
						artworkSize === "large" && details
							? { blurhash: details.blurhash }
							: undefined
					}
					recyclingKey={artworkKey}
					onError={() => setFailedUri(uri)}
					style={{
						...FILL_STYLE,
						backgroundColor: details?.colors[0],
					}}
				/>
			) : (
				<LinearGradient
					colors={generateArtworkColors(name)}
					start={[0, 0]}
					end={[1, 1]}
					style={FILL_STYLE}
				>
					<Text
						variant={artworkSize === "small" ? "item" : "display"}
						maxFontSizeMultiplier={1}
						style={styles.initials}
					>
						{getInitials(name)}
					</Text>
				</LinearGradient>
			)}
		</View>
	);
});

const styles = StyleSheet.create((theme) => ({
	frame: (size: number | undefined, borderRadius: number) => ({
		width: size ?? "100%",
		aspectRatio: 1,
		overflow: "hidden",
		borderRadius,
		backgroundColor: theme.colors.divider,
	}),
	initials: { color: "#ffffff" },
}));
