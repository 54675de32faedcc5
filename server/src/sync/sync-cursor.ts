import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import { ApiException } from "../exceptions/api.exception";

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

/** The last row read from a table. The id orders rows that share a revision. */
const positionSchema = z.object({ revision: z.int(), id: idSchema });
export type Position = z.infer<typeof positionSchema>;

const positionsSchema = z.object({
	tracks: positionSchema,
	playlists: positionSchema,
	tombstones: positionSchema,
});
export type Positions = z.infer<typeof positionsSchema>;

const cursorSchema = positionsSchema.extend({ checkpointId: idSchema });
export type SyncCursor = z.infer<typeof cursorSchema>;

export class CursorExpiredException extends ApiException {
	constructor() {
		super(
			"cursor_expired",
			"The server cannot continue from this cursor. Sync again without `since`.",
		);
	}
}

/** The position after every row of `revision`. */
export function getEndPosition(revision: number): Position {
	return { revision, id: MAX_UUID };
}

/** A first sync reads every record, and only the deletions that happen while it runs. */
export function getInitialPositions(currentRevision: number): Positions {
	return {
		tracks: getEndPosition(-1),
		playlists: getEndPosition(-1),
		tombstones: getEndPosition(currentRevision),
	};
}

export function hasReachedRevision(
	{ tracks, playlists, tombstones }: Positions,
	revision: number,
): boolean {
	return [tracks, playlists, tombstones].every(
		(position) =>
			position.revision === revision && position.id === MAX_UUID,
	);
}

export function encodeCursor(cursor: SyncCursor): string {
	return Buffer.from(JSON.stringify(cursor)).toString("base64url");
}

export function decodeCursor(text: string): SyncCursor {
	try {
		return cursorSchema.parse(
			JSON.parse(Buffer.from(text, "base64url").toString()),
		);
	} catch {
		throw new CursorExpiredException();
	}
}
