import type { Album } from "@cratewell/state/library/album";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { openAlbumMenu } from "~/actions/album-menu";
import { createGoToArtistAction } from "~/actions/go-to-artist";
import { createAddToPlaylistAction } from "~/actions/playlist";
import { ActionButton } from "~/components/action-button";
import { CollectionScreen } from "~/components/collection/collection-screen";
import { MissingScreen } from "~/components/collection/missing-screen";
import { Cover } from "~/components/cover";
import { DownloadButton } from "~/components/downloads/download-button";
import {
	ALBUM_ROW_LAYOUT,
	COMPILATION_ROW_LAYOUT,
} from "~/components/items/track-row-layout";
import { TrackList } from "~/components/track-list/track-list";
import { useAccount } from "~/hooks/use-client";
import { useLeaveWhenRemoved } from "~/hooks/use-leave-when-removed";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";
import { formatSongCount } from "~/translations/cached-text";
import { formatDuration, formatFacts } from "~/translations/format";
import { useRouteAlbum } from "./use-route-album";

function ArtistLink({ album }: { album: Album }) {
	return (
		<Touchable
			label={album.artist}
			href={`/artists/${album.artists[0]?.id}`}
			onPress={createGoToArtistAction(album.artists).run}
			feedback="dim"
			style={styles.artistLink}
		>
			<Text variant="subheading" numberOfLines={1}>
				{album.artist}
			</Text>
		</Touchable>
	);
}

function AlbumScreen({ album }: { album: Album }) {
	const { t } = useTranslation();
	const account = useAccount();
	const { title, trackIds, discs } = album;
	const tracks = trackIds.flatMap((id) => account.library.getTrack(id) ?? []);
	const formats = new Set(tracks.map(({ format }) => format.toUpperCase()));
	const hasGuestArtists = [...album.credits.keys()].some(
		(id) => !album.artists.some((artist) => artist.id === id),
	);
	const discHeadings = useMemo(
		() =>
			discs.length > 1
				? new Map(
						discs.map((disc) => [
							disc.trackIds[0],
							t("library.disc", { number: disc.discNo }),
						]),
					)
				: undefined,
		[discs, t],
	);
	return (
		<CollectionScreen
			title={title}
			byline={<ArtistLink album={album} />}
			facts={formatFacts(
				album.year,
				formatSongCount(trackIds.length),
				formatDuration(album.durationMs),
				[...formats].join(", "),
			)}
			trackIds={trackIds}
			renderCover={(size) => (
				<Cover artworkKey={album.artworkKey} name={title} size={size} />
			)}
			buttons={
				<>
					<DownloadButton trackIds={trackIds} />
					<ActionButton
						action={createAddToPlaylistAction(trackIds)}
					/>
				</>
			}
			onOpenMenu={(event) => openAlbumMenu(account, album, event)}
			renderList={(listProps) => (
				<TrackList
					{...listProps}
					trackIds={trackIds}
					albumId={album.id}
					headings={discHeadings}
					rowLayout={
						hasGuestArtists
							? COMPILATION_ROW_LAYOUT
							: ALBUM_ROW_LAYOUT
					}
				/>
			)}
		/>
	);
}

export function AlbumPage() {
	const album = useRouteAlbum();
	useLeaveWhenRemoved(album !== undefined);
	return album ? <AlbumScreen album={album} /> : <MissingScreen />;
}

const styles = StyleSheet.create({
	artistLink: {
		maxWidth: "100%",
		minHeight: SIZES.touchTarget,
		justifyContent: "center",
		marginTop: -4,
		marginBottom: -6,
		borderRadius: RADII.base,
	},
});
