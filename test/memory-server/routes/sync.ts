import { once } from "node:events";
import { type SyncPage, syncQuerySchema } from "@cratewell/models/sync";
import type { Track } from "@cratewell/models/track";
import {
	ROW_FIELD_NAMES,
	SHARED_FIELD_NAMES,
} from "@cratewell/models/track-group";
import { groupBy } from "@cratewell/state/group-by";
import type { FastifyInstance } from "fastify";
import { parseInput, throwError } from "../http";
import type { MemoryAccount } from "../memory-account";
import type { MemoryState } from "../memory-state";
import { buildPlaylist } from "./playlists";

/** The revision up to which each kind of change has been sent. */
interface Positions {
	tracks: number;
	playlists: number;
	deletions: number;
}

function decodeCursor(account: MemoryAccount, cursor?: string): Positions {
	if (!cursor)
		return { tracks: -1, playlists: -1, deletions: account.revision };
	const [historyId, ...revisions] = cursor.split(":");
	if (historyId !== account.historyId) throwError("cursor_expired");
	const [tracks = 0, playlists = 0, deletions = 0] = revisions.map(Number);
	return { tracks, playlists, deletions };
}

function encodeCursor(
	{ historyId }: MemoryAccount,
	{ tracks, playlists, deletions }: Positions,
): string {
	return [historyId, tracks, playlists, deletions].join(":");
}

function buildPage(
	account: MemoryAccount,
	after: Positions,
	pageSize: number,
): SyncPage {
	const isDeleted = (id: string) =>
		!account.tracks.has(id) && !account.playlists.has(id);
	const allChanges = [...account.changes.values()];
	const unsentChanges = allChanges.filter(({ id, revision }) =>
		isDeleted(id)
			? revision > after.deletions
			: account.tracks.has(id) && revision > after.tracks,
	);
	const changes = unsentChanges.slice(0, pageSize);
	const nextChange = unsentChanges[pageSize];
	const revision = nextChange ? nextChange.revision - 1 : account.revision;

	const tracks = changes
		.flatMap(({ id }) => account.tracks.get(id)?.detail ?? [])
		.map(
			({
				lyrics: _lyrics,
				lyricTimings: _lyricTimings,
				chapters: _chapters,
				...track
			}) => track,
		);
	const artworkKeys = new Set(
		tracks.flatMap((track) => track.artworkKey ?? []),
	);
	// As on the real server, playlists come with the last page of tracks.
	const playlistChanges = nextChange
		? []
		: allChanges.filter((change) => change.revision > after.playlists);
	const listDeletedIds = (recordType: string) =>
		changes
			.filter((change) => change.recordType === recordType)
			.map(({ id }) => id)
			.filter(isDeleted);
	return {
		tracks,
		artworks: [...artworkKeys].flatMap(
			(key) => account.artworks.get(key)?.artwork ?? [],
		),
		playlists: playlistChanges
			.flatMap(({ id }) => account.playlists.get(id) ?? [])
			.map((playlist) => buildPlaylist(account, playlist)),
		deletedTrackIds: listDeletedIds("track"),
		deletedPlaylistIds: listDeletedIds("playlist"),
		user: account.getUser(),
		cursor: encodeCursor(account, {
			tracks: revision,
			playlists: nextChange ? after.playlists : revision,
			deletions: Math.max(after.deletions, revision),
		}),
		hasMore: nextChange !== undefined,
	};
}

function getSharedFields(track: Track) {
	return Object.fromEntries(
		SHARED_FIELD_NAMES.map((name) => [name, track[name]]),
	);
}

function groupTracks(tracks: Track[]) {
	const groups = groupBy(tracks, (track) =>
		JSON.stringify(getSharedFields(track)),
	);
	return [...groups.values()].map((group) => ({
		shared: getSharedFields(group[0]),
		rows: group.map((track) => ROW_FIELD_NAMES.map((name) => track[name])),
	}));
}

export function registerSyncRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/tracks", async (request, reply) => {
		const { account } = state.getSession(request);
		const {
			since,
			wait = 0,
			layout,
		} = parseInput(syncQuerySchema, request.query);
		const controller = new AbortController();
		const timer = setTimeout(() => controller.abort(), wait * 1_000);
		reply.raw.once("close", () => {
			clearTimeout(timer);
			controller.abort();
		});
		while (
			wait > 0 &&
			!controller.signal.aborted &&
			!state.switches.networkFault &&
			decodeCursor(account, since).tracks === account.revision
		) {
			await once(state.events, "change", {
				signal: controller.signal,
			}).catch(() => undefined);
			// Throws if the session has ended meanwhile.
			state.getSession(request);
		}
		const page = buildPage(
			account,
			decodeCursor(account, since),
			state.switches.syncPageSize,
		);
		return layout === "groups"
			? { ...page, tracks: groupTracks(page.tracks) }
			: page;
	});
}
