import {
	type SyncQuery,
	syncPageSchema,
	syncQuerySchema,
} from "@cratewell/models/sync";
import { trackGroupSchema } from "@cratewell/models/track-group";
import { Controller, Get, Query, Res } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { LongPollService } from "./long-poll.service";
import { SyncService } from "./sync.service";

@Controller("tracks")
export class SyncController {
	constructor(
		private readonly longPollService: LongPollService,
		private readonly syncService: SyncService,
	) {}

	@Get()
	@Endpoint({
		summary: "Get the library, or its changes since a cursor",
		status: 200,
		response: syncPageSchema.extend({
			tracks: syncPageSchema.shape.tracks.or(
				trackGroupSchema.array().describe("With layout=groups"),
			),
		}),
	})
	async getChanges(
		@CurrentSession() session: Session,
		@Query({ schema: syncQuerySchema }) query: SyncQuery,
		@Res() reply: FastifyReply,
	): Promise<void> {
		const disconnection = new AbortController();
		reply.raw.once("close", () => disconnection.abort());
		const pageJson = await this.syncService.getChanges(
			session,
			query,
			disconnection.signal,
		);
		// An idle keep-alive connection would delay the shutdown until it times out.
		if (this.longPollService.isShuttingDown)
			reply.header("connection", "close");
		await reply.type("application/json; charset=utf-8").send(pageJson);
	}
}
