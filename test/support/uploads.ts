import { randomBytes } from "node:crypto";
import { request } from "node:http";
import {
	buildUploadRequest,
	waitUntilProcessed,
} from "@cratewell/dev-server/upload-file";
import { waitUntil } from "@cratewell/dev-server/wait-until";
import type { TestAccount } from "./accounts";

type Uploader = Pick<TestAccount, "api">;

/** The header of a 16-bit stereo WAV file of `sizeBytes` in total. */
export function createWavHeader(sizeBytes: number): Buffer {
	const header = Buffer.alloc(44);
	header.write("RIFF");
	header.writeUInt32LE(sizeBytes - 8, 4);
	header.write("WAVEfmt ", 8);
	header.writeUInt32LE(16, 16);
	header.writeUInt16LE(1, 20);
	header.writeUInt16LE(2, 22);
	header.writeUInt32LE(44_100, 24);
	header.writeUInt32LE(44_100 * 4, 28);
	header.writeUInt16LE(4, 32);
	header.writeUInt16LE(16, 34);
	header.write("data", 36);
	header.writeUInt32LE(sizeBytes - header.length, 40);
	return header;
}

/** A WAV file of random samples, so no two have the same hash. */
export function createNoiseFile(sizeBytes = 100_000): Buffer<ArrayBuffer> {
	const header = createWavHeader(sizeBytes);
	return Buffer.concat([header, randomBytes(sizeBytes - header.length)]);
}

export function createUpload({ api }: Uploader, content: Buffer) {
	return api.uploads.createUpload(buildUploadRequest("noise.wav", content));
}

/** Sends bytes `startOffset` to `endOffset` (exclusive) of `content`. */
export async function sendPart(
	uploadUrl: string,
	content: Buffer<ArrayBuffer>,
	startOffset = 0,
	endOffset = content.length,
) {
	const response = await fetch(uploadUrl, {
		method: "PUT",
		headers: {
			"content-range": `bytes ${startOffset}-${endOffset - 1}/${content.length}`,
		},
		body: content.subarray(startOffset, endOffset),
	});
	return { status: response.status, body: await response.json() };
}

/** Uploads `content` in one request, and waits until it is ready or failed. */
export async function uploadContent(
	uploader: Uploader,
	content: Buffer<ArrayBuffer>,
) {
	const { id, uploadUrl } = await createUpload(uploader, content);
	await sendPart(uploadUrl, content);
	return waitUntilProcessed(uploader.api, id);
}

/** Opens a PUT of the bytes from `startOffset` on. The caller writes its body, and ends or destroys it. */
export function openPut(uploadUrl: string, sizeBytes: number, startOffset = 0) {
	const put = request(uploadUrl, {
		method: "PUT",
		agent: false,
		headers: {
			connection: "keep-alive",
			"content-length": sizeBytes - startOffset,
			"content-range": `bytes ${startOffset}-${sizeBytes - 1}/${sizeBytes}`,
		},
	});
	// Destroying a request emits "socket hang up".
	return put.on("error", () => undefined);
}

export function waitUntilOffset(
	{ api }: Uploader,
	uploadId: string,
	offset: number,
) {
	return waitUntil(
		`upload ${uploadId} has offset ${offset}`,
		async () => (await api.uploads.getUpload(uploadId)).offset === offset,
	);
}

export async function downloadOriginal({ api }: Uploader, trackId: string) {
	const { url } = await api.playback.getStreamLink(trackId, "original");
	return Buffer.from(await (await fetch(url)).arrayBuffer());
}
