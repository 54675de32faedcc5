import { type TrackEdit, trackEditSchema } from "@cratewell/models/track";
import { trackBatchEditSchema } from "@cratewell/models/track-batch";
import {
	applyTrackValues,
	convertToTrackValues,
	hasDetailValues,
	listWinningFields,
	pickTrackValues,
} from "@cratewell/models/track-edit";
import type { FastifyInstance } from "fastify";
import { parseIdParameter, parseInput, throwError } from "../http";
import type { MemoryAccount } from "../memory-account";
import type { MemoryState } from "../memory-state";

export function editTracks(
	account: MemoryAccount,
	trackIds: readonly string[],
	edit: TrackEdit,
): void {
	const stamp = account.resolveEditStamp(trackIds, edit);
	const values = convertToTrackValues(edit);
	if (values.artworkKey && !account.artworks.has(values.artworkKey))
		throwError("not_found");
	for (const track of trackIds.flatMap(
		(id) => account.tracks.get(id) ?? [],
	)) {
		const fieldNames = listWinningFields(
			{ values, stamp },
			{ values: track.detail, stamps: track.stamps },
		);
		if (fieldNames.length === 0) continue;
		const winningValues = pickTrackValues(values, fieldNames);
		track.detail = {
			...track.detail,
			...applyTrackValues(track.detail, winningValues),
			...winningValues,
		};
		if (hasDetailValues(winningValues)) track.detail.detailVersion += 1;
		for (const name of fieldNames) track.stamps[name] = stamp;
		account.recordChange("track", track.detail.id);
	}
}

export function registerTrackRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/tracks/:id", (request) => {
		const { account } = state.getSession(request);
		return account.getTrack(parseIdParameter(request)).detail;
	});

	api.patch("/tracks/:id", (request) => {
		const { account } = state.getSession(request);
		const trackId = parseIdParameter(request);
		editTracks(
			account,
			[trackId],
			parseInput(trackEditSchema, request.body),
		);
		return account.getTrack(trackId).detail;
	});

	api.post("/tracks/batch-edit", (request, reply) => {
		const { trackIds, edit } = parseInput(
			trackBatchEditSchema,
			request.body,
		);
		editTracks(state.getSession(request).account, trackIds, edit);
		return reply.status(204).send();
	});
}
