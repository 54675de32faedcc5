import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import {
	type FastifyError,
	type FastifyReply,
	type FastifyRequest,
	LogController,
} from "fastify";
import type { Logger } from "pino";
import { InvalidRequestException } from "../exceptions/api.exception";
import type { Settings } from "../settings/settings";

/** Frees the sockets and open files of clients that vanished. */
const SOCKET_IDLE_TIMEOUT_MS = 600_000;
const SHUTDOWN_GRACE_MS = 5_000;

/** Handles URLs that the router cannot parse, which reach no hook or filter. */
function sendUrlError(
	_error: FastifyError,
	_request: FastifyRequest,
	reply: FastifyReply,
): void {
	const { status, body } = new InvalidRequestException(
		"url",
		"The path is malformed or too long",
	);
	reply.status(status).header(SERVER_TIME_HEADER, Date.now()).send(body);
}

export function createHttpAdapter(
	settings: Settings,
	logger: Logger,
): FastifyAdapter {
	const adapter = new FastifyAdapter({
		loggerInstance: logger,
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy:
			settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
		connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
		frameworkErrors: sendUrlError,
		return503OnClosing: false,
		skipMiddie: true,
	});
	const fastify = adapter.getInstance();
	// Uploads and streams can last for hours. Their clients resume on another process.
	fastify.addHook("preClose", async () => {
		setTimeout(
			() => fastify.server.closeAllConnections(),
			SHUTDOWN_GRACE_MS,
		).unref();
	});
	return adapter;
}
