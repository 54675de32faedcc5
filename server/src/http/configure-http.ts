import { constants } from "node:zlib";
import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { registerAuthentication } from "../auth/authentication";
import { SessionService } from "../auth/session.service";
import { SignInRequiredFilter } from "../auth/sign-in-required.filter";
import { ApiExceptionFilter } from "../exceptions/api-exception.filter";
import type { Settings } from "../settings/settings";
import { registerBodyParsers } from "./body-parsers";
import { registerOpenApiPage } from "./openapi";
import { registerRequestLog } from "./request-log";
import { buildSecurityHeaders } from "./security-headers";
import { SchemaValidationPipe } from "./validation.pipe";
import { registerWebApp } from "./web-app";

/** Each chunk is a round trip to the thread pool. */
const COMPRESSION_CHUNK_BYTES = 128 * 1024;

export async function configureHttp(
	app: NestFastifyApplication,
	settings: Settings,
): Promise<void> {
	const fastify = app.getHttpAdapter().getInstance();
	app.setGlobalPrefix("api");
	app.useGlobalPipes(new SchemaValidationPipe());
	// Nest tries the last filter first.
	app.useGlobalFilters(
		new ApiExceptionFilter(),
		new SignInRequiredFilter(app.get(SessionService)),
	);
	app.useSecurityHeaders(buildSecurityHeaders(settings));
	await app.register(import("@fastify/compress"), {
		globalDecompression: false,
		encodings: ["br", "gzip"],
		customTypes: /^application\/json/,
		brotliOptions: {
			chunkSize: COMPRESSION_CHUNK_BYTES,
			params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
		},
	});
	if (settings.CORS_ORIGINS.length > 0) {
		await app.register(import("@fastify/cors"), {
			origin: settings.CORS_ORIGINS,
			methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
			exposedHeaders: [SERVER_TIME_HEADER, "content-range"],
			maxAge: 7_200,
		});
	}
	fastify.addHook("onSend", (_request, reply, payload, done) => {
		reply.header(SERVER_TIME_HEADER, Date.now());
		if (!reply.hasHeader("cache-control"))
			reply.header("cache-control", "no-store");
		done(null, payload);
	});
	registerRequestLog(fastify);
	registerAuthentication(fastify, app.get(SessionService));
	registerBodyParsers(fastify);
	registerOpenApiPage(app);
	await registerWebApp(fastify, settings.WEB_DIR);
}
