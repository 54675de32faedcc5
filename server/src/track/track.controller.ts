import {
	type TrackDetail,
	type TrackEdit,
	trackDetailSchema,
	trackEditSchema,
} from "@cratewell/models/track";
import {
	type TrackBatch,
	type TrackBatchEdit,
	trackBatchEditSchema,
	trackBatchSchema,
} from "@cratewell/models/track-batch";
import { Body, Controller, Delete, Get, Patch, Post } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { TrackService } from "./track.service";
import { TrackDeletionService } from "./track-deletion.service";

@Controller("tracks")
export class TrackController {
	constructor(
		private readonly trackDeletionService: TrackDeletionService,
		private readonly trackService: TrackService,
	) {}

	@Get(":id")
	@Endpoint({
		summary: "Get a track with its lyrics and chapters",
		status: 200,
		response: trackDetailSchema,
	})
	getTrack(
		@CurrentSession() { userId }: Session,
		@IdParam() trackId: string,
	): Promise<TrackDetail> {
		return this.trackService.getTrack(userId, trackId);
	}

	@Patch(":id")
	@Endpoint({
		summary: "Edit a track; the last write wins for each field",
		status: 200,
		response: trackDetailSchema,
	})
	editTrack(
		@CurrentSession() { userId }: Session,
		@IdParam() trackId: string,
		@Body({ schema: trackEditSchema }) edit: TrackEdit,
	): Promise<TrackDetail> {
		return this.trackService.editTrack(userId, trackId, edit);
	}

	@Delete(":id")
	@Endpoint({ summary: "Move a track to Recently deleted", status: 204 })
	deleteTrack(
		@CurrentSession() { userId }: Session,
		@IdParam() trackId: string,
	): Promise<void> {
		return this.trackDeletionService.deleteTrack(userId, trackId);
	}

	@Post("batch-edit")
	@Endpoint({ summary: "Apply one edit to several tracks", status: 204 })
	editTracks(
		@CurrentSession() { userId }: Session,
		@Body({ schema: trackBatchEditSchema }) batch: TrackBatchEdit,
	): Promise<void> {
		return this.trackService.editTracks(userId, batch);
	}

	@Post("batch-delete")
	@Endpoint({
		summary: "Move several tracks to Recently deleted",
		status: 204,
	})
	deleteTracks(
		@CurrentSession() { userId }: Session,
		@Body({ schema: trackBatchSchema }) { trackIds }: TrackBatch,
	): Promise<void> {
		return this.trackDeletionService.deleteTracks(userId, trackIds);
	}
}
