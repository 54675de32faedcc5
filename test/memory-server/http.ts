import type { ErrorCode } from "@cratewell/models/errors";
import { idSchema } from "@cratewell/models/fields";
import {
	ApiException,
	InvalidRequestException,
} from "@cratewell/server/exceptions/api.exception";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

export function throwError(code: ErrorCode, message: string = code): never {
	throw new ApiException(code, message);
}

export function parseInput<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
): z.infer<Schema> {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	const [issue] = result.error.issues;
	throw new InvalidRequestException(
		issue?.path.join(".") || "request",
		issue?.message ?? "",
	);
}

const idParametersSchema = z.object({ id: idSchema });

export function parseIdParameter(request: FastifyRequest): string {
	return parseInput(idParametersSchema, request.params).id;
}

export const PUBLIC_ROUTE = { config: { isPublic: true } };
