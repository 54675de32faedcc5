/** Returns the props for a screen's root view. Phones restore the focus themselves. */
export function useFocusRestoration(_isScreenFocused: boolean): object {
	return {};
}
