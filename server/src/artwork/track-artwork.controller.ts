import type { IncomingMessage } from "node:http";
import { timestampSchema } from "@cratewell/models/fields";
import { LIMITS } from "@cratewell/models/limits";
import {
	type ArtworkEditResult,
	artworkEditResultSchema,
} from "@cratewell/models/track";
import { Controller, Put, Query, Req } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import getRawBody, { type RawBodyError } from "raw-body";
import { z } from "zod";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import {
	ImageTooLargeException,
	UnreadableImageException,
} from "./artwork.exceptions";
import { TrackArtworkService } from "./track-artwork.service";

const editQuerySchema = z.object({
	// An unescaped "+" before the zone offset arrives as a space.
	editedAt: z
		.string()
		.overwrite((text) => text.replace(" ", "+"))
		.pipe(timestampSchema),
});
type EditQuery = z.infer<typeof editQuerySchema>;

async function readImageBody(body: IncomingMessage): Promise<Buffer> {
	const image = await getRawBody(body, {
		length: body.headers["content-length"],
		limit: LIMITS.artworkBytes,
	}).catch((error: RawBodyError) => {
		// A browser reads the response only after it has sent the whole body.
		body.resume();
		throw error.type === "entity.too.large"
			? new ImageTooLargeException()
			: error;
	});
	if (image.length === 0) throw new UnreadableImageException();
	return image;
}

@Controller()
export class TrackArtworkController {
	constructor(private readonly trackArtworkService: TrackArtworkService) {}

	@Put("tracks/:id/artwork")
	@Endpoint({
		summary: "Replace a track's cover with the image in the body",
		status: 200,
		response: artworkEditResultSchema,
		streamsBody: true,
	})
	async replaceArtwork(
		@CurrentSession() { userId }: Session,
		@IdParam() trackId: string,
		@Query({ schema: editQuerySchema }) { editedAt }: EditQuery,
		@Req() request: FastifyRequest,
	): Promise<ArtworkEditResult> {
		const image = await readImageBody(request.raw);
		return this.trackArtworkService.replaceArtwork(
			userId,
			trackId,
			image,
			editedAt,
		);
	}
}
