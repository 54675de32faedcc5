import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { registerAuthentication } from "../auth/authentication";
import { SessionService } from "../auth/session.service";
import { ApiExceptionFilter } from "../exceptions/api-exception.filter";
import type { Settings } from "../settings/settings";
import { registerBodyParsers } from "./body-parsers";
import { registerOpenApiPage } from "./openapi";
import { SchemaValidationPipe } from "./validation.pipe";
import { registerWebApp } from "./web-app";

export async function configureHttp(
	app: NestFastifyApplication,
	settings: Settings,
): Promise<void> {
	const fastify = app.getHttpAdapter().getInstance();
	app.setGlobalPrefix("api");
	app.useGlobalPipes(new SchemaValidationPipe());
	app.useGlobalFilters(new ApiExceptionFilter());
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
		done(null, payload);
	});
	registerAuthentication(fastify, app.get(SessionService));
	registerBodyParsers(fastify);
	registerOpenApiPage(app);
	await registerWebApp(fastify, settings.WEB_DIR);
}
