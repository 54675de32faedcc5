import type { Artist } from "@cratewell/state/library/artists";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { openArtistMenu } from "~/actions/artist-menu";
import { CollectionScreen } from "~/components/collection/collection-screen";
import { MissingScreen } from "~/components/collection/missing-screen";
import { Cover } from "~/components/cover";
import { AlbumItem } from "~/components/items/album-item";
import { TileGrid } from "~/components/tile-grid";
import { useAccount } from "~/hooks/use-client";
import { useLeaveWhenRemoved } from "~/hooks/use-leave-when-removed";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { formatSongCount } from "~/translations/cached-text";
import { formatFacts } from "~/translations/format";

function ArtistScreen({ artist }: { artist: Artist }) {
	const { t } = useTranslation();
	const account = useAccount();
	const { name, albumIds, appearsOnAlbumIds, trackIds } = artist;
	const allAlbumIds = albumIds.concat(appearsOnAlbumIds);
	const headings = new Map([
		[albumIds[0], t("library.sections.albums")],
		[appearsOnAlbumIds[0], t("library.appearsOn")],
	]);
	return (
		<CollectionScreen
			title={name}
			facts={formatFacts(
				albumIds.length > 0 &&
					t("common.albumCount", { count: albumIds.length }),
				formatSongCount(trackIds.length),
			)}
			trackIds={trackIds}
			isCoverRound
			renderCover={(size) => (
				<Cover
					shape="circle"
					artworkKey={artist.artworkKey}
					name={name}
					size={size}
				/>
			)}
			onOpenMenu={(event) => openArtistMenu(account, artist, event)}
			renderList={(listProps) => (
				<TileGrid
					{...listProps}
					items={allAlbumIds}
					getKey={String}
					headings={headings}
					renderTile={(id) => (
						<AlbumItem
							id={id}
							layout="tile"
							hidesArtist={albumIds.includes(id)}
						/>
					)}
				/>
			)}
		/>
	);
}

export function ArtistPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const artist = useLibrarySelector(({ artists }) => artists.getArtist(id));
	useLeaveWhenRemoved(artist !== undefined);
	return artist ? <ArtistScreen artist={artist} /> : <MissingScreen />;
}
