import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { createRemoveEntriesAction } from "~/actions/playlist";
import { TrackRow } from "~/components/items/track-row";
import { selectRowLayout } from "~/components/items/track-row-layout";
import { ROW_PADDING } from "~/components/row";
import { ListSkeleton } from "~/components/skeleton";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { SearchField } from "~/primitives/search-field";
import { VirtualList } from "~/primitives/virtual-list";
import { EmptyLibrary } from "../library/empty-library";
import { NoResults } from "../search/no-results";
import { useSearchResults } from "../search/use-search-results";
import { PlaylistRoute, type PlaylistScreenProps } from "./playlist-route";
import { PlaylistTaskScreen } from "./playlist-task-screen";

/** The library's songs as check boxes, checked where the song is in the playlist. */
function AddSongsScreen({ playlist }: PlaylistScreenProps) {
	const { t } = useTranslation();
	const { contentWidth, gutter } = useLayout();
	const account = useAccount();
	const { playlists, songs } = account.library;
	const [query, setQuery] = useState("");
	const isSearching = query.trim() !== "";
	const allSongs = useAtomValue(songs.getListAtom("title"));
	const results = useSearchResults(query);
	const trackIds = isSearching ? results.trackIds : allSongs.ids;
	const memberIds = useMemo(() => new Set(playlist.trackIds), [playlist]);
	const layout = selectRowLayout(contentWidth);

	function toggleTrack(trackId: string) {
		const entryIds = playlist.entries
			.filter((entry) => entry.trackId === trackId)
			.map(({ id }) => id);
		return entryIds.length > 0
			? createRemoveEntriesAction(account, playlist.id, entryIds).run()
			: playlists.addTracks(playlist.id, [trackId]);
	}

	return (
		<PlaylistTaskScreen
			title={t("library.playlists.addSongs")}
			playlist={playlist}
		>
			<View style={styles.field(gutter)}>
				<SearchField value={query} onChangeText={setQuery} />
			</View>
			<VirtualList
				items={trackIds}
				getKey={String}
				itemHeight={layout.height}
				paddingHorizontal={gutter - ROW_PADDING}
				scrollResetKey={query}
				renderItem={(trackId, index) => (
					<TrackRow
						trackId={trackId}
						index={index}
						layout={layout}
						isSelected={memberIds.has(trackId)}
						onPress={() => runCommand(() => toggleTrack(trackId))}
					/>
				)}
				empty={
					isSearching ? (
						<NoResults />
					) : (
						<EmptyLibrary
							skeleton={<ListSkeleton layout={layout} />}
						/>
					)
				}
			/>
		</PlaylistTaskScreen>
	);
}

export function AddSongsPage() {
	return <PlaylistRoute screen={AddSongsScreen} />;
}

const styles = StyleSheet.create({
	field: (paddingHorizontal: number) => ({
		paddingHorizontal,
		paddingVertical: 8,
	}),
});
