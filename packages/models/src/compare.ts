/** Orders by code unit. `localeCompare` is too slow on Hermes for a whole library. */
export function compareText(left: string, right: string): number {
	if (left === right) return 0;
	return left < right ? -1 : 1;
}
