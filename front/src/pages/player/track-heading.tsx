import type { Track } from "@cratewell/models/track";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FavoriteButton } from "~/components/player/favorite-button";
import { useChapters } from "~/components/player/use-chapters";
import { Text } from "~/primitives/text";
import { TYPE_SCALE } from "~/theme/tokens";
import { formatFacts } from "~/translations/format";
import { getNaturalAlignment } from "~/translations/text-direction";
import { useActiveIndex } from "./use-active-index";
import { usePlayerLayout } from "./use-player-layout";

/** Longer titles take the smaller type size, so that most fit on a line. */
const MAX_LARGE_TITLE_LENGTH = 20;

export function TrackHeading({ track }: { track: Track }) {
	const { chapters, startTimesMs } = useChapters(track);
	const chapter = chapters[useActiveIndex(startTimesMs)];
	const { isShort } = usePlayerLayout();
	const isTitleLarge =
		!isShort && track.title.length <= MAX_LARGE_TITLE_LENGTH;
	const maxTitleLineCount = isShort ? 1 : 2;
	const align = getNaturalAlignment(track.title);
	return (
		<View style={styles.row}>
			<View style={styles.text}>
				<Text
					role="heading"
					aria-level={2}
					variant={isTitleLarge ? "title" : "heading"}
					numberOfLines={isTitleLarge ? undefined : maxTitleLineCount}
					align={align}
					style={align === "right" && styles.rightToLeftTitle}
				>
					{track.title}
				</Text>
				<Text
					variant={isShort ? "body" : "subheading"}
					color="secondary"
					align={align}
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
	// A line limit clips Arabic descenders at the heading's own line height.
	rightToLeftTitle: { lineHeight: TYPE_SCALE.title.lineHeight },
});
