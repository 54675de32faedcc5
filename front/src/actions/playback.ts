import type { Account } from "@cratewell/state/client";
import { t } from "i18next";
import { showToast } from "~/primitives/overlay/toast";
import type { Action } from "./action";

export function createPlayAction(
	{ player }: Account,
	trackIds: readonly string[],
): Action {
	return {
		label: t("player.play"),
		icon: "play",
		run: () => player.playTracks(trackIds),
	};
}

export function createShuffleAction(
	{ player }: Account,
	trackIds: readonly string[],
): Action {
	return {
		label: t("player.shuffle"),
		icon: "shuffle",
		run: () => player.shuffleTracks(trackIds),
	};
}

export function createPlayNextAction(
	{ player }: Account,
	trackIds: readonly string[],
): Action {
	return {
		label: t("player.playNext"),
		icon: "playNext",
		run() {
			player.enqueueTracks(trackIds, "next");
			showToast(t("player.addedNext", { count: trackIds.length }));
		},
	};
}

export function createAddToQueueAction(
	{ player }: Account,
	trackIds: readonly string[],
): Action {
	return {
		label: t("player.addToQueue"),
		icon: "queue",
		run() {
			player.enqueueTracks(trackIds, "last");
			showToast(t("player.addedLast", { count: trackIds.length }));
		},
	};
}
