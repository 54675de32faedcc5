import type { LibraryPlaylist } from "@cratewell/state/library/playlist-index";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { MissingScreen } from "~/components/collection/missing-screen";
import { useLeaveWhenRemoved } from "~/hooks/use-leave-when-removed";
import { useLibrarySelector } from "~/hooks/use-library-selector";

export interface PlaylistScreenProps {
	playlist: LibraryPlaylist;
}

/** Renders `screen` with the playlist of the route's `id`. */
export function PlaylistRoute({
	screen: PlaylistScreen,
}: {
	screen: ComponentType<PlaylistScreenProps>;
}) {
	const { id } = useLocalSearchParams<{ id: string }>();
	const playlist = useLibrarySelector(({ playlists }) =>
		playlists.getPlaylist(id),
	);
	useLeaveWhenRemoved(playlist !== undefined);
	return playlist ? (
		<PlaylistScreen playlist={playlist} />
	) : (
		<MissingScreen />
	);
}
