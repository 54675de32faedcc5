import { existsSync } from "node:fs";
import { basename } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Expo puts one in the name of each bundle and asset. */
const CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves the web build, with index.html for the paths of its client-side routes. */
export async function registerWebApp(
	fastify: FastifyInstance,
	webDirectory: string,
): Promise<void> {
	if (!existsSync(webDirectory)) return;
	await fastify.register(fastifyStatic, {
		root: webDirectory,
		wildcard: false,
		preCompressed: true,
		globIgnore: ["**/*.br", "**/*.gz"],
		cacheControl: false,
		setHeaders: (reply, path) =>
			reply.header(
				"cache-control",
				CONTENT_HASH.test(basename(path))
					? "public, max-age=31536000, immutable"
					: "no-cache",
			),
	});
	fastify.get("/*", (request, reply) => {
		if (/^\/(api|_expo|assets)\//.test(request.url))
			return reply.callNotFound();
		return reply.sendFile("index.html");
	});
}
