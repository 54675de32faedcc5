import { useCallback, useMemo } from "react";
import type { GestureResponderEvent } from "react-native";
import {
	createEditPlaylistAction,
	createRemoveEntriesAction,
} from "~/actions/playlist";
import { openPlaylistMenu } from "~/actions/playlist-menu";
import { ActionButton } from "~/components/action-button";
import { CollectionScreen } from "~/components/collection/collection-screen";
import { DownloadButton } from "~/components/downloads/download-button";
import { Mosaic } from "~/components/mosaic";
import { MenuButton } from "~/components/row";
import { Screen, ScreenHeader } from "~/components/screen";
import { TrackList } from "~/components/track-list/track-list";
import { useAccount } from "~/hooks/use-client";
import { ScrollColumn } from "~/primitives/scroll-column";
import { formatSongCount } from "~/translations/cached-text";
import { formatDuration, formatFacts } from "~/translations/format";
import { EmptyPlaylist } from "./empty-playlist";
import { PlaylistRoute, type PlaylistScreenProps } from "./playlist-route";

function PlaylistScreen({ playlist }: PlaylistScreenProps) {
	const account = useAccount();
	const { id, name, trackIds, entries } = playlist;
	const entryIds = useMemo(() => entries.map((entry) => entry.id), [entries]);
	const createListActions = useCallback(
		(rowKeys: readonly string[]) => [
			createRemoveEntriesAction(account, id, rowKeys),
		],
		[account, id],
	);
	const showMenu = (event: GestureResponderEvent) =>
		openPlaylistMenu(account, playlist, event);
	if (trackIds.length === 0)
		return (
			<Screen title={name}>
				<ScreenHeader hasBackButton title={name}>
					<MenuButton name={name} onPress={showMenu} />
				</ScreenHeader>
				<ScrollColumn>
					<EmptyPlaylist playlistId={id} />
				</ScrollColumn>
			</Screen>
		);
	return (
		<CollectionScreen
			title={name}
			facts={formatFacts(
				formatSongCount(trackIds.length),
				formatDuration(playlist.durationMs),
			)}
			trackIds={trackIds}
			renderCover={(size) => (
				<Mosaic trackIds={trackIds} name={name} size={size} />
			)}
			buttons={
				<>
					<DownloadButton trackIds={trackIds} listId={id} />
					<ActionButton action={createEditPlaylistAction(id)} />
				</>
			}
			onOpenMenu={showMenu}
			renderList={(listProps) => (
				<TrackList
					{...listProps}
					trackIds={trackIds}
					rowKeys={entryIds}
					createListActions={createListActions}
				/>
			)}
		/>
	);
}

export function PlaylistPage() {
	return <PlaylistRoute screen={PlaylistScreen} />;
}
