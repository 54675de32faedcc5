import {
	DELETED_TRACK_RETENTION_DAYS,
	deletedTrackSchema,
	type RestoreResult,
} from "@cratewell/models/deleted-track";
import { trackBatchSchema } from "@cratewell/models/track-batch";
import type { FastifyInstance } from "fastify";
import { parseIdParameter, parseInput, throwError } from "../http";
import type { MemoryAccount, StoredTrack } from "../memory-account";
import type { MemoryState } from "../memory-state";

const RETENTION_MS = DELETED_TRACK_RETENTION_DAYS * 86_400_000;

/** Records that a track left or re-entered the library, and with it its playlists. */
function recordMembershipChange(account: MemoryAccount, trackId: string): void {
	account.recordChange("track", trackId);
	for (const { id, entryWrites } of account.playlists.values()) {
		if (
			[...entryWrites.values()].some((write) => write.trackId === trackId)
		)
			account.recordChange("playlist", id);
	}
}

function deleteTrack(account: MemoryAccount, trackId: string): void {
	const track = account.tracks.get(trackId);
	if (!track) return;
	account.tracks.delete(trackId);
	account.deletedHashes.set(trackId, track.detail.contentHash);
	account.deletedTracks.set(trackId, {
		...track,
		deletedAt: new Date().toISOString(),
	});
	recordMembershipChange(account, trackId);
}

function restoreTracks(
	state: MemoryState,
	account: MemoryAccount,
	trackIds: string[],
): RestoreResult {
	const contentHashes = new Set(
		[...account.tracks.values()].map(({ detail }) => detail.contentHash),
	);
	const uniqueTracks: StoredTrack[] = [];
	for (const track of trackIds.flatMap(
		(id) => account.deletedTracks.get(id) ?? [],
	)) {
		if (!contentHashes.has(track.detail.contentHash))
			uniqueTracks.push(track);
		contentHashes.add(track.detail.contentHash);
	}
	if (uniqueTracks.length > 0)
		state.assertQuotaAvailable(account, uniqueTracks);
	for (const track of uniqueTracks) {
		account.deletedTracks.delete(track.detail.id);
		account.deletedHashes.delete(track.detail.id);
		account.tracks.set(track.detail.id, track);
		recordMembershipChange(account, track.detail.id);
	}
	return {
		restoredTrackIds: trackIds.filter((id) => account.tracks.has(id)),
		duplicateTrackIds: trackIds.filter((id) =>
			account.deletedTracks.has(id),
		),
	};
}

export function registerDeletionRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.delete("/tracks/:id", (request, reply) => {
		const { account } = state.getSession(request);
		const trackId = parseIdParameter(request);
		if (account.changes.get(trackId)?.recordType !== "track")
			throwError("not_found");
		deleteTrack(account, trackId);
		return reply.status(204).send();
	});

	api.post("/tracks/batch-delete", (request, reply) => {
		const { account } = state.getSession(request);
		const { trackIds } = parseInput(trackBatchSchema, request.body);
		for (const trackId of trackIds) deleteTrack(account, trackId);
		return reply.status(204).send();
	});

	api.get("/deleted-tracks", (request) => {
		const { account } = state.getSession(request);
		return [...account.deletedTracks.values()]
			.reverse()
			.map(({ detail, deletedAt }) =>
				deletedTrackSchema.parse({
					...detail,
					deletedAt,
					expiresAt: new Date(
						Date.parse(deletedAt) + RETENTION_MS,
					).toISOString(),
				}),
			);
	});

	api.post("/deleted-tracks/restore", (request) => {
		const { trackIds } = parseInput(trackBatchSchema, request.body);
		return restoreTracks(
			state,
			state.getSession(request).account,
			trackIds,
		);
	});

	api.post("/deleted-tracks/purge", (request, reply) => {
		const { deletedTracks } = state.getSession(request).account;
		for (const trackId of parseInput(trackBatchSchema, request.body)
			.trackIds)
			deletedTracks.delete(trackId);
		return reply.status(204).send();
	});

	api.delete("/deleted-tracks", (request, reply) => {
		state.getSession(request).account.deletedTracks.clear();
		return reply.status(204).send();
	});
}
