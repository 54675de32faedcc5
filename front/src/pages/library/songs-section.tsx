import type { Preference } from "@cratewell/state/device/preferences";
import type { SongSort } from "@cratewell/state/library/songs";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createPlayActions } from "~/actions/menu-shortcuts";
import { ActionButton } from "~/components/action-button";
import { PlayButtons } from "~/components/collection/play-buttons";
import { selectHeadedRowLayout } from "~/components/items/track-row-layout";
import { ROW_PADDING } from "~/components/row";
import { ListSkeleton } from "~/components/skeleton";
import { TrackList } from "~/components/track-list/track-list";
import { useAccount, usePreference } from "~/hooks/use-client";
import { useAvailableList } from "~/hooks/use-downloads";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";
import { useLayout } from "~/hooks/use-layout";
import { formatSongCount } from "~/translations/cached-text";
import { EmptyLibrary } from "./empty-library";
import { useSectionBackdrop } from "./section-backdrop";
import { SectionHeader } from "./section-header";
import { SongTableHeader } from "./song-table-header";
import { SortButton, type SortOrder } from "./sort-button";
import { useLetterRail } from "./use-letter-rail";

const SORTS: SongSort[] = [
	"title",
	"artist",
	"album",
	"recentlyAdded",
	"year",
	"playCount",
	"duration",
];
const SONG_ORDER: Preference<SortOrder<SongSort>> = {
	key: "songOrder",
	defaultValue: { sort: "title", isReversed: false },
};
/** In a shorter window the table's header scrolls away, to leave room for rows. */
const MIN_FIXED_HEADER_WINDOW_HEIGHT = 700;

export function SongsSection() {
	const account = useAccount();
	const [order, setOrder] = usePreference(SONG_ORDER);
	const fullList = useFocusedAtomValue(
		account.library.songs.getListAtom(order.sort, order.isReversed),
	);
	const list = useAvailableList(fullList, "songs");
	const { ids } = list;
	const { rail, listProps } = useLetterRail(list);
	const { contentWidth, gutter } = useLayout();
	const rowLayout = selectHeadedRowLayout(contentWidth);
	const { columns } = rowLayout;
	const isTable = columns.length > 0;
	const { height } = useWindowDimensions();
	const isHeaderFixed = isTable && height >= MIN_FIXED_HEADER_WINDOW_HEIGHT;
	useSectionBackdrop(ids[0]);

	const tableHeader = isTable && (
		<View style={styles.tableHeader(listProps.trailingInset)}>
			<SongTableHeader
				columns={columns}
				order={order}
				onChange={setOrder}
			/>
		</View>
	);
	const skeleton = (
		<>
			{tableHeader}
			<ListSkeleton layout={rowLayout} />
		</>
	);
	const header =
		ids.length === 0 ? null : (
			<>
				<SectionHeader
					summary={formatSongCount(ids.length)}
					sortButton={
						<SortButton
							sorts={SORTS}
							order={order}
							onChange={setOrder}
						/>
					}
				>
					{isTable ? (
						<PlayButtons trackIds={ids} />
					) : (
						<View style={styles.iconButtons}>
							{createPlayActions(account, ids).map((action) => (
								<ActionButton
									key={action.label}
									action={action}
								/>
							))}
						</View>
					)}
				</SectionHeader>
				{tableHeader}
			</>
		);
	return (
		<>
			{rail}
			{isHeaderFixed && (
				<View style={styles.fixedHeader(gutter - ROW_PADDING)}>
					{header}
				</View>
			)}
			<TrackList
				{...listProps}
				rowLayout={rowLayout}
				trackIds={ids}
				header={isHeaderFixed ? null : header}
				reservesScrollBar={isHeaderFixed}
				scrollResetKey={`${order.sort} ${order.isReversed}`}
				empty={<EmptyLibrary skeleton={skeleton} />}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	iconButtons: { flexDirection: "row", marginRight: -8 },
	fixedHeader: (paddingHorizontal: number) => ({
		paddingHorizontal,
		// Takes the width of the list's scroll bar, so that the columns line up.
		_web: { overflow: "hidden", scrollbarGutter: "stable" },
	}),
	tableHeader: (marginRight: number) => ({ marginRight }),
});
