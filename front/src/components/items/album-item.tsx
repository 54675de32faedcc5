import { memo } from "react";
import { openAlbumMenu } from "~/actions/album-menu";
import { useAccount } from "~/hooks/use-client";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { formatSongCount } from "~/translations/cached-text";
import { formatFacts } from "~/translations/format";
import { Cover } from "../cover";
import { Item, type ItemOptions } from "./item";

interface AlbumItemProps extends ItemOptions {
	id: string;
	/** Shows the year and song count instead, for the artist's own page. */
	hidesArtist?: boolean;
}

export const AlbumItem = memo(function AlbumItem({
	id,
	hidesArtist,
	...props
}: AlbumItemProps) {
	const account = useAccount();
	const album = useLibrarySelector(({ albums }) => albums.getAlbum(id));
	if (!album) return null;
	return (
		<Item
			{...props}
			href={`/albums/${id}`}
			title={album.title}
			subtitle={
				hidesArtist
					? formatFacts(
							album.year,
							formatSongCount(album.trackIds.length),
						)
					: album.artist
			}
			renderCover={(size) => (
				<Cover
					artworkKey={album.artworkKey}
					name={album.title}
					size={size}
				/>
			)}
			onContextMenu={(event) => openAlbumMenu(account, album, event)}
		/>
	);
});
