import type { Account } from "@cratewell/state/client";
import type { Preference } from "@cratewell/state/device/preferences";
import { createFavoriteAction } from "~/actions/favorite";
import { showNowPlaying, togglePanel } from "./player-routes";

const SEEK_STEP_MS = 5_000;
const VOLUME_STEP = 0.1;

/** Single-key shortcuts get in the way of speech input, so they can be turned off. */
export const SHORTCUTS_ENABLED: Preference<boolean> = {
	key: "shortcutsEnabled",
	defaultValue: true,
};

/** The key name of each command. `minimize` and `help` work even while shortcuts are off. */
export const SHORTCUT_KEYS = {
	togglePlayback: "Space",
	seekBackward: "ArrowLeft",
	seekForward: "ArrowRight",
	previous: "Shift+ArrowLeft",
	next: "Shift+ArrowRight",
	volumeUp: "Shift+ArrowUp",
	volumeDown: "Shift+ArrowDown",
	mute: "M",
	shuffle: "S",
	repeat: "R",
	favorite: "F",
	nowPlaying: "N",
	queue: "Q",
	lyrics: "L",
	minimize: "Escape",
	help: "?",
} as const;

/** Returns the playback commands by key name. There are none while the queue is empty. */
export function createShortcutCommands(
	account: Account,
	pathname: string,
): Record<string, () => unknown> {
	const { player, store } = account;
	const { volume } = player;
	const track = store.get(player.currentTrackAtom);
	if (!track) return {};
	const changeVolume = (step: number) =>
		volume.setLevel(store.get(volume.levelAtom) + step);
	return {
		[SHORTCUT_KEYS.togglePlayback]: () => player.togglePlayback(),
		[SHORTCUT_KEYS.seekBackward]: () => player.seekBy(-SEEK_STEP_MS),
		[SHORTCUT_KEYS.seekForward]: () => player.seekBy(SEEK_STEP_MS),
		[SHORTCUT_KEYS.previous]: () => player.skipToPrevious(),
		[SHORTCUT_KEYS.next]: () => player.skipToNext(),
		[SHORTCUT_KEYS.volumeUp]: () => changeVolume(VOLUME_STEP),
		[SHORTCUT_KEYS.volumeDown]: () => changeVolume(-VOLUME_STEP),
		[SHORTCUT_KEYS.mute]: () => volume.toggleMute(),
		[SHORTCUT_KEYS.shuffle]: () => player.toggleShuffle(),
		[SHORTCUT_KEYS.repeat]: () => player.cycleRepeat(),
		[SHORTCUT_KEYS.favorite]: createFavoriteAction(account, [track.id]).run,
		[SHORTCUT_KEYS.nowPlaying]: () => showNowPlaying(pathname),
		[SHORTCUT_KEYS.queue]: () => togglePanel("queue", pathname),
		[SHORTCUT_KEYS.lyrics]: () => togglePanel("lyrics", pathname),
	};
}
