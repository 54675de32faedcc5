import type { LoggerService } from "@nestjs/common";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { type Logger, pino } from "pino";
import { getErrorCode } from "../exceptions/error-code";
import { type Settings, SettingsError } from "../settings/settings";

/** Drizzle's wrapper lists the query's parameters, which hold user data and token hashes. */
export function unwrapQueryError(error: unknown): unknown {
	return error instanceof DrizzleQueryError ? error.cause : error;
}

function serializeError(error: unknown) {
	const cause = unwrapQueryError(error);
	return cause instanceof Error
		? {
				type: cause.name,
				code: getErrorCode(cause) || undefined,
				message: cause.message,
				stack: cause.stack,
			}
		: { message: String(cause) };
}

export function createLogger(settings: Settings): Logger {
	return pino({
		level: settings.LOG_LEVEL,
		hooks: {
			// Some of Fastify's own warnings quote the request's URL, whose query holds signatures and grants.
			streamWrite: (line) =>
				line.replace(/(\/api\/[^\s"?]*\?)[^\s"\\]+/g, "$1REDACTED"),
		},
		serializers: {
			err: serializeError,
			// The route pattern omits the query string, where signatures travel.
			req: (request: FastifyRequest) => ({
				method: request.method,
				route: request.routeOptions.url,
			}),
		},
	});
}

/** Routes Nest's `Logger` to pino. Pass an Error as the argument after the message. */
export function createNestLogger(logger: Logger): LoggerService {
	function createWriter(level: "debug" | "warn" | "error") {
		return (message: unknown, ...details: unknown[]) => {
			const err = [message, ...details].find(
				(detail) => detail instanceof Error,
			);
			// The entry point prints these as plain text.
			if (err instanceof SettingsError) return;
			logger[level](
				{
					err,
					context: details.findLast(
						(detail) => typeof detail === "string",
					),
				},
				typeof message === "string" ? message : "Unhandled error",
			);
		};
	}
	return {
		log: createWriter("debug"),
		warn: createWriter("warn"),
		error: createWriter("error"),
	};
}
