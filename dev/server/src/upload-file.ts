import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import type { Api } from "@cratewell/api/api";
import type { Upload, UploadRequest } from "@cratewell/models/upload";
import { waitUntil } from "./wait-until";

/** Faster polling would take more CPU time than the processing that it waits for. */
const UPLOAD_POLL_INTERVAL_MS = 100;

export function buildUploadRequest(
	fileName: string,
	content: Uint8Array,
	folder?: string,
): UploadRequest {
	return {
		fileName,
		folder,
		sizeBytes: content.length,
		contentHash: createHash("sha256").update(content).digest("hex"),
	};
}

export function waitUntilProcessed(
	api: Api,
	uploadId: string,
): Promise<Upload> {
	return waitUntil(
		`upload ${uploadId} is processed`,
		async () => {
			const upload = await api.uploads.getUpload(uploadId);
			return (
				(upload.status === "ready" || upload.status === "failed") &&
				upload
			);
		},
		{ intervalMs: UPLOAD_POLL_INTERVAL_MS },
	);
}

/** Sends a file through the public upload routes, and waits until it is ready or failed. */
export async function uploadFile(
	api: Api,
	path: string,
	folder?: string,
): Promise<Upload> {
	const content = await readFile(path);
	const target = await api.uploads.createUpload(
		buildUploadRequest(basename(path), content, folder),
	);
	const response = await fetch(target.uploadUrl, {
		method: "PUT",
		body: content,
	});
	const responseText = await response.text();
	if (!response.ok)
		throw new Error(
			`PUT of ${path} failed with status ${response.status}: ${responseText}`,
		);
	return waitUntilProcessed(api, target.id);
}
