import type { PlaylistEntry } from "@cratewell/models/playlist";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import {
	createAddSongsAction,
	createDeletePlaylistAction,
	createRemoveEntriesAction,
	createRenamePlaylistAction,
} from "~/actions/playlist";
import { createMoveActions } from "~/actions/reorder";
import { openTrackMenu } from "~/actions/track-menu";
import { TrackRow } from "~/components/items/track-row";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { useBottomInset, useLayout } from "~/hooks/use-layout";
import { Chip } from "~/primitives/chip";
import { ReorderableList } from "~/primitives/reorderable-list";
import { Text } from "~/primitives/text";
import { EmptyPlaylist } from "./empty-playlist";
import { PlaylistRoute, type PlaylistScreenProps } from "./playlist-route";
import { PlaylistTaskScreen } from "./playlist-task-screen";

function PlaylistEditor({ playlist }: PlaylistScreenProps) {
	const { t } = useTranslation();
	const account = useAccount();
	const { library } = account;
	const { gutter, isCompact } = useLayout();
	const { id, entries } = playlist;
	const playlistActions = [
		createAddSongsAction(id),
		createRenamePlaylistAction(account, playlist),
		createDeletePlaylistAction(account, playlist),
	];

	function moveEntry(entry: PlaylistEntry, toIndex: number) {
		runCommand(() => library.playlists.moveEntry(id, entry.id, toIndex));
	}

	function openEntryMenu(index: number, event: GestureResponderEvent) {
		const entry = entries[index];
		if (!entry) return;
		openTrackMenu(account, entry.trackId, event, {
			listActions: [
				...createMoveActions(index, entries.length, (toIndex) =>
					moveEntry(entry, toIndex),
				),
				createRemoveEntriesAction(account, id, [entry.id]),
			],
		});
	}

	return (
		<PlaylistTaskScreen
			title={t("library.playlists.edit")}
			playlist={playlist}
		>
			<ReorderableList
				items={entries}
				getKey={(entry) => entry.id}
				getLabel={(entry) =>
					library.getTrack(entry.trackId)?.title ?? ""
				}
				renderItem={(entry, index) => (
					<TrackRow
						trackId={entry.trackId}
						index={index}
						onPress={openEntryMenu}
						// The row opens the same menu, so a small phone gives the button's space to the title.
						onOpenMenu={isCompact ? undefined : openEntryMenu}
					/>
				)}
				onMove={moveEntry}
				onRemove={(entry) =>
					runCommand(
						createRemoveEntriesAction(account, id, [entry.id]).run,
					)
				}
				paddingHorizontal={gutter - ROW_PADDING}
				paddingBottom={useBottomInset()}
				header={
					<View style={styles.header}>
						<Text
							role="heading"
							aria-level={2}
							variant={isCompact ? "heading" : "title"}
							numberOfLines={2}
						>
							{playlist.name}
						</Text>
						<View style={styles.actions}>
							{playlistActions.map(({ label, run }) => (
								<Chip
									key={label}
									label={label}
									isCompact={isCompact}
									onPress={() => runCommand(run)}
								/>
							))}
						</View>
					</View>
				}
				empty={<EmptyPlaylist playlistId={id} />}
			/>
		</PlaylistTaskScreen>
	);
}

export function PlaylistEditorPage() {
	return <PlaylistRoute screen={PlaylistEditor} />;
}

const styles = StyleSheet.create({
	header: { gap: 4, padding: ROW_PADDING },
	actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
