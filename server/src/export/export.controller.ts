import {
	type ExportLink,
	type ExportRequest,
	exportLinkSchema,
	exportRequestSchema,
} from "@cratewell/models/export";
import { idSchema } from "@cratewell/models/fields";
import {
	Body,
	Controller,
	Get,
	Post,
	Query,
	Res,
	UseGuards,
} from "@nestjs/common";
import { create as createContentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";
import type { z } from "zod";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { SignedUrlGuard } from "../signed-url/signed-url.guard";
import { ExportService } from "./export.service";

const archiveQuerySchema = exportRequestSchema.extend({ user: idSchema });
type ArchiveQuery = z.infer<typeof archiveQuerySchema>;

@Controller("exports")
export class ExportController {
	constructor(private readonly exportService: ExportService) {}

	@Post()
	@Endpoint({
		summary: "Get a signed link to a zip of the library or of one album",
		status: 200,
		response: exportLinkSchema,
	})
	createLink(
		@CurrentSession() { userId }: Session,
		@Body({ schema: exportRequestSchema.default({}) })
		request: ExportRequest,
	): Promise<ExportLink> {
		return this.exportService.createLink(userId, request);
	}

	@Get("archive")
	@UseGuards(SignedUrlGuard)
	@Endpoint({
		summary: "Read a zip from a signed link",
		status: 200,
		isPublic: true,
	})
	async sendArchive(
		@Query({ schema: archiveQuerySchema }) query: ArchiveQuery,
		@Res() reply: FastifyReply,
	): Promise<void> {
		const { fileName, stream } = await this.exportService.openArchive(
			query.user,
			query,
		);
		// For a HEAD request, Fastify would otherwise read the stream to its end.
		reply.raw.once("close", () => stream.destroy());
		await reply
			.type("application/zip")
			.header("content-disposition", createContentDisposition(fileName))
			.send(stream);
	}
}
