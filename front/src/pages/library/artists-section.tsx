import { useAtomValue } from "jotai";
import { ArtistTile } from "~/components/items/artist-tile";
import { TileGrid } from "~/components/tile-grid";
import { useAccount } from "~/hooks/use-client";
import { EmptyLibrary } from "./empty-library";

export function ArtistsSection() {
	const { ids } = useAtomValue(
		useAccount().library.artists.getListAtom("name"),
	);
	return (
		<TileGrid
			items={ids}
			getKey={String}
			renderTile={(artistId) => <ArtistTile artistId={artistId} />}
			empty={<EmptyLibrary />}
		/>
	);
}
