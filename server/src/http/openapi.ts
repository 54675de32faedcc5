import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";

export const OPENAPI_PATH = "/api/docs";

export function registerOpenApiPage(app: INestApplication): void {
	const config = new DocumentBuilder()
		.setTitle("Cratewell API")
		.setVersion("1")
		.addBearerAuth({ type: "http", bearerFormat: "opaque" })
		.build();
	SwaggerModule.setup(
		OPENAPI_PATH,
		app,
		() => SwaggerModule.createDocument(app, config),
		{ customSiteTitle: "Cratewell API" },
	);
}
