import { type ReactElement, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { IconButton } from "~/primitives/icon-button";
import type { ListFrameProps } from "~/primitives/virtual-list-props";
import { formatMenuLabel } from "~/translations/cached-text";
import { Screen, ScreenHeader } from "../screen";
import {
	CollectionHeader,
	type CollectionHeaderProps,
	useHeaderLayout,
} from "./collection-header";

/** The scroll offset at which a large title beside the cover has left the screen. */
const SIDE_TITLE_OFFSET = 140;
/** The same for a title under the cover, less the cover's size. */
const STACKED_TITLE_OFFSET = 48;

interface CollectionScreenProps extends CollectionHeaderProps {
	onOpenMenu(event: GestureResponderEvent): void;
	/** Renders the screen's list, which must take `listProps`. */
	renderList(listProps: ListFrameProps): ReactElement;
}

/** The page of an album, artist, playlist, mix or smart list. On phones, `buttons` move to the top bar. */
export function CollectionScreen({
	onOpenMenu,
	renderList,
	buttons,
	...headerProps
}: CollectionScreenProps) {
	const { title, trackIds, isCoverRound } = headerProps;
	const { isSideBySide, coverSize } = useHeaderLayout(title, isCoverRound);
	const titleOffset = isSideBySide
		? SIDE_TITLE_OFFSET
		: coverSize + STACKED_TITLE_OFFSET;
	const [isScrolledPastTitle, setIsScrolledPastTitle] = useState(false);
	const allButtons = (
		<>
			{buttons}
			<IconButton
				icon="more"
				label={formatMenuLabel(title)}
				onPress={onOpenMenu}
			/>
		</>
	);
	const hasInlineButtons = isSideBySide && trackIds.length > 0;
	return (
		<Screen title={title} backdropColors={useCoverColors(trackIds[0])}>
			<ScreenHeader
				hasBackButton
				title={isScrolledPastTitle ? title : undefined}
			>
				{!hasInlineButtons && (
					<View style={styles.topButtons}>{allButtons}</View>
				)}
			</ScreenHeader>
			{renderList({
				header: (
					<CollectionHeader
						{...headerProps}
						buttons={hasInlineButtons && allButtons}
					/>
				),
				onScroll: (offset) =>
					setIsScrolledPastTitle(offset > titleOffset),
			})}
		</Screen>
	);
}

const styles = StyleSheet.create({
	// Lines the dots up with those of the rows.
	topButtons: { flexDirection: "row", marginRight: -8 },
});
