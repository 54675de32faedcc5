import { once } from "node:events";
import {
	createServer,
	type IncomingMessage,
	type ServerResponse,
	request as sendRequest,
} from "node:http";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";

/** Sits between the browser and the test's server. Unlike `page.route`, it leaves the HTTP cache on and can cut a body. */
export async function startNetworkProxy(port: number, serverPort: number) {
	async function relayResponse(
		upstream: IncomingMessage,
		response: ServerResponse,
	) {
		const { req: request } = response;
		response.writeHead(upstream.statusCode ?? 502, upstream.headers);
		if (!proxy.holdAudio || !request.url?.startsWith("/api/audio/")) {
			pipeline(upstream, response, () => undefined);
			return;
		}
		const { byteCount, untilCut } = proxy.holdAudio;
		response.write((await buffer(upstream)).subarray(0, byteCount));
		await untilCut;
		response.destroy();
	}

	const httpServer = createServer((request, response) => {
		const { method, url = "", headers } = request;
		proxy.requests.push({ line: `${method} ${url}`, range: headers.range });
		const replacement = proxy.replacedFiles.get(
			new URL(url, "http://proxy").pathname,
		);
		if (replacement) {
			response
				.writeHead(replacement.status, replacement.headers)
				.end(replacement.body);
			return;
		}
		const upstream = sendRequest(
			{
				host: "127.0.0.1",
				port: serverPort,
				method,
				path: url,
				headers,
				agent: false,
			},
			(upstreamResponse) =>
				relayResponse(upstreamResponse, response).catch(() =>
					response.destroy(),
				),
		);
		upstream.on("error", () => response.destroy());
		response.on("close", () => upstream.destroy());
		request.pipe(upstream);
	});

	const proxy = {
		requests: [] as { line: string; range?: string }[],
		/** Audio responses send `byteCount` bytes, then stall until `untilCut` resolves and cuts them. */
		holdAudio: null as {
			byteCount: number;
			untilCut: Promise<unknown>;
		} | null,
		/** Answers these paths itself, as a new deployment would. */
		replacedFiles: new Map<
			string,
			{ status: number; headers?: Record<string, string>; body?: string }
		>(),
		listRequests: (prefix: string) =>
			proxy.requests.filter(({ line }) => line.startsWith(prefix)),
		reset() {
			proxy.requests = [];
			proxy.holdAudio = null;
			proxy.replacedFiles.clear();
		},
		close() {
			httpServer.close();
			httpServer.closeAllConnections();
		},
	};
	await once(httpServer.listen(port, "127.0.0.1"), "listening");
	return proxy;
}

export type NetworkProxy = Awaited<ReturnType<typeof startNetworkProxy>>;
