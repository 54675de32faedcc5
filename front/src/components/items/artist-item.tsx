import { t } from "i18next";
import { useAtomValue } from "jotai";
import { memo } from "react";
import { openArtistMenu } from "~/actions/artist-menu";
import { useAccount } from "~/hooks/use-client";
import { Cover } from "../cover";
import { Item, type ItemOptions } from "./item";

export const ArtistItem = memo(function ArtistItem({
	id,
	...props
}: ItemOptions & { id: string }) {
	const account = useAccount();
	const artist = useAtomValue(account.library.artists.getArtistAtom(id));
	if (!artist) return null;
	return (
		<Item
			{...props}
			isCentered
			href={`/artists/${id}`}
			title={artist.name}
			subtitle={t("common.songCount", { count: artist.trackIds.length })}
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
