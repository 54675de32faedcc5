import {
	type PlaylistEdit,
	type PlaylistEntriesEdit,
	playlistEditSchema,
	playlistEntriesEditSchema,
	playlistSchema,
} from "@cratewell/models/playlist";
import { Body, Controller, Delete, Header, Patch, Put } from "@nestjs/common";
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
	savePlaylist(
		@CurrentSession() { userId }: Session,
		@IdParam() playlistId: string,
		@Body({ schema: playlistEditSchema }) edit: PlaylistEdit,
	): Promise<string> {
		return this.playlistService.savePlaylist(userId, playlistId, edit);
	}

	@Patch(":id/entries")
	@Header("content-type", "application/json")
	@Endpoint({
		summary: "Add, move and remove entries; the last write wins for each",
		status: 200,
		response: playlistSchema,
	})
	editEntries(
		@CurrentSession() { userId }: Session,
		@IdParam() playlistId: string,
		@Body({ schema: playlistEntriesEditSchema }) edit: PlaylistEntriesEdit,
	): Promise<string> {
		return this.playlistService.editEntries(userId, playlistId, edit);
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
