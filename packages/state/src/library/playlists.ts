import { ApiError } from "@cratewell/api/api-error";
import { requiredNameSchema } from "@cratewell/models/fields";
import { LIMITS } from "@cratewell/models/limits";
import type { PlaylistEntry } from "@cratewell/models/playlist";
import type { Atom } from "jotai/vanilla";
import type { Operation } from "../sync/operation";
import { splitIntoBatches } from "../sync/split-into-batches";
import type { EditQueue } from "./edit-queue";
import type { LibraryState } from "./library-state";
import { memoizeByKey } from "./memoize-by-key";
import { type LibraryPlaylist, PlaylistIndex } from "./playlist-index";
import { planInsertion } from "./playlist-positions";

/** About 220 kB, which a slow connection can send within the request timeout. */
const MAX_ENTRIES_PER_REQUEST = 2_000;

function createPutOperations(
	playlistId: string,
	entries: PlaylistEntry[],
): Operation[] {
	return splitIntoBatches(entries, MAX_ENTRIES_PER_REQUEST).map((put) => ({
		kind: "editPlaylistEntries",
		playlistId,
		put,
		remove: [],
	}));
}

/** Reads and edits playlists. Edits behave like those of TrackEditor. */
export class Playlists {
	/** Sorted by name. */
	readonly listAtom: Atom<readonly LibraryPlaylist[]>;
	readonly getPlaylistAtom: (
		playlistId: string,
	) => Atom<LibraryPlaylist | undefined>;
	private readonly queue: EditQueue;
	private readonly index: PlaylistIndex;
	private readonly createId: () => string;

	constructor(state: LibraryState, queue: EditQueue) {
		this.queue = queue;
		this.index = new PlaylistIndex(state);
		this.createId = () => state.context.platform.createId();
		this.listAtom = state.createAtom(() => this.index.listPlaylists());
		this.getPlaylistAtom = memoizeByKey((playlistId) =>
			state.createAtom(() => this.getPlaylist(playlistId)),
		);
	}

	getPlaylist(playlistId: string): LibraryPlaylist | undefined {
		return this.index.getPlaylist(playlistId);
	}

	/** Resolves to the new playlist's id. */
	async createPlaylist(
		name: string,
		trackIds: readonly string[] = [],
	): Promise<string> {
		const playlistId = this.createId();
		await this.queue.submitOperations(() => [
			{
				kind: "savePlaylist",
				playlistId,
				name: requiredNameSchema.parse(name),
				isNew: true,
			},
			...this.createAppendOperations(playlistId, trackIds),
		]);
		return playlistId;
	}

	renamePlaylist(playlistId: string, name: string): Promise<void> {
		return this.queue.submitOperations(() => [
			{
				kind: "savePlaylist",
				playlistId,
				name: requiredNameSchema.parse(name),
				isNew: false,
			},
		]);
	}

	deletePlaylist(playlistId: string): Promise<void> {
		return this.queue.submitOperations(() => [
			{ kind: "deletePlaylist", playlistId },
		]);
	}

	/** Appends the tracks. Rejects with an ApiError of code `limit_exceeded` past `LIMITS.entriesPerList`. */
	addTracks(playlistId: string, trackIds: readonly string[]): Promise<void> {
		return this.queue.submitOperations(() =>
			this.createAppendOperations(playlistId, trackIds),
		);
	}

	/** `targetIndex` is the entry's index after the move. */
	moveEntry(
		playlistId: string,
		entryId: string,
		targetIndex: number,
	): Promise<void> {
		return this.queue.submitOperations(() => {
			const entries = this.getPlaylist(playlistId)?.entries ?? [];
			const movedEntry = entries.find(({ id }) => id === entryId);
			const index = Math.max(
				0,
				Math.min(targetIndex, entries.length - 1),
			);
			if (!movedEntry || entries[index] === movedEntry) return [];
			const otherEntries = entries.filter(
				(entry) => entry !== movedEntry,
			);
			return createPutOperations(
				playlistId,
				planInsertion(otherEntries, [movedEntry], index),
			);
		});
	}

	removeEntries(
		playlistId: string,
		entryIds: readonly string[],
	): Promise<void> {
		return this.queue.submitOperations(() =>
			splitIntoBatches(entryIds, MAX_ENTRIES_PER_REQUEST).map(
				(remove) => ({
					kind: "editPlaylistEntries",
					playlistId,
					put: [],
					remove,
				}),
			),
		);
	}

	/** Undoes `removeEntries`: each entry returns to its position. */
	restoreEntries(
		playlistId: string,
		entries: PlaylistEntry[],
	): Promise<void> {
		return this.queue.submitOperations(() =>
			createPutOperations(playlistId, entries),
		);
	}

	private createAppendOperations(
		playlistId: string,
		trackIds: readonly string[],
	): Operation[] {
		const entries = this.getPlaylist(playlistId)?.entries ?? [];
		if (entries.length + trackIds.length > LIMITS.entriesPerList)
			throw new ApiError(
				"limit_exceeded",
				`A playlist holds at most ${LIMITS.entriesPerList} entries`,
			);
		const newEntries = trackIds.map((trackId) => ({
			id: this.createId(),
			trackId,
		}));
		return createPutOperations(
			playlistId,
			planInsertion(entries, newEntries, entries.length),
		);
	}
}
