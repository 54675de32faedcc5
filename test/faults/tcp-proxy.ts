import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { findFreePort } from "../support/server-environment";

/** Stands between the server and one of its services, so that a test can take the service away. */
export async function startTcpProxy(serviceUrl: string, defaultPort: number) {
	const url = new URL(serviceUrl);
	const target = {
		host: url.hostname,
		port: Number(url.port) || defaultPort,
		noDelay: true,
	};
	const sockets = new Set<Socket>();
	const proxy = createServer({ noDelay: true }, (client) => {
		const service = connect(target);
		sockets.add(client);
		pipeline(client, service, client, () => sockets.delete(client));
	});
	const port = await findFreePort();
	url.host = `127.0.0.1:${port}`;

	async function open(): Promise<void> {
		await once(proxy.listen(port, "127.0.0.1"), "listening");
	}

	/** Drops every connection and refuses new ones. */
	async function close(): Promise<void> {
		for (const socket of sockets) socket.destroy();
		await once(proxy.close(), "close");
	}

	await open();
	return { url: url.href, open, close };
}
