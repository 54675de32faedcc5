// For browsers. Safari on iOS sends no contextmenu event for a long press.
import type { MouseEvent, PointerEvent } from "react";

const LONG_PRESS_MS = 500;
/** A pointer that moves further sideways is swiping. */
const TOLERANCE_PX = 10;

/** The latest press, on whichever element. */
const press = { timer: 0, startX: 0, isLong: false };

export function cancelLongPress(): void {
	clearTimeout(press.timer);
}

export function startPress(
	event: PointerEvent,
	onLongPress?: () => void,
): void {
	cancelLongPress();
	press.isLong = false;
	if (!onLongPress || event.pointerType === "mouse") return;
	const element = event.currentTarget;
	press.startX = event.clientX;
	press.timer = window.setTimeout(() => {
		if (!element.isConnected) return;
		press.isLong = true;
		onLongPress();
	}, LONG_PRESS_MS);
}

export function cancelLongPressOnSwipe({ clientX }: PointerEvent): void {
	if (Math.abs(clientX - press.startX) > TOLERANCE_PX) cancelLongPress();
}

/** `detail` is 0 for a click from the keyboard. */
export function endsLongPress(click: MouseEvent): boolean {
	return press.isLong && click.detail > 0;
}
