import { clampTimestamp } from "@cratewell/models/last-write-wins";
import { playEventSchema } from "@cratewell/models/play";
import {
	playbackReportSchema,
	removeDeletedTracks,
} from "@cratewell/models/playback";
import type { FastifyInstance } from "fastify";
import { parseIdParameter, parseInput, throwError } from "../http";
import type { MemoryState } from "../memory-state";

export function registerPlaybackRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.post("/play/:id", (request, reply) => {
		const { account } = state.getSession(request);
		const event = parseInput(playEventSchema, request.body);
		const { detail } = account.getTrack(parseIdParameter(request));
		if (!account.playIds.has(event.playId)) {
			account.playIds.add(event.playId);
			detail.playCount += 1;
			const playedAt = clampTimestamp(event.playedAt);
			if (playedAt > (detail.lastPlayedAt ?? ""))
				detail.lastPlayedAt = playedAt;
			account.recordChange("track", detail.id);
		}
		return reply.status(204).send();
	});

	api.post("/playback-state", (request, reply) => {
		const { account, deviceId, deviceName } = state.getSession(request);
		const report = parseInput(playbackReportSchema, request.body);
		if (!account.tracks.has(report.trackId)) throwError("not_found");
		const stored = account.playbackStatesByDevice.get(deviceId);
		const queue = report.queueTrackIds
			? { queueTrackIds: report.queueTrackIds, originalOrder: null }
			: (stored ?? throwError("queue_required"));
		const updatedAt = clampTimestamp(report.updatedAt);
		if (!stored || stored.updatedAt <= updatedAt)
			account.playbackStatesByDevice.set(deviceId, {
				...queue,
				...report,
				deviceId,
				deviceName,
				playId: report.playId ?? null,
				heardMs: report.heardMs ?? null,
				userId: account.id,
				updatedAt,
			});
		return reply.status(204).send();
	});

	api.get("/playback-state", (request, reply) => {
		const { account, deviceId } = state.getSession(request);
		const [newest] = [...account.playbackStatesByDevice.values()]
			.filter((candidate) => candidate.deviceId !== deviceId)
			.sort(
				(left, right) =>
					Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
			);
		if (!newest || !account.tracks.has(newest.trackId))
			return reply.status(204).send();
		const deletedTrackIds = newest.queueTrackIds.filter(
			(id) => account.changes.has(id) && !account.tracks.has(id),
		);
		return reply.send(
			removeDeletedTracks(newest, new Set(deletedTrackIds)),
		);
	});
}
