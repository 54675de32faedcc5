import type { ArgumentMetadata, PipeTransform } from "@nestjs/common";
import { z } from "zod";
import { InvalidRequestException } from "../exceptions/api.exception";

/** Applies a parameter's zod schema. Unlike Nest's own pipe, it names path and query parameters. */
export class SchemaValidationPipe implements PipeTransform {
	transform(
		value: unknown,
		{ schema, data: parameterName, type }: ArgumentMetadata,
	): unknown {
		if (!(schema instanceof z.ZodType)) return value;
		const result = schema.safeParse(value);
		const issue = result.error?.issues[0];
		if (issue)
			throw new InvalidRequestException(
				issue.path.join(".") || parameterName || type,
				issue.message,
			);
		return result.data;
	}
}
