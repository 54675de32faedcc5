import type { Account } from "@cratewell/state/client";
import type { Action } from "./action";
import {
	createAddToQueueAction,
	createPlayAction,
	createPlayNextAction,
	createShuffleAction,
} from "./playback";
import { createAddToPlaylistAction } from "./playlist";

/** The actions that lead the menu of any tracks. */
export function createShortcuts(
	account: Account,
	trackIds: readonly string[],
): Action[] {
	if (trackIds.length === 0) return [];
	return [
		createPlayNextAction(account, trackIds),
		createAddToQueueAction(account, trackIds),
		createAddToPlaylistAction(trackIds),
	];
}

export function createPlayActions(
	account: Account,
	trackIds: readonly string[],
): Action[] {
	if (trackIds.length === 0) return [];
	return [
		createPlayAction(account, trackIds),
		createShuffleAction(account, trackIds),
	];
}
