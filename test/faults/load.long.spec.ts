import { createCipheriv, createHash } from "node:crypto";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import { BYTES_PER_MB, LIMITS } from "@cratewell/models/limits";
import { describe, expect, it, onTestFinished } from "vitest";
import { signUp } from "../support/accounts";
import { createListeners, runListenerLoad } from "../support/listener-load";
import { getPeakMemoryMb } from "../support/process-memory";
import { createServerEnvironment } from "../support/server-environment";
import { startServerProcess } from "../support/server-process";
import { connectStorage, STORAGE_BACKENDS } from "../support/storage";
import { createWavHeader, openPut } from "../support/uploads";

const SIZE_BYTES = LIMITS.audioFileBytes;
/** On a slow machine the listeners fall behind instead of timing out. The benchmark sets no limit. */
const MAX_CONCURRENT_CALLS = 20;

async function startServer(variables) {
	const environment = await createServerEnvironment(variables);
	const server = await startServerProcess(environment.variables);
	onTestFinished(async () => {
		await server.stop();
		await environment.dispose();
	});
	return { ...environment, pid: server.pid };
}

/** Yields a range of one reproducible WAV file of noise, so that no test holds the whole file. */
function* generateRange(startOffset, endOffset) {
	for (
		let index = Math.floor(startOffset / BYTES_PER_MB);
		index * BYTES_PER_MB < endOffset;
		index++
	) {
		const cipher = createCipheriv(
			"aes-128-ctr",
			String(index).padStart(16),
			Buffer.alloc(16),
		);
		const block = cipher.update(Buffer.alloc(BYTES_PER_MB));
		if (index === 0) createWavHeader(SIZE_BYTES).copy(block);
		const blockOffset = index * BYTES_PER_MB;
		yield block.subarray(
			Math.max(0, startOffset - blockOffset),
			endOffset - blockOffset,
		);
	}
}

async function hashChunks(chunks) {
	const hash = createHash("sha256");
	for await (const chunk of chunks) hash.update(chunk);
	return hash.digest("hex");
}

describe("a 2 GB upload", () => {
	it.for(STORAGE_BACKENDS)(
		"ends byte-identical on $name after three cuts",
		async ({ variables }, { annotate }) => {
			const server = await startServer(variables);
			const { api, user } = await signUp(server);
			onTestFinished(async () =>
				(await connectStorage(server)).deletePrefix(`${user.id}/`),
			);
			await server.runQuery(
				`INSERT INTO subscriptions (store, purchase_id, user_id, product_id, tier, expires_at)
				VALUES ('test', 'test', $1, 'test', 'plus', '2100-01-01')`,
				[user.id],
			);
			const request = {
				fileName: "concert.wav",
				sizeBytes: SIZE_BYTES,
				contentHash: await hashChunks(generateRange(0, SIZE_BYTES)),
			};

			for (const cutOffset of [300_000_001, 900_000_002, 1_700_000_003]) {
				const { id, uploadUrl, offset } =
					await api.uploads.createUpload(request);
				const put = openPut(uploadUrl, SIZE_BYTES, offset);
				await pipeline(generateRange(offset, cutOffset), put, {
					end: false,
				});
				put.destroy();
				// Bytes still in socket buffers are lost with the connection.
				await waitUntil(
					"the received bytes are durable",
					async () =>
						(await api.uploads.getUpload(id)).offset >
						cutOffset - 100 * BYTES_PER_MB,
				);
			}
			const { id, uploadUrl, offset } =
				await api.uploads.createUpload(request);
			const put = openPut(uploadUrl, SIZE_BYTES, offset);
			await Promise.all([
				pipeline(generateRange(offset, SIZE_BYTES), put),
				once(put, "response"),
			]);
			put.destroy();
			await waitUntil(
				"the track is ready",
				async () =>
					(await api.uploads.getUpload(id)).status === "ready",
				{ timeoutMs: 300_000 },
			);

			const { url } = await api.playback.getStreamLink(id, "original");
			expect(await hashChunks((await fetch(url)).body)).toBe(
				request.contentHash,
			);
			await annotate(
				`Peak server memory: ${await getPeakMemoryMb(server.pid)} MB`,
			);
		},
	);
});

describe("500 listeners", () => {
	it("get no error in two minutes", async ({ annotate }) => {
		const server = await startServer();
		const { errors, apiCallCount, apiP95Ms } = await runListenerLoad(
			await createListeners(server, 500),
			120_000,
			MAX_CONCURRENT_CALLS,
		);
		expect(errors.slice(0, 5)).toEqual([]);
		await annotate(
			`${apiCallCount} API calls, p95 ${Math.round(apiP95Ms)} ms, peak server memory ${await getPeakMemoryMb(server.pid)} MB`,
		);
	});
});
