import type { Account } from "@cratewell/state/client";
import { listArtistLinks } from "@cratewell/state/library/album";
import { getAlbumId } from "@cratewell/state/library/albums";
import { router } from "expo-router";
import { t } from "i18next";
import type { GestureResponderEvent } from "react-native";
import { TrackCover } from "~/components/items/track-cover";
import { openMenu } from "~/components/menu";
import { SIZES } from "~/theme/tokens";
import type { Action } from "./action";
import { createDownloadAction } from "./download";
import { createFavoriteAction } from "./favorite";
import { createGoToArtistAction } from "./go-to-artist";
import { createAddToQueueAction, createPlayNextAction } from "./playback";
import { createAddToPlaylistAction } from "./playlist";
import { createDeleteAction, createEditAction } from "./track-editing";

interface TrackMenuOptions {
	/** Replaces Play next and Add to queue. */
	queueActions?: Action[];
	/** The commands of the list that the track is in, such as Remove from playlist. They replace Delete. */
	listActions?: Action[];
	/** The album that is on screen, which needs no link. */
	currentAlbumId?: string;
	/** True on a screen that covers the tabs, such as Now Playing. Links then close it. */
	isAboveTabs?: boolean;
	/** Adds Select, which starts multi-select. */
	onSelect?(): void;
}

export function openTrackMenu(
	account: Account,
	trackId: string,
	event?: GestureResponderEvent,
	options: TrackMenuOptions = {},
): void {
	const track = account.library.getTrack(trackId);
	if (!track) return;
	const trackIds = [trackId];
	const {
		queueActions = [
			createPlayNextAction(account, trackIds),
			createAddToQueueAction(account, trackIds),
		],
		listActions = [createDeleteAction(account, trackIds)],
		onSelect,
	} = options;
	const albumId = getAlbumId(track);
	const navigate = options.isAboveTabs ? router.dismissTo : router.navigate;
	openMenu(
		{
			title: track.title,
			subtitle: track.artist,
			cover: <TrackCover trackId={trackId} size={SIZES.rowArtwork} />,
			titleAction: createFavoriteAction(account, trackIds),
			shortcuts: [...queueActions, createAddToPlaylistAction(trackIds)],
			groups: [
				[
					createDownloadAction(account, { trackIds }),
					albumId !== options.currentAlbumId && {
						label: t("library.goToAlbum"),
						icon: "album",
						run: () => navigate(`/albums/${albumId}`),
					},
					createGoToArtistAction(
						listArtistLinks(track.artist),
						navigate,
					),
				],
				[
					onSelect !== undefined && {
						label: t("library.selection.start"),
						icon: "select",
						run: onSelect,
					},
					createEditAction(account, trackIds),
					...listActions,
				],
			],
		},
		event,
	);
}
