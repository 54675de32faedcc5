import { once } from "node:events";
import {
	createServer,
	type IncomingMessage,
	type ServerResponse,
	request as sendRequest,
} from "node:http";
import type { AddressInfo } from "node:net";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";

/** An HTTP proxy that leads to the test's server only. Unlike `page.route`, it leaves the HTTP cache on and can cut a body. */
export async function startNetworkProxy(serverPort: number) {
	async function relayResponse(
		upstream: IncomingMessage,
		response: ServerResponse,
		path: string,
	) {
		response.writeHead(upstream.statusCode ?? 502, upstream.headers);
		if (!proxy.holdAudio || !path.startsWith("/api/audio/")) {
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
		const { pathname, search } = new URL(url);
		const path = pathname + search;
		proxy.requests.push({
			line: `${method} ${path}`,
			range: headers.range,
		});
		const replacement = proxy.replacedFiles.get(pathname);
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
				path,
				headers,
				agent: false,
			},
			(upstreamResponse) =>
				relayResponse(upstreamResponse, response, path).catch(() =>
					response.destroy(),
				),
		);
		upstream.on("error", () => response.destroy());
		response.on("close", () => upstream.destroy());
		request.pipe(upstream);
	});

	await once(httpServer.listen(0, "127.0.0.1"), "listening");
	const { port } = httpServer.address() as AddressInfo;

	const proxy = {
		url: `http://127.0.0.1:${port}`,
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
		clearRequests() {
			proxy.requests = [];
		},
		close() {
			httpServer.close();
			httpServer.closeAllConnections();
		},
	};
	return proxy;
}

export type NetworkProxy = Awaited<ReturnType<typeof startNetworkProxy>>;
