import { useAtomValue } from "jotai";
import { AlbumTile } from "~/components/items/album-tile";
import { TileGrid } from "~/components/tile-grid";
import { useAccount } from "~/hooks/use-client";
import { EmptyLibrary } from "./empty-library";

export function AlbumsSection() {
	const { ids } = useAtomValue(
		useAccount().library.albums.getListAtom("title"),
	);
	return (
		<TileGrid
			items={ids}
			getKey={String}
			renderTile={(albumId) => <AlbumTile albumId={albumId} />}
			empty={<EmptyLibrary />}
		/>
	);
}
