import { usePathname } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";
import { runCommand } from "~/actions/action";
import { useAccount, usePreference } from "~/hooks/use-client";
import { preloadPlayback } from "~/platform/audio/preload-playback";
import { runWhenIdle } from "~/platform/idle";
import { onShortcutKey } from "~/platform/shortcut-keys";
import { showToast } from "~/primitives/overlay/toast";
import {
	createShortcutCommands,
	SHORTCUT_KEYS,
	SHORTCUTS_ENABLED,
} from "./shortcuts";
import { openShortcutsSheet } from "./shortcuts-sheet";

function useKeyboardShortcuts(): void {
	const account = useAccount();
	const pathname = usePathname();
	const [isEnabled] = usePreference(SHORTCUTS_ENABLED);
	useEffect(
		() =>
			onShortcutKey((keyName) => {
				const command =
					keyName === SHORTCUT_KEYS.help
						? openShortcutsSheet
						: isEnabled &&
							createShortcutCommands(account, pathname)[keyName];
				if (command) runCommand(command);
				return Boolean(command);
			}),
		[account, pathname, isEnabled],
	);
}

function useOfflineToasts(): void {
	const { player, store } = useAccount();
	useEffect(
		() =>
			store.sub(player.problemAtom, () => {
				if (
					store.get(player.problemAtom)?.kind === "unavailableOffline"
				)
					showToast(t("player.problem.unavailableOffline"));
			}),
		[player, store],
	);
}

/** The parts of the player that work on every signed-in screen, and draw nothing. */
export function PlayerEffects() {
	useKeyboardShortcuts();
	useOfflineToasts();
	useEffect(() => runWhenIdle(preloadPlayback), []);
	return null;
}
