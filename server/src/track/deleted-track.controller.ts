import {
	type DeletedTrack,
	deletedTrackSchema,
	type RestoreResult,
	restoreResultSchema,
} from "@cratewell/models/deleted-track";
import {
	type TrackBatch,
	trackBatchSchema,
} from "@cratewell/models/track-batch";
import { Body, Controller, Delete, Get, Post } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { DeletedTrackService } from "./deleted-track.service";
import { TrackRestoreService } from "./track-restore.service";

@Controller("deleted-tracks")
export class DeletedTrackController {
	constructor(
		private readonly deletedTrackService: DeletedTrackService,
		private readonly trackRestoreService: TrackRestoreService,
	) {}

	@Get()
	@Endpoint({
		summary: "List Recently deleted, newest first",
		status: 200,
		response: deletedTrackSchema.array(),
	})
	listDeletedTracks(
		@CurrentSession() { userId }: Session,
	): Promise<DeletedTrack[]> {
		return this.deletedTrackService.listDeletedTracks(userId);
	}

	@Post("restore")
	@Endpoint({
		summary: "Return deleted tracks to the library and to their playlists",
		status: 200,
		response: restoreResultSchema,
	})
	restoreTracks(
		@CurrentSession() { userId }: Session,
		@Body({ schema: trackBatchSchema }) { trackIds }: TrackBatch,
	): Promise<RestoreResult> {
		return this.trackRestoreService.restoreTracks(userId, trackIds);
	}

	@Post("purge")
	@Endpoint({
		summary: "Remove tracks from Recently deleted for good",
		status: 204,
	})
	purgeTracks(
		@CurrentSession() { userId }: Session,
		@Body({ schema: trackBatchSchema }) { trackIds }: TrackBatch,
	): Promise<void> {
		return this.deletedTrackService.purgeTracks(userId, trackIds);
	}

	@Delete()
	@Endpoint({ summary: "Empty Recently deleted", status: 204 })
	purgeAllTracks(@CurrentSession() { userId }: Session): Promise<void> {
		return this.deletedTrackService.purgeAllTracks(userId);
	}
}
