import type { PlaylistEntry } from "@cratewell/models/playlist";
import { generateNKeysBetween } from "fractional-indexing";

/** Repeated insertion at one index lengthens positions; past this length the playlist is renumbered. */
const MAX_POSITION_LENGTH = 200;

type NewEntry = Omit<PlaylistEntry, "position">;

function assignPositions(
	entries: readonly NewEntry[],
	lowerBound: string | null,
	upperBound: string | null,
): PlaylistEntry[] {
	const positions = generateNKeysBetween(
		lowerBound,
		upperBound,
		entries.length,
	);
	return entries.map(({ id, trackId }, index) => ({
		id,
		trackId,
		position: positions[index] as string,
	}));
}

/** Returns the entries to put so that `newEntries` follow the first `index` of the sorted `entries`. */
export function planInsertion(
	entries: readonly PlaylistEntry[],
	newEntries: readonly NewEntry[],
	index: number,
): PlaylistEntry[] {
	const lowerBound = entries[index - 1]?.position ?? null;
	// No position lies between two equal ones, so the following entries that share it move as well.
	let endIndex = index;
	while (entries[endIndex]?.position === lowerBound) endIndex++;
	const upperBound = entries[endIndex]?.position ?? null;
	const isUsable = ({ position }: PlaylistEntry) =>
		position.length <= MAX_POSITION_LENGTH &&
		position > (lowerBound ?? "") &&
		(upperBound === null || position < upperBound);
	try {
		const movedEntries = newEntries.concat(entries.slice(index, endIndex));
		const plannedEntries = assignPositions(
			movedEntries,
			lowerBound,
			upperBound,
		);
		if (plannedEntries.every(isUsable)) return plannedEntries;
	} catch {
		// The API accepts positions from other programs that fractional-indexing rejects as bounds.
	}
	return assignPositions(
		[...entries.slice(0, index), ...newEntries, ...entries.slice(index)],
		null,
		null,
	);
}
