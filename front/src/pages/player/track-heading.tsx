import type { Track } from "@cratewell/models/track";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TrackCover } from "~/components/items/track-cover";
import { FavoriteButton } from "~/components/player/favorite-button";
import { useChapters } from "~/components/player/use-chapters";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";
import { formatFacts } from "~/translations/format";
import { useActiveIndex } from "./use-active-index";

/** Longer titles take the smaller type size, so that most fit on a line. */
const MAX_LARGE_TITLE_LENGTH = 20;

interface TrackHeadingProps {
	track: Track;
	/** `withCover` stands in for the artwork while a panel has its place. */
	variant: "large" | "compact" | "withCover";
}

export function TrackHeading({ track, variant }: TrackHeadingProps) {
	const { chapters, startTimesMs } = useChapters(track);
	const chapter = chapters[useActiveIndex(startTimesMs)];
	const isLarge = variant === "large";
	const titleVariants = {
		large:
			track.title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title",
		compact: "heading",
		withCover: "item",
	} as const;
	return (
		<View style={styles.row}>
			{variant === "withCover" && (
				<TrackCover trackId={track.id} size={SIZES.touchTarget} />
			)}
			<View style={styles.text}>
				<Text
					role="heading"
					aria-level={2}
					variant={titleVariants[variant]}
					numberOfLines={isLarge ? 2 : 1}
				>
					{track.title}
				</Text>
				<Text
					variant={isLarge ? "subheading" : "body"}
					color="secondary"
					numberOfLines={1}
				>
					{formatFacts(chapter?.title, track.artist)}
				</Text>
			</View>
			<FavoriteButton track={track} />
		</View>
	);
}

const styles = StyleSheet.create({
	// The margin lines the heart's glyph up with the end of the scrubber.
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		marginRight: -12,
	},
	text: { flexGrow: 1, flexShrink: 1 },
});
