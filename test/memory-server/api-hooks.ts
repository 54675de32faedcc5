import { setTimeout } from "node:timers/promises";
import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import { ApiException } from "@cratewell/server/exceptions/api.exception";
import { registerBodyParsers } from "@cratewell/server/http/body-parsers";
import type { FastifyError, FastifyInstance, FastifyRequest } from "fastify";
import { throwError } from "./http";
import { getBearerToken, type MemoryState } from "./memory-state";

function convertToApiException(
	error: FastifyError | ApiException,
): ApiException {
	if (error instanceof ApiException) return error;
	if (error.statusCode === 413)
		return new ApiException("body_too_large", error.message);
	return new ApiException(
		error.statusCode ? "invalid_request" : "internal_error",
		error.message,
	);
}

/** Applies the switches, authentication and the error format to every route of `api`. */
export function registerApiHooks(
	api: FastifyInstance,
	state: MemoryState,
): void {
	const requestsWithoutResponse = new WeakSet<FastifyRequest>();
	registerBodyParsers(api);

	api.addHook("onRequest", async (request, reply) => {
		const { method, url } = request;
		const fault =
			state.switches.networkFault ??
			state.selectFault({ method, url, token: getBearerToken(request) });
		if (state.switches.delayMs > 0)
			await setTimeout(state.switches.delayMs);
		if (fault === "dropRequest") {
			reply.hijack().raw.destroy();
			return;
		}
		if (fault === "dropResponse") requestsWithoutResponse.add(request);
		if (!request.is404 && !request.routeOptions.config.isPublic)
			state.getSession(request);
	});

	api.addHook("onSend", (request, reply, payload, done) => {
		if (state.switches.networkFault || requestsWithoutResponse.has(request))
			reply.raw.destroy();
		reply.header(SERVER_TIME_HEADER, Date.now());
		done(null, payload);
	});

	api.setNotFoundHandler(() => throwError("not_found"));
	api.setErrorHandler<FastifyError>((error, _request, reply) => {
		const { status, body } = convertToApiException(error);
		return reply.status(status).type("application/json").send(body);
	});
}
