import {
	type ArgumentsHost,
	Catch,
	type ExceptionFilter,
	HttpException,
	Logger,
} from "@nestjs/common";
import type { FastifyReply } from "fastify";
import {
	ApiException,
	InvalidRequestException,
	RecordNotFoundException,
} from "./api.exception";
import { convertOutageError } from "./outage";

/** Reads the status of an error raised by Nest or Fastify. */
function getFrameworkStatus(error: unknown): number {
	if (error instanceof HttpException) return error.getStatus();
	return error instanceof Error && "statusCode" in error
		? Number(error.statusCode)
		: 500;
}

function convertToApiException(error: unknown): ApiException {
	if (error instanceof ApiException) return error;
	const status = getFrameworkStatus(error);
	if (status === 404) return new RecordNotFoundException("Route");
	if (status === 413)
		return new ApiException(
			"body_too_large",
			"The request body is too large",
		);
	if (status < 500 && error instanceof Error)
		return new InvalidRequestException("request", error.message);
	const outage = convertOutageError(error);
	if (outage) return outage;
	return new ApiException(
		"internal_error",
		"Something went wrong on the server. Try again.",
		{ cause: error },
	);
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
	private readonly logger = new Logger(ApiExceptionFilter.name);

	catch(error: unknown, host: ArgumentsHost): void {
		const exception = convertToApiException(error);
		if (exception.status >= 500)
			this.logger.error(
				`Request failed with ${exception.code}`,
				exception.cause,
			);
		const reply = host.switchToHttp().getResponse<FastifyReply>();
		// Fastify would close the connection, and a client that is still sending would never read the answer.
		if (exception.code === "body_too_large")
			reply.removeHeader("connection");
		reply
			.status(exception.status)
			.type("application/json")
			.send(exception.body);
	}
}
