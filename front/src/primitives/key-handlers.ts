import type { SyntheticEvent } from "react";

/** Returns the props that run a handler for each `KeyboardEvent.key` in browsers. Phones ignore them. */
export function createKeyProps(handlers: Record<string, () => void>): object {
	return {
		onKeyDown(event: SyntheticEvent) {
			const handler = handlers[Reflect.get(event.nativeEvent, "key")];
			if (!handler) return;
			event.preventDefault();
			handler();
		},
	};
}
