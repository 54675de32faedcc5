import { compareText } from "./compare";
import type { PlaylistEntry } from "./playlist";

/** Positions are ASCII, so code unit order is code point order. */
export function comparePlaylistEntries(
	left: PlaylistEntry,
	right: PlaylistEntry,
): number {
	return (
		compareText(left.position, right.position) ||
		compareText(left.id, right.id)
	);
}
