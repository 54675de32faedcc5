import type { LibraryPlaylist } from "@cratewell/state/library/playlist-index";
import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ComponentType } from "react";
import { MissingScreen } from "~/components/collection/missing-screen";
import { useAccount } from "~/hooks/use-client";
import { useLeaveWhenRemoved } from "~/hooks/use-leave-when-removed";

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
	const playlist = useAtomValue(
		useAccount().library.playlists.getPlaylistAtom(id),
	);
	useLeaveWhenRemoved(playlist !== undefined);
	return playlist ? (
		<PlaylistScreen playlist={playlist} />
	) : (
		<MissingScreen />
	);
}
