import { once } from "node:events";
import { createServer } from "node:http";
import { Registry } from "prom-client";
import { convertListenError } from "../settings/listen-error";
import type { Settings } from "../settings/settings";

/** Serves Prometheus metrics on a port of their own, if METRICS_PORT is set. */
export async function startMetricsServer(
	{ METRICS_HOST, METRICS_PORT }: Settings,
	collectMetrics: () => Promise<string>,
): Promise<void> {
	if (!METRICS_PORT) return;
	const server = createServer((request, response) => {
		if (request.url !== "/metrics") return response.writeHead(404).end();
		return collectMetrics().then(
			(text) =>
				response
					.writeHead(200, {
						"content-type": Registry.PROMETHEUS_CONTENT_TYPE,
					})
					.end(text),
			() => response.writeHead(503).end(),
		);
	});
	try {
		await once(server.listen(METRICS_PORT, METRICS_HOST), "listening");
	} catch (error) {
		throw convertListenError(error, "METRICS_HOST or METRICS_PORT");
	}
}
