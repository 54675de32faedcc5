import type { Account } from "@cratewell/state/client";
import { t } from "i18next";
import type { Action } from "./action";
import { createQueueActions, playTracks, shuffleTracks } from "./playback";
import { createAddToPlaylistAction } from "./playlist";

/** The actions that lead the menu of any tracks. */
export function createShortcuts(
	account: Account,
	trackIds: readonly string[],
): Action[] {
	if (trackIds.length === 0) return [];
	return [
		...createQueueActions(account, trackIds),
		createAddToPlaylistAction(trackIds),
	];
}

export function createPlayActions(
	account: Account,
	trackIds: readonly string[],
): Action[] {
	if (trackIds.length === 0) return [];
	return [
		{
			label: t("library.play"),
			icon: "play",
			run: () => playTracks(account, trackIds),
		},
		{
			label: t("library.shuffle"),
			icon: "shuffle",
			run: () => shuffleTracks(account, trackIds),
		},
	];
}
