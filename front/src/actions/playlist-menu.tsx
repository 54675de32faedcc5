import type { Account } from "@cratewell/state/client";
import type { DownloadTarget } from "@cratewell/state/downloads/download-requests";
import type { LibraryPlaylist } from "@cratewell/state/library/playlist-index";
import type { GestureResponderEvent } from "react-native";
import { openMenu } from "~/components/menu";
import { Mosaic } from "~/components/mosaic";
import { SIZES } from "~/theme/tokens";
import { formatSongCount } from "~/translations/cached-text";
import type { Action } from "./action";
import { createDownloadAction } from "./download";
import { createExportPlaylistAction } from "./export-playlist";
import { createPlayActions, createShortcuts } from "./menu-shortcuts";
import {
	createDeletePlaylistAction,
	createEditPlaylistAction,
	createRenamePlaylistAction,
} from "./playlist";

/** The menu of a mix or smart list, which a playlist's menu extends with `groups`. */
export function openListMenu(
	account: Account,
	list: DownloadTarget & { name: string },
	event?: GestureResponderEvent,
	groups: Action[][] = [],
): void {
	const { name, trackIds } = list;
	const trackActions = [
		...createPlayActions(account, trackIds),
		createDownloadAction(account, list),
		createExportPlaylistAction(account, list),
	];
	openMenu(
		{
			title: name,
			subtitle: formatSongCount(trackIds.length),
			cover: (
				<Mosaic
					trackIds={trackIds}
					name={name}
					size={SIZES.rowArtwork}
				/>
			),
			shortcuts: createShortcuts(account, trackIds),
			groups: [trackIds.length > 0 ? trackActions : [], ...groups],
		},
		event,
	);
}

export function openPlaylistMenu(
	account: Account,
	playlist: LibraryPlaylist,
	event?: GestureResponderEvent,
): void {
	openListMenu(account, { ...playlist, listId: playlist.id }, event, [
		[
			createEditPlaylistAction(playlist.id),
			createRenamePlaylistAction(account, playlist),
			createDeletePlaylistAction(account, playlist),
		],
	]);
}
