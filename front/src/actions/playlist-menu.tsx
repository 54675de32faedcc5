import type { Account } from "@cratewell/state/client";
import type { LibraryPlaylist } from "@cratewell/state/library/playlist-index";
import { t } from "i18next";
import type { GestureResponderEvent } from "react-native";
import { openMenu } from "~/components/menu";
import { Mosaic } from "~/components/mosaic";
import { SIZES } from "~/theme/tokens";
import type { Action } from "./action";
import { createPlayActions, createShortcuts } from "./menu-shortcuts";
import {
	createAddSongsAction,
	createDeletePlaylistAction,
	createEditPlaylistAction,
	createRenamePlaylistAction,
} from "./playlist";

/** The menu of a mix or smart list, which a playlist's menu extends with `groups`. */
export function openListMenu(
	account: Account,
	{ name, trackIds }: Pick<LibraryPlaylist, "name" | "trackIds">,
	event?: GestureResponderEvent,
	groups: Action[][] = [],
): void {
	openMenu(
		{
			title: name,
			subtitle: t("common.songCount", { count: trackIds.length }),
			cover: (
				<Mosaic
					trackIds={trackIds}
					name={name}
					size={SIZES.rowArtwork}
				/>
			),
			shortcuts: createShortcuts(account, trackIds),
			groups: [createPlayActions(account, trackIds), ...groups],
		},
		event,
	);
}

export function openPlaylistMenu(
	account: Account,
	playlist: LibraryPlaylist,
	event?: GestureResponderEvent,
): void {
	openListMenu(account, playlist, event, [
		[
			createAddSongsAction(playlist.id),
			createEditPlaylistAction(playlist.id),
			createRenamePlaylistAction(account, playlist),
			createDeletePlaylistAction(account, playlist),
		],
	]);
}
