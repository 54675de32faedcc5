import { errorBodySchema } from "@cratewell/models/errors";
import { idSchema } from "@cratewell/models/fields";
import { applyDecorators, HttpCode, Param } from "@nestjs/common";
import { RouteConfig } from "@nestjs/platform-fastify";
import { ApiOperation, ApiResponse } from "@nestjs/swagger";
import type { z } from "zod";

declare module "fastify" {
	interface FastifyContextConfig {
		/** Skips session authentication. The handler checks a signature, or needs none. */
		isPublic?: boolean;
		/** Leaves the body unread, whatever its content type. The handler reads and limits `request.raw`. */
		streamsBody?: boolean;
	}
}

interface EndpointOptions {
	summary: string;
	status: number;
	response?: z.ZodType;
	isPublic?: boolean;
	streamsBody?: boolean;
}

/** Declares a route's behaviour and its OpenAPI entry together. */
export function Endpoint({
	summary,
	status,
	response,
	isPublic,
	streamsBody,
}: EndpointOptions) {
	return applyDecorators(
		HttpCode(status),
		RouteConfig({ isPublic, streamsBody }),
		ApiOperation({ summary, security: isPublic ? [] : [{ bearer: [] }] }),
		ApiResponse({
			status,
			description: "Success",
			standardSchema: response,
		}),
		ApiResponse({
			status: "default",
			description: "Error",
			standardSchema: errorBodySchema,
		}),
	);
}

/** A UUID path parameter. */
export function IdParam(name = "id") {
	return Param(name, { schema: idSchema });
}
