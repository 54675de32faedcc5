import {
	type Upload,
	type UploadProgress,
	type UploadRequest,
	type UploadTarget,
	uploadProgressSchema,
	uploadRequestSchema,
	uploadSchema,
	uploadTargetSchema,
} from "@cratewell/models/upload";
import {
	Body,
	Controller,
	Delete,
	Get,
	Post,
	Put,
	Req,
	UseGuards,
} from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { SignedUrlGuard } from "../signed-url/signed-url.guard";
import { UploadService } from "./upload.service";
import { UploadContentService } from "./upload-content.service";

@Controller("uploads")
export class UploadController {
	constructor(
		private readonly uploadContentService: UploadContentService,
		private readonly uploadService: UploadService,
	) {}

	@Post()
	@Endpoint({
		summary: "Start or resume an upload",
		status: 201,
		response: uploadTargetSchema,
	})
	createUpload(
		@CurrentSession() { userId }: Session,
		@Body({ schema: uploadRequestSchema }) request: UploadRequest,
	): Promise<UploadTarget> {
		return this.uploadService.createUpload(userId, request);
	}

	@Put(":id/content")
	@UseGuards(SignedUrlGuard)
	@Endpoint({
		summary:
			"Send the file, or the part that Content-Range names, to its signed URL",
		status: 200,
		response: uploadProgressSchema,
		isPublic: true,
		streamsBody: true,
	})
	receiveContent(
		@IdParam() uploadId: string,
		@Req() request: FastifyRequest,
	): Promise<UploadProgress> {
		return this.uploadContentService.receiveContent(uploadId, request.raw);
	}

	@Get(":id")
	@Endpoint({
		summary: "Get an upload's offset and status",
		status: 200,
		response: uploadSchema,
	})
	getUpload(
		@CurrentSession() { userId }: Session,
		@IdParam() uploadId: string,
	): Promise<Upload> {
		return this.uploadService.getUpload(userId, uploadId);
	}

	@Delete(":id")
	@Endpoint({
		summary: "Cancel an upload and free its reservation",
		status: 204,
	})
	cancelUpload(
		@CurrentSession() { userId }: Session,
		@IdParam() uploadId: string,
	): Promise<void> {
		return this.uploadService.cancelUpload(userId, uploadId);
	}
}
