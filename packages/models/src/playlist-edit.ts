import { isWinningWrite } from "./last-write-wins";
import type { PlaylistEntriesEdit } from "./playlist";

/** The last write to a playlist entry. A removal has a null `trackId` and `position`. */
export interface EntryWrite {
	id: string;
	trackId: string | null;
	position: string | null;
	stamp: number;
}

function convertToWrite({ stamp, position, trackId }: EntryWrite) {
	// The JSON of null sorts after any string, so a removal wins a tie.
	return { stamp, value: [position, trackId] };
}

export function listEntryWrites(
	{ put, remove }: Omit<PlaylistEntriesEdit, "editedAt">,
	stamp: number,
): EntryWrite[] {
	return [
		...put.map((entry) => ({ ...entry, stamp })),
		...remove.map((id) => ({ id, trackId: null, position: null, stamp })),
	];
}

/** Returns the incoming writes that must be stored: at most one for each entry id. */
export function selectWinningEntryWrites(
	incomingWrites: readonly EntryWrite[],
	storedWrites: ReadonlyMap<string, EntryWrite>,
): EntryWrite[] {
	const winners = new Map<string, EntryWrite>();
	for (const write of incomingWrites) {
		const current = winners.get(write.id) ?? storedWrites.get(write.id);
		if (
			!current ||
			isWinningWrite(convertToWrite(write), convertToWrite(current))
		)
			winners.set(write.id, write);
	}
	return [...winners.values()];
}
