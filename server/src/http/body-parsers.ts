import { LIMITS } from "@cratewell/models/limits";
import type { FastifyInstance } from "fastify";

const STREAM_CONTENT_TYPE = "application/octet-stream";

export function registerBodyParsers(fastify: FastifyInstance): void {
	const parseJson = fastify.getDefaultJsonParser("error", "error");
	fastify.removeAllContentTypeParsers();
	fastify.addContentTypeParser<string>(
		"application/json",
		{ parseAs: "string" },
		(request, body, done) => {
			// Many HTTP clients send this content type on requests that have no body.
			if (body === "") done(null, undefined);
			else parseJson(request, body, done);
		},
	);
	fastify.addContentTypeParser("*", (_request, _body, done) =>
		done(null, undefined),
	);

	fastify.addHook("onRoute", (route) => {
		route.bodyLimit = route.config?.isPublic
			? LIMITS.anonymousJsonBodyBytes
			: LIMITS.jsonBodyBytes;
	});
	fastify.addHook("onRequest", (request, _reply, done) => {
		if (request.routeOptions.config.streamsBody)
			request.headers["content-type"] = STREAM_CONTENT_TYPE;
		done();
	});
}
