import { isWinningWrite } from "@cratewell/models/last-write-wins";
import {
	type Playlist,
	playlistEditSchema,
	playlistEntriesEditSchema,
} from "@cratewell/models/playlist";
import {
	listEntryWrites,
	selectWinningEntryWrites,
} from "@cratewell/models/playlist-edit";
import { comparePlaylistEntries } from "@cratewell/models/playlist-order";
import type { FastifyInstance } from "fastify";
import { parseIdParameter, parseInput, throwError } from "../http";
import type { MemoryAccount, StoredPlaylist } from "../memory-account";
import type { MemoryState } from "../memory-state";

export function buildPlaylist(
	account: MemoryAccount,
	{ nameStamp: _, entryWrites, ...fields }: StoredPlaylist,
): Playlist {
	const entries = [...entryWrites.values()]
		.flatMap(({ id, trackId, position }) =>
			trackId && position && account.tracks.has(trackId)
				? { id, trackId, position }
				: [],
		)
		.sort(comparePlaylistEntries);
	return {
		...fields,
		entries,
		trackIds: entries.map((entry) => entry.trackId),
	};
}

function recordEdit(
	account: MemoryAccount,
	playlist: StoredPlaylist,
	stamp: number,
): void {
	playlist.updatedAt = new Date(
		Math.max(stamp, Date.parse(playlist.updatedAt)),
	).toISOString();
	account.playlists.set(playlist.id, playlist);
	account.recordChange("playlist", playlist.id);
}

function getPlaylist(
	account: MemoryAccount,
	playlistId: string,
): StoredPlaylist {
	return account.playlists.get(playlistId) ?? throwError("not_found");
}

export function registerPlaylistRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.put("/playlists/:id", (request) => {
		const { account } = state.getSession(request);
		const id = parseIdParameter(request);
		const edit = parseInput(playlistEditSchema, request.body);
		const { name } = edit;
		const stamp = account.resolveEditStamp([id], edit);
		const isIdTaken =
			account.changes.has(id) ||
			state
				.listOtherAccounts(account)
				.some((other) => other.playlists.has(id));
		if (isIdTaken) {
			const stored = getPlaylist(account, id);
			if (
				isWinningWrite(
					{ stamp, value: name },
					{ stamp: stored.nameStamp, value: stored.name },
				)
			)
				recordEdit(
					account,
					{ ...stored, name, nameStamp: stamp },
					stamp,
				);
		} else {
			const createdAt = new Date(stamp).toISOString();
			const playlist = {
				id,
				userId: account.id,
				name,
				nameStamp: stamp,
				entryWrites: new Map(),
				createdAt,
				updatedAt: createdAt,
			};
			recordEdit(account, playlist, stamp);
		}
		return buildPlaylist(account, getPlaylist(account, id));
	});

	api.patch("/playlists/:id/entries", (request) => {
		const { account } = state.getSession(request);
		const edit = parseInput(playlistEntriesEditSchema, request.body);
		const playlist = getPlaylist(account, parseIdParameter(request));
		const stamp = account.resolveEditStamp([playlist.id], edit);
		const writes = listEntryWrites(edit, stamp);
		const hasOnlyUnknownTracks = writes.every(
			({ trackId }) => trackId && !account.changes.has(trackId),
		);
		if (writes.length > 0 && hasOnlyUnknownTracks) throwError("not_found");
		const winners = selectWinningEntryWrites(
			writes.filter(
				({ trackId }) =>
					trackId === null || account.tracks.has(trackId),
			),
			playlist.entryWrites,
		);
		for (const write of winners) playlist.entryWrites.set(write.id, write);
		if (winners.length > 0) recordEdit(account, playlist, stamp);
		return buildPlaylist(account, playlist);
	});

	api.delete("/playlists/:id", (request, reply) => {
		const { account } = state.getSession(request);
		const playlistId = parseIdParameter(request);
		if (account.changes.get(playlistId)?.recordType !== "playlist")
			throwError("not_found");
		if (account.playlists.delete(playlistId))
			account.recordChange("playlist", playlistId);
		return reply.status(204).send();
	});
}
