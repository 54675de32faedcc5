import "reflect-metadata";
import { NestFactory } from "@nestjs/core";
import {
	FastifyAdapter,
	type NestFastifyApplication,
} from "@nestjs/platform-fastify";
import { createAppModule, type ServerServices } from "./app.module";
import { configureHttp } from "./http/configure-http";
import { createLogger, createNestLogger } from "./logging/logger";

/** The one bootstrap of production, development and tests. */
export async function startServer(
	services: ServerServices,
): Promise<NestFastifyApplication> {
	const { settings } = services;
	const logger = createLogger(settings);
	const adapter = new FastifyAdapter({
		loggerInstance: logger,
		trustProxy:
			settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
		skipMiddie: true,
	});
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
	await app.listen(settings.PORT, settings.HOST);
	return app;
}
