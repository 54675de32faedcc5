import "reflect-metadata";
import type { INestApplicationContext } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { createAppModule, type ServerServices } from "./app.module";
import { configureHttp } from "./http/configure-http";
import { createHttpAdapter } from "./http/http-adapter";
import { createLogger, createNestLogger } from "./logging/logger";
import { convertListenError } from "./settings/listen-error";

/** The one bootstrap of production, development and tests. */
export async function startServer(
	services: ServerServices,
): Promise<NestFastifyApplication> {
	const { settings } = services;
	const logger = createLogger(settings);
	const adapter = createHttpAdapter(settings, logger);
	const app = await NestFactory.create<NestFastifyApplication>(
		createAppModule(services),
		adapter,
		{
			logger: createNestLogger(logger),
			bodyParser: false,
			abortOnError: false,
		},
	);
	await configureHttp(app, settings);
	await app.init();
	try {
		await adapter
			.getInstance()
			.listen({ port: settings.PORT, host: settings.HOST });
	} catch (error) {
		await app.close();
		throw convertListenError(error, "HOST or PORT");
	}
	return app;
}

/** Starts every service without HTTP. It runs jobs unless `SERVER_ROLE` is `api`. */
export function startApplicationContext(
	services: ServerServices,
): Promise<INestApplicationContext> {
	return NestFactory.createApplicationContext(createAppModule(services), {
		logger: createNestLogger(createLogger(services.settings)),
		abortOnError: false,
	});
}
