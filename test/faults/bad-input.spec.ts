import { randomUUID } from "node:crypto";
import { LIMITS } from "@cratewell/models/limits";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, describe, expect, it } from "vitest";
import { createEmail, signUp } from "../support/accounts";
import { seedTracks } from "../support/seed-tracks";
import { createServerEnvironment } from "../support/server-environment";
import { startServerProcess } from "../support/server-process";
import { buildInputArbitrary } from "./input-arbitrary";

const INPUTS_PER_ROUTE = 25;
const editedAt = "2026-01-01T00:00:00Z";

const environment = await createServerEnvironment({
	NODE_OPTIONS: "--max-old-space-size=200",
});
const server = await startServerProcess(environment.variables);
afterAll(async () => {
	await server.stop();
	await environment.dispose();
});

const openApi = await (await fetch(`${server.url}/api/docs-json`)).json();
const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
	Object.entries(operations).map(([method, operation]) => ({
		method: method.toUpperCase(),
		path,
		...operation,
	})),
);

/** Creates an account whose track and playlist share `id`, so that one id fits every route. */
async function createLibrary() {
	await environment.runQuery("DELETE FROM rate_limits");
	const { api, token, user } = await signUp(environment);
	const [id] = await seedTracks(environment, user.id, 1);
	await api.library.savePlaylist(id, { name: "Playlist", editedAt });
	async function sendRequest(method, path, body) {
		const response = await fetch(
			`${server.url}${path.replace(":id", id)}`,
			{
				method,
				headers: {
					authorization: `Bearer ${token}`,
					"content-type": "application/json",
				},
				body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
			},
		);
		await response.arrayBuffer();
		return response.status;
	}
	return { id, sendRequest };
}

function buildUrl({ path, parameters = [] }, values) {
	const query = new URLSearchParams();
	let pathname = path;
	for (const [index, parameter] of parameters.entries()) {
		const value = values[index];
		const text =
			typeof value === "string"
				? value.toWellFormed()
				: JSON.stringify(value);
		if (parameter.in === "path")
			pathname = pathname.replace(
				`{${parameter.name}}`,
				encodeURIComponent(text),
			);
		else query.set(parameter.name, text);
	}
	return `${pathname}?${query}`;
}

describe("generated input", () => {
	it.each(routes)("gives no server error on $method $path", async (route) => {
		const { id, sendRequest } = await createLibrary();
		const build = (schema) =>
			buildInputArbitrary(schema ?? {}, [id, id, id, randomUUID()]);
		const bodySchema =
			route.requestBody?.content["application/json"]?.schema;
		const parametersArbitrary = fc.tuple(
			...(route.parameters ?? []).map(({ schema }) => build(schema)),
		);
		await fc.assert(
			fc.asyncProperty(
				parametersArbitrary,
				bodySchema ? build(bodySchema) : fc.constant(undefined),
				async (values, body) => {
					expect(
						await sendRequest(
							route.method,
							buildUrl(route, values),
							body,
						),
					).toBeLessThan(500);
				},
			),
			{
				seed: 1,
				numRuns:
					bodySchema || route.parameters?.length
						? INPUTS_PER_ROUTE
						: 1,
			},
		);
	});
});

describe("limits, under a memory cap", () => {
	const createText = (limit) => "x".repeat(limit + 1);
	const createIds = () =>
		Array.from({ length: LIMITS.entriesPerList + 1 }, () => randomUUID());
	const artworkPath = `/api/tracks/:id/artwork?editedAt=${editedAt}`;
	const playbackState = {
		trackId: randomUUID(),
		positionMs: 0,
		isPlaying: true,
		queueIndex: 0,
		shuffle: false,
		repeat: "off",
		updatedAt: editedAt,
	};

	function createOversizedImage() {
		const create = {
			width: 10_000,
			height: LIMITS.artworkPixels / 10_000 + 1,
			channels: 3,
			background: "black",
		};
		return sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
	}

	it.each([
		[
			"an audio file",
			413,
			"POST",
			"/api/uploads",
			() => ({
				fileName: "a.wav",
				sizeBytes: LIMITS.audioFileBytes + 1,
				contentHash: "a".repeat(64),
			}),
		],
		[
			"a cover's bytes",
			413,
			"PUT",
			artworkPath,
			() => Buffer.alloc(LIMITS.artworkBytes + 1),
		],
		["a cover's pixels", 413, "PUT", artworkPath, createOversizedImage],
		[
			"a tag",
			400,
			"PATCH",
			"/api/tracks/:id",
			() => ({ editedAt, title: createText(LIMITS.nameLength) }),
		],
		[
			"lyrics",
			400,
			"PATCH",
			"/api/tracks/:id",
			() => ({ editedAt, lyrics: createText(LIMITS.lyricsLength) }),
		],
		[
			"a playlist edit",
			400,
			"PATCH",
			"/api/playlists/:id/entries",
			() => ({ editedAt, put: [], remove: createIds() }),
		],
		[
			"a queue",
			400,
			"POST",
			"/api/playback-state",
			() => ({ ...playbackState, queueTrackIds: createIds() }),
		],
		[
			"a JSON body",
			413,
			"PATCH",
			"/api/tracks/:id",
			() => createText(LIMITS.jsonBodyBytes),
		],
		[
			"a JSON body before sign-in",
			413,
			"POST",
			"/api/auth/signin",
			() => createText(LIMITS.anonymousJsonBodyBytes),
		],
	])(
		"refuses %s over the limit with %i",
		async (_name, expectedStatus, method, path, createBody) => {
			const { sendRequest } = await createLibrary();
			expect(await sendRequest(method, path, await createBody())).toBe(
				expectedStatus,
			);
		},
	);

	it("refuses more codes than a client may request in an hour", async () => {
		const { sendRequest } = await createLibrary();
		await environment.runQuery("UPDATE rate_limits SET points = $1", [
			LIMITS.codesPerHourPerClient,
		]);
		expect(
			await sendRequest("POST", "/api/auth/signin", {
				email: createEmail(),
			}),
		).toBe(429);
	});

	it("refuses more codes than an address may have in an hour", async () => {
		const { sendRequest } = await createLibrary();
		const body = { email: createEmail() };
		await Promise.all(
			Array.from({ length: LIMITS.codesPerHourPerEmail }, () =>
				sendRequest("POST", "/api/auth/signin", body),
			),
		);
		expect(await sendRequest("POST", "/api/auth/signin", body)).toBe(429);
	});
});
