import type { Account } from "@cratewell/state/client";
import type { Album } from "@cratewell/state/library/album";
import { router } from "expo-router";
import { t } from "i18next";
import type { GestureResponderEvent } from "react-native";
import { Cover } from "~/components/cover";
import { openMenu } from "~/components/menu";
import { SIZES } from "~/theme/tokens";
import { createDownloadAction } from "./download";
import { createGoToArtistAction } from "./go-to-artist";
import { createShortcuts } from "./menu-shortcuts";
import { createPlayAction } from "./playback";
import { createSaveAlbumAction } from "./save-originals";
import { createDeleteAction } from "./track-editing";

export function openAlbumMenu(
	account: Account,
	album: Album,
	event?: GestureResponderEvent,
): void {
	const { title, trackIds } = album;
	openMenu(
		{
			title,
			subtitle: album.artist,
			cover: (
				<Cover
					artworkKey={album.artworkKey}
					name={title}
					size={SIZES.rowArtwork}
				/>
			),
			shortcuts: createShortcuts(account, trackIds),
			groups: [
				[
					createPlayAction(account, trackIds),
					createDownloadAction(account, { trackIds }),
					createGoToArtistAction(album.artists),
				],
				[
					{
						label: t("editing.editAlbum"),
						icon: "edit",
						run: () => router.push(`/albums/${album.id}/edit`),
					},
					createSaveAlbumAction(account, album),
					createDeleteAction(account, trackIds),
				],
			],
		},
		event,
	);
}
