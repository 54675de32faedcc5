import {
	type PlaylistEdit,
	type PlaylistEntriesEdit,
	playlistEditSchema,
	playlistEntriesEditSchema,
	playlistSchema,
} from "@cratewell/models/playlist";
import {
	Body,
	Controller,
	Delete,
	Header,
	Patch,
	Put,
	Res,
} from "@nestjs/common";
import { ApiNoContentResponse } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { PlaylistService } from "./playlist.service";

@Controller("playlists")
export class PlaylistController {
	constructor(private readonly playlistService: PlaylistService) {}

	@Put(":id")
	@Header("content-type", "application/json")
	@Endpoint({
		summary: "Create or rename a playlist",
		status: 200,
		response: playlistSchema,
	})
	async savePlaylist(
		@CurrentSession() { userId }: Session,
		@IdParam() playlistId: string,
		@Body({ schema: playlistEditSchema }) edit: PlaylistEdit,
	): Promise<string> {
		await this.playlistService.savePlaylist(userId, playlistId, edit);
		return this.playlistService.getPlaylistJson(userId, playlistId);
	}

	@Patch(":id/entries")
	@Header("content-type", "application/json")
	@Endpoint({
		summary: "Add, move and remove entries; the last write wins for each",
		status: 200,
		response: playlistSchema,
	})
	@ApiNoContentResponse({ description: "With `Prefer: return=minimal`" })
	async editEntries(
		@CurrentSession() { userId }: Session,
		@IdParam() playlistId: string,
		@Body({ schema: playlistEntriesEditSchema }) edit: PlaylistEntriesEdit,
		@Res({ passthrough: true }) reply: FastifyReply,
	): Promise<string | undefined> {
		await this.playlistService.editEntries(userId, playlistId, edit);
		if (reply.request.headers.prefer !== "return=minimal")
			return this.playlistService.getPlaylistJson(userId, playlistId);
		reply.status(204);
	}

	@Delete(":id")
	@Endpoint({ summary: "Delete a playlist", status: 204 })
	deletePlaylist(
		@CurrentSession() { userId }: Session,
		@IdParam() playlistId: string,
	): Promise<void> {
		return this.playlistService.deletePlaylist(userId, playlistId);
	}
}
