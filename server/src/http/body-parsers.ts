import { LIMITS } from "@cratewell/models/limits";
import type { FastifyInstance } from "fastify";

const STREAM_CONTENT_TYPE = "application/octet-stream";

export function registerBodyParsers(fastify: FastifyInstance): void {
	const parseJson = fastify.getDefaultJsonParser("error", "error");
	fastify.removeAllContentTypeParsers();
	// By default, fetch labels a JSON body as text, and curl as a form.
	fastify.addContentTypeParser<string>(
		"*",
		{ parseAs: "string" },
		(request, body, done) => {
			// Many HTTP clients send a content type on requests that have no body.
			if (body === "") done(null, undefined);
			else parseJson(request, body, done);
		},
	);
	fastify.addContentTypeParser(STREAM_CONTENT_TYPE, (_request, _body, done) =>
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
