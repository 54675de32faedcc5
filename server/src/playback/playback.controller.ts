import { type PlayEvent, playEventSchema } from "@cratewell/models/play";
import {
	type PlaybackReport,
	playbackReportSchema,
	playbackStateSchema,
} from "@cratewell/models/playback";
import { Body, Controller, Get, Post, Res } from "@nestjs/common";
import { ApiNoContentResponse } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { PlayService } from "./play.service";
import { PlaybackStateService } from "./playback-state.service";

@Controller()
export class PlaybackController {
	constructor(
		private readonly playbackStateService: PlaybackStateService,
		private readonly playService: PlayService,
	) {}

	@Post("play/:id")
	@Endpoint({
		summary: "Count a play of a track, once for each playId",
		status: 204,
	})
	recordPlay(
		@CurrentSession() { userId }: Session,
		@IdParam() trackId: string,
		@Body({ schema: playEventSchema }) event: PlayEvent,
	): Promise<void> {
		return this.playService.recordPlay(userId, trackId, event);
	}

	@Post("playback-state")
	@Endpoint({ summary: "Report this device's playback state", status: 204 })
	saveState(
		@CurrentSession() session: Session,
		@Body({ schema: playbackReportSchema }) report: PlaybackReport,
	): Promise<void> {
		return this.playbackStateService.saveState(session, report);
	}

	@Get("playback-state")
	@Endpoint({
		summary: "Get the newest playback state of another device",
		status: 200,
		response: playbackStateSchema,
	})
	@ApiNoContentResponse({ description: "No other device has a state" })
	async getOtherDeviceState(
		@CurrentSession() session: Session,
		@Res() reply: FastifyReply,
	): Promise<void> {
		const state =
			await this.playbackStateService.findOtherDeviceState(session);
		await reply.status(state ? 200 : 204).send(state);
	}
}
