import type { FastifyInstance } from "fastify";
import { requestDuration } from "../metrics/metrics";

/** Records each request by its route pattern, because URLs carry signatures and user text. */
export function registerRequestLog(fastify: FastifyInstance): void {
	fastify.addHook("onResponse", (request, reply, done) => {
		const labels = {
			method: request.method,
			route: request.routeOptions.url ?? "unknown",
			status: reply.statusCode,
		};
		requestDuration.observe(labels, reply.elapsedTime / 1_000);
		request.log.info(
			{
				...labels,
				durationMs: Math.round(reply.elapsedTime),
				userId: request.session?.userId,
			},
			"Request completed",
		);
		done();
	});
}
