import { hash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import {
	AUDIO_FILE_TYPES,
	STREAM_LINK_LIFETIME_SECONDS,
	type StreamLink,
	streamQuerySchema,
} from "@cratewell/models/stream";
import {
	type ArtworkEditResult,
	trackEditSchema,
} from "@cratewell/models/track";
import type { FastifyInstance, FastifyReply } from "fastify";
import parseRange from "range-parser";
import {
	PUBLIC_ROUTE,
	parseIdParameter,
	parseInput,
	throwError,
} from "../http";
import { storeArtwork } from "../ingest";
import type { MemoryAccount } from "../memory-account";
import type { MemoryState } from "../memory-state";
import { editTracks } from "./tracks";

const ARTWORK_GRANT_LIFETIME_MS = 7 * 86_400_000;

function sendArtwork(reply: FastifyReply, account: MemoryAccount) {
	const { content, contentType } =
		account.artworks.get(parseIdParameter(reply.request)) ??
		throwError("not_found");
	return reply.type(contentType).send(content);
}

/** Every size of a cover is its original image. */
export function registerArtworkRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/artwork/:id", (request, reply) =>
		sendArtwork(reply, state.getSession(request).account),
	);

	api.get("/artwork-grant", (request) => {
		const { account } = state.getSession(request);
		const expiresAt = new Date(Date.now() + ARTWORK_GRANT_LIFETIME_MS);
		return {
			grant: state.createGrant({ account, scope: "artwork", expiresAt }),
			expiresAt,
		};
	});

	api.get<{ Querystring: { grant?: string } }>(
		"/media/artwork/:id",
		PUBLIC_ROUTE,
		(request, reply) =>
			sendArtwork(
				reply,
				state.getGrantedAccount(request.query.grant, "artwork"),
			),
	);

	api.delete("/browser-cache", PUBLIC_ROUTE, (_request, reply) =>
		reply.status(204).header("clear-site-data", '"cache"').send(),
	);

	api.put(
		"/tracks/:id/artwork",
		{ config: { streamsBody: true } },
		async (request): Promise<ArtworkEditResult> => {
			const image = await buffer(request.raw);
			const { account } = state.getSession(request);
			const { editedAt } = parseInput(
				trackEditSchema.pick({ editedAt: true }),
				request.query,
			);
			const track = account.getTrack(parseIdParameter(request));
			const artworkKey =
				(await storeArtwork(account, image)) ??
				throwError("unsupported_format");
			state.assertQuotaAvailable(account, [
				{ ...track, detail: { ...track.detail, artworkKey } },
			]);
			editTracks(account, [track.detail.id], { editedAt, artworkKey });
			return {
				...track.detail,
				isArtworkApplied: track.detail.artworkKey === artworkKey,
			};
		},
	);
}

/** Every copy of a track is its original file. */
export function registerStreamRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/tracks/:id/stream", (request): StreamLink => {
		parseInput(streamQuerySchema, request.query);
		const { account } = state.getSession(request);
		const { detail, content } = account.getTrack(parseIdParameter(request));
		const expiresAt = new Date(
			Date.now() + STREAM_LINK_LIFETIME_SECONDS * 1_000,
		);
		return {
			url: state.createSignedUrl(
				request,
				`/api/audio/${detail.id}`,
				expiresAt,
			),
			expiresAt: expiresAt.toISOString(),
			format: detail.format,
			sizeBytes: content.length,
			contentHash: hash("sha256", content),
		};
	});

	api.get("/audio/:id", PUBLIC_ROUTE, (request, reply) => {
		const { detail, content } = state
			.verifySignedUrl(request)
			.getTrack(parseIdParameter(request));
		const ranges = parseRange(content.length, request.headers.range ?? "");
		// range-parser returns -1 for an unsatisfiable range, and -2 for a missing or malformed header.
		if (ranges === -1) throwError("range_not_satisfiable");
		const range = ranges === -2 ? undefined : ranges[0];
		reply
			.type(AUDIO_FILE_TYPES[detail.format].contentType)
			.header("accept-ranges", "bytes");
		if (!range) return reply.send(content);
		return reply
			.status(206)
			.header(
				"content-range",
				`bytes ${range.start}-${range.end}/${content.length}`,
			)
			.send(content.subarray(range.start, range.end + 1));
	});
}
