import { waitUntilProcessed } from "@cratewell/dev-server/upload-file";
import type { ErrorCode } from "@cratewell/models/errors";
import type { PlaybackReport } from "@cratewell/models/playback";
import sharp from "sharp";
import { expect } from "vitest";
import {
	type ServerHandle,
	signUp,
	type TestAccount,
} from "../support/accounts";
import { createStamp } from "../support/library";
import { createNoiseFile, createUpload, sendPart } from "../support/uploads";

export const FILE_BYTES = 10_000;

/** Returns the id of the new track. */
export async function uploadNoise(
	account: TestAccount,
	content = createNoiseFile(FILE_BYTES),
): Promise<string> {
	const { id, uploadUrl } = await createUpload(account, content);
	await sendPart(uploadUrl, content);
	expect(await waitUntilProcessed(account.api, id)).toMatchObject({
		status: "ready",
	});
	return id;
}

export async function signUpWithTrack(server: ServerHandle) {
	const account = await signUp(server);
	const content = createNoiseFile(FILE_BYTES);
	const trackId = await uploadNoise(account, content);
	return { ...account, library: account.api.library, content, trackId };
}

export async function createImage(color: string): Promise<ArrayBuffer> {
	const image = sharp({
		create: { width: 32, height: 32, channels: 3, background: color },
	});
	return new Uint8Array(await image.png().toBuffer()).buffer;
}

export function createReport(
	trackId: string,
	overrides?: Partial<PlaybackReport>,
): PlaybackReport {
	return {
		trackId,
		positionMs: 151_000,
		isPlaying: false,
		queueTrackIds: [trackId],
		queueIndex: 0,
		shuffle: false,
		repeat: "off",
		updatedAt: createStamp(1),
		...overrides,
	};
}

export async function getUsedBytes({ api }: TestAccount): Promise<number> {
	return (await api.account.getUser()).usedBytes;
}

export async function expectError(
	response: Promise<unknown>,
	code: ErrorCode,
): Promise<void> {
	await expect(response).rejects.toMatchObject({ code });
}

/** The track's cover was set at `createStamp(1)`. */
export async function signUpWithCover(server: ServerHandle) {
	const account = await signUpWithTrack(server);
	const { artworkKey } = await account.library.replaceArtwork(
		account.trackId,
		await createImage("red"),
		createStamp(1),
	);
	return { ...account, artworkKey: String(artworkKey) };
}
