import {
	STREAM_LINK_LIFETIME_SECONDS,
	type StreamLink,
	type StreamQuery,
	streamLinkSchema,
	streamQuerySchema,
} from "@cratewell/models/stream";
import { Controller, Get, Query, Res, UseGuards } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { SignedUrlGuard } from "../signed-url/signed-url.guard";
import { Storage } from "../storage/storage";
import { sendFile } from "./send-file";
import { StreamService } from "./stream.service";

const audioQuerySchema = z.object({
	key: z.string(),
	contentType: z.string(),
	contentDisposition: z.string().default("inline"),
});
type AudioQuery = z.infer<typeof audioQuerySchema>;

@Controller()
export class StreamController {
	constructor(
		private readonly storage: Storage,
		private readonly streamService: StreamService,
	) {}

	@Get("tracks/:id/stream")
	@Endpoint({
		summary: "Get a signed link to a track's audio",
		status: 200,
		response: streamLinkSchema,
	})
	createLink(
		@CurrentSession() { userId }: Session,
		@IdParam() trackId: string,
		@Query({ schema: streamQuerySchema }) query: StreamQuery,
	): Promise<StreamLink> {
		return this.streamService.createLink(userId, trackId, query);
	}

	@Get("audio/:fileName")
	@UseGuards(SignedUrlGuard)
	@Endpoint({
		summary: "Read audio from a signed link, with Range",
		status: 200,
		isPublic: true,
	})
	sendAudio(
		@Query({ schema: audioQuerySchema }) query: AudioQuery,
		@Res() reply: FastifyReply,
	): Promise<void> {
		return this.storage.withLocalFile(query.key, (path) =>
			sendFile(reply, path, {
				"content-type": query.contentType,
				"content-disposition": query.contentDisposition,
				"cache-control": `private, max-age=${STREAM_LINK_LIFETIME_SECONDS}`,
			}),
		);
	}
}
