import { compareText } from "@cratewell/models/compare";
import { dequal } from "dequal/lite";
import type { OutboxEntry } from "../sync/outbox";
import type { StoredPlaylist } from "../sync/replica";
import type { LibraryState } from "./library-state";
import { overlayPlaylist } from "./overlay";
import { createSearchText, createSortKey, foldText } from "./text-keys";

/** A playlist without the entries whose track is not in the library. `entries` are in order. */
export interface LibraryPlaylist extends StoredPlaylist {
	/** The track of each entry. A track can occur several times. */
	trackIds: readonly string[];
	durationMs: number;
	nameSortKey: string;
	searchText: string;
}

/** A playlist and the inputs that it was built from. */
interface BuildResult {
	pulledPlaylist: StoredPlaylist | undefined;
	outboxEntries: readonly OutboxEntry[];
	playlist: LibraryPlaylist | undefined;
	hasMissingTracks: boolean;
}

/** Builds the playlists when they are read, and each one again only after its inputs change. */
export class PlaylistIndex {
	private readonly state: LibraryState;
	private readonly outdatedIds = new Set<string>();
	private results = new Map<string, BuildResult>();
	private sortedPlaylists: readonly LibraryPlaylist[] = [];
	private pulledPlaylists?: ReadonlyMap<string, StoredPlaylist>;
	private activeEntries?: readonly OutboxEntry[];

	constructor(state: LibraryState) {
		this.state = state;
		state.tracks.onChange((changes) => {
			const hasRemoval = changes.some(({ next }) => !next);
			const hasAddition = changes.some(({ previous }) => !previous);
			for (const [id, { hasMissingTracks }] of this.results)
				if (hasRemoval || (hasAddition && hasMissingTracks))
					this.outdatedIds.add(id);
		});
	}

	getPlaylist(playlistId: string): LibraryPlaylist | undefined {
		this.updateResults();
		return this.results.get(playlistId)?.playlist;
	}

	listPlaylists(): readonly LibraryPlaylist[] {
		this.updateResults();
		return this.sortedPlaylists;
	}

	private updateResults(): void {
		const { activeEntries, localCopy } = this.state;
		const pulledPlaylists = localCopy.isLoaded
			? localCopy.replica.playlists
			: undefined;
		const isCurrent =
			pulledPlaylists === this.pulledPlaylists &&
			activeEntries === this.activeEntries &&
			this.outdatedIds.size === 0;
		if (isCurrent || !pulledPlaylists) return;

		const entriesById = new Map<string, OutboxEntry[]>(
			[...pulledPlaylists.keys()].map((id) => [id, []]),
		);
		for (const entry of activeEntries) {
			if (!("playlistId" in entry.operation)) continue;
			const { playlistId } = entry.operation;
			entriesById.set(
				playlistId,
				(entriesById.get(playlistId) ?? []).concat(entry),
			);
		}
		this.results = new Map(
			[...entriesById].map(([id, entries]) => [
				id,
				this.getResult(id, pulledPlaylists.get(id), entries),
			]),
		);
		const playlists = [...this.results.values()]
			.flatMap(({ playlist }) => playlist ?? [])
			.sort(
				(left, right) =>
					compareText(left.nameSortKey, right.nameSortKey) ||
					compareText(left.id, right.id),
			);
		if (!dequal(playlists, this.sortedPlaylists))
			this.sortedPlaylists = playlists;
		this.pulledPlaylists = pulledPlaylists;
		this.activeEntries = activeEntries;
		this.outdatedIds.clear();
	}

	private getResult(
		id: string,
		pulledPlaylist: StoredPlaylist | undefined,
		outboxEntries: OutboxEntry[],
	): BuildResult {
		const previous = this.results.get(id);
		if (
			previous &&
			!this.outdatedIds.has(id) &&
			previous.pulledPlaylist === pulledPlaylist &&
			dequal(previous.outboxEntries, outboxEntries)
		)
			return previous;
		const stored = overlayPlaylist(pulledPlaylist, outboxEntries);
		const playlist = stored && this.buildPlaylist(stored);
		return {
			pulledPlaylist,
			outboxEntries,
			playlist: dequal(playlist, previous?.playlist)
				? previous?.playlist
				: playlist,
			hasMissingTracks:
				playlist?.entries.length !== stored?.entries.length,
		};
	}

	private buildPlaylist(playlist: StoredPlaylist): LibraryPlaylist {
		const { tracks } = this.state;
		const entries = playlist.entries.filter(({ trackId }) =>
			tracks.getItem(trackId),
		);
		const trackIds = entries.map(({ trackId }) => trackId);
		const foldedName = foldText(playlist.name);
		return {
			...playlist,
			entries,
			trackIds,
			durationMs: trackIds.reduce(
				(sum, id) => sum + (tracks.getItem(id)?.durationMs ?? 0),
				0,
			),
			nameSortKey: createSortKey(foldedName),
			searchText: createSearchText(foldedName),
		};
	}
}
