import { useAtomValue } from "jotai";
import { memo } from "react";
import { useAccount } from "~/hooks/use-client";
import { Cover } from "../cover";
import { Tile } from "../tile-grid";

export const AlbumTile = memo(function AlbumTile({
	albumId,
}: {
	albumId: string;
}) {
	const album = useAtomValue(
		useAccount().library.albums.getAlbumAtom(albumId),
	);
	if (!album) return null;
	return (
		<Tile
			href={`/albums/${albumId}`}
			title={album.title}
			subtitle={album.artist}
			cover={<Cover artworkKey={album.artworkKey} name={album.title} />}
		/>
	);
});
