import { memo } from "react";
import { openArtistMenu } from "~/actions/artist-menu";
import { useAccount } from "~/hooks/use-client";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { formatSongCount } from "~/translations/cached-text";
import { Cover } from "../cover";
import { Item, type ItemOptions } from "./item";

export const ArtistItem = memo(function ArtistItem({
	id,
	...props
}: ItemOptions & { id: string }) {
	const account = useAccount();
	const artist = useLibrarySelector(({ artists }) => artists.getArtist(id));
	if (!artist) return null;
	return (
		<Item
			{...props}
			isCentered
			href={`/artists/${id}`}
			title={artist.name}
			subtitle={formatSongCount(artist.trackIds.length)}
			renderCover={(size) => (
				<Cover
					shape="circle"
					artworkKey={artist.artworkKey}
					name={artist.name}
					size={size}
				/>
			)}
			onContextMenu={(event) => openArtistMenu(account, artist, event)}
		/>
	);
});
