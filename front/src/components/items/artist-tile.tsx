import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { Cover } from "../cover";
import { Tile } from "../tile-grid";

export const ArtistTile = memo(function ArtistTile({
	artistId,
}: {
	artistId: string;
}) {
	const { t } = useTranslation();
	const artist = useAtomValue(
		useAccount().library.artists.getArtistAtom(artistId),
	);
	if (!artist) return null;
	return (
		<Tile
			isCentered
			href={`/artists/${artistId}`}
			title={artist.name}
			subtitle={t("common.songCount", { count: artist.trackIds.length })}
			cover={
				<Cover
					isRound
					artworkKey={artist.artworkKey}
					name={artist.name}
				/>
			}
		/>
	);
});
