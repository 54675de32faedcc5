import {
	type ArtworkGrant,
	artworkGrantSchema,
	artworkSizeSchema,
} from "@cratewell/models/artwork";
import { Controller, Delete, Get, Header, Query, Res } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { ArtworkGrantService } from "./artwork-grant.service";
import { ArtworkImageService } from "./artwork-image.service";

const imageQuerySchema = z.object({ size: artworkSizeSchema.default("large") });
type ImageQuery = z.infer<typeof imageQuerySchema>;

const grantedImageQuerySchema = imageQuerySchema.extend({
	grant: z.string().default(""),
});
type GrantedImageQuery = z.infer<typeof grantedImageQuerySchema>;

const IMAGE_HEADERS = {
	"content-type": "image/webp",
	"cache-control": "private, max-age=31536000, immutable",
	"cross-origin-resource-policy": "cross-origin",
};

@Controller()
export class ArtworkController {
	constructor(
		private readonly grantService: ArtworkGrantService,
		private readonly imageService: ArtworkImageService,
	) {}

	@Get("artwork/:artworkKey")
	@Endpoint({ summary: "Get a cover as WebP", status: 200 })
	async sendImage(
		@CurrentSession() { userId }: Session,
		@IdParam("artworkKey") artworkKey: string,
		@Query({ schema: imageQuerySchema }) { size }: ImageQuery,
		@Res() reply: FastifyReply,
	): Promise<void> {
		const image = await this.imageService.readImage(
			userId,
			artworkKey,
			size,
		);
		reply.headers(IMAGE_HEADERS).send(image);
	}

	@Get("artwork-grant")
	@Endpoint({
		summary: "Get a grant that reads covers without the session token",
		status: 200,
		response: artworkGrantSchema,
	})
	createGrant(@CurrentSession() { userId }: Session): ArtworkGrant {
		return this.grantService.createGrant(userId);
	}

	@Get("media/artwork/:artworkKey")
	@Endpoint({
		summary: "Get a cover as WebP with a grant",
		status: 200,
		isPublic: true,
	})
	async sendGrantedImage(
		@IdParam("artworkKey") artworkKey: string,
		@Query({ schema: grantedImageQuerySchema }) {
			size,
			grant,
		}: GrantedImageQuery,
		@Res() reply: FastifyReply,
	): Promise<void> {
		const userId = await this.grantService.verifyGrant(grant);
		const image = await this.imageService.readImage(
			userId,
			artworkKey,
			size,
		);
		reply.headers(IMAGE_HEADERS).send(image);
	}

	@Delete("browser-cache")
	@Header("clear-site-data", '"cache"')
	@Endpoint({
		summary:
			"Make the browser drop its cached covers and audio, after sign-out",
		status: 204,
		isPublic: true,
	})
	clearBrowserCache(): void {}
}
