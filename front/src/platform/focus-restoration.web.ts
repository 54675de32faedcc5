import { type FocusEvent, useEffect, useRef } from "react";

/** When a covered screen shows again, returns the keyboard focus to the control that left it. */
export function useFocusRestoration(isScreenFocused: boolean): object {
	const controlRef = useRef<HTMLElement>(null);
	useEffect(() => {
		if (isScreenFocused && document.activeElement === document.body)
			controlRef.current?.focus({ preventScroll: true });
	}, [isScreenFocused]);

	return {
		onFocus({ target }: FocusEvent<HTMLElement>) {
			// Focusing a text field would open the on-screen keyboard.
			controlRef.current = target.matches(":is(a, button):focus-visible")
				? target
				: null;
		},
		onBlur({ relatedTarget }: FocusEvent) {
			if (relatedTarget) controlRef.current = null;
		},
	};
}
