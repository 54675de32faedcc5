import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { type Api, createApi } from "@cratewell/api/api";
import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import fc from "fast-check";
import { getFixturePath } from "../support/fixtures";
import { createNoiseFile, createUpload, sendPart } from "../support/uploads";

const CLIENT_COUNT = 3;
const fileWithCover = readFileSync(getFixturePath("back-then-front.mp3"));

/** What the server has confirmed about one file. */
export interface AcknowledgedTrack {
	id: string;
	content: Buffer;
	title: string;
	isDeleted: boolean;
}

/** Returns a seeded generator of integers from 0 up to, but excluding, its argument. */
export function createRandomInteger(seed: number) {
	const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
	let index = 0;
	return (limit: number) => (values[index++ % values.length] ?? 0) % limit;
}

/** Uploads, edits and deletes tracks on random servers, and retries as the app does. */
export function startWorkload(
	serverUrls: string[],
	token: string,
	{ seed, purgesTracks }: { seed: number; purgesTracks: boolean },
) {
	const getRandomInteger = createRandomInteger(seed);
	const tracks: AcknowledgedTrack[] = [];
	let isRunning = true;

	/** Repeats `send` after a retryable error or a false result. */
	function retryRequest<Result>(
		send: (api: Api) => Promise<Result | false>,
	): Promise<Result> {
		return waitUntil("a server acknowledges the request", () => {
			const serverUrl =
				serverUrls[getRandomInteger(serverUrls.length)] ?? "";
			return send(
				createApi({ serverUrl, getToken: async () => token }),
			).catch((error) => {
				// fetch reports a lost connection as a TypeError.
				if (
					error instanceof TypeError ||
					(error instanceof ApiError && error.isRetryable)
				)
					return false;
				throw error;
			});
		});
	}

	async function uploadInParts(
		content: Buffer<ArrayBuffer>,
	): Promise<string> {
		const { id } = await retryRequest((api) =>
			createUpload({ api }, content),
		);
		await retryRequest(async (api) => {
			const target = await createUpload({ api }, content).catch(
				(error) => {
					if (!hasErrorCode(error, "already_in_library")) throw error;
				},
			);
			if (!target) return true;
			const endOffset = Math.min(
				content.length,
				target.offset + 1 + getRandomInteger(2 * content.length),
			);
			const { body } = await sendPart(
				target.uploadUrl,
				content,
				target.offset,
				endOffset,
			);
			return body.offset === content.length;
		});
		return id;
	}

	async function runTrackLifecycle(): Promise<void> {
		const content = getRandomInteger(2)
			? createNoiseFile(20_000)
			: Buffer.concat([fileWithCover, Buffer.from(randomUUID())]);
		const id = await uploadInParts(content);
		await retryRequest(
			async (api) => (await api.uploads.getUpload(id)).status === "ready",
		);
		const edit = {
			title: randomUUID(),
			editedAt: new Date().toISOString(),
		};
		await retryRequest((api) => api.library.editTrack(id, edit));
		const isDeleted = getRandomInteger(3) === 0;
		if (isDeleted)
			await retryRequest((api) =>
				api.library.deleteTracks({ trackIds: [id] }).then(() => true),
			);
		if (purgesTracks && getRandomInteger(10) === 0)
			await retryRequest((api) =>
				api.library.purgeAllDeletedTracks().then(() => true),
			);
		tracks.push({ id, content, title: edit.title, isDeleted });
	}

	const clients = Array.from({ length: CLIENT_COUNT }, async () => {
		while (isRunning) await runTrackLifecycle();
	});

	return {
		tracks,
		async stop(): Promise<void> {
			isRunning = false;
			await Promise.all(clients);
		},
	};
}
