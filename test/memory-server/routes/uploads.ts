import { hash, randomUUID } from "node:crypto";
import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import {
	type UploadRequest,
	uploadRequestSchema,
} from "@cratewell/models/upload";
import { findUploadRefusal } from "@cratewell/models/upload-refusal";
import { ApiException } from "@cratewell/server/exceptions/api.exception";
import { getBodyRange } from "@cratewell/server/upload/byte-range";
import type { FastifyInstance } from "fastify";
import { parseIdParameter, parseInput, throwError } from "../http";
import { ingestUpload } from "../ingest";
import type { MemoryAccount, StoredUpload } from "../memory-account";
import type { MemoryState } from "../memory-state";
import type { Switches } from "../switches";

const UPLOAD_URL_LIFETIME_MS = 24 * 3_600_000;

function getUpload(account: MemoryAccount, uploadId: string): StoredUpload {
	return account.uploads.get(uploadId) ?? throwError("not_found");
}

function admitUpload(
	account: MemoryAccount,
	request: UploadRequest,
	switches: Switches,
): StoredUpload {
	const reservations = [...account.uploads.values()].filter(
		({ status }) => status === "uploading" || status === "processing",
	);
	const sameUpload = reservations.find(
		(upload) =>
			upload.request.contentHash === request.contentHash &&
			upload.request.sizeBytes === request.sizeBytes,
	);
	const otherUploads = reservations.filter((upload) => upload !== sameUpload);
	const user = account.getUser();
	const refusal = findUploadRefusal(request, {
		isSuspended: false,
		hasAcceptedOwnership: user.ownershipAcceptedAt !== null,
		hasDuplicate:
			switches.isDuplicate ||
			sameUpload?.status === "processing" ||
			[...account.tracks.values()].some(
				({ detail }) => detail.contentHash === request.contentHash,
			),
		undoesDeletion:
			request.isAutomatic === true &&
			[...account.deletedHashes.values()].includes(request.contentHash),
		trackCount: account.tracks.size + otherUploads.length,
		usedBytes: otherUploads.reduce(
			(total, upload) => total + upload.request.sizeBytes,
			user.usedBytes,
		),
		quotaBytes: switches.isOverQuota ? 0 : user.quotaBytes,
	});
	if (refusal) throwError(refusal.code, refusal.message);
	return (
		sameUpload ?? {
			id: randomUUID(),
			request,
			content: Buffer.alloc(0),
			status: "uploading",
			error: null,
		}
	);
}

/** Resolves to the bytes that arrived, also if the connection closed before the end of `body`. */
async function readReceivedBytes(body: Readable): Promise<Buffer> {
	const chunks: Buffer[] = [];
	body.on("data", (chunk) => chunks.push(chunk));
	await finished(body).catch(() => undefined);
	return Buffer.concat(chunks);
}

async function completeUpload(
	account: MemoryAccount,
	upload: StoredUpload,
): Promise<void> {
	upload.status = "processing";
	try {
		if (hash("sha256", upload.content) !== upload.request.contentHash)
			throwError("content_mismatch");
		await ingestUpload(account, upload);
		upload.status = "ready";
	} catch (error) {
		if (!(error instanceof ApiException)) throw error;
		upload.status = "failed";
		upload.error = error.body;
		// The real server ingests after it has responded, so only this failure reaches the PUT.
		if (error.code === "content_mismatch") throw error;
	}
}

export function registerUploadRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.post("/uploads", (request, reply) => {
		const { account } = state.getSession(request);
		const upload = admitUpload(
			account,
			parseInput(uploadRequestSchema, request.body),
			state.switches,
		);
		account.uploads.set(upload.id, upload);
		const uploadUrl = state.createSignedUrl(
			request,
			`/api/uploads/${upload.id}/content`,
			new Date(Date.now() + UPLOAD_URL_LIFETIME_MS),
		);
		return reply
			.status(201)
			.send({ id: upload.id, uploadUrl, offset: upload.content.length });
	});

	api.put(
		"/uploads/:id/content",
		{ config: { isPublic: true, streamsBody: true } },
		async (request) => {
			const body = await readReceivedBytes(request.raw);
			const account = state.verifySignedUrl(request);
			const upload = getUpload(account, parseIdParameter(request));
			if (upload.status === "uploading") {
				const { sizeBytes } = upload.request;
				const { startOffset } = getBodyRange(
					request.headers,
					sizeBytes,
				);
				if (startOffset > upload.content.length)
					throwError("wrong_offset");
				upload.content = Buffer.concat([
					upload.content,
					body.subarray(upload.content.length - startOffset),
				]);
				if (upload.content.length >= sizeBytes)
					await completeUpload(account, upload);
			}
			return { offset: upload.content.length, status: upload.status };
		},
	);

	api.get("/uploads/:id", (request) => {
		const { account } = state.getSession(request);
		const { id, content, status, error } = getUpload(
			account,
			parseIdParameter(request),
		);
		return { id, offset: content.length, status, error };
	});

	api.delete("/uploads/:id", (request, reply) => {
		const { account } = state.getSession(request);
		const { id, status } = getUpload(account, parseIdParameter(request));
		if (status === "uploading") account.uploads.delete(id);
		return reply.status(204).send();
	});
}
