import { existsSync } from "node:fs";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Serves the web build, with index.html for the paths of its client-side routes. */
export async function registerWebApp(
	fastify: FastifyInstance,
	webDirectory: string,
): Promise<void> {
	if (!existsSync(webDirectory)) return;
	await fastify.register(fastifyStatic, {
		root: webDirectory,
		wildcard: false,
	});
	fastify.get("/*", (request, reply) => {
		if (/^\/(api|_expo|assets)\//.test(request.url))
			return reply.callNotFound();
		return reply.sendFile("index.html");
	});
}
