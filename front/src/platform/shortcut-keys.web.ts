import type { Unsubscribe } from "@cratewell/state/platform";
import type { ShortcutListener } from "./shortcut-keys";

export const HAS_SHORTCUT_KEYS = true;

function getKeyName({ key, shiftKey }: KeyboardEvent): string {
	if (key === " ") return "Space";
	if (key.length === 1) return key.toUpperCase();
	return shiftKey ? `Shift+${key}` : key;
}

/** Reports the key presses that the focused element has no use for. */
export function onShortcutKey(listener: ShortcutListener): Unsubscribe {
	const controller = new AbortController();
	// react-native-web stops key events at buttons, so they are taken on the way down.
	const options = { capture: true, signal: controller.signal };
	let isTabbing = false;

	function isNeededByTarget({ key, target }: KeyboardEvent): boolean {
		if (!(target instanceof Element)) return false;
		if (target.closest("input, textarea, [aria-modal]")) return true;
		if (target.matches("[role=slider]")) return key.startsWith("Arrow");
		// Space presses a button that was reached with Tab, but not the one that was last clicked.
		return (
			key === " " &&
			isTabbing &&
			target.matches("button, [aria-checked], [role=menuitem]")
		);
	}

	function handleKeyDown(event: KeyboardEvent) {
		if (event.key === "Tab") isTabbing = true;
		if (event.ctrlKey || event.metaKey || event.altKey) return;
		if (isNeededByTarget(event)) return;
		if (event.repeat && !event.key.startsWith("Arrow")) return;
		if (!listener(getKeyName(event))) return;
		event.preventDefault();
		event.stopPropagation();
	}

	addEventListener("keydown", handleKeyDown, options);
	addEventListener(
		"pointerdown",
		() => {
			isTabbing = false;
		},
		options,
	);
	return () => controller.abort();
}
