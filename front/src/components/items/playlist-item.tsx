import { memo } from "react";
import { openPlaylistMenu } from "~/actions/playlist-menu";
import { useAccount } from "~/hooks/use-client";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { formatSongCount } from "~/translations/cached-text";
import { Mosaic } from "../mosaic";
import { Item, type ItemOptions } from "./item";

export const PlaylistItem = memo(function PlaylistItem({
	id,
	...props
}: ItemOptions & { id: string }) {
	const account = useAccount();
	const playlist = useLibrarySelector(({ playlists }) =>
		playlists.getPlaylist(id),
	);
	if (!playlist) return null;
	const { name, trackIds } = playlist;
	return (
		<Item
			{...props}
			href={`/playlists/${id}`}
			title={name}
			subtitle={formatSongCount(trackIds.length)}
			renderCover={(size) => (
				<Mosaic trackIds={trackIds} name={name} size={size} />
			)}
			onContextMenu={(event) =>
				openPlaylistMenu(account, playlist, event)
			}
		/>
	);
});
