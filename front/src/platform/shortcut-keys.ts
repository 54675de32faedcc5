import type { Unsubscribe } from "@cratewell/state/platform";

/** Receives a name such as "Space", "Q" or "Shift+ArrowLeft". Returns true if it handled the key. */
export type ShortcutListener = (keyName: string) => boolean;

export const HAS_SHORTCUT_KEYS: boolean = false;

/** React Native reports no key presses outside text fields. */
export function onShortcutKey(_listener: ShortcutListener): Unsubscribe {
	return () => {};
}
