import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { Text } from "~/primitives/text";
import { RADII } from "~/theme/tokens";
import { ROW_PADDING } from "../row";
import { PlayButtons } from "./play-buttons";

/** From this content width, the cover moves to the left of the text. */
const MIN_SIDE_BY_SIDE_WIDTH = 660;
const MIN_COVER_SIZE = 96;
const MAX_COVER_SIZE = 240;
/** A cover above the text shrinks to leave this much, so that Play clears the mini player. */
const RESERVED_HEIGHTS = { shortTitle: 436, longTitle: 464 };
/** Longer titles use the next smaller type. */
const MAX_SHORT_TITLE_LENGTH = 32;

export interface CollectionHeaderProps {
	title: string;
	/** Under the title, such as the artist's link. */
	byline?: ReactNode;
	facts: string;
	trackIds: readonly string[];
	renderCover(size: number): ReactNode;
	isCoverRound?: boolean;
	/** Icon buttons after Play and Shuffle. */
	buttons?: ReactNode;
}

export function useHeaderLayout(title: string, isCoverRound = false) {
	const { contentWidth, contentHeight } = useLayout();
	const isSideBySide = contentWidth >= MIN_SIDE_BY_SIDE_WIDTH;
	const isTitleLong = title.length > MAX_SHORT_TITLE_LENGTH;
	const reservedHeight = isSideBySide
		? 0
		: RESERVED_HEIGHTS[isTitleLong ? "longTitle" : "shortTitle"];
	const fittingSize = Math.min(
		MAX_COVER_SIZE,
		contentWidth * (isCoverRound ? 0.42 : 0.6),
		contentHeight * 0.3,
		contentHeight - reservedHeight,
	);
	const coverSize = Math.round(Math.max(MIN_COVER_SIZE, fittingSize));
	return { isSideBySide, isTitleLong, coverSize };
}

export function CollectionHeader({
	title,
	byline,
	facts,
	trackIds,
	renderCover,
	isCoverRound = false,
	buttons,
}: CollectionHeaderProps) {
	const { isSideBySide, isTitleLong, coverSize } = useHeaderLayout(
		title,
		isCoverRound,
	);
	const align = isSideBySide ? "left" : "center";
	const [shortVariant, longVariant] = isSideBySide
		? (["display", "title"] as const)
		: (["title", "heading"] as const);
	return (
		<View style={styles.header(isSideBySide)}>
			<View style={styles.cover(isCoverRound)}>
				{renderCover(coverSize)}
			</View>
			<View style={isSideBySide ? styles.sideText : styles.stackedText}>
				<Text
					role="heading"
					aria-level={1}
					variant={isTitleLong ? longVariant : shortVariant}
					align={align}
					// In browsers, a line limit also clips deep descenders, as in Arabic.
					numberOfLines={isTitleLong ? 3 : undefined}
					style={styles.title}
				>
					{title}
				</Text>
				{byline}
				<Text
					color="secondary"
					align={align}
					style={!byline && styles.factsUnderTitle}
				>
					{facts}
				</Text>
				{trackIds.length > 0 && (
					<View style={styles.buttons}>
						<PlayButtons
							trackIds={trackIds}
							isStretched={!isSideBySide}
						/>
						{buttons && (
							<View style={styles.iconButtons}>{buttons}</View>
						)}
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: (isSideBySide: boolean) => ({
		flexDirection: isSideBySide ? "row" : "column",
		alignItems: isSideBySide ? "flex-end" : "center",
		gap: isSideBySide ? 32 : 20,
		paddingHorizontal: ROW_PADDING,
		paddingTop: 8,
		paddingBottom: isSideBySide ? 28 : 12,
	}),
	cover: (isRound: boolean) => ({
		borderRadius: isRound ? RADII.pill : RADII.base,
		boxShadow: "0 5px 15px rgba(0, 0, 0, 0.3)",
	}),
	sideText: { flex: 1, alignItems: "flex-start" },
	stackedText: { alignSelf: "stretch", alignItems: "center" },
	title: { alignSelf: "stretch" },
	factsUnderTitle: { marginTop: 8 },
	buttons: {
		alignSelf: "stretch",
		flexDirection: "row",
		flexWrap: "wrap",
		gap: 12,
		marginTop: 20,
	},
	iconButtons: { flexDirection: "row" },
});
